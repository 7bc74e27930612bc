import re
from collections import deque
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from akilda.content.visuals.base import BaseVisual
from akilda.editor_errors import RuleError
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
        raise RuleError(
            r"{ must follow a command; write \{ to print a brace",
            r"Süslü parantez göstermek için \{ yazın.",
        )
    if lexeme.startswith("\\") and lexeme not in (r"\{", r"\}"):
        raise RuleError(f"unknown command {lexeme}", f"{lexeme} diye bir komut yok.")
    return SPACE_WIDTH if lexeme == " " else 1


def measure_argument(lexemes: deque[str], command: str) -> float:
    if not lexemes or lexemes.popleft() != "{":
        raise RuleError(
            f"each argument of {command} must be in braces",
            f"{command} işaretinden sonraki değerleri süslü parantez içine yazın.",
        )
    width = measure_sequence(lexemes)
    if not lexemes:
        raise RuleError(
            f"an argument of {command} has no closing brace",
            f"{command} işaretinden sonra açılan süslü parantez kapatılmamış.",
        )
    lexemes.popleft()
    return width


def check_formula_line(line: str) -> str:
    lexemes = deque(LEXEME_PATTERN.findall(line))
    width = measure_sequence(lexemes)
    if lexemes:
        raise RuleError(
            r"} has no opening brace; write \} to print a brace",
            r"Fazladan bir } var. Süslü parantez göstermek için \} yazın.",
        )
    if width > MAX_LINE_WIDTH:
        raise RuleError(
            f"typeset width is about {width:.0f} characters; split the line",
            "Bu satır telefon ekranına sığmaz. İki satıra bölün.",
        )
    return line


FormulaLine = Annotated[Text, Field(max_length=90), AfterValidator(check_formula_line)]


class FormulaVisual(BaseVisual):
    kind: Literal["formula"]
    lines: list[FormulaLine] = Field(min_length=1, max_length=4)
