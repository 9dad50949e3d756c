"""Reading of a product sheet from CSV."""

import csv
import re
from collections.abc import Iterator
from contextlib import suppress
from io import StringIO

from dzifa.decimals import ThousandsSeparator
from dzifa.inventory import sheets
from dzifa.inventory.columns import DIMENSION_COLUMNS, Column
from dzifa.inventory.errors import InvalidFileError
from dzifa.inventory.sheets import Header, Sheet, SheetRow

DELIMITERS = ",;\t|"
# Excel reads this first line as a setting, and does not show it as a row.
SEP_LINE_PATTERN = re.compile(r'\A"?sep=."?(\r\n|\r|\n)', re.IGNORECASE)
DECIMAL_SEPARATOR_PATTERN = re.compile(r"[0-9]([.,])[0-9]{1,2}(?![0-9.,])")

ENCODING_MESSAGE = (
    "The file is neither an XLSX workbook nor UTF-8 text. In Excel, choose Save As and then "
    '"CSV UTF-8" or "Excel Workbook (.xlsx)", without a password.'
)


def decode_text(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidFileError(ENCODING_MESSAGE) from None
    if "\x00" in text:
        raise InvalidFileError(ENCODING_MESSAGE)
    return text


def create_reader(stream: StringIO, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    stream.seek(0)
    return csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=is_strict)


def find_delimiter_and_header(stream: StringIO) -> tuple[str, Header]:
    """The delimiter is the one that splits a row into known headings."""
    for delimiter in DELIMITERS:
        with suppress(csv.Error):
            if header := sheets.find_header(create_reader(stream, delimiter, is_strict=False)):
                return delimiter, header
    raise InvalidFileError(sheets.MISSING_HEADER_MESSAGE)


def read_records(stream: StringIO, delimiter: str) -> list[list[str]]:
    """Read strictly, or an unclosed quotation mark would merge the remaining rows into a cell."""
    records: list[list[str]] = []
    non_empty_row_count = 0
    try:
        for record in create_reader(stream, delimiter, is_strict=True):
            records.append(record)
            non_empty_row_count += any(record)
            sheets.check_row_count(non_empty_row_count)
            if len(records) > sheets.MAX_ROW_NUMBER:
                raise InvalidFileError(sheets.ROW_LIMIT_MESSAGE)
    except csv.Error:
        raise InvalidFileError(
            f"Row {len(records) + 1} has an unmatched quotation mark or an overlong cell. "
            "Correct it, or save the file again from Excel."
        ) from None
    return records


def check_record_widths(header: Header, records: list[list[str]], delimiter: str) -> None:
    """Refuse a row with extra cells: an unquoted 1,800 would shift every cell after it."""
    header_width = len(header.headings)
    # Some programs end every data row with a delimiter, which adds a blank cell to each.
    min_width = min((len(record) for record in records if any(record)), default=0)
    for row_number, record in enumerate(records, start=header.row_number + 1):
        is_wider = any(record) and len(record) > max(header_width, min_width)
        if is_wider or any(record[header_width:]):
            raise InvalidFileError(
                f"Row {row_number} has {len(record)} cells under {header_width} headings. "
                f'Put quotation marks around each value that contains "{delimiter}".'
            )


def infer_thousands_separator(rows: list[SheetRow], delimiter: str) -> ThousandsSeparator:
    """Decide what "1,800" and "1.800" mean from the file's other numbers."""
    decimal_separators = {
        match[1]
        for row in rows
        for column in (Column.PRICE, *DIMENSION_COLUMNS)
        if (match := DECIMAL_SEPARATOR_PATTERN.search(str(row.cells.get(column))))
    }
    # Excel writes semicolons in the regions that have decimal commas.
    if delimiter == ";" and decimal_separators != {"."}:
        return "." if decimal_separators == {","} else None
    return None if "," in decimal_separators else ","


def read_csv(content: bytes) -> Sheet:
    stream = StringIO(SEP_LINE_PATTERN.sub("", decode_text(content)), newline="")
    delimiter, header = find_delimiter_and_header(stream)
    records = read_records(stream, delimiter)[header.row_number :]
    check_record_widths(header, records, delimiter)
    rows = sheets.build_rows(header, records)
    return Sheet(header, rows, infer_thousands_separator(rows, delimiter))
