"""Interpretation of the text that staff type to find an order."""

import re

from sqlalchemy import ColumnElement, and_, any_, func, literal_column, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from dzifa.accounts.models import Profile
from dzifa.accounts.phone import SEPARATOR_PATTERN, normalize_phone
from dzifa.models import TRIGRAM_LENGTH
from dzifa.orders.models import Order

NUMBER_PATTERN = re.compile(r"#?(?:DZ)?([0-9]{6})([0-9]{4,})", re.IGNORECASE)
LAST_DIGITS_PATTERN = re.compile(r"#?([0-9]{1,4})")


def parse_phone(search_text: str) -> str | None:
    try:
        return normalize_phone(search_text)
    except ValueError:
        return None


def build_word_condition(
    column: InstrumentedAttribute[str | None], word: str
) -> ColumnElement[bool]:
    """A `word` shorter than TRIGRAM_LENGTH matches only the start of a word of the name."""
    if len(word) >= TRIGRAM_LENGTH:
        return column.icontains(word, autoescape=True)
    return column.istartswith(word, autoescape=True) | column.icontains(f" {word}", autoescape=True)


def build_name_condition(
    column: InstrumentedAttribute[str | None], search_text: str
) -> ColumnElement[bool]:
    """Match the names that contain every word of `search_text`, in any order and case."""
    return and_(True, *(build_word_condition(column, word) for word in search_text.split()))


def build_lookup_condition(search_text: str) -> ColumnElement[bool]:
    """Match by phone number, order number, its last four digits, or collector or customer name."""
    if phone := parse_phone(search_text):
        profile_id = select(Profile.id).where(Profile.phone == phone)
        return Order.profile_id == profile_id.scalar_subquery()
    compact_text = SEPARATOR_PATTERN.sub("", search_text)
    if match := NUMBER_PATTERN.fullmatch(compact_text):
        return Order.number == f"DZ-{match[1]}-{match[2]}"
    if match := LAST_DIGITS_PATTERN.fullmatch(compact_text):
        # A bound parameter in place of the literal would not match the index expression.
        return func.right(Order.number, literal_column("4")) == match[1].zfill(4)
    profile_ids = select(Profile.id).where(build_name_condition(Profile.display_name, search_text))
    return or_(
        build_name_condition(Order.collector_name, search_text),
        # Inside an OR, PostgreSQL uses an index for ANY(array) but not for IN (subquery).
        Order.profile_id == any_(func.array(profile_ids.scalar_subquery())),
    )
