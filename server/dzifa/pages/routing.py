from collections.abc import Callable, Coroutine
from pathlib import Path
from typing import Any

from fastapi import APIRouter, FastAPI, Request, Response
from fastapi.routing import APIRoute

from dzifa.pages.errors import PageError, convert_to_page_error
from dzifa.pages.responses import build_redirect, render_page
from dzifa.web.static_files import CacheControlStaticFiles

FORM_METHODS = ["GET", "POST"]
STATIC_DIRECTORY = Path(__file__).parent / "static"


class RedirectError(Exception):
    """Lets a dependency answer with a redirect to `url`."""

    def __init__(self, url: str) -> None:
        super().__init__(url)
        self.url = url


class PageRoute(APIRoute):
    """Converts every exception to PageError, which the API's JSON handlers do not match."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (PageError, RedirectError):
                raise
            except Exception as error:
                raise convert_to_page_error(error) from error

        return handle_page_request


def create_page_router(prefix: str = "") -> APIRouter:
    return APIRouter(prefix=prefix, route_class=PageRoute, include_in_schema=False)


def configure_pages(app: FastAPI) -> None:
    """Add the static files and exception handlers that page routers need."""
    # Browsers revalidate each file, so that an upgrade never runs with stale scripts.
    app.mount("/static", CacheControlStaticFiles(STATIC_DIRECTORY, cache_control="no-cache"))

    @app.exception_handler(PageError)
    async def handle_page_error(request: Request, error: PageError) -> Response:
        return render_page(request, "error.html", status_code=error.status_code, error=error)

    @app.exception_handler(RedirectError)
    async def handle_redirect(request: Request, error: RedirectError) -> Response:
        return build_redirect(request, error.url)
