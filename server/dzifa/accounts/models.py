from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dzifa.models import Base, Timestamp, UuidKey


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        Index(
            None,
            "display_name",
            postgresql_using="gin",
            postgresql_ops={"display_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[str] = mapped_column(
        primary_key=True, server_default=text("gen_random_uuid()::text")
    )
    phone: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    notify: Mapped[bool] = mapped_column(server_default="true")
    created_at: Mapped[Timestamp]


class CustomerSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UuidKey]
    profile_id: Mapped[str] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    last_used_at: Mapped[Timestamp]
    # The token that this session registered, which its sign-out removes from the profile.
    push_token: Mapped[str | None]


class SignInCode(Base):
    """One code sent by SMS. The rows are also the counters behind the send limits."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "phone", "created_at"), Index(None, "client_ip", "created_at"))

    id: Mapped[UuidKey]
    # Null after account deletion; the row still counts towards the IP and daily limits.
    phone: Mapped[str | None]
    client_ip: Mapped[str | None]
    code_hash: Mapped[str]
    is_used: Mapped[bool] = mapped_column(server_default="false")
    expires_at: Mapped[datetime]
    created_at: Mapped[Timestamp] = mapped_column(index=True)
