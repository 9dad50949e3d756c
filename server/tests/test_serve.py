"""`dzifa serve` as a separate process, with the production senders."""

import re

import pytest
from websockets.asyncio.client import connect
from websockets.frames import CloseCode

from benchmarks.production_server import (
    build_environment,
    create_http_client,
    run_production_server,
)
from benchmarks.stand_ins import run_sms_gateway
from dzifa.notifications.sockets import MAX_CLIENT_MESSAGE_BYTES
from tests.fixtures.customers import CUSTOMER_PHONE
from tests.fixtures.sockets import wait_for_close_code


@pytest.fixture
async def sms_gateway():
    async with run_sms_gateway() as gateway:
        yield gateway


@pytest.fixture
async def server(app, settings, sms_gateway, tmp_path):
    environment = build_environment(
        settings, SMS_GATEWAY_URL=f"{sms_gateway.url_template}&key=gateway-key"
    )
    async with run_production_server(environment, log_path=tmp_path / "server.log") as server:
        yield server


async def test_oversized_socket_message_is_refused(server):
    async with connect(server.socket_url, proxy=None) as websocket:
        await websocket.send("x" * (MAX_CLIENT_MESSAGE_BYTES + 1))

        assert await wait_for_close_code(websocket) == CloseCode.MESSAGE_TOO_BIG


async def test_sign_in_logs_no_secret(server, sms_gateway):
    async with create_http_client(server.url) as client:
        await client.post("/auth/request-code", json={"phone": CUSTOMER_PHONE})
        code = re.search(r"\d{6}", sms_gateway.texts[0])[0]
        response = await client.post("/auth/verify", json={"phone": CUSTOMER_PHONE, "code": code})
    await server.stop()

    log_text = server.log_path.read_text()
    secrets = [code, response.json()["token"], "gateway-key", CUSTOMER_PHONE.removeprefix("+233")]
    assert "Application startup complete" in log_text
    assert [secret for secret in secrets if secret in log_text] == []
