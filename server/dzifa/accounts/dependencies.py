from typing import Annotated

from fastapi import Depends

from dzifa.accounts.models import CustomerSession
from dzifa.accounts.sessions import authenticate_token
from dzifa.web.dependencies import AppDatabase, AppSettings, BearerToken


async def authenticate_customer(
    database: AppDatabase, settings: AppSettings, token: BearerToken
) -> CustomerSession:
    # A session of its own returns the connection to the pool before the route runs.
    async with database.open_autocommit_session() as session:
        return await authenticate_token(session, settings, token=token)


CurrentCustomer = Annotated[CustomerSession, Depends(authenticate_customer)]
