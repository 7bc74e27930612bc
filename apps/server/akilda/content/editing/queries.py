import re
from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import Session

from akilda.content.editing.schemas import (
    Catalog,
    DeckOption,
    EditableRecord,
    RecordPage,
    RecordQuery,
    RecordStatus,
    SubjectOption,
)
from akilda.content.editing.validation import get_vocabulary
from akilda.content.models import ContentRow
from akilda.content.schemas import SCHEMA_BY_KIND, ContentKind
from akilda.content.sort_indexes import SORT_INDEX_STEP
from akilda.database import Database
from akilda.editor_errors import RecordNotFoundError
from akilda.editors.models import EditorRow

SEARCH_FIELDS = ("name", "title", "text", "positionTitle", "institution", "province", "evidence")
FILTER_FIELDS = {"subject_id", "deck_id", "year", "round", "level"}

SORT_INDEX = ContentRow.data["sortIndex"].as_integer()
STATUS_CONDITIONS: dict[RecordStatus | None, ColumnElement[bool]] = {
    None: ~ContentRow.is_removed,
    "published": ~ContentRow.is_removed & ~ContentRow.is_draft,
    "draft": ~ContentRow.is_removed & ContentRow.is_draft,
    "removed": ContentRow.is_removed.is_(True),
}
ORDER_BY_KIND: dict[ContentKind, list[ColumnElement[Any]]] = {
    "decks": [ContentRow.data["subjectId"], SORT_INDEX],
    "scoreCoefficients": [ContentRow.data["year"].desc()],
    "placementRows": [ContentRow.data["minScore"].desc()],
}


def match_fields(kind: ContentKind, fields: Mapping[str, object]) -> ColumnElement[bool]:
    """Match the rows of `kind`, removed ones included, whose data has the values in `fields`."""
    conditions = [ContentRow.data[name].astext == str(value) for name, value in fields.items()]
    return and_(ContentRow.kind == kind, *conditions)


def match_records(
    kind: ContentKind, fields: Mapping[str, object], status: RecordStatus | None = None
) -> ColumnElement[bool]:
    return match_fields(kind, fields) & STATUS_CONDITIONS[status]


def match_word(kind: ContentKind, word: str) -> ColumnElement[bool]:
    escaped_word = word.replace("\\", r"\\").replace("%", r"\%").replace("_", r"\_")
    # Either apostrophe matches any character, because keyboards lack the typographic one.
    folded_pattern = func.fold_search_text("%" + re.sub("['’]", "_", escaped_word) + "%")
    # As a subquery it is folded once. A prepared statement would fold it again for every row.
    pattern = select(folded_pattern).scalar_subquery()
    if kind == "cards":
        return ContentRow.search_text.like(pattern)
    text = func.concat_ws(" ", *(ContentRow.data[name].astext for name in SEARCH_FIELDS))
    return func.fold_search_text(text).like(pattern)


def get_status(row: ContentRow) -> RecordStatus:
    if row.is_removed:
        return "removed"
    return "draft" if row.is_draft else "published"


def load_records(session: Session, query: Select[ContentRow]) -> list[EditableRecord]:
    names = dict(session.execute(select(EditorRow.id, EditorRow.name)).all())
    return [
        EditableRecord(
            id=row.id,
            version=row.version,
            status=get_status(row),
            updated_at=row.updated_at,
            updated_by=names.get(row.updated_by) if row.updated_by else None,
            data=SCHEMA_BY_KIND[row.kind].model_validate(row.data),
        )
        for row in session.scalars(query.execution_options(populate_existing=True))
    ]


def load_record(session: Session, kind: ContentKind, record_id: str) -> EditableRecord:
    records = load_records(session, select(ContentRow).filter_by(kind=kind, id=record_id))
    if not records:
        raise RecordNotFoundError
    return records[0]


def get_record(database: Database, kind: ContentKind, record_id: str) -> EditableRecord:
    with database.begin() as session:
        return load_record(session, kind, record_id)


def search_records(database: Database, kind: ContentKind, query: RecordQuery) -> RecordPage:
    fields = query.model_dump(include=FILTER_FIELDS, exclude_none=True)
    word_conditions = [match_word(kind, word) for word in (query.search or "").split()]
    rows = select(ContentRow).where(match_records(kind, fields, query.status), *word_conditions)
    if kind == "cards" and query.deck_id is None:
        ordered_rows = rows.order_by(ContentRow.revision.desc())
    else:
        ordered_rows = rows.order_by(*ORDER_BY_KIND.get(kind, [SORT_INDEX]), ContentRow.id)
    with database.begin() as session:
        return RecordPage(
            records=load_records(session, ordered_rows.offset(query.offset).limit(query.page_size)),
            total_count=session.scalars(rows.with_only_columns(func.count())).one(),
        )


def get_next_sort_index(session: Session, kind: ContentKind, fields: Mapping[str, object]) -> int:
    last_index = session.scalar(select(func.max(SORT_INDEX)).where(match_records(kind, fields)))
    return (last_index or 0) + (SORT_INDEX_STEP if kind == "cards" else 1)


def get_catalog(database: Database) -> Catalog:
    deck_id = ContentRow.data["deckId"].astext.label("deck_id")
    count_query = select(deck_id, func.count()).where(match_records("cards", {})).group_by(deck_id)
    with database.begin() as session:
        card_counts: dict[str, int] = dict(session.execute(count_query).all())
        rows = session.scalars(
            select(ContentRow)
            .where(ContentRow.kind.in_(["subjects", "decks"]))
            .order_by(SORT_INDEX)
        ).all()
    return Catalog(
        subjects=[
            SubjectOption(id=row.id, name=row.data["name"], status=get_status(row))
            for row in rows
            if row.kind == "subjects"
        ],
        decks=[
            DeckOption(
                id=row.id,
                title=row.data["title"],
                subject_id=row.data["subjectId"],
                status=get_status(row),
                card_count=card_counts.get(row.id, 0),
            )
            for row in rows
            if row.kind == "decks"
        ],
        provinces=sorted(get_vocabulary().provinces),
    )
