import pytest
from sqlalchemy import event


@pytest.fixture
def write_statements(database):
    statements = []

    @event.listens_for(database.write_engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **event_arguments):
        statements.append(statement)

    return statements


async def test_account_deletion_query_count_is_independent_of_order_count(
    create_customer_client, create_product, build_order_body, write_statements
):
    query_counts = []
    for order_count in (1, 5):
        client = await create_customer_client(f"+23324000000{order_count}")
        for _ in range(order_count):
            await client.post("/orders", json=build_order_body(await create_product()))
        write_statements.clear()
        await client.delete("/account")
        query_counts.append(len(write_statements))

    assert query_counts[0] == query_counts[1]


async def test_product_update_does_not_load_search_vector(
    manager_client, create_product, write_statements
):
    product = await create_product()

    await manager_client.patch(f"/staff/products/{product.id}", json={"name": "Oak Stool"})

    assert write_statements[-1].startswith("UPDATE products")
