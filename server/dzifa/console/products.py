from typing import ClassVar
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import BooleanField, RadioField, SelectField, StringField
from wtforms.validators import InputRequired

from dzifa.catalog import staff_products
from dzifa.catalog.categories import list_all_categories
from dzifa.catalog.models import Product
from dzifa.catalog.staff_schemas import ProductChanges, ProductInput, StaffProductQuery
from dzifa.console import fields
from dzifa.inventory import stock
from dzifa.inventory.schemas import StockAdjustment
from dzifa.pages.csrf import PostedForm
from dzifa.pages.forms import PageForm, open_form_transaction
from dzifa.pages.responses import build_redirect, render_form, render_page
from dzifa.pages.routing import FORM_METHODS, create_page_router
from dzifa.validation import validate_input
from dzifa.web.dependencies import AppDatabase, ReadSession

router = create_page_router("/products")


class ProductForm(PageForm):
    name = StringField("Name")
    category_id = SelectField("Category", validate_choice=False)
    price_pesewas = fields.CedisField("Price (GHS)")
    sku = StringField("SKU")
    description = fields.MultilineField("Description (optional)")
    width_cm = fields.CentimetresField("Width (cm)")
    depth_cm = fields.CentimetresField("Depth (cm)")
    height_cm = fields.CentimetresField("Height (cm)")
    materials = StringField("Materials (optional)")
    tags = fields.TagsField("Tags (optional)", description="Search words, separated by commas.")
    image_urls = fields.MediaListField("Photos")
    active = BooleanField("Show in the app", default=True)

    async def load_categories(self, session: AsyncSession) -> None:
        choices = [(str(item.id), item.name) for item in await list_all_categories(session)]
        self.category_id.choices = [("", "Choose a category"), *choices]


class NewProductForm(ProductForm):
    sku = StringField("SKU (optional)", description="Left blank, one is made for you.")
    stock_qty = fields.CountField("Units in stock", default=0)


class StockForm(PageForm):
    """Takes a direction and an unsigned number, because a phone's number pad has no minus key."""

    field_aliases: ClassVar = {"delta_qty": "qty", "on_hand_qty": "qty"}

    operation = RadioField(
        "What happened",
        [InputRequired("Choose one.")],
        choices=[
            ("remove", "Sold in the shop, or damaged"),
            ("add", "Received or returned"),
            ("count", "Counted everything on hand"),
        ],
    )
    qty = fields.CountField("Units")

    def parse_adjustment(self) -> StockAdjustment:
        name = "on_hand_qty" if self.operation.data == "count" else "delta_qty"
        sign = -1 if self.operation.data == "remove" else 1
        # The schema would read None as an omitted field, and report it for no field.
        value = "" if self.qty.data is None else sign * self.qty.data
        return self.parse_values(StockAdjustment, {name: value})


async def render_product(
    request: Request,
    session: AsyncSession,
    product: Product,
    form: ProductForm,
    stock_form: StockForm,
) -> Response:
    await form.load_categories(session)
    return render_page(
        request,
        "console/product.html",
        status_code=max(form.status_code, stock_form.status_code),
        title=product.name,
        form=form,
        stock_form=stock_form,
        stock_level=await stock.get_stock_level(session, product_id=product.id),
    )


@router.get("")
async def list_products(request: Request, session: ReadSession) -> Response:
    filters = {name: value for name, value in request.query_params.items() if value}
    query = validate_input(StaffProductQuery, filters)
    return render_page(
        request,
        "console/product_list.html",
        query=query,
        page=await staff_products.list_all_products(session, query=query),
        categories_by_id={item.id: item for item in await list_all_categories(session)},
    )


@router.api_route("/new", methods=FORM_METHODS)
async def create_product(
    request: Request, form_data: PostedForm, session: ReadSession, database: AppDatabase
) -> Response:
    form = NewProductForm(form_data)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            product_input = form.parse_input(ProductInput)
            product = await staff_products.create_product(
                write_session, product_input=product_input
            )
            return build_redirect(request, f"/console/products/{product.id}", "Product added.")
    await form.load_categories(session)
    return render_form(request, "console/product.html", form, title="New product", stock_level=None)


@router.api_route("/{product_id}", methods=FORM_METHODS)
async def edit_product(
    request: Request,
    product_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    product = await staff_products.get_product(session, product_id=product_id)
    form = ProductForm(form_data, obj=product)
    if form_data:
        async with open_form_transaction(database, form) as write_session:
            changes = form.parse_changes(ProductChanges)
            await staff_products.update_product(
                write_session, product_id=product_id, changes=changes
            )
            return build_redirect(request, request.url.path, "Product saved.")
    return await render_product(request, session, product, form, StockForm())


@router.post("/{product_id}/stock")
async def adjust_stock(
    request: Request,
    product_id: UUID,
    form_data: PostedForm,
    session: ReadSession,
    database: AppDatabase,
) -> Response:
    stock_form = StockForm(form_data)
    async with open_form_transaction(database, stock_form) as write_session:
        adjustment = stock_form.parse_adjustment()
        await stock.adjust_stock(write_session, product_id=product_id, adjustment=adjustment)
        return build_redirect(request, f"/console/products/{product_id}", "Stock updated.")
    product = await staff_products.get_product(session, product_id=product_id)
    return await render_product(request, session, product, ProductForm(obj=product), stock_form)
