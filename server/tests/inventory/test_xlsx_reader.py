from contextlib import suppress
from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings, strategies
from openpyxl import Workbook

from dzifa.errors import InvalidInputError
from dzifa.inventory.xlsx_reader import (
    DATE_CELL,
    FOREIGN_CURRENCY_CELL,
    UNCALCULATED_CELL,
    format_number,
)
from dzifa.money import parse_cedis
from dzifa.schemas import MAX_PRICE_PESEWAS
from dzifa.upload_limits import MEGABYTE

SEEDED = settings(derandomize=True, database=None, deadline=None)


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def save_price(value, number_format="General"):
    workbook = build_workbook(["sku", "price"], ["A1", value])
    workbook.active["B2"].number_format = number_format
    return save_workbook(workbook)


def replace_xml(content, old_xml, new_xml):
    file = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(file, "w", ZIP_DEFLATED) as destination:
        assert old_xml in source.read("xl/worksheets/sheet1.xml")
        for name in source.namelist():
            destination.writestr(name, source.read(name).replace(old_xml, new_xml))
    return file.getvalue()


async def test_workbook_with_title_and_numeric_sku_is_imported(import_file, execute_sql):
    workbook = build_workbook(
        ["Stock list"],
        [],
        ["SKU", "Name", "Category", "Price", "Stock", "Active", "Counted on"],
        [6034000123456, "Rug", "Rugs", 19.99, 0, False, date(2026, 3, 1)],
    )

    await import_file(save_workbook(workbook))

    rows = await execute_sql("SELECT sku, price_pesewas, active FROM products")
    assert rows == [("6034000123456", 1999, False)]


@pytest.mark.parametrize(
    ("value", "number_format", "expected_cell"),
    [
        (1001.0, "General", "1001"),
        (0, "General", "0"),
        (42, "00000", "00042"),
        (1000.1 - 1000, "General", "0.1"),
        (114.9885, "General", "114.9885"),
        (114.9885, '"GH₵" #,##0.00', "114.99"),
        (1234567890123456789, "0", "1.234568E+18"),
        (date(2026, 3, 1), "d-mmm", DATE_CELL),
        (100, "[$GH₵-468]#,##0.00", "100"),
        (100, r"#,##0.00\ _€", "100"),
        (100, '"$"#,##0.00', FOREIGN_CURRENCY_CELL),
        (100, "[$$-409]#,##0.00", FOREIGN_CURRENCY_CELL),
        (100, "[$£-809]#,##0.00", FOREIGN_CURRENCY_CELL),
        ("=2*3", "General", UNCALCULATED_CELL),
        (None, "0.00", None),
    ],
)
def test_cell_is_converted_to_text(read_cells, value, number_format, expected_cell):
    assert read_cells(save_price(value, number_format))[0].get("price") == expected_cell


def test_formula_gives_its_saved_result(read_cells):
    content = replace_xml(save_price(6), b"<v>6</v>", b"<f>2*3</f><v>6</v>")

    assert read_cells(content)[0]["price"] == "6"


async def test_uncalculated_formula_names_row_and_column(import_file, create_product):
    await create_product(sku="A1")

    error = await import_file(save_price("=2*3"))

    assert error["errors"] == [{"row": 2, "column": "price", "message": UNCALCULATED_CELL.message}]


def test_rows_beyond_declared_range_are_read(read_cells):
    content = replace_xml(save_price(5), b'ref="A1:B2"', b'ref="A1:A1"')

    assert read_cells(content) == [{"sku": "A1", "price": "5"}]


@pytest.fixture
def monthly_workbook():
    workbook = build_workbook(["Notes"])
    for title in ("March", "April"):
        worksheet = workbook.create_sheet(title)
        worksheet.append(["sku", "name"])
        worksheet.append(["A1", title])
    return workbook


def test_several_product_sheets_are_refused(read_cells, monthly_workbook):
    with pytest.raises(InvalidInputError, match='"March", "April"'):
        read_cells(save_workbook(monthly_workbook))


def test_only_visible_product_sheet_is_read(read_cells, monthly_workbook):
    monthly_workbook["March"].sheet_state = "hidden"

    assert read_cells(save_workbook(monthly_workbook)) == [{"sku": "A1", "name": "April"}]


@pytest.mark.parametrize(
    ("xml", "repeat_count", "expected_message"),
    [
        (b" ", 10 * MEGABYTE, "expands to 10 MB"),
        (b'<row r="99999999999"/>', 1, "100,000 rows"),
        (b"<row>", 1, "not a readable XLSX"),
    ],
)
def test_invalid_worksheet_names_cause(read_cells, xml, repeat_count, expected_message):
    content = replace_xml(save_price(5), b"</sheetData>", xml * repeat_count + b"</sheetData>")

    with pytest.raises(InvalidInputError, match=expected_message):
        read_cells(content)


def test_workbook_over_row_limit_is_refused(read_cells):
    xml = b"".join(b"<row><c><v>%d</v></c></row>" % index for index in range(100_000))

    with pytest.raises(InvalidInputError, match="100,000 rows"):
        read_cells(replace_xml(save_price(5), b"</sheetData>", xml + b"</sheetData>"))


@SEEDED
@given(strategies.integers(0, MAX_PRICE_PESEWAS))
def test_calculated_price_keeps_its_pesewas(pesewas):
    assert parse_cedis(format_number(pesewas * 0.01, "General")) == pesewas


@pytest.fixture(scope="module")
def valid_content():
    return save_price(5)


@SEEDED
@given(index=strategies.integers(0, 5000), byte=strategies.integers(0, 255))
def test_corrupted_workbook_is_read_correctly_or_refused(read_cells, valid_content, index, byte):
    content = bytearray(valid_content)
    content[index % len(content)] = byte

    with suppress(InvalidInputError):
        assert read_cells(bytes(content)) == [{"sku": "A1", "price": "5"}]
