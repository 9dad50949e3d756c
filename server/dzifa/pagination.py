"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, any_, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dzifa.errors import InvalidInputError
from dzifa.schemas import ResponseModel

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT")

MAX_SCANNED_ROW_COUNT = 1000

BigInt = Annotated[int, Field(strict=True, ge=0, lt=2**63)]
# PostgreSQL refuses a UTC offset of 16 hours or more.
UtcDatetime = Annotated[
    AwareDatetime, Field(strict=True), AfterValidator(lambda value: value.astimezone(UTC))
]
INTEGER_CURSOR = TypeAdapter(tuple[BigInt, UUID])
TIMESTAMP_CURSOR = TypeAdapter(tuple[UtcDatetime, UUID])


class PageQuery(BaseModel):
    limit: int = Field(default=24, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=200)


class PageResponse(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Keyset:
    """A total order: a sort column, then the id column that breaks its ties."""

    columns: tuple[InstrumentedAttribute[Any], InstrumentedAttribute[Any]]
    cursor_type: TypeAdapter[Any]
    is_descending: bool = False

    def build_condition(self, position: Any) -> ColumnElement[bool]:
        """Return the condition for the rows that follow `position`, a pair of column values."""
        key = tuple_(*self.columns)
        condition: ColumnElement[bool] = key < position if self.is_descending else key > position
        return condition

    def get_position(self, item: object) -> list[Any]:
        return [getattr(item, column.key) for column in self.columns]


def encode_cursor(position: object) -> str:
    return urlsafe_b64encode(to_json(position)).decode()


def decode_cursor(cursor: str, cursor_type: TypeAdapter[CursorT]) -> CursorT:
    try:
        return cursor_type.validate_json(urlsafe_b64decode(cursor))
    except (ValueError, OverflowError):
        raise InvalidInputError({"cursor": "Must be a next_cursor of the same list."}) from None


def select_after_cursor(
    statement: Select[ItemT], *, keyset: Keyset, cursor: str | None
) -> Select[ItemT]:
    """Sort `statement` by `keyset`, and keep the rows that follow `cursor`."""
    if cursor:
        position = decode_cursor(cursor, keyset.cursor_type)
        statement = statement.where(keyset.build_condition(position))
    ordering = [column.desc() if keyset.is_descending else column for column in keyset.columns]
    return statement.order_by(*ordering)


async def fetch_page(
    session: AsyncSession, statement: Select[ItemT], *, keyset: Keyset, query: PageQuery
) -> Page[ItemT]:
    """Return the `query.limit` entities of `statement` that follow `query.cursor`."""
    statement = select_after_cursor(statement, keyset=keyset, cursor=query.cursor)
    rows = (await session.scalars(statement.limit(query.limit + 1))).all()
    if len(rows) <= query.limit:
        return Page(rows, next_cursor=None)
    items = rows[: query.limit]
    return Page(items, next_cursor=encode_cursor(keyset.get_position(items[-1])))


async def fetch_search_page(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    condition: ColumnElement[bool],
    keyset: Keyset,
    query: PageQuery,
) -> Page[ItemT]:
    """Return a page of the rows that meet `condition`, however many or few of them do.

    PostgreSQL cannot estimate the matches of a search text. If they are frequent, the next
    MAX_SCANNED_ROW_COUNT rows fill the page. Otherwise an index lists them, and they are sorted.
    """
    _, id_column = keyset.columns
    next_rows = (
        select_after_cursor(statement, keyset=keyset, cursor=query.cursor)
        .with_only_columns(id_column, condition.label("is_match"))
        .limit(MAX_SCANNED_ROW_COUNT)
        .subquery()
    )
    scan = select(next_rows.c.id).where(next_rows.c.is_match).limit(query.limit + 1)
    scanned_ids = (await session.scalars(scan)).all()
    if len(scanned_ids) > query.limit:
        statement = statement.where(id_column.in_(scanned_ids))
    else:
        # With ANY(array), unlike IN (subquery), PostgreSQL finds the matches before it sorts.
        matching_ids = select(id_column).where(condition).correlate(None)
        statement = statement.where(id_column == any_(func.array(matching_ids.scalar_subquery())))
    return await fetch_page(session, statement, keyset=keyset, query=query)
