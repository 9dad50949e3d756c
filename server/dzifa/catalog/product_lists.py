"""Filtered, sorted and paged lists of active products."""

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog import search
from dzifa.catalog.models import Category, Product
from dzifa.catalog.schemas import ProductQuery, ProductSort
from dzifa.pagination import INTEGER_CURSOR, TIMESTAMP_CURSOR, Keyset, Page, fetch_page

KEYSETS_BY_SORT = {
    ProductSort.NEWEST: Keyset(
        (Product.created_at, Product.id), TIMESTAMP_CURSOR, is_descending=True
    ),
    ProductSort.PRICE_ASC: Keyset((Product.price_pesewas, Product.id), INTEGER_CURSOR),
    ProductSort.PRICE_DESC: Keyset(
        (Product.price_pesewas, Product.id), INTEGER_CURSOR, is_descending=True
    ),
}


def select_filtered_products(query: ProductQuery) -> Select[Product]:
    statement = select(Product).where(Product.active)
    if query.category:
        # A subquery, unlike a join, lets PostgreSQL read the category's index in sort order.
        category_id = select(Category.id).where(Category.slug == query.category, Category.active)
        statement = statement.where(Product.category_id == category_id.scalar_subquery())
    if query.ids:
        statement = statement.where(Product.id.in_(query.ids))
    if query.in_stock:
        statement = statement.where(Product.stock_qty > 0)
    if query.min_price_pesewas is not None:
        statement = statement.where(Product.price_pesewas >= query.min_price_pesewas)
    for column, maximum in (
        (Product.price_pesewas, query.max_price_pesewas),
        (Product.width_cm, query.max_width_cm),
        (Product.depth_cm, query.max_depth_cm),
        (Product.height_cm, query.max_height_cm),
    ):
        if maximum is not None:
            statement = statement.where(column <= maximum)
    return statement


async def list_products(session: AsyncSession, *, query: ProductQuery) -> Page[Product]:
    statement = select_filtered_products(query)
    if query.q:
        statement = statement.where(search.build_match_condition(query.q))
        if query.sort is None:
            return await search.fetch_ranked_page(
                session, statement, search_text=query.q, query=query
            )
    keyset = KEYSETS_BY_SORT[query.sort or ProductSort.NEWEST]
    return await fetch_page(session, statement, keyset=keyset, query=query)
