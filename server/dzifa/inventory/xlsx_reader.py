"""Reading of a product sheet from an XLSX workbook."""

import re
from collections.abc import Iterator
from contextlib import closing
from decimal import ROUND_HALF_UP, Decimal
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import EMPTY_CELL

from dzifa.inventory import sheets
from dzifa.inventory.errors import InvalidFileError
from dzifa.inventory.sheets import Cell, Header, Sheet, UnreadableCell
from dzifa.upload_limits import MEGABYTE

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_EXPANDED_BYTES = 150 * MEGABYTE
MAX_COMPRESSION_RATIO = 200
# Excel keeps 15 significant digits of a number.
MAX_EXACT_NUMBER = 10**15

ZERO_PADDED_FORMAT_PATTERN = re.compile(r"00+")
TWO_DECIMALS_FORMAT_PATTERN = re.compile(r"0\.00(?![0#%E])")
# In a number format, "[$" opens a locale tag and "_€" is padding. Neither shows a symbol.
FOREIGN_CURRENCY_FORMAT_PATTERN = re.compile(r"(?<![\[_])[$€£¥₦]|USD|EUR|GBP|CNY|NGN|CFA")

DATE_CELL = UnreadableCell("Excel stored this as a date. Format the cell as Text and retype it.")
FOREIGN_CURRENCY_CELL = UnreadableCell(
    "The cell shows another currency. Enter the amount in cedis, and format it as Number or GH₵."
)
UNCALCULATED_CELL = UnreadableCell(
    "The formula has no saved result. Open the file in Excel and save it again."
)


def check_archive_size(content: bytes) -> None:
    """Refuse an oversized workbook before openpyxl, which takes many seconds to parse one."""
    with ZipFile(BytesIO(content)) as archive:
        expanded_bytes = sum(member.file_size for member in archive.infolist())
        if expanded_bytes > min(MAX_EXPANDED_BYTES, len(content) * MAX_COMPRESSION_RATIO):
            raise InvalidFileError(
                f"The workbook expands to {expanded_bytes // MEGABYTE:,} MB, which is too large. "
                'Save the product sheet as "CSV UTF-8".'
            )
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                xml_rows = archive.read(name).split(b"</row>")
                sheets.check_row_count(sum(b"</v>" in row or b"</is>" in row for row in xml_rows))


def find_product_worksheet(workbook: Any) -> tuple[Any, Header]:
    matches = []
    for worksheet in workbook.worksheets:
        # Some programs declare a smaller range than they write, and openpyxl would stop there.
        worksheet.reset_dimensions()
        if worksheet.sheet_state == "visible" and (header := sheets.find_header(worksheet.values)):
            matches.append((worksheet, header))
    if not matches:
        raise InvalidFileError(sheets.MISSING_HEADER_MESSAGE)
    if len(matches) > 1:
        titles = ", ".join(f'"{worksheet.title}"' for worksheet, _ in matches)
        raise InvalidFileError(f"Several sheets list products ({titles}). Hide all but one.")
    return matches[0]


def iterate_records(worksheet: Any, header: Header) -> Iterator[tuple[Any, ...]]:
    """Yield the rows below `header`, up to the last column that the import reads."""
    worksheet.reset_dimensions()
    first_row_number = header.row_number + 1
    column_count = max(header.indexes_by_column.values()) + 1
    records = worksheet.iter_rows(min_row=first_row_number, max_col=column_count)
    for row_number, record in enumerate(records, start=first_row_number):
        if row_number > sheets.MAX_ROW_NUMBER:
            raise InvalidFileError(sheets.ROW_LIMIT_MESSAGE)
        yield record


def format_number(number: float, number_format: str) -> str:
    """Write `number` as Excel shows it, without a currency symbol or thousands separators."""
    if abs(number) >= MAX_EXACT_NUMBER:
        return f"{number:E}"
    # Six decimal places drop binary rounding errors, as in 19.990000000000002.
    text = f"{number:.6f}".rstrip("0").removesuffix(".")
    if "." in text and TWO_DECIMALS_FORMAT_PATTERN.search(number_format):
        return str(Decimal(text).quantize(Decimal("0.01"), ROUND_HALF_UP))
    if ZERO_PADDED_FORMAT_PATTERN.fullmatch(number_format):
        return text.zfill(len(number_format))
    return text


def convert_cell(cell: Any) -> Cell:
    match cell.value:
        case None:
            return ""
        case str() | bool():
            # openpyxl leaves Excel's escape sequence for a carriage return in the text.
            return str(cell.value).replace("_x000D_", "\r")
        case int() | float() if FOREIGN_CURRENCY_FORMAT_PATTERN.search(cell.number_format):
            return FOREIGN_CURRENCY_CELL
        case int() | float():
            return format_number(cell.value, cell.number_format)
        case _:
            return DATE_CELL


def find_formula_positions(content: bytes, title: str, header: Header) -> set[tuple[int, int]]:
    with closing(load_workbook(BytesIO(content), read_only=True)) as workbook:
        return {
            (row_index, column_index)
            for row_index, record in enumerate(iterate_records(workbook[title], header))
            for column_index, cell in enumerate(record)
            if cell.data_type == "f"
        }


def read_records(content: bytes, worksheet: Any, header: Header) -> list[list[Cell]]:
    records = []
    valueless_positions: set[tuple[int, int]] = set()
    for row_index, record in enumerate(iterate_records(worksheet, header)):
        records.append([convert_cell(cell) for cell in record])
        valueless_positions.update(
            (row_index, column_index)
            for column_index, cell in enumerate(record)
            if cell is not EMPTY_CELL and cell.data_type == "n" and cell.value is None
        )
    # openpyxl reads either results or formulas. Only a second pass can tell a formatted blank
    # cell from a formula that was never calculated.
    if valueless_positions:
        formula_positions = find_formula_positions(content, worksheet.title, header)
        for row_index, column_index in valueless_positions & formula_positions:
            records[row_index][column_index] = UNCALCULATED_CELL
    return records


def read_xlsx(content: bytes) -> Sheet:
    try:
        check_archive_size(content)
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            worksheet, header = find_product_worksheet(workbook)
            records = read_records(content, worksheet, header)
    except InvalidFileError:
        raise
    # zipfile and openpyxl report a damaged file with many unrelated exception types.
    except Exception as error:
        raise InvalidFileError(
            'The file is not a readable XLSX workbook. Save it again as "Excel Workbook (.xlsx)".'
        ) from error
    return Sheet(header, sheets.build_rows(header, records), thousands_separator=",")
