"""Text that fits one SMS. One character outside GSM-7 cuts a segment from 160 to 70 characters."""

import string
import unicodedata

from dzifa.formatting import truncate_text

MAX_SEGMENT_LENGTH = 160
# The printable basic set of 3GPP TS 23.038. Its extension characters count twice, so none is used.
GSM7_CHARACTERS = frozenset(
    string.ascii_letters
    + string.digits
    + " !\"#$%&'()*+,-./:;<=>?@_£¥¤§¡¿èéùìòàäöñüåæøßÇÉÄÖÑÜÅÆØΔΦΓΛΩΠΨΣΘΞ"
)
# Typographic punctuation, the cedi sign, and Akan, Ewe and Ga letters, which do not decompose.
REPLACEMENTS = str.maketrans(
    "‘’“”–—×[]{}|₵ɛƐɔƆŋŊɖƉƒƑɣƔʋƲ",  # noqa: RUF001
    "''\"\"--x()()/SeEoOnNdDfFgGvV",
)


def convert_character(character: str) -> str:
    """Return `character`, or the GSM-7 part of its decomposition, which can be empty."""
    if character in GSM7_CHARACTERS:
        return character
    decomposition = unicodedata.normalize("NFKD", character)
    return "".join(part for part in decomposition if part in GSM7_CHARACTERS)


def fit_sms_segment(text: str) -> str:
    """Return `text` as one line of at most 160 GSM-7 characters."""
    words = ("".join(map(convert_character, word)) for word in text.translate(REPLACEMENTS).split())
    return truncate_text(" ".join(word for word in words if word), max_length=MAX_SEGMENT_LENGTH)
