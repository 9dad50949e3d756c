"""CLI commands for staff accounts."""

import sys
from functools import partial
from typing import Annotated

import typer

from dzifa.command_runner import run_in_transaction
from dzifa.config import load_settings
from dzifa.staff import service
from dzifa.staff.models import StaffRole

commands = typer.Typer()

EmailOption = Annotated[str, typer.Option()]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


def read_password(*, from_stdin: bool) -> str:
    if from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@commands.command("create-staff")
def create_staff(
    email: EmailOption,
    role: Annotated[StaffRole, typer.Option()],
    password_stdin: PasswordStdinOption = False,
) -> None:
    """Create a staff account."""
    settings = load_settings()
    password = read_password(from_stdin=password_stdin)
    run_in_transaction(
        settings, partial(service.create_staff_member, email=email, password=password, role=role)
    )
    typer.echo(f"Created {role} {email}.")


@commands.command("disable-staff")
def disable_staff(email: EmailOption) -> None:
    """Disable a staff account and end its sessions."""
    run_in_transaction(load_settings(), partial(service.disable_staff_member, email=email))
    typer.echo(f"Disabled {email}.")


@commands.command("reset-staff-password")
def reset_staff_password(email: EmailOption, password_stdin: PasswordStdinOption = False) -> None:
    """Set a new password, end the account's sessions, and enable it if it is disabled."""
    settings = load_settings()
    password = read_password(from_stdin=password_stdin)
    run_in_transaction(settings, partial(service.reset_password, email=email, password=password))
    typer.echo(f"Reset the password of {email}.")
