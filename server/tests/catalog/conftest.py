import pytest


@pytest.fixture
def list_product_names(client):
    async def list_names(**parameters):
        response = await client.get("/products", params=parameters)
        assert response.status_code == 200, response.text
        return [product["name"] for product in response.json()["items"]]

    return list_names
