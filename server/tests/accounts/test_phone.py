import pytest

from dzifa.accounts.phone import normalize_phone


@pytest.mark.parametrize(
    "text",
    [
        "024 412 3456",
        "244123456",
        "233244123456",
        "00233244123456",
        "+233 (0)24 412 3456",
        "024-412-3456",
        "\u202a+233\u00a024\u2011412\u20113456\u202c",
    ],
)
def test_normalize_phone_accepts_common_spellings(text):
    assert normalize_phone(text) == "+233244123456"


def test_normalize_phone_keeps_national_number_that_starts_with_233():
    assert normalize_phone("233123456") == "+233233123456"


@pytest.mark.parametrize(
    "text", ["", "024412345", "02441234567", "0302123456", "+234244123456", "٠٢٤٤١٢٣٤٥٦"]
)
def test_normalize_phone_rejects_other_numbers(text):
    with pytest.raises(ValueError, match="9 digits"):
        normalize_phone(text)
