"""Account deletion for a customer who no longer has the app."""

from typing import ClassVar

from fastapi import Request, Response
from wtforms import HiddenField, StringField, TelField
from wtforms.validators import Regexp

from dzifa.account_deletion.service import delete_account
from dzifa.accounts import sign_in
from dzifa.accounts.phone import SEPARATOR_PATTERN
from dzifa.accounts.schemas import CodeRequest, CodeVerification
from dzifa.errors import ApiError, InvalidInputError
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.web.dependencies import AppDatabase, AppSenders, AppSettings, ClientIp

router = create_page_router("/delete-account")


class PhoneForm(PageForm):
    phone = TelField(
        "Mobile number", description="Such as 024 412 3456.", render_kw={"autocomplete": "tel"}
    )


class ConfirmationForm(PageForm):
    messages_by_error_code: ClassVar = {
        "code_incorrect": ("code", "Code incorrect."),
        "code_expired": ("code", "Code expired. Ask for a new one."),
    }

    phone = HiddenField(default="")
    code = StringField(
        "6-digit code",
        filters=[lambda text: SEPARATOR_PATTERN.sub("", text or "")],
        render_kw={"inputmode": "numeric", "autocomplete": "one-time-code"},
    )
    confirmation = StringField(
        "Type DELETE to confirm",
        [Regexp(r"(?i)\s*DELETE\s*$", message="Type DELETE to confirm.")],
        render_kw={"autocapitalize": "characters", "autocomplete": "off"},
    )

    def describe_error(self, error: ApiError) -> dict[str, str]:
        """Replace the schema's message for `code`, which quotes a regular expression."""
        messages = super().describe_error(error)
        if isinstance(error, InvalidInputError) and "code" in messages:
            return messages | {"code": "Enter the 6 digits from the SMS."}
        return messages


@router.api_route("", methods=FORM_METHODS)
async def request_deletion_code(
    request: Request,
    form_data: PostedForm,
    database: AppDatabase,
    settings: AppSettings,
    senders: AppSenders,
    client_ip: ClientIp,
) -> Response:
    """Send a code to any valid number, so that the page does not reveal which have accounts."""
    form = PhoneForm(form_data)
    if form_data:
        async with open_form_transaction(database, form) as session:
            phone = form.parse_input(CodeRequest).phone
            await sign_in.send_code(
                session, settings, senders.sms, phone=phone, client_ip=client_ip
            )
            return render_form(request, "public/deletion_code.html", ConfirmationForm(phone=phone))
    return render_form(request, "public/deletion_phone.html", form)


@router.api_route("/confirm", methods=FORM_METHODS)
async def confirm_deletion(
    request: Request, form_data: PostedForm, database: AppDatabase, settings: AppSettings
) -> Response:
    if not form_data:
        return build_redirect(request, "/delete-account")
    form = ConfirmationForm(form_data)
    async with open_form_transaction(database, form) as session:
        verification = form.parse_input(CodeVerification)
        result = await sign_in.verify_code(session, settings, **verification.model_dump())
        await delete_account(session, profile_id=result.profile_id)
        return build_redirect(request, "/delete-account/done")
    return render_form(request, "public/deletion_code.html", form)


@router.get("/done")
async def show_deletion_result(request: Request) -> Response:
    return render_page(request, "public/deletion_done.html")
