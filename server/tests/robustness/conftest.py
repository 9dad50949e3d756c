from unittest.mock import patch

import httpx2
import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from tests.fixtures.customers import CUSTOMER_PHONE
from tests.fixtures.staff import STAFF_PASSWORD
from tests.robustness.request_generation import build_valid_value

EXAMPLES_BY_OPERATION = {
    "POST /staff/orders/{order_id}/status": {"status": "confirmed", "collection_code": None},
    "PATCH /staff/design-requests/{request_id}": {"status": "answered"},
}


@pytest.fixture
async def examples(manager_client, category, order, design_request):
    """Valid values by field name."""
    product_id = order["lines"][0]["product_id"]
    bundle = await manager_client.post(
        "/staff/bundles",
        json={"title": "Hall", "room_type": "Hall", "items": [{"product_id": product_id}]},
    )
    album = await manager_client.post("/staff/albums", json={"title": "Hall", "active": False})
    return {
        "query": {},
        "album_id": album.json()["id"],
        "bundle_id": bundle.json()["id"],
        "category_id": str(category.id),
        "order_id": order["id"],
        "product_id": product_id,
        "request_id": design_request["id"],
        "showroom_id": order["showroom"]["id"],
        "code": "123456",
        "collection_code": order["collection_code"],
        "email": "manager@example.com",
        "on_hand_qty": None,
        "password": STAFF_PASSWORD,
        "phone": CUSTOMER_PHONE,
        "subtotal_pesewas": order["subtotal_pesewas"],
        "unit_price_pesewas": order["subtotal_pesewas"],
    }


@pytest.fixture
def build_valid_request(examples):
    return lambda operation: build_valid_value(
        "request", operation.schema, examples | EXAMPLES_BY_OPERATION.get(str(operation), {})
    )


@pytest.fixture
def send_request(app, customer_client, manager_client):
    """Send with the token that the URL needs, and roll back, so that no request affects another."""
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)
    client = httpx2.AsyncClient(transport=transport, base_url="http://testserver")

    async def send(method, url, headers=None, content=None):
        caller = manager_client if url.startswith("/staff") else customer_client
        headers = {"Authorization": caller.headers["Authorization"], **(headers or {})}
        with patch.object(AsyncSession, "commit", AsyncSession.flush):
            return await client.request(method, url, headers=headers, content=content)

    return send


@pytest.fixture
def find_server_errors(send_request):
    """Return a description of each request that gets a 5xx response."""

    async def find(requests):
        return [
            f"{request!a:.600}"
            for request in requests
            if (await send_request(**request)).is_server_error
        ]

    return find
