from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dzifa.catalog.models import Product
from dzifa.models import ActiveFlag, Base, Timestamp, UuidKey, create_enum_type


class AlbumKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class PhotoTag(Base):
    """A product in a photo. `x` and `y` are fractions of the photo's size, from the top left."""

    __tablename__ = "photo_tags"
    __table_args__ = (
        CheckConstraint("x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1", name="coordinate_range"),
    )

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("album_photos.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey(Product.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    x: Mapped[float]
    y: Mapped[float]
    position: Mapped[int] = mapped_column(server_default="0")


class AlbumPhoto(Base):
    """The caption and tags of one entry of Album.media_urls. An entry needs no such row."""

    __tablename__ = "album_photos"

    id: Mapped[UuidKey]
    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), index=True)
    url: Mapped[str]
    caption: Mapped[str | None]

    tags: Mapped[list[PhotoTag]] = relationship(
        lazy="raise",
        order_by=(PhotoTag.position, PhotoTag.product_id),
        cascade="all, delete-orphan",
    )


class Album(Base):
    __tablename__ = "albums"
    __table_args__ = (
        CheckConstraint("array_position(media_urls, NULL) IS NULL", name="no_null_media_urls"),
        CheckConstraint("array_position(product_ids, NULL) IS NULL", name="no_null_product_ids"),
    )

    id: Mapped[UuidKey]
    title: Mapped[str]
    kind: Mapped[AlbumKind] = mapped_column(
        create_enum_type(AlbumKind), server_default=AlbumKind.PHOTO.value
    )
    cover_url: Mapped[str | None]
    media_urls: Mapped[list[str]] = mapped_column(server_default="{}")
    # Products linked to the album as a whole, such as those in a video.
    product_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    active: Mapped[ActiveFlag]
    created_at: Mapped[Timestamp]

    photos: Mapped[list[AlbumPhoto]] = relationship(lazy="raise", cascade="all, delete-orphan")

    @property
    def photo_urls(self) -> list[str]:
        return self.media_urls if self.kind is AlbumKind.PHOTO else []
