"""CSRF protection: a double-submit cookie, and the browser's Sec-Fetch-Site header."""

import secrets
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import FormData

from dzifa.pages.errors import PageError
from dzifa.web.uploads import open_form

CSRF_COOKIE = "dzifa_csrf"
CSRF_FIELD = "csrf_token"


def get_or_create_csrf_token(request: Request) -> str:
    return request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()


def check_csrf_token(request: Request, form_data: FormData) -> None:
    expected_token = request.cookies.get(CSRF_COOKIE, "").encode()
    posted_token = str(form_data.get(CSRF_FIELD, "")).encode()
    # A sibling subdomain can overwrite the cookie, but cannot forge this header.
    is_cross_origin = request.headers.get("sec-fetch-site") in ("cross-site", "same-site")
    has_token = expected_token and secrets.compare_digest(posted_token, expected_token)
    if is_cross_origin or not has_token:
        message = "Nothing was changed. Allow cookies, open the page again and repeat the step."
        raise PageError(403, title="This form has expired", message=message)


async def receive_form(request: Request) -> AsyncIterator[FormData | None]:
    """Yield the fields of a POST after the CSRF check, or None for a GET."""
    if request.method == "GET":
        yield None
        return
    async with open_form(request) as form_data:
        check_csrf_token(request, form_data)
        yield form_data


PostedForm = Annotated[FormData | None, Depends(receive_form)]
