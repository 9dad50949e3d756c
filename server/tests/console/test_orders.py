from datetime import timedelta

import pytest
import time_machine

HTML_TEXT = '<img src=x onerror="alert(1)">'
ESCAPED_TEXT = "&lt;img src=x onerror=&#34;alert(1)&#34;&gt;"


@pytest.fixture
def order_url(order):
    return f"/console/orders/{order['id']}"


@pytest.fixture
async def ready_order(order, advance_order, execute_sql):
    await advance_order(order, "ready_for_collection")
    await execute_sql("UPDATE orders SET collection_code = '918273'")
    return order


async def test_queue_lists_oldest_first(clerk_browser, order, submit_order, create_product):
    newer_order = await submit_order(await create_product())

    html = (await clerk_browser.get("/console/orders")).text

    assert html.index(order["number"]) < html.index(newer_order["number"])


async def test_closed_orders_list_newest_first(
    clerk_browser, order, submit_order, create_product, advance_order
):
    newer_order = await submit_order(await create_product())
    await advance_order(order, "collected")
    await advance_order(newer_order, "collected")

    html = (await clerk_browser.get("/console/orders?status=collected")).text

    assert html.index(newer_order["number"]) < html.index(order["number"])


async def test_queue_remembers_showroom_filter(clerk_browser, order, create_showroom):
    other_showroom = await create_showroom(name="Dzifa Spintex")
    await clerk_browser.get(f"/console/orders?showroom={other_showroom.id}")

    assert "No new orders" in (await clerk_browser.get("/console/orders")).text


@pytest.mark.parametrize(("day_offset", "is_listed"), [(-2, True), (2, False)])
async def test_overdue_list_follows_collect_by(
    clerk_browser, ready_order, execute_sql, day_offset, is_listed
):
    await execute_sql("UPDATE orders SET collect_by = current_date + :days", days=day_offset)

    response = await clerk_browser.get("/console/orders?status=overdue")

    assert (ready_order["number"] in response.text) is is_listed


async def test_search_finds_order_by_phone(clerk_browser, order):
    response = await clerk_browser.get("/console/orders/search", params={"q": "024 412 3456"})

    assert order["number"] in response.text


async def test_next_step_records_staff_member(clerk_browser, order_url):
    response = await clerk_browser.submit_form(order_url, "Confirm order")

    assert "by console-clerk@example.com" in response.text
    assert "Mark ready for collection" in response.text


async def test_repeated_step_does_not_advance_twice(
    clerk_browser, order, order_url, get_customer_order
):
    page = await clerk_browser.get(order_url)
    await clerk_browser.submit_form(page, "Confirm order")

    response = await clerk_browser.submit_form(page, "Confirm order")

    assert "This order has already changed." in response.text
    assert (await get_customer_order(order))["status"] == "confirmed"


async def test_hand_over_with_code(clerk_browser, ready_order, order_url):
    response = await clerk_browser.submit_form(order_url, "Hand over", collection_code="918 273")

    assert "Collected with the code" in response.text


@pytest.mark.parametrize(
    ("code", "message"),
    [("111111", "not this order’s code"), ("", "This is required."), ("12", "Must be 6 digits.")],
)
async def test_hand_over_refuses_wrong_code(
    clerk_browser, ready_order, order_url, get_customer_order, code, message
):
    response = await clerk_browser.submit_form(order_url, "Hand over", collection_code=code)

    assert message in response.text
    assert (await get_customer_order(ready_order))["status"] == "ready_for_collection"


async def test_hand_over_without_code_is_recorded(clerk_browser, ready_order, order_url):
    response = await clerk_browser.submit_form(order_url, "Hand over without the code")

    assert "Collected without the code" in response.text


async def test_order_found_by_code_needs_no_second_entry(clerk_browser, ready_order):
    page = await clerk_browser.submit_form("/console", "Find", collection_code="918273")

    response = await clerk_browser.submit_form(page, "Hand over")

    assert "Collected with the code" in response.text


async def test_expired_code_proof_is_refused(clerk_browser, ready_order):
    page = await clerk_browser.submit_form("/console", "Find", collection_code="918273")

    with time_machine.travel(timedelta(minutes=31)):
        response = await clerk_browser.submit_form(page, "Hand over")

    assert response.status_code == 422


async def test_code_proof_applies_to_one_order(
    clerk_browser, ready_order, submit_order, create_product, advance_order
):
    other_order = await submit_order(await create_product())
    await advance_order(other_order, "ready_for_collection")
    page = await clerk_browser.submit_form("/console", "Find", collection_code="918273")
    other_url = str(page.url).replace(ready_order["id"], other_order["id"])

    assert (await clerk_browser.submit_form(other_url, "Hand over")).status_code == 422


async def test_unknown_code_is_not_redisplayed(clerk_browser, ready_order):
    response = await clerk_browser.submit_form("/console", "Find", collection_code="564738")

    assert "No open order has this code." in response.text
    assert "564738" not in response.text


async def test_no_page_or_url_holds_collection_code(clerk_browser, ready_order, order_url):
    pages = [
        await clerk_browser.get("/console/orders?status=ready_for_collection"),
        await clerk_browser.get(f"/console/orders/search?q={ready_order['number']}"),
        await clerk_browser.get(order_url),
        await clerk_browser.get(f"{order_url}/pick-list"),
        await clerk_browser.submit_form("/console", "Find", collection_code="918273"),
        await clerk_browser.submit_form(order_url, "Hand over", collection_code="918273"),
    ]

    for page in pages:
        assert ready_order["number"] in page.text
        assert "918273" not in f"{page.url} {page.text}"


async def test_customer_sees_cancellation_reason(
    clerk_browser, order, order_url, get_customer_order
):
    await clerk_browser.submit_form(order_url, "Cancel order", message="The stool is damaged.")

    event = (await get_customer_order(order))["events"][-1]
    assert (event["status"], event["message"]) == ("cancelled", "The stool is damaged.")


async def test_cancellation_requires_reason(clerk_browser, order, order_url, get_customer_order):
    response = await clerk_browser.submit_form(order_url, "Cancel order", message=" ")

    assert "Tell the customer why" in response.text
    assert (await get_customer_order(order))["status"] == "submitted"


async def test_order_of_deleted_account_renders(
    clerk_browser, customer_client, ready_order, order_url
):
    await customer_client.delete("/account")

    for url in ("/console/orders?status=ready_for_collection", order_url):
        assert "Deleted account" in (await clerk_browser.get(url)).text


async def test_customer_html_shows_as_text(
    clerk_browser, customer_client, submit_order, create_product, post_design_request
):
    await customer_client.patch("/profile", json={"display_name": HTML_TEXT})
    order = await submit_order(await create_product(), collector_name=HTML_TEXT, note=HTML_TEXT)
    fields = dict.fromkeys(["room_type", "room_size", "notes", "contact_time"], HTML_TEXT)
    design_request = (await post_design_request(**fields)).json()

    for path in (
        "orders",
        f"orders/{order['id']}",
        f"orders/{order['id']}/pick-list",
        f"orders/search?q={HTML_TEXT}",
        "design-requests",
        f"design-requests/{design_request['id']}",
    ):
        html = (await clerk_browser.get(f"/console/{path}")).text
        assert ESCAPED_TEXT in html
        assert "<img src=x" not in html
