"""Makes the stored content equal to a content directory, except where an editor changed it."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from pathlib import Path

from sqlalchemy import select

from akilda.content.files.directory import load_directory
from akilda.content.files.errors import InvalidContentError
from akilda.content.models import ContentRow
from akilda.content.schemas import CardContent, Content
from akilda.content.sort_indexes import assign_sort_indexes
from akilda.content.store import ContentState, save_content
from akilda.database import Database
from akilda.media.storage import store_media_file
from akilda.server_state import lock_server_state


@dataclass(frozen=True)
class ImportSummary:
    saved_count: int
    removed_count: int
    skipped_count: int

    def __str__(self) -> str:
        return (
            f"Content imported: {self.saved_count} saved, {self.removed_count} removed, "
            f"{self.skipped_count} left as editors changed them"
        )


def import_content(
    database: Database, content_directory: Path, media_directory: Path
) -> ImportSummary:
    """Apply all changes in one transaction, or raise `InvalidContentError` and apply none."""
    loader = load_directory(content_directory)
    if loader.errors:
        raise InvalidContentError(loader.errors)
    for name, source in loader.media_files.items():
        store_media_file(media_directory, name, source)

    with database.begin() as session:
        lock_server_state(session)
        rows = session.scalars(select(ContentRow)).all()
        contents = keep_card_sort_indexes([record.content for record in loader.records], rows)
        changes = list(find_changes(contents, rows))
        edited_keys = {(row.kind, row.id) for row in rows if row.updated_by is not None}
        allowed_changes = [state for state in changes if (state.kind, state.id) not in edited_keys]
        save_content(session, allowed_changes, editor_id=None)

    removed_count = sum(state.is_removed for state in allowed_changes)
    return ImportSummary(
        saved_count=len(allowed_changes) - removed_count,
        removed_count=removed_count,
        skipped_count=len(changes) - len(allowed_changes),
    )


def find_changes(contents: list[Content], rows: Sequence[ContentRow]) -> Iterator[ContentState]:
    stored_states = {(row.kind, row.id): ContentState.from_row(row) for row in rows}
    for state in map(ContentState.from_content, contents):
        if stored_states.pop((state.kind, state.id), None) != state:
            yield state
    for state in stored_states.values():
        if not state.is_removed:
            yield replace(state, is_removed=True)


def keep_card_sort_indexes(contents: list[Content], rows: Sequence[ContentRow]) -> list[Content]:
    """Replace each card's index in its file with a `sortIndex` that is stable across imports."""
    stored_indexes: dict[str, dict[str, int]] = defaultdict(dict)
    for row in rows:
        if row.kind == "cards" and not row.is_removed:
            stored_indexes[row.data["deckId"]][row.id] = row.data["sortIndex"]
    card_ids: dict[str, list[str]] = defaultdict(list)
    for content in contents:
        if isinstance(content, CardContent):
            card_ids[content.deck_id].append(content.id)
    indexes: dict[str, int] = {}
    for deck_id, ids in card_ids.items():
        indexes |= assign_sort_indexes(ids, stored_indexes[deck_id])
    return [
        content.model_copy(update={"sort_index": indexes[content.id]})
        if isinstance(content, CardContent)
        else content
        for content in contents
    ]
