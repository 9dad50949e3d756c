from datetime import UTC, date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dzifa.accounts.models import Profile
from dzifa.catalog.models import Product, Showroom
from dzifa.models import (
    Base,
    PesewasColumn,
    Timestamp,
    UuidKey,
    create_enum_type,
    create_trigram_index,
)
from dzifa.staff.models import StaffMember


class OrderStatus(StrEnum):
    SUBMITTED = "submitted"
    CONFIRMED = "confirmed"
    READY_FOR_COLLECTION = "ready_for_collection"
    COLLECTED = "collected"
    CANCELLED = "cancelled"


NEXT_STATUSES = {
    OrderStatus.SUBMITTED: OrderStatus.CONFIRMED,
    OrderStatus.CONFIRMED: OrderStatus.READY_FOR_COLLECTION,
    OrderStatus.READY_FOR_COLLECTION: OrderStatus.COLLECTED,
}
OPEN_STATUSES = tuple(NEXT_STATUSES)


class OrderLine(Base):
    __tablename__ = "order_lines"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty_positive"),
        CheckConstraint("unit_price_pesewas >= 0", name="price_not_negative"),
    )

    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id"), primary_key=True, index=True
    )
    position: Mapped[int] = mapped_column(server_default="0")
    name_snapshot: Mapped[str]
    unit_price_pesewas: Mapped[PesewasColumn]
    qty: Mapped[int]

    product: Mapped[Product] = relationship(lazy="raise")


class OrderEvent(Base):
    __tablename__ = "order_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"), index=True)
    status: Mapped[OrderStatus] = mapped_column(create_enum_type(OrderStatus))
    at: Mapped[Timestamp]
    message: Mapped[str | None]
    # Null when the customer made the change.
    staff_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    # Whether staff entered the collection code. Null unless status is COLLECTED.
    is_code_verified: Mapped[bool | None]

    staff_member: Mapped[StaffMember | None] = relationship(lazy="raise")


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("subtotal_pesewas >= 0", name="subtotal_not_negative"),
        UniqueConstraint("profile_id", "idempotency_key"),
        Index(None, "profile_id", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "showroom_id", "status", "created_at", "id"),
        Index("ix_orders_last_digits", text('"right"(number, 4)')),
        create_trigram_index("collector_name"),
    )

    id: Mapped[UuidKey]
    number: Mapped[str] = mapped_column(unique=True)
    profile_id: Mapped[str | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    showroom_id: Mapped[UUID] = mapped_column(ForeignKey("showrooms.id"))
    status: Mapped[OrderStatus] = mapped_column(
        create_enum_type(OrderStatus), server_default=OrderStatus.SUBMITTED.value
    )
    collector_name: Mapped[str | None]
    note: Mapped[str | None]
    subtotal_pesewas: Mapped[PesewasColumn]
    idempotency_key: Mapped[str | None]
    # Only the customer may see it: keep it out of staff responses, messages and logs.
    collection_code: Mapped[str] = mapped_column(
        server_default=text("generate_collection_code()"), index=True
    )
    # The last day to collect. It is set when the order becomes READY_FOR_COLLECTION.
    collect_by: Mapped[date | None]
    reminded_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]

    customer: Mapped[Profile | None] = relationship(lazy="raise")
    showroom: Mapped[Showroom] = relationship(lazy="raise")
    lines: Mapped[list[OrderLine]] = relationship(lazy="raise", order_by=OrderLine.position)
    events: Mapped[list[OrderEvent]] = relationship(lazy="raise", order_by=OrderEvent.id)

    @property
    def next_status(self) -> OrderStatus | None:
        return NEXT_STATUSES.get(self.status)

    @property
    def is_overdue(self) -> bool:
        if self.status is not OrderStatus.READY_FOR_COLLECTION or self.collect_by is None:
            return False
        return self.collect_by < datetime.now(UTC).date()


class OrderCounter(Base):
    """The number of orders submitted on one day."""

    __tablename__ = "order_counters"

    day: Mapped[date] = mapped_column(primary_key=True)
    order_count: Mapped[int]
