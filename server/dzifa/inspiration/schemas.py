from uuid import UUID

from pydantic import Field

from dzifa.inspiration.models import AlbumKind
from dzifa.schemas import ResponseModel


class PhotoTag(ResponseModel):
    """`x` and `y` are fractions of the photo's width and height, from the top left."""

    product_id: UUID
    x: float
    y: float


class AlbumPhoto(ResponseModel):
    url: str
    thumbnail_url: str
    caption: str | None
    tags: list[PhotoTag]


class Album(ResponseModel):
    id: UUID
    title: str
    kind: AlbumKind
    cover_url: str | None
    thumbnail_url: str | None = Field(description="Of the cover, or else of the first photo.")
    media_urls: list[str]
    product_ids: list[UUID]
    photos: list[AlbumPhoto] = Field(description="One per entry of media_urls; none for a video.")
    active: bool
