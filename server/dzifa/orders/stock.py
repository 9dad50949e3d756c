"""The stock changes of checkout and cancellation."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

ADD_STOCK_STATEMENT = text("""
    UPDATE products SET stock_qty = stock_qty + deltas.qty
    FROM unnest(CAST(:product_ids AS uuid[]), CAST(:quantities AS integer[]))
        AS deltas (product_id, qty)
    WHERE products.id = deltas.product_id
""")


async def apply_stock_deltas(session: AsyncSession, *, deltas: Mapping[UUID, int]) -> None:
    """Add `deltas` to products that the caller has locked. Loaded objects are not refreshed."""
    parameters = {"product_ids": list(deltas), "quantities": list(deltas.values())}
    await session.execute(ADD_STOCK_STATEMENT, parameters)
