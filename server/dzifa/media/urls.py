"""URLs of stored media."""

import re

MEDIA_URL_PREFIX = "/media"
THUMBNAIL_SUFFIX = "-thumb.webp"
STORED_IMAGE_URL_PATTERN = re.compile(rf"({MEDIA_URL_PREFIX}/[0-9a-f]{{32}})\.webp")


def get_thumbnail_url(image_url: str | None) -> str | None:
    """Return the thumbnail of a stored image. Any other URL is its own thumbnail."""
    if not image_url:
        return None
    match = STORED_IMAGE_URL_PATTERN.fullmatch(image_url)
    return match[1] + THUMBNAIL_SUFFIX if match else image_url
