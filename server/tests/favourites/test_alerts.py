import asyncio

import pytest
from sqlalchemy import text

from dzifa.favourites.alerts import create_favourite_alerts
from dzifa.scheduler import run_with_session


@pytest.fixture
def run_alert_job(database):
    return lambda: run_with_session(database, create_favourite_alerts)


async def test_restock_makes_alert_for_product(
    create_favourite, execute_sql, run_alert_job, list_notifications
):
    product = await create_favourite(stock_qty=0)

    await execute_sql("UPDATE products SET stock_qty = 4")
    await run_alert_job()

    [alert] = await list_notifications()
    assert (alert["kind"], alert["subject_id"]) == ("back_in_stock", str(product.id))


async def test_price_drop_alert_has_both_prices(
    create_favourite, execute_sql, run_alert_job, list_notifications
):
    await create_favourite(name="Cane Sofa", price_pesewas=150_000)

    await execute_sql("UPDATE products SET price_pesewas = 125005")
    await run_alert_job()

    [alert] = await list_notifications()
    assert alert["body"] == "Cane Sofa is now GHS 1,250.05, down from GHS 1,500.00."


@pytest.mark.parametrize(
    "assignments",
    [
        "price_pesewas = 300",
        "stock_qty = 9",
        "price_pesewas = 100, stock_qty = 0",
        "price_pesewas = 100, active = false",
    ],
)
async def test_other_change_makes_no_alert(
    create_favourite, execute_sql, run_alert_job, list_notifications, assignments
):
    await create_favourite(price_pesewas=200, stock_qty=1)

    await execute_sql(f"UPDATE products SET {assignments}")
    await run_alert_job()

    assert await list_notifications() == []


async def test_reverted_price_increase_makes_no_alert(
    create_favourite, execute_sql, run_alert_job, list_notifications
):
    await create_favourite(price_pesewas=200)

    await execute_sql("UPDATE products SET price_pesewas = 2000")
    await execute_sql("UPDATE products SET price_pesewas = 200")
    await run_alert_job()

    assert await list_notifications() == []


async def test_one_transaction_makes_one_alert_although_jobs_run_during_it(
    database, create_favourite, run_alert_job, list_notifications
):
    await create_favourite(name="Rug", stock_qty=0)
    await create_favourite(name="Lamp")

    async with database.open_write_session() as session:
        await session.execute(text("UPDATE products SET stock_qty = 4 WHERE name = 'Rug'"))
        await run_alert_job()
        await session.execute(text("UPDATE products SET price_pesewas = 1 WHERE name = 'Lamp'"))
    await run_alert_job()

    [alert] = await list_notifications()
    assert alert["title"] == "2 favourites are back in stock or cheaper"
    assert (alert["subject_type"], alert["subject_id"]) == ("favourites", None)


async def test_concurrent_and_repeated_jobs_make_one_alert(
    create_favourite, execute_sql, run_alert_job, list_notifications
):
    await create_favourite(stock_qty=0)
    await execute_sql("UPDATE products SET stock_qty = 4")

    await asyncio.gather(*(run_alert_job() for _ in range(4)))
    await run_alert_job()

    assert len(await list_notifications()) == 1


async def test_notify_off_prevents_alert(
    customer_client, create_favourite, execute_sql, run_alert_job, list_notifications
):
    await create_favourite(stock_qty=0)
    await customer_client.patch("/profile", json={"notify": False})

    await execute_sql("UPDATE products SET stock_qty = 4")
    await run_alert_job()

    assert await list_notifications() == []


async def test_favourite_saved_after_change_makes_no_alert(
    other_customer_client, create_favourite, execute_sql, run_alert_job
):
    product = await create_favourite(stock_qty=0)
    await execute_sql("UPDATE products SET stock_qty = 4")

    await other_customer_client.put(f"/favourites/{product.id}")
    await run_alert_job()

    assert (await other_customer_client.get("/notifications")).json()["items"] == []


async def test_change_of_product_without_favourites_is_not_recorded(create_product, execute_sql):
    await create_product()

    await execute_sql("UPDATE products SET price_pesewas = 1")

    assert await execute_sql("SELECT id FROM product_changes") == []


async def test_change_without_remaining_favourite_is_deleted(
    customer_client, create_favourite, execute_sql, run_alert_job
):
    product = await create_favourite()
    await execute_sql("UPDATE products SET price_pesewas = 1")
    await customer_client.delete(f"/favourites/{product.id}")

    await run_alert_job()

    assert await execute_sql("SELECT id FROM product_changes") == []


async def test_import_makes_one_alert(
    manager_client, create_favourite, run_alert_job, list_notifications
):
    for sku in ("RUG-1", "LAMP-1"):
        await create_favourite(sku=sku, price_pesewas=15000)

    sheet = b"sku,price\nRUG-1,100\nLAMP-1,120\n"
    await manager_client.post("/staff/products/import", files={"file": ("prices.csv", sheet)})
    await run_alert_job()

    assert [alert["title"] for alert in await list_notifications()] == ["2 favourites are cheaper"]


async def test_own_cancellation_makes_no_alert(
    customer_client, create_favourite, submit_order, run_alert_job, list_notifications
):
    order = await submit_order(await create_favourite(stock_qty=1))
    await run_alert_job()

    await customer_client.post(f"/orders/{order['id']}/cancel")
    await run_alert_job()

    assert [item["kind"] for item in await list_notifications()] == ["order_cancelled"]


async def test_staff_cancellation_makes_no_alert_for_customer_of_order(
    create_favourite, submit_order, advance_order, run_alert_job, list_notifications
):
    order = await submit_order(await create_favourite(stock_qty=1))
    await run_alert_job()

    await advance_order(order, "cancelled")
    await run_alert_job()

    assert [item["kind"] for item in await list_notifications()] == ["order_cancelled"]


async def test_cancellation_makes_alert_for_other_customer(
    other_customer_client, create_product, submit_order, advance_order, run_alert_job
):
    product = await create_product(stock_qty=1)
    order = await submit_order(product)
    await other_customer_client.put(f"/favourites/{product.id}")

    await advance_order(order, "cancelled")
    await run_alert_job()

    [alert] = (await other_customer_client.get("/notifications")).json()["items"]
    assert alert["kind"] == "back_in_stock"


async def test_restock_long_after_cancellation_makes_alert(
    create_favourite, submit_order, advance_order, execute_sql, run_alert_job, list_notifications
):
    await advance_order(await submit_order(await create_favourite(stock_qty=5)), "cancelled")
    await execute_sql("UPDATE orders SET updated_at = updated_at - interval '1 hour'")
    await execute_sql("UPDATE products SET stock_qty = 0")
    await run_alert_job()

    await execute_sql("UPDATE products SET stock_qty = 4")
    await run_alert_job()

    assert (await list_notifications())[0]["kind"] == "back_in_stock"


async def test_price_drop_just_after_cancellation_makes_alert(
    create_favourite, submit_order, advance_order, execute_sql, run_alert_job, list_notifications
):
    order = await submit_order(await create_favourite(stock_qty=1))
    await run_alert_job()
    await advance_order(order, "cancelled")

    await execute_sql("UPDATE products SET price_pesewas = 1")
    await run_alert_job()

    assert (await list_notifications())[0]["kind"] == "price_drop"
