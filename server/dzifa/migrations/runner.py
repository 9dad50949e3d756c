"""Alembic commands for callers that have a database URL and no alembic.ini."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, NullPool, create_engine
from sqlalchemy.exc import ArgumentError, OperationalError

from dzifa.database import build_driver_url
from dzifa.errors import ConfigurationError


@contextmanager
def open_connection(database_url: str) -> Iterator[Connection]:
    """Yield a synchronous connection. Raises ConfigurationError with the cause of a failure."""
    try:
        connection = create_engine(build_driver_url(database_url), poolclass=NullPool).connect()
    except (ArgumentError, ValueError):
        raise ConfigurationError("DATABASE_URL is not a valid PostgreSQL URL.") from None
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise ConfigurationError(f"Cannot connect to DATABASE_URL: {cause}") from None
    with connection:
        yield connection


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "dzifa:migrations")
    return config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


def check_schema_version(database_url: str) -> None:
    """Raise ConfigurationError unless the database is at the latest revision."""
    expected_revision = ScriptDirectory(Path(__file__).parent).get_current_head()
    with open_connection(database_url) as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    if current_revision != expected_revision:
        raise ConfigurationError(
            f"The database schema is at revision {current_revision}, "
            f"expected {expected_revision}. Run `dzifa migrate`."
        )
