import pytest


@pytest.fixture
def create_favourite(customer_client, create_product):
    async def create(**fields):
        product = await create_product(**fields)
        response = await customer_client.put(f"/favourites/{product.id}")
        assert response.status_code == 204, response.text
        return product

    return create
