from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dzifa.catalog import schemas
from dzifa.pagination import encode_cursor


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [("newest", ["C", "B", "A"]), ("price_asc", ["B", "A", "C"]), ("price_desc", ["C", "A", "B"])],
)
async def test_products_are_sorted(create_product, list_product_names, sort, expected_names):
    for name, price_pesewas in [("A", 200), ("B", 100), ("C", 300)]:
        await create_product(name=name, price_pesewas=price_pesewas)

    assert await list_product_names(sort=sort) == expected_names


@pytest.mark.parametrize("search", [{}, {"q": "stool"}, {"q": "purple stool"}])
@pytest.mark.parametrize(
    "sort", [{}, {"sort": "price_asc"}, {"sort": "price_desc"}, {"sort": "newest"}]
)
async def test_pages_return_each_tied_product_once(
    create_product, execute_sql, list_product_names, search, sort
):
    expected_names = [f"Stool {number}" for number in range(7)]
    for name in expected_names:
        await create_product(name=name, price_pesewas=100)
    await execute_sql("UPDATE products SET created_at = now()")

    assert sorted(await list_product_names(**search, **sort, limit=3)) == expected_names


async def test_category_filter_uses_slug(create_category, create_product, list_product_names):
    wall_art = await create_category("Wall Art")
    await create_product(name="Kente Panel", category_id=wall_art.id)
    await create_product(name="Teak Stool")

    assert await list_product_names(category="wall-art") == ["Kente Panel"]


@pytest.mark.parametrize(
    ("parameters", "excluded_fields"),
    [
        ({}, {"active": False}),
        ({"in_stock": True}, {"stock_qty": 0}),
        ({"min_price_pesewas": 500}, {"price_pesewas": 499}),
        ({"max_price_pesewas": 500}, {"price_pesewas": 501}),
        ({"max_width_cm": 90.1}, {"width_cm": 90.2}),
        ({"max_width_cm": 90.1}, {"width_cm": None}),
    ],
)
async def test_filter_excludes_product(
    create_product, list_product_names, parameters, excluded_fields
):
    await create_product(name="Included", price_pesewas=500, width_cm=90.1)
    await create_product(name="Excluded", **excluded_fields)

    assert await list_product_names(**parameters) == ["Included"]


async def test_ids_filter_selects_products(create_product, list_product_names):
    products = [await create_product(name=name) for name in "ABC"]

    assert await list_product_names(ids=[str(products[0].id), str(products[2].id)]) == ["C", "A"]


@pytest.mark.parametrize(
    ("stock_qty", "expected_availability"),
    [(0, "out_of_stock"), (1, "low_stock"), (3, "low_stock"), (4, "in_stock")],
)
async def test_availability_follows_stock(client, create_product, stock_qty, expected_availability):
    product = await create_product(stock_qty=stock_qty)

    response = await client.get(f"/products/{product.id}")

    assert response.json()["availability"] == expected_availability


async def test_inactive_product_is_not_found(client, create_product):
    product = await create_product(active=False)

    assert (await client.get(f"/products/{product.id}")).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [("limit", 101), ("cursor", "é"), ("cursor", "WzFd"), ("sort", "name"), ("q", "a\x00")],
)
async def test_invalid_parameter_error_names_field(client, field, value):
    response = await client.get("/products", params={field: value})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)


@pytest.mark.parametrize(
    ("parameters", "position"),
    [
        ({"q": "teak"}, 2**31),
        ({"sort": "price_asc"}, [2**63, uuid4()]),
        ({"sort": "newest"}, ["0001-01-01T00:00:00+23:59", uuid4()]),
    ],
)
async def test_out_of_range_cursor_is_refused(client, parameters, position):
    response = await client.get(
        "/products", params=parameters | {"cursor": encode_cursor(position)}
    )

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "cursor")


async def test_page_has_exactly_the_declared_fields(client, create_product):
    await create_product()

    page = (await client.get("/products")).json()

    assert page.keys() == schemas.ProductPage.model_fields.keys()
    assert page["items"][0].keys() == schemas.Product.model_fields.keys()


@pytest.mark.parametrize(
    "image_urls", [[], [""], [f"/media/{'0f' * 16}.webp", "/b.png"], ["https://example.com/a.webp"]]
)
async def test_listed_product_equals_stored_product(client, create_product, image_urls):
    product = await create_product(
        name='Ɔdɔ "Love" Stool', width_cm=90.25, tags=["a,b"], image_urls=image_urls
    )

    response = await client.get("/products")

    page = schemas.ProductPage.model_validate_json(response.content, strict=True)
    assert page.items == [schemas.Product.model_validate(product)]


@pytest.mark.parametrize("microsecond", [0, 1, 120_000, 123_456])
async def test_listed_product_equals_its_detail(client, create_product, microsecond):
    product = await create_product(created_at=datetime(2026, 1, 8, 14, 5, 0, microsecond, UTC))

    page = (await client.get("/products")).json()
    detail = (await client.get(f"/products/{product.id}")).json()

    assert page["items"][0] | {"bundles": []} == detail
