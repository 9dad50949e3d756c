"""Normalisation and escaping of the text in a cell."""

import re
import unicodedata

# Text copied from web pages and chats carries zero-width spaces and direction marks.
INVISIBLE_PATTERN = re.compile(r"[\u200b\u200e\u200f\u2060\ufeff]")
# Text that is already prefixed with apostrophes matches too, so that escaping is reversible.
FORMULA_PATTERN = re.compile(r"'*[=+\-@]")


def normalize_text(text: str) -> str:
    if not text.isascii():
        text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
    return text.replace("\r\n", "\n").replace("\r", "\n").strip()


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet program would evaluate."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text
