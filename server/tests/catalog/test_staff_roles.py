import pytest

UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"
RESOURCES = ["categories", "products", "bundles", "showrooms", "albums"]
READ_ROUTES = [
    *(("GET", f"/staff/{resource}") for resource in RESOURCES),
    ("GET", "/staff/products/export"),
    ("GET", f"/staff/products/{UNKNOWN_ID}"),
    ("GET", f"/staff/products/{UNKNOWN_ID}/stock"),
]
EDIT_ROUTES = [
    *(("POST", f"/staff/{resource}") for resource in RESOURCES),
    *(("PATCH", f"/staff/{resource}/{UNKNOWN_ID}") for resource in RESOURCES),
    ("POST", f"/staff/products/{UNKNOWN_ID}/stock"),
    ("POST", "/staff/products/import"),
    ("POST", "/staff/media"),
]


async def fetch_status_codes(client, routes):
    return {route: (await client.request(*route)).status_code for route in routes}


async def test_clerk_cannot_edit(clerk_client):
    assert await fetch_status_codes(clerk_client, EDIT_ROUTES) == dict.fromkeys(EDIT_ROUTES, 403)


@pytest.mark.parametrize("routes", [READ_ROUTES, EDIT_ROUTES])
async def test_customer_is_refused(customer_client, routes):
    assert await fetch_status_codes(customer_client, routes) == dict.fromkeys(routes, 401)


@pytest.mark.parametrize("routes", [READ_ROUTES, EDIT_ROUTES])
async def test_guest_is_refused(client, routes):
    assert await fetch_status_codes(client, routes) == dict.fromkeys(routes, 401)
