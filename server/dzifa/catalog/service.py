"""Lookups of categories, showrooms and products."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dzifa.catalog.models import Bundle, Category, Product, Showroom
from dzifa.errors import NotFoundError


async def list_categories(session: AsyncSession) -> Sequence[Category]:
    statement = select(Category).where(Category.active).order_by(Category.sort, Category.name)
    return (await session.scalars(statement)).all()


async def list_showrooms(session: AsyncSession) -> Sequence[Showroom]:
    statement = select(Showroom).where(Showroom.active).order_by(Showroom.name)
    return (await session.scalars(statement)).all()


async def get_active_product(session: AsyncSession, *, product_id: UUID) -> Product:
    product = await session.get(Product, product_id)
    if product is None or not product.active:
        raise NotFoundError("Product", product_id)
    return product


async def get_product_with_bundles(session: AsyncSession, *, product_id: UUID) -> Product:
    products = await session.scalars(
        select(Product)
        .where(Product.id == product_id, Product.active)
        .options(joinedload(Product.bundles.and_(Bundle.active)))
    )
    product = products.unique().one_or_none()
    if product is None:
        raise NotFoundError("Product", product_id)
    return product


async def lock_products(
    session: AsyncSession, *, product_ids: Collection[UUID]
) -> dict[UUID, Product]:
    """Lock in one statement and in id order, to prevent deadlocks between transactions."""
    products = await session.scalars(
        select(Product)
        .where(Product.id == any_(literal(list(product_ids), ARRAY(Uuid))))
        .order_by(Product.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {product.id: product for product in products}
