"""Products as an import compares them and an export writes them."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.models import Category, Product

FETCH_BATCH_SIZE = 1000


class StoredProduct(NamedTuple):
    """Fields are named after the sheet's columns. `price` is in pesewas."""

    id: UUID
    category_id: UUID
    stock_qty: int
    sku: str
    name: str
    category: str
    description: str
    price: int
    width_cm: float | None
    depth_cm: float | None
    height_cm: float | None
    materials: str | None
    tags: list[str]
    active: bool


def select_stored_products() -> Select[*tuple[Any, ...]]:
    # With a join, FOR UPDATE would drop a product whose category changed while it waited.
    category_name = select(Category.name).where(Category.id == Product.category_id)
    expressions = {"category": category_name.scalar_subquery(), "price": Product.price_pesewas}
    return select(
        *(
            expressions[field] if field in expressions else getattr(Product, field)
            for field in StoredProduct._fields
        )
    )


async def fetch_stored_products(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> list[StoredProduct]:
    """Fetch in batches, so that other requests run in between. Requires a transaction."""
    products: list[StoredProduct] = []
    result = await session.stream(statement)
    async for rows in result.partitions(FETCH_BATCH_SIZE):
        products.extend(map(StoredProduct._make, rows))
    return products
