from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dzifa.catalog.models import Availability
from dzifa.media.urls import get_thumbnail_url
from dzifa.pagination import PageQuery, PageResponse
from dzifa.schemas import MAX_PRICE_PESEWAS, ResponseModel, Text

PriceBound = Annotated[int, Field(ge=0, le=MAX_PRICE_PESEWAS)]
DimensionBound = Annotated[float, Field(gt=0, le=10_000)]


class Category(ResponseModel):
    id: UUID
    name: str
    slug: str
    sort: int
    image_url: str | None
    thumbnail_url: str | None
    active: bool


class Product(ResponseModel):
    id: UUID
    sku: str
    category_id: UUID
    name: str
    description: str
    price_pesewas: int
    stock_qty: int
    availability: Availability
    width_cm: float | None
    depth_cm: float | None
    height_cm: float | None
    materials: str | None
    tags: list[str]
    image_urls: list[str]
    thumbnail_url: str | None
    active: bool
    created_at: datetime
    updated_at: datetime


class ProductPage(PageResponse[Product]):
    corrected_query: str | None = Field(
        default=None, description="The words that were searched, if `q` was misspelled."
    )
    is_partial_match: bool = Field(
        default=False, description="No product has every word of `q`; these are the closest."
    )


class ProductSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"


class ProductQuery(PageQuery):
    """A `max_*_cm` filter excludes the products for which that dimension is unknown."""

    category: Annotated[Text, Field(max_length=200)] | None = None
    q: Annotated[Text, Field(max_length=200)] | None = None
    sort: ProductSort | None = None
    ids: list[UUID] = Field(default=[], max_length=100)
    in_stock: bool = False
    min_price_pesewas: PriceBound | None = None
    max_price_pesewas: PriceBound | None = None
    max_width_cm: DimensionBound | None = None
    max_depth_cm: DimensionBound | None = None
    max_height_cm: DimensionBound | None = None


class BundleSummary(ResponseModel):
    id: UUID
    title: str
    room_type: str
    cover_url: str | None
    thumbnail_url: str | None = Field(
        default_factory=lambda fields: get_thumbnail_url(fields["cover_url"])
    )


class BundleItem(ResponseModel):
    """An inactive product stays listed, so that the app can name it as skipped."""

    product_id: UUID
    qty: int
    line_total_pesewas: int
    product: Product


class BundleListing(BundleSummary):
    description: str
    active: bool
    item_count: int
    total_pesewas: int


class Bundle(BundleListing):
    items: list[BundleItem]


class ProductDetail(Product):
    bundles: list[BundleSummary]


class Showroom(ResponseModel):
    id: UUID
    name: str
    area: str
    address_line: str
    hours: str
    phone: str | None
    active: bool
