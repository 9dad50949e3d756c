"""SMS through any HTTP gateway that the SMS_GATEWAY_* settings describe."""

import asyncio
import re
from collections.abc import Mapping
from urllib.parse import quote

import httpx2
from pydantic import JsonValue

from dzifa.config import Settings
from dzifa.senders.interfaces import SendError

# Shorter than the app's 15 s request timeout, so the app receives the refusal.
SEND_TIMEOUT_SECONDS = 10
PLACEHOLDER_PATTERN = re.compile(r"\{(phone|phone_digits|text)\}")


def render_template(template: str, values: Mapping[str, str]) -> str:
    return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template)


def render_json_template(template: JsonValue, values: Mapping[str, str]) -> JsonValue:
    match template:
        case str():
            return render_template(template, values)
        case list():
            return [render_json_template(item, values) for item in template]
        case dict():
            return {key: render_json_template(item, values) for key, item in template.items()}
        case _:
            return template


class HttpSmsSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.ssl_context = httpx2.create_ssl_context()

    async def send(self, phone: str, text: str) -> None:
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                response = await self.call_gateway(phone, text)
        except (httpx2.HTTPError, httpx2.InvalidURL, TimeoutError) as error:
            # The cause is dropped because its text can contain the gateway URL.
            raise SendError(f"The SMS gateway request failed: {type(error).__name__}.") from None
        if not response.is_success:
            raise SendError(f"The SMS gateway answered HTTP {response.status_code}.")
        if not self.settings.sms_gateway_success_pattern.search(response.text):
            raise SendError("The SMS gateway response does not match SMS_GATEWAY_SUCCESS_PATTERN.")

    async def call_gateway(self, phone: str, text: str) -> httpx2.Response:
        values = {"phone": phone, "phone_digits": phone.removeprefix("+"), "text": text}
        url_values = {name: quote(value, safe="") for name, value in values.items()}
        body = render_json_template(self.settings.sms_gateway_body, values)
        async with httpx2.AsyncClient(verify=self.ssl_context, timeout=None) as client:
            return await client.request(
                "GET" if body is None else "POST",
                render_template(self.settings.sms_gateway_url.get_secret_value(), url_values),
                headers=self.settings.sms_gateway_headers,
                json=body,
            )
