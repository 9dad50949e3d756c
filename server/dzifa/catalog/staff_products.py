"""Product administration. Inactive products are included."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog import search
from dzifa.catalog.categories import check_category_active
from dzifa.catalog.editing import assign_fields, lock_catalog
from dzifa.catalog.models import NORMALIZED_SKU, Category, Product
from dzifa.catalog.product_lists import KEYSETS_BY_SORT
from dzifa.catalog.schemas import ProductSort
from dzifa.catalog.service import lock_products
from dzifa.catalog.staff_schemas import ProductChanges, ProductInput, StaffProductQuery
from dzifa.errors import InvalidInputError, NotFoundError
from dzifa.models import TRIGRAM_LENGTH
from dzifa.pagination import Page, fetch_page, fetch_search_page

NEWEST_FIRST = KEYSETS_BY_SORT[ProductSort.NEWEST]


def build_search_condition(search_text: str) -> ColumnElement[bool]:
    has_sku = (
        Product.sku.icontains(search_text, autoescape=True)
        if len(search_text) >= TRIGRAM_LENGTH
        else func.lower(search_text) == NORMALIZED_SKU
    )
    return or_(has_sku, search.build_match_condition(search_text))


async def list_all_products(session: AsyncSession, *, query: StaffProductQuery) -> Page[Product]:
    statement = select(Product)
    if query.category_id:
        statement = statement.where(Product.category_id == query.category_id)
    if query.active is not None:
        statement = statement.where(Product.active == query.active)
    if not query.q:
        return await fetch_page(session, statement, keyset=NEWEST_FIRST, query=query)
    condition = build_search_condition(query.q)
    return await fetch_search_page(
        session, statement, condition=condition, keyset=NEWEST_FIRST, query=query
    )


async def get_product(session: AsyncSession, *, product_id: UUID) -> Product:
    product = await session.get(Product, product_id)
    if product is None:
        raise NotFoundError("Product", product_id)
    return product


async def lock_product(session: AsyncSession, *, product_id: UUID) -> Product:
    products = await lock_products(session, product_ids=[product_id])
    if product_id not in products:
        raise NotFoundError("Product", product_id)
    return products[product_id]


async def create_product(session: AsyncSession, *, product_input: ProductInput) -> Product:
    await lock_catalog(session)
    if product_input.sku:
        await check_sku_unused(session, product_input.sku, product_id=None)
    await check_category(session, product_input.category_id, is_active=product_input.active)
    product = Product(**product_input.model_dump(exclude_none=True))
    session.add(product)
    await session.flush()
    return product


async def update_product(
    session: AsyncSession, *, product_id: UUID, changes: ProductChanges
) -> Product:
    await lock_catalog(session)
    product = await lock_product(session, product_id=product_id)
    if "sku" in changes:
        await check_sku_unused(session, changes["sku"], product_id=product_id)
    if "category_id" in changes or "active" in changes:
        category_id = changes.get("category_id", product.category_id)
        await check_category(session, category_id, is_active=changes.get("active", product.active))
    assign_fields(product, changes)
    await session.flush()
    return product


async def check_sku_unused(session: AsyncSession, sku: str, *, product_id: UUID | None) -> None:
    owner = await session.scalar(select(Product).where(func.lower(sku) == NORMALIZED_SKU))
    if owner and owner.id != product_id:
        raise InvalidInputError({"sku": f'"{owner.name}" already has the SKU {owner.sku}.'})


async def check_category(session: AsyncSession, category_id: UUID, *, is_active: bool) -> None:
    category = await session.get(Category, category_id, populate_existing=True)
    if category is None:
        raise InvalidInputError({"category_id": f"Category {category_id} does not exist."})
    if is_active:
        check_category_active(category, field="category_id")
