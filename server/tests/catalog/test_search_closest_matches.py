import pytest

from dzifa.catalog.closest_matches import choose_candidate_terms
from dzifa.catalog.search import SearchTerm


@pytest.fixture(autouse=True)
async def create_catalog(create_product, refresh_vocabulary):
    await create_product(name="Round Rattan Mirror", price_pesewas=300, stock_qty=0)
    await create_product(name="Walnut Mirror", price_pesewas=100)
    await create_product(name="Brass Tray", price_pesewas=200)
    await create_product(name="Jute Rug")
    await refresh_vocabulary()


async def test_closest_matches_are_labelled(get_product_page):
    assert (await get_product_page(q="brass mirror"))["is_partial_match"] is True


@pytest.mark.parametrize("limit", [1, 24])
async def test_more_words_rank_first(list_product_names, limit):
    names = await list_product_names(q="round brass mirror", limit=limit)

    assert names == ["Round Rattan Mirror", "Walnut Mirror", "Brass Tray"]


@pytest.mark.parametrize("search_text", ["jute tray", "tray with jute"])
async def test_kind_of_product_ranks_first(list_product_names, search_text):
    assert await list_product_names(q=search_text) == ["Brass Tray", "Jute Rug"]


async def test_kind_of_product_outranks_two_qualifiers(list_product_names):
    assert await list_product_names(q="tray for jute rug") == ["Brass Tray", "Jute Rug"]


async def test_kind_of_product_outranks_collective_noun(create_product, list_product_names):
    await create_product(name="Candle Set")

    assert await list_product_names(q="tray set") == ["Brass Tray", "Candle Set"]


async def test_adjacent_words_rank_first(create_product, list_product_names):
    await create_product(name="Table Lamp")
    await create_product(name="Lamp Table")

    assert await list_product_names(q="purple table lamp") == ["Table Lamp", "Lamp Table"]


async def test_equal_matches_alternate_categories(
    create_category, create_product, list_product_names
):
    garden = await create_category("Garden")
    await create_product(name="Iron Bench", category_id=garden.id)
    await create_product(name="Oak Bench")
    await create_product(name="Teak Bench")

    assert await list_product_names(q="purple bench") == ["Teak Bench", "Iron Bench", "Oak Bench"]


async def test_closest_matches_use_corrected_spelling(get_product_page):
    page = await get_product_page(q="purple mirorr")

    assert (page["corrected_query"], page["is_partial_match"]) == ("purple mirror", True)


async def test_closest_matches_are_sorted(list_product_names):
    names = await list_product_names(q="brass mirror", sort="price_asc", limit=2)

    assert names == ["Walnut Mirror", "Brass Tray", "Round Rattan Mirror"]


async def test_closest_matches_are_filtered(list_product_names):
    assert await list_product_names(q="purple mirror", in_stock=True) == ["Walnut Mirror"]


@pytest.mark.parametrize("search_text", ["rattan mirror", "ratan mirror"])
async def test_filter_that_excludes_full_matches_gives_empty_page(list_product_names, search_text):
    assert await list_product_names(q=search_text, in_stock=True) == []


async def test_inactive_product_is_not_a_match(create_product, list_product_names):
    await create_product(name="Purple Tray", active=False)

    assert await list_product_names(q="purple tray") == ["Brass Tray"]


def test_common_word_selects_no_candidates():
    common_term = SearchTerm(word="wall", tsquery="wall", product_count=9000)
    rare_term = SearchTerm(word="kente", tsquery="kente", product_count=40)

    assert choose_candidate_terms([common_term, rare_term]) == [rare_term]
