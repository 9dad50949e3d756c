"""Statements that return their rows as JSON.

Forwarding or parsing that text takes less CPU time than loading ORM objects or plain rows.
"""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import Select, Text, cast, func, select

from dzifa.database import Base
from dzifa.media.urls import STORED_IMAGE_URL_PATTERN, THUMBNAIL_URL_TEMPLATE

RowSelect = Select[*tuple[Any, ...]]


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


def select_product_json(statement: RowSelect) -> Select[str]:
    """Add thumbnail_url outside `statement`, so that only the rows within its limit compute it."""
    products = statement.subquery()
    image_url = func.nullif(products.c.image_urls[1], "")
    thumbnail_url = func.regexp_replace(image_url, STORED_IMAGE_URL_PATTERN, THUMBNAIL_URL_TEMPLATE)
    return select_json_objects(select(products, thumbnail_url.label("thumbnail_url")))
