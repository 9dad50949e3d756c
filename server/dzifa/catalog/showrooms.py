"""Showroom administration."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.editing import assign_fields
from dzifa.catalog.models import Showroom
from dzifa.catalog.staff_schemas import ShowroomChanges, ShowroomInput
from dzifa.errors import NotFoundError


async def list_all_showrooms(session: AsyncSession) -> Sequence[Showroom]:
    return (await session.scalars(select(Showroom).order_by(Showroom.name))).all()


async def get_showroom(session: AsyncSession, *, showroom_id: UUID) -> Showroom:
    showroom = await session.get(Showroom, showroom_id)
    if showroom is None:
        raise NotFoundError("Showroom", showroom_id)
    return showroom


async def create_showroom(session: AsyncSession, *, showroom_input: ShowroomInput) -> Showroom:
    showroom = Showroom(**showroom_input.model_dump())
    session.add(showroom)
    await session.flush()
    return showroom


async def update_showroom(
    session: AsyncSession, *, showroom_id: UUID, changes: ShowroomChanges
) -> Showroom:
    """A deactivated showroom takes no new orders, and keeps its open ones."""
    showroom = await get_showroom(session, showroom_id=showroom_id)
    assign_fields(showroom, changes)
    return showroom
