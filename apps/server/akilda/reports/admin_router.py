from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from akilda.dependencies import DatabaseDep
from akilda.editors.dependencies import EditorDep
from akilda.reports import service
from akilda.reports.schemas import ReportedCardPage, ReportQuery, ReportResolution

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
def list_reported_cards(
    query: Annotated[ReportQuery, Query()], database: DatabaseDep
) -> ReportedCardPage:
    return service.list_reported_cards(database, query)


@router.post("/resolutions", status_code=HTTPStatus.NO_CONTENT)
def resolve_reports(body: ReportResolution, editor: EditorDep, database: DatabaseDep) -> None:
    service.resolve_reports(database, editor.id, body)
