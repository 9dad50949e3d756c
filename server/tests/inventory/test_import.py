import asyncio

import pytest

HEADER = "sku,name,category,price"


def list_error_cells(body):
    return [(error["row"], error["column"]) for error in body["errors"]]


async def test_every_column_is_imported(import_file, fetch_products, category):
    await import_file(
        f"{HEADER},description,on_hand_qty,width_cm,depth_cm,height_cm,materials,tags,active\n"
        'A1,Stool,Furniture,"GH₵ 1,800.50",Carved,"1,200",40.5,30 cm,45,Teak,"boho|seat, boho",No'
    )

    expected_fields = {
        "name": "Stool",
        "category_id": str(category.id),
        "price_pesewas": 180_050,
        "description": "Carved",
        "stock_qty": 1200,
        "width_cm": 40.5,
        "depth_cm": 30,
        "height_cm": 45,
        "materials": "Teak",
        "tags": ["boho", "seat"],
        "active": False,
    }
    assert (await fetch_products())["A1"].items() >= expected_fields.items()


async def test_new_product_is_active_without_stock(import_file, fetch_products):
    await import_file(f"{HEADER}\nA1,Stool,Furniture,150")

    product = (await fetch_products())["A1"]
    assert (product["active"], product["stock_qty"]) == (True, 0)


async def test_blank_cells_and_absent_rows_change_nothing(import_file, create_product, execute_sql):
    for sku in ("A1", "A2", "A3"):
        await create_product(sku=sku, price_pesewas=100, stock_qty=5)

    await import_file("sku,price,quantity\nA1,2,\nA2,,0")

    rows = await execute_sql("SELECT price_pesewas, stock_qty FROM products ORDER BY sku")
    assert rows == [(200, 5), (100, 0), (100, 5)]


async def test_sku_matches_despite_case_and_spaces(import_file, create_product, execute_sql):
    await create_product(sku="DZ-1")

    await import_file("sku,price\n\u200b dz-1\u00a0,2")

    assert await execute_sql("SELECT sku, price_pesewas FROM products") == [("DZ-1", 200)]


async def test_name_is_stored_as_one_line(import_file, fetch_products):
    await import_file(f'{HEADER}\nA1,"Round\u00a0Jute \n\tRug",Rugs,1')

    assert (await fetch_products())["A1"]["name"] == "Round Jute Rug"


async def test_new_category_is_created_once(import_file, create_category):
    await create_category("Wall Art")

    report = await import_file(f"{HEADER}\nA1,Print,wall-art,1\nA2,Bowl,Décor,1\nA3,Tray,DECOR,1")

    assert report["new_categories"] == ["Décor"]


async def test_product_moves_to_new_category(import_file, create_product, client):
    await create_product(sku="A1")

    await import_file("sku,category\nA1,Seating")

    page = (await client.get("/products", params={"category": "seating"})).json()
    assert [product["sku"] for product in page["items"]] == ["A1"]


async def test_report_lists_ignored_columns(import_file):
    report = await import_file(f"{HEADER},Supplier\nA1,Stool,Furniture,150,Workshop")

    assert report["ignored_columns"] == ["Supplier"]


async def test_dry_run_shows_old_and_new_values(import_file, create_product, submit_order):
    await submit_order(await create_product(sku="A1", price_pesewas=15000, stock_qty=10), qty=2)

    report = await import_file("sku,name,price,stock\nA1,Teak Stool,175.5,6", dry_run=True)

    assert report["changes"][0]["cells"] == [
        {"column": "price", "old": "150.00", "new": "175.50"},
        {"column": "on_hand_qty", "old": "10", "new": "6"},
    ]


async def test_dry_run_writes_nothing(import_file, execute_sql):
    report = await import_file(f"{HEADER}\nA1,Stool,Furniture,150", dry_run=True)

    assert (report["created_count"], await execute_sql("SELECT id FROM categories")) == (1, [])


