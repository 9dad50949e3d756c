import pytest
from sqlalchemy.exc import IntegrityError


async def test_inserted_product_is_searchable(execute_sql, category, list_product_names):
    await execute_sql(
        "INSERT INTO products (category_id, name, price_pesewas) VALUES (:id, 'Bolga Basket', 100)",
        id=category.id,
    )

    assert await list_product_names(q="bolga") == ["Bolga Basket"]


async def test_renamed_product_is_searchable(execute_sql, create_product, list_product_names):
    await create_product(name="Teak Stool")
    await list_product_names(q="oak")

    await execute_sql("UPDATE products SET name = 'Oak Stool'")

    assert await list_product_names(q="oak") == ["Oak Stool"]


async def test_overlong_word_does_not_break_search(
    execute_sql, create_product, refresh_vocabulary, list_product_names
):
    await create_product(name="Teak Stool")
    await execute_sql("UPDATE products SET tags = ARRAY[repeat('s', 3000), repeat('s', 300)]")
    await refresh_vocabulary()

    assert await list_product_names(q="stoll") == ["Teak Stool"]


async def test_renamed_category_is_searchable(execute_sql, create_product, list_product_names):
    await create_product(name="Teak Stool")

    await execute_sql("UPDATE categories SET name = 'Seating'")

    assert await list_product_names(q="seating") == ["Teak Stool"]


@pytest.mark.parametrize("column", ["price_pesewas", "stock_qty", "width_cm"])
async def test_negative_value_is_rejected(execute_sql, create_product, column):
    await create_product()

    with pytest.raises(IntegrityError):
        await execute_sql(f"UPDATE products SET {column} = -1")
