"""Creation and removal of development and test databases on the DATABASE_URL server."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, make_url, text

from dzifa.migrations.runner import open_connection

DEFAULT_DATABASE_URL = "postgresql:///dzifa_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def open_maintenance_connection(database_url: str) -> Iterator[Connection]:
    with open_connection(replace_database_name(database_url, "postgres")) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with open_maintenance_connection(database_url) as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(lookup, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            # template1 is SQL_ASCII in a cluster that was created without a locale.
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it on exit."""
    name = f"dzifa_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with open_maintenance_connection(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
