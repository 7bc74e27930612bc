"""Parses numbers and levels as editors write them. A `ValueError` has a message for the editor."""

import re
from functools import lru_cache

from akilda.imports.columns import fold_text
from akilda.schemas import Level

LEVEL_BY_NAME: dict[str, Level] = {
    "p3": "P3",
    "p93": "P93",
    "p94": "P94",
    "lisans": "P3",
    "onlisans": "P93",
    "ortaogretim": "P94",
}
SCORE_PATTERN = re.compile(r"[0-9]{1,9}([.,][0-9]+)?([eE][+-]?[0-9]{1,2})?")
INTEGER_PATTERN = re.compile(r"([0-9]{1,9})([.,](0{1,2}|0{4,}))?")
GROUPED_INTEGER_PATTERN = re.compile(r"([1-9][0-9]{0,2})([., ])([0-9]{3})")


@lru_cache(maxsize=64)
def find_level(text: str) -> Level | None:
    return LEVEL_BY_NAME.get(fold_text(text).removeprefix("kpss"))


def parse_level(text: str) -> Level:
    if level := find_level(text):
        return level
    raise ValueError(f"“{text}” bir puan türü değil. P3, P93 ya da P94 yazın.")


def parse_score(text: str) -> float:
    """A score is at most 100, so either separator is the decimal one."""
    if not SCORE_PATTERN.fullmatch(text):
        raise ValueError(f"“{text}” bir puan değil. 78,125 gibi bir sayı yazın.")
    return float(text.replace(",", "."))


@lru_cache(maxsize=1024)
def parse_integer(text: str) -> int:
    if match := INTEGER_PATTERN.fullmatch(text):
        return int(match[1])
    match = GROUPED_INTEGER_PATTERN.fullmatch(text)
    if not match:
        raise ValueError(f"“{text}” bir tam sayı değil.")
    thousands, separator, units = match.groups()
    # In Turkish a comma is a decimal separator, and “.000” could be one too.
    if separator == "," or (separator == "." and units == "000"):
        raise ValueError(
            f"“{text}” iki türlü okunabilir. Ayraçsız yazın: {thousands} ya da {thousands}{units}."
        )
    return int(thousands + units)
