"""Dependency aliases for the objects that create_app stores on the application."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dzifa.config import Settings
from dzifa.database import Database
from dzifa.errors import UnauthorizedError
from dzifa.senders.interfaces import Senders


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_senders(connection: HTTPConnection) -> Senders:
    return cast(Senders, connection.app.state.senders)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


async def get_client_ip(connection: HTTPConnection) -> str | None:
    return connection.client.host if connection.client else None


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSenders = Annotated[Senders, Depends(get_senders)]
AppDatabase = Annotated[Database, Depends(get_database)]
ClientIp = Annotated[str | None, Depends(get_client_ip)]


async def open_read_connection(database: AppDatabase) -> AsyncIterator[AsyncConnection]:
    async with database.autocommit_engine.connect() as connection:
        yield connection


async def open_read_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.open_autocommit_session() as session:
        yield session


async def open_write_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.open_write_session() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit cannot answer 2xx.
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(open_write_session, scope="function")]

BEARER_SCHEME = HTTPBearer(auto_error=False)


async def get_bearer_token(
    connection: HTTPConnection,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    connection.state.is_response_private = True
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]

IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=200, pattern=r"^[ -~]+$")
]
