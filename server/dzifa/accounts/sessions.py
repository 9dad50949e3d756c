"""Customer sessions."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import CustomerSession, Profile
from dzifa.config import Settings
from dzifa.errors import UnauthorizedError
from dzifa.security.tokens import decode_token, encode_token

SESSION_LIFETIME = timedelta(days=30)
# last_used_at is written at most this often, so that most requests write nothing.
RENEWAL_INTERVAL = timedelta(minutes=5)

SESSION_STATEMENT = select(CustomerSession).where(CustomerSession.id == bindparam("id"))


async def start_session(session: AsyncSession, settings: Settings, *, profile_id: str) -> str:
    """Create a session row and return its token."""
    customer_session = CustomerSession(profile_id=profile_id, last_used_at=datetime.now(UTC))
    session.add(customer_session)
    await session.flush()
    return encode_token(settings, session_id=customer_session.id, audience="customer")


async def authenticate_token(
    session: AsyncSession, settings: Settings, *, token: str
) -> CustomerSession:
    """Return and renew the session that `token` names. Raises UnauthorizedError if it has ended."""
    session_id = decode_token(settings, token=token, audience="customer")
    customer_session = await session.scalar(SESSION_STATEMENT, {"id": session_id})
    now = datetime.now(UTC)
    if customer_session is None or now - customer_session.last_used_at > SESSION_LIFETIME:
        raise UnauthorizedError
    if now - customer_session.last_used_at > RENEWAL_INTERVAL:
        await session.execute(
            update(CustomerSession).where(CustomerSession.id == session_id).values(last_used_at=now)
        )
    return customer_session


async def end_session(session: AsyncSession, *, customer: CustomerSession) -> None:
    """Delete the session and its push token. The token of the customer's other phone stays."""
    await session.execute(
        update(Profile)
        .where(Profile.id == customer.profile_id, Profile.push_token == customer.push_token)
        .values(push_token=None)
    )
    await session.execute(delete(CustomerSession).where(CustomerSession.id == customer.id))
