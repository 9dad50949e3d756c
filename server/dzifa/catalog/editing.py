"""Steps that the staff's edits share."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.models import Product
from dzifa.database import acquire_advisory_lock
from dzifa.errors import InvalidInputError
from dzifa.models import Base


async def lock_catalog(session: AsyncSession) -> None:
    """Serialise staff edits and imports, so that what they check still holds when they commit.

    Take it before any row lock. Reads, orders and stock adjustments do not take it.
    """
    await acquire_advisory_lock(session, name="catalog")


def assign_fields(entity: Base, values: Mapping[str, object]) -> None:
    for name, value in values.items():
        setattr(entity, name, value)


async def check_products_exist(session: AsyncSession, *, ids_by_field: Mapping[str, UUID]) -> None:
    """Raise InvalidInputError naming each field whose id belongs to no product."""
    statement = select(Product.id).where(Product.id.in_(set(ids_by_field.values())))
    existing_ids = set(await session.scalars(statement))
    messages = {
        field: f"Product {product_id} does not exist."
        for field, product_id in ids_by_field.items()
        if product_id not in existing_ids
    }
    if messages:
        raise InvalidInputError(messages)
