import pytest

from dzifa.senders.gsm7 import fit_sms_segment


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Café “Osu” – it’s open…", 'Café "Osu" - it\'s open...'),
        ("Yɛda wo ase, Ɔsɛe", "Yeda wo ase, Osee"),
        ("2 × façade [teak]", "2 x facade (teak)"),
        ("GH₵ 150", "GHS 150"),
        ("Sorry 🙏\nAma", "Sorry Ama"),
    ],
)
def test_text_is_converted_to_gsm7(text, expected_text):
    assert fit_sms_segment(text) == expected_text


def test_text_of_160_characters_is_kept():
    assert fit_sms_segment("a" * 160) == "a" * 160


def test_longer_text_is_truncated_to_160_characters():
    assert fit_sms_segment("a" * 161) == "a" * 157 + "..."
