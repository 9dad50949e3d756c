"""The declarative base, and the column and index types that models share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, Index, MetaData, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column

# A trigram index cannot find a shorter substring, so searching for one scans the whole table.
TRIGRAM_LENGTH = 3
# Every lookup in a GIN index scans its whole pending list, whose default limit is 4,096 kB.
GIN_OPTIONS = {"gin_pending_list_limit": 64}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
    }


# Server defaults let staff insert rows from the database console.
UuidKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]
Timestamp = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]
ActiveFlag = Annotated[bool, mapped_column(server_default="true")]
PesewasColumn = Annotated[int, mapped_column(BigInteger)]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a text column type whose check constraint allows the values of `enum_class`."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_trigram_index(column_name: str, *, name: str | None = None) -> Index:
    return Index(
        name,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        postgresql_with=GIN_OPTIONS,
    )
