import pytest

from dzifa.catalog.vocabulary import refresh_search_vocabulary


@pytest.fixture
def list_product_names(client):
    async def list_names(**parameters):
        response = await client.get("/products", params=parameters)
        assert response.status_code == 200, response.text
        return [product["name"] for product in response.json()["items"]]

    return list_names


@pytest.fixture
def refresh_vocabulary(database):
    async def refresh():
        async with database.open_write_session() as session:
            await refresh_search_vocabulary(session)

    return refresh
