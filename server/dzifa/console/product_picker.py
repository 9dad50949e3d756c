"""Fields that hold a list of products chosen by search, and the search that feeds them."""

from collections.abc import Mapping
from contextlib import suppress
from typing import Any, ClassVar, Literal
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData
from wtforms import Field

from dzifa.catalog.models import Product
from dzifa.catalog.staff_products import list_all_products
from dzifa.catalog.staff_schemas import StaffProductQuery
from dzifa.decimals import parse_decimal
from dzifa.inventory.cell_values import parse_count
from dzifa.pages.responses import render_page
from dzifa.pages.routing import create_page_router
from dzifa.validation import validate_input
from dzifa.web.dependencies import ReadSession

MAX_RESULT_COUNT = 8

router = create_page_router()


class ProductRowsField(Field):  # type: ignore[misc]
    """One row of inputs per product. Each row posts NAME-COLUMN for every entry of `columns`.

    `rows` holds the text of the inputs, and `data` the values for the schema.
    """

    columns: ClassVar[tuple[str, ...]] = ("product_id",)
    products_by_id: Mapping[str, Product]

    def format_row(self, item: Any) -> dict[str, str]:
        return {"product_id": str(item)}

    def parse_row(self, row: dict[str, str]) -> object:
        return row["product_id"]

    def process(self, formdata: FormData | None, data: Any = None, **options: Any) -> None:
        if formdata is None:
            self.rows = [self.format_row(item) for item in data or []]
        else:
            texts = [map(str, formdata.getlist(f"{self.name}-{name}")) for name in self.columns]
            self.rows = [
                dict(zip(self.columns, row, strict=True)) for row in zip(*texts, strict=False)
            ]
        self.raw_data = [row["product_id"] for row in self.rows]
        self.data = [self.parse_row(row) for row in self.rows]

    async def load_products(self, session: AsyncSession) -> None:
        """Call this before rendering the field."""
        product_ids = validate_input(list[UUID], self.raw_data)
        products = await session.scalars(select(Product).where(Product.id.in_(product_ids)))
        self.products_by_id = {str(product.id): product for product in products}


class ProductQuantitiesField(ProductRowsField):
    columns = ("product_id", "qty")

    def format_row(self, item: Any) -> dict[str, str]:
        return {"product_id": str(item.product_id), "qty": str(item.qty)}

    def parse_row(self, row: dict[str, str]) -> object:
        """Text that is not a number stays text, so that the schema reports it for this row."""
        with suppress(ValueError):
            return row | {"qty": parse_count(row["qty"].strip())}
        return row


class PhotoTagsField(ProductRowsField):
    """The inputs hold percentages of the photo's size, and `data` holds fractions."""

    columns = ("product_id", "x", "y")

    def format_row(self, item: Any) -> dict[str, str]:
        percentages = {axis: f"{round(getattr(item, axis) * 100, 2):g}" for axis in ("x", "y")}
        return {"product_id": str(item.product_id), **percentages}

    def parse_row(self, row: dict[str, str]) -> object:
        with suppress(ValueError):
            return row | {
                axis: float(parse_decimal(row[axis].strip()) / 100) for axis in ("x", "y")
            }
        return row


@router.get("/product-search")
async def search_products(
    request: Request,
    q: str,
    field_name: Literal["items", "product_ids", "tags"],
    session: ReadSession,
) -> Response:
    """Return an HTML fragment in which each result holds the row to add to the field."""
    query = validate_input(StaffProductQuery, {"q": q, "active": True, "limit": MAX_RESULT_COUNT})
    page = await list_all_products(session, query=query)
    return render_page(request, "console/product_search.html", page=page, field_name=field_name)
