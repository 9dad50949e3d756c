"""Delivery of outbox messages, at least once. Every process uses the database's clock."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from functools import cache

import structlog
from sqlalchemy import func, select, update
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningUpdate

from dzifa.database import Database
from dzifa.notifications.models import Channel, OutboxMessage
from dzifa.senders.interfaces import SendError, Senders

logger = structlog.get_logger()

MAX_CONCURRENT_SENDS = 10
SEND_TIMEOUT_SECONDS = 20
# Longer than a send, so a claim expires only if its process stopped or lost the database.
CLAIM_DURATION = timedelta(seconds=30)
RETRY_DELAYS = (
    timedelta(seconds=5),
    timedelta(seconds=15),
    timedelta(seconds=30),
    timedelta(minutes=1),
    timedelta(minutes=5),
    timedelta(minutes=15),
    timedelta(hours=1),
    timedelta(hours=4),
    timedelta(hours=12),
)


@cache
def build_claim_statement(channel: Channel, limit: int) -> ReturningUpdate[OutboxMessage]:
    due_messages = (
        select(OutboxMessage.id)
        .where(OutboxMessage.channel == channel, OutboxMessage.next_attempt_at <= func.now())
        .order_by(OutboxMessage.is_bulk, OutboxMessage.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    return (
        update(OutboxMessage)
        .where(OutboxMessage.id == due_messages.c.id)
        .values(
            attempt_count=OutboxMessage.attempt_count + 1,
            next_attempt_at=func.now() + CLAIM_DURATION,
        )
        .returning(OutboxMessage)
        .execution_options(synchronize_session=False)
    )


async def claim_due_messages(
    session: AsyncSession, *, channel: Channel, limit: int
) -> Sequence[OutboxMessage]:
    """Advance next_attempt_at of up to `limit` due messages, which hides them from other jobs."""
    messages = await session.scalars(build_claim_statement(channel, limit))
    return sorted(messages, key=lambda message: message.created_at)


async def call_sender(senders: Senders, message: OutboxMessage) -> None:
    match message.channel:
        case Channel.SMS:
            await senders.sms.send(message.recipient, message.body)
        case Channel.PUSH:
            await senders.push.send(
                message.recipient,
                message.title,
                message.body,
                profile_id=message.profile_id,
                data=message.push_data,
            )
        case Channel.MAIL:
            await senders.mail.send(message.recipient, message.title, message.body)


async def attempt_send(senders: Senders, message: OutboxMessage) -> str | None:
    """Return None if the sender accepts `message`, and the cause of the failure otherwise."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await call_sender(senders, message)
    except SendError as error:
        return str(error)
    except Exception as error:
        # Only the text of a SendError is known to hold no credentials or message content.
        return type(error).__name__
    return None


async def record_success(session: AsyncSession, *, message: OutboxMessage) -> None:
    await session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.id == message.id)
        .values(sent_at=func.now(), next_attempt_at=None)
    )


async def record_failure(session: AsyncSession, *, message: OutboxMessage, cause: str) -> None:
    will_retry = message.attempt_count <= len(RETRY_DELAYS)
    logger.error(
        "outbox_send_failed",
        message_id=str(message.id),
        channel=message.channel,
        attempt_count=message.attempt_count,
        will_retry=will_retry,
        cause=cause,
    )
    next_attempt_at = func.now() + RETRY_DELAYS[message.attempt_count - 1] if will_retry else None
    await session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.id == message.id)
        .values(last_error=cause, next_attempt_at=next_attempt_at)
    )


class OutboxDispatcher:
    """Sends one channel's messages, each in its own task, so that a slow send delays no other.

    Each write is one statement, so it uses an autocommit session and takes one round trip.
    """

    def __init__(self, database: Database, senders: Senders, channel: Channel) -> None:
        self.database = database
        self.senders = senders
        self.channel = channel
        self.tasks: set[asyncio.Task[None]] = set()

    async def dispatch_due_messages(self) -> None:
        """Start a send for every due message. The last sends can outlast this call."""
        while True:
            while len(self.tasks) >= MAX_CONCURRENT_SENDS:
                await asyncio.wait(self.tasks, return_when=asyncio.FIRST_COMPLETED)
            limit = MAX_CONCURRENT_SENDS - len(self.tasks)
            async with self.database.open_autocommit_session() as session:
                messages = await claim_due_messages(session, channel=self.channel, limit=limit)
            for message in messages:
                task = asyncio.create_task(self.deliver_message(message))
                self.tasks.add(task)
                task.add_done_callback(self.tasks.discard)
            if len(messages) < limit:
                return

    async def deliver_message(self, message: OutboxMessage) -> None:
        failure_cause = await attempt_send(self.senders, message)
        try:
            async with self.database.open_autocommit_session() as session:
                if failure_cause is None:
                    await record_success(session, message=message)
                else:
                    await record_failure(session, message=message, cause=failure_cause)
        except SQLAlchemyError as error:
            logger.error("outbox_update_failed", message_id=str(message.id), cause=str(error))

    async def wait_for_sends(self) -> None:
        await asyncio.gather(*self.tasks)
