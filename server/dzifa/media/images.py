"""Conversion of an uploaded picture to WebP."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps

from dzifa.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 80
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


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return an 8-bit sRGB image, which is how phones display a WebP without a profile."""
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode == "I;16":
        # convert() clips 16-bit grey at 255, which would turn the picture white.
        return image.point(lambda level: level / 257).convert("RGB")
    if image.mode in ("RGB", "RGBA", "CMYK") and (profile := image.info.get("icc_profile")):
        # Viewers ignore an unusable profile, so the picture is still acceptable.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(BytesIO(profile), srgb_profile, image.mode, mode)
            return transform.apply(image)
    return image.convert(mode)


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the picture upright, in sRGB and within FULL_SIZE_BOUNDS."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder scale down as it reads, which saves time and memory.
        source.draft(None, FULL_SIZE_BOUNDS)
        ImageOps.exif_transpose(source, in_place=True)
        image = convert_to_srgb(source)
    image.thumbnail(FULL_SIZE_BOUNDS, Image.Resampling.LANCZOS)
    return image


def convert_image(file: BinaryIO) -> EncodedImage:
    """Encode both sizes. Raises InvalidInputError if the picture is too large or unreadable."""
    try:
        image = decode_image(file)
    except Image.DecompressionBombError:
        message = f"The picture has more than {MAX_MEGAPIXELS} megapixels. Scale it down."
        raise InvalidInputError({"file": message}) from None
    # Pillow reports damaged pixel or EXIF data with many unrelated exception types.
    except Exception as error:
        message = "The picture is damaged or incomplete. Export it again."
        raise InvalidInputError({"file": message}) from error
    return EncodedImage(
        full_size=encode_webp(image, bounds=FULL_SIZE_BOUNDS, quality=FULL_SIZE_QUALITY),
        thumbnail=encode_webp(image, bounds=THUMBNAIL_BOUNDS, quality=THUMBNAIL_QUALITY),
    )
