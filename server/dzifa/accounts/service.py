"""Customer profiles."""

from typing import Any

from sqlalchemy import Select, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import CustomerSession, Profile
from dzifa.accounts.schemas import ProfileChanges
from dzifa.database import acquire_advisory_lock
from dzifa.errors import UnauthorizedError

LOCK_PROFILE_STATEMENT = (
    select(Profile).where(Profile.id == bindparam("id")).with_for_update(key_share=True)
)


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
    profile = await session.scalar(LOCK_PROFILE_STATEMENT, {"id": profile_id})
    if profile is None:
        raise UnauthorizedError
    return profile


async def lock_owner_profile(session: AsyncSession, *, owner_id: Select[Any]) -> None:
    """Take the lock of lock_profile on the profile whose id `owner_id` selects, if there is one."""
    statement = select(Profile.id).where(Profile.id == owner_id.scalar_subquery())
    await session.execute(statement.with_for_update(key_share=True))


async def release_push_token(session: AsyncSession, *, push_token: str, claimant_id: str) -> None:
    """Detach `push_token` from its profile, and block other claims to it until the commit."""
    await acquire_advisory_lock(session, name=f"push:{push_token}")
    # Lock both profiles in id order, because two customers can swap phones at the same time.
    await session.execute(
        select(Profile.id)
        .where((Profile.id == claimant_id) | (Profile.push_token == push_token))
        .order_by(Profile.id)
        .with_for_update()
    )
    await session.execute(
        update(Profile).where(Profile.push_token == push_token).values(push_token=None)
    )


async def update_profile(
    session: AsyncSession, *, customer: CustomerSession, changes: ProfileChanges
) -> Profile:
    if push_token := changes.get("push_token"):
        await release_push_token(session, push_token=push_token, claimant_id=customer.profile_id)
    profile = await lock_profile(session, profile_id=customer.profile_id)
    if push_token:
        await session.execute(
            update(CustomerSession).filter_by(id=customer.id).values(push_token=push_token)
        )
    profile.display_name = changes.get("display_name", profile.display_name) or None
    profile.push_token = changes.get("push_token", profile.push_token)
    profile.notify = changes.get("notify", profile.notify)
    return profile
