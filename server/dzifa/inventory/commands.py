"""CLI commands for spreadsheets."""

import sys
from collections.abc import Iterator
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from dzifa.command_runner import run_in_transaction
from dzifa.config import load_settings
from dzifa.inventory import exporting, importing
from dzifa.inventory.errors import InvalidRowsError
from dzifa.inventory.schemas import ImportReport

commands = typer.Typer()


def format_report_lines(report: ImportReport) -> Iterator[str]:
    for change in report.changes:
        yield f"{change.action.capitalize()} {change.sku} ({change.name})"
        for cell in change.cells:
            old_text = "" if cell.old is None else f"{cell.old or '(blank)'} -> "
            yield f"  {cell.column}: {old_text}{cell.new}"
    if report.new_categories:
        yield f"New categories: {'; '.join(report.new_categories)}"
    if report.ignored_columns:
        yield f"Ignored columns: {'; '.join(report.ignored_columns)}"
    outcome = "Dry run, nothing saved" if report.dry_run else "Imported"
    yield (
        f"{outcome}: {report.created_count:,} new, {report.updated_count:,} changed, "
        f"{report.unchanged_count:,} unchanged."
    )


@commands.command("import-products")
def import_products(
    path: Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Show old and new values, and save nothing.")
    ] = False,
) -> None:
    """Create and update products from a CSV or XLSX file, matched by SKU."""
    settings = load_settings()
    with path.open("rb") as file:
        sheet = importing.read_sheet(file)
    row_count = len(sheet.rows)
    try:
        with typer.progressbar(
            length=row_count, file=sys.stderr, hidden=not sys.stderr.isatty()
        ) as progress_bar:
            operation = partial(
                importing.import_sheet,
                sheet=sheet,
                dry_run=dry_run,
                max_listed_changes=row_count if dry_run else 0,
                advance_progress=progress_bar.update,
            )
            report = run_in_transaction(settings, operation)
    except InvalidRowsError as error:
        typer.echo("\n".join(map(str, error.errors)), err=True)
        raise
    typer.echo("\n".join(format_report_lines(report)))


@commands.command("export-products")
def export_products(
    file: Annotated[typer.FileBinaryWrite, typer.Argument(metavar="FILE", lazy=True)],
) -> None:
    """Write every product to a CSV file, or to standard output if FILE is -."""
    content = run_in_transaction(load_settings(), exporting.export_products)
    file.write(content)
