"""An editor's changes. A card is a draft exactly while its deck is not published."""

import secrets
from dataclasses import replace
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from akilda.content.editing.queries import get_next_sort_index, load_record, match_records
from akilda.content.editing.schemas import EditableRecord, RecordChange, StatusChange
from akilda.content.editing.validation import check_media_files, check_references, validate_data
from akilda.content.models import ContentRow
from akilda.content.natural_ids import ID_BUILDER_BY_KIND
from akilda.content.schemas import SCHEMA_BY_KIND, ContentKind
from akilda.content.store import ContentState, save_content
from akilda.database import Database
from akilda.editor_errors import ConflictError, EditorError
from akilda.server_state import lock_server_state

DUPLICATE_MESSAGES: dict[ContentKind, str] = {
    "quotes": "Bu günün sözü zaten var. Listeden bulup düzenleyin.",
    "scoreCoefficients": "Bu yıl ve puan türünün katsayıları zaten var. Listeden bulup düzenleyin.",
    "placementRows": "Bu tabloda aynı kadro, kurum ve il zaten var. Listeden bulup düzenleyin.",
}


def generate_record_id() -> str:
    # The leading letter keeps a spreadsheet from reading the id as a number.
    return f"r{secrets.token_hex(8)}"


def create_record(
    database: Database,
    media_directory: Path,
    editor_id: UUID,
    kind: ContentKind,
    data: dict[str, Any],
) -> EditableRecord:
    with database.begin() as session:
        lock_server_state(session)
        state = build_state(session, media_directory, kind, data, stored=None)
        save_content(session, [state], editor_id)
        return load_record(session, kind, state.id)


def update_record(
    database: Database,
    media_directory: Path,
    editor_id: UUID,
    kind: ContentKind,
    record_id: str,
    change: RecordChange,
) -> EditableRecord:
    with database.begin() as session:
        stored = lock_record(session, kind, record_id, change.version)
        state = build_state(session, media_directory, kind, change.data, stored)
        if state.id != stored.id:
            save_content(session, [replace(stored, is_removed=True)], editor_id)
        if state != stored:
            save_content(session, [state], editor_id)
        return load_record(session, kind, state.id)


def change_status(
    database: Database, editor_id: UUID, kind: ContentKind, record_id: str, change: StatusChange
) -> EditableRecord:
    with database.begin() as session:
        stored = lock_record(session, kind, record_id, change.version)
        if change.action == "remove":
            check_is_removable(session, stored)
            state = replace(stored, is_removed=True)
        elif change.action == "restore":
            check_references(session, stored.data)
            is_draft = get_is_draft(session, kind, stored.data, stored)
            state = replace(stored, is_removed=False, is_draft=is_draft)
        elif kind == "decks":
            state = replace(stored, is_draft=change.action == "unpublish")
        else:
            raise EditorError("Yalnızca desteler taslağa alınır ve yayımlanır.")
        if state != stored:
            card_states = build_card_states(session, state) if kind == "decks" else []
            save_content(session, [state, *card_states], editor_id)
        return load_record(session, kind, record_id)


def lock_record(session: Session, kind: ContentKind, record_id: str, version: int) -> ContentState:
    """Return the stored state, or raise `ConflictError` if it changed after `version`."""
    lock_server_state(session)
    record = load_record(session, kind, record_id)
    if record.version != version:
        author = record.updated_by or "bir içerik güncellemesi"
        raise ConflictError(
            f"Siz açtıktan sonra {author} bu kaydı değiştirdi. Değişikliğiniz kaydedilmedi."
        )
    return ContentState.from_row(session.get_one(ContentRow, (kind, record_id)))


def build_state(
    session: Session,
    media_directory: Path,
    kind: ContentKind,
    data: dict[str, Any],
    stored: ContentState | None,
) -> ContentState:
    record_id = stored.id if stored else generate_record_id()
    if "sort_index" in SCHEMA_BY_KIND[kind].model_fields and data.get("sortIndex") is None:
        # Only a validated `deckId` may reach the query.
        data = validate_data(kind, data | {"id": record_id, "sortIndex": 0})
        parent = {"deckId": data["deckId"]} if kind == "cards" else {}
        data["sortIndex"] = get_next_sort_index(session, kind, parent)
    data = validate_data(kind, data | {"id": record_id})
    check_references(session, data)
    check_media_files(media_directory, data)
    if build_id := ID_BUILDER_BY_KIND.get(kind):
        data["id"] = build_id(data)
        row = session.get(ContentRow, (kind, data["id"]))
        if row and not row.is_removed and row.id != record_id:
            raise EditorError(DUPLICATE_MESSAGES[kind])
    is_draft = get_is_draft(session, kind, data, stored)
    return ContentState(kind, data["id"], data, is_draft, bool(stored and stored.is_removed))


def is_deck_hidden(session: Session, deck_id: str) -> bool:
    deck = session.get_one(ContentRow, ("decks", deck_id))
    return deck.is_draft or deck.is_removed


def get_is_draft(
    session: Session, kind: ContentKind, data: dict[str, Any], stored: ContentState | None
) -> bool:
    if kind == "cards":
        return is_deck_hidden(session, data["deckId"])
    return stored.is_draft if stored else kind == "decks"


def build_card_states(session: Session, deck: ContentState) -> list[ContentState]:
    """Return the cards that must appear or disappear together with `deck`."""
    is_draft = deck.is_draft or deck.is_removed
    query = select(ContentRow).where(
        match_records("cards", {"deckId": deck.id}), ContentRow.is_draft != is_draft
    )
    return [
        replace(ContentState.from_row(row), is_draft=is_draft) for row in session.scalars(query)
    ]


def check_is_removable(session: Session, state: ContentState) -> None:
    fields = {"subjectId": state.id}
    is_referenced = exists().where(match_records("decks", fields) | match_records("songs", fields))
    if state.kind == "subjects" and session.scalar(select(is_referenced)):
        raise EditorError("Bu derse bağlı desteler ya da şarkılar var. Önce onları kaldırın.")
