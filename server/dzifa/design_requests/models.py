from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dzifa.accounts.models import Profile
from dzifa.catalog.models import ProductItemMixin, sum_available_items
from dzifa.models import Base, PesewasColumn, Timestamp, UuidKey, create_enum_type

# GHS 100 to GHS 1,000,000.
MIN_BUDGET_PESEWAS = 10_000
MAX_BUDGET_PESEWAS = 100_000_000


class DesignStyle(StrEnum):
    MODERN = "modern"
    MINIMALIST = "minimalist"
    AFRICAN_CONTEMPORARY = "African contemporary"
    BOHO = "boho"
    CLASSIC = "classic"
    SCANDINAVIAN = "Scandinavian"
    OTHER = "other"


class DesignRequestStatus(StrEnum):
    """A request moves only forwards through these values, and may skip some."""

    SENT = "sent"
    IN_REVIEW = "in_review"
    ANSWERED = "answered"
    CLOSED = "closed"


class DesignRequestItem(ProductItemMixin, Base):
    """A product that the designer picked."""

    __tablename__ = "design_request_items"
    __table_args__ = (CheckConstraint("qty > 0", name="qty_positive"),)

    design_request_id: Mapped[UUID] = mapped_column(
        ForeignKey("design_requests.id", ondelete="CASCADE"), primary_key=True
    )


class DesignRequest(Base):
    __tablename__ = "design_requests"
    __table_args__ = (
        CheckConstraint(
            f"budget_pesewas BETWEEN {MIN_BUDGET_PESEWAS} AND {MAX_BUDGET_PESEWAS}",
            name="budget_range",
        ),
        UniqueConstraint("profile_id", "idempotency_key"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[UuidKey]
    profile_id: Mapped[str] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    room_type: Mapped[str]
    room_size: Mapped[str]
    style: Mapped[DesignStyle] = mapped_column(create_enum_type(DesignStyle))
    budget_pesewas: Mapped[PesewasColumn]
    notes: Mapped[str] = mapped_column(server_default="")
    contact_time: Mapped[str]
    status: Mapped[DesignRequestStatus] = mapped_column(
        create_enum_type(DesignRequestStatus), server_default=DesignRequestStatus.SENT.value
    )
    reply: Mapped[str | None]
    idempotency_key: Mapped[str | None]
    created_at: Mapped[Timestamp]

    customer: Mapped[Profile] = relationship(lazy="raise")
    items: Mapped[list[DesignRequestItem]] = relationship(
        lazy="raise",
        order_by=(DesignRequestItem.position, DesignRequestItem.product_id),
        cascade="all, delete-orphan",
    )

    @property
    def total_pesewas(self) -> int:
        return sum_available_items(self.items)
