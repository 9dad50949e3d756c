from io import BytesIO

import pytest
from PIL import Image


@pytest.fixture
async def product(create_product):
    return await create_product(
        description="Solid teak.\nHand carved.", tags=["teak", "stool"], width_cm=40.5, stock_qty=10
    )


@pytest.fixture
def product_url(product):
    return f"/console/products/{product.id}"


@pytest.fixture
def get_stored_product(manager_client, product):
    async def get():
        return (await manager_client.get(f"/staff/products/{product.id}")).json()

    return get


async def test_create_product_parses_typed_values(manager_browser, category, client):
    await manager_browser.submit_form(
        "/console/products/new",
        "Save product",
        name="Rattan Mirror",
        category_id=str(category.id),
        price_pesewas="GH₵ 1,800.50",
        width_cm="60 cm",
        tags="boho, hall",
    )

    [stored_product] = (await client.get("/products")).json()["items"]
    expected = {"price_pesewas": 180050, "width_cm": 60, "tags": ["boho", "hall"]}
    assert expected.items() <= stored_product.items()


async def test_refused_form_keeps_text_and_shows_every_error(manager_browser, product_url):
    values = {"name": [""], "price_pesewas": ["12o"], "image_urls": ["/media/new.webp"]}

    response = await manager_browser.submit_form(product_url, "Save product", **values)

    assert response.status_code == 422
    assert 'id="name-error" role="alert">This is required.' in response.text
    assert 'id="price_pesewas-error" role="alert">&#34;12o&#34; is not a number' in response.text
    assert values.items() <= manager_browser.get_form(response, "Save product")["values"].items()


async def test_save_keeps_edits_made_meanwhile(
    manager_browser, manager_client, product, product_url, get_stored_product
):
    page = await manager_browser.get(product_url)
    other_changes = {
        "price_pesewas": 9900,
        "description": "Oiled teak.",
        "materials": "Teak",
        "width_cm": 42,
        "tags": ["oiled"],
        "image_urls": ["/media/stool.webp"],
        "active": False,
    }
    await manager_client.patch(f"/staff/products/{product.id}", json=other_changes)

    await manager_browser.submit_form(page, "Save product", name="Ashanti Stool")

    expected = other_changes | {"name": "Ashanti Stool"}
    assert expected.items() <= (await get_stored_product()).items()


async def test_save_keeps_sale_made_meanwhile(
    manager_browser, product, product_url, submit_order, get_stock_qty
):
    page = await manager_browser.get(product_url)
    await submit_order(product, qty=3)

    await manager_browser.submit_form(page, "Save product", name="Ashanti Stool")

    assert await get_stock_qty(product) == 7


async def test_corrected_form_saves_edits_of_refused_attempt(
    manager_browser, product_url, get_stored_product
):
    page = await manager_browser.submit_form(
        product_url, "Save product", name="Ashanti Stool", price_pesewas="?"
    )

    await manager_browser.submit_form(page, "Save product", price_pesewas="150")

    assert (await get_stored_product())["name"] == "Ashanti Stool"


async def test_blank_field_clears_optional_value(manager_browser, product_url, get_stored_product):
    await manager_browser.submit_form(product_url, "Save product", width_cm="", tags="")

    assert {"width_cm": None, "tags": []}.items() <= (await get_stored_product()).items()


@pytest.mark.parametrize(("operation", "expected_qty"), [("remove", 6), ("add", 14), ("count", 4)])
async def test_stock_operation(
    manager_browser, product, product_url, get_stock_qty, operation, expected_qty
):
    await manager_browser.submit_form(product_url, "Update stock", operation=operation, qty="4")

    assert await get_stock_qty(product) == expected_qty


@pytest.mark.parametrize(
    ("values", "field_name", "message"),
    [
        ({"operation": "remove", "qty": "11"}, "qty", "Cannot remove 11: only 10 free to sell."),
        ({"operation": "count", "qty": ""}, "qty", "This is required."),
        ({"operation": "add", "qty": "-1"}, "qty", "Cannot be negative."),
        ({"qty": "1"}, "operation", "Choose one."),
    ],
)
async def test_stock_error_shows_beside_field(
    manager_browser, product_url, values, field_name, message
):
    response = await manager_browser.submit_form(product_url, "Update stock", **values)

    assert f'id="{field_name}-error" role="alert">{message}' in response.text


async def test_search_ignores_blank_filters(manager_browser, product, create_product):
    await create_product(name="Rattan Mirror")

    response = await manager_browser.get("/console/products?q=ratt&category_id=&active=")

    assert "Rattan Mirror" in response.text
    assert product.name not in response.text


async def test_upload_accepts_photo_above_default_body_limit(manager_browser):
    file = BytesIO()
    Image.new("RGB", (800, 800)).save(file, "PNG", compress_level=0)

    response = await manager_browser.upload_file(
        "/console/uploads", file.getvalue(), field_name="image_urls", kind="image"
    )

    assert 'name="image_urls" value="/media/' in response.text


@pytest.mark.parametrize(
    ("content", "message"),
    [(b"\0\0\0\x18ftypmp42", "Choose a picture, not a video."), (b"%PDF-1.7", "not a JPEG")],
)
async def test_upload_refuses_other_file_for_photo(manager_browser, content, message):
    response = await manager_browser.upload_file(
        "/console/uploads", content, field_name="image_urls", kind="image"
    )

    assert response.status_code == 422
    assert message in response.text
