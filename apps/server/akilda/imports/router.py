from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from akilda.content.editing.schemas import PlacementTableKey
from akilda.dependencies import CeleryDep, DatabaseDep
from akilda.editors.dependencies import EditorDep
from akilda.imports import exports, service
from akilda.imports.schemas import ImportJob, ImportKind, ImportOptions
from akilda.imports.source_rows import MAX_FILE_SIZE
from akilda.schemas import ContentId
from akilda.uploads.dependencies import FileDep, describe_upload

MAX_FILE_NAME_LENGTH = 255

router = APIRouter(tags=["imports"])


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def attach_workbook(content: bytes, name: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="akilda-{name}.xlsx"'}
    return WorkbookResponse(content, headers=headers)


@router.post("/imports", status_code=HTTPStatus.ACCEPTED, **describe_upload(MAX_FILE_SIZE))
def start_import(
    options: Annotated[ImportOptions, Query()],
    file: FileDep,
    database: DatabaseDep,
    celery: CeleryDep,
) -> ImportJob:
    """Start a job that reads the file and builds a preview. No content changes yet."""
    # PostgreSQL cannot store NUL.
    file_name = (file.filename or "").replace("\0", "")[:MAX_FILE_NAME_LENGTH]
    return service.start_import(database, celery, options, file_name, file.file)


@router.get("/imports/{job_id}")
def get_import(job_id: UUID, database: DatabaseDep) -> ImportJob:
    return service.get_import(database, job_id)


@router.post("/imports/{job_id}/apply", status_code=HTTPStatus.ACCEPTED)
def apply_import(
    job_id: UUID, editor: EditorDep, database: DatabaseDep, celery: CeleryDep
) -> ImportJob:
    return service.apply_import(database, celery, editor.id, job_id)


@router.get("/templates/{kind}", response_class=Response)
def get_template(kind: ImportKind) -> Response:
    name = "kart-sablonu" if kind == "cards" else "taban-puan-sablonu"
    return attach_workbook(exports.build_workbook(kind, []), name)


@router.get("/exports/cards/{deck_id}", response_class=Response)
def export_cards(deck_id: ContentId, database: DatabaseDep) -> Response:
    return attach_workbook(exports.export_cards(database, deck_id), f"kartlar-{deck_id}")


@router.get("/exports/placements", response_class=Response)
def export_placements(
    key: Annotated[PlacementTableKey, Query()], database: DatabaseDep
) -> Response:
    name = f"taban-puanlar-{key.year}-{key.round}-{key.level}"
    return attach_workbook(exports.export_placements(database, key), name)
