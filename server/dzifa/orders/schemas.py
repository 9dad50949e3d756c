from collections import Counter
from collections.abc import Iterable
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, field_validator
from typing_extensions import TypedDict

from dzifa.catalog.schemas import Showroom
from dzifa.orders import models
from dzifa.orders.models import OrderStatus
from dzifa.pagination import PageResponse
from dzifa.schemas import (
    MAX_LINE_QTY,
    MAX_PRICE_PESEWAS,
    LineQty,
    PricePesewas,
    ResponseModel,
    Text,
)

MAX_LINE_COUNT = 100
MAX_SUBTOTAL_PESEWAS = MAX_LINE_COUNT * MAX_LINE_QTY * MAX_PRICE_PESEWAS

CollectorName = Annotated[Text, Field(max_length=80)]


class OrderLineInput(BaseModel):
    product_id: UUID
    qty: LineQty
    unit_price_pesewas: PricePesewas


def sum_quantities(lines: Iterable[OrderLineInput | models.OrderLine]) -> Counter[UUID]:
    """Return the total qty of each product, in order of first appearance."""
    quantities: Counter[UUID] = Counter()
    for line in lines:
        quantities[line.product_id] += line.qty
    return quantities


class OrderInput(BaseModel):
    showroom_id: UUID
    lines: list[OrderLineInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    subtotal_pesewas: int = Field(strict=True, ge=0, le=MAX_SUBTOTAL_PESEWAS)
    details_confirmed: Literal[True]
    collector_name: CollectorName | None = None
    note: Annotated[Text, Field(max_length=500)] | None = None

    @field_validator("lines")
    @classmethod
    def validate_product_quantities(cls, lines: list[OrderLineInput]) -> list[OrderLineInput]:
        for product_id, qty in sum_quantities(lines).items():
            if qty > MAX_LINE_QTY:
                raise ValueError(f"total qty {qty} of product {product_id} exceeds {MAX_LINE_QTY}")
        return lines


class OrderChanges(TypedDict, total=False):
    """Only the fields that are sent change."""

    collector_name: CollectorName | None


class OrderLineProduct(ResponseModel):
    """The product as it is now. The line holds its name and price at checkout."""

    sku: str
    thumbnail_url: str | None
    width_cm: float | None
    depth_cm: float | None
    height_cm: float | None


class OrderLine(ResponseModel):
    product_id: UUID
    name_snapshot: str
    unit_price_pesewas: int
    qty: int
    product: OrderLineProduct


class OrderEvent(ResponseModel):
    status: OrderStatus
    at: datetime
    message: str | None


class OrderBase(ResponseModel):
    """The fields that both the customer and staff see."""

    id: UUID
    number: str
    profile_id: str | None
    showroom_id: UUID
    status: OrderStatus
    collector_name: str | None
    note: str | None
    subtotal_pesewas: int
    collect_by: date | None
    is_overdue: bool
    created_at: datetime
    updated_at: datetime
    showroom: Showroom
    lines: list[OrderLine]


class Order(OrderBase):
    """`collect_by` is null until the order is ready for collection."""

    collection_code: str
    events: list[OrderEvent]


class OrderPage(PageResponse[Order]):
    pass
