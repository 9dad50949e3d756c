"""Conversion between the text in a cell and the value of a product's field."""

from typing import Any

from pydantic import TypeAdapter, ValidationError

from dzifa.catalog import fields
from dzifa.decimals import ThousandsSeparator, parse_decimal
from dzifa.inventory.cell_text import normalize_text
from dzifa.inventory.columns import DIMENSION_COLUMNS, Column
from dzifa.money import format_plain_cedis, parse_cedis
from dzifa.schemas import PricePesewas

TRUE_WORDS = {"yes", "y", "true", "1", "active"}
FALSE_WORDS = {"no", "n", "false", "0", "inactive"}
FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#SPILL!", "#VALUE!"}

VALIDATORS_BY_COLUMN: dict[Column, TypeAdapter[Any]] = {
    Column.SKU: TypeAdapter(fields.Sku),
    Column.NAME: TypeAdapter(fields.TextLine),
    Column.CATEGORY: TypeAdapter(fields.CategoryName),
    Column.DESCRIPTION: TypeAdapter(fields.Description),
    Column.PRICE: TypeAdapter(PricePesewas),
    Column.ON_HAND_QTY: TypeAdapter(fields.StockQty),
    **dict.fromkeys(DIMENSION_COLUMNS, TypeAdapter(fields.Centimetres)),
    Column.MATERIALS: TypeAdapter(fields.TextLine),
    Column.TAGS: TypeAdapter(fields.Tags),
    Column.ACTIVE: TypeAdapter(bool),
}


def parse_count(text: str, *, thousands_separator: ThousandsSeparator = ",") -> int:
    count = parse_decimal(text, thousands_separator=thousands_separator)
    if count != int(count):
        raise ValueError(f'"{text}" is not a whole number.')
    return int(count)


def parse_centimetres(text: str, *, thousands_separator: ThousandsSeparator = ",") -> float:
    number = text.lower().removesuffix("cm").strip()
    return float(parse_decimal(number, thousands_separator=thousands_separator))


def parse_boolean(text: str) -> bool:
    if text.lower() not in TRUE_WORDS | FALSE_WORDS:
        raise ValueError("Write yes or no.")
    return text.lower() in TRUE_WORDS


def convert_text(column: Column, text: str, thousands_separator: ThousandsSeparator) -> object:
    if column is Column.PRICE:
        return parse_cedis(text, thousands_separator=thousands_separator)
    if column is Column.ON_HAND_QTY:
        return parse_count(text, thousands_separator=thousands_separator)
    if column in DIMENSION_COLUMNS:
        return parse_centimetres(text, thousands_separator=thousands_separator)
    if column is Column.TAGS:
        return fields.split_tags(text)
    if column is Column.ACTIVE:
        return parse_boolean(text)
    return text


def parse_cell(column: Column, text: str, *, thousands_separator: ThousandsSeparator) -> Any:
    """Return a value within the staff API's limits. Raises ValueError with a message for staff."""
    if text in FORMULA_ERRORS:
        raise ValueError(f"The cell shows the formula error {text}")
    value = convert_text(column, text, thousands_separator)
    try:
        return VALIDATORS_BY_COLUMN[column].validate_python(value)
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"]) from None


def format_cell(column: Column, value: Any) -> str:
    if value is None:
        return ""
    if column is Column.PRICE:
        return format_plain_cedis(value)
    if column in DIMENSION_COLUMNS:
        return f"{value:.7g}"
    if column is Column.TAGS:
        return normalize_text("|".join(value))
    if column is Column.ACTIVE:
        return "yes" if value else "no"
    return normalize_text(str(value))
