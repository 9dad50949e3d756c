"""Connection pools and advisory locks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str) -> URL:
    """Convert a plain PostgreSQL URL to the psycopg URL that SQLAlchemy expects."""
    url = make_url(database_url)
    query = {
        "connect_timeout": str(CONNECT_TIMEOUT_SECONDS),
        **url.query,
        "client_encoding": "utf8",
    }
    return url.set(drivername="postgresql+psycopg", query=query)


class Database:
    """Two pools, so that transactions waiting on row locks cannot starve catalogue reads."""

    def __init__(self, database_url: str) -> None:
        self.url = build_driver_url(database_url)
        options = {
            "pool_size": POOL_SIZE,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
            "hide_parameters": True,
        }
        self.write_engine = create_async_engine(self.url, **options)
        self.autocommit_engine = create_async_engine(
            self.url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True, **options
        )

    @asynccontextmanager
    async def open_write_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit, or rolls back if the block raises."""
        async with AsyncSession(self.write_engine, expire_on_commit=False) as session:
            yield session
            await session.commit()

    def open_autocommit_session(self) -> AsyncSession:
        """Return a session for reads and one-statement writes. It sends no BEGIN or ROLLBACK."""
        return AsyncSession(self.autocommit_engine, expire_on_commit=False)

    async def aclose(self) -> None:
        await self.write_engine.dispose()
        await self.autocommit_engine.dispose()


async def acquire_advisory_lock(session: AsyncSession, *, name: str) -> None:
    """Wait for the lock called `name`, and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))
