"""Detects cards that ask the same question."""

import re
from collections.abc import Iterator, Sequence

from rapidfuzz import fuzz, process

from akilda.content.schemas import CardContent

MIN_FRONT_SIMILARITY = 92

TURKISH_LOWERCASE = str.maketrans("IİÂÎÛâîû", "ıiaiuaiu")
WORD_PATTERN = re.compile(r"[^\s.,;:?!'’\"“”()]+")
# Numbers, Roman numerals and quotations distinguish two examples of one rule.
EXAMPLE_PATTERN = re.compile(r"\d+|\b[IVX]+\.|“[^”]*”")


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.translate(TURKISH_LOWERCASE).lower())


def is_duplicate(first: CardContent, second: CardContent) -> bool:
    """Decide whether two cards with similar fronts ask the same question."""
    if EXAMPLE_PATTERN.findall(first.front) != EXAMPLE_PATTERN.findall(second.front):
        return False
    if split_words(first.front) == split_words(second.front):
        return True
    first_answer, second_answer = set(split_words(first.back)), set(split_words(second.back))
    return first_answer <= second_answer or second_answer <= first_answer


def find_duplicate_pairs(cards: Sequence[CardContent]) -> Iterator[tuple[int, int]]:
    """Yield the two indexes in `cards` of each duplicate or near-duplicate pair."""
    fronts = [" ".join(sorted(split_words(card.front))) for card in cards]
    for index, front in enumerate(fronts):
        matches = process.extract(
            front, fronts[:index], scorer=fuzz.ratio, score_cutoff=MIN_FRONT_SIMILARITY, limit=None
        )
        for _, _, earlier_index in matches:
            if is_duplicate(cards[earlier_index], cards[index]):
                yield earlier_index, index
