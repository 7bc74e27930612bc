from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from akilda.content.editing import placement_tables, queries, service
from akilda.content.editing.schemas import (
    Catalog,
    EditableRecord,
    NewRecord,
    PlacementTable,
    PlacementTableKey,
    RecordChange,
    RecordPage,
    RecordQuery,
    StatusChange,
)
from akilda.content.schemas import ContentKind
from akilda.dependencies import DatabaseDep, SettingsDep
from akilda.editors.dependencies import EditorDep
from akilda.schemas import ContentId

router = APIRouter(tags=["content"])


@router.get("/catalog")
def get_catalog(database: DatabaseDep) -> Catalog:
    return queries.get_catalog(database)


@router.get("/content/{kind}")
def search_records(
    kind: ContentKind, query: Annotated[RecordQuery, Query()], database: DatabaseDep
) -> RecordPage:
    return queries.search_records(database, kind, query)


@router.post("/content/{kind}", status_code=HTTPStatus.CREATED)
def create_record(
    kind: ContentKind,
    body: NewRecord,
    editor: EditorDep,
    database: DatabaseDep,
    settings: SettingsDep,
) -> EditableRecord:
    """Create a record. A deck starts as a draft."""
    return service.create_record(database, settings.media_directory, editor.id, kind, body.data)


@router.get("/content/{kind}/{record_id}")
def get_record(kind: ContentKind, record_id: ContentId, database: DatabaseDep) -> EditableRecord:
    return queries.get_record(database, kind, record_id)


@router.put("/content/{kind}/{record_id}")
def update_record(
    kind: ContentKind,
    record_id: ContentId,
    body: RecordChange,
    editor: EditorDep,
    database: DatabaseDep,
    settings: SettingsDep,
) -> EditableRecord:
    """Replace a record's data. A stale `version` gives 409."""
    return service.update_record(
        database, settings.media_directory, editor.id, kind, record_id, body
    )


@router.post("/content/{kind}/{record_id}/status")
def change_status(
    kind: ContentKind,
    record_id: ContentId,
    body: StatusChange,
    editor: EditorDep,
    database: DatabaseDep,
) -> EditableRecord:
    return service.change_status(database, editor.id, kind, record_id, body)


@router.get("/placement-tables")
def list_placement_tables(database: DatabaseDep) -> list[PlacementTable]:
    return placement_tables.list_placement_tables(database)


@router.delete("/placement-tables", status_code=HTTPStatus.NO_CONTENT)
def remove_placement_table(
    key: Annotated[PlacementTableKey, Query()], editor: EditorDep, database: DatabaseDep
) -> None:
    placement_tables.remove_placement_table(database, editor.id, key)
