"""Connection pools, and the declarative base with the column types that models share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import URL, BigInteger, DateTime, Enum, MetaData, Text, func, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# A trigram index cannot find a shorter substring, so searching for one scans the whole table.
TRIGRAM_LENGTH = 3


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
    }


# Server defaults let staff insert rows from the database console.
UuidKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]
Timestamp = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]
ActiveFlag = Annotated[bool, mapped_column(server_default="true")]
PesewasColumn = Annotated[int, mapped_column(BigInteger)]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a text column type whose check constraint allows the values of `enum_class`."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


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
