import pytest


@pytest.fixture(autouse=True)
async def create_catalog(create_category, create_product):
    wall_art = await create_category("Wall Art")
    await create_product(name="Rattan Mirror", tags=["hallway"])
    await create_product(name="Ribbed Cream Vase")
    await create_product(name="Bouclé Armchair")
    await create_product(name="Three-Wick Candles")
    await create_product(name="Weaver’s Panel", category_id=wall_art.id)


@pytest.mark.parametrize(
    ("search_text", "expected_name"),
    [
        ("ratt", "Rattan Mirror"),
        ("ribb", "Ribbed Cream Vase"),
        ("MIRROR rattan", "Rattan Mirror"),
        ("armchairs", "Bouclé Armchair"),
        ("candle", "Three-Wick Candles"),
        ("boucle", "Bouclé Armchair"),
        ("three wick!", "Three-Wick Candles"),
        ("weaver's", "Weaver’s Panel"),
        ("hallway", "Rattan Mirror"),
        ("wall art", "Weaver’s Panel"),
    ],
)
async def test_search_finds_product(list_product_names, search_text, expected_name):
    assert await list_product_names(q=search_text) == [expected_name]


@pytest.mark.parametrize("search_text", ["xqzzyv", "!?", "' & | :*", "%"])
async def test_search_without_matches_is_empty(list_product_names, search_text):
    assert await list_product_names(q=search_text) == []


async def test_name_match_ranks_above_tag_match(create_product, list_product_names):
    await create_product(name="Hallway Runner")

    assert await list_product_names(q="hallway") == ["Hallway Runner", "Rattan Mirror"]
