from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter

from dzifa.accounts.dependencies import CurrentCustomer
from dzifa.design_requests import schemas, service
from dzifa.design_requests.errors import TooManyOpenRequestsBody
from dzifa.design_requests.models import DesignRequest
from dzifa.web.dependencies import AppSettings, IdempotencyKey, ReadSession, WriteSession

router = APIRouter(prefix="/design-requests", tags=["design_requests"])


@router.post(
    "",
    status_code=201,
    response_model=schemas.DesignRequest,
    responses={409: {"model": TooManyOpenRequestsBody}},
)
async def submit_design_request(
    request_input: schemas.DesignRequestInput,
    customer: CurrentCustomer,
    session: WriteSession,
    settings: AppSettings,
    idempotency_key: IdempotencyKey = None,
) -> DesignRequest:
    return await service.submit_request(
        session,
        settings,
        profile_id=customer.profile_id,
        request_input=request_input,
        idempotency_key=idempotency_key,
    )


@router.get("", response_model=list[schemas.DesignRequest])
async def list_design_requests(
    customer: CurrentCustomer, session: ReadSession
) -> Sequence[DesignRequest]:
    return await service.list_requests(session, profile_id=customer.profile_id)


@router.post("/{request_id}/close", response_model=schemas.DesignRequest)
async def close_design_request(
    request_id: UUID, customer: CurrentCustomer, session: WriteSession
) -> DesignRequest:
    return await service.close_request(
        session, profile_id=customer.profile_id, request_id=request_id
    )
