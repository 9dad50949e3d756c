from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from dzifa.design_requests import schemas, staff_service
from dzifa.design_requests.errors import DesignRequestClosedBody
from dzifa.design_requests.models import DesignRequest
from dzifa.errors import InvalidTransitionBody
from dzifa.pagination import Page
from dzifa.staff.dependencies import authenticate_staff
from dzifa.web.dependencies import ReadSession, WriteSession

router = APIRouter(
    prefix="/staff/design-requests", tags=["staff"], dependencies=[Depends(authenticate_staff)]
)


@router.get("", response_model=schemas.StaffDesignRequestPage)
async def list_staff_design_requests(
    query: Annotated[schemas.StaffDesignRequestQuery, Query()], session: ReadSession
) -> Page[DesignRequest]:
    """List oldest first."""
    return await staff_service.list_requests(session, query=query)


@router.get("/{request_id}", response_model=schemas.StaffDesignRequest)
async def get_staff_design_request(request_id: UUID, session: ReadSession) -> DesignRequest:
    return await staff_service.get_request(session, request_id=request_id)


@router.patch(
    "/{request_id}",
    response_model=schemas.StaffDesignRequest,
    responses={409: {"model": InvalidTransitionBody | DesignRequestClosedBody}},
)
async def update_design_request(
    request_id: UUID, changes: schemas.DesignRequestChanges, session: WriteSession
) -> DesignRequest:
    return await staff_service.update_request(session, request_id=request_id, changes=changes)
