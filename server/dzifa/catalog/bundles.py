"""Room bundles."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from dzifa.catalog.editing import assign_fields, check_products_exist, lock_catalog
from dzifa.catalog.models import Bundle, BundleItem
from dzifa.catalog.staff_schemas import BundleChanges, BundleInput, BundleItemInput
from dzifa.errors import InvalidInputError, NotFoundError


def select_bundles() -> Select[Bundle]:
    """Select bundles with their items and products, newest first."""
    return (
        select(Bundle)
        .options(selectinload(Bundle.items).joinedload(BundleItem.product, innerjoin=True))
        .order_by(Bundle.created_at.desc(), Bundle.id)
    )


async def list_active_bundles(session: AsyncSession) -> Sequence[Bundle]:
    return (await session.scalars(select_bundles().where(Bundle.active))).all()


async def list_all_bundles(session: AsyncSession) -> Sequence[Bundle]:
    return (await session.scalars(select_bundles())).all()


async def get_bundle(session: AsyncSession, *, bundle_id: UUID) -> Bundle:
    statement = select_bundles().where(Bundle.id == bundle_id)
    bundle = await session.scalar(statement.execution_options(populate_existing=True))
    if bundle is None:
        raise NotFoundError("Bundle", bundle_id)
    return bundle


async def get_active_bundle(session: AsyncSession, *, bundle_id: UUID) -> Bundle:
    bundle = await get_bundle(session, bundle_id=bundle_id)
    if not bundle.active:
        raise NotFoundError("Bundle", bundle_id)
    return bundle


async def create_bundle(session: AsyncSession, *, bundle_input: BundleInput) -> Bundle:
    check_item_count(len(bundle_input.items), is_active=bundle_input.active)
    items = await build_items(session, bundle_input.items)
    bundle = Bundle(**bundle_input.model_dump(exclude={"items"}), items=items)
    return await save_bundle(session, bundle)


async def update_bundle(
    session: AsyncSession, *, bundle_id: UUID, changes: BundleChanges
) -> Bundle:
    await lock_catalog(session)
    bundle = await get_bundle(session, bundle_id=bundle_id)
    is_active = changes.get("active", bundle.active)
    check_item_count(len(changes.get("items", bundle.items)), is_active=is_active)
    values = dict(changes)
    if "items" in changes:
        values["items"] = await build_items(session, changes["items"])
    assign_fields(bundle, values)
    return await save_bundle(session, bundle)


async def build_items(session: AsyncSession, items: list[BundleItemInput]) -> list[BundleItem]:
    ids_by_field = {
        f"items.{index}.product_id": item.product_id for index, item in enumerate(items)
    }
    await check_products_exist(session, ids_by_field=ids_by_field)
    return [BundleItem(**item.model_dump(), position=index) for index, item in enumerate(items)]


def check_item_count(item_count: int, *, is_active: bool) -> None:
    if is_active and item_count == 0:
        raise InvalidInputError({"items": "An active bundle needs at least one product."})


async def save_bundle(session: AsyncSession, bundle: Bundle) -> Bundle:
    """Flush `bundle`, and return it with its products loaded."""
    session.add(bundle)
    await session.flush()
    return await get_bundle(session, bundle_id=bundle.id)
