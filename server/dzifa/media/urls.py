"""URLs of stored media."""

import re

MEDIA_URL_PREFIX = "/media"
THUMBNAIL_SUFFIX = "-thumb.webp"
# Python and PostgreSQL both apply this substitution, so it uses only syntax that they share.
STORED_IMAGE_URL_PATTERN = rf"\A({MEDIA_URL_PREFIX}/[0-9a-f]{{32}})\.webp\Z"
THUMBNAIL_URL_TEMPLATE = rf"\1{THUMBNAIL_SUFFIX}"


def get_thumbnail_url(image_url: str | None) -> str | None:
    """Return the thumbnail of a stored image. Any other URL is its own thumbnail."""
    if not image_url:
        return None
    return re.sub(STORED_IMAGE_URL_PATTERN, THUMBNAIL_URL_TEMPLATE, image_url)
