from collections import defaultdict
from typing import Any

from sqlalchemy import select

from akilda.content.models import ContentRow
from akilda.content.schemas import ContentPage
from akilda.database import Database
from akilda.server_state import get_server_state

PAGE_SIZE = 1000


def get_content_page(database: Database, since: int) -> ContentPage:
    with database.begin() as session:
        state = get_server_state(session)
        # A change that commits after `state` was read belongs to the next request.
        rows = session.scalars(
            select(ContentRow)
            .where(ContentRow.revision > since, ContentRow.revision <= state.content_revision)
            .order_by(ContentRow.revision)
            .limit(PAGE_SIZE)
        ).all()

    lists: dict[str, list[dict[str, Any]]] = defaultdict(list)
    for row in rows:
        if row.is_draft or row.is_removed:
            lists["removedRecords"].append({"kind": row.kind, "id": row.id})
        else:
            lists[row.kind].append({**row.data, "version": row.version})

    version = rows[-1].revision if len(rows) == PAGE_SIZE else state.content_revision
    page = {
        "epoch": state.epoch,
        "version": version,
        "latestVersion": state.content_revision,
        "hasMore": version < state.content_revision,
        **lists,
    }
    # Only decks and cards declare `version`; the other kinds drop it.
    return ContentPage.model_validate(page, extra="ignore")
