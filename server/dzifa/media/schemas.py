import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from dzifa.media.formats import MediaKind
from dzifa.media.urls import MEDIA_URL_PREFIX
from dzifa.schemas import ResponseModel, Text
from dzifa.validation import build_field_error, convert_blank_to_none

MEDIA_URL_PATTERN = re.compile(rf"{MEDIA_URL_PREFIX}/\w[\w.-]*|https?://[^\s/]\S*")
IMAGE_EXTENSIONS = (".jpeg", ".jpg", ".png", ".webp")
VIDEO_EXTENSION = ".mp4"


def validate_media_url(url: str) -> str:
    if not MEDIA_URL_PATTERN.fullmatch(url):
        raise build_field_error(f"Must be an upload's {MEDIA_URL_PREFIX}/ path or a web address.")
    return url


def validate_image_url(url: str) -> str:
    if url.lower().endswith(VIDEO_EXTENSION):
        raise build_field_error("Must be a picture, not a video.")
    return url


MediaUrl = Annotated[Text, Field(max_length=1000), AfterValidator(validate_media_url)]
ImageUrl = Annotated[MediaUrl, AfterValidator(validate_image_url)]
OptionalImageUrl = Annotated[ImageUrl | None, BeforeValidator(convert_blank_to_none)]


class StoredMedia(ResponseModel):
    """A video has no thumbnail."""

    kind: MediaKind
    url: str
    thumbnail_url: str | None
