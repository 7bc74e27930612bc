"""Errors whose messages an editor reads, and which are therefore in Turkish."""

from collections.abc import Sequence
from http import HTTPStatus

from pydantic_core import ErrorDetails

from akilda.schemas import ApiModel

REQUIRED_MESSAGE = "Bu alan boş bırakılamaz."
INVALID_MESSAGE = "Bu değer geçerli değil."
MESSAGE_BY_ERROR_TYPE = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "En az {min_length} karakter olmalı.",
    "string_too_long": "En çok {max_length} karakter olabilir.",
    "too_short": "En az {min_length} tane olmalı.",
    "too_long": "En çok {max_length} tane olabilir.",
    "greater_than": "{gt} değerinden büyük olmalı.",
    "greater_than_equal": "En az {ge} olmalı.",
    "less_than": "{lt} değerinden küçük olmalı.",
    "less_than_equal": "En çok {le} olabilir.",
    "int_parsing": "Tam sayı olmalı.",
    "int_from_float": "Tam sayı olmalı.",
    "float_parsing": "Sayı olmalı.",
    "literal_error": "Listeden bir seçenek seçin.",
    "union_tag_invalid": "Listeden bir seçenek seçin.",
}


class FieldError(ApiModel):
    path: list[str | int]
    message: str


class EditorErrorResponse(ApiModel):
    detail: str
    field_errors: list[FieldError] = []


class EditorError(Exception):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, detail: str, field_errors: Sequence[FieldError] = ()) -> None:
        super().__init__(detail)
        self.field_errors = list(field_errors)


class InvalidFieldsError(EditorError):
    def __init__(self, *field_errors: FieldError) -> None:
        super().__init__("İşaretli alanları düzeltip yeniden deneyin.", field_errors)


class NotSignedInError(EditorError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(EditorError):
    status = HTTPStatus.FORBIDDEN


class RecordNotFoundError(EditorError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        super().__init__("Bu kayıt bulunamadı. Sayfayı yenileyin.")


class ConflictError(EditorError):
    status = HTTPStatus.CONFLICT


class RuleError(ValueError):
    """A validator's error, with `message` for developers and `editor_message` for editors.

    A model validator names the `field` beside which a form shows the message.
    """

    def __init__(self, message: str, editor_message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.editor_message = editor_message
        self.field = field


def format_number(value: float) -> str:
    return f"{value:.10g}".replace(".", ",")


def translate_error(details: ErrorDetails) -> FieldError:
    path = list(details["loc"])
    if path[:1] == ["visual"]:
        # Pydantic puts the union's tag after the field name.
        del path[1:2]
    context = details.get("ctx", {})
    if isinstance(rule_error := context.get("error"), RuleError):
        field_path = [*path, rule_error.field] if rule_error.field else path
        return FieldError(path=field_path, message=rule_error.editor_message)
    value = details["input"]
    if value is None or (isinstance(value, str) and not value.strip()):
        return FieldError(path=path, message=REQUIRED_MESSAGE)
    limits = {
        name: format_number(limit)
        for name, limit in context.items()
        if isinstance(limit, int | float)
    }
    template = MESSAGE_BY_ERROR_TYPE.get(details["type"], INVALID_MESSAGE)
    return FieldError(path=path, message=template.format(**limits))
