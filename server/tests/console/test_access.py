"""Walks the route table, so that a new staff route is covered without a new test."""

import re

import pytest
from fastapi.routing import iter_route_contexts

UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"
GUEST_PATHS = {"/staff/auth/sign-in", "/console/sign-in", "/console/sign-out"}
CLERK_PATH_PATTERN = re.compile(
    rf"/(staff|console)(/(auth|orders|design-requests|product-search|{UNKNOWN_ID}).*|/?)"
)


@pytest.fixture
def routes(app):
    return [
        (method, re.sub(r"\{.*?\}", UNKNOWN_ID, route.path))
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
    ]


@pytest.fixture
def protected_routes(routes):
    return [
        (method, path)
        for method, path in routes
        if path.startswith(("/staff", "/console")) and path not in GUEST_PATHS
    ]


async def fetch_status_codes(client, routes):
    assert routes
    return {route: (await client.request(*route)).status_code for route in routes}


async def find_accessible_routes(client, routes):
    accessible_routes = []
    for route in routes:
        response = await client.request(*route)
        is_sent_to_sign_in = response.headers.get("location", "").startswith("/console/sign-in")
        if response.status_code != 401 and not is_sent_to_sign_in:
            accessible_routes.append(route)
    return accessible_routes


def test_route_table_includes_nested_routers(protected_routes):
    assert ("PATCH", f"/staff/products/{UNKNOWN_ID}") in protected_routes
    assert ("POST", f"/console/albums/{UNKNOWN_ID}/photo") in protected_routes


async def test_every_route_refuses_guest(client, protected_routes):
    assert await find_accessible_routes(client, protected_routes) == []


async def test_every_route_refuses_customer(create_client, create_customer_token, protected_routes):
    token = await create_customer_token()
    client = create_client(token)
    client.cookies.set("dzifa_staff_session", token)

    assert await find_accessible_routes(client, protected_routes) == []


async def test_manager_api_routes_refuse_clerk(clerk_client, protected_routes):
    routes = [
        (method, path)
        for method, path in protected_routes
        if path.startswith("/staff") and method != "GET" and not CLERK_PATH_PATTERN.fullmatch(path)
    ]

    assert await fetch_status_codes(clerk_client, routes) == dict.fromkeys(routes, 403)


async def test_manager_pages_refuse_clerk(clerk_browser, protected_routes):
    routes = [
        (method, path)
        for method, path in protected_routes
        if path.startswith("/console") and not CLERK_PATH_PATTERN.fullmatch(path)
    ]

    responses = [await clerk_browser.request(*route) for route in routes]

    results = {(page.status_code, "For managers only" in page.text) for page in responses}
    assert results == {(403, True)}


async def test_every_post_requires_csrf_token(manager_browser, routes):
    post_routes = [
        (method, path)
        for method, path in routes
        if method != "GET" and path.startswith(("/console", "/delete-account"))
    ]

    assert await fetch_status_codes(manager_browser, post_routes) == dict.fromkeys(post_routes, 403)


async def test_wrong_csrf_token_changes_nothing(clerk_browser, order, get_customer_order):
    url = f"/console/orders/{order['id']}"

    response = await clerk_browser.submit_form(url, "Confirm order", csrf_token="ɛ")

    assert response.status_code == 403
    assert (await get_customer_order(order))["status"] == "submitted"


async def test_post_from_sibling_subdomain_is_refused(clerk_browser):
    clerk_browser.headers["sec-fetch-site"] = "same-site"

    assert (await clerk_browser.submit_form("/console", "Sign out")).status_code == 403
