"""A customer's own design requests."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from dzifa.accounts.service import lock_profile
from dzifa.config import Settings
from dzifa.design_requests import messages
from dzifa.design_requests.errors import TooManyOpenRequestsError
from dzifa.design_requests.models import DesignRequest, DesignRequestItem, DesignRequestStatus
from dzifa.design_requests.schemas import DesignRequestInput
from dzifa.errors import NotFoundError

MAX_SENT_REQUESTS = 3


def select_requests() -> Select[DesignRequest]:
    """Select requests with the relationships that their responses include."""
    return select(DesignRequest).options(
        joinedload(DesignRequest.customer, innerjoin=True),
        selectinload(DesignRequest.items).joinedload(DesignRequestItem.product, innerjoin=True),
    )


def select_customer_requests(profile_id: str) -> Select[DesignRequest]:
    return select_requests().where(DesignRequest.profile_id == profile_id)


async def list_requests(session: AsyncSession, *, profile_id: str) -> Sequence[DesignRequest]:
    statement = select_customer_requests(profile_id).order_by(DesignRequest.created_at.desc())
    return (await session.scalars(statement)).all()


async def submit_request(
    session: AsyncSession,
    settings: Settings,
    *,
    profile_id: str,
    request_input: DesignRequestInput,
    idempotency_key: str | None,
) -> DesignRequest:
    """Create a request, or return the request made with `idempotency_key`."""
    profile = await lock_profile(session, profile_id=profile_id)
    if idempotency_key and (
        request := await find_request_by_key(session, profile_id, idempotency_key)
    ):
        return request

    await check_sent_count(session, profile_id)
    request = DesignRequest(
        **request_input.model_dump(), customer=profile, idempotency_key=idempotency_key, items=[]
    )
    session.add(request)
    messages.enqueue_new_request_mail(session, settings, request=request)
    await session.flush()
    return request


async def find_request_by_key(
    session: AsyncSession, profile_id: str, idempotency_key: str
) -> DesignRequest | None:
    return await session.scalar(
        select_customer_requests(profile_id).where(DesignRequest.idempotency_key == idempotency_key)
    )


async def check_sent_count(session: AsyncSession, profile_id: str) -> None:
    statement = select(func.count()).where(
        DesignRequest.profile_id == profile_id, DesignRequest.status == DesignRequestStatus.SENT
    )
    if (await session.execute(statement)).scalar_one() >= MAX_SENT_REQUESTS:
        raise TooManyOpenRequestsError(MAX_SENT_REQUESTS)


async def close_request(
    session: AsyncSession, *, profile_id: str, request_id: UUID
) -> DesignRequest:
    """Withdraw a customer's request, whatever its status. Repeating the call changes nothing."""
    await lock_profile(session, profile_id=profile_id)
    request = await session.scalar(
        select_customer_requests(profile_id).where(DesignRequest.id == request_id)
    )
    if request is None:
        raise NotFoundError("Design request", request_id)
    request.status = DesignRequestStatus.CLOSED
    await messages.publish_request_update(session, request=request)
    return request
