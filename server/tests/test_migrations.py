import pytest
from alembic import command

from dev.databases import create_temporary_database
from dzifa.errors import ConfigurationError
from dzifa.migrations.runner import build_alembic_config, check_schema_version


def test_migrations_match_models(database_url, tmp_path):
    config = build_alembic_config(database_url)
    with (tmp_path / "output.txt").open("w") as config.stdout:
        command.check(config)

    assert "No new upgrade operations detected" in (tmp_path / "output.txt").read_text()


def test_unmigrated_database_is_refused():
    with (
        create_temporary_database() as database_url,
        pytest.raises(ConfigurationError, match="dzifa migrate"),
    ):
        check_schema_version(database_url)
