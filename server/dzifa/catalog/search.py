"""Full-text matching over product name, category and tags.

The SQL functions that this module calls are defined in the migrations, beside the trigger that
fills `products.search_vector`, so that queries and products are normalised by the same code.
"""

from dataclasses import dataclass
from typing import Any, Literal

from sqlalchemy import ColumnElement, ScalarSelect, case, func, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dzifa.catalog.models import Product

SearchText = str | ColumnElement[str]

# Less than the difference in ts_rank() between a match in the name and one in the tags.
PHRASE_WEIGHT = 0.1

# The vocabulary may lag and holds no prefixes, so a word that it lacks is counted in products.
TERMS_STATEMENT = text("""
    SELECT word, coalesce(term::text, '') AS tsquery, coalesce(
        (SELECT product_count FROM search_words WHERE word = terms.word AND term IS NOT NULL),
        (SELECT count(*) FROM products WHERE active AND search_vector @@ term)
    ) AS product_count
    FROM parse_search_terms(:search_text) AS terms
    ORDER BY ordinal
""")


@dataclass(frozen=True)
class SearchTerm:
    """A normalised word of a search. `tsquery` matches its longer forms, stem and synonyms."""

    word: str
    tsquery: str
    product_count: int

    @property
    def is_stop_word(self) -> bool:
        return not self.tsquery


def select_tsquery(
    search_text: SearchText, operator: Literal["&", "|", "<->"]
) -> ScalarSelect[str]:
    """Join the terms of `search_text` with `operator`. A subquery runs once, not for each row."""
    return select(func.build_search_query(search_text, operator)).scalar_subquery()


def match_tsquery(tsquery: ColumnElement[str]) -> ColumnElement[bool]:
    return Product.search_vector.bool_op("@@")(tsquery)


def build_match_condition(search_text: SearchText) -> ColumnElement[bool]:
    """Return the condition that a product has every word of `search_text`."""
    return match_tsquery(select_tsquery(search_text, "&"))


def build_relevance_ordering(search_text: SearchText) -> list[ColumnElement[Any]]:
    """Order products that all have every word of `search_text`, most relevant first."""
    rank = func.ts_rank(Product.search_vector, select_tsquery(search_text, "|"))
    has_phrase = match_tsquery(select_tsquery(search_text, "<->"))
    score = rank + case((has_phrase, PHRASE_WEIGHT), else_=0)
    return [score.desc(), func.length(Product.name), Product.created_at.desc(), Product.id.desc()]


async def parse_search_terms(connection: AsyncConnection, search_text: str) -> list[SearchTerm]:
    rows = await connection.execute(TERMS_STATEMENT, {"search_text": search_text})
    return [SearchTerm(*row) for row in rows]


async def has_full_match(connection: AsyncConnection, search_text: str) -> bool:
    # For EXISTS, PostgreSQL would expect an early match and scan the table instead of the index.
    statement = select(func.count()).where(Product.active, build_match_condition(search_text))
    return bool(await connection.scalar(statement))