async def test_report_counts_changes_that_it_omits(import_file):
    lines = [f"A{index},Stool,Furniture,150" for index in range(1002)]

    report = await import_file("\n".join([HEADER, *lines]), dry_run=True)

    assert (len(report["changes"]), report["omitted_change_count"]) == (1000, 2)


async def test_one_invalid_row_prevents_every_write(import_file, execute_sql):
    error = await import_file(f"{HEADER}\nA1,Stool,Furniture,150\nA2,Rug,Rugs,free")

    assert (error["code"], await execute_sql("SELECT id FROM categories")) == ("invalid_rows", [])


async def test_errors_name_each_row_and_column(import_file):
    error = await import_file(f"Stock list\n{HEADER}\nA1,,Rugs,free\n\n,Rug,Rugs,1")

    assert list_error_cells(error) == [(3, "name"), (3, "price"), (5, "sku")]


@pytest.mark.parametrize(
    ("column", "text"),
    [
        ("name", "A" * 301),
        ("name", "#REF!"),
        ("name", "\x1b[32mRug"),
        ("category", "???"),
        ("price", "1.800"),
        ("on_hand_qty", "2.5"),
        ("on_hand_qty", "-1"),
        ("on_hand_qty", "9999999999"),
        ("width_cm", "0"),
        ("width_cm", "18 in"),
        ("active", "maybe"),
    ],
)
async def test_invalid_cell_is_refused(import_file, create_product, column, text):
    await create_product(sku="A1")

    assert list_error_cells(await import_file(f"sku,{column}\nA1,{text}")) == [(2, column)]


async def test_duplicate_sku_names_both_rows(import_file):
    [error] = (await import_file(f"{HEADER}\nA1,Rug,Rugs,1\na1,Mat,Rugs,2"))["errors"]

    assert error["row"] == 3
    assert "Row 2 has the same SKU" in error["message"]


@pytest.mark.parametrize(
    ("sku", "expected_cause"),
    [
        ("42", "0042 without its leading zeros"),
        ("6.034E+12", "long SKU"),
        ("12-Dec", "the date 12-Dec"),
        ("Dec-99", "the date Dec-99"),
        ("01/02/1930", "the date 01/02/1930"),
    ],
)
async def test_sku_altered_by_excel_is_refused(import_file, create_product, sku, expected_cause):
    await create_product(sku="0042")

    [error] = (await import_file(f"{HEADER}\n{sku},Stool,Furniture,1"))["errors"]

    assert expected_cause in error["message"]


async def test_sku_that_starts_with_month_is_accepted(import_file):
    report = await import_file(f"{HEADER}\nDEC-12,Bowl,Décor,1")

    assert report["created_count"] == 1


async def test_count_below_open_orders_names_order(import_file, create_product, submit_order):
    order = await submit_order(await create_product(sku="A1"), qty=2)

    [error] = (await import_file("sku,stock\nA1,1"))["errors"]

    assert order["number"] in error["message"]


async def test_inactive_category_accepts_only_inactive_products(
    import_file, create_category, create_product
):
    category = await create_category("Christmas", active=False)
    await create_product(sku="A1", category_id=category.id, active=False)

    error = await import_file(
        f"{HEADER},active\nA1,,,,yes\nA2,Star,Christmas,1,\nA3,Bell,Christmas,1,no"
    )

    assert list_error_cells(error) == [(2, "category"), (3, "category")]


async def test_concurrent_imports_create_product_once(import_file):
    reports = await asyncio.gather(*(import_file(f"{HEADER}\nA1,Rug,Rugs,1") for _ in range(3)))

    assert sorted(report["created_count"] for report in reports) == [0, 0, 1]


async def test_import_refreshes_search_vocabulary(import_file, execute_sql):
    await import_file(f"{HEADER}\nA1,Bolga Basket,Baskets,1")

    assert ("bolga",) in await execute_sql("SELECT word FROM search_words")
