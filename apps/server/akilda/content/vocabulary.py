"""Names that the app can draw. Validators check them when the context is a `Vocabulary`."""

from dataclasses import dataclass
from typing import Annotated

from pydantic import AfterValidator, ValidationInfo


@dataclass(frozen=True)
class Vocabulary:
    icons: frozenset[str]
    provinces: frozenset[str]


def check_icon(name: str, info: ValidationInfo) -> str:
    if isinstance(info.context, Vocabulary) and name not in info.context.icons:
        raise ValueError(f"icon {name!r} is not in icons.yaml")
    return name


def check_province(name: str, info: ValidationInfo) -> str:
    if isinstance(info.context, Vocabulary) and name not in info.context.provinces:
        raise ValueError(f"province {name!r} is not in provinces.yaml")
    return name


Icon = Annotated[str, AfterValidator(check_icon)]
Province = Annotated[str, AfterValidator(check_province)]
