import os

from alembic import context
from sqlalchemy import func, select

import dzifa.api  # noqa: F401  (importing the routers registers every model)
from dzifa.migrations.runner import open_connection
from dzifa.models import Base

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with open_connection(database_url) as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Serialises `dzifa migrate` when several hosts deploy at once.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
        context.run_migrations()
