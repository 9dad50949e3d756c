from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dzifa.accounts.dependencies import CurrentCustomer
from dzifa.errors import InvalidTransitionBody
from dzifa.orders import checkout, schemas, service, transitions
from dzifa.orders.errors import CheckoutConflictBody, OrderClosedBody
from dzifa.orders.models import Order
from dzifa.pagination import Page, PageQuery
from dzifa.web.dependencies import AppSettings, IdempotencyKey, ReadSession, WriteSession

router = APIRouter(prefix="/orders", tags=["orders"])


@router.post(
    "",
    status_code=201,
    response_model=schemas.Order,
    responses={409: {"model": CheckoutConflictBody}},
)
async def submit_order(
    order_input: schemas.OrderInput,
    customer: CurrentCustomer,
    session: WriteSession,
    settings: AppSettings,
    idempotency_key: IdempotencyKey = None,
) -> Order:
    return await checkout.submit_order(
        session,
        settings,
        profile_id=customer.profile_id,
        order_input=order_input,
        idempotency_key=idempotency_key,
    )


@router.get("", response_model=schemas.OrderPage)
async def list_orders(
    query: Annotated[PageQuery, Query()], customer: CurrentCustomer, session: ReadSession
) -> Page[Order]:
    return await service.list_orders(session, profile_id=customer.profile_id, query=query)


@router.get("/{order_id}", response_model=schemas.Order)
async def get_order(order_id: UUID, customer: CurrentCustomer, session: ReadSession) -> Order:
    return await service.get_order(session, profile_id=customer.profile_id, order_id=order_id)


@router.patch(
    "/{order_id}", response_model=schemas.Order, responses={409: {"model": OrderClosedBody}}
)
async def update_order(
    order_id: UUID, changes: schemas.OrderChanges, customer: CurrentCustomer, session: WriteSession
) -> Order:
    """Change the collector, until the order is collected or cancelled."""
    return await service.update_order(
        session, profile_id=customer.profile_id, order_id=order_id, changes=changes
    )


@router.post(
    "/{order_id}/cancel",
    response_model=schemas.Order,
    responses={409: {"model": InvalidTransitionBody}},
)
async def cancel_order(order_id: UUID, customer: CurrentCustomer, session: WriteSession) -> Order:
    """Cancel an order that is still `submitted`."""
    return await transitions.cancel_order(
        session, profile_id=customer.profile_id, order_id=order_id
    )
