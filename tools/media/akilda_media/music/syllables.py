"""Turkish syllabification."""

import re

VOWELS = "aeıioöuüâîûAEIİOÖUÜÂÎÛ"


def split_word(word: str) -> list[str]:
    """Split before the last consonant between two vowels: each syllable has one vowel."""
    vowel_indexes = [index for index, letter in enumerate(word) if letter in VOWELS]
    if not vowel_indexes:
        raise ValueError(f"word {word!r} has no vowel; spell it as it is sung")
    starts = [0] + [
        index if word[index - 1] in VOWELS else index - 1 for index in vowel_indexes[1:]
    ]
    return [word[start:end] for start, end in zip(starts, [*starts[1:], len(word)], strict=True)]


def split_syllables(text: str) -> list[str]:
    if re.search(r"\d", text):
        raise ValueError(f"text {text!r} contains a digit; spell numbers as they are sung")
    words = re.findall(r"\w+", text.replace("’", ""))
    return [syllable for word in words for syllable in split_word(word)]
