"""Album administration."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.editing import assign_fields, check_products_exist, lock_catalog
from dzifa.errors import InvalidInputError
from dzifa.inspiration.models import Album, AlbumKind, AlbumPhoto, PhotoTag
from dzifa.inspiration.service import collect_product_ids, get_album
from dzifa.inspiration.staff_schemas import (
    MAX_ALBUM_PRODUCT_COUNT,
    AlbumChanges,
    AlbumInput,
    AlbumPhotoInput,
)
from dzifa.media.schemas import IMAGE_EXTENSIONS, VIDEO_EXTENSION


async def create_album(session: AsyncSession, *, album_input: AlbumInput) -> Album:
    await check_references(session, album_input.product_ids, album_input.photos)
    photos = [build_photo(photo) for photo in album_input.photos]
    album = Album(**album_input.model_dump(exclude={"photos"}), photos=photos)
    check_album(album)
    session.add(album)
    await session.flush()
    return album


async def update_album(session: AsyncSession, *, album_id: UUID, changes: AlbumChanges) -> Album:
    await lock_catalog(session)
    album = await get_album(session, album_id=album_id)
    await check_references(session, changes.get("product_ids", []), changes.get("photos", []))
    if "photos" in changes:
        photos = [build_photo(photo) for photo in changes["photos"]]
    else:
        media_urls = changes.get("media_urls", album.media_urls)
        photos = [photo for photo in album.photos if photo.url in media_urls]
    # The savepoint discards a refused edit, even if the caller handles the error and commits.
    async with session.begin_nested():
        assign_fields(album, {**changes, "photos": photos})
        check_album(album)
    return album


def build_photo(photo: AlbumPhotoInput) -> AlbumPhoto:
    tags = [PhotoTag(**tag.model_dump(), position=index) for index, tag in enumerate(photo.tags)]
    return AlbumPhoto(url=photo.url, caption=photo.caption, tags=tags)


async def check_references(
    session: AsyncSession, product_ids: list[UUID], photos: list[AlbumPhotoInput]
) -> None:
    linked_ids = {f"product_ids.{index}": value for index, value in enumerate(product_ids)}
    tagged_ids = {
        f"photos.{photo_index}.tags.{tag_index}.product_id": tag.product_id
        for photo_index, photo in enumerate(photos)
        for tag_index, tag in enumerate(photo.tags)
    }
    await check_products_exist(session, ids_by_field=linked_ids | tagged_ids)


def check_album(album: Album) -> None:
    """Check the rules that span several fields."""
    check_media_urls(album)
    for index, photo in enumerate(album.photos):
        if photo.url not in album.photo_urls:
            raise InvalidInputError({f"photos.{index}.url": "Must be a photo in media_urls."})
    if len(collect_product_ids(album)) > MAX_ALBUM_PRODUCT_COUNT:
        message = f"An album can link and tag at most {MAX_ALBUM_PRODUCT_COUNT} different products."
        raise InvalidInputError({"product_ids": message})


def check_media_urls(album: Album) -> None:
    urls = album.media_urls
    if album.active and not urls:
        raise InvalidInputError({"media_urls": f"An active album needs a {album.kind}."})
    if album.kind is AlbumKind.PHOTO:
        if any(url.lower().endswith(VIDEO_EXTENSION) for url in urls):
            raise InvalidInputError({"media_urls": "A photo album cannot hold a video."})
    elif len(urls) > 1 or any(url.lower().endswith(IMAGE_EXTENSIONS) for url in urls):
        raise InvalidInputError({"media_urls": "A video album holds one video and no photos."})
