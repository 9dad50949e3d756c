"""Customer profiles."""

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import Profile
from dzifa.accounts.schemas import ProfileChanges
from dzifa.errors import UnauthorizedError


async def get_or_create_profile(session: AsyncSession, *, phone: str) -> Profile:
    profile = await session.scalar(select(Profile).where(Profile.phone == phone))
    if profile is None:
        profile = Profile(phone=phone)
        session.add(profile)
        await session.flush()
    return profile


async def get_profile(session: AsyncSession, *, profile_id: str) -> Profile:
    """Raises UnauthorizedError if the account was deleted after its token was checked."""
    profile = await session.get(Profile, profile_id)
    if profile is None:
        raise UnauthorizedError
    return profile


async def lock_profile(session: AsyncSession, *, profile_id: str) -> Profile:
    """Serialise one customer's writes. The lock order is profile, orders, then products."""
    profile = await session.get(Profile, profile_id, with_for_update={"key_share": True})
    if profile is None:
        raise UnauthorizedError
    return profile


async def release_push_token(session: AsyncSession, *, push_token: str) -> None:
    """Detach `push_token` from its profile, and block other claims to it until the commit."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"push:{push_token}"))))
    await session.execute(
        update(Profile).where(Profile.push_token == push_token).values(push_token=None)
    )


async def update_profile(
    session: AsyncSession, *, profile_id: str, changes: ProfileChanges
) -> Profile:
    if push_token := changes.get("push_token"):
        await release_push_token(session, push_token=push_token)
    profile = await lock_profile(session, profile_id=profile_id)
    profile.display_name = changes.get("display_name", profile.display_name) or None
    profile.push_token = changes.get("push_token", profile.push_token)
    profile.notify = changes.get("notify", profile.notify)
    return profile
