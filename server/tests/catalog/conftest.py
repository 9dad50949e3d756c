import pytest

from dzifa.catalog.vocabulary import refresh_search_vocabulary


@pytest.fixture
def get_product_page(client):
    async def get_page(**parameters):
        response = await client.get("/products", params=parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return get_page


@pytest.fixture
def list_product_names(get_product_page):
    """Return the names on every page of the list."""

    async def list_names(**parameters):
        names, cursor = [], ""
        while cursor is not None:
            page = await get_product_page(**parameters, cursor=cursor)
            names += [product["name"] for product in page["items"]]
            cursor = page["next_cursor"]
        return names

    return list_names


@pytest.fixture
def refresh_vocabulary(database):
    async def refresh():
        async with database.open_write_session() as session:
            await refresh_search_vocabulary(session)

    return refresh
