import asyncio

import pytest

from dzifa.favourites import service


@pytest.fixture
def list_favourite_names(customer_client):
    async def list_names():
        return [product["name"] for product in (await customer_client.get("/favourites")).json()]

    return list_names


async def test_favourites_are_listed_most_recently_saved_first(
    customer_client, create_product, list_favourite_names
):
    rug, lamp = [await create_product(name=name) for name in ("Rug", "Lamp")]

    for product in (lamp, rug):
        await customer_client.put(f"/favourites/{product.id}")

    assert await list_favourite_names() == ["Rug", "Lamp"]


async def test_concurrent_puts_save_one_favourite(
    customer_client, create_product, list_favourite_names
):
    path = f"/favourites/{(await create_product(name='Rug')).id}"

    responses = await asyncio.gather(*(customer_client.put(path) for _ in range(3)))

    assert [response.status_code for response in responses] == [204] * 3
    assert await list_favourite_names() == ["Rug"]


async def test_repeated_delete_succeeds(customer_client, create_favourite, list_favourite_names):
    product = await create_favourite()

    responses = [await customer_client.delete(f"/favourites/{product.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_favourite_names() == []


async def test_inactive_product_cannot_be_saved(customer_client, create_product):
    product = await create_product(active=False)

    assert (await customer_client.put(f"/favourites/{product.id}")).status_code == 404


async def test_deactivated_favourite_is_not_listed(
    create_favourite, execute_sql, list_favourite_names
):
    await create_favourite()

    await execute_sql("UPDATE products SET active = false")

    assert await list_favourite_names() == []


async def test_limit_holds_under_concurrent_puts(customer_client, create_product, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVOURITES", 2)
    paths = [f"/favourites/{(await create_product()).id}" for _ in range(5)]

    responses = await asyncio.gather(*map(customer_client.put, paths))

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["too_many_favourites"] * 3


async def test_other_customer_sees_no_favourite(other_customer_client, create_favourite):
    await create_favourite()

    assert (await other_customer_client.get("/favourites")).json() == []
