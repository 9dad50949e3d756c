"""Notifications that a favourite is back in stock or cheaper."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Exists, Text, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import Profile
from dzifa.catalog.models import Product
from dzifa.favourites.models import Favourite, ProductChange
from dzifa.formatting import truncate_text
from dzifa.money import format_cedis
from dzifa.notifications.models import NotificationKind, SubjectType
from dzifa.notifications.service import NotificationContent, notify_customer
from dzifa.orders.models import Order, OrderLine, OrderStatus

MAX_PRODUCT_NAME_LENGTH = 80
# Requests get the event loop between batches.
PROFILE_BATCH_SIZE = 200
# A restock this soon after a cancellation is attributed to that cancellation.
CANCELLATION_WINDOW = timedelta(minutes=1)


class FavouriteChange(NamedTuple):
    product_id: UUID
    product_name: str
    price_pesewas: int
    old_price_pesewas: int
    was_available: bool


def build_own_cancellation_condition() -> Exists:
    """Return the condition that the customer's order for a favourite was just cancelled."""
    return (
        select(Order.id)
        .join(Order.lines)
        .where(
            Order.profile_id == Favourite.profile_id,
            OrderLine.product_id == Favourite.product_id,
            Order.status == OrderStatus.CANCELLED,
            Order.updated_at > func.now() - CANCELLATION_WINDOW,
        )
        .exists()
    )


async def consume_changes(session: AsyncSession) -> dict[str, list[FavouriteChange]]:
    """Delete every ProductChange, and return the changes that merit an alert by profile id.

    One statement sees either all or none of the changes of an import. The restock from a
    cancelled order is omitted for the customer of that order.
    """
    deleted_changes = delete(ProductChange).returning(*ProductChange.__table__.columns).cte()
    rows = await session.execute(
        select(
            Favourite.profile_id,
            Product.id,
            Product.name,
            Product.price_pesewas,
            deleted_changes.c.old_price_pesewas,
            deleted_changes.c.was_available,
        )
        .join_from(Favourite, Product)
        .join(deleted_changes, deleted_changes.c.product_id == Product.id)
        .where(Product.active, Product.stock_qty > 0)
        .where(Favourite.created_at < deleted_changes.c.changed_at)
        .where(deleted_changes.c.was_available | ~build_own_cancellation_condition())
        # Keep the earliest change of each favourite, so that a reverted edit makes no alert.
        .ext(distinct_on(Favourite.profile_id, Product.id))
        .order_by(Favourite.profile_id, Product.id, deleted_changes.c.id)
    )
    changes_by_profile_id = defaultdict(list)
    for row in rows:
        change = FavouriteChange(*row[1:])
        if not change.was_available or change.price_pesewas < change.old_price_pesewas:
            changes_by_profile_id[row.profile_id].append(change)
    return changes_by_profile_id


def build_content(changes: Sequence[FavouriteChange]) -> NotificationContent:
    change = changes[0]
    name = truncate_text(change.product_name, max_length=MAX_PRODUCT_NAME_LENGTH)
    if len(changes) > 1:
        states = {"cheaper" if change.was_available else "back in stock" for change in changes}
        return NotificationContent(
            kind=NotificationKind.FAVOURITES_UPDATED,
            title=f"{len(changes)} favourites are {' or '.join(sorted(states))}",
            body=f"Take a look at {name} and {len(changes) - 1} more.",
            subject_type=SubjectType.FAVOURITES,
            subject_id=None,
        )
    price = format_cedis(change.price_pesewas)
    if change.was_available:
        kind, title = NotificationKind.PRICE_DROP, "A favourite is cheaper"
        body = f"{name} is now {price}, down from {format_cedis(change.old_price_pesewas)}."
    else:
        kind, title = NotificationKind.BACK_IN_STOCK, "A favourite is back in stock"
        body = f"{name} is available again at {price}."
    return NotificationContent(kind, title, body, SubjectType.PRODUCT, change.product_id)


async def create_favourite_alerts(session: AsyncSession) -> None:
    """Make one notification for each customer from all the pending product changes."""
    if await session.scalar(select(ProductChange.id).limit(1)) is None:
        return
    # Two processes could otherwise each delete a part of one import's changes.
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext("alerts")))):
        return

    changes_by_profile_id = await consume_changes(session)
    profiles = await session.scalars(
        select(Profile)
        .where(Profile.id == any_(literal(list(changes_by_profile_id), ARRAY(Text))))
        .order_by(Profile.id)
        # FOR KEY SHARE delays the deletion of these accounts, but not their checkouts.
        .with_for_update(read=True, key_share=True)
    )
    for batch in profiles.partitions(PROFILE_BATCH_SIZE):
        for profile in batch:
            content = build_content(changes_by_profile_id[profile.id])
            notify_customer(session, profile=profile, content=content)
        await session.flush()
