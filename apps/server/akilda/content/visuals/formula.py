import re
from collections import deque
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from akilda.content.visuals.base import BaseVisual
from akilda.schemas import Text

# Widths are estimates in characters, so the limit has a margin over the documented 26.
MAX_LINE_WIDTH = 30
SPACE_WIDTH = 0.5
SCRIPT_SCALE = 0.7

LEXEME_PATTERN = re.compile(r"\\sqrt\[[^\[\]{}\\]+\]|\\[A-Za-z]+|\\.|.", re.DOTALL)


def measure_sequence(lexemes: deque[str]) -> float:
    """Consume `lexemes` up to the next unmatched `}` and return their typeset width."""
    width = 0.0
    while lexemes and lexemes[0] != "}":
        width += measure_element(lexemes)
    return width


def measure_element(lexemes: deque[str]) -> float:
    lexeme = lexemes.popleft()
    if lexeme == r"\frac":
        return max(measure_argument(lexemes, lexeme), measure_argument(lexemes, lexeme))
    if lexeme.partition("[")[0] == r"\sqrt":
        return 1 + measure_argument(lexemes, lexeme)
    if lexeme == r"\overline":
        return measure_argument(lexemes, lexeme)
    if lexeme in ("^", "_"):
        return SCRIPT_SCALE * measure_argument(lexemes, lexeme)
    if lexeme == "{":
        raise ValueError(r"{ must follow a command; write \{ to print a brace")
    if lexeme.startswith("\\") and lexeme not in (r"\{", r"\}"):
        raise ValueError(f"unknown command {lexeme}")
    return SPACE_WIDTH if lexeme == " " else 1


def measure_argument(lexemes: deque[str], command: str) -> float:
    if not lexemes or lexemes.popleft() != "{":
        raise ValueError(f"each argument of {command} must be in braces")
    width = measure_sequence(lexemes)
    if not lexemes:
        raise ValueError(f"an argument of {command} has no closing brace")
    lexemes.popleft()
    return width


def check_formula_line(line: str) -> str:
    lexemes = deque(LEXEME_PATTERN.findall(line))
    width = measure_sequence(lexemes)
    if lexemes:
        raise ValueError(r"} has no opening brace; write \} to print a brace")
    if width > MAX_LINE_WIDTH:
        raise ValueError(f"typeset width is about {width:.0f} characters; split the line")
    return line


FormulaLine = Annotated[Text, Field(max_length=90), AfterValidator(check_formula_line)]


class FormulaVisual(BaseVisual):
    kind: Literal["formula"]
    lines: list[FormulaLine] = Field(min_length=1, max_length=4)
