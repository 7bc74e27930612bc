"""Writes XLSX files that the import reads back."""

import io
from collections.abc import Iterable, Mapping
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import select

from akilda.content.editing.placement_tables import match_table
from akilda.content.editing.queries import ORDER_BY_KIND, SORT_INDEX, match_records
from akilda.content.editing.schemas import PlacementTableKey
from akilda.content.models import ContentRow
from akilda.database import Database
from akilda.imports.columns import COLUMNS_BY_KIND
from akilda.imports.schemas import ImportKind

TEXT_FORMAT = "@"
NARROW_FIELDS = {"id", "year", "round", "level", "scoreYear", "province", "minScore", "quota"}
NARROW_COLUMN_WIDTH = 16
WIDE_COLUMN_WIDTH = 48


def build_cell(sheet: Any, value: str | float | None) -> Any:
    if not isinstance(value, str):
        return value
    cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value))
    # openpyxl would store text that starts with "=" as a formula.
    cell.data_type = "s"
    cell.number_format = TEXT_FORMAT
    return cell


def build_workbook(kind: ImportKind, records: Iterable[Mapping[str, Any]]) -> bytes:
    columns = COLUMNS_BY_KIND[kind]
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Akılda")
    sheet.freeze_panes = "A2"
    header = [build_cell(sheet, column.header) for column in columns]
    for index, column in enumerate(columns):
        header[index].font = Font(bold=True)
        dimension = sheet.column_dimensions[get_column_letter(index + 1)]
        is_narrow = column.field in NARROW_FIELDS
        dimension.width = NARROW_COLUMN_WIDTH if is_narrow else WIDE_COLUMN_WIDTH
        if not is_narrow:
            # Keeps Excel from turning a typed answer such as 3/4 into a date.
            dimension.number_format = TEXT_FORMAT
    sheet.append(header)
    for record in records:
        sheet.append([build_cell(sheet, record[column.field]) for column in columns])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def export_cards(database: Database, deck_id: str) -> bytes:
    query = select(ContentRow.data).where(match_records("cards", {"deckId": deck_id}))
    with database.begin() as session:
        return build_workbook("cards", session.scalars(query.order_by(SORT_INDEX)))


def export_placements(database: Database, key: PlacementTableKey) -> bytes:
    query = select(ContentRow.data).where(match_table(key))
    with database.begin() as session:
        records = session.scalars(query.order_by(*ORDER_BY_KIND["placementRows"]))
        return build_workbook("placementRows", records)
