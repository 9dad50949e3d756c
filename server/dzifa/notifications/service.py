"""Messages to customers and staff. Each takes effect only if the caller's transaction commits."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import Profile
from dzifa.config import Settings
from dzifa.formatting import truncate_text
from dzifa.notifications import schemas
from dzifa.notifications.models import (
    Channel,
    Notification,
    NotificationKind,
    OutboxMessage,
    SubjectType,
)
from dzifa.pagination import TIMESTAMP_CURSOR, Keyset, Page, fetch_page
from dzifa.pubsub import publish_data
from dzifa.senders.gsm7 import fit_sms_segment

# JSON needs up to 6 bytes for a character, so these keep a push under NOTIFY's 8,000 bytes.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 300

# One import can create a notification of these kinds for every customer.
BULK_KINDS = (
    NotificationKind.BACK_IN_STOCK,
    NotificationKind.PRICE_DROP,
    NotificationKind.FAVOURITES_UPDATED,
)

NEWEST_FIRST = Keyset(
    (Notification.created_at, Notification.id), TIMESTAMP_CURSOR, is_descending=True
)


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    title: str
    body: str
    subject_type: SubjectType
    subject_id: UUID | None


async def list_notifications(
    session: AsyncSession, *, profile_id: str, query: schemas.NotificationQuery
) -> Page[Notification]:
    statement = select(Notification).where(Notification.profile_id == profile_id)
    if query.created_after:
        statement = statement.where(Notification.created_at > query.created_after)
    return await fetch_page(session, statement, keyset=NEWEST_FIRST, query=query)


def notify_customer(
    session: AsyncSession, *, profile: Profile, content: NotificationContent
) -> None:
    """Record a notification and enqueue its push. Does nothing unless `profile.notify` is set."""
    if not profile.notify:
        return
    notification = Notification(
        id=uuid4(),
        profile_id=profile.id,
        kind=content.kind,
        title=truncate_text(content.title, max_length=MAX_TITLE_LENGTH),
        body=truncate_text(content.body, max_length=MAX_BODY_LENGTH),
        subject_type=content.subject_type,
        subject_id=content.subject_id,
        created_at=datetime.now(UTC),
    )
    session.add(notification)
    if profile.push_token:
        enqueue_push(session, push_token=profile.push_token, notification=notification)


def enqueue_push(session: AsyncSession, *, push_token: str, notification: Notification) -> None:
    fields = schemas.Notification.model_validate(notification)
    session.add(
        OutboxMessage(
            profile_id=notification.profile_id,
            subject_id=notification.subject_id,
            channel=Channel.PUSH,
            recipient=push_token,
            title=notification.title,
            body=notification.body,
            push_data=fields.model_dump(mode="json", exclude={"title", "body"}),
            is_bulk=notification.kind in BULK_KINDS,
        )
    )


def enqueue_sms(session: AsyncSession, *, profile: Profile, subject_id: UUID, text: str) -> None:
    """Enqueue one SMS segment, whatever `profile.notify` says."""
    session.add(
        OutboxMessage(
            profile_id=profile.id,
            subject_id=subject_id,
            channel=Channel.SMS,
            recipient=profile.phone,
            body=fit_sms_segment(f"Dzifa: {text}"),
        )
    )


def enqueue_staff_mail(
    session: AsyncSession, settings: Settings, *, profile: Profile, subject: str, text: str
) -> None:
    """Enqueue a mail to STAFF_EMAIL about the customer `profile`, unless mail is off."""
    if settings.smtp_url is None:
        return
    customer = f"{profile.display_name}, {profile.phone}" if profile.display_name else profile.phone
    session.add(
        OutboxMessage(
            profile_id=profile.id,
            channel=Channel.MAIL,
            recipient=settings.staff_email,
            title=subject,
            body=f"Customer: {customer}\n{text}",
        )
    )


async def cancel_retries(session: AsyncSession, *, profile_id: str, subject_id: UUID) -> None:
    """Delete the undelivered messages about `subject_id` that have had their first attempt."""
    await session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.profile_id == profile_id,
            OutboxMessage.subject_id == subject_id,
            OutboxMessage.attempt_count > 0,
            OutboxMessage.next_attempt_at.is_not(None),
        )
    )


def get_profile_topic(profile_id: str) -> str:
    return f"profile:{profile_id}"


async def publish_update(
    session: AsyncSession,
    *,
    profile_id: str,
    message: schemas.OrderUpdatedMessage | schemas.DesignRequestUpdatedMessage,
) -> None:
    """Send `message` to every open socket of the profile, whatever `profile.notify` says."""
    topic = get_profile_topic(profile_id)
    await publish_data(session, topic=topic, data=message.model_dump(mode="json"))
