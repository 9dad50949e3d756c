from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from dzifa.errors import InvalidTransitionBody
from dzifa.orders import staff_schemas, staff_service, transitions
from dzifa.orders.models import Order
from dzifa.pagination import Page
from dzifa.staff.dependencies import CurrentStaff, authenticate_staff
from dzifa.web.dependencies import AppSettings, ReadSession, WriteSession

router = APIRouter(
    prefix="/staff/orders", tags=["staff"], dependencies=[Depends(authenticate_staff)]
)


@router.get("", response_model=staff_schemas.StaffOrderPage)
async def list_staff_orders(
    query: Annotated[staff_schemas.StaffOrderQuery, Query()], session: ReadSession
) -> Page[Order]:
    """List oldest first, or newest first with `q`.

    `q` is an order number, its last four digits, a phone number, or a collector or customer name.
    """
    return await staff_service.list_orders(session, query=query)


@router.post("/find-by-code", response_model=list[staff_schemas.StaffOrder])
async def find_orders_by_code(
    body: staff_schemas.CollectionCodeLookup, session: ReadSession
) -> Sequence[Order]:
    """List the open orders with this code. It is a POST to keep the code out of access logs."""
    return await staff_service.find_orders_by_code(session, collection_code=body.collection_code)


@router.get("/{order_id}", response_model=staff_schemas.StaffOrder)
async def get_staff_order(order_id: UUID, session: ReadSession) -> Order:
    return await staff_service.get_order(session, order_id=order_id)


@router.post(
    "/{order_id}/status",
    response_model=staff_schemas.StaffOrder,
    responses={409: {"model": InvalidTransitionBody}},
)
async def change_order_status(
    order_id: UUID,
    change: staff_schemas.OrderStatusChange,
    member: CurrentStaff,
    session: WriteSession,
    settings: AppSettings,
) -> Order:
    """Move an order to `next_status` or cancel it. Answers 400 `collection_code_incorrect`."""
    return await transitions.change_order_status(
        session, settings, order_id=order_id, staff_member_id=member.id, change=change
    )
