"""Rendered pages and redirects."""

from datetime import UTC, datetime

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from itsdangerous import BadData, URLSafeSerializer
from jinja2 import Environment, PackageLoader, StrictUndefined

from dzifa.formatting import format_day
from dzifa.media.urls import get_thumbnail_url
from dzifa.money import format_cedis
from dzifa.pages.cookies import set_cookie
from dzifa.pages.csrf import CSRF_COOKIE, get_or_create_csrf_token
from dzifa.pages.forms import PageForm

FLASH_COOKIE = "dzifa_flash"
PAGE_HEADERS = {
    "cache-control": "no-store",
    # The database may hold the absolute URL of a picture or video on another host.
    "content-security-policy": (
        "default-src 'self'; img-src 'self' https:; media-src 'self' https:; object-src 'none'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "referrer-policy": "same-origin",
    "x-content-type-options": "nosniff",
}


def format_timestamp(timestamp: datetime) -> str:
    """Return "Thu 8 Jan, 14:05" in Ghana's time, which is UTC. Another year is named."""
    utc_timestamp = timestamp.astimezone(UTC)
    year = "" if utc_timestamp.year == datetime.now(UTC).year else f" {utc_timestamp.year}"
    return f"{format_day(utc_timestamp)}{year}, {utc_timestamp:%H:%M}"


def format_phone(phone: str) -> str:
    """Convert "+233244123456" to "024 412 3456"."""
    return f"0{phone[4:6]} {phone[6:9]} {phone[9:]}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


templates = Environment(
    loader=PackageLoader("dzifa.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(
    cedis=format_cedis,
    count_of=format_count,
    day=format_day,
    phone=format_phone,
    thousands="{:,}".format,
    thumbnail=get_thumbnail_url,
    timestamp=format_timestamp,
)


def create_flash_serializer(request: Request) -> URLSafeSerializer:
    return URLSafeSerializer(request.app.state.settings.secret_key.get_secret_value(), "flash")


def read_flash_message(request: Request) -> str | None:
    try:
        return str(create_flash_serializer(request).loads(request.cookies.get(FLASH_COOKIE, "")))
    except BadData:
        return None


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **context: object
) -> Response:
    csrf_token = get_or_create_csrf_token(request)
    flash_message = read_flash_message(request)
    html = templates.get_template(template_name).render(
        request=request, csrf_token=csrf_token, flash_message=flash_message, **context
    )
    response = HTMLResponse(html, status_code, PAGE_HEADERS)
    if request.cookies.get(CSRF_COOKIE) != csrf_token:
        set_cookie(request, response, name=CSRF_COOKIE, value=csrf_token)
    if flash_message:
        response.delete_cookie(FLASH_COOKIE)
    return response


def render_form(
    request: Request, template_name: str, form: PageForm, **context: object
) -> Response:
    return render_page(request, template_name, status_code=form.status_code, form=form, **context)


def build_redirect(request: Request, url: str, flash_message: str | None = None) -> Response:
    """The next page shows `flash_message` once."""
    response = RedirectResponse(url, 303, PAGE_HEADERS)
    if flash_message:
        value = create_flash_serializer(request).dumps(flash_message)
        set_cookie(request, response, name=FLASH_COOKIE, value=value)
    return response
