from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dzifa.models import ActiveFlag, Base, Timestamp, UuidKey, create_enum_type


class StaffRole(StrEnum):
    CLERK = "clerk"
    MANAGER = "manager"


class StaffMember(Base):
    __tablename__ = "staff_members"

    id: Mapped[UuidKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[StaffRole] = mapped_column(create_enum_type(StaffRole))
    active: Mapped[ActiveFlag]
    created_at: Mapped[Timestamp]


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    id: Mapped[UuidKey]
    staff_member_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_members.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
