"""Parsing of non-negative numbers as people type them."""

import re
from decimal import Decimal
from typing import Literal

# What a lone comma or point before three digits separates. None means that it is unknown.
ThousandsSeparator = Literal[",", "."] | None

MAX_NUMBER_LENGTH = 25
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?[Ee]\+[0-9]+")
AMBIGUOUS_PATTERN = re.compile(r"[1-9][0-9]{0,2}([.,])[0-9]{3}")
NUMBER_PATTERN = re.compile(
    r"""
    (?P<integer>
        [1-9][0-9]{0,2} (?P<separator>[.,'’\s]) [0-9]{3} ((?P=separator)[0-9]{3})*
        | [0-9]+
        | (?=[.,][0-9])
    )
    ((?!(?P=separator)) [.,] (?P<fraction>[0-9]*))?
    """,
    re.VERBOSE,
)


def parse_decimal(text: str, *, thousands_separator: ThousandsSeparator = ",") -> Decimal:
    """Parse "1,800.50", "1.800,50" or "1 800,5", with at most two decimal places.

    Raises ValueError with a message for the person who typed `text`.
    """
    if re.match(r"-\s*[0-9]", text):
        raise ValueError("Cannot be negative.")
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise ValueError("Scientific notation can drop digits. Write the number in full.")
    match = NUMBER_PATTERN.fullmatch(text) if len(text) <= MAX_NUMBER_LENGTH else None
    if match is None:
        raise ValueError(f'"{text[:MAX_NUMBER_LENGTH]}" is not a number such as 1800 or 12.50.')

    integer = re.sub(r"[^0-9]", "", match["integer"])
    ambiguous_match = AMBIGUOUS_PATTERN.fullmatch(text)
    if ambiguous_match and ambiguous_match[1] != thousands_separator:
        raise ValueError(
            f'"{text}" is ambiguous. Round it to two decimal places, '
            f"or write {integer} if you mean thousands."
        )
    fraction = (match["fraction"] or "").rstrip("0")
    if len(fraction) > 2:
        raise ValueError(f'"{text}" has more than two decimal places. Round it.')
    return Decimal(f"0{integer}.{fraction}")
