import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

RESTORE_TWO_UNITS = text("UPDATE products SET stock_qty = stock_qty + 2")


async def set_order_status(session, status):
    await session.execute(text("SET LOCAL dzifa.allow_status_change = 'on'"))
    await session.execute(text("UPDATE orders SET status = :status"), {"status": status})


@pytest.fixture
def adjust_stock(manager_client):
    async def adjust(product, **body):
        return await manager_client.post(f"/staff/products/{product.id}/stock", json=body)

    return adjust


@pytest.fixture(params=["api", "import"])
def count_stock(request, adjust_stock, import_file):
    async def count(product, on_hand_qty):
        if request.param == "api":
            await adjust_stock(product, on_hand_qty=on_hand_qty)
        else:
            await import_file(f"sku,stock\n{product.sku},{on_hand_qty}")

    return count


@pytest.fixture
def wait_for_blocked_statement(execute_sql):
    async def wait():
        statement = (
            "SELECT pid FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        async with asyncio.timeout(10):
            while not await execute_sql(statement):
                pass

    return wait


async def test_delta_changes_stock(create_product, adjust_stock):
    level = (await adjust_stock(await create_product(stock_qty=5), delta_qty=-2)).json()

    assert (level["stock_qty"], level["availability"]) == (3, "low_stock")


async def test_concurrent_walk_in_sales_stop_at_zero(create_product, adjust_stock):
    product = await create_product(stock_qty=3)

    responses = await asyncio.gather(*(adjust_stock(product, delta_qty=-1) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [422] * 2


@pytest.mark.parametrize(
    "body",
    [{}, {"delta_qty": 1, "on_hand_qty": 1}, {"on_hand_qty": -1}, {"delta_qty": 1_000_000}],
)
async def test_invalid_adjustment_is_refused(create_product, adjust_stock, body):
    assert (await adjust_stock(await create_product(), **body)).status_code == 422


async def test_unknown_product_is_not_found(manager_client):
    response = await manager_client.post(f"/staff/products/{uuid4()}/stock", json={"delta_qty": 1})

    assert response.status_code == 404


async def test_stock_level_includes_open_orders(create_product, submit_order, clerk_client):
    product = await create_product(stock_qty=10)
    await submit_order(product, qty=2)

    level = (await clerk_client.get(f"/staff/products/{product.id}/stock")).json()

    assert (level["stock_qty"], level["reserved_qty"], level["on_hand_qty"]) == (8, 2, 10)


@pytest.mark.parametrize(
    ("status", "expected_stock_qty"),
    [
        ("submitted", 5),
        ("confirmed", 5),
        ("ready_for_collection", 5),
        ("collected", 7),
        ("cancelled", 7),
    ],
)
async def test_count_subtracts_open_orders(
    database, create_product, submit_order, adjust_stock, status, expected_stock_qty
):
    product = await create_product()
    await submit_order(product, qty=2)
    async with database.open_write_session() as session:
        await set_order_status(session, status)

    response = await adjust_stock(product, on_hand_qty=7)

    assert response.json()["stock_qty"] == expected_stock_qty


async def test_count_below_open_orders_names_them(create_product, submit_order, adjust_stock):
    product = await create_product()
    order_numbers = [(await submit_order(product, qty=2))["number"] for _ in range(2)]

    response = await adjust_stock(product, on_hand_qty=3)

    assert response.status_code == 422
    assert ", ".join(order_numbers) in response.json()["message"]


async def test_count_among_checkouts_keeps_total(
    create_product, submit_order, count_stock, get_stock_qty
):
    product = await create_product(stock_qty=10)

    await asyncio.gather(count_stock(product, 20), *(submit_order(product) for _ in range(5)))

    assert await get_stock_qty(product) == 15


async def test_count_waits_for_cancellation_that_restored_stock(
    database, create_product, submit_order, count_stock, get_stock_qty, wait_for_blocked_statement
):
    product = await create_product()
    await submit_order(product, qty=2)

    async with database.open_write_session() as cancellation:
        await set_order_status(cancellation, "cancelled")
        await cancellation.execute(RESTORE_TWO_UNITS)
        count_task = asyncio.create_task(count_stock(product, 7))
        await wait_for_blocked_statement()
    await count_task

    assert await get_stock_qty(product) == 7


async def test_count_precedes_cancellation_that_has_not_restored_stock(
    database, create_product, submit_order, count_stock, get_stock_qty
):
    product = await create_product()
    await submit_order(product, qty=2)

    async with database.open_write_session() as cancellation:
        await set_order_status(cancellation, "cancelled")
        await count_stock(product, 7)
        await cancellation.execute(RESTORE_TWO_UNITS)

    assert await get_stock_qty(product) == 7


async def test_count_precedes_uncommitted_collection(
    database, create_product, submit_order, count_stock, get_stock_qty
):
    product = await create_product()
    await submit_order(product, qty=2)

    async with database.open_write_session() as collection:
        await set_order_status(collection, "collected")
        await count_stock(product, 7)

    assert await get_stock_qty(product) == 5


async def test_counts_among_cancellations_keep_total(
    customer_client, create_product, submit_order, count_stock, get_stock_qty
):
    product = await create_product(stock_qty=10)
    orders = [await submit_order(product, qty=2) for _ in range(4)]

    await asyncio.gather(
        *(count_stock(product, 20) for _ in range(3)),
        *(customer_client.post(f"/orders/{order['id']}/cancel") for order in orders),
    )

    assert await get_stock_qty(product) == 20
