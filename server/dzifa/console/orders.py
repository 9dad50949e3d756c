"""One order: its page, its status changes and its pick list."""

from typing import ClassVar
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Field, HiddenField, ValidationError

from dzifa.console.authentication import SignedInMember
from dzifa.console.code_proofs import verify_code_proof
from dzifa.console.fields import CollectionCodeField, MultilineField
from dzifa.orders import staff_service, transitions
from dzifa.orders.models import OrderStatus
from dzifa.orders.staff_schemas import OrderStatusChange, StaffOrder
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import FORM_ERROR, PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.web.dependencies import AppDatabase, AppSettings, ReadSession

FLASH_MESSAGES_BY_STATUS = {
    OrderStatus.CONFIRMED: "Order confirmed.",
    OrderStatus.READY_FOR_COLLECTION: "Order marked as ready.",
    OrderStatus.COLLECTED: "Order handed over.",
    OrderStatus.CANCELLED: "Order cancelled. Its items are back in stock.",
}

router = create_page_router("/orders")


class OrderStatusForm(PageForm):
    """Each form on the order page posts `status` and only the other fields that it needs."""

    messages_by_error_code: ClassVar = {
        "collection_code_incorrect": ("collection_code", "That is not this order’s code."),
        "invalid_transition": (FORM_ERROR, "This order has already changed. Check its status."),
    }

    status = HiddenField()
    collection_code = CollectionCodeField("Collection code")
    message = MultilineField("Reason", description="The customer sees this in the app and by SMS.")

    def validate_message(self, field: Field) -> None:
        if self.status.data == OrderStatus.CANCELLED and not field.data.strip():
            raise ValidationError("Tell the customer why the order is cancelled.")


async def get_staff_order(session: AsyncSession, order_id: UUID) -> StaffOrder:
    """Templates get this schema in place of the model, so none can show collection_code."""
    return StaffOrder.model_validate(await staff_service.get_order(session, order_id=order_id))


@router.api_route("/{order_id}", methods=FORM_METHODS)
async def edit_order(
    request: Request,
    order_id: UUID,
    member: SignedInMember,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
    settings: AppSettings,
    code_proof: str = "",
) -> Response:
    is_code_verified = verify_code_proof(settings, proof=code_proof, order_id=order_id)
    form = OrderStatusForm(form_data)
    if form_data:
        if is_code_verified:
            stored_order = await staff_service.get_order(session, order_id=order_id)
            form.collection_code.data = stored_order.collection_code
        async with open_form_transaction(database, form) as write_session:
            change = form.parse_input(OrderStatusChange)
            await transitions.change_order_status(
                write_session, settings, order_id=order_id, staff_member_id=member.id, change=change
            )
            return build_redirect(
                request, request.url.path, FLASH_MESSAGES_BY_STATUS[change.status]
            )
    order = await get_staff_order(session, order_id)
    return render_form(
        request, "console/order.html", form, order=order, is_code_verified=is_code_verified
    )


@router.get("/{order_id}/pick-list")
async def show_pick_list(request: Request, order_id: UUID, session: ReadSession) -> Response:
    order = await get_staff_order(session, order_id)
    return render_page(request, "console/pick_list.html", order=order)
