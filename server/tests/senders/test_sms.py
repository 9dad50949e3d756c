import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from dev.settings import build_settings
from dzifa.senders.interfaces import SendError
from dzifa.senders.sms import HttpSmsSender

PHONE = "+233244123456"


class GatewayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.last_request = {"path": self.path, "headers": self.headers, "body": body}
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.response_body)

    def do_POST(self):
        self.do_GET()


@pytest.fixture
def gateway():
    with ThreadingHTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.status_code, server.response_body = 200, b"OK"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def create_sender(gateway):
    def create(path="/send?to={phone}&text={text}", **overrides):
        url = f"http://127.0.0.1:{gateway.server_port}{path}"
        return HttpSmsSender(build_settings("postgresql://", sms_gateway_url=url, **overrides))

    return create


async def test_url_values_are_percent_encoded(gateway, create_sender):
    await create_sender().send(PHONE, "A&B {phone}")

    assert gateway.last_request["path"] == "/send?to=%2B233244123456&text=A%26B%20%7Bphone%7D"


async def test_body_values_stay_json_strings(gateway, create_sender):
    sender = create_sender("/send", sms_gateway_body={"to": ["{phone_digits}"], "text": "{text}"})

    await sender.send(PHONE, 'A "B"')

    assert json.loads(gateway.last_request["body"]) == {"to": ["233244123456"], "text": 'A "B"'}


async def test_configured_headers_are_sent(gateway, create_sender):
    await create_sender(sms_gateway_headers={"api-key": "secret"}).send(PHONE, "Hello")

    assert gateway.last_request["headers"]["api-key"] == "secret"


@pytest.mark.parametrize(
    ("status_code", "response_body", "expected_message"),
    [(500, b"OK", "HTTP 500"), (200, b"No credit", "SMS_GATEWAY_SUCCESS_PATTERN")],
)
async def test_gateway_refusal_raises_send_error(
    gateway, create_sender, status_code, response_body, expected_message
):
    gateway.status_code, gateway.response_body = status_code, response_body

    with pytest.raises(SendError, match=expected_message):
        await create_sender().send(PHONE, "Hello")
