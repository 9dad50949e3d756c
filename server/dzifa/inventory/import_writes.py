"""Writing of an import's rows.

Each batch is one statement with one JSON parameter. Binding a parameter for every value would
cost the event loop more time than PostgreSQL takes to write the rows.
"""

from collections import defaultdict
from collections.abc import Callable, Iterator
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, func, insert, literal, literal_column, update
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.catalog.models import Product
from dzifa.catalog.vocabulary import refresh_search_vocabulary
from dzifa.inventory.import_plan import ImportPlan, PlannedRow

WRITE_BATCH_SIZE = 2000

Batch = list[dict[str, Any]]
# Receives the number of rows finished since the previous call.
ProgressCallback = Callable[[int], None]


def split_into_batches(rows: list[PlannedRow]) -> Iterator[Batch]:
    """Yield the rows' attributes, in batches whose rows all set the same columns."""
    groups: defaultdict[frozenset[str], Batch] = defaultdict(list)
    for row in rows:
        groups[frozenset(row.attributes)].append(row.attributes)
    for group in groups.values():
        for start_index in range(0, len(group), WRITE_BATCH_SIZE):
            yield group[start_index : start_index + WRITE_BATCH_SIZE]


def build_recordset(batch: Batch) -> TableValuedAlias:
    document = literal(to_json(batch).decode()).cast(JSON)
    recordset = func.json_populate_recordset(literal_column("NULL::products"), document)
    return recordset.table_valued(*batch[0])


async def insert_products(session: AsyncSession, batch: Batch) -> None:
    records = build_recordset(batch).select()
    await session.execute(
        insert(Product).from_select(list(batch[0]), records, include_defaults=False)
    )


async def update_products(session: AsyncSession, batch: Batch) -> None:
    recordset = build_recordset(batch)
    await session.execute(
        update(Product)
        .where(Product.id == recordset.c.id)
        .values({name: recordset.c[name] for name in batch[0] if name != "id"})
        .execution_options(synchronize_session=False)
    )


async def apply_plan(
    session: AsyncSession, plan: ImportPlan, advance_progress: ProgressCallback
) -> None:
    session.add_all(plan.new_categories)
    await session.flush()
    for batch in split_into_batches(plan.inserts):
        await insert_products(session, batch)
        advance_progress(len(batch))
    for batch in split_into_batches(plan.updates):
        await update_products(session, batch)
        advance_progress(len(batch))
    await refresh_search_vocabulary(session)
