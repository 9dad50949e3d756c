"""Deletion of the rows that no rule reads any more."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts import send_limits
from dzifa.accounts.models import CustomerSession, SignInCode
from dzifa.accounts.sessions import SESSION_LIFETIME
from dzifa.notifications.models import OutboxMessage
from dzifa.security.lockouts import LOCKOUT_DURATION
from dzifa.security.models import SignInFailure
from dzifa.staff.models import StaffSession

OUTBOX_RETENTION = timedelta(days=7)


async def delete_expired_rows(session: AsyncSession) -> None:
    now = datetime.now(UTC)
    statements = (
        delete(CustomerSession).where(CustomerSession.last_used_at < now - SESSION_LIFETIME),
        delete(StaffSession).where(StaffSession.expires_at < now),
        # An expired code still counts towards the daily send limits.
        delete(SignInCode).where(SignInCode.created_at < now - send_limits.DAY),
        delete(SignInFailure).where(SignInFailure.last_failed_at < now - LOCKOUT_DURATION),
        delete(OutboxMessage).where(
            OutboxMessage.next_attempt_at.is_(None),
            OutboxMessage.created_at < now - OUTBOX_RETENTION,
        ),
    )
    for statement in statements:
        await session.execute(statement)
        # Holding the locks of several tables at once could deadlock with account deletion.
        await session.commit()
