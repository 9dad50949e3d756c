"""The design request queue, and replies."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.service import lock_owner_profile
from dzifa.catalog.models import Product
from dzifa.design_requests import messages, schemas
from dzifa.design_requests.errors import DesignRequestClosedError
from dzifa.design_requests.models import DesignRequest, DesignRequestItem, DesignRequestStatus
from dzifa.design_requests.service import select_requests
from dzifa.errors import InvalidInputError, InvalidTransitionError, NotFoundError
from dzifa.pagination import TIMESTAMP_CURSOR, Keyset, Page, fetch_page

OLDEST_FIRST = Keyset((DesignRequest.created_at, DesignRequest.id), TIMESTAMP_CURSOR)


async def list_requests(
    session: AsyncSession, *, query: schemas.StaffDesignRequestQuery, is_newest_first: bool = False
) -> Page[DesignRequest]:
    statement = select_requests()
    if query.status:
        statement = statement.where(DesignRequest.status == query.status)
    keyset = replace(OLDEST_FIRST, is_descending=is_newest_first)
    return await fetch_page(session, statement, keyset=keyset, query=query)


async def count_requests(session: AsyncSession) -> dict[DesignRequestStatus, int]:
    statement = select(DesignRequest.status, func.count()).group_by(DesignRequest.status)
    counts = dict((await session.execute(statement)).all())
    return {status: counts.get(status, 0) for status in DesignRequestStatus}


async def get_request(session: AsyncSession, *, request_id: UUID) -> DesignRequest:
    statement = select_requests().where(DesignRequest.id == request_id)
    request = await session.scalar(statement.execution_options(populate_existing=True))
    if request is None:
        raise NotFoundError("Design request", request_id)
    return request


async def update_request(
    session: AsyncSession, *, request_id: UUID, changes: schemas.DesignRequestChanges
) -> DesignRequest:
    """Apply `changes`, and notify the customer of a new reply or of status ANSWERED.

    Raises DesignRequestClosedError, InvalidTransitionError or InvalidInputError.
    """
    await lock_owner_profile(
        session, owner_id=select(DesignRequest.profile_id).where(DesignRequest.id == request_id)
    )
    request = await get_request(session, request_id=request_id)
    reply = changes.get("reply", request.reply) or None
    has_new_reply = reply is not None and reply != request.reply
    default_status = DesignRequestStatus.ANSWERED if has_new_reply else request.status
    status = changes.get("status", default_status)
    check_transition(request.status, status)

    items = request.items
    if "items" in changes:
        items = await build_items(session, item_inputs=changes["items"])
    is_answered = status is DesignRequestStatus.ANSWERED
    if is_answered and not reply and not items:
        raise InvalidInputError({"reply": "Status answered requires a reply or at least one item."})

    should_notify = has_new_reply or (is_answered and status is not request.status)
    request.status, request.reply, request.items = status, reply, items
    if should_notify:
        messages.notify_answer(session, request=request)
    await messages.publish_request_update(session, request=request)
    return request


def check_transition(current_status: DesignRequestStatus, status: DesignRequestStatus) -> None:
    if current_status is DesignRequestStatus.CLOSED:
        raise DesignRequestClosedError
    statuses = list(DesignRequestStatus)
    if statuses.index(status) < statuses.index(current_status):
        raise InvalidTransitionError(current_status, status)


async def build_items(
    session: AsyncSession, *, item_inputs: Sequence[schemas.DesignRequestItemInput]
) -> list[DesignRequestItem]:
    """Raises InvalidInputError naming each unknown or repeated product_id."""
    product_ids = [item.product_id for item in item_inputs]
    statement = select(Product).where(Product.id.in_(product_ids))
    products = {product.id: product for product in await session.scalars(statement)}
    problems = {}
    for index, product_id in enumerate(product_ids):
        if product_id not in products:
            problems[f"items.{index}.product_id"] = f"Product {product_id} was not found."
        elif product_id in product_ids[:index]:
            problems[f"items.{index}.product_id"] = f"{products[product_id].name} is listed twice."
    if problems:
        raise InvalidInputError(problems)
    return [
        DesignRequestItem(
            product_id=item.product_id,
            product=products[item.product_id],
            qty=item.qty,
            position=position,
        )
        for position, item in enumerate(item_inputs)
    ]
