"""Room bundles."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from dzifa.catalog.models import Bundle, BundleItem
from dzifa.errors import NotFoundError


def select_bundles() -> Select[Bundle]:
    """Select bundles with their items and products, newest first."""
    return (
        select(Bundle)
        .options(selectinload(Bundle.items).joinedload(BundleItem.product, innerjoin=True))
        .order_by(Bundle.created_at.desc(), Bundle.id)
    )


async def list_active_bundles(session: AsyncSession) -> Sequence[Bundle]:
    return (await session.scalars(select_bundles().where(Bundle.active))).all()


async def get_active_bundle(session: AsyncSession, *, bundle_id: UUID) -> Bundle:
    bundle = await session.scalar(select_bundles().where(Bundle.id == bundle_id, Bundle.active))
    if bundle is None:
        raise NotFoundError("Bundle", bundle_id)
    return bundle
