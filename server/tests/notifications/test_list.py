import pytest


async def test_notification_names_its_subject(order, advance_order, list_notifications):
    await advance_order(order, "confirmed")

    [notification] = await list_notifications()

    assert (notification["subject_type"], notification["subject_id"]) == ("order", order["id"])


async def test_created_after_returns_only_later_notifications(
    order, post_order_status, list_notifications
):
    await post_order_status(order, "confirmed")
    [last_seen] = await list_notifications()
    await post_order_status(order, "ready_for_collection")

    missed = await list_notifications(created_after=last_seen["created_at"])

    assert [notification["kind"] for notification in missed] == ["order_ready"]


async def test_notifications_are_paged(customer_client, order, advance_order, list_notifications):
    await advance_order(order, "collected")
    first_page = (await customer_client.get("/notifications?limit=2")).json()

    last_items = await list_notifications(cursor=first_page["next_cursor"])

    assert [notification["kind"] for notification in last_items] == ["order_confirmed"]


async def test_other_customer_sees_no_notification(other_customer_client, order, advance_order):
    await advance_order(order, "confirmed")

    assert (await other_customer_client.get("/notifications")).json()["items"] == []


@pytest.mark.parametrize(
    ("created_after", "expected_status_code"),
    [
        ("2026-01-08T12:00:00+23:00", 200),
        ("2026-01-08T12:00:00", 422),
        ("0001-01-01T00:00:00+01:00", 422),
    ],
)
async def test_unusual_created_after_is_converted_or_refused(
    customer_client, created_after, expected_status_code
):
    response = await customer_client.get("/notifications", params={"created_after": created_after})

    assert response.status_code == expected_status_code
