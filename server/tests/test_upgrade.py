"""Data written at the first revision, read through the API after an upgrade to head."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dzifa.migrations.runner import open_connection, upgrade_database
from dzifa.security.tokens import encode_token

SESSION_ID = uuid4()
FIRST_REVISION_ROWS = f"""
INSERT INTO categories (name, slug) VALUES ('Mirrors', 'mirrors');
INSERT INTO products (category_id, name, price_pesewas, stock_qty)
    SELECT id, 'Rattan Mirror', 15000, 3 FROM categories;
INSERT INTO showrooms (name, area, address_line, hours)
    VALUES ('Dzifa Osu', 'Osu', '7 Calabash Lane', '10:00–19:00');
INSERT INTO profiles (phone) VALUES ('+233244123456');
INSERT INTO sessions (id, profile_id) SELECT '{SESSION_ID}', id FROM profiles;
INSERT INTO orders (number, profile_id, showroom_id, subtotal_pesewas)
    SELECT 'DZ-260101-0001', profiles.id, showrooms.id, 30000 FROM profiles, showrooms;
INSERT INTO order_lines (order_id, product_id, name_snapshot, unit_price_pesewas, qty)
    SELECT orders.id, products.id, name, price_pesewas, 2 FROM orders, products;
INSERT INTO order_events (order_id, status) SELECT id, status FROM orders;
"""


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url, "0001")
        with open_connection(url) as connection, connection.begin():
            connection.execute(text(FIRST_REVISION_ROWS))
        upgrade_database(url)
        yield url


@pytest.fixture
def customer_client(create_client, settings):
    return create_client(encode_token(settings, session_id=SESSION_ID, audience="customer"))


async def test_search_finds_existing_product(client):
    response = await client.get("/products", params={"q": "ratt"})

    [product] = response.json()["items"]
    assert (product["name"], product["price_pesewas"]) == ("Rattan Mirror", 15000)


async def test_existing_session_lists_existing_order(customer_client):
    response = await customer_client.get("/orders")

    [order] = response.json()["items"]
    assert (order["number"], order["subtotal_pesewas"]) == ("DZ-260101-0001", 30000)
    assert len(order["collection_code"]) == 6


async def test_cancelling_existing_order_restores_stock(customer_client):
    [order] = (await customer_client.get("/orders")).json()["items"]

    await customer_client.post(f"/orders/{order['id']}/cancel")

    [product] = (await customer_client.get("/products")).json()["items"]
    assert product["stock_qty"] == 5
