"""Bodies of the staff order routes. No response here includes collection_code."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from dzifa.accounts.phone import SEPARATOR_PATTERN
from dzifa.accounts.schemas import CustomerContact
from dzifa.orders.models import OrderStatus
from dzifa.orders.schemas import OrderBase, OrderEvent
from dzifa.pagination import PageQuery, PageResponse
from dzifa.schemas import ResponseModel, Text

MAX_MESSAGE_LENGTH = 500


def normalize_collection_code(text: str) -> str:
    """Return "123456" for "123 456". Raises ValueError unless `text` has exactly six digits."""
    code = SEPARATOR_PATTERN.sub("", text)
    if not (len(code) == 6 and code.isascii() and code.isdigit()):
        raise ValueError("must be 6 digits")
    return code


CollectionCode = Annotated[str, Field(max_length=40), AfterValidator(normalize_collection_code)]


class StaffOrderQuery(PageQuery):
    showroom_id: UUID | None = None
    status: OrderStatus | None = None
    overdue: bool = False
    q: Annotated[Text, Field(max_length=100)] | None = None


class CollectionCodeLookup(BaseModel):
    collection_code: CollectionCode


class OrderStatusChange(BaseModel):
    """The customer sees `message`. For a cancellation it is the reason."""

    status: OrderStatus
    message: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)] | None = None
    collection_code: CollectionCode | None = None


class OrderEventAuthor(ResponseModel):
    id: UUID
    email: str


class StaffOrderEvent(OrderEvent):
    """`staff_member` is null for the customer's actions, `is_code_verified` unless collected."""

    staff_member: OrderEventAuthor | None
    is_code_verified: bool | None


class StaffOrder(OrderBase):
    """`customer` is null after account deletion."""

    customer: CustomerContact | None
    next_status: OrderStatus | None
    events: list[StaffOrderEvent]


class StaffOrderPage(PageResponse[StaffOrder]):
    pass
