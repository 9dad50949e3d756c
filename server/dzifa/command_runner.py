"""Runs a service function from a synchronous CLI command."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.config import Settings
from dzifa.database import Database
from dzifa.migrations.runner import check_schema_version

ResultT = TypeVar("ResultT")


def run_in_transaction(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    database_url = settings.database_url.get_secret_value()
    check_schema_version(database_url)

    async def run_operation() -> ResultT:
        async with (
            aclosing(Database(database_url)) as database,
            database.open_write_session() as session,
        ):
            return await operation(session)

    return asyncio.run(run_operation())
