"""Statements that return their rows as JSON.

Forwarding or parsing that text takes less CPU time than loading ORM objects or plain rows.
"""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import ColumnElement, DateTime, Select, Text, cast, func, literal_column, select

from dzifa.media.urls import STORED_IMAGE_URL_PATTERN, THUMBNAIL_URL_TEMPLATE
from dzifa.models import Base

RowSelect = Select[*tuple[Any, ...]]

ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def select_model_columns(entity: type[Base], model: type[BaseModel]) -> RowSelect:
    """Select the columns of `entity` that are fields of `model`."""
    return select(*(column for column in entity.__table__.c if column.key in model.model_fields))


def select_json_objects(statement: RowSelect) -> Select[str]:
    """Select each row of `statement`, in its order, as the text of a JSON object."""
    return select(cast(func.to_json(statement.subquery().table_valued()), Text))


def select_json_array(statement: RowSelect) -> Select[Any]:
    """Select the rows of `statement`, in its order, as one JSON array of objects."""
    rows = statement.subquery().table_valued()
    return select(func.coalesce(func.json_agg(rows), func.json_build_array()))


def build_sql_string(constant: str) -> ColumnElement[str]:
    """Dollar-quote `constant`. As a bound parameter it would be processed on every request."""
    return literal_column(f"$${constant}$$", Text)


def format_json_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Write a timestamp as Pydantic does: with Z for UTC, and without a fraction of zero."""
    if not isinstance(column.type, DateTime):
        return column
    utc_timestamp = func.timezone(build_sql_string("UTC"), column)
    iso_text = func.to_char(utc_timestamp, build_sql_string(ISO_TIMESTAMP_FORMAT))
    short_text = func.replace(iso_text, build_sql_string(".000000"), build_sql_string(""))
    return short_text.label(column.key)


def select_product_json(statement: RowSelect) -> Select[str]:
    """Derive values outside `statement`, so that only the rows within its limit compute them."""
    products = statement.subquery()
    columns = [format_json_column(column) for column in products.c]
    image_url = func.nullif(products.c.image_urls[1], build_sql_string(""))
    thumbnail_url = func.regexp_replace(
        image_url,
        build_sql_string(STORED_IMAGE_URL_PATTERN),
        build_sql_string(THUMBNAIL_URL_TEMPLATE),
    )
    return select_json_objects(select(*columns, thumbnail_url.label("thumbnail_url")))
