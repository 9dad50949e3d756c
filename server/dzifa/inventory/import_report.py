"""The old and new values of an import, for staff to review."""

from hashlib import sha256

from pydantic_core import to_json

from dzifa.inventory.cell_values import format_cell
from dzifa.inventory.columns import Column
from dzifa.inventory.import_plan import CatalogSnapshot, ImportPlan, PlannedRow
from dzifa.inventory.schemas import CellChange, ImportAction, ImportReport, RowChange
from dzifa.inventory.sheets import Sheet


def describe_cell(row: PlannedRow, column: Column, snapshot: CatalogSnapshot) -> CellChange:
    product = row.product
    old_text = format_cell(column, snapshot.get_stored_value(product, column)) if product else None
    return CellChange(column=column, old=old_text, new=format_cell(column, row.values[column]))


def describe_row(row: PlannedRow, snapshot: CatalogSnapshot) -> RowChange:
    product = row.product
    columns = [column for column in Column if column in row.values and column is not Column.SKU]
    return RowChange(
        row=row.number,
        sku=product.sku if product else row.values[Column.SKU],
        name=product.name if product else row.values[Column.NAME],
        action=ImportAction.UPDATE if product else ImportAction.CREATE,
        cells=[describe_cell(row, column, snapshot) for column in columns],
    )


def hash_changes(rows: list[PlannedRow], snapshot: CatalogSnapshot) -> str:
    digest = sha256()
    for row in rows:
        digest.update(to_json([row.number, row.values]))
        if row.product:
            old_values = [snapshot.get_stored_value(row.product, column) for column in row.values]
            digest.update(to_json(old_values))
    return digest.hexdigest()


def build_report(
    sheet: Sheet,
    snapshot: CatalogSnapshot,
    plan: ImportPlan,
    *,
    dry_run: bool,
    max_listed_changes: int,
) -> ImportReport:
    changed_rows = plan.updates + plan.inserts
    return ImportReport(
        dry_run=dry_run,
        created_count=len(plan.inserts),
        updated_count=len(plan.updates),
        unchanged_count=plan.unchanged_count,
        new_categories=[category.name for category in plan.new_categories],
        ignored_columns=sheet.header.ignored_headings,
        changes=[describe_row(row, snapshot) for row in changed_rows[:max_listed_changes]],
        omitted_change_count=len(changed_rows[max_listed_changes:]),
        changes_hash=hash_changes(changed_rows, snapshot),
    )
