"""Statements that return their rows as one JSON array.

Parsing that text with Pydantic takes less CPU time than loading ORM objects or plain rows.
"""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import Select, Text, cast, func, select

from dzifa.database import Base

RowSelect = Select[*tuple[Any, ...]]


def select_model_columns(entity: type[Base], model: type[BaseModel]) -> RowSelect:
    """Select the columns of `entity` that are fields of `model`."""
    return select(*(column for column in entity.__table__.c if column.key in model.model_fields))


def select_json_array(statement: RowSelect) -> Select[str]:
    """Select the rows of `statement`, in its order, as the text of a JSON array of objects."""
    rows = statement.subquery().table_valued()
    return select(func.coalesce(cast(func.json_agg(rows), Text), "[]"))
