import asyncio

import pytest

from dzifa.notifications import outbox
from dzifa.notifications.models import Channel, OutboxMessage
from tests.fixtures.customers import CUSTOMER_PHONE


@pytest.fixture
async def enqueue_sms(customer_client, save_entity):
    profile_id = (await customer_client.get("/profile")).json()["id"]
    return lambda text: save_entity(
        OutboxMessage(
            profile_id=profile_id, channel=Channel.SMS, recipient=CUSTOMER_PHONE, body=text
        )
    )


@pytest.fixture
def send_retries(execute_sql, send_due_messages):
    """Skip the retry delay of every pending message, and run the outbox jobs."""

    async def send():
        await execute_sql(
            "UPDATE outbox_messages SET next_attempt_at = now() WHERE next_attempt_at IS NOT NULL"
        )
        await send_due_messages()

    return send


@pytest.fixture
def sent_texts(senders, monkeypatch):
    """Every SMS text that was sent. The send of the text "hang" never returns."""
    texts = []

    async def send(phone, text):
        if text == "hang":
            await asyncio.Event().wait()
        texts.append(text)

    monkeypatch.setattr(senders.sms, "send", send)
    return texts


async def test_concurrent_jobs_send_each_message_once(enqueue_sms, send_due_messages, sent_texts):
    texts = [f"Message {index:02d}" for index in range(45)]
    for text in texts:
        await enqueue_sms(text)

    await asyncio.gather(*(send_due_messages() for _ in range(3)))

    assert sorted(sent_texts) == texts


async def test_sent_message_is_not_retried(enqueue_sms, send_retries, sent_texts):
    await enqueue_sms("Hello")

    await send_retries()
    await send_retries()

    assert sent_texts == ["Hello"]


async def test_failed_message_is_retried(enqueue_sms, send_due_messages, send_retries, senders):
    await enqueue_sms("Hello")
    senders.sms.should_fail = True
    await send_due_messages()
    senders.sms.should_fail = False

    await send_retries()

    assert senders.sms.last_message_by_recipient == {CUSTOMER_PHONE: "Hello"}


async def test_fifth_failure_delays_retry_by_five_minutes(
    enqueue_sms, send_retries, senders, execute_sql
):
    await enqueue_sms("Hello")
    senders.sms.should_fail = True

    for _ in range(5):
        await send_retries()

    [(delay,)] = await execute_sql("SELECT next_attempt_at - now() FROM outbox_messages")
    assert round(delay.total_seconds() / 60) == 5


async def test_retries_stop_after_ten_attempts(enqueue_sms, send_retries, senders, execute_sql):
    await enqueue_sms("Hello")
    senders.sms.should_fail = True

    for _ in range(11):
        await send_retries()

    rows = await execute_sql("SELECT attempt_count, next_attempt_at FROM outbox_messages")
    assert rows == [(10, None)]


async def test_hanging_send_does_not_delay_later_message(
    database, senders, enqueue_sms, sent_texts
):
    dispatcher = outbox.OutboxDispatcher(database, senders, Channel.SMS)

    for text in ("hang", "Hello"):
        await enqueue_sms(text)
        await dispatcher.dispatch_due_messages()
    _, (hanging_task,) = await asyncio.wait(dispatcher.tasks, return_when=asyncio.FIRST_COMPLETED)
    hanging_task.cancel()

    assert sent_texts == ["Hello"]


async def test_hanging_send_times_out(
    enqueue_sms, send_due_messages, sent_texts, execute_sql, monkeypatch
):
    monkeypatch.setattr(outbox, "SEND_TIMEOUT_SECONDS", 0.01)
    await enqueue_sms("hang")

    await send_due_messages()

    assert await execute_sql("SELECT last_error FROM outbox_messages") == [("TimeoutError",)]


async def test_claim_of_stopped_process_is_sent_after_it_expires(
    database, enqueue_sms, send_due_messages, send_retries, sent_texts
):
    await enqueue_sms("Hello")
    async with database.open_write_session() as session:
        await outbox.claim_due_messages(session, channel=Channel.SMS, limit=1)

    await send_due_messages()
    assert sent_texts == []
    await send_retries()
    assert sent_texts == ["Hello"]


async def test_failed_ready_sms_is_not_retried_after_cancellation(
    order, advance_order, post_order_status, send_due_messages, send_retries, senders
):
    await advance_order(order, "ready_for_collection")
    senders.sms.should_fail = True
    await send_due_messages()
    senders.sms.should_fail = False

    await post_order_status(order, "cancelled")
    await send_due_messages()
    await send_retries()

    assert "was cancelled" in senders.sms.last_message_by_recipient[CUSTOMER_PHONE]
