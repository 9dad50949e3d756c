import csv
from io import StringIO

import pytest


@pytest.fixture
def export_file(manager_client):
    async def export():
        return (await manager_client.get("/staff/products/export")).content

    return export


def parse_rows(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


async def test_stock_is_exported_as_current_stock(export_file, create_product):
    await create_product(stock_qty=7)

    [row] = parse_rows(await export_file())

    assert (row["current_stock"], row["on_hand_qty"]) == ("7", "")


@pytest.mark.parametrize("name", ["=1+1", "+233", "-20% vase", "@home", "\t=1+1"])
async def test_formula_is_exported_as_text(export_file, create_product, name):
    await create_product(name=name)

    assert parse_rows(await export_file())[0]["name"] == f"'{name.strip()}"


@pytest.mark.parametrize(
    "fields",
    [
        {"sku": "-1", "name": "=1+1", "description": "'=quoted", "materials": "@", "tags": ["+"]},
        {"sku": "0042", "width_cm": 12345.67, "price_pesewas": 0, "active": False},
        {"name": 'Ɔdɔ 12" Bouclé; large', "description": "One,\r\ntwo\rthree\n"},
        {"sku": " sql 1 ", "name": " Padded ", "description": "A" * 6000, "tags": ["a,b", "c|d"]},
    ],
)
async def test_unedited_export_changes_nothing(
    export_file, import_file, create_product, fetch_products, fields
):
    await create_product(**fields)
    expected_products = await fetch_products()

    report = await import_file(await export_file())

    assert (report["unchanged_count"], await fetch_products()) == (1, expected_products)


async def test_edited_export_keeps_stock_sold_meanwhile(
    export_file, import_file, create_product, submit_order, execute_sql
):
    product = await create_product(price_pesewas=15000, stock_qty=10)
    content = await export_file()
    await submit_order(product, qty=4)

    await import_file(content.replace(b"150.00", b"160.00"))

    assert await execute_sql("SELECT price_pesewas, stock_qty FROM products") == [(16000, 6)]
