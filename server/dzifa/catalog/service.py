"""Lookups of categories, showrooms and products."""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dzifa.catalog import schemas
from dzifa.catalog.json_rows import select_json_array, select_model_columns, select_product_json
from dzifa.catalog.models import Bundle, BundleItem, Category, Product, Showroom
from dzifa.errors import NotFoundError

LOCK_PRODUCTS_STATEMENT = (
    select(Product)
    .where(Product.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
    .order_by(Product.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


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


@cache
def build_detail_statement() -> Select[str]:
    bundles = (
        select_model_columns(Bundle, schemas.BundleSummary)
        .join(BundleItem)
        .where(BundleItem.product_id == bindparam("product_id"), Bundle.active)
        .order_by(Bundle.title)
    )
    product = (
        select_model_columns(Product, schemas.Product)
        .add_columns(select_json_array(bundles).label("bundles"))
        .where(Product.id == bindparam("product_id"), Product.active)
    )
    return select_product_json(product)


async def get_product_detail(
    connection: AsyncConnection, *, product_id: UUID
) -> schemas.ProductDetail:
    product_json = await connection.scalar(build_detail_statement(), {"product_id": product_id})
    if product_json is None:
        raise NotFoundError("Product", product_id)
    return schemas.ProductDetail.model_validate_json(product_json)


async def lock_products(
    session: AsyncSession, *, product_ids: Collection[UUID]
) -> dict[UUID, Product]:
    """Lock in one statement and in id order, to prevent deadlocks between transactions."""
    products = await session.scalars(LOCK_PRODUCTS_STATEMENT, {"ids": list(product_ids)})
    return {product.id: product for product in products}
