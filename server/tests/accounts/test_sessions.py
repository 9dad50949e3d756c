from datetime import UTC, datetime, timedelta

import pytest


@pytest.mark.parametrize("token", [None, "not-a-jwt"])
async def test_invalid_token_is_unauthorized(create_client, token):
    response = await create_client(token).get("/profile")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_sign_out_ends_session(customer_client):
    await customer_client.post("/auth/sign-out")

    assert (await customer_client.get("/profile")).status_code == 401


async def test_session_expires_after_thirty_idle_days(customer_client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=30, seconds=1))

    assert (await customer_client.get("/profile")).status_code == 401


async def test_request_renews_session(customer_client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=29))
    await customer_client.get("/profile")
    time_machine.shift(timedelta(days=29))

    assert (await customer_client.get("/profile")).status_code == 200
