"""The order queue and order lookups for staff."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.errors import NotFoundError
from dzifa.orders.lookup import build_lookup_condition
from dzifa.orders.models import OPEN_STATUSES, Order, OrderStatus
from dzifa.orders.service import NEWEST_FIRST, select_orders
from dzifa.orders.staff_schemas import StaffOrderQuery
from dzifa.pagination import TIMESTAMP_CURSOR, Keyset, Page, fetch_page, fetch_search_page

OLDEST_FIRST = Keyset((Order.created_at, Order.id), TIMESTAMP_CURSOR)


@dataclass(frozen=True)
class OpenOrderCounts:
    counts_by_status: dict[OrderStatus, int]
    overdue_count: int


def build_overdue_condition() -> ColumnElement[bool]:
    """The SQL form of Order.is_overdue."""
    today = datetime.now(UTC).date()
    return and_(Order.status == OrderStatus.READY_FOR_COLLECTION, Order.collect_by < today)


async def list_orders(
    session: AsyncSession, *, query: StaffOrderQuery, is_newest_first: bool = False
) -> Page[Order]:
    statement = select_orders()
    if query.showroom_id:
        statement = statement.where(Order.showroom_id == query.showroom_id)
    if query.status:
        statement = statement.where(Order.status == query.status)
    if query.overdue:
        statement = statement.where(build_overdue_condition())
    if query.q:
        condition = build_lookup_condition(query.q)
        # The last four digits repeat every day, and a lookup is nearly always for a recent order.
        return await fetch_search_page(
            session, statement, condition=condition, keyset=NEWEST_FIRST, query=query
        )
    keyset = NEWEST_FIRST if is_newest_first else OLDEST_FIRST
    return await fetch_page(session, statement, keyset=keyset, query=query)


async def count_open_orders(
    session: AsyncSession, *, showroom_id: UUID | None = None
) -> OpenOrderCounts:
    statement = (
        select(Order.status, func.count(), func.count().filter(build_overdue_condition()))
        .where(Order.status.in_(OPEN_STATUSES))
        .group_by(Order.status)
    )
    if showroom_id:
        statement = statement.where(Order.showroom_id == showroom_id)
    rows = (await session.execute(statement)).all()
    counts = {status: order_count for status, order_count, _ in rows}
    return OpenOrderCounts(
        counts_by_status={status: counts.get(status, 0) for status in OPEN_STATUSES},
        overdue_count=sum(overdue_count for _, _, overdue_count in rows),
    )


async def get_order(session: AsyncSession, *, order_id: UUID) -> Order:
    order = await session.scalar(select_orders().where(Order.id == order_id))
    if order is None:
        raise NotFoundError("Order", order_id)
    return order


async def find_orders_by_code(session: AsyncSession, *, collection_code: str) -> Sequence[Order]:
    """Return the open orders with `collection_code`. Codes are random, so two can coincide."""
    statement = select_orders().where(
        Order.collection_code == collection_code, Order.status.in_(OPEN_STATUSES)
    )
    return (await session.scalars(statement.order_by(Order.created_at))).all()
