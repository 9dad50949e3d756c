"""Full-text search over product name, category and tags."""

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, func
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.models import Product
from dzifa.pagination import BigInt, Page, PageQuery, decode_cursor, encode_cursor

OFFSET_CURSOR: TypeAdapter[int] = TypeAdapter(BigInt)


def build_match_condition(search_text: str) -> ColumnElement[bool]:
    return Product.search_vector.bool_op("@@")(func.build_search_query(search_text))


async def fetch_ranked_page(
    session: AsyncSession, statement: Select[Product], *, search_text: str, query: PageQuery
) -> Page[Product]:
    """Page through `statement` by descending relevance to `search_text`."""
    offset = decode_cursor(query.cursor, OFFSET_CURSOR) if query.cursor else 0
    rank = func.ts_rank(Product.search_vector, func.build_search_query(search_text))
    statement = statement.order_by(rank.desc(), Product.id).offset(offset).limit(query.limit + 1)
    products = (await session.scalars(statement)).all()
    next_cursor = encode_cursor(offset + query.limit) if len(products) > query.limit else None
    return Page(products[: query.limit], next_cursor)
