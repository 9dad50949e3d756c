"""Request bodies of the staff catalogue API."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, with_config
from typing_extensions import TypedDict

from dzifa.catalog import fields
from dzifa.catalog.schemas import Product
from dzifa.media.schemas import OptionalImageUrl
from dzifa.pagination import PageQuery, PageResponse
from dzifa.schemas import LineQty, PricePesewas, Text
from dzifa.validation import check_distinct, convert_blank_to_none


# An ignored field, such as stock_qty, would answer 200 for an edit that did not happen.
@with_config(extra="forbid")
class Changes(TypedDict, total=False):
    """Only the fields that are sent change."""

    active: bool


class CategoryInput(BaseModel):
    """By default the slug is derived from the name, and the category is listed last."""

    name: fields.CategoryName
    slug: Annotated[fields.Slug | None, BeforeValidator(convert_blank_to_none)] = None
    sort: fields.SortIndex | None = None
    image_url: OptionalImageUrl = None
    active: bool = True


class CategoryChanges(Changes, total=False):
    name: fields.CategoryName
    slug: fields.Slug
    sort: fields.SortIndex
    image_url: OptionalImageUrl


class ProductInput(BaseModel):
    """By default the SKU is generated."""

    sku: Annotated[fields.Sku | None, BeforeValidator(convert_blank_to_none)] = None
    category_id: UUID
    name: fields.TextLine
    description: fields.Description = ""
    price_pesewas: PricePesewas
    stock_qty: fields.StockQty = 0
    width_cm: fields.Centimetres | None = None
    depth_cm: fields.Centimetres | None = None
    height_cm: fields.Centimetres | None = None
    materials: fields.OptionalTextLine = None
    tags: fields.Tags = []
    image_urls: fields.ImageUrls = []
    active: bool = True


class ProductChanges(Changes, total=False):
    """Stock changes through POST /staff/products/{product_id}/stock."""

    sku: fields.Sku
    category_id: UUID
    name: fields.TextLine
    description: fields.Description
    price_pesewas: PricePesewas
    width_cm: fields.Centimetres | None
    depth_cm: fields.Centimetres | None
    height_cm: fields.Centimetres | None
    materials: fields.OptionalTextLine
    tags: fields.Tags
    image_urls: fields.ImageUrls


class StaffProductQuery(PageQuery):
    """`q` matches 3 or more characters of a SKU, or word prefixes in name, category and tags."""

    q: Annotated[Text, Field(max_length=200)] | None = None
    category_id: UUID | None = None
    active: bool | None = None


class StaffProductPage(PageResponse[Product]):
    pass


class BundleItemInput(BaseModel):
    product_id: UUID
    qty: LineQty = 1


def validate_bundle_items(items: list[BundleItemInput]) -> list[BundleItemInput]:
    message = "List each product once, with its total quantity."
    check_distinct((item.product_id for item in items), message=message)
    return items


BundleItems = Annotated[
    list[BundleItemInput], Field(max_length=50), AfterValidator(validate_bundle_items)
]


class BundleInput(BaseModel):
    """An active bundle needs at least one item."""

    title: fields.Title
    room_type: fields.Title
    description: fields.Description = ""
    cover_url: OptionalImageUrl = None
    items: BundleItems = []
    active: bool = True


class BundleChanges(Changes, total=False):
    """`items` replaces the bundle's items."""

    title: fields.Title
    room_type: fields.Title
    description: fields.Description
    cover_url: OptionalImageUrl
    items: BundleItems


class ShowroomInput(BaseModel):
    name: fields.Title
    area: fields.Title
    address_line: fields.TextLine
    hours: fields.TextLine
    phone: fields.OptionalShowroomPhone = None
    active: bool = True


class ShowroomChanges(Changes, total=False):
    name: fields.Title
    area: fields.Title
    address_line: fields.TextLine
    hours: fields.TextLine
    phone: fields.OptionalShowroomPhone
