"""The `dzifa` command."""

import asyncio
import sys
from typing import Annotated

import typer
import uvicorn

from dzifa.accounts.phone import normalize_phone
from dzifa.config import load_settings
from dzifa.errors import ApiError, ConfigurationError
from dzifa.inventory.commands import commands as inventory_commands
from dzifa.migrations.runner import check_schema_version, upgrade_database
from dzifa.notifications.sockets import MAX_CLIENT_MESSAGE_BYTES
from dzifa.senders.interfaces import SendError
from dzifa.senders.sms import HttpSmsSender
from dzifa.staff.commands import commands as staff_commands

# Without a timeout, one stalled upload would block a restart indefinitely.
SHUTDOWN_TIMEOUT_SECONDS = 15

# Typer's own tracebacks print local variables, which include the settings.
cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(staff_commands)
cli.add_typer(inventory_commands)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database schema to the latest revision."""
    upgrade_database(load_settings().database_url.get_secret_value())
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the production server."""
    check_schema_version(load_settings().database_url.get_secret_value())
    uvicorn.run(
        "dzifa.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_CLIENT_MESSAGE_BYTES,
        # Messages are a few hundred bytes, and each socket would keep its own zlib buffers.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("send-test-sms")
def send_test_sms(phone: Annotated[str, typer.Argument(parser=normalize_phone)]) -> None:
    """Send one SMS to PHONE, a Ghana mobile number, through the configured gateway."""
    asyncio.run(HttpSmsSender(load_settings()).send(phone, "This is a test message from Dzifa."))
    typer.echo(f"The gateway accepted a message for {phone}.")


def main() -> None:
    try:
        cli(prog_name="dzifa")
    except (ApiError, ConfigurationError, SendError) as error:
        sys.exit(f"Error: {error}")
