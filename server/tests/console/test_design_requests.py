import pytest


@pytest.fixture
def request_url(design_request):
    return f"/console/design-requests/{design_request['id']}"


@pytest.fixture
def get_customer_request(customer_client):
    async def get():
        return (await customer_client.get("/design-requests")).json()[0]

    return get


async def test_reply_with_picks_reaches_customer(
    clerk_browser, request_url, create_product, get_customer_request
):
    product = await create_product(price_pesewas=15000)
    picks = {"items-product_id": str(product.id), "items-qty": "2"}

    await clerk_browser.submit_form(request_url, "Send reply", reply="Try these.", **picks)

    expected = {"status": "answered", "reply": "Try these.", "total_pesewas": 30000}
    assert expected.items() <= (await get_customer_request()).items()


@pytest.mark.parametrize("qty", ["21", "0", "two", ""])
async def test_invalid_quantity_keeps_reply_and_picks(
    clerk_browser, request_url, create_product, qty
):
    product = await create_product()
    values = {"reply": ["Try these."], "items-product_id": [str(product.id)], "items-qty": [qty]}

    response = await clerk_browser.submit_form(request_url, "Send reply", **values)

    assert f'id="{product.id}-error"' in response.text
    assert values.items() <= clerk_browser.get_form(response, "Send reply")["values"].items()


async def test_empty_reply_is_refused(clerk_browser, request_url):
    response = await clerk_browser.submit_form(request_url, "Send reply")

    assert "Write a reply, or pick at least one product." in response.text


@pytest.mark.parametrize(
    ("button_label", "status"), [("Mark as in review", "in_review"), ("Close request", "closed")]
)
async def test_status_button(
    clerk_browser, request_url, get_customer_request, button_label, status
):
    response = await clerk_browser.submit_form(request_url, button_label)

    assert response.status_code == 200
    assert (await get_customer_request())["status"] == status


async def test_reply_to_request_closed_meanwhile_is_kept(
    clerk_browser, request_url, patch_design_request
):
    page = await clerk_browser.get(request_url)
    await patch_design_request(status="closed")

    response = await clerk_browser.submit_form(page, "Send reply", reply="Try a jute rug.")

    assert "This request has been closed" in response.text
    assert "Try a jute rug." in response.text


async def test_product_search_lists_only_active_products(clerk_browser, create_product):
    await create_product(name="Rattan Mirror")
    await create_product(name="Rattan Chair", active=False)

    response = await clerk_browser.get("/console/product-search?field_name=items&q=ratt")

    assert "Rattan Mirror" in response.text
    assert "Rattan Chair" not in response.text


async def test_closed_requests_list_newest_first(clerk_browser, post_design_request, execute_sql):
    await post_design_request(room_type="Bedroom")
    await post_design_request(room_type="Kitchen")
    await execute_sql("UPDATE design_requests SET status = 'closed'")

    html = (await clerk_browser.get("/console/design-requests?status=closed")).text

    assert html.index("Kitchen") < html.index("Bedroom")
