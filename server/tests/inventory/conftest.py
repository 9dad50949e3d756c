from io import BytesIO

import pytest

from dzifa.inventory.importing import read_sheet


@pytest.fixture
def import_file(manager_client):
    """Post CSV text or a file's bytes, and return the report or the error."""

    async def post(content, **parameters):
        files = {"file": content.encode() if isinstance(content, str) else content}
        url = "/staff/products/import"
        return (await manager_client.post(url, files=files, params=parameters)).json()

    return post


@pytest.fixture
def fetch_products(manager_client):
    async def fetch():
        page = (await manager_client.get("/staff/products")).json()
        return {product["sku"]: product for product in page["items"]}

    return fetch


@pytest.fixture(scope="session")
def read_cells():
    def read(content):
        return [row.cells for row in read_sheet(BytesIO(content)).rows]

    return read
