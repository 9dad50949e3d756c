"""Conversion of an uploaded picture to WebP."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from dzifa.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_SIZE_BOUNDS = (1600, 1600)
FULL_SIZE_QUALITY = 80
# Wider than tall, because square pictures fill half the screen and 4:3 covers fill all of it.
THUMBNAIL_BOUNDS = (640, 420)
THUMBNAIL_QUALITY = 72


@dataclass(frozen=True)
class EncodedImage:
    full_size: bytes
    thumbnail: bytes


def encode_webp(image: Image.Image, *, bounds: tuple[int, int], quality: int) -> bytes:
    """Scale `image` down to `bounds`. Pillow writes no EXIF unless it is passed to save()."""
    resized_image = image.copy()
    resized_image.thumbnail(bounds, Image.Resampling.LANCZOS)
    output = BytesIO()
    resized_image.save(output, "WEBP", quality=quality)
    return output.getvalue()


def convert_image(file: BinaryIO) -> EncodedImage:
    """Rotate the picture upright and encode both sizes. Raises InvalidInputError if unreadable."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            mode = "RGBA" if source.has_transparency_data else "RGB"
            image = ImageOps.exif_transpose(source).convert(mode)
    except (OSError, Image.DecompressionBombError):
        raise InvalidInputError({"file": "Not a readable JPEG, PNG or WebP picture."}) from None
    return EncodedImage(
        full_size=encode_webp(image, bounds=FULL_SIZE_BOUNDS, quality=FULL_SIZE_QUALITY),
        thumbnail=encode_webp(image, bounds=THUMBNAIL_BOUNDS, quality=THUMBNAIL_QUALITY),
    )
