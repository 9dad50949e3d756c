from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dzifa.models import Base


class SignInFailure(Base):
    """Consecutive failed sign-ins for one phone number or staff email address."""

    __tablename__ = "sign_in_failures"

    identifier: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    last_failed_at: Mapped[datetime]
