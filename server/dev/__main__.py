"""`python -m dev`: create, migrate and seed the database, then serve the development app."""

import os
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.app import load_dev_settings
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.seeding import seed_if_empty
from dzifa.catalog.vocabulary import refresh_search_vocabulary
from dzifa.command_runner import run_in_transaction
from dzifa.errors import ConfigurationError
from dzifa.migrations.runner import upgrade_database


def prepare_database() -> None:
    create_database_if_missing(get_database_url())
    upgrade_database(get_database_url())
    settings = load_dev_settings()
    run_in_transaction(settings, lambda session: seed_if_empty(session, settings.media_root))
    run_in_transaction(settings, refresh_search_vocabulary)


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    metro_port: Annotated[int, typer.Option(envvar="RCT_METRO_PORT")] = 8081,
    temporary: Annotated[bool, typer.Option(help="Use a new database; drop it on exit.")] = False,
) -> None:
    with ExitStack() as stack:
        if temporary:
            os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
            os.environ["MEDIA_ROOT"] = stack.enter_context(TemporaryDirectory())
        prepare_database()
        typer.echo(f"Preview  http://localhost:{metro_port}/preview.html")
        typer.echo(f"API      http://localhost:{port}")
        typer.echo(f"Console  http://localhost:{port}/console (logins: server/dev/logins.py)")
        uvicorn.run(
            "dev.app:create_dev_app",
            factory=True,
            host=host,
            port=port,
            reload=not temporary,
            access_log=False,
        )


if __name__ == "__main__":
    try:
        typer.run(run_dev_server)
    except ConfigurationError as error:
        sys.exit(f"Error: {error}")
