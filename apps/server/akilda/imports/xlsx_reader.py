import io
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import openpyxl

from akilda.editor_errors import EditorError
from akilda.imports.columns import Column, is_header
from akilda.imports.source_rows import (
    MAX_FILE_SIZE,
    MAX_HEADER_OFFSET,
    SourceRow,
    SourceTable,
    clean_cell,
)

MAX_COLUMN_COUNT = 32
MAX_SHEET_ROW_COUNT = 1_048_576
XLSX_ERRORS = (BadZipFile, KeyError, OSError, ParseError, ValueError)
UNREADABLE_MESSAGE = "Bu dosya açılamadı. Excel’de “Farklı Kaydet” ile XLSX olarak kaydedin."


def read_xlsx(data: bytes, columns: Sequence[Column]) -> SourceTable:
    """Read the one visible sheet that has a header, or else the first."""
    try:
        # `zipfile` reads no more of an entry than its declared size.
        if sum(entry.file_size for entry in ZipFile(io.BytesIO(data)).infolist()) > MAX_FILE_SIZE:
            raise EditorError(
                "Bu Excel dosyası açıldığında 20 MB sınırını aşıyor. CSV olarak kaydedip yükleyin."
            )
        workbook = openpyxl.load_workbook(io.BytesIO(data), read_only=True, data_only=True)
    except XLSX_ERRORS as error:
        raise EditorError(UNREADABLE_MESSAGE) from error
    sheets = [
        sheet
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible" and has_header(sheet, columns)
    ]
    if len(sheets) > 1:
        raise EditorError(
            f"Hem “{sheets[0].title}” hem “{sheets[1].title}” sayfasında tablo var. "
            "Her sayfayı ayrı bir dosya olarak yükleyin."
        )
    return SourceTable(read_rows(sheets[0] if sheets else workbook.worksheets[0]))


def has_header(sheet: Any, columns: Sequence[Column]) -> bool:
    return any(is_header(columns, row.cells) for row in islice(read_rows(sheet), MAX_HEADER_OFFSET))


def read_rows(sheet: Any) -> Iterator[SourceRow]:
    # Some programs declare too few rows, so the declared count only estimates the progress.
    declared_row_count = sheet.max_row or 1
    try:
        rows = sheet.iter_rows(max_row=MAX_SHEET_ROW_COUNT, max_col=MAX_COLUMN_COUNT)
        for row_number, cells in enumerate(rows, start=1):
            progress = min(1, row_number / declared_row_count)
            yield SourceRow(f"{row_number}. satır", [read_cell(cell) for cell in cells], progress)
    except XLSX_ERRORS as error:
        raise EditorError(UNREADABLE_MESSAGE) from error


def read_cell(cell: Any) -> str | None:
    """Return `None` for a date, percentage, Boolean or error: its value is not what was typed."""
    if cell.value is None:
        return ""
    if cell.data_type == "s":
        return clean_cell(cell.value)
    if cell.data_type == "n" and "%" not in cell.number_format:
        return f"{cell.value:.15g}".replace(".", ",")
    return None
