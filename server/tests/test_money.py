from contextlib import suppress

import pytest
from hypothesis import given, settings, strategies

from dzifa.money import format_cedis, format_plain_cedis, parse_cedis
from dzifa.schemas import MAX_PRICE_PESEWAS

SEEDED = settings(derandomize=True, database=None, deadline=None)
AMOUNTS = strategies.integers(0, MAX_PRICE_PESEWAS)


@pytest.mark.parametrize(
    "text",
    [
        "1800",
        " 1800.0 ",
        "1,800",
        "1,800.00",
        "1800,00",
        "1.800,00",
        "1 800",
        "1\u202f800,00",
        "1'800.00",
        "1800.000",
        "GH₵ 1,800.00",
        "GH¢1800",
        "ghs\u00a01800",
        "₵1,800",
        "1800 cedis",
    ],
)
def test_spellings_of_one_amount(text):
    assert parse_cedis(text) == 180_000


@pytest.mark.parametrize("text", ["0.5", ".50", "0,50", "0,500"])
def test_amount_below_one_cedi(text):
    assert parse_cedis(text) == 50


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("1.800", "ambiguous"),
        ("12.3456", "more than two decimal places"),
        ("-5", "negative"),
        ("100,000,000.01", "more than GHS 100,000,000.00"),
        ("", "not a number"),
        ("$20", "not a number"),
        ("1.68E+04", "Scientific notation"),
        ("NaN", "not a number"),
        ("1,80,0", "not a number"),
        ("1,800,50", "not a number"),
        ("100 20", "not a number"),
    ],
)
def test_refusal_names_cause(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_cedis(text)


def test_format_cedis_groups_thousands():
    assert format_cedis(125_005) == "GHS 1,250.05"


@SEEDED
@given(AMOUNTS, strategies.sampled_from([format_cedis, format_plain_cedis]))
def test_formatted_amount_parses_to_itself(pesewas, format_amount):
    assert parse_cedis(format_amount(pesewas)) == pesewas


@SEEDED
@given(AMOUNTS, strategies.sampled_from([".,", " ,", " .", "'."]))
def test_regional_separators_keep_amount(pesewas, separators):
    text = format_cedis(pesewas).translate(str.maketrans(",.", separators))

    assert parse_cedis(text) == pesewas


@SEEDED
@given(strategies.text() | strategies.text("0123456789.,' -GHS₵"))
def test_any_text_gives_amount_in_range_or_value_error(text):
    with suppress(ValueError):
        assert 0 <= parse_cedis(text) <= MAX_PRICE_PESEWAS
