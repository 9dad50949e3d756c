"""Reads of a customer's own orders."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from dzifa.errors import NotFoundError
from dzifa.orders.models import Order, OrderLine
from dzifa.pagination import TIMESTAMP_CURSOR, Keyset, Page, PageQuery, fetch_page

NEWEST_FIRST = Keyset((Order.created_at, Order.id), TIMESTAMP_CURSOR, is_descending=True)


def select_orders() -> Select[Order]:
    """Select orders with the relationships that their responses include."""
    return select(Order).options(
        joinedload(Order.showroom, innerjoin=True),
        selectinload(Order.lines).joinedload(OrderLine.product, innerjoin=True),
        selectinload(Order.events),
    )


def select_customer_orders(profile_id: str) -> Select[Order]:
    return select_orders().where(Order.profile_id == profile_id)


async def list_orders(session: AsyncSession, *, profile_id: str, query: PageQuery) -> Page[Order]:
    statement = select_customer_orders(profile_id)
    return await fetch_page(session, statement, keyset=NEWEST_FIRST, query=query)


async def get_order(session: AsyncSession, *, profile_id: str, order_id: UUID) -> Order:
    order = await session.scalar(select_customer_orders(profile_id).where(Order.id == order_id))
    if order is None:
        raise NotFoundError("Order", order_id)
    return order
