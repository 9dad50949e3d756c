from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dzifa.models import Base, Timestamp, UuidKey, create_enum_type


class NotificationKind(StrEnum):
    ORDER_CONFIRMED = "order_confirmed"
    ORDER_READY = "order_ready"
    ORDER_COLLECTED = "order_collected"
    ORDER_CANCELLED = "order_cancelled"
    COLLECTION_REMINDER = "collection_reminder"
    DESIGN_REQUEST_ANSWERED = "design_request_answered"
    BACK_IN_STOCK = "back_in_stock"
    PRICE_DROP = "price_drop"
    FAVOURITES_UPDATED = "favourites_updated"


class SubjectType(StrEnum):
    ORDER = "order"
    DESIGN_REQUEST = "design_request"
    PRODUCT = "product"
    FAVOURITES = "favourites"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "profile_id", "created_at", "id"),)

    id: Mapped[UuidKey]
    profile_id: Mapped[str] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind] = mapped_column(create_enum_type(NotificationKind))
    title: Mapped[str]
    body: Mapped[str]
    subject_type: Mapped[SubjectType] = mapped_column(create_enum_type(SubjectType))
    subject_id: Mapped[UUID | None]
    created_at: Mapped[Timestamp]


class Channel(StrEnum):
    SMS = "sms"
    PUSH = "push"
    MAIL = "mail"


class OutboxMessage(Base):
    """A message that commits with the change it reports, and is sent afterwards."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(
            None,
            "channel",
            "is_bulk",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidKey]
    # The customer that the message is to or about. Account deletion removes the row.
    profile_id: Mapped[str] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    # The record that a message to the customer is about.
    subject_id: Mapped[UUID | None]
    channel: Mapped[Channel] = mapped_column(create_enum_type(Channel))
    # A phone number, push token or email address.
    recipient: Mapped[str]
    title: Mapped[str] = mapped_column(server_default="")
    body: Mapped[str]
    push_data: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    # Bulk messages are sent after every other due message of their channel.
    is_bulk: Mapped[bool] = mapped_column(server_default="false")
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null once the message is sent or its last attempt has failed.
    next_attempt_at: Mapped[Timestamp | None]
    sent_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    created_at: Mapped[Timestamp]
