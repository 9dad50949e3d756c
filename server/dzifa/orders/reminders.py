"""The one reminder for an order that is still waiting for collection."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.database import Database
from dzifa.orders.messages import enqueue_reminder
from dzifa.orders.models import Order, OrderStatus
from dzifa.orders.service import lock_order

# Counted back from the start of the collect_by day, so a reminder is due at 09:00 the day before.
REMINDER_LEAD_TIME = timedelta(hours=15)


async def remind_customer(session: AsyncSession, *, order_id: UUID) -> None:
    order = await lock_order(session, order_id=order_id)
    # Staff or another process may have acted since the order was selected.
    if order.status is not OrderStatus.READY_FOR_COLLECTION or order.reminded_at:
        return
    order.reminded_at = datetime.now(UTC)
    if order.customer:
        enqueue_reminder(session, profile=order.customer, order=order)


async def enqueue_due_reminders(database: Database) -> None:
    """Use one transaction for each order, so that only one profile is locked at a time."""
    statement = select(Order.id).where(
        Order.status == OrderStatus.READY_FOR_COLLECTION,
        Order.collect_by <= (datetime.now(UTC) + REMINDER_LEAD_TIME).date(),
        Order.reminded_at.is_(None),
    )
    async with database.open_autocommit_session() as session:
        order_ids = (await session.scalars(statement)).all()
    for order_id in order_ids:
        async with database.open_write_session() as session:
            await remind_customer(session, order_id=order_id)
