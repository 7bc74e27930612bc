import pytest

from akilda_media.music.syllables import split_syllables


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Anayasa", ["A", "na", "ya", "sa"]),
        ("Türkçe", ["Türk", "çe"]),
        ("Taarruz", ["Ta", "ar", "ruz"]),
        ("İran, Irak", ["İ", "ran", "I", "rak"]),
        ("millî", ["mil", "lî"]),
    ],
)
def test_split_syllables_returns_one_syllable_per_vowel(text, expected):
    assert split_syllables(text) == expected


def test_split_syllables_joins_suffix_after_apostrophe():
    assert split_syllables("Sivas’a") == ["Si", "va", "sa"]


def test_split_syllables_rejects_digits():
    with pytest.raises(ValueError, match="digit"):
        split_syllables("19 Mayıs")


def test_split_syllables_rejects_word_without_vowel():
    with pytest.raises(ValueError, match="no vowel"):
        split_syllables("TBMM")
