from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from dzifa.catalog.fields import MAX_STOCK_QTY, StockQty
from dzifa.catalog.models import Availability
from dzifa.schemas import ResponseModel
from dzifa.validation import build_field_error


class StockAdjustment(BaseModel):
    """Either a difference, such as -1 for a walk-in sale, or a count of the units on hand."""

    delta_qty: Annotated[int, Field(strict=True, ge=-MAX_STOCK_QTY, le=MAX_STOCK_QTY)] | None = None
    on_hand_qty: StockQty | None = None

    @model_validator(mode="after")
    def validate_single_field(self) -> Self:
        if (self.delta_qty is None) == (self.on_hand_qty is None):
            raise build_field_error("Send either delta_qty or on_hand_qty.")
        return self


class StockLevel(ResponseModel):
    """`on_hand_qty` is `stock_qty`, which is free to sell, plus `reserved_qty` in open orders."""

    product_id: UUID
    stock_qty: int
    reserved_qty: int
    on_hand_qty: int
    availability: Availability


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"


class CellChange(ResponseModel):
    """Values are written as in an export. `old` is null for a new product."""

    column: str
    old: str | None
    new: str


class RowChange(ResponseModel):
    row: int
    sku: str
    name: str
    action: ImportAction
    cells: list[CellChange]


class ImportReport(ResponseModel):
    """`changes` lists updates before new products; `omitted_change_count` counts the rest.

    `changes_hash` covers all of them. For one file, equal hashes mean equal old and new values.
    """

    dry_run: bool
    created_count: int
    updated_count: int
    unchanged_count: int
    new_categories: list[str]
    ignored_columns: list[str]
    changes: list[RowChange]
    omitted_change_count: int
    changes_hash: str
