from typing import Annotated

from fastapi import Depends

from dzifa.staff.errors import ManagerRequiredError
from dzifa.staff.models import StaffMember, StaffRole
from dzifa.staff.sessions import authenticate_token
from dzifa.web.dependencies import AppDatabase, AppSettings, BearerToken


async def authenticate_staff(
    database: AppDatabase, settings: AppSettings, token: BearerToken
) -> StaffMember:
    async with database.open_autocommit_session() as session:
        return await authenticate_token(session, settings, token=token)


CurrentStaff = Annotated[StaffMember, Depends(authenticate_staff)]


async def require_manager(member: CurrentStaff) -> None:
    if member.role is not StaffRole.MANAGER:
        raise ManagerRequiredError
