import csv
from contextlib import suppress
from io import StringIO

import pytest
from hypothesis import given, settings, strategies

from dzifa.errors import InvalidInputError
from dzifa.inventory.cell_text import escape_formula, normalize_text
from dzifa.inventory.cell_values import format_cell, parse_cell
from dzifa.inventory.columns import Column
from dzifa.inventory.csv_reader import DELIMITERS, read_csv
from dzifa.upload_limits import MEGABYTE

SEEDED = settings(derandomize=True, database=None, deadline=None)
ANY_TEXT = strategies.text(strategies.characters(codec="utf-8", exclude_characters="\x00"))
CELL_TEXT = ANY_TEXT | strategies.text("=+-@'\",;|.\r\n\t 015a")


@pytest.mark.parametrize(
    "text",
    [
        "sku,price\nA1,5",
        "\ufeffsku,price\r\nA1,5\r\n",
        "sku,price\rA1,5\r",
        "sku;price\nA1;5",
        "sku\tprice\nA1\t5",
        "sep=;\nsku;price\nA1;5",
        "Price (GH₵), SKU \n5,A1",
        "Stock list; March, by SKU\n\nsku,price\nA1,5",
        ",,\n,sku,price\n,,\n,A1,5\n,,\n\n",
        'sku, price\n A1 , "5"',
        "sku,price\nA1,5,",
        "sku,price,name\nA1,5",
    ],
)
def test_saved_variants_read_as_clean_file(read_cells, text):
    assert read_cells(text.encode()) == [{"sku": "A1", "price": "5"}]


def test_sep_line_has_no_row_number():
    assert read_csv(b"sep=;\r\nsku;price\r\nA1;5").rows[0].number == 2


@pytest.mark.parametrize(
    ("text", "expected_separator"),
    [
        ('sku,price\nA1,"1,800"', ","),
        ('sku,price\nA1,"1,800"\nA2,"12,50"', None),
        ("sku;price\nA1;1.800\nA2;12,50", "."),
        ("sku;price\nA1;1,800\nA2;12.50", ","),
        ("sku;price\nA1;1,800", None),
    ],
)
def test_thousands_separator_follows_other_numbers(text, expected_separator):
    assert read_csv(text.encode()).thousands_separator == expected_separator


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("sku,name\nA1,Bouclé".encode("cp1252"), "CSV UTF-8"),
        ("sku,name\nA1,Rug".encode("utf-16"), "CSV UTF-8"),
        ("sku,name\nA1,Rug".encode("utf-16-le"), "CSV UTF-8"),
        (b"", "No headings"),
        (b"name,price\nRug,5", "No headings"),
        (b"sku,stock,Quantity\nA1,1,2", '"stock" and "Quantity" both give on_hand_qty'),
        (b'sku,name\nA1,"Rug\nA2,Mat', "Row 2 has an unmatched quotation mark"),
        (b"sku,price\nA1,1,800", "Row 2 has 3 cells"),
        (b"sku,price,stock\nA1,5,\nA2,1,800,", "Row 3 has 4 cells"),
    ],
)
def test_unreadable_file_names_cause(read_cells, content, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        read_cells(content)


def test_file_at_row_limit_is_read(read_cells):
    assert len(read_cells(b"sku,price\n" + b"A1,5\n" * 100_000)) == 100_000


def test_file_over_row_limit_is_refused(read_cells):
    with pytest.raises(InvalidInputError, match="100,000 rows"):
        read_cells(b"sku,price\n" + b"A1,5\n" * 100_001)


def test_file_over_size_limit_is_refused(read_cells):
    with pytest.raises(InvalidInputError, match="30 MB"):
        read_cells(bytes(30 * MEGABYTE + 1))


@SEEDED
@given(name=CELL_TEXT.map(normalize_text), delimiter=strategies.sampled_from(DELIMITERS))
def test_escaped_text_is_read_back_unchanged(read_cells, name, delimiter):
    output = StringIO()
    writer = csv.writer(output, delimiter=delimiter)
    writer.writerows([["sku", "name"], ["A1", escape_formula(name)]])

    assert read_cells(output.getvalue().encode())[0].get("name", "") == name


@SEEDED
@given(body=strategies.binary() | CELL_TEXT.map(str.encode))
def test_any_content_gives_non_blank_cells_or_input_error(read_cells, body):
    with suppress(InvalidInputError):
        assert all(all(cells.values()) for cells in read_cells(b"sku,name,price\n" + body))


@pytest.mark.parametrize("column", [Column.PRICE, Column.ON_HAND_QTY, Column.WIDTH_CM, Column.TAGS])
@SEEDED
@given(text=(CELL_TEXT | strategies.text("0159.,", max_size=7)).map(normalize_text))
def test_accepted_value_survives_export(column, text):
    try:
        value = parse_cell(column, text, thousands_separator=",")
    except ValueError:
        return

    assert parse_cell(column, format_cell(column, value), thousands_separator=None) == value
