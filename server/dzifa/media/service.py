"""Content-addressed files under MEDIA_ROOT."""

import asyncio
from hashlib import sha256
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from dzifa.media.images import convert_image
from dzifa.media.urls import MEDIA_URL_PREFIX, THUMBNAIL_SUFFIX


def hash_content(content: bytes) -> str:
    return sha256(content).hexdigest()[:32]


async def write_file(media_root: Path, *, file_name: str, content: bytes) -> str:
    """Write atomically, so that no client caches a partial file. Returns the file's URL."""
    await aiofiles.os.makedirs(media_root, exist_ok=True)
    temporary_path = media_root / f"{uuid4()}.partial"
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, media_root / file_name)
    return f"{MEDIA_URL_PREFIX}/{file_name}"


async def store_image(media_root: Path, *, content: bytes) -> str:
    """Store a full-size and a thumbnail WebP. Returns the full-size URL."""
    image = await asyncio.to_thread(convert_image, content)
    stem = hash_content(image.full_size)
    await write_file(media_root, file_name=stem + THUMBNAIL_SUFFIX, content=image.thumbnail)
    return await write_file(media_root, file_name=f"{stem}.webp", content=image.full_size)
