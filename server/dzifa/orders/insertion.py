"""The numbering and storage of a new order."""

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.orders.models import Order

# Every checkout waits for the day's counter, which stays locked until commit. One statement holds
# that lock for one round trip, where an ORM flush holds it for four.
INSERT_ORDER_STATEMENT = text("""
    WITH counter AS (
        INSERT INTO order_counters (day, order_count) VALUES (:day, 1)
        ON CONFLICT (day) DO UPDATE SET order_count = order_counters.order_count + 1
        RETURNING 'DZ-' || to_char(day, 'YYMMDD-') || to_char(order_count, 'FM9999990000') AS number
    ), new_order AS (
        INSERT INTO orders (
            number, profile_id, showroom_id, collector_name, note, subtotal_pesewas,
            idempotency_key, created_at, updated_at
        )
        SELECT
            number, :profile_id, :showroom_id, :collector_name, :note, :subtotal_pesewas,
            :idempotency_key, :created_at, :created_at
        FROM counter
        RETURNING id, number, collection_code, status, created_at
    ), new_event AS (
        INSERT INTO order_events (order_id, status, at) SELECT id, status, created_at FROM new_order
    ), new_lines AS (
        INSERT INTO order_lines (
            order_id, product_id, position, name_snapshot, unit_price_pesewas, qty
        )
        SELECT new_order.id, product_id, position, name_snapshot, unit_price_pesewas, qty
        FROM new_order, json_populate_recordset(NULL::order_lines, :lines)
    )
    SELECT id, number, collection_code FROM new_order
""")
ORDER_FIELDS = (
    "profile_id",
    "showroom_id",
    "collector_name",
    "note",
    "subtotal_pesewas",
    "idempotency_key",
    "created_at",
)
LINE_FIELDS = ("product_id", "position", "name_snapshot", "unit_price_pesewas", "qty")


async def insert_order(session: AsyncSession, order: Order) -> None:
    """Store a SUBMITTED order with its lines and first event, and set its generated fields.

    `order` is not added to `session`, so later changes to it are not saved.
    """
    lines = [{name: getattr(line, name) for name in LINE_FIELDS} for line in order.lines]
    parameters = {name: getattr(order, name) for name in ORDER_FIELDS}
    # Accra is on UTC all year, so the UTC date is the shop's date.
    parameters |= {"day": order.created_at.date(), "lines": to_json(lines).decode()}
    result = await session.execute(INSERT_ORDER_STATEMENT, parameters)
    order.id, order.number, order.collection_code = result.one()
