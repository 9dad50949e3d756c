"""Ranking for a search in which no product has every word."""

from collections.abc import Iterable
from itertools import accumulate, pairwise, takewhile
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncConnection

from dzifa.catalog.models import Product
from dzifa.catalog.product_lists import build_filter_conditions, get_filter_values
from dzifa.catalog.schemas import ProductQuery
from dzifa.catalog.search import SearchTerm, match_tsquery, parse_search_terms

MAX_MATCH_COUNT = 100
MAX_CANDIDATE_COUNT = 3000
MIN_KEYWORD_LENGTH = 3
# What follows one of these qualifies the product that precedes it: "rug for living room".
QUALIFIER_MARKERS = {"by", "for", "in", "that", "with"}
# These follow the kind of product without being one: "sofa set".
COLLECTIVE_NOUNS = {"pair", "pairs", "set", "sets"}

HEAD_WORD_WEIGHT = 1.5
WORD_WEIGHT = 1.0
QUALIFIER_WORD_WEIGHT = 0.6
ADJACENT_PAIR_WEIGHT = 0.1
CATEGORY_REPETITION_PENALTY = 0.03


def is_keyword(term: SearchTerm) -> bool:
    """Whether `term` alone makes a product a close match. A number or a stray letter does not."""
    return term.product_count > 0 and term.word.isalpha() and len(term.word) >= MIN_KEYWORD_LENGTH


def remove_qualifiers(terms: list[SearchTerm]) -> list[SearchTerm]:
    main_terms = list(takewhile(lambda term: term.word not in QUALIFIER_MARKERS, terms))
    return main_terms if any(map(is_keyword, main_terms)) else terms


def get_head_term(terms: list[SearchTerm]) -> SearchTerm:
    """Return the keyword that names the kind of product: "stool" in "teak stool with cushion"."""
    keywords = [term for term in remove_qualifiers(terms) if is_keyword(term)]
    specific_keywords = [term for term in keywords if term.word not in COLLECTIVE_NOUNS]
    return (specific_keywords or keywords)[-1]


def get_word_weights(terms: list[SearchTerm]) -> dict[str, float]:
    """Return the weight of each word that a product has, by its tsquery."""
    main_terms = remove_qualifiers(terms)
    weights = {
        term.tsquery: WORD_WEIGHT if term in main_terms else QUALIFIER_WORD_WEIGHT
        for term in terms
        if term.product_count
    }
    return weights | {get_head_term(terms).tsquery: HEAD_WORD_WEIGHT}


def choose_candidate_terms(terms: list[SearchTerm]) -> list[SearchTerm]:
    """Return the rarest keywords that together match at most MAX_CANDIDATE_COUNT products."""
    keywords = sorted(filter(is_keyword, terms), key=lambda term: term.product_count)
    totals = accumulate(term.product_count for term in keywords)
    return keywords[: sum(total <= MAX_CANDIDATE_COUNT for total in totals)]


def select_any_tsquery(tsqueries: Iterable[str]) -> ColumnElement[str]:
    return select(cast(" | ".join(tsqueries), TSQUERY)).scalar_subquery()


def sum_matching_weights(
    search_vector: ColumnElement[str], weights_by_tsquery: dict[str, float]
) -> ColumnElement[float]:
    total: ColumnElement[float] = literal(0.0)
    for tsquery, weight in weights_by_tsquery.items():
        total += case((search_vector.bool_op("@@")(select_any_tsquery([tsquery])), weight), else_=0)
    return total


def select_closest_ids(
    terms: list[SearchTerm], conditions: list[ColumnElement[bool]]
) -> Select[UUID]:
    """Score every candidate by its words, then only the best by the costlier measures."""
    search_vector = Product.search_vector.expression
    word_weights = get_word_weights(terms)
    word_score = sum_matching_weights(search_vector, word_weights).label("word_score")
    candidate_terms = [get_head_term(terms), *choose_candidate_terms(terms)]
    is_candidate = match_tsquery(select_any_tsquery(term.tsquery for term in candidate_terms))
    best = (
        select(Product.id, Product.category_id, Product.created_at, search_vector, word_score)
        .where(is_candidate, *conditions)
        .order_by(word_score.desc())
        .fetch(MAX_MATCH_COUNT, with_ties=True)
        .subquery()
    )

    pair_weights = {
        f"({first}) <-> ({second})": ADJACENT_PAIR_WEIGHT
        for first, second in pairwise(word_weights)
    }
    score = (
        best.c.word_score
        + sum_matching_weights(best.c.search_vector, pair_weights)
        + func.ts_rank(best.c.search_vector, select_any_tsquery(word_weights))
    )
    # OFFSET 0 makes PostgreSQL compute the score once, not at each use below.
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
    if not any(map(is_keyword, terms)):
        return []
    filter_values = get_filter_values(query.model_copy(update={"q": None}))
    statement = select_closest_ids(terms, build_filter_conditions(filter_values))
    return list(await connection.scalars(statement, filter_values))
