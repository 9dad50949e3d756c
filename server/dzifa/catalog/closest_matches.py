"""Ranking for a search in which no product has every word."""

from itertools import accumulate, pairwise, takewhile
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, cast, func, literal, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncConnection

from dzifa.catalog.models import Product
from dzifa.catalog.product_lists import build_filter_conditions, get_filter_values
from dzifa.catalog.schemas import ProductQuery
from dzifa.catalog.search import SearchTerm, match_tsquery, parse_search_terms

MAX_MATCH_COUNT = 100
MAX_CANDIDATE_COUNT = 3000
MIN_KEYWORD_LENGTH = 3
# In "lamp with rattan shade", the words after one of these describe the product that precedes it.
QUALIFIER_WORDS = {"by", "for", "in", "that", "with"}

# Each word that a product has scores 1. The other weights order products with equally many words.
HEAD_WORD_WEIGHT = 0.5
ADJACENT_PAIR_WEIGHT = 0.1
CATEGORY_REPETITION_PENALTY = 0.03


def is_keyword(term: SearchTerm) -> bool:
    """Whether `term` alone makes a product a close match. A number or a stray letter does not."""
    return term.product_count > 0 and term.word.isalpha() and len(term.word) >= MIN_KEYWORD_LENGTH


def find_head_term(terms: list[SearchTerm]) -> SearchTerm | None:
    """Return the keyword that names the kind of product: "stool" in "teak stool with cushion"."""
    leading_terms = takewhile(lambda term: term.word not in QUALIFIER_WORDS, terms)
    keywords = list(filter(is_keyword, leading_terms)) or list(filter(is_keyword, terms))
    return keywords[-1] if keywords else None


def choose_candidate_terms(terms: list[SearchTerm]) -> list[SearchTerm]:
    """Return the rarest keywords that together match at most MAX_CANDIDATE_COUNT products."""
    keywords = sorted(filter(is_keyword, terms), key=lambda term: term.product_count)
    totals = accumulate(term.product_count for term in keywords)
    return keywords[: sum(total <= MAX_CANDIDATE_COUNT for total in totals)]


def select_any_term(terms: list[SearchTerm]) -> ColumnElement[str]:
    return select_parsed_tsquery(" | ".join(term.tsquery for term in terms))


def select_parsed_tsquery(tsquery: str) -> ColumnElement[str]:
    return select(cast(tsquery, TSQUERY)).scalar_subquery()


def count_matches(search_vector: ColumnElement[str], tsqueries: list[str]) -> ColumnElement[int]:
    count: ColumnElement[int] = literal(0)
    for tsquery in tsqueries:
        count += cast(search_vector.bool_op("@@")(select_parsed_tsquery(tsquery)), Integer)
    return count


def select_closest_ids(
    terms: list[SearchTerm], head_term: SearchTerm, conditions: list[ColumnElement[bool]]
) -> Select[UUID]:
    """Score every candidate by its words, then only the best by the costlier measures."""
    search_vector = Product.search_vector.expression
    word_score = (
        count_matches(search_vector, [term.tsquery for term in terms])
        + count_matches(search_vector, [head_term.tsquery]) * HEAD_WORD_WEIGHT
    ).label("word_score")
    candidate_terms = [head_term, *choose_candidate_terms(terms)]
    best = (
        select(Product.id, Product.category_id, Product.created_at, search_vector, word_score)
        .where(match_tsquery(select_any_term(candidate_terms)), *conditions)
        .order_by(word_score.desc())
        .fetch(MAX_MATCH_COUNT, with_ties=True)
        .subquery()
    )

    pairs = [f"({first.tsquery}) <-> ({second.tsquery})" for first, second in pairwise(terms)]
    score = (
        best.c.word_score
        + count_matches(best.c.search_vector, pairs) * ADJACENT_PAIR_WEIGHT
        + func.ts_rank(best.c.search_vector, select_any_term(terms))
    )
    scored = select(best, score.label("score")).offset(0).subquery()

    tie_breakers = (scored.c.created_at.desc(), scored.c.id.desc())
    position_in_category = func.row_number().over(
        partition_by=scored.c.category_id, order_by=(scored.c.score.desc(), *tie_breakers)
    )
    penalty = func.ln(position_in_category) * CATEGORY_REPETITION_PENALTY
    ordering = ((scored.c.score - penalty).desc(), *tie_breakers)
    return select(scored.c.id).order_by(*ordering).limit(MAX_MATCH_COUNT)


async def find_closest_product_ids(
    connection: AsyncConnection, *, search_text: str, query: ProductQuery
) -> list[UUID]:
    """Return the products that pass the filters of `query`, closest to `search_text` first."""
    terms = await parse_search_terms(connection, search_text)
    head_term = find_head_term(terms)
    if head_term is None:
        return []
    filter_values = get_filter_values(query.model_copy(update={"q": None}))
    matching_terms = [term for term in terms if term.product_count]
    statement = select_closest_ids(
        matching_terms, head_term, build_filter_conditions(filter_values)
    )
    return list(await connection.scalars(statement, filter_values))
