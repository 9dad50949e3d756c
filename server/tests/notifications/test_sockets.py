import json

import pytest
from websockets import ConnectionClosed

from dzifa.notifications import sockets
from tests.fixtures.customers import CUSTOMER_PHONE
from tests.fixtures.sockets import receive_message, wait_for_close_code


@pytest.fixture
def terminate_listen_connection(execute_sql):
    return lambda: execute_sql(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
    )


async def test_order_update_arrives_with_notify_off(
    customer_client, order, advance_order, open_customer_socket
):
    await customer_client.patch("/profile", json={"notify": False})
    websocket = await open_customer_socket(customer_client)

    await advance_order(order, "confirmed")

    assert await receive_message(websocket) == {"type": "order_updated", "order_id": order["id"]}


async def test_design_request_update_arrives(
    customer_client, design_request, patch_design_request, open_customer_socket
):
    websocket = await open_customer_socket(customer_client)

    await patch_design_request(status="in_review")

    assert await receive_message(websocket) == {
        "type": "design_request_updated",
        "design_request_id": design_request["id"],
    }


async def test_push_equals_listed_notification(
    customer_client, push_token, order, advance_order, open_customer_socket, list_notifications
):
    websocket = await open_customer_socket(customer_client, push_token)

    await advance_order(order, "confirmed")

    _, push = [await receive_message(websocket) for _ in range(2)]
    assert push == {"type": "push", "notification": (await list_notifications())[0]}


async def test_push_with_largest_json_encoding_fits_notify(
    customer_client, patch_design_request, open_customer_socket
):
    push_token = "\x01" * 200
    await customer_client.patch("/profile", json={"push_token": push_token})
    websocket = await open_customer_socket(customer_client, push_token)

    await patch_design_request(reply="\x01" * 4000)

    _, push = [await receive_message(websocket) for _ in range(2)]
    assert push["notification"]["body"] == "\x01" * 297 + "..."


async def test_price_drop_in_sql_arrives_as_push(
    customer_client, push_token, create_product, execute_sql, open_customer_socket
):
    product = await create_product(price_pesewas=200)
    await customer_client.put(f"/favourites/{product.id}")
    websocket = await open_customer_socket(customer_client, push_token)

    await execute_sql("UPDATE products SET price_pesewas = 100")

    assert (await receive_message(websocket))["notification"]["kind"] == "price_drop"


async def test_other_customer_on_same_installation_receives_nothing(
    customer_client, other_customer_client, push_token, order, advance_order, open_customer_socket
):
    websocket = await open_customer_socket(customer_client, push_token)
    other_websocket = await open_customer_socket(other_customer_client, push_token)

    await advance_order(order, "confirmed")
    messages = [await receive_message(websocket) for _ in range(2)]
    await other_customer_client.post("/auth/sign-out")

    assert [message["type"] for message in messages] == ["order_updated", "push"]
    with pytest.raises(ConnectionClosed):
        await receive_message(other_websocket)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_socket_closes_when_session_ends(customer_client, open_customer_socket, method, path):
    websocket = await open_customer_socket(customer_client)

    await customer_client.request(method, path)

    assert await wait_for_close_code(websocket) == 4401


async def test_sign_out_keeps_socket_of_other_session_open(
    customer_client, create_customer_client, order, advance_order, open_customer_socket
):
    websocket = await open_customer_socket(await create_customer_client(CUSTOMER_PHONE))

    await customer_client.post("/auth/sign-out")
    await advance_order(order, "confirmed")

    assert (await receive_message(websocket))["type"] == "order_updated"


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [(json.dumps({"token": "not-a-jwt"}), 4401), ("{}", 4400), ("hello", 4400), (b"\xff", 4400)],
)
async def test_invalid_first_message_closes_socket(connect_socket, first_message, expected_code):
    websocket = await connect_socket()

    await websocket.send(first_message)

    assert await wait_for_close_code(websocket) == expected_code


async def test_socket_without_credentials_times_out(connect_socket, monkeypatch):
    monkeypatch.setattr(sockets, "CREDENTIALS_TIMEOUT_SECONDS", 0.01)

    assert await wait_for_close_code(await connect_socket()) == 4408


async def test_more_sockets_than_pooled_connections_receive_updates(
    customer_client, order, advance_order, open_customer_socket
):
    websockets = [await open_customer_socket(customer_client) for _ in range(25)]

    await advance_order(order, "confirmed")

    messages = [await receive_message(websocket) for websocket in websockets]
    assert [message["type"] for message in messages] == ["order_updated"] * 25


async def test_updates_resume_after_listen_connection_is_lost(
    customer_client, order, advance_order, open_customer_socket, terminate_listen_connection
):
    websocket = await open_customer_socket(customer_client)

    await terminate_listen_connection()

    assert await receive_message(websocket) == {"type": "ready"}
    await advance_order(order, "confirmed")
    assert (await receive_message(websocket))["type"] == "order_updated"


async def test_sign_out_without_listen_connection_closes_socket(
    customer_client, open_customer_socket, terminate_listen_connection
):
    websocket = await open_customer_socket(customer_client)
    await terminate_listen_connection()

    await customer_client.post("/auth/sign-out")

    assert await wait_for_close_code(websocket) == 4401


async def test_http_request_to_socket_path_requires_upgrade(client):
    response = await client.get("/events")

    assert (response.status_code, response.json()["code"]) == (426, "upgrade_required")
