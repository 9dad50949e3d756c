"""Import of products from a CSV or XLSX file. Parsing runs in a worker thread."""

import asyncio
from typing import BinaryIO

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.categories import list_all_categories
from dzifa.catalog.editing import lock_catalog
from dzifa.catalog.models import NORMALIZED_SKU, Product
from dzifa.inventory.columns import Column
from dzifa.inventory.csv_reader import read_csv
from dzifa.inventory.import_plan import CatalogSnapshot, plan_import
from dzifa.inventory.import_report import build_report
from dzifa.inventory.import_writes import ProgressCallback, apply_plan
from dzifa.inventory.schemas import ImportReport
from dzifa.inventory.sheets import Sheet
from dzifa.inventory.stock import fetch_reservations
from dzifa.inventory.stored_products import fetch_stored_products, select_stored_products
from dzifa.inventory.xlsx_reader import ZIP_SIGNATURE, read_xlsx
from dzifa.upload_limits import MAX_SPREADSHEET_BYTES, check_file_size

DEFAULT_MAX_LISTED_CHANGES = 1000


def read_sheet(file: BinaryIO) -> Sheet:
    """Raises InvalidInputError for `file` with the cause and the remedy."""
    check_file_size(file, max_bytes=MAX_SPREADSHEET_BYTES)
    content = file.read()
    return read_xlsx(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)


async def import_products(session: AsyncSession, *, file: BinaryIO, dry_run: bool) -> ImportReport:
    sheet = await asyncio.to_thread(read_sheet, file)
    return await import_sheet(session, sheet=sheet, dry_run=dry_run)


async def import_sheet(
    session: AsyncSession,
    *,
    sheet: Sheet,
    dry_run: bool,
    max_listed_changes: int = DEFAULT_MAX_LISTED_CHANGES,
    advance_progress: ProgressCallback = lambda row_count: None,
) -> ImportReport:
    """Apply every row, or raise InvalidRowsError before writing any. Requires a write session."""
    if not dry_run:
        await lock_catalog(session)
    snapshot = await fetch_snapshot(session, sheet, should_lock=not dry_run)
    plan = await asyncio.to_thread(plan_import, sheet, snapshot)
    advance_progress(len(sheet.rows) if dry_run else plan.unchanged_count)
    if not dry_run:
        await apply_plan(session, plan, advance_progress)
    return await asyncio.to_thread(
        build_report, sheet, snapshot, plan, dry_run=dry_run, max_listed_changes=max_listed_changes
    )


async def fetch_snapshot(
    session: AsyncSession, sheet: Sheet, *, should_lock: bool
) -> CatalogSnapshot:
    skus = [row.cells[Column.SKU] for row in sheet.rows if row.normalized_sku]
    normalized_skus = select(func.lower(func.unnest(literal(skus, ARRAY(Text)))))
    statement = select_stored_products().where(NORMALIZED_SKU.in_(normalized_skus))
    if should_lock:
        # The order and lock mode of lock_products, without the cost of its ORM objects.
        statement = statement.order_by(Product.id).with_for_update(key_share=True, of=Product)
    products = await fetch_stored_products(session, statement)
    padded_skus = await session.scalars(
        select(Product.sku).where(Product.sku.regexp_match("^0+[1-9][0-9]*$"))
    )
    product_ids = [product.id for product in products]
    return CatalogSnapshot(
        categories=await list_all_categories(session),
        products_by_normalized_sku={product.sku.strip().lower(): product for product in products},
        reservations=await fetch_reservations(session, product_ids=product_ids),
        skus_by_unpadded_sku={sku.lstrip("0"): sku for sku in padded_skus},
    )
