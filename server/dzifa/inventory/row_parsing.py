"""Validation of one row of a sheet."""

import re
from collections.abc import Mapping
from typing import Any

from dzifa.decimals import SCIENTIFIC_NOTATION_PATTERN, ThousandsSeparator
from dzifa.errors import InvalidInputError
from dzifa.inventory.cell_values import format_cell, parse_cell
from dzifa.inventory.columns import REQUIRED_COLUMNS, Column
from dzifa.inventory.sheets import SheetRow, UnreadableCell
from dzifa.inventory.stored_products import StoredProduct

TEXT_FORMAT_ADVICE = "Format the column as Text and retype the SKU."
MONTH = "(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)"
# Excel saves DEC-12 as 12-Dec, DEC-1999 as Dec-99 and 1-2-30 as 01/02/1930.
EXCEL_DATE_PATTERN = re.compile(rf"\d\d?-{MONTH}(-\d\d)?|{MONTH}-\d\d|\d\d?/\d\d?/(19|20)\d\d")


def matches_export(product: StoredProduct | None, column: Column, text: str) -> bool:
    if product is None or column is Column.ON_HAND_QTY:
        return False
    return text == format_cell(column, getattr(product, column))


def describe_altered_sku(sku: str, skus_by_unpadded_sku: Mapping[str, str]) -> str | None:
    """Return the cause if Excel appears to have converted `sku` to a number or a date."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(sku):
        return f"Excel shortened a long SKU to {sku}."
    if EXCEL_DATE_PATTERN.fullmatch(sku):
        return f"Excel changed a SKU to the date {sku}."
    if padded_sku := skus_by_unpadded_sku.get(sku):
        return f"This is {padded_sku} without its leading zeros."
    return None


def find_new_product_errors(
    row: SheetRow, skus_by_unpadded_sku: Mapping[str, str]
) -> dict[str, str]:
    """Besides blank cells, report a SKU that Excel altered, which would duplicate a product."""
    sku = row.cells.get(Column.SKU)
    if sku is None:
        return {Column.SKU: "Every row needs a SKU."}
    if isinstance(sku, str) and (cause := describe_altered_sku(sku, skus_by_unpadded_sku)):
        return {Column.SKU: f"{cause} {TEXT_FORMAT_ADVICE}"}
    return {
        column: f"No product has this SKU, and a new product needs a {column}."
        for column in REQUIRED_COLUMNS
        if column not in row.cells
    }


def parse_row(
    row: SheetRow,
    product: StoredProduct | None,
    *,
    thousands_separator: ThousandsSeparator,
    skus_by_unpadded_sku: Mapping[str, str],
) -> dict[Column, Any]:
    """Return the values of the edited cells. Raises InvalidInputError naming every invalid one.

    A cell that reads as `product` would be exported is skipped, so that an unedited export is
    valid and changes nothing, even with values entered in SQL that exceed the API's limits.
    """
    values = {}
    messages = {} if product else find_new_product_errors(row, skus_by_unpadded_sku)
    for column, cell in row.cells.items():
        if product and column is Column.SKU:
            continue
        if isinstance(cell, UnreadableCell):
            messages[column] = cell.message
        elif not matches_export(product, column, cell):
            try:
                values[column] = parse_cell(column, cell, thousands_separator=thousands_separator)
            except ValueError as error:
                messages[column] = str(error)
    if messages:
        raise InvalidInputError(messages)
    return values
