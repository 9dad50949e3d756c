import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dzifa.accounts.phone import normalize_phone

SEEDED = settings(derandomize=True, database=None, deadline=None)

NATIONAL_NUMBERS = st.builds("{}{:08d}".format, st.sampled_from("259"), st.integers(0, 10**8 - 1))
PREFIXES = st.sampled_from(["", "0", "233", "+233", "00233", "+233(0)"])
SEPARATORS = st.sampled_from(["", " ", "-", ".", "\u00a0", "\u2011", "\u202a"])


@SEEDED
@given(PREFIXES, NATIONAL_NUMBERS, SEPARATORS)
def test_every_spelling_gives_the_same_number(prefix, national_number, separator):
    assert normalize_phone(separator.join(prefix + national_number)) == f"+233{national_number}"


@SEEDED
@given(st.sampled_from(["0", "+233"]), NATIONAL_NUMBERS, st.sampled_from([7, 8, 10, 11]))
def test_wrong_digit_count_is_refused(prefix, national_number, digit_count):
    with pytest.raises(ValueError, match="9 digits"):
        normalize_phone(prefix + (national_number * 2)[:digit_count])


@SEEDED
@given(NATIONAL_NUMBERS, st.integers(0, 8), st.characters(categories=["L", "N"], min_codepoint=65))
def test_letter_or_non_ascii_digit_is_refused(national_number, index, character):
    text = f"0{national_number[:index]}{character}{national_number[index + 1 :]}"

    with pytest.raises(ValueError, match="9 digits"):
        normalize_phone(text)
