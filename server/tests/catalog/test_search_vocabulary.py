import asyncio

import pytest

from benchmarks.timing import wait_until
from dzifa import scheduler


@pytest.fixture
def get_product_count(execute_sql):
    async def get(word):
        rows = await execute_sql("SELECT * FROM search_words WHERE word = :word", word=word)
        return rows[0].product_count if rows else None

    return get


async def test_refresh_counts_active_products(
    create_product, refresh_vocabulary, get_product_count
):
    await create_product(name="Teak Stool")
    await refresh_vocabulary()
    await create_product(name="Teak Bowl")
    await create_product(name="Teak Tray", active=False)

    await refresh_vocabulary()

    assert await get_product_count("teak") == 2


async def test_refresh_deletes_unused_word(
    create_product, execute_sql, refresh_vocabulary, get_product_count
):
    await create_product(name="Teak Stool")
    await refresh_vocabulary()
    await execute_sql("UPDATE products SET name = 'Oak Stool'")

    await refresh_vocabulary()

    assert await get_product_count("teak") is None


async def test_concurrent_refreshes_succeed(create_product, refresh_vocabulary, get_product_count):
    await create_product(name="Teak Stool")

    await asyncio.gather(*(refresh_vocabulary() for _ in range(8)))

    assert await get_product_count("teak") == 1


async def test_scheduler_refreshes_soon_after_startup(
    database, senders, create_product, get_product_count, monkeypatch
):
    monkeypatch.setattr(scheduler, "VOCABULARY_INITIAL_DELAY_SECONDS", 0.01)
    await create_product(name="Teak Stool")

    async with scheduler.run_scheduler(database, senders):
        await wait_until(lambda: get_product_count("teak"))

    assert await get_product_count("teak") == 1
