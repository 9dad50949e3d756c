"""Comparison of a sheet with the catalogue. Nothing here queries the database."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from dzifa.catalog.categories import check_category_active
from dzifa.catalog.models import Category
from dzifa.errors import InvalidInputError
from dzifa.inventory.category_matching import CategoryMatcher
from dzifa.inventory.columns import Column
from dzifa.inventory.errors import MAX_LISTED_ERRORS, CellError, InvalidRowsError
from dzifa.inventory.row_parsing import parse_row
from dzifa.inventory.sheets import Sheet, SheetRow
from dzifa.inventory.stock import Reservation, subtract_reservation
from dzifa.inventory.stored_products import StoredProduct


@dataclass(frozen=True)
class CatalogSnapshot:
    categories: Sequence[Category]
    products_by_normalized_sku: dict[str, StoredProduct]
    reservations: defaultdict[UUID, Reservation]
    # The all-digit SKUs that have leading zeros, such as {"42": "0042"}.
    skus_by_unpadded_sku: dict[str, str]

    def get_stored_value(self, product: StoredProduct, column: Column) -> Any:
        if column is Column.ON_HAND_QTY:
            return product.stock_qty + self.reservations[product.id].qty
        return getattr(product, column)


@dataclass(frozen=True, slots=True)
class PlannedRow:
    """`product` is None for a new one. `values` is keyed by column, `attributes` as in Product."""

    number: int
    product: StoredProduct | None
    values: dict[Column, Any]
    attributes: dict[str, Any]


@dataclass(frozen=True)
class ImportPlan:
    inserts: list[PlannedRow]
    updates: list[PlannedRow]
    unchanged_count: int
    new_categories: list[Category]


def build_attributes(
    values: dict[Column, Any], category: Category, reservation: Reservation
) -> dict[str, Any]:
    attributes: dict[str, Any] = {}
    for column, value in values.items():
        if column is Column.CATEGORY:
            attributes["category_id"] = category.id
        elif column is Column.PRICE:
            attributes["price_pesewas"] = value
        elif column is Column.ON_HAND_QTY:
            attributes["stock_qty"] = subtract_reservation(value, reservation)
        else:
            attributes[str(column)] = value
    return attributes


def plan_insert(row: SheetRow, values: dict[Column, Any], matcher: CategoryMatcher) -> PlannedRow:
    category = matcher.get_or_build_category(values[Column.CATEGORY])
    if values.get(Column.ACTIVE, True):
        check_category_active(category, field=Column.CATEGORY)
    values = values | {Column.CATEGORY: category.name}
    return PlannedRow(row.number, None, values, build_attributes(values, category, Reservation()))


def plan_update(
    row: SheetRow,
    values: dict[Column, Any],
    product: StoredProduct,
    snapshot: CatalogSnapshot,
    matcher: CategoryMatcher,
) -> PlannedRow:
    category = matcher.categories_by_id[product.category_id]
    if Column.CATEGORY in values:
        category = matcher.get_or_build_category(values[Column.CATEGORY])
        values = values | {Column.CATEGORY: category.name}
    changes = {
        column: value
        for column, value in values.items()
        if value != snapshot.get_stored_value(product, column)
    }
    is_active = changes.get(Column.ACTIVE, product.active)
    if is_active and (Column.CATEGORY in changes or Column.ACTIVE in changes):
        check_category_active(category, field=Column.CATEGORY)
    attributes = build_attributes(changes, category, snapshot.reservations[product.id])
    return PlannedRow(row.number, product, changes, attributes | {"id": product.id})


def plan_row(
    row: SheetRow, sheet: Sheet, snapshot: CatalogSnapshot, matcher: CategoryMatcher
) -> PlannedRow:
    product = snapshot.products_by_normalized_sku.get(row.normalized_sku or "")
    values = parse_row(
        row,
        product,
        thousands_separator=sheet.thousands_separator,
        skus_by_unpadded_sku=snapshot.skus_by_unpadded_sku,
    )
    if product is None:
        return plan_insert(row, values, matcher)
    return plan_update(row, values, product, snapshot, matcher)


def check_first_occurrence(row: SheetRow, row_numbers_by_sku: dict[str, int]) -> None:
    """Record the SKU of `row`. Raises InvalidInputError if an earlier row has it."""
    if sku := row.normalized_sku:
        first_row_number = row_numbers_by_sku.setdefault(sku, row.number)
        if first_row_number != row.number:
            message = f"Row {first_row_number} has the same SKU. Keep one row for each product."
            raise InvalidInputError({Column.SKU: message})


def plan_import(sheet: Sheet, snapshot: CatalogSnapshot) -> ImportPlan:
    """Raises InvalidRowsError, naming each row and column, unless every row is valid."""
    matcher = CategoryMatcher(snapshot.categories)
    row_numbers_by_sku: dict[str, int] = {}
    planned_rows = []
    errors: list[CellError] = []
    for row in sheet.rows:
        try:
            check_first_occurrence(row, row_numbers_by_sku)
            planned_rows.append(plan_row(row, sheet, snapshot, matcher))
        except InvalidInputError as error:
            errors.extend(
                CellError(row=row.number, column=column, message=message)
                for column, message in error.messages_by_field.items()
            )
        if len(errors) > MAX_LISTED_ERRORS:
            break
    if errors:
        raise InvalidRowsError(errors)
    return ImportPlan(
        inserts=[row for row in planned_rows if row.product is None],
        updates=[row for row in planned_rows if row.product and row.values],
        unchanged_count=sum(not row.values for row in planned_rows),
        new_categories=matcher.new_categories,
    )
