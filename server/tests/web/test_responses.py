import httpx2
import pytest

from dev.databases import replace_database_name
from dev.settings import build_settings
from dzifa.app import create_app


async def test_unchanged_response_is_not_modified(client, category):
    entity_tag = (await client.get("/categories")).headers["etag"]

    response = await client.get("/categories", headers={"If-None-Match": entity_tag})

    assert (response.status_code, response.content) == (304, b"")


async def test_sql_edit_invalidates_etag(client, category, execute_sql):
    entity_tag = (await client.get("/categories")).headers["etag"]
    await execute_sql("UPDATE categories SET name = 'Seating'")

    response = await client.get("/categories", headers={"If-None-Match": entity_tag})

    assert response.json()[0]["name"] == "Seating"


async def test_customer_response_is_not_cacheable(customer_client):
    assert (await customer_client.get("/profile")).headers["cache-control"] == "no-store"


@pytest.mark.parametrize("path", ["/categories", "/products", "/bundles", "/showrooms", "/albums"])
async def test_public_response_is_cacheable_for_a_customer(customer_client, path):
    assert (await customer_client.get(path)).headers["cache-control"] == "no-cache"


async def test_product_list_is_compressed(client, create_product):
    for _ in range(3):
        await create_product()

    assert (await client.get("/products")).headers["content-encoding"] == "gzip"


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/request-code", content=b" " * (1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


async def test_malformed_json_error_names_body(client):
    response = await client.post(
        "/auth/request-code", content=b"{", headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "body")


async def test_health_is_unavailable_without_database(database_url, senders, tmp_path):
    missing_url = replace_database_name(database_url, "dzifa_missing")
    app = create_app(build_settings(missing_url, media_root=tmp_path), senders)
    client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://testserver")

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
