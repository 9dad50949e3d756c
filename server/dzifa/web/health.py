from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dzifa.schemas import ResponseModel
from dzifa.web.dependencies import ReadSession

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: ReadSession) -> Health:
    """Answer 200 when the database answers, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
