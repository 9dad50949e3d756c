"""Content-addressed files under MEDIA_ROOT."""

import asyncio
from hashlib import sha256
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

import aiofiles
import aiofiles.os
import aiofiles.tempfile

from dzifa.media.formats import SIGNATURE_BYTES, MediaKind, identify_media_kind
from dzifa.media.images import convert_image
from dzifa.media.schemas import StoredMedia
from dzifa.media.urls import MEDIA_URL_PREFIX, THUMBNAIL_SUFFIX, get_thumbnail_url
from dzifa.media.videos import check_video_complete
from dzifa.upload_limits import MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, MEGABYTE, check_file_size

CHUNK_BYTES = MEGABYTE


def hash_file(file: BinaryIO) -> str:
    digest = sha256()
    while chunk := file.read(CHUNK_BYTES):
        digest.update(chunk)
    file.seek(0)
    return digest.hexdigest()[:32]


async def write_file(media_root: Path, *, file_name: str, source: BinaryIO) -> str:
    """Write atomically, so that no client caches a partial file. Returns the file's URL."""
    await aiofiles.os.makedirs(media_root, exist_ok=True)
    async with aiofiles.tempfile.TemporaryDirectory(dir=media_root) as temporary_directory:
        temporary_path = Path(temporary_directory, file_name)
        async with aiofiles.open(temporary_path, "wb") as destination:
            while chunk := await asyncio.to_thread(source.read, CHUNK_BYTES):
                await destination.write(chunk)
        await aiofiles.os.replace(temporary_path, media_root / file_name)
    return f"{MEDIA_URL_PREFIX}/{file_name}"


async def store_image(media_root: Path, *, file: BinaryIO) -> str:
    """Store a full-size and a thumbnail WebP. Returns the full-size URL."""
    check_file_size(file, max_bytes=MAX_IMAGE_BYTES)
    image = await asyncio.to_thread(convert_image, file)
    full_size, thumbnail = BytesIO(image.full_size), BytesIO(image.thumbnail)
    stem = hash_file(full_size)
    await write_file(media_root, file_name=stem + THUMBNAIL_SUFFIX, source=thumbnail)
    return await write_file(media_root, file_name=f"{stem}.webp", source=full_size)


async def store_video(media_root: Path, *, file: BinaryIO) -> str:
    """Store an MP4 unchanged, one chunk at a time. Returns its URL."""
    check_file_size(file, max_bytes=MAX_VIDEO_BYTES)
    await asyncio.to_thread(check_video_complete, file)
    stem = await asyncio.to_thread(hash_file, file)
    return await write_file(media_root, file_name=f"{stem}.mp4", source=file)


async def store_upload(media_root: Path, *, file: BinaryIO) -> StoredMedia:
    """Store a picture or a video. Raises InvalidInputError with the reason for a refusal."""
    kind = identify_media_kind(file.read(SIGNATURE_BYTES))
    if kind is MediaKind.VIDEO:
        url = await store_video(media_root, file=file)
        return StoredMedia(kind=kind, url=url, thumbnail_url=None)
    url = await store_image(media_root, file=file)
    return StoredMedia(kind=kind, url=url, thumbnail_url=get_thumbnail_url(url))
