"""Stock adjustments by difference or by count."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.fields import MAX_STOCK_QTY
from dzifa.catalog.models import Product
from dzifa.catalog.staff_products import lock_product
from dzifa.errors import InvalidInputError, NotFoundError
from dzifa.inventory.schemas import StockAdjustment, StockLevel
from dzifa.orders.models import OPEN_STATUSES, Order, OrderLine

MAX_NAMED_ORDERS = 20


@dataclass(frozen=True)
class Reservation:
    """The units of one product that are in open orders."""

    qty: int = 0
    order_numbers: tuple[str, ...] = ()


async def fetch_reservations(
    session: AsyncSession, *, product_ids: Collection[UUID]
) -> defaultdict[UUID, Reservation]:
    """Call this with the products locked; their orders need no lock.

    A checkout or cancellation commits its order together with its stock change, so the result
    agrees with the locked stock_qty. A collection that has not committed counts as a later one.
    """
    rows = await session.execute(
        select(OrderLine.product_id, func.sum(OrderLine.qty), func.array_agg(Order.number))
        .join(Order)
        .where(
            OrderLine.product_id == any_(literal(list(product_ids), ARRAY(Uuid))),
            Order.status.in_(OPEN_STATUSES),
        )
        .group_by(OrderLine.product_id)
    )
    return defaultdict(
        Reservation,
        {product_id: Reservation(qty, tuple(sorted(numbers))) for product_id, qty, numbers in rows},
    )


def subtract_reservation(on_hand_qty: int, reservation: Reservation) -> int:
    """Return the stock_qty for a count. Raises InvalidInputError, naming the orders, if below 0."""
    if on_hand_qty >= reservation.qty:
        return on_hand_qty - reservation.qty
    order_numbers = ", ".join(reservation.order_numbers[:MAX_NAMED_ORDERS])
    if unnamed_numbers := reservation.order_numbers[MAX_NAMED_ORDERS:]:
        order_numbers += f" and {len(unnamed_numbers)} more"
    message = (
        f"The count of {on_hand_qty} is below the {reservation.qty} in open orders "
        f"({order_numbers}). Count the units set aside for them too, or cancel an order first."
    )
    raise InvalidInputError({"on_hand_qty": message})


def add_delta(stock_qty: int, delta_qty: int) -> int:
    if stock_qty + delta_qty < 0:
        message = f"Cannot remove {-delta_qty}: only {stock_qty} free to sell."
        raise InvalidInputError({"delta_qty": message})
    if stock_qty + delta_qty > MAX_STOCK_QTY:
        raise InvalidInputError({"delta_qty": f"Stock cannot exceed {MAX_STOCK_QTY:,}."})
    return stock_qty + delta_qty


async def adjust_stock(
    session: AsyncSession, *, product_id: UUID, adjustment: StockAdjustment
) -> StockLevel:
    product = await lock_product(session, product_id=product_id)
    if adjustment.delta_qty is not None:
        product.stock_qty = add_delta(product.stock_qty, adjustment.delta_qty)
    if adjustment.on_hand_qty is not None:
        reservations = await fetch_reservations(session, product_ids=[product_id])
        product.stock_qty = subtract_reservation(adjustment.on_hand_qty, reservations[product_id])
    await session.flush()
    return await get_stock_level(session, product_id=product_id)


async def get_stock_level(session: AsyncSession, *, product_id: UUID) -> StockLevel:
    reserved_qty = (
        select(func.coalesce(func.sum(OrderLine.qty), 0))
        .join(Order)
        .where(OrderLine.product_id == product_id, Order.status.in_(OPEN_STATUSES))
        .scalar_subquery()
        .label("reserved_qty")
    )
    statement = select(Product.stock_qty, Product.availability, reserved_qty)
    row = (await session.execute(statement.where(Product.id == product_id))).one_or_none()
    if row is None:
        raise NotFoundError("Product", product_id)
    on_hand_qty = row.stock_qty + row.reserved_qty
    return StockLevel(product_id=product_id, on_hand_qty=on_hand_qty, **row._asdict())
