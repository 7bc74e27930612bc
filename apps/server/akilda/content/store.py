"""The only writer of content rows, for the file import and for editors."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import count
from typing import Any, Self
from uuid import UUID

from sqlalchemy.orm import Session

from akilda.content.models import ContentRow
from akilda.content.schemas import KIND_BY_SCHEMA, Content, ContentKind
from akilda.database import build_bulk_insert
from akilda.notifications import Notification, publish_notification
from akilda.server_state import lock_server_state

KIND_ORDER = list(KIND_BY_SCHEMA.values())
REPLACED_COLUMNS = ("data", "is_draft", "is_removed", "revision", "updated_at", "updated_by")


@dataclass(frozen=True)
class ContentState:
    """The writable part of a content row."""

    kind: ContentKind
    id: str
    data: dict[str, Any]
    is_draft: bool = False
    is_removed: bool = False

    @classmethod
    def from_content(cls, content: Content) -> Self:
        return cls(KIND_BY_SCHEMA[type(content)], content.id, content.model_dump(mode="json"))

    @classmethod
    def from_row(cls, row: ContentRow) -> Self:
        return cls(row.kind, row.id, row.data, row.is_draft, row.is_removed)


def save_content(session: Session, states: Iterable[ContentState], editor_id: UUID | None) -> None:
    """Insert or replace a row for each state, with a new revision and the next version.

    A caller that derives `states` from stored rows calls `lock_server_state` before reading them.
    """
    ordered_states = sorted(states, key=lambda state: KIND_ORDER.index(state.kind))
    if not ordered_states:
        return
    server_state = lock_server_state(session)
    shared_values = {"version": 1, "updated_at": datetime.now(UTC), "updated_by": editor_id}
    rows = [
        {**vars(state), **shared_values, "revision": revision}
        for state, revision in zip(ordered_states, count(server_state.content_revision + 1))
    ]
    insert = build_bulk_insert(ContentRow)
    replaced_values = {name: insert.excluded[name] for name in REPLACED_COLUMNS}
    upsert = insert.on_conflict_do_update(
        index_elements=[ContentRow.kind, ContentRow.id],
        set_={**replaced_values, "version": ContentRow.version + 1},
    )
    session.execute(upsert, {"rows": rows})
    server_state.content_revision += len(rows)
    publish_notification(session, Notification(type="content"))
