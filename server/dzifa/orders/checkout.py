"""Order submission."""

from collections.abc import Mapping
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.service import lock_profile
from dzifa.catalog.models import Product, Showroom
from dzifa.catalog.service import lock_products
from dzifa.config import Settings
from dzifa.orders import errors
from dzifa.orders.insertion import insert_order
from dzifa.orders.messages import enqueue_new_order_mail
from dzifa.orders.models import Order, OrderEvent, OrderLine, OrderStatus
from dzifa.orders.schemas import OrderInput, sum_quantities
from dzifa.orders.service import get_order
from dzifa.orders.stock import apply_stock_deltas

# Built once, because building a statement takes about as long as executing it.
ORDER_HISTORY = select(
    select(Order.id)
    .where(Order.profile_id == bindparam("profile_id"))
    .where(Order.idempotency_key == bindparam("idempotency_key"))
    .label("replayed_order_id"),
    select(func.count())
    .where(Order.profile_id == bindparam("profile_id"), Order.status == OrderStatus.SUBMITTED)
    .label("submitted_count"),
).subquery()
HISTORY_AND_SHOWROOM_STATEMENT = select(ORDER_HISTORY, Showroom).outerjoin_from(
    ORDER_HISTORY, Showroom, and_(Showroom.id == bindparam("showroom_id"), Showroom.active)
)


async def submit_order(
    session: AsyncSession,
    settings: Settings,
    *,
    profile_id: str,
    order_input: OrderInput,
    idempotency_key: str | None,
) -> Order:
    """Create an order and subtract its stock, or return the order made with `idempotency_key`."""
    profile = await lock_profile(session, profile_id=profile_id)
    showroom_id = order_input.showroom_id
    result = await session.execute(
        HISTORY_AND_SHOWROOM_STATEMENT,
        {"profile_id": profile_id, "idempotency_key": idempotency_key, "showroom_id": showroom_id},
    )
    replayed_order_id, submitted_count, showroom = result.one()
    if replayed_order_id:
        return await get_order(session, profile_id=profile_id, order_id=replayed_order_id)
    if submitted_count >= settings.max_submitted_orders:
        raise errors.TooManySubmittedOrdersError(settings.max_submitted_orders)
    if showroom is None:
        raise errors.ShowroomUnavailableError(showroom_id)

    quantities = sum_quantities(order_input.lines)
    products = await lock_products(session, product_ids=quantities)
    check_stock(quantities, products)
    check_prices(order_input, products)

    deltas = {product_id: -qty for product_id, qty in quantities.items()}
    await apply_stock_deltas(session, deltas=deltas)
    now = datetime.now(UTC)
    order = Order(
        profile_id=profile_id,
        showroom_id=showroom_id,
        showroom=showroom,
        status=OrderStatus.SUBMITTED,
        collector_name=order_input.collector_name or None,
        note=order_input.note or None,
        subtotal_pesewas=order_input.subtotal_pesewas,
        idempotency_key=idempotency_key,
        created_at=now,
        updated_at=now,
        lines=build_order_lines(quantities, products),
        events=[OrderEvent(status=OrderStatus.SUBMITTED, at=now, message=None)],
    )
    await insert_order(session, order)
    enqueue_new_order_mail(session, settings, profile=profile, order=order)
    return order


def check_stock(quantities: Mapping[UUID, int], products: Mapping[UUID, Product]) -> None:
    """Report every shortage at once. An unknown or inactive product has 0 units."""
    shortages = []
    for product_id, qty in quantities.items():
        available_qty = products[product_id].available_qty if product_id in products else 0
        if qty > available_qty:
            shortages.append(errors.ProductStock(product_id=product_id, stock_qty=available_qty))
    if shortages:
        raise errors.InsufficientStockError(shortages)


def check_prices(order_input: OrderInput, products: Mapping[UUID, Product]) -> None:
    """Compare each unit price as well as the total, because two changes can cancel out."""
    lines = order_input.lines
    prices = {line.product_id: products[line.product_id].price_pesewas for line in lines}
    subtotal_pesewas = sum(prices[line.product_id] * line.qty for line in lines)
    has_changed_price = any(line.unit_price_pesewas != prices[line.product_id] for line in lines)
    if has_changed_price or subtotal_pesewas != order_input.subtotal_pesewas:
        current_prices = [
            errors.ProductPrice(product_id=product_id, price_pesewas=price_pesewas)
            for product_id, price_pesewas in prices.items()
        ]
        raise errors.PriceChangedError(current_prices, subtotal_pesewas)


def build_order_lines(
    quantities: Mapping[UUID, int], products: Mapping[UUID, Product]
) -> list[OrderLine]:
    return [
        OrderLine(
            product_id=product_id,
            product=products[product_id],
            position=position,
            name_snapshot=products[product_id].name,
            unit_price_pesewas=products[product_id].price_pesewas,
            qty=qty,
        )
        for position, (product_id, qty) in enumerate(quantities.items())
    ]
