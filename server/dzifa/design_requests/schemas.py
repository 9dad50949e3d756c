from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field
from typing_extensions import TypedDict

from dzifa.accounts.schemas import CustomerContact
from dzifa.catalog.schemas import BundleItem
from dzifa.design_requests.models import (
    MAX_BUDGET_PESEWAS,
    MIN_BUDGET_PESEWAS,
    DesignRequestStatus,
    DesignStyle,
)
from dzifa.pagination import PageQuery, PageResponse
from dzifa.schemas import LineQty, ResponseModel, Text

MAX_REPLY_LENGTH = 4000
MAX_ITEM_COUNT = 30

ShortText = Annotated[Text, Field(min_length=1, max_length=100)]


class DesignRequestInput(BaseModel):
    room_type: ShortText
    room_size: ShortText
    style: DesignStyle
    budget_pesewas: int = Field(strict=True, ge=MIN_BUDGET_PESEWAS, le=MAX_BUDGET_PESEWAS)
    notes: Annotated[Text, Field(max_length=1000)] = ""
    contact_time: ShortText


class DesignRequestItem(BundleItem):
    """A product that the designer picked, at its current price and availability."""


class DesignRequest(ResponseModel):
    """`total_pesewas` sums the line totals of the items that can be ordered now."""

    id: UUID
    profile_id: str
    room_type: str
    room_size: str
    style: DesignStyle
    budget_pesewas: int
    notes: str
    contact_time: str
    status: DesignRequestStatus
    reply: str | None
    created_at: datetime
    items: list[DesignRequestItem]
    total_pesewas: int


class StaffDesignRequest(DesignRequest):
    customer: CustomerContact


class StaffDesignRequestPage(PageResponse[StaffDesignRequest]):
    pass


class StaffDesignRequestQuery(PageQuery):
    status: DesignRequestStatus | None = None


class DesignRequestItemInput(BaseModel):
    product_id: UUID
    qty: LineQty


class DesignRequestChanges(TypedDict, total=False):
    """Only the fields that are sent change. A new `reply` without `status` sets `answered`."""

    status: DesignRequestStatus
    reply: Annotated[Text, Field(max_length=MAX_REPLY_LENGTH)] | None
    items: Annotated[list[DesignRequestItemInput], Field(max_length=MAX_ITEM_COUNT)]
