"""Request body size limits."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dzifa.errors import ErrorBody
from dzifa.web.error_handlers import build_error_response

DEFAULT_MAX_BODY_BYTES = 1024 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body with 413. `max_bytes_by_path` raises the limit for upload paths."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)

        max_bytes = self.max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            message = f"The request body exceeds the limit of {max_bytes:,} bytes."
            body = ErrorBody(code="content_too_large", message=message)
            return await build_error_response(413, body)(scope, receive, send)

        # A chunked body declares no length, so Starlette counts it as it arrives.
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
