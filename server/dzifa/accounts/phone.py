"""Ghana mobile numbers."""

import re

# Contact lists add Unicode dashes and invisible direction marks to a copied number.
SEPARATOR_PATTERN = re.compile(r"[\s().\-\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069]")
PHONE_PATTERN = re.compile(r"(?:\+233|00233|233)?0?([259][0-9]{8})")


def normalize_phone(text: str) -> str:
    """Return `text` as +233 and 9 digits. Raises ValueError unless it is a Ghana mobile number."""
    match = PHONE_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise ValueError("must be +233 followed by 9 digits that start with 2, 5 or 9")
    return f"+233{match[1]}"
