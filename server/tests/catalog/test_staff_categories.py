import asyncio

import pytest


async def test_slug_is_derived_from_name(manager_client):
    response = await manager_client.post("/staff/categories", json={"name": "Décor & Art"})

    assert (response.status_code, response.json()["slug"]) == (201, "decor-art")


async def test_new_category_is_listed_last(manager_client, client, create_category):
    await create_category("Vases", sort=7)

    await manager_client.post("/staff/categories", json={"name": "Candles"})

    assert [item["name"] for item in (await client.get("/categories")).json()] == [
        "Vases",
        "Candles",
    ]


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"name": "FURNITURE", "slug": "other"}, "name"),
        ({"name": "Seating", "slug": "furniture"}, "slug"),
        ({"name": "Seating", "slug": "Not a slug"}, "slug"),
        ({"name": "???"}, "name"),
        ({"name": "Seating", "sort": 2**31}, "sort"),
        ({"name": "Seating", "image_url": "javascript:alert(1)"}, "image_url"),
    ],
)
async def test_invalid_category_names_field(manager_client, category, body, expected_field):
    response = await manager_client.post("/staff/categories", json=body)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)


async def test_category_can_be_saved_with_its_own_name(manager_client, category):
    changes = {"name": "Furniture", "slug": "furniture", "sort": 3}

    response = await manager_client.patch(f"/staff/categories/{category.id}", json=changes)

    assert response.json()["sort"] == 3


async def test_category_with_active_product_cannot_be_deactivated(
    manager_client, category, create_product
):
    await create_product()

    response = await manager_client.patch(
        f"/staff/categories/{category.id}", json={"active": False}
    )

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "active")


async def test_deactivated_category_is_listed_for_staff_only(
    manager_client, client, category, create_product
):
    await create_product(active=False)

    await manager_client.patch(f"/staff/categories/{category.id}", json={"active": False})

    assert (await client.get("/categories")).json() == []
    assert len((await manager_client.get("/staff/categories")).json()) == 1


async def test_deactivation_and_concurrent_new_product_exclude_each_other(manager_client, category):
    product_body = {"category_id": str(category.id), "name": "Teak Stool", "price_pesewas": 100}

    responses = await asyncio.gather(
        manager_client.patch(f"/staff/categories/{category.id}", json={"active": False}),
        manager_client.post("/staff/products", json=product_body),
    )

    assert [response.status_code for response in responses].count(422) == 1
