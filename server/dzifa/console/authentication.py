"""Cookie sessions for staff."""

from contextlib import suppress
from typing import Annotated
from urllib.parse import urlencode

from fastapi import Depends, Query, Request, Response
from wtforms import EmailField, PasswordField

from dzifa.errors import UnauthorizedError
from dzifa.pages.cookies import set_cookie
from dzifa.pages.csrf import PostedForm
from dzifa.pages.errors import PageError
from dzifa.pages.forms import PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form
from dzifa.pages.routing import FORM_METHODS, RedirectError, create_page_router
from dzifa.staff import sessions
from dzifa.staff.dependencies import authenticate_staff, require_manager
from dzifa.staff.models import StaffMember
from dzifa.staff.schemas import StaffCredentials
from dzifa.web.dependencies import AppDatabase, AppSettings, WriteSession

CONSOLE_PATH = "/console"
SIGN_IN_PATH = "/console/sign-in"
SESSION_COOKIE = "dzifa_staff_session"

router = create_page_router()


class SignInForm(PageForm):
    email = EmailField("Email address", render_kw={"autocomplete": "username"})
    password = PasswordField("Password", render_kw={"autocomplete": "current-password"})


async def authenticate_member(
    request: Request, database: AppDatabase, settings: AppSettings
) -> StaffMember:
    try:
        token = request.cookies.get(SESSION_COOKIE, "")
        member = await authenticate_staff(database, settings, token)
    except UnauthorizedError:
        if request.method == "GET":
            next_url = f"{request.url.path}?{request.url.query}".removesuffix("?")
            raise RedirectError(f"{SIGN_IN_PATH}?{urlencode({'next': next_url})}") from None
        # A redirect would discard the posted form. Reloading this response posts it again.
        message = "Sign in in a new tab, then come back and try again. What you typed is kept."
        raise PageError(401, title="You have been signed out", message=message) from None
    request.state.staff_member = member
    return member


SignedInMember = Annotated[StaffMember, Depends(authenticate_member)]


async def authorize_manager(member: SignedInMember) -> None:
    await require_manager(member)


@router.api_route("/sign-in", methods=FORM_METHODS)
async def sign_in(
    request: Request,
    form_data: PostedForm,
    database: AppDatabase,
    settings: AppSettings,
    next_url: Annotated[str, Query(alias="next")] = CONSOLE_PATH,
) -> Response:
    form = SignInForm(form_data)
    if form_data:
        async with open_form_transaction(database, form) as session:
            credentials = form.parse_input(StaffCredentials)
            token = await sessions.sign_in(session, settings, **credentials.model_dump())
            is_console_url = next_url.startswith(f"{CONSOLE_PATH}/")
            response = build_redirect(request, next_url if is_console_url else CONSOLE_PATH)
            set_cookie(
                request,
                response,
                name=SESSION_COOKIE,
                value=token,
                path=CONSOLE_PATH,
                lifetime=sessions.SESSION_LIFETIME,
            )
            return response
    return render_form(request, "console/sign_in.html", form)


@router.post("/sign-out")
async def sign_out(request: Request, session: WriteSession, settings: AppSettings) -> Response:
    with suppress(UnauthorizedError):
        await sessions.sign_out(session, settings, token=request.cookies.get(SESSION_COOKIE, ""))
    response = build_redirect(request, SIGN_IN_PATH, "You have signed out.")
    response.delete_cookie(SESSION_COOKIE, path=CONSOLE_PATH)
    return response
