"""Spelling correction against the search vocabulary."""

import itertools
from dataclasses import replace

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dzifa.catalog.models import SearchWord
from dzifa.catalog.search import SearchTerm, has_full_match, parse_search_terms

MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 7
MIN_COMPOUND_PART_LENGTH = 3
MAX_SUGGESTIONS_PER_WORD = 4
MAX_ATTEMPT_COUNT = 8
# A word in this few products may be a typo of a word that is this many times as common.
MAX_RARE_PRODUCT_COUNT = 5
MIN_FREQUENCY_RATIO = 10

# One typo can change most trigrams of a short word, so its first letter also selects candidates.
SIMILAR_WORDS_STATEMENT = text("""
    SELECT word, distance
    FROM search_words, LATERAL (SELECT levenshtein_less_equal(word, :word, 2) AS distance) AS edits
    WHERE (word % :word OR word BETWEEN left(:word, 1) AND left(:word, 1) || '~')
        AND distance BETWEEN 1 AND 2
        AND product_count >= :min_product_count
    ORDER BY product_count DESC, word
""")


async def find_similar_words(connection: AsyncConnection, term: SearchTerm) -> list[str]:
    """Return vocabulary words near `term.word`: fewest edits first, then most common."""
    rows = await connection.execute(
        SIMILAR_WORDS_STATEMENT,
        {"word": term.word, "min_product_count": term.product_count * MIN_FREQUENCY_RATIO},
    )
    # Two swapped letters are one typo, although their Levenshtein distance is 2.
    edit_counts = {
        word: 1 if sorted(word) == sorted(term.word) else distance for word, distance in rows
    }
    max_edit_count = 1 if len(term.word) < MIN_LENGTH_FOR_TWO_EDITS else 2
    words = [word for word, edit_count in edit_counts.items() if edit_count <= max_edit_count]
    return sorted(words, key=lambda word: edit_counts[word])[:MAX_SUGGESTIONS_PER_WORD]


async def split_compound_word(connection: AsyncConnection, word: str) -> list[str]:
    """Return each way to write `word` as two vocabulary words: "wall art" for "wallart"."""
    indexes = range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1)
    pairs = [(word[:index], word[index:]) for index in indexes]
    parts = [part for pair in pairs for part in pair]
    statement = select(SearchWord.word).where(SearchWord.word.in_(parts))
    known_parts = set(await connection.scalars(statement))
    return [" ".join(pair) for pair in pairs if known_parts.issuperset(pair)]


async def suggest_spellings(connection: AsyncConnection, term: SearchTerm) -> list[str]:
    """Return at least one spelling of `term`, likeliest first."""
    is_correctable = term.word.isalpha() and len(term.word) >= MIN_LENGTH_FOR_ONE_EDIT
    if not is_correctable or term.is_stop_word or term.product_count > MAX_RARE_PRODUCT_COUNT:
        return [term.word]
    similar_words = await find_similar_words(connection, term)
    if not similar_words and term.word.endswith("s") and len(term.word) > MIN_LENGTH_FOR_ONE_EDIT:
        # The vocabulary may hold only the singular.
        similar_words = await find_similar_words(connection, replace(term, word=term.word[:-1]))
    if term.product_count:
        return [term.word, *similar_words]
    return [*similar_words, *await split_compound_word(connection, term.word)] or [term.word]


def choose_fallback_spelling(word: str, spellings: list[str]) -> str:
    """Return the likeliest of `spellings` that keeps the first letter of `word`, or else `word`.

    A first letter is rarely mistyped: "clock" is a word that no product has, not a typo of "block".
    """
    return next((spelling for spelling in spellings if spelling[0] == word[0]), word)


async def correct_spelling(connection: AsyncConnection, search_text: str) -> str | None:
    """Correct a search that has no full match. Returns None if no word is misspelled.

    Prefers the spelling with which a product has every word, then each word's fallback spelling.
    """
    terms = await parse_search_terms(connection, search_text)
    typed_text = " ".join(term.word for term in terms)
    suggestions = [await suggest_spellings(connection, term) for term in terms]
    combinations = itertools.islice(itertools.product(*suggestions), MAX_ATTEMPT_COUNT)
    spellings = [" ".join(words) for words in combinations]
    for spelling in spellings:
        if spelling != typed_text and await has_full_match(connection, spelling):
            return spelling
    fallback_text = " ".join(
        choose_fallback_spelling(term.word, word_spellings)
        for term, word_spellings in zip(terms, suggestions, strict=True)
    )
    return fallback_text if fallback_text != typed_text else None
