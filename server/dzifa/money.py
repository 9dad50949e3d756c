"""Conversion between integer pesewas and amounts written in cedis."""

import re

from dzifa.decimals import ThousandsSeparator, parse_decimal
from dzifa.schemas import MAX_PRICE_PESEWAS

CURRENCY = r"(GH ?[S₵¢C]|[₵¢]|cedis?)"
CURRENCY_PATTERN = re.compile(rf"^{CURRENCY}|{CURRENCY}$", re.IGNORECASE)


def parse_cedis(text: str, *, thousands_separator: ThousandsSeparator = ",") -> int:
    """Convert an amount such as "1,800" or "GH₵ 1,800.50" to pesewas.

    Raises ValueError with a message for the person who typed `text`.
    """
    number = CURRENCY_PATTERN.sub("", text.strip()).strip()
    pesewas = int(parse_decimal(number, thousands_separator=thousands_separator) * 100)
    if pesewas > MAX_PRICE_PESEWAS:
        raise ValueError(f"Cannot be more than {format_cedis(MAX_PRICE_PESEWAS)}.")
    return pesewas


def format_cedis(pesewas: int) -> str:
    """Convert 125000 to "GHS 1,250.00", for display."""
    return f"GHS {pesewas // 100:,}.{pesewas % 100:02d}"


def format_plain_cedis(pesewas: int) -> str:
    """Convert 125000 to "1250.00", for a form field or a spreadsheet cell."""
    return f"{pesewas // 100}.{pesewas % 100:02d}"
