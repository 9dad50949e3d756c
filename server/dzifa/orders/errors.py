from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from dzifa.errors import ApiError, ConflictError, ErrorBody
from dzifa.orders.models import OrderStatus


class ProductStock(BaseModel):
    product_id: UUID
    stock_qty: int


class InsufficientStockBody(ErrorBody):
    code: Literal["insufficient_stock"]
    product_ids: list[UUID]
    stock: list[ProductStock]


class InsufficientStockError(ConflictError):
    def __init__(self, stock: list[ProductStock]) -> None:
        super().__init__(
            InsufficientStockBody(
                code="insufficient_stock",
                message="The ordered qty exceeds stock_qty for the products in product_ids.",
                product_ids=[item.product_id for item in stock],
                stock=stock,
            )
        )


class ProductPrice(BaseModel):
    product_id: UUID
    price_pesewas: int


class PriceChangedBody(ErrorBody):
    code: Literal["price_changed"]
    prices: list[ProductPrice]
    subtotal_pesewas: int


class PriceChangedError(ConflictError):
    def __init__(self, prices: list[ProductPrice], subtotal_pesewas: int) -> None:
        super().__init__(
            PriceChangedBody(
                code="price_changed",
                message="unit_price_pesewas or subtotal_pesewas differs from the current prices.",
                prices=prices,
                subtotal_pesewas=subtotal_pesewas,
            )
        )


class TooManySubmittedOrdersBody(ErrorBody):
    code: Literal["too_many_submitted_orders"]
    max_submitted_orders: int


class TooManySubmittedOrdersError(ConflictError):
    def __init__(self, max_submitted_orders: int) -> None:
        super().__init__(
            TooManySubmittedOrdersBody(
                code="too_many_submitted_orders",
                message=f"A customer can have at most {max_submitted_orders} submitted orders.",
                max_submitted_orders=max_submitted_orders,
            )
        )


class ShowroomUnavailableBody(ErrorBody):
    code: Literal["showroom_unavailable"]


class ShowroomUnavailableError(ConflictError):
    def __init__(self, showroom_id: UUID) -> None:
        message = f"showroom_id {showroom_id} is not an active showroom."
        super().__init__(ShowroomUnavailableBody(code="showroom_unavailable", message=message))


CheckoutConflictBody = (
    InsufficientStockBody | PriceChangedBody | TooManySubmittedOrdersBody | ShowroomUnavailableBody
)


class OrderClosedBody(ErrorBody):
    code: Literal["order_closed"]


class OrderClosedError(ConflictError):
    def __init__(self, status: OrderStatus) -> None:
        message = f"An order in status {status} cannot change."
        super().__init__(OrderClosedBody(code="order_closed", message=message))


class CollectionCodeIncorrectError(ApiError):
    def __init__(self) -> None:
        message = "collection_code does not match this order."
        super().__init__(ErrorBody(code="collection_code_incorrect", message=message))
