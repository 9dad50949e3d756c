import asyncio

import pytest
from typer.testing import CliRunner

from dzifa.cli import cli
from dzifa.inventory import commands


@pytest.fixture
def sheet_path(tmp_path):
    return tmp_path / "products.csv"


@pytest.fixture
def run_command(app, settings, monkeypatch):
    monkeypatch.setattr(commands, "load_settings", lambda: settings)

    async def run(*arguments):
        return await asyncio.to_thread(CliRunner().invoke, cli, list(map(str, arguments)))

    return run


async def test_import_saves_products(run_command, sheet_path, execute_sql):
    sheet_path.write_text("sku,name,category,price\nA1,Rug,Rugs,5")

    await run_command("import-products", sheet_path)

    assert await execute_sql("SELECT sku FROM products") == [("A1",)]


async def test_dry_run_prints_old_and_new_values(run_command, sheet_path, create_product):
    await create_product(sku="A1", name="Rug", price_pesewas=500)
    sheet_path.write_text("sku,price\nA1,6")

    result = await run_command("import-products", sheet_path, "--dry-run")

    assert result.stdout.splitlines() == [
        "Update A1 (Rug)",
        "  price: 5.00 -> 6.00",
        "Dry run, nothing saved: 0 new, 1 changed, 0 unchanged.",
    ]


async def test_invalid_row_fails_with_row_and_column(run_command, sheet_path):
    sheet_path.write_text("sku,name,category,price\nA1,Rug,Rugs,-5")

    result = await run_command("import-products", sheet_path)

    assert (result.exit_code, result.stderr) == (1, "Row 2, price: Cannot be negative.\n")


async def test_exported_file_imports_unchanged(run_command, sheet_path, create_product):
    await create_product()
    await run_command("export-products", sheet_path)

    result = await run_command("import-products", sheet_path)

    assert "0 new, 0 changed, 1 unchanged" in result.stdout
