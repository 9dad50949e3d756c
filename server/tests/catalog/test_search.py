import pytest


@pytest.fixture(autouse=True)
async def create_catalog(create_category, create_product):
    wall_art = await create_category("Wall Art")
    await create_product(name="Rattan Mirror", tags=["hallway"])
    await create_product(name="Ribbed Cream Vase")
    await create_product(name="Bouclé Armchair")
    await create_product(name="Three-Wick Candles")
    await create_product(name="Weaver’s Panel", category_id=wall_art.id)
    await create_product(name="Ɔdɔ Nyɛ Ɣe Cushion 45×60cm")
    await create_product(name="Orchid")


@pytest.mark.parametrize(
    ("search_text", "expected_name"),
    [
        ("ratt", "Rattan Mirror"),
        ("ribb", "Ribbed Cream Vase"),
        ("mirr ratt", "Rattan Mirror"),
        ("MIRROR rattan", "Rattan Mirror"),
        ("armchairs", "Bouclé Armchair"),
        ("arm chairs", "Bouclé Armchair"),
        ("candle", "Three-Wick Candles"),
        ("boucle", "Bouclé Armchair"),
        ("boucle\u0301", "Bouclé Armchair"),
        ("three wick!", "Three-Wick Candles"),
        ("weaver's", "Weaver’s Panel"),
        ("hallway", "Rattan Mirror"),
        ("a mirror for the hallway", "Rattan Mirror"),
        ("or", "Orchid"),
        ("wall art", "Weaver’s Panel"),
        ("odo nye ge", "Ɔdɔ Nyɛ Ɣe Cushion 45×60cm"),
        ("ɔdɔ NYƐ", "Ɔdɔ Nyɛ Ɣe Cushion 45×60cm"),
        ("45x60 cm", "Ɔdɔ Nyɛ Ɣe Cushion 45×60cm"),
    ],
)
async def test_search_finds_full_match(get_product_page, search_text, expected_name):
    page = await get_product_page(q=search_text)

    assert [product["name"] for product in page["items"]] == [expected_name]
    assert (page["corrected_query"], page["is_partial_match"]) == (None, False)


@pytest.mark.parametrize(
    ("search_text", "name"),
    [
        ("couches", "Linen Sofa"),
        ("settee", "Linen Sofa"),
        ("sofa", "Linen Couch"),
        ("jute carpet", "Jute Rug"),
        ("carp", "Jute Rug"),
        ("centre tab", "Coffee Table"),
        ("rugs", "Wool Carpet"),
        ("centre table", "Coffee Table"),
        ("center tables", "Coffee Table"),
        ("coffee table", "Centre Table"),
    ],
)
async def test_synonym_is_full_match(create_product, get_product_page, search_text, name):
    await create_product(name=name)

    page = await get_product_page(q=search_text)

    assert (page["items"][0]["name"], page["is_partial_match"]) == (name, False)


async def test_centre_without_table_is_not_coffee(create_product, list_product_names):
    await create_product(name="Coffee Diffuser")

    assert await list_product_names(q="centre") == []


@pytest.mark.parametrize(
    "search_text",
    ["xqzzyv", "xq45zz", "qqq r", "!?", "' & | :*", "%", "\\", "镜子 🪞", "z" * 200, "q " * 100],
)
async def test_nonsense_gives_empty_page(refresh_vocabulary, get_product_page, search_text):
    await refresh_vocabulary()

    assert await get_product_page(q=search_text) == {
        "items": [],
        "next_cursor": None,
        "corrected_query": None,
        "is_partial_match": False,
    }


async def test_number_is_not_a_prefix(list_product_names):
    assert await list_product_names(q="4") == []


async def test_name_match_ranks_above_tag_match(create_product, list_product_names):
    await create_product(name="Long Hallway Runner")
    await create_product(name="Hook", tags=["hallway"])

    assert (await list_product_names(q="hallway"))[0] == "Long Hallway Runner"


async def test_name_match_ranks_above_phrase_in_tags(create_product, list_product_names):
    await create_product(name="Teak Salad Bowl")
    await create_product(name="Spoon", tags=["teak", "bowl"])

    assert await list_product_names(q="teak bowl") == ["Teak Salad Bowl", "Spoon"]


@pytest.mark.parametrize(
    ("search_text", "expected_names"),
    [
        pytest.param("bed", ["Ada Cane Double Bed", "Bedside Table"], id="whole word"),
        pytest.param("table lamp", ["Aburi Table Lamp", "Lamp Table"], id="word order"),
        pytest.param("teak bowl", ["Teak Bowl", "Teak Bowl Stand"], id="shorter name"),
    ],
)
async def test_relevance_order(create_product, list_product_names, search_text, expected_names):
    for name in expected_names:
        await create_product(name=name)

    assert await list_product_names(q=search_text) == expected_names


async def test_search_combines_with_filter_and_sort(create_product, list_product_names):
    for name, price_pesewas in [("Oak B", 200), ("Oak A", 100), ("Oak D", 900), ("Oak C", 300)]:
        await create_product(name=name, price_pesewas=price_pesewas)

    names = await list_product_names(q="oak", max_price_pesewas=300, sort="price_desc", limit=2)

    assert names == ["Oak C", "Oak B", "Oak A"]
