"""Checks of an editor's record, against its schema and against what it refers to."""

from collections.abc import Mapping
from functools import cache
from pathlib import Path
from typing import Any

from pydantic import ValidationError
from sqlalchemy.orm import Session

from akilda.content.files.loader import load_vocabulary
from akilda.content.models import ContentRow
from akilda.content.schemas import SCHEMA_BY_KIND, ContentKind
from akilda.content.vocabulary import Vocabulary
from akilda.editor_errors import EditorError, FieldError, InvalidFieldsError, translate_error
from akilda.media.storage import URL_PREFIX
from akilda.paths import CONTENT_DIRECTORY

REFERENCES: dict[str, tuple[ContentKind, str]] = {
    "subjectId": ("subjects", "Bu kaydın dersi kaldırılmış. Önce dersi geri getirin."),
    "deckId": ("decks", "Bu kaydın destesi kaldırılmış. Önce desteyi geri getirin."),
}
IMAGE_SUFFIXES = (".jpg", ".png", ".webp")
SUFFIXES_BY_MEDIA_FIELD = {
    "imageUrl": IMAGE_SUFFIXES,
    "posterUrl": IMAGE_SUFFIXES,
    "audioUrl": (".mp3", ".m4a"),
    "videoUrl": (".mp4",),
}


@cache
def get_vocabulary() -> Vocabulary:
    return load_vocabulary(CONTENT_DIRECTORY)


def validate_data(kind: ContentKind, data: Mapping[str, Any]) -> dict[str, Any]:
    """Return `data` as it is stored, or raise `InvalidFieldsError`."""
    try:
        content = SCHEMA_BY_KIND[kind].model_validate(data, context=get_vocabulary())
    except ValidationError as error:
        raise InvalidFieldsError(*map(translate_error, error.errors())) from error
    return content.model_dump(mode="json")


def check_references(session: Session, data: Mapping[str, Any]) -> None:
    for field, (kind, message) in REFERENCES.items():
        if data.get(field):
            row = session.get(ContentRow, (kind, data[field]))
            if row is None or row.is_removed:
                raise EditorError(message)


def check_media_files(media_directory: Path, data: Mapping[str, Any]) -> None:
    for field, suffixes in SUFFIXES_BY_MEDIA_FIELD.items():
        if data.get(field):
            path = media_directory / data[field].removeprefix(URL_PREFIX)
            if not (path.suffix in suffixes and path.is_file()):
                message = "Dosya bulunamadı. Yeniden yükleyin."
                raise InvalidFieldsError(FieldError(path=[field], message=message))
