"""Form fields that accept text as people type it."""

from collections.abc import Callable
from typing import Any

from wtforms import Field, StringField, TextAreaField
from wtforms.widgets import TextInput

from dzifa.catalog.fields import split_tags
from dzifa.inventory.cell_values import parse_centimetres, parse_count
from dzifa.media.formats import MediaKind
from dzifa.money import format_plain_cedis, parse_cedis


class ParsedField(Field):  # type: ignore[misc]
    """A text input whose `data` is parsed, or None when blank. It redisplays the typed text."""

    widget = TextInput()
    input_mode = "decimal"
    parse_text: Callable[[str], Any]
    format_value: Callable[[Any], str] = str

    def __call__(self, **attributes: Any) -> Any:
        return super().__call__(inputmode=self.input_mode, **attributes)

    def process_formdata(self, values: list[str]) -> None:
        text = values[0].strip() if values else ""
        self.data = self.parse_text(text) if text else None

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else self.format_value(self.data)


class CedisField(ParsedField):
    parse_text = staticmethod(parse_cedis)
    format_value = staticmethod(format_plain_cedis)


class CountField(ParsedField):
    input_mode = "numeric"
    parse_text = staticmethod(parse_count)


class CentimetresField(ParsedField):
    parse_text = staticmethod(parse_centimetres)
    format_value = staticmethod("{:.7g}".format)


class TagsField(ParsedField):
    input_mode = "text"
    format_value = staticmethod(", ".join)

    def process_formdata(self, values: list[str]) -> None:
        self.data = split_tags("".join(values))


class MultilineField(TextAreaField):  # type: ignore[misc]
    """Browsers post each line break as CRLF, which would read as an edit and count twice."""

    def __init__(self, label: str, **options: Any) -> None:
        filters = [lambda text: (text or "").replace("\r\n", "\n")]
        super().__init__(label, filters=filters, **options)


class CollectionCodeField(StringField):  # type: ignore[misc]
    """Never redisplays its text: a refused code may be the real code of another order."""

    def __call__(self, **attributes: Any) -> Any:
        return super().__call__(value="", inputmode="numeric", autocomplete="off", **attributes)


class MediaListField(Field):  # type: ignore[misc]
    """The URLs of uploaded files. mediaField.js uploads each file as soon as it is chosen."""

    kind = MediaKind.IMAGE
    is_multiple = True

    def process_formdata(self, values: list[str]) -> None:
        self.data: Any = values

    def get_urls(self) -> list[str]:
        return list(self.data or [])


class VideoListField(MediaListField):
    kind = MediaKind.VIDEO
    is_multiple = False


class ImageField(MediaListField):
    """The URL of one picture, or None."""

    is_multiple = False

    def process_formdata(self, values: list[str]) -> None:
        self.data = values[0] if values else None

    def get_urls(self) -> list[str]:
        return [self.data] if self.data else []
