from datetime import UTC, datetime, timedelta

import pytest

from dzifa.cleanup import delete_expired_rows
from dzifa.scheduler import run_with_session
from tests.fixtures.customers import CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE


@pytest.fixture
def count_rows_after_cleanup(database, execute_sql, time_machine):
    async def count(table_name, *, cleanup_time):
        time_machine.move_to(cleanup_time)
        await run_with_session(database, delete_expired_rows)
        return len(await execute_sql(f"SELECT 1 FROM {table_name}"))

    return count


@pytest.fixture
async def populate_tables(client, clerk_client, order, send_due_messages):
    await client.post("/auth/request-code", json={"phone": CUSTOMER_PHONE})
    await client.post("/auth/verify", json={"phone": OTHER_CUSTOMER_PHONE, "code": "000000"})
    await send_due_messages()


@pytest.mark.usefixtures("populate_tables")
@pytest.mark.parametrize(
    ("table_name", "retention"),
    [
        ("sign_in_failures", timedelta(minutes=10)),
        ("staff_sessions", timedelta(hours=12)),
        ("sign_in_codes", timedelta(days=1)),
        ("outbox_messages", timedelta(days=7)),
        ("sessions", timedelta(days=30)),
    ],
)
async def test_row_is_deleted_only_after_retention(count_rows_after_cleanup, table_name, retention):
    expiry_time = datetime.now(UTC) + retention
    margin = timedelta(minutes=1)

    assert await count_rows_after_cleanup(table_name, cleanup_time=expiry_time - margin) == 1
    assert await count_rows_after_cleanup(table_name, cleanup_time=expiry_time + margin) == 0


async def test_pending_outbox_message_is_kept(order, count_rows_after_cleanup):
    cleanup_time = datetime.now(UTC) + timedelta(days=8)

    assert await count_rows_after_cleanup("outbox_messages", cleanup_time=cleanup_time) == 1
