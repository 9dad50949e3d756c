"""Staff sign-in and sessions, shared by the staff API and the console."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.config import Settings
from dzifa.errors import RateLimitedError, UnauthorizedError
from dzifa.security import lockouts
from dzifa.security.hashing import hash_secret, verify_secret
from dzifa.security.tokens import decode_token, encode_token
from dzifa.staff import service
from dzifa.staff.errors import InvalidCredentialsError
from dzifa.staff.models import StaffMember, StaffSession

SESSION_LIFETIME = timedelta(hours=12)
PASSWORD_CHECK_QUEUE_TIMEOUT_SECONDS = 10

password_check_lock = asyncio.Lock()


@asynccontextmanager
async def serialize_password_checks() -> AsyncIterator[None]:
    """Run one check at a time in this process. Raises RateLimitedError after a long wait.

    Any guest can start a check, and each occupies a core, a thread and a write connection. A
    queued check occupies none, because a session takes its connection at its first statement.
    """
    try:
        async with asyncio.timeout(PASSWORD_CHECK_QUEUE_TIMEOUT_SECONDS):
            await password_check_lock.acquire()
    except TimeoutError:
        raise RateLimitedError(PASSWORD_CHECK_QUEUE_TIMEOUT_SECONDS) from None
    try:
        yield
    finally:
        password_check_lock.release()


async def find_member_by_credentials(
    session: AsyncSession, *, email: str, password: str
) -> StaffMember | None:
    member = await service.find_staff_member(session, email=email)
    if member is None or not member.active:
        # Hash anyway, so that the response time does not reveal which addresses have accounts.
        await hash_secret(password, rounds=service.PASSWORD_HASH_ROUNDS)
        return None
    return member if await verify_secret(password, member.password_hash) else None


async def sign_in(session: AsyncSession, settings: Settings, *, email: str, password: str) -> str:
    """Return a session token. Raises InvalidCredentialsError or RateLimitedError."""
    identifier = service.get_lockout_identifier(email)
    async with serialize_password_checks():
        await lockouts.begin_attempt(session, identifier=identifier)
        member = await find_member_by_credentials(session, email=email, password=password)
    if member is None:
        await lockouts.commit_failure(session, identifier=identifier)
        raise InvalidCredentialsError

    await lockouts.clear_failures(session, identifier=identifier)
    staff_session = StaffSession(
        staff_member_id=member.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME
    )
    session.add(staff_session)
    await session.flush()
    return encode_token(settings, session_id=staff_session.id, audience="staff")


async def authenticate_token(
    session: AsyncSession, settings: Settings, *, token: str
) -> StaffMember:
    """Return the owner of `token`. Raises UnauthorizedError if its session has ended."""
    member = await session.scalar(
        select(StaffMember)
        .join(StaffSession)
        .where(
            StaffSession.id == decode_token(settings, token=token, audience="staff"),
            StaffSession.expires_at > datetime.now(UTC),
            StaffMember.active,
        )
    )
    if member is None:
        raise UnauthorizedError
    return member


async def sign_out(session: AsyncSession, settings: Settings, *, token: str) -> None:
    session_id = decode_token(settings, token=token, audience="staff")
    await session.execute(delete(StaffSession).where(StaffSession.id == session_id))
