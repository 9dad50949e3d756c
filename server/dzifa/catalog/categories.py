"""Category administration.

An inactive category has no active products, so product queries need not join categories.
"""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.editing import assign_fields, lock_catalog
from dzifa.catalog.models import Category, Product
from dzifa.catalog.slugs import build_slug
from dzifa.catalog.staff_schemas import CategoryChanges, CategoryInput
from dzifa.errors import InvalidInputError, NotFoundError


async def list_all_categories(session: AsyncSession) -> Sequence[Category]:
    return (await session.scalars(select(Category).order_by(Category.sort, Category.name))).all()


async def get_category(session: AsyncSession, *, category_id: UUID) -> Category:
    category = await session.get(Category, category_id, populate_existing=True)
    if category is None:
        raise NotFoundError("Category", category_id)
    return category


async def create_category(session: AsyncSession, *, category_input: CategoryInput) -> Category:
    await lock_catalog(session)
    others = await list_all_categories(session)
    defaults = {"slug": build_slug(category_input.name), "sort": get_next_sort_index(others)}
    category = Category(**defaults | category_input.model_dump(exclude_none=True))
    check_name_unused(category.name, others)
    check_slug_unused(category.slug, others)
    session.add(category)
    await session.flush()
    return category


async def update_category(
    session: AsyncSession, *, category_id: UUID, changes: CategoryChanges
) -> Category:
    await lock_catalog(session)
    category = await get_category(session, category_id=category_id)
    others = [other for other in await list_all_categories(session) if other is not category]
    if "name" in changes:
        check_name_unused(changes["name"], others)
    if "slug" in changes:
        check_slug_unused(changes["slug"], others)
    if changes.get("active") is False:
        await check_no_active_products(session, category)
    assign_fields(category, changes)
    return category


def get_next_sort_index(categories: Iterable[Category]) -> int:
    return max((category.sort for category in categories), default=0) + 1


def check_name_unused(name: str, others: Iterable[Category]) -> None:
    """Names that differ only in case, accents or punctuation are one name to an import."""
    for other in others:
        if build_slug(other.name) == build_slug(name):
            raise InvalidInputError({"name": f'There is already a category "{other.name}".'})


def check_slug_unused(slug: str, others: Iterable[Category]) -> None:
    for other in others:
        if other.slug == slug:
            raise InvalidInputError({"slug": f'The category "{other.name}" has the slug {slug}.'})


async def check_no_active_products(session: AsyncSession, category: Category) -> None:
    statement = select(func.count()).where(Product.category_id == category.id, Product.active)
    if product_count := await session.scalar(statement):
        message = f"Move or deactivate this category's active products ({product_count:,}) first."
        raise InvalidInputError({"active": message})


def check_category_active(category: Category, *, field: str) -> None:
    """Raise InvalidInputError for `field` unless `category` can hold an active product."""
    if not category.active:
        message = f'The category "{category.name}" is inactive. Activate it or choose another.'
        raise InvalidInputError({field: message})
