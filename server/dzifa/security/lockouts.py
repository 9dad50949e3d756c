"""Lockout of a phone number or staff email address after repeated failed sign-ins."""

from datetime import UTC, datetime, timedelta
from math import ceil

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.database import acquire_advisory_lock
from dzifa.errors import RateLimitedError
from dzifa.security.models import SignInFailure

MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=10)


async def find_recent_failure(session: AsyncSession, *, identifier: str) -> SignInFailure | None:
    statement = select(SignInFailure).where(
        SignInFailure.identifier == identifier,
        SignInFailure.last_failed_at > datetime.now(UTC) - LOCKOUT_DURATION,
    )
    return await session.scalar(statement)


async def lock_identifier(session: AsyncSession, *, identifier: str) -> None:
    """Block other sign-in attempts for `identifier` until the commit."""
    await acquire_advisory_lock(session, name=identifier)


async def begin_attempt(session: AsyncSession, *, identifier: str) -> None:
    """Serialise attempts for `identifier`. Raises RateLimitedError while it is locked out."""
    await lock_identifier(session, identifier=identifier)
    failure = await find_recent_failure(session, identifier=identifier)
    if failure and failure.failure_count >= MAX_FAILURE_COUNT:
        remaining_time = failure.last_failed_at + LOCKOUT_DURATION - datetime.now(UTC)
        raise RateLimitedError(ceil(remaining_time.total_seconds()))


async def commit_failure(session: AsyncSession, *, identifier: str) -> None:
    """Count a failure. Commits, because the caller raises next and that would roll it back."""
    previous_failure = await find_recent_failure(session, identifier=identifier)
    await session.merge(
        SignInFailure(
            identifier=identifier,
            failure_count=previous_failure.failure_count + 1 if previous_failure else 1,
            last_failed_at=datetime.now(UTC),
        )
    )
    await session.commit()


async def clear_failures(session: AsyncSession, *, identifier: str) -> None:
    await session.execute(delete(SignInFailure).where(SignInFailure.identifier == identifier))
