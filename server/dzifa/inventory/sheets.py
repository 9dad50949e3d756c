"""A product sheet as text, whatever the format of its file."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from dzifa.decimals import ThousandsSeparator
from dzifa.inventory.cell_text import normalize_text, unescape_formula
from dzifa.inventory.columns import Column, find_column
from dzifa.inventory.errors import InvalidFileError

MAX_ROW_COUNT = 100_000
# Excel's last row. It bounds the time spent on empty rows, which MAX_ROW_COUNT does not count.
MAX_ROW_NUMBER = 1_048_576
MAX_HEADER_ROW_NUMBER = 50

ROW_LIMIT_MESSAGE = f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
MISSING_HEADER_MESSAGE = (
    f"No headings were found in the first {MAX_HEADER_ROW_NUMBER} rows. Add a row with sku and at "
    f"least one of: {', '.join(column for column in Column if column is not Column.SKU)}."
)


@dataclass(frozen=True)
class UnreadableCell:
    """A cell that has no usable text. It is an error only in a column that the import reads."""

    message: str


Cell = str | UnreadableCell


@dataclass(frozen=True)
class Header:
    row_number: int
    headings: list[str]
    indexes_by_column: dict[Column, int]

    @property
    def ignored_headings(self) -> list[str]:
        return [heading for heading in self.headings if heading and not find_column(heading)]


@dataclass(frozen=True, slots=True)
class SheetRow:
    """`cells` omits the blank ones."""

    number: int
    cells: dict[Column, Cell]

    @property
    def normalized_sku(self) -> str | None:
        sku = self.cells.get(Column.SKU)
        return sku.lower() if isinstance(sku, str) else None


@dataclass(frozen=True)
class Sheet:
    header: Header
    rows: list[SheetRow]
    thousands_separator: ThousandsSeparator


def find_header(records: Iterable[Sequence[object]]) -> Header | None:
    """Return the first row that names `sku` and another column. Rows above it are titles."""
    for row_number, record in enumerate(islice(records, MAX_HEADER_ROW_NUMBER), start=1):
        headings = ["" if value is None else normalize_text(str(value)) for value in record]
        columns = {column for heading in headings if (column := find_column(heading))}
        if Column.SKU in columns and len(columns) > 1:
            return Header(row_number, headings, index_columns(headings))
    return None


def index_columns(headings: list[str]) -> dict[Column, int]:
    indexes: dict[Column, int] = {}
    for index, heading in enumerate(headings):
        column = find_column(heading)
        if column in indexes:
            raise InvalidFileError(
                f'The columns "{headings[indexes[column]]}" and "{heading}" both give {column}. '
                "Remove or rename one of them."
            )
        if column:
            indexes[column] = index
    return indexes


def check_row_count(non_empty_row_count: int) -> None:
    """`non_empty_row_count` includes the header."""
    if non_empty_row_count > MAX_ROW_COUNT + 1:
        raise InvalidFileError(ROW_LIMIT_MESSAGE)


def normalize_cell(cell: Cell) -> Cell:
    return unescape_formula(normalize_text(cell)) if isinstance(cell, str) else cell


def build_rows(header: Header, records: Iterable[Sequence[Cell]]) -> list[SheetRow]:
    """Convert the `records` below `header`, skipping those with nothing in a known column."""
    rows = []
    for row_number, record in enumerate(records, start=header.row_number + 1):
        cells = {
            column: cell
            for column, index in header.indexes_by_column.items()
            if index < len(record) and (cell := normalize_cell(record[index]))
        }
        if cells:
            rows.append(SheetRow(row_number, cells))
    return rows
