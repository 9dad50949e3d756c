"""The columns that an import reads, and the headings that name them."""

import re
from enum import StrEnum


class Column(StrEnum):
    SKU = "sku"
    NAME = "name"
    CATEGORY = "category"
    DESCRIPTION = "description"
    PRICE = "price"
    ON_HAND_QTY = "on_hand_qty"
    WIDTH_CM = "width_cm"
    DEPTH_CM = "depth_cm"
    HEIGHT_CM = "height_cm"
    MATERIALS = "materials"
    TAGS = "tags"
    ACTIVE = "active"


REQUIRED_COLUMNS = (Column.SKU, Column.NAME, Column.CATEGORY, Column.PRICE)
DIMENSION_COLUMNS = (Column.WIDTH_CM, Column.DEPTH_CM, Column.HEIGHT_CM)

HEADING_ALIASES = {
    "product name": Column.NAME,
    "price (cedis)": Column.PRICE,
    "price (GHS)": Column.PRICE,
    "price (GH₵)": Column.PRICE,
    "price (GH¢)": Column.PRICE,
    "price (₵)": Column.PRICE,
    "stock": Column.ON_HAND_QTY,
    "quantity": Column.ON_HAND_QTY,
    "qty": Column.ON_HAND_QTY,
}


def normalize_heading(heading: str) -> str:
    """Convert both "Width (cm)" and "width_cm" to "widthcm"."""
    return re.sub(r"[\s_().:*-]", "", heading).lower()


COLUMNS_BY_HEADING = {
    normalize_heading(heading): column
    for heading, column in ({column.value: column for column in Column} | HEADING_ALIASES).items()
}


def find_column(heading: str) -> Column | None:
    return COLUMNS_BY_HEADING.get(normalize_heading(heading))
