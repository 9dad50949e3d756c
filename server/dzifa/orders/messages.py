"""What customers and staff are told about an order."""

from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.accounts.models import Profile
from dzifa.config import Settings
from dzifa.formatting import format_day
from dzifa.money import format_cedis
from dzifa.notifications import service as notifications
from dzifa.notifications.models import NotificationKind, SubjectType
from dzifa.notifications.schemas import OrderUpdatedMessage
from dzifa.orders.models import Order, OrderEvent, OrderStatus

KINDS_BY_STATUS = {
    OrderStatus.CONFIRMED: NotificationKind.ORDER_CONFIRMED,
    OrderStatus.READY_FOR_COLLECTION: NotificationKind.ORDER_READY,
    OrderStatus.COLLECTED: NotificationKind.ORDER_COLLECTED,
    OrderStatus.CANCELLED: NotificationKind.ORDER_CANCELLED,
}
# A title and a body. Text that staff wrote comes last, because an SMS is cut at 160 characters.
TEMPLATES_BY_KIND = {
    NotificationKind.ORDER_CONFIRMED: (
        "Order confirmed",
        "We are getting order {number} ready.",
    ),
    NotificationKind.ORDER_READY: (
        "Ready for collection",
        "Order {number} is ready for collection. Please collect it {deadline} at {showroom}.",
    ),
    NotificationKind.ORDER_COLLECTED: (
        "Order collected",
        "Order {number} was collected. Thank you for shopping with us.",
    ),
    NotificationKind.ORDER_CANCELLED: (
        "Order cancelled",
        "Order {number} was cancelled.",
    ),
    NotificationKind.COLLECTION_REMINDER: (
        "Your order is waiting",
        "Order {number} is still waiting for you. Please collect it {deadline} at {showroom}.",
    ),
}


def format_deadline(order: Order) -> str:
    """After an outage, a reminder can be created when `collect_by` has already passed."""
    if order.collect_by is None or order.is_overdue:
        return "as soon as you can"
    return f"by {format_day(order.collect_by)}"


def build_content(
    order: Order, *, kind: NotificationKind, staff_message: str | None = None
) -> notifications.NotificationContent:
    title, body_template = TEMPLATES_BY_KIND[kind]
    body = body_template.format(
        number=order.number,
        showroom=order.showroom.name,
        deadline=format_deadline(order),
    )
    return notifications.NotificationContent(
        kind=kind,
        title=title,
        body=f"{body} {staff_message}" if staff_message else body,
        subject_type=SubjectType.ORDER,
        subject_id=order.id,
    )


async def publish_order_update(session: AsyncSession, *, profile_id: str, order: Order) -> None:
    message = OrderUpdatedMessage(order_id=order.id)
    await notifications.publish_update(session, profile_id=profile_id, message=message)


async def notify_status_change(
    session: AsyncSession, *, profile: Profile, order: Order, event: OrderEvent
) -> None:
    # A retried "ready for collection" must not arrive after "cancelled".
    await notifications.cancel_retries(session, profile_id=profile.id, subject_id=order.id)
    content = build_content(order, kind=KINDS_BY_STATUS[event.status], staff_message=event.message)
    notifications.notify_customer(session, profile=profile, content=content)
    # A push cannot wake a closed app, so the changes that decide a trip also go by SMS.
    is_cancelled_by_staff = event.status is OrderStatus.CANCELLED and event.staff_member is not None
    if event.status is OrderStatus.READY_FOR_COLLECTION or is_cancelled_by_staff:
        notifications.enqueue_sms(session, profile=profile, subject_id=order.id, text=content.body)
    await publish_order_update(session, profile_id=profile.id, order=order)


def enqueue_reminder(session: AsyncSession, *, profile: Profile, order: Order) -> None:
    content = build_content(order, kind=NotificationKind.COLLECTION_REMINDER)
    notifications.notify_customer(session, profile=profile, content=content)
    notifications.enqueue_sms(session, profile=profile, subject_id=order.id, text=content.body)


def enqueue_new_order_mail(
    session: AsyncSession, settings: Settings, *, profile: Profile, order: Order
) -> None:
    item_lines = [
        f"{line.qty} × {line.name_snapshot} ({line.product.sku}) "
        f"at {format_cedis(line.unit_price_pesewas)}"
        for line in order.lines
    ]
    text_lines = [
        f"Showroom: {order.showroom.name}",
        f"Collector: {order.collector_name or 'The customer'}",
        f"Note: {order.note or 'None'}",
        "",
        *item_lines,
        "",
        f"To pay at collection: {format_cedis(order.subtotal_pesewas)}",
    ]
    subject = f"New order {order.number} for {order.showroom.name}"
    notifications.enqueue_staff_mail(
        session, settings, profile=profile, subject=subject, text="\n".join(text_lines)
    )
