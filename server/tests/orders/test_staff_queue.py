from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dzifa.orders.staff_service import OpenOrderCounts, count_open_orders


@pytest.fixture
def list_order_numbers(clerk_client):
    async def list_numbers(**parameters):
        response = await clerk_client.get("/staff/orders", params=parameters)
        assert response.status_code == 200, response.text
        return [order["number"] for order in response.json()["items"]]

    return list_numbers


@pytest.fixture
async def other_showroom(create_showroom):
    return await create_showroom(name="Dzifa East Legon")


@pytest.fixture(autouse=True)
async def first_order(
    customer_client,
    other_customer_client,
    other_showroom,
    create_product,
    submit_order,
    build_order_body,
    time_machine,
):
    """Submit DZ-260108-0001, and then DZ-260108-0002 as another customer in another showroom."""
    time_machine.move_to(datetime(2026, 1, 8, 23, tzinfo=UTC))
    product = await create_product()
    await customer_client.patch("/profile", json={"display_name": "Ama Owusu"})
    order = await submit_order(product, collector_name="Kofi Mensah")
    body = build_order_body(product, showroom_id=str(other_showroom.id), collector_name="Esi")
    await other_customer_client.post("/orders", json=body)
    return order


async def test_queue_is_oldest_first(list_order_numbers):
    assert await list_order_numbers() == ["DZ-260108-0001", "DZ-260108-0002"]


async def test_queue_is_filtered_by_showroom(list_order_numbers, other_showroom):
    assert await list_order_numbers(showroom_id=str(other_showroom.id)) == ["DZ-260108-0002"]


async def test_queue_is_filtered_by_status(list_order_numbers, first_order, advance_order):
    await advance_order(first_order, "confirmed")

    assert await list_order_numbers(status="submitted") == ["DZ-260108-0002"]


@pytest.mark.parametrize(
    "search_text",
    [
        "DZ-260108-0001",
        "dz 260108 0001",
        "260108-0001",
        "0001",
        "#1",
        "024 412 3456",
        "+233 (0)24 412 3456",
        "mensah KOF",
        "owusu",
        "k mensah",
        "ama ow",
    ],
)
async def test_lookup_finds_order(list_order_numbers, search_text):
    assert await list_order_numbers(q=search_text) == ["DZ-260108-0001"]


@pytest.mark.parametrize("search_text", ["%", "_", "\\", "0003", "020 000 0000"])
async def test_lookup_without_match_is_empty(list_order_numbers, search_text):
    assert await list_order_numbers(q=search_text) == []


async def test_short_lookup_does_not_match_inside_name(list_order_numbers):
    assert await list_order_numbers(q="si") == []


async def test_lookup_is_newest_first(
    list_order_numbers, create_product, submit_order, time_machine
):
    time_machine.move_to(datetime(2026, 1, 9, 1, tzinfo=UTC))
    await submit_order(await create_product())

    assert await list_order_numbers(q="0001") == ["DZ-260109-0001", "DZ-260108-0001"]


async def test_staff_order_has_customer_contact(clerk_client, first_order):
    order = (await clerk_client.get(f"/staff/orders/{first_order['id']}")).json()

    assert order["customer"] == {"phone": "+233244123456", "display_name": "Ama Owusu"}


async def test_status_change_of_unknown_order_is_not_found(post_order_status):
    assert (await post_order_status({"id": uuid4()}, "confirmed")).status_code == 404


async def test_customer_token_is_refused(customer_client):
    assert (await customer_client.get("/staff/orders")).status_code == 401


async def test_open_orders_are_counted_per_showroom(
    database, showroom, first_order, advance_order, time_machine
):
    await advance_order(first_order, "ready_for_collection")
    time_machine.move_to(datetime(2026, 1, 16, tzinfo=UTC))

    async with database.open_autocommit_session() as session:
        counts = await count_open_orders(session, showroom_id=showroom.id)

    assert counts == OpenOrderCounts(
        {"submitted": 0, "confirmed": 0, "ready_for_collection": 1}, overdue_count=1
    )
