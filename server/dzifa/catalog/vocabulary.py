"""The words of the active products, from which search corrects spelling."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dzifa.database import acquire_advisory_lock

REFRESH_STATEMENT = text("""
    WITH product_words AS (
        SELECT word, ndoc AS product_count
        FROM ts_stat('SELECT search_vector FROM products WHERE active')
        WHERE word ~ '^[a-z]'  -- Excludes numbers and stems.
    ), synonym_words AS (
        SELECT unnest(words), product_count
        FROM search_synonyms JOIN product_words ON word = ANY (words)
    ), current_words AS (
        SELECT word, max(product_count) AS product_count
        FROM (TABLE product_words UNION ALL TABLE synonym_words) AS all_words
        GROUP BY word
    ), deleted_words AS (
        DELETE FROM search_words WHERE word NOT IN (SELECT word FROM current_words)
    )
    INSERT INTO search_words (word, product_count)
    SELECT word, product_count FROM current_words
    EXCEPT SELECT word, product_count FROM search_words
    ON CONFLICT (word) DO UPDATE SET product_count = excluded.product_count
""")


async def refresh_search_vocabulary(session: AsyncSession) -> None:
    """Update `search_words` to match the products that the transaction of `session` sees.

    Readers are never blocked. Concurrent callers wait for each other until commit, so call this
    after the transaction has taken its other locks.
    """
    await session.flush()
    await acquire_advisory_lock(session, name="search_words")
    await session.execute(REFRESH_STATEMENT)
