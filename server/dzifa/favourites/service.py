"""A customer's favourites. An inactive product stays saved, but is neither listed nor counted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.service import lock_profile
from dzifa.catalog.models import Product
from dzifa.catalog.service import get_active_product
from dzifa.favourites.errors import TooManyFavouritesError
from dzifa.favourites.models import Favourite

MAX_FAVOURITES = 200


def select_favourite_products(profile_id: str) -> Select[Product]:
    return select(Product).join(Favourite).where(Favourite.profile_id == profile_id, Product.active)


async def list_favourites(session: AsyncSession, *, profile_id: str) -> Sequence[Product]:
    statement = select_favourite_products(profile_id)
    return (await session.scalars(statement.order_by(Favourite.created_at.desc()))).all()


async def add_favourite(session: AsyncSession, *, profile_id: str, product_id: UUID) -> None:
    """Save a product unless it is saved. Raises NotFoundError or TooManyFavouritesError."""
    await lock_profile(session, profile_id=profile_id)
    if await session.get(Favourite, (profile_id, product_id)):
        return
    await get_active_product(session, product_id=product_id)
    statement = select_favourite_products(profile_id).with_only_columns(func.count(Product.id))
    if (await session.execute(statement)).scalar_one() >= MAX_FAVOURITES:
        raise TooManyFavouritesError(MAX_FAVOURITES)
    session.add(Favourite(profile_id=profile_id, product_id=product_id))


async def remove_favourite(session: AsyncSession, *, profile_id: str, product_id: UUID) -> None:
    await session.execute(delete(Favourite).filter_by(profile_id=profile_id, product_id=product_id))
