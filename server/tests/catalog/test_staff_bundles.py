from uuid import uuid4

import pytest


def build_item(product_id, qty=1):
    return {"product_id": str(product_id), "qty": qty}


@pytest.fixture
def post_bundle(manager_client):
    async def post(*items, **fields):
        body = {"title": "Reading Corner", "room_type": "Study", "items": items}
        return (await manager_client.post("/staff/bundles", json=body | fields)).json()

    return post


async def test_created_bundle_is_public(client, create_product, post_bundle):
    product = await create_product(price_pesewas=100)

    bundle = await post_bundle(build_item(product.id, qty=3))

    assert (await client.get(f"/bundles/{bundle['id']}")).json()["total_pesewas"] == 300


async def test_items_are_replaced_in_order(manager_client, create_product, post_bundle):
    rug, lamp, vase = [await create_product(name=name) for name in ("Rug", "Lamp", "Vase")]
    bundle = await post_bundle(build_item(rug.id), build_item(lamp.id))
    changes = {"items": [build_item(vase.id), build_item(rug.id, qty=4)]}

    response = await manager_client.patch(f"/staff/bundles/{bundle['id']}", json=changes)

    items = response.json()["items"]
    assert [(item["product"]["name"], item["qty"]) for item in items] == [("Vase", 1), ("Rug", 4)]


async def test_deactivated_bundle_keeps_items(manager_client, create_product, post_bundle):
    bundle = await post_bundle(build_item((await create_product()).id))

    await manager_client.patch(f"/staff/bundles/{bundle['id']}", json={"active": False})

    assert (await manager_client.get("/staff/bundles")).json() == [bundle | {"active": False}]


async def test_unknown_product_names_item(create_product, post_bundle):
    error = await post_bundle(build_item((await create_product()).id), build_item(uuid4()))

    assert error["fields"][0]["field"] == "items.1.product_id"


async def test_repeated_product_is_refused(create_product, post_bundle):
    item = build_item((await create_product()).id)

    assert "List each product once" in (await post_bundle(item, item))["message"]


async def test_active_bundle_needs_item(post_bundle):
    assert (await post_bundle())["fields"][0]["field"] == "items"


async def test_inactive_bundle_may_be_empty(post_bundle):
    assert (await post_bundle(active=False))["item_count"] == 0
