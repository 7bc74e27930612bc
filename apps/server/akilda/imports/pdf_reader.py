"""Reads ÖSYM's tables of the lowest and highest scores of a placement round."""

import io
import re
from collections.abc import Iterator

import pdfplumber
from pdfplumber.page import Page
from pdfplumber.utils.exceptions import MalformedPDFException, PdfminerException

from akilda.editor_errors import EditorError
from akilda.imports.source_rows import SourceRow, SourceTable, clean_cell

PDF_ERRORS = (MalformedPDFException, PdfminerException)
ROUND_PATTERN = re.compile(r"KPSS\W{0,3}(?P<year>20\d\d) ?/ ?(?P<round>\d+)")
LEVEL_PATTERN = re.compile(r"\((?P<level>Lisans|Ön ?Lisans|Ortaöğretim)\)", re.IGNORECASE)
# Each position's row starts with its code.
CODE_PATTERN = re.compile(r"^\d{9}\b", re.MULTILINE)
UNREADABLE_MESSAGE = "Bu PDF açılamadı. Dosyayı ÖSYM’nin sitesinden yeniden indirin."


def read_pdf(data: bytes) -> SourceTable:
    try:
        pages = pdfplumber.open(io.BytesIO(data)).pages
        first_page_text = pages[0].extract_text() if pages else ""
    except PDF_ERRORS as error:
        raise EditorError(UNREADABLE_MESSAGE) from error
    if not first_page_text:
        raise EditorError(
            "Bu PDF’te yazı yok; taranmış olabilir. ÖSYM’nin özgün dosyasını yükleyin."
        )
    shared_fields: dict[str, str] = {}
    for pattern in (ROUND_PATTERN, LEVEL_PATTERN):
        if match := pattern.search(first_page_text):
            shared_fields |= match.groupdict()
    return SourceTable(read_rows(pages), shared_fields)


def read_rows(pages: list[Page]) -> Iterator[SourceRow]:
    for page in pages:
        for row_number, cells in enumerate(extract_rows(page), start=1):
            location = f"{page.page_number}. sayfa, {row_number}. satır"
            yield SourceRow(location, list(cells), page.page_number / len(pages))


def extract_rows(page: Page) -> list[list[str]]:
    try:
        tables = page.extract_tables()
        expected_codes = set(CODE_PATTERN.findall(page.extract_text()))
    except PDF_ERRORS as error:
        raise EditorError(UNREADABLE_MESSAGE) from error
    page.close()
    rows = [[clean_cell(cell or "") for cell in row] for table in tables for row in table]
    if missing_codes := expected_codes.difference(row[0] for row in rows):
        raise EditorError(
            f"{page.page_number}. sayfada {min(missing_codes)} kodlu satır okunamadı. "
            "Tabloyu Excel şablonuna aktarıp yükleyin."
        )
    return rows
