"""Account deletion, shared by the API and the web page."""

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import Profile, SignInCode
from dzifa.accounts.service import get_profile, lock_profile
from dzifa.orders.models import Order, OrderEvent
from dzifa.orders.transitions import cancel_submitted_orders
from dzifa.security import lockouts


async def delete_account(session: AsyncSession, *, profile_id: str) -> None:
    """Cancel the submitted orders, anonymise all orders, and delete everything else."""
    phone = (await get_profile(session, profile_id=profile_id)).phone
    # Sign-in takes the same lock, so it cannot start a session on a profile that is being deleted.
    await lockouts.lock_identifier(session, identifier=phone)
    await lock_profile(session, profile_id=profile_id)

    await anonymize_orders(session, profile_id=profile_id)
    await cancel_submitted_orders(session, profile_id=profile_id)
    await session.execute(update(SignInCode).where(SignInCode.phone == phone).values(phone=None))
    await lockouts.clear_failures(session, identifier=phone)
    # Foreign keys clear orders.profile_id and delete the sessions, favourites, design requests,
    # notifications and outbox messages.
    await session.execute(delete(Profile).where(Profile.id == profile_id))


async def anonymize_orders(session: AsyncSession, *, profile_id: str) -> None:
    is_customer_order = Order.profile_id == profile_id
    await session.execute(
        update(Order)
        .where(is_customer_order)
        .values(collector_name=None, note=None, idempotency_key=None)
    )
    order_ids = select(Order.id).where(is_customer_order)
    await session.execute(
        update(OrderEvent).where(OrderEvent.order_id.in_(order_ids)).values(message=None)
    )
