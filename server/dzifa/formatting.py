"""Values as customers and staff read them in messages."""

from datetime import date


def format_day(day: date) -> str:
    """Return, for example, "Thu 8 Jan"."""
    return f"{day:%a} {day.day} {day:%b}"


def truncate_text(text: str, *, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 3].rstrip()}..."
