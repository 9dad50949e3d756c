import pytest

from dzifa.catalog.models import Bundle, BundleItem


@pytest.fixture
def create_bundle(save_entity):
    async def create(*products, title="Reading Corner", **fields):
        items = [BundleItem(product_id=product.id, qty=2) for product in products]
        return await save_entity(Bundle(title=title, room_type="Study", items=items, **fields))

    return create


async def test_total_sums_available_items(client, create_product, create_bundle):
    await create_bundle(
        await create_product(price_pesewas=100),
        await create_product(price_pesewas=1000, stock_qty=0),
        await create_product(price_pesewas=10_000, active=False),
    )

    [bundle] = (await client.get("/bundles")).json()

    assert (bundle["item_count"], bundle["total_pesewas"]) == (3, 200)


async def test_detail_lists_line_totals(client, create_product, create_bundle):
    bundle = await create_bundle(await create_product(price_pesewas=150))

    [item] = (await client.get(f"/bundles/{bundle.id}")).json()["items"]

    assert (item["qty"], item["line_total_pesewas"]) == (2, 300)


async def test_inactive_bundle_is_not_found(client, create_bundle):
    bundle = await create_bundle(active=False)

    assert (await client.get(f"/bundles/{bundle.id}")).status_code == 404


async def test_product_detail_lists_active_bundles(client, create_product, create_bundle):
    product = await create_product()
    await create_bundle(product, title="Active")
    await create_bundle(product, title="Inactive", active=False)

    response = await client.get(f"/products/{product.id}")

    assert [bundle["title"] for bundle in response.json()["bundles"]] == ["Active"]
