"""What customers and staff are told about a design request."""

from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.config import Settings
from dzifa.design_requests.models import DesignRequest
from dzifa.money import format_cedis
from dzifa.notifications import service as notifications
from dzifa.notifications.models import NotificationKind, SubjectType
from dzifa.notifications.schemas import DesignRequestUpdatedMessage


async def publish_request_update(session: AsyncSession, *, request: DesignRequest) -> None:
    message = DesignRequestUpdatedMessage(design_request_id=request.id)
    await notifications.publish_update(session, profile_id=request.profile_id, message=message)


def notify_answer(session: AsyncSession, *, request: DesignRequest) -> None:
    content = notifications.NotificationContent(
        kind=NotificationKind.DESIGN_REQUEST_ANSWERED,
        title="Your designer has replied",
        body=request.reply or "See the pieces we picked for your room.",
        subject_type=SubjectType.DESIGN_REQUEST,
        subject_id=request.id,
    )
    notifications.notify_customer(session, profile=request.customer, content=content)


def enqueue_new_request_mail(
    session: AsyncSession, settings: Settings, *, request: DesignRequest
) -> None:
    text_lines = [
        f"Contact time: {request.contact_time}",
        f"Room: {request.room_type}",
        f"Size: {request.room_size}",
        f"Style: {request.style}",
        f"Budget: {format_cedis(request.budget_pesewas)}",
        f"Notes: {request.notes or 'None'}",
    ]
    subject = f"New design request: {request.room_type}"
    notifications.enqueue_staff_mail(
        session, settings, profile=request.customer, subject=subject, text="\n".join(text_lines)
    )
