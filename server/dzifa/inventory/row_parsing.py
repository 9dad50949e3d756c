"""Validation of one row of a sheet."""

from collections.abc import Mapping
from typing import Any

from dzifa.decimals import SCIENTIFIC_NOTATION_PATTERN, ThousandsSeparator
from dzifa.errors import InvalidInputError
from dzifa.inventory.cell_values import format_cell, parse_cell
from dzifa.inventory.columns import REQUIRED_COLUMNS, Column
from dzifa.inventory.sheets import SheetRow, UnreadableCell
from dzifa.inventory.stored_products import StoredProduct

TEXT_FORMAT_ADVICE = "Format the column as Text and retype the SKU."


def matches_export(product: StoredProduct | None, column: Column, text: str) -> bool:
    if product is None or column is Column.ON_HAND_QTY:
        return False
    return text == format_cell(column, getattr(product, column))


def find_new_product_errors(
    row: SheetRow, skus_by_unpadded_sku: Mapping[str, str]
) -> dict[str, str]:
    """Besides blank cells, report a SKU that Excel altered, which would duplicate a product."""
    if Column.SKU not in row.cells:
        return {Column.SKU: "Every row needs a SKU."}
    messages: dict[str, str] = {
        column: f"No product has this SKU, and a new product needs a {column}."
        for column in REQUIRED_COLUMNS
        if column not in row.cells
    }
    sku = row.normalized_sku or ""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(sku):
        return {Column.SKU: f"Excel shortened a long SKU to {sku.upper()}. {TEXT_FORMAT_ADVICE}"}
    if padded_sku := skus_by_unpadded_sku.get(sku):
        return {Column.SKU: f"This is {padded_sku} without its leading zeros. {TEXT_FORMAT_ADVICE}"}
    return messages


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
