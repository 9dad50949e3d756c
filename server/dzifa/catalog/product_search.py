"""The steps of a search: every word as typed, then corrected spelling, then closest matches."""

from sqlalchemy.ext.asyncio import AsyncConnection

from dzifa.catalog.closest_matches import find_closest_product_ids
from dzifa.catalog.json_page import JsonProductPage
from dzifa.catalog.product_lists import list_search_results, list_sorted_products
from dzifa.catalog.schemas import ProductQuery, ProductSort
from dzifa.catalog.search import has_full_match
from dzifa.catalog.spelling import correct_spelling


async def list_full_matches(
    connection: AsyncConnection, *, search_text: str, query: ProductQuery
) -> JsonProductPage | None:
    """List the products that have every word. Returns None if none does, filters aside."""
    page = await list_search_results(connection, query=query.model_copy(update={"q": search_text}))
    return page if page.items or await has_full_match(connection, search_text) else None


async def list_closest_matches(
    connection: AsyncConnection, *, search_text: str, query: ProductQuery
) -> JsonProductPage:
    ids = await find_closest_product_ids(connection, search_text=search_text, query=query)
    if not ids:
        return JsonProductPage(items=[], next_cursor=None)
    ids_query = query.model_copy(update={"q": None, "ids": ids})
    page = await list_search_results(connection, query=ids_query)
    page.is_partial_match = True
    return page


async def find_products(connection: AsyncConnection, *, query: ProductQuery) -> JsonProductPage:
    if not query.q:
        sort = query.sort or ProductSort.NEWEST
        return await list_sorted_products(connection, query=query, sort=sort)

    page = await list_full_matches(connection, search_text=query.q, query=query)
    if page is not None:
        return page

    corrected_text = await correct_spelling(connection, query.q)
    if corrected_text:
        page = await list_full_matches(connection, search_text=corrected_text, query=query)
    if page is None:
        search_text = corrected_text or query.q
        page = await list_closest_matches(connection, search_text=search_text, query=query)
    page.corrected_query = corrected_text
    return page
