import pytest


@pytest.fixture(autouse=True)
async def create_catalog(create_product, refresh_vocabulary):
    for name in [
        "Rattan Mirror",
        "Linen Sofa",
        "Shea Candle",
        "Cane Bed",
        "Cane Tray",
        "Cone Vase",
    ]:
        await create_product(name=name)
    await refresh_vocabulary()


@pytest.mark.parametrize(
    ("search_text", "expected_query", "expected_name"),
    [
        ("ratan mirorr", "rattan mirror", "Rattan Mirror"),
        ("Mirrow, ratt", "mirror ratt", "Rattan Mirror"),
        ("sfoa", "sofa", "Linen Sofa"),
        ("cuoch", "couch", "Linen Sofa"),
        ("tarys", "tray", "Cane Tray"),
        ("kandle", "candle", "Shea Candle"),
        ("candel with shea", "candle with shea", "Shea Candle"),
        ("linensofa", "linen sofa", "Linen Sofa"),
    ],
)
async def test_typo_is_corrected(get_product_page, search_text, expected_query, expected_name):
    page = await get_product_page(q=search_text)

    assert [product["name"] for product in page["items"]] == [expected_name]
    assert (page["corrected_query"], page["is_partial_match"]) == (expected_query, False)


async def test_correction_prefers_common_word(get_product_page):
    assert (await get_product_page(q="cune"))["corrected_query"] == "cane"


async def test_correction_prefers_full_match(get_product_page):
    assert (await get_product_page(q="cune vase"))["corrected_query"] == "cone vase"


async def test_first_letter_is_not_corrected_without_full_match(get_product_page):
    assert (await get_product_page(q="rattan handle"))["corrected_query"] is None


async def test_word_of_a_product_is_not_corrected(get_product_page):
    assert (await get_product_page(q="cone bed"))["corrected_query"] is None


async def test_typo_that_one_product_shares_is_corrected(
    create_product, refresh_vocabulary, get_product_page
):
    for name in ["Ratan Stool", *["Rattan Basket"] * 10]:
        await create_product(name=name)
    await refresh_vocabulary()

    assert (await get_product_page(q="ratan mirror"))["corrected_query"] == "rattan mirror"


async def test_word_newer_than_vocabulary_is_not_corrected(create_product, get_product_page):
    await create_product(name="Cake Stand")

    assert (await get_product_page(q="cake tray"))["corrected_query"] is None


async def test_corrected_search_is_paged(list_product_names):
    assert await list_product_names(q="caen", limit=1) == ["Cane Bed", "Cane Tray"]
