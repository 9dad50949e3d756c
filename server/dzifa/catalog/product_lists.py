"""Filtered, sorted and paged lists of active products."""

from collections.abc import Iterable
from functools import lru_cache
from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Numeric,
    Select,
    Text,
    Uuid,
    any_,
    asc,
    bindparam,
    cast,
    desc,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from dzifa.catalog import schemas, search
from dzifa.catalog.json_page import JsonProductPage
from dzifa.catalog.json_rows import RowSelect, select_model_columns, select_product_json
from dzifa.catalog.models import Category, Product
from dzifa.catalog.schemas import ProductQuery, ProductSort
from dzifa.pagination import INTEGER_CURSOR, TIMESTAMP_CURSOR, Keyset, decode_cursor, encode_cursor

OFFSET_CURSOR: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(strict=True, ge=0, lt=2**31)])

KEYSETS_BY_SORT = {
    ProductSort.NEWEST: Keyset(
        (Product.created_at, Product.id), TIMESTAMP_CURSOR, is_descending=True
    ),
    ProductSort.PRICE_ASC: Keyset((Product.price_pesewas, Product.id), INTEGER_CURSOR),
    ProductSort.PRICE_DESC: Keyset(
        (Product.price_pesewas, Product.id), INTEGER_CURSOR, is_descending=True
    ),
}

SEARCH_TEXT = bindparam("q", type_=Text)
PRODUCT_IDS = bindparam("ids", type_=ARRAY(Uuid))
# A subquery, unlike a join, lets PostgreSQL read the category's index in sort order.
CATEGORY_ID = select(Category.id).where(Category.slug == bindparam("category"), Category.active)

# Each key is a field of ProductQuery, and the name of the parameter that takes its value.
CONDITIONS_BY_FILTER = {
    "category": Product.category_id == CATEGORY_ID.scalar_subquery(),
    "q": search.build_match_condition(SEARCH_TEXT),
    "ids": Product.id == any_(PRODUCT_IDS),
    "in_stock": Product.stock_qty > 0,
    "min_price_pesewas": Product.price_pesewas >= bindparam("min_price_pesewas"),
    "max_price_pesewas": Product.price_pesewas <= bindparam("max_price_pesewas"),
    # An index on a numeric column cannot compare it with a float.
    "max_width_cm": Product.width_cm <= cast(bindparam("max_width_cm"), Numeric),
    "max_depth_cm": Product.depth_cm <= cast(bindparam("max_depth_cm"), Numeric),
    "max_height_cm": Product.height_cm <= cast(bindparam("max_height_cm"), Numeric),
}


def get_filter_values(query: ProductQuery) -> dict[str, Any]:
    values = query.model_dump(include=set(CONDITIONS_BY_FILTER), exclude_defaults=True)
    return {name: value for name, value in values.items() if value != ""}


def build_filter_conditions(filter_names: Iterable[str]) -> list[ColumnElement[bool]]:
    return [Product.active.expression, *(CONDITIONS_BY_FILTER[name] for name in filter_names)]


def select_products(filter_names: Iterable[str]) -> RowSelect:
    return select_model_columns(Product, schemas.Product).where(
        *build_filter_conditions(filter_names)
    )


# Statements are cached by shape, which saves building them and their cache keys for each request.
@lru_cache
def build_sorted_statement(
    filter_names: tuple[str, ...], sort: ProductSort, has_cursor: bool
) -> Select[str]:
    keyset = KEYSETS_BY_SORT[sort]
    statement = select_products(filter_names)
    if has_cursor:
        position = tuple_(*(bindparam(column.key, type_=column.type) for column in keyset.columns))
        statement = statement.where(keyset.build_condition(position))
    if "q" in filter_names:
        # OFFSET 0 makes PostgreSQL find the matches first. Otherwise it may read the whole table
        # in sort order, looking for a rare word.
        statement = select(statement.offset(0).subquery())
    direction = desc if keyset.is_descending else asc
    ordering = [direction(statement.selected_columns[column.key]) for column in keyset.columns]
    return select_product_json(statement.order_by(*ordering).limit(bindparam("limit")))


@lru_cache
def build_ranked_statement(filter_names: tuple[str, ...]) -> Select[str]:
    """Sort only the ids of the matches, then read the columns of one page."""
    ids = select(Product.id).where(*build_filter_conditions(filter_names)).correlate(None)
    if "q" in filter_names:
        ids = ids.order_by(*search.build_relevance_ordering(SEARCH_TEXT))
    else:
        ids = ids.order_by(func.array_position(PRODUCT_IDS, Product.id))
    page_ids = func.array(
        ids.offset(bindparam("offset")).limit(bindparam("limit")).scalar_subquery()
    )
    page = func.unnest(page_ids).table_valued("id", with_ordinality="ordinal").render_derived()
    statement = select_model_columns(Product, schemas.Product).join(page, page.c.id == Product.id)
    return select_product_json(statement.order_by(page.c.ordinal))


async def fetch_products(
    connection: AsyncConnection, statement: Select[str], parameters: dict[str, Any], *, limit: int
) -> tuple[list[str], bool]:
    """Return the JSON of up to `limit` products, and whether more follow."""
    result = await connection.execute(statement, parameters | {"limit": limit + 1})
    products = list(result.scalars().all())
    return products[:limit], len(products) > limit


async def list_sorted_products(
    connection: AsyncConnection, *, query: ProductQuery, sort: ProductSort
) -> JsonProductPage:
    keyset = KEYSETS_BY_SORT[sort]
    parameters = get_filter_values(query)
    statement = build_sorted_statement(tuple(parameters), sort, has_cursor=bool(query.cursor))
    if query.cursor:
        position = decode_cursor(query.cursor, keyset.cursor_type)
        parameters.update(zip([column.key for column in keyset.columns], position, strict=True))
    items, has_more = await fetch_products(connection, statement, parameters, limit=query.limit)
    if not has_more:
        return JsonProductPage(items=items, next_cursor=None)
    last_product = schemas.Product.model_validate_json(items[-1])
    return JsonProductPage(
        items=items, next_cursor=encode_cursor(keyset.get_position(last_product))
    )


async def list_search_results(
    connection: AsyncConnection, *, query: ProductQuery
) -> JsonProductPage:
    """Order by `query.sort`, else by relevance to `query.q`, else as in `query.ids`."""
    if query.sort:
        return await list_sorted_products(connection, query=query, sort=query.sort)
    parameters = get_filter_values(query)
    statement = build_ranked_statement(tuple(parameters))
    offset = decode_cursor(query.cursor, OFFSET_CURSOR) if query.cursor else 0
    parameters["offset"] = offset
    items, has_more = await fetch_products(connection, statement, parameters, limit=query.limit)
    next_cursor = encode_cursor(offset + query.limit) if has_more else None
    return JsonProductPage(items=items, next_cursor=next_cursor)
