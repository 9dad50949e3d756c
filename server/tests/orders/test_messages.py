from datetime import UTC, datetime

import pytest

from tests.fixtures.customers import CUSTOMER_PHONE

STAFF_EMAIL = "staff@example.com"


async def test_each_status_change_makes_one_notification(order, advance_order, list_notifications):
    await advance_order(order, "collected")

    assert [item["kind"] for item in await list_notifications()] == [
        "order_collected",
        "order_ready",
        "order_confirmed",
    ]


async def test_status_change_is_pushed(
    push_token, order, advance_order, send_due_messages, senders
):
    await advance_order(order, "confirmed")
    await send_due_messages()

    assert senders.push.last_message_by_recipient == {
        push_token: f"Order confirmed\nWe are getting order {order['number']} ready."
    }


async def test_notify_off_prevents_push(
    customer_client, push_token, order, advance_order, send_due_messages, senders
):
    await customer_client.patch("/profile", json={"notify": False})

    await advance_order(order, "confirmed")
    await send_due_messages()

    assert senders.push.last_message_by_recipient == {}


async def test_ready_order_is_announced_by_sms_with_notify_off(
    customer_client, order, advance_order, send_due_messages, senders, time_machine
):
    time_machine.move_to(datetime(2026, 1, 8, 12, tzinfo=UTC))
    await customer_client.patch("/profile", json={"notify": False})

    await advance_order(order, "ready_for_collection")
    await send_due_messages()

    assert senders.sms.last_message_by_recipient[CUSTOMER_PHONE] == (
        f"Dzifa: Order {order['number']} is ready for collection. "
        "Please collect it by Thu 15 Jan at Dzifa Osu."
    )


async def test_staff_cancellation_sms_has_reason_in_gsm7(
    order, post_order_status, send_due_messages, senders
):
    await post_order_status(order, "cancelled", message="It’s cracked – sorry.")
    await send_due_messages()

    assert senders.sms.last_message_by_recipient[CUSTOMER_PHONE] == (
        f"Dzifa: Order {order['number']} was cancelled. It's cracked - sorry."
    )


async def test_confirmation_sends_no_sms(order, advance_order, send_due_messages, senders):
    await advance_order(order, "confirmed")
    await send_due_messages()

    assert senders.sms.last_message_by_recipient == {}


async def test_customer_cancellation_sends_no_sms(
    customer_client, order, send_due_messages, senders
):
    await customer_client.post(f"/orders/{order['id']}/cancel")
    await send_due_messages()

    assert senders.sms.last_message_by_recipient == {}


async def test_new_order_is_mailed_to_staff(
    create_product, submit_order, send_due_messages, senders
):
    sofa = await create_product(name="Cane Sofa", sku="FUR-1", price_pesewas=125_000)

    order = await submit_order(sofa, qty=2, collector_name="Kofi")
    await send_due_messages()

    assert senders.mail.last_message_by_recipient[STAFF_EMAIL].splitlines() == [
        f"New order {order['number']} for Dzifa Osu",
        f"Customer: {CUSTOMER_PHONE}",
        "Showroom: Dzifa Osu",
        "Collector: Kofi",
        "Note: None",
        "",
        "2 × Cane Sofa (FUR-1) at GHS 1,250.00",
        "",
        "To pay at collection: GHS 2,500.00",
    ]


async def test_no_mail_is_enqueued_without_smtp_url(
    settings, create_product, submit_order, execute_sql
):
    settings.smtp_url = None

    await submit_order(await create_product())

    assert await execute_sql("SELECT id FROM outbox_messages") == []


@pytest.mark.usefixtures("push_token")
async def test_failing_senders_do_not_undo_status_change(
    order, advance_order, send_due_messages, senders, get_customer_order
):
    senders.sms.should_fail = senders.push.should_fail = True

    await advance_order(order, "ready_for_collection")
    await send_due_messages()

    assert (await get_customer_order(order))["status"] == "ready_for_collection"
