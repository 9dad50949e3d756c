import asyncio
from uuid import uuid4

import pytest

from dzifa.catalog.schemas import Product
from dzifa.design_requests.staff_service import count_requests


def build_items(*products, qty=1):
    return [{"product_id": str(product.id), "qty": qty} for product in products]


@pytest.fixture
def get_customer_request(customer_client):
    async def get():
        return (await customer_client.get("/design-requests")).json()[0]

    return get


async def test_reply_sets_status_answered(patch_design_request, get_customer_request):
    await patch_design_request(reply="Try a jute rug.")

    request = await get_customer_request()
    assert (request["status"], request["reply"]) == ("answered", "Try a jute rug.")


async def test_repeated_reply_notifies_once(
    design_request, patch_design_request, list_notifications
):
    await asyncio.gather(
        *(patch_design_request(status="answered", reply="Try a jute rug.") for _ in range(3))
    )

    assert [(item["kind"], item["subject_id"]) for item in await list_notifications()] == [
        ("design_request_answered", design_request["id"])
    ]


async def test_review_does_not_notify(patch_design_request, list_notifications):
    await patch_design_request(status="in_review")

    assert await list_notifications() == []


async def test_empty_answer_is_refused(patch_design_request):
    response = await patch_design_request(status="answered", reply=" ")

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "reply")


async def test_request_cannot_return_to_sent(patch_design_request):
    await patch_design_request(status="in_review")

    response = await patch_design_request(status="sent")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_withdrawn_request_cannot_be_answered(
    customer_client, design_request, patch_design_request
):
    await customer_client.post(f"/design-requests/{design_request['id']}/close")

    response = await patch_design_request(reply="Try a jute rug.")

    assert (response.status_code, response.json()["code"]) == (409, "design_request_closed")


async def test_item_embeds_whole_product(
    client, create_product, patch_design_request, get_customer_request
):
    await patch_design_request(items=build_items(await create_product()))

    [item] = (await get_customer_request())["items"]

    [listed_product] = (await client.get("/products")).json()["items"]
    assert Product.model_validate(item["product"]) == Product.model_validate(listed_product)


async def test_total_sums_available_items_at_current_prices(
    create_product, patch_design_request, get_customer_request, execute_sql
):
    available = await create_product()
    sold_out = await create_product(stock_qty=0)
    inactive = await create_product(active=False)
    await patch_design_request(items=build_items(available, sold_out, inactive, qty=2))

    await execute_sql("UPDATE products SET price_pesewas = 700")

    assert (await get_customer_request())["total_pesewas"] == 1400


async def test_items_replace_earlier_items_in_sent_order(
    create_product, patch_design_request, get_customer_request
):
    rug, lamp, vase = [await create_product(name=name) for name in ("Rug", "Lamp", "Vase")]
    await patch_design_request(items=build_items(rug, lamp))

    await patch_design_request(items=build_items(vase, rug, qty=3))

    items = (await get_customer_request())["items"]
    assert [(item["product"]["name"], item["qty"]) for item in items] == [("Vase", 3), ("Rug", 3)]


async def test_reply_keeps_items(create_product, patch_design_request, get_customer_request):
    await patch_design_request(items=build_items(await create_product()))

    await patch_design_request(reply="Try this stool.")

    assert len((await get_customer_request())["items"]) == 1


async def test_unknown_and_repeated_products_are_named(create_product, patch_design_request):
    product = await create_product()
    items = [*build_items(product, product), {"product_id": str(uuid4()), "qty": 1}]

    response = await patch_design_request(items=items)

    fields = [error["field"] for error in response.json()["fields"]]
    assert fields == ["items.1.product_id", "items.2.product_id"]


async def test_queue_lists_one_status_oldest_first(
    clerk_client, patch_design_request, post_design_request
):
    await patch_design_request(status="in_review")
    sent_ids = [(await post_design_request()).json()["id"] for _ in range(2)]

    page = (await clerk_client.get("/staff/design-requests?status=sent")).json()

    assert [request["id"] for request in page["items"]] == sent_ids


async def test_staff_request_has_customer_contact(clerk_client, design_request):
    response = await clerk_client.get(f"/staff/design-requests/{design_request['id']}")

    assert response.json()["customer"]["phone"] == "+233244123456"


async def test_customer_token_is_refused(customer_client):
    assert (await customer_client.get("/staff/design-requests")).status_code == 401


async def test_requests_are_counted_by_status(database, design_request):
    async with database.open_autocommit_session() as session:
        counts = await count_requests(session)

    assert counts == {"sent": 1, "in_review": 0, "answered": 0, "closed": 0}
