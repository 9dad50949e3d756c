"""Identification of an upload by its signature, since its name and content type may be wrong."""

import re
from enum import StrEnum

from dzifa.errors import InvalidInputError

SIGNATURE_BYTES = 12

IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP", re.DOTALL)
MP4_SIGNATURE = re.compile(rb".{4}ftyp(iso.|mp4.|mmp4|avc1|dash|M4V.|MSNV|XAVC)", re.DOTALL)
HEIC_SIGNATURE = re.compile(rb".{4}ftyp(hei.|hev.|mif1|msf1)", re.DOTALL)
QUICKTIME_SIGNATURE = re.compile(rb".{4}(ftypqt|moov|mdat|wide)", re.DOTALL)

IPHONE_ADVICE = "On an iPhone, choose Settings > Camera > Formats > Most Compatible."


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"


def identify_media_kind(signature: bytes) -> MediaKind:
    """Raises InvalidInputError, naming the format if it is known, unless the format is accepted."""
    if IMAGE_SIGNATURE.match(signature):
        return MediaKind.IMAGE
    if MP4_SIGNATURE.match(signature):
        return MediaKind.VIDEO

    if HEIC_SIGNATURE.match(signature):
        message = f"HEIC pictures are not accepted. Export the picture as JPEG. {IPHONE_ADVICE}"
    elif QUICKTIME_SIGNATURE.match(signature):
        message = "QuickTime (.mov) videos are not accepted. Export the video as MP4."
    elif not signature:
        message = "The file is empty."
    else:
        message = "The file is not a JPEG, PNG or WebP picture, or an MP4 video."
    raise InvalidInputError({"file": message})
