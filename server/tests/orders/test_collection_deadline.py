import asyncio
from datetime import UTC, datetime

import pytest

from dzifa.orders.reminders import enqueue_due_reminders
from tests.fixtures.customers import CUSTOMER_PHONE

REMINDER_TIME = datetime(2026, 1, 14, 9, tzinfo=UTC)


@pytest.fixture
async def ready_order(order, advance_order, time_machine):
    time_machine.move_to(datetime(2026, 1, 8, 12, tzinfo=UTC))
    await advance_order(order, "ready_for_collection")
    return order


@pytest.fixture
def count_reminders(list_notifications):
    async def count():
        return [item["kind"] for item in await list_notifications()].count("collection_reminder")

    return count


async def test_collect_by_is_seven_days_after_ready(ready_order, get_customer_order):
    assert (await get_customer_order(ready_order))["collect_by"] == "2026-01-15"


@pytest.mark.parametrize(("hour", "expected_count"), [(8, 0), (9, 1)])
async def test_reminder_is_due_at_nine_on_day_before_collect_by(
    database, ready_order, count_reminders, time_machine, hour, expected_count
):
    time_machine.move_to(datetime(2026, 1, 14, hour, tzinfo=UTC))

    await enqueue_due_reminders(database)

    assert await count_reminders() == expected_count


async def test_concurrent_and_repeated_jobs_make_one_reminder(
    database, ready_order, count_reminders, time_machine
):
    time_machine.move_to(REMINDER_TIME)

    await asyncio.gather(*(enqueue_due_reminders(database) for _ in range(3)))
    await enqueue_due_reminders(database)

    assert await count_reminders() == 1


async def test_reminder_is_sent_by_sms(
    database, ready_order, send_due_messages, senders, time_machine
):
    time_machine.move_to(REMINDER_TIME)

    await enqueue_due_reminders(database)
    await send_due_messages()

    assert "is still waiting for you" in senders.sms.last_message_by_recipient[CUSTOMER_PHONE]


@pytest.mark.parametrize(
    ("day", "expected_deadline"), [(15, "by Thu 15 Jan"), (16, "as soon as you can")]
)
async def test_reminder_names_no_past_date(
    database, ready_order, list_notifications, time_machine, day, expected_deadline
):
    time_machine.move_to(datetime(2026, 1, day, 12, tzinfo=UTC))

    await enqueue_due_reminders(database)

    assert f"Please collect it {expected_deadline} at" in (await list_notifications())[0]["body"]


async def test_collected_order_gets_no_reminder(
    database, ready_order, post_order_status, count_reminders, time_machine
):
    await post_order_status(ready_order, "collected")
    time_machine.move_to(REMINDER_TIME)

    await enqueue_due_reminders(database)

    assert await count_reminders() == 0


@pytest.mark.parametrize(("day", "is_overdue"), [(15, False), (16, True)])
async def test_order_is_overdue_from_day_after_collect_by(
    clerk_client, ready_order, get_customer_order, time_machine, day, is_overdue
):
    time_machine.move_to(datetime(2026, 1, day, 12, tzinfo=UTC))

    overdue_orders = (await clerk_client.get("/staff/orders?overdue=true")).json()["items"]

    assert bool(overdue_orders) is is_overdue
    assert (await get_customer_order(ready_order))["is_overdue"] is is_overdue
