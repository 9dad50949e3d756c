"""Conditional GET for JSON responses."""

from hashlib import sha256

from starlette.datastructures import Headers, MutableHeaders
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def is_json_success(start_message: Message) -> bool:
    content_type = Headers(raw=start_message["headers"]).get("content-type")
    return start_message["status"] == 200 and content_type == "application/json"


class ETagMiddleware:
    """Tags each JSON body with its hash, and answers 304 when If-None-Match names that hash."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] != "GET":
            return await self.app(scope, receive, send)

        connection = HTTPConnection(scope)
        # get_bearer_token sets this. The app sends its token to public routes too.
        connection.state.is_response_private = False
        start_message: Message | None = None

        async def send_with_etag(message: Message) -> None:
            nonlocal start_message
            if message["type"] == "http.response.start" and is_json_success(message):
                start_message = message
                return
            if start_message is None:
                return await send(message)

            entity_tag = f'"{sha256(message["body"]).hexdigest()[:20]}"'
            headers = MutableHeaders(scope=start_message)
            # Weak, because the gzip middleware changes the bytes afterwards.
            headers["etag"] = f"W/{entity_tag}"
            # A customer's data must not outlive sign-out in the phone's HTTP cache.
            is_private = connection.state.is_response_private
            headers["cache-control"] = "no-store" if is_private else "no-cache"
            if entity_tag in connection.headers.get("if-none-match", ""):
                start_message["status"] = 304
                del headers["content-length"]
                message["body"] = b""
            await send(start_message)
            await send(message)

        await self.app(scope, receive, send_with_etag)
