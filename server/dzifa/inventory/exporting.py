"""Export of every product as a CSV file that the import accepts."""

import asyncio
import csv
from io import StringIO

from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.models import Product
from dzifa.inventory.cell_text import escape_formula
from dzifa.inventory.cell_values import format_cell
from dzifa.inventory.columns import Column
from dzifa.inventory.stored_products import (
    StoredProduct,
    fetch_stored_products,
    select_stored_products,
)

# The import ignores this column and on_hand_qty stays blank, so an old export restores no stock.
CURRENT_STOCK_HEADING = "current_stock"
FILLED_COLUMNS = [column for column in Column if column is not Column.ON_HAND_QTY]


def write_csv(products: list[StoredProduct]) -> bytes:
    output = StringIO()
    writer = csv.DictWriter(output, [*Column, CURRENT_STOCK_HEADING])
    writer.writeheader()
    for product in products:
        cells: dict[str, str] = {
            column: escape_formula(format_cell(column, getattr(product, column)))
            for column in FILLED_COLUMNS
        }
        writer.writerow(cells | {CURRENT_STOCK_HEADING: product.stock_qty})
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


async def export_products(session: AsyncSession) -> bytes:
    """Return active and inactive products in SKU order. Requires a write session's transaction."""
    products = await fetch_stored_products(session, select_stored_products().order_by(Product.sku))
    return await asyncio.to_thread(write_csv, products)
