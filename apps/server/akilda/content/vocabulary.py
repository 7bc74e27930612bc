"""Names that the app can draw. Validators check them when the context is a `Vocabulary`."""

from dataclasses import dataclass
from typing import Annotated

from pydantic import AfterValidator, ValidationInfo

from akilda.editor_errors import RuleError


@dataclass(frozen=True)
class Vocabulary:
    icons: frozenset[str]
    provinces: frozenset[str]


def check_icon(name: str, info: ValidationInfo) -> str:
    if isinstance(info.context, Vocabulary) and name not in info.context.icons:
        raise RuleError(f"icon {name!r} is not in icons.yaml", "Listeden bir simge seçin.")
    return name


def check_province(name: str, info: ValidationInfo) -> str:
    if isinstance(info.context, Vocabulary) and name not in info.context.provinces:
        raise RuleError(f"province {name!r} is not in provinces.yaml", "Listeden bir il seçin.")
    return name


Icon = Annotated[str, AfterValidator(check_icon)]
Province = Annotated[str, AfterValidator(check_province)]
