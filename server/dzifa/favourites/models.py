from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from dzifa.models import Base, PesewasColumn, Timestamp


class Favourite(Base):
    __tablename__ = "favourites"

    profile_id: Mapped[str] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[Timestamp]


class ProductChange(Base):
    """A favourite product as it was before a change of price or availability.

    A trigger on products inserts the rows, so the API, imports and SQL edits all produce them.
    """

    __tablename__ = "product_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # No foreign key, which would make the deletion of a product wait for the alert job.
    product_id: Mapped[UUID]
    old_price_pesewas: Mapped[PesewasColumn]
    was_available: Mapped[bool]
    changed_at: Mapped[Timestamp]
