"""Request bodies of the staff album API."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from dzifa.catalog.fields import OptionalTextLine, Title, remove_duplicates
from dzifa.catalog.staff_schemas import Changes
from dzifa.inspiration.models import AlbumKind
from dzifa.media.schemas import ImageUrl, MediaUrl, OptionalImageUrl
from dzifa.validation import check_distinct

MAX_PHOTO_COUNT = 40
MAX_TAGS_PER_PHOTO = 20
# GET /products takes 100 ids, so the app loads an album's products with one request.
MAX_ALBUM_PRODUCT_COUNT = 100

Coordinate = Annotated[float, Field(strict=True, ge=0, le=1)]


class PhotoTagInput(BaseModel):
    """`x` and `y` are fractions of the photo's width and height, from the top left."""

    product_id: UUID
    x: Coordinate
    y: Coordinate


def validate_tags(tags: list[PhotoTagInput]) -> list[PhotoTagInput]:
    check_distinct((tag.product_id for tag in tags), message="Tag a product once in each photo.")
    return tags


class AlbumPhotoInput(BaseModel):
    """The caption and tags of the entry of `media_urls` that equals `url`."""

    url: ImageUrl
    caption: OptionalTextLine = None
    tags: Annotated[
        list[PhotoTagInput], Field(max_length=MAX_TAGS_PER_PHOTO), AfterValidator(validate_tags)
    ] = []


def validate_photos(photos: list[AlbumPhotoInput]) -> list[AlbumPhotoInput]:
    check_distinct((photo.url for photo in photos), message="List each photo once.")
    return photos


MediaUrls = Annotated[
    list[MediaUrl], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(remove_duplicates)
]
ProductIds = Annotated[list[UUID], Field(max_length=MAX_ALBUM_PRODUCT_COUNT)]
AlbumPhotos = Annotated[
    list[AlbumPhotoInput], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(validate_photos)
]


class AlbumInput(BaseModel):
    """An active album needs one video, or at least one photo, in `media_urls`."""

    title: Title
    kind: AlbumKind = AlbumKind.PHOTO
    cover_url: OptionalImageUrl = None
    media_urls: MediaUrls = []
    product_ids: ProductIds = []
    photos: AlbumPhotos = []
    active: bool = True


class AlbumChanges(Changes, total=False):
    """`photos` replaces every caption and tag. A photo removed from `media_urls` loses its own."""

    title: Title
    kind: AlbumKind
    cover_url: OptionalImageUrl
    media_urls: MediaUrls
    product_ids: ProductIds
    photos: AlbumPhotos
