import re

import pytest

COLLECTION_CODE = "042917"


@pytest.fixture
async def ready_order(order, advance_order, execute_sql):
    await execute_sql("UPDATE orders SET collection_code = :code", code=COLLECTION_CODE)
    await advance_order(order, "ready_for_collection")
    return order


@pytest.fixture
def post_code_lookup(clerk_client):
    return lambda code: clerk_client.post(
        "/staff/orders/find-by-code", json={"collection_code": code}
    )


async def test_new_order_has_six_digit_code(order):
    assert re.fullmatch(r"[0-9]{6}", order["collection_code"])


async def test_orders_inserted_in_sql_get_random_six_digit_codes(execute_sql, showroom):
    rows = await execute_sql(
        "INSERT INTO orders (number, showroom_id, subtotal_pesewas) "
        "SELECT generate_series(1, 200), :showroom_id, 0 RETURNING collection_code",
        showroom_id=showroom.id,
    )

    codes = {row.collection_code for row in rows}
    assert len(codes) > 190
    assert all(re.fullmatch(r"[0-9]{6}", code) for code in codes)


async def test_staff_responses_omit_code(
    clerk_client, ready_order, post_code_lookup, post_order_status
):
    staff_orders = [
        (await clerk_client.get("/staff/orders")).json()["items"][0],
        (await clerk_client.get(f"/staff/orders/{ready_order['id']}")).json(),
        (await post_code_lookup(COLLECTION_CODE)).json()[0],
        (await post_order_status(ready_order, "collected")).json(),
    ]

    assert [order["id"] for order in staff_orders] == [ready_order["id"]] * 4
    assert not any("collection_code" in order for order in staff_orders)


async def test_messages_omit_code(push_token, order, advance_order, execute_sql):
    await advance_order(order, "collected")

    messages = await execute_sql("SELECT channel, title || body AS text FROM outbox_messages")

    assert {message.channel for message in messages} == {"mail", "push", "sms"}
    assert not any(order["collection_code"] in message.text for message in messages)


@pytest.mark.parametrize("typed_code", ["042917", " 042 917 ", "042-917"])
async def test_order_is_found_by_code(ready_order, post_code_lookup, typed_code):
    orders = (await post_code_lookup(typed_code)).json()

    assert [order["id"] for order in orders] == [ready_order["id"]]


async def test_collected_order_is_not_found_by_code(
    ready_order, post_order_status, post_code_lookup
):
    await post_order_status(ready_order, "collected")

    assert (await post_code_lookup(COLLECTION_CODE)).json() == []


@pytest.mark.parametrize("typed_code", ["", "42917", "04291x"])
async def test_malformed_code_error_names_field(post_code_lookup, typed_code):
    response = await post_code_lookup(typed_code)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "collection_code")


async def test_incorrect_code_is_refused(ready_order, post_order_status, get_customer_order):
    response = await post_order_status(ready_order, "collected", collection_code="042918")

    assert (response.status_code, response.json()["code"]) == (400, "collection_code_incorrect")
    assert (await get_customer_order(ready_order))["status"] == "ready_for_collection"


@pytest.mark.parametrize(("code", "expected_value"), [(COLLECTION_CODE, True), (None, False)])
async def test_collection_records_whether_code_was_verified(
    ready_order, post_order_status, code, expected_value
):
    response = await post_order_status(ready_order, "collected", collection_code=code)

    assert response.json()["events"][-1]["is_code_verified"] is expected_value


@pytest.mark.parametrize(("name", "expected_name"), [(" Kofi ", "Kofi"), ("", None), (None, None)])
async def test_collector_changes_until_collection(
    customer_client, ready_order, get_customer_order, name, expected_name
):
    await customer_client.patch(f"/orders/{ready_order['id']}", json={"collector_name": "Ama"})

    await customer_client.patch(f"/orders/{ready_order['id']}", json={"collector_name": name})

    assert (await get_customer_order(ready_order))["collector_name"] == expected_name


@pytest.mark.parametrize("status", ["collected", "cancelled"])
async def test_collector_of_closed_order_cannot_change(
    customer_client, order, advance_order, status
):
    await advance_order(order, status)

    response = await customer_client.patch(f"/orders/{order['id']}", json={"collector_name": "Ama"})

    assert (response.status_code, response.json()["code"]) == (409, "order_closed")


async def test_other_customer_cannot_change_collector(other_customer_client, order):
    response = await other_customer_client.patch(
        f"/orders/{order['id']}", json={"collector_name": "Ama"}
    )

    assert response.status_code == 404
