from typing import ClassVar
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import HiddenField

from dzifa.console.fields import MultilineField
from dzifa.console.product_picker import ProductQuantitiesField
from dzifa.design_requests import staff_service
from dzifa.design_requests.models import DesignRequest, DesignRequestStatus
from dzifa.design_requests.schemas import DesignRequestChanges, StaffDesignRequestQuery
from dzifa.errors import ApiError
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import FORM_ERROR, PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.validation import validate_input
from dzifa.web.dependencies import AppDatabase, ReadSession

CONFLICT_MESSAGES = {
    "design_request_closed": (FORM_ERROR, "This request has been closed, so nothing was sent."),
    "invalid_transition": (FORM_ERROR, "This request has already been answered."),
}

router = create_page_router("/design-requests")


class StatusForm(PageForm):
    messages_by_error_code: ClassVar = CONFLICT_MESSAGES

    status = HiddenField()


class ReplyForm(PageForm):
    messages_by_error_code: ClassVar = CONFLICT_MESSAGES

    reply = MultilineField("Reply")
    items = ProductQuantitiesField("Designer picks")

    def describe_error(self, error: ApiError) -> dict[str, str]:
        messages = super().describe_error(error)
        if "reply" in messages and self.is_blank("reply"):
            return messages | {"reply": "Write a reply, or pick at least one product."}
        return messages


async def render_request(
    request: Request, session: AsyncSession, design_request: DesignRequest, form: PageForm
) -> Response:
    """`form` is the ReplyForm or the StatusForm, whichever was posted."""
    reply_form = form if isinstance(form, ReplyForm) else ReplyForm(obj=design_request)
    await reply_form.items.load_products(session)
    return render_form(
        request,
        "console/design_request.html",
        form,
        design_request=design_request,
        reply_form=reply_form,
    )


@router.get("")
async def list_requests(
    request: Request,
    session: ReadSession,
    status: DesignRequestStatus = DesignRequestStatus.SENT,
    cursor: str | None = None,
) -> Response:
    query = validate_input(StaffDesignRequestQuery, {"status": status, "cursor": cursor})
    is_finished = status in (DesignRequestStatus.ANSWERED, DesignRequestStatus.CLOSED)
    return render_page(
        request,
        "console/design_request_queue.html",
        page=await staff_service.list_requests(session, query=query, is_newest_first=is_finished),
        counts=await staff_service.count_requests(session),
        status=status,
    )


@router.api_route("/{request_id}", methods=FORM_METHODS)
async def answer_request(
    request: Request,
    request_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    design_request = await staff_service.get_request(session, request_id=request_id)
    form = ReplyForm(form_data, obj=design_request)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            changes = form.parse_changes(DesignRequestChanges, status=DesignRequestStatus.ANSWERED)
            await staff_service.update_request(
                write_session, request_id=request_id, changes=changes
            )
            return build_redirect(request, request.url.path, "Reply sent.")
    return await render_request(request, session, design_request, form)


@router.post("/{request_id}/status")
async def change_request_status(
    request: Request,
    request_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    form = StatusForm(form_data)
    async with open_form_transaction(database, form) as write_session:
        changes = form.parse_input(DesignRequestChanges)
        await staff_service.update_request(write_session, request_id=request_id, changes=changes)
        return build_redirect(request, f"/console/design-requests/{request_id}", "Status changed.")
    design_request = await staff_service.get_request(session, request_id=request_id)
    return await render_request(request, session, design_request, form)
