"""The limits of each catalogue field, shared by the staff API, the console and the import."""

import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from dzifa.catalog.slugs import build_slug
from dzifa.media.schemas import ImageUrl
from dzifa.schemas import Text
from dzifa.validation import build_field_error, convert_blank_to_none

MAX_STOCK_QTY = 1_000_000
TAG_SEPARATOR_PATTERN = re.compile(r"[|,\n]")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
# Showrooms may have landlines, so the rule for customers' mobile numbers does not apply.
SHOWROOM_PHONE_PATTERN = re.compile(r"\+?([ ()-]*[0-9]){9,15}")


def normalize_line(text: str) -> str:
    """Replace each run of line breaks, tabs and spaces of any width with one space."""
    line = " ".join(text.split())
    if not line or CONTROL_CHARACTER_PATTERN.search(line):
        raise build_field_error("Contains an invisible control character. Retype the text.")
    return line


def validate_slug(slug: str) -> str:
    if slug != build_slug(slug):
        raise build_field_error("Use lower-case letters, digits and hyphens, as in wall-art.")
    return slug


def validate_category_name(name: str) -> str:
    if not build_slug(name):
        raise build_field_error("Must contain a letter or a digit.")
    return name


def validate_sku(sku: str) -> str:
    if not (sku.isascii() and sku.isprintable()):
        raise build_field_error("Use only the letters A to Z, digits and plain punctuation.")
    return sku


def validate_tag(tag: str) -> str:
    if TAG_SEPARATOR_PATTERN.search(tag):
        raise build_field_error("A tag cannot contain a comma, a line break or |.")
    return normalize_line(tag)


def validate_showroom_phone(phone: str) -> str:
    if not SHOWROOM_PHONE_PATTERN.fullmatch(phone):
        raise build_field_error("Enter one phone number, such as 030 212 3456.")
    return phone


def split_tags(text: str) -> list[str]:
    """Convert "teak, boho|cane" to a list."""
    return [tag.strip() for tag in TAG_SEPARATOR_PATTERN.split(text) if tag.strip()]


def remove_duplicates(items: list[str]) -> list[str]:
    return list(dict.fromkeys(items))


Title = Annotated[Text, Field(min_length=1, max_length=120), AfterValidator(normalize_line)]
TextLine = Annotated[Text, Field(min_length=1, max_length=300), AfterValidator(normalize_line)]
OptionalTextLine = Annotated[TextLine | None, BeforeValidator(convert_blank_to_none)]
Description = Annotated[Text, Field(max_length=5000)]

CategoryName = Annotated[Title, AfterValidator(validate_category_name)]
Slug = Annotated[Title, AfterValidator(validate_slug)]
SortIndex = Annotated[int, Field(strict=True, ge=0, le=1_000_000)]

Sku = Annotated[Text, Field(min_length=1, max_length=64), AfterValidator(validate_sku)]
StockQty = Annotated[int, Field(strict=True, ge=0, le=MAX_STOCK_QTY)]
# Rounded to the column's scale, so that a response equals the stored value.
Centimetres = Annotated[
    float, Field(strict=True, ge=0.01, le=10_000), AfterValidator(lambda value: round(value, 2))
]
Tag = Annotated[Text, Field(min_length=1, max_length=60), AfterValidator(validate_tag)]
Tags = Annotated[list[Tag], Field(max_length=30), AfterValidator(remove_duplicates)]
ImageUrls = Annotated[list[ImageUrl], Field(max_length=12), AfterValidator(remove_duplicates)]

ShowroomPhone = Annotated[Text, Field(max_length=30), AfterValidator(validate_showroom_phone)]
OptionalShowroomPhone = Annotated[ShowroomPhone | None, BeforeValidator(convert_blank_to_none)]
