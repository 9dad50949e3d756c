import re
from contextlib import aclosing

import pytest

from dzifa.app import create_app

IMPORT_URL = "/console/products/import"
SHEET = b"sku,price\nST-1,200\n"


@pytest.fixture(autouse=True)
async def product(create_product):
    return await create_product(sku="ST-1", price_pesewas=15000)


@pytest.fixture
def get_price(execute_sql):
    async def get():
        return (await execute_sql("SELECT price_pesewas FROM products"))[0].price_pesewas

    return get


async def fetch_previewed_hash(browser, sheet):
    response = await browser.upload_file(IMPORT_URL, sheet)
    return re.search(r'data-previewed-hash="(\w+)"', response.text)[1]


@pytest.fixture
async def previewed_hash(manager_browser):
    return await fetch_previewed_hash(manager_browser, SHEET)


async def test_upload_shows_dry_run(manager_browser, get_price):
    response = await manager_browser.upload_file(IMPORT_URL, SHEET)

    assert "<del>150.00</del> → 200.00" in response.text
    assert await get_price() == 15000


async def test_another_app_instance_applies_previewed_file(
    manager_browser, create_browser, settings, senders, previewed_hash, get_price
):
    other_app = create_app(settings, senders)
    browser = create_browser(other_app)
    browser.cookies = manager_browser.cookies

    async with aclosing(other_app.state.database):
        response = await browser.upload_file(IMPORT_URL, SHEET, previewed_hash=previewed_hash)

    assert "Import complete." in response.text
    assert await get_price() == 20000


async def test_file_without_preview_is_not_applied(manager_browser, previewed_hash, get_price):
    other_sheet = b"sku,price\nST-1,2\n"

    await manager_browser.upload_file(IMPORT_URL, other_sheet, previewed_hash=previewed_hash)

    assert await get_price() == 15000


async def test_outdated_preview_is_shown_again(
    manager_browser, previewed_hash, execute_sql, get_price
):
    await execute_sql("UPDATE products SET price_pesewas = 17500")

    response = await manager_browser.upload_file(IMPORT_URL, SHEET, previewed_hash=previewed_hash)

    assert "<del>175.00</del> → 200.00" in response.text
    assert await get_price() == 17500


async def test_edit_beyond_listed_changes_outdates_preview(manager_browser, category, execute_sql):
    await execute_sql(
        "INSERT INTO products (sku, category_id, name, price_pesewas) "
        f"SELECT 'A' || index, '{category.id}', 'Stool', 100 FROM generate_series(0, 1000) index"
    )
    sheet = b"sku,price\n" + b"".join(b"A%d,2\n" % index for index in range(1001))
    previewed_hash = await fetch_previewed_hash(manager_browser, sheet)
    await execute_sql("UPDATE products SET price_pesewas = 900 WHERE sku = 'A1000'")

    await manager_browser.upload_file(IMPORT_URL, sheet, previewed_hash=previewed_hash)

    assert await execute_sql("SELECT price_pesewas FROM products WHERE sku = 'A1000'") == [(900,)]


async def test_preview_of_edited_current_stock_names_count_column(manager_browser):
    response = await manager_browser.upload_file(IMPORT_URL, b"sku,price,current_stock\nST-1,,99")

    assert "To change stock, fill in on_hand_qty" in response.text


async def test_invalid_cell_is_listed_by_row_and_column(manager_browser):
    response = await manager_browser.upload_file(IMPORT_URL, b"sku,price\nST-1,-5\n")

    assert re.findall(r"<td.*?>(.*?)</td>", response.text) == ["2", "price", "Cannot be negative."]


async def test_unedited_export_has_nothing_to_apply(manager_browser):
    export = await manager_browser.get("/console/products/export")

    response = await manager_browser.upload_file(IMPORT_URL, export.content)

    assert "The catalogue already matches this file." in response.text
