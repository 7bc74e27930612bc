"""Turns a file into rows of named text fields, and collects the errors in them."""

from collections import Counter
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cached_property
from itertools import chain, islice

from openpyxl.utils import get_column_letter

from akilda.editor_errors import EditorError, FieldError, InvalidFieldsError
from akilda.imports.cell_values import find_level
from akilda.imports.columns import COLUMNS_BY_KIND, Column, is_header, match_columns
from akilda.imports.csv_reader import read_csv
from akilda.imports.pdf_reader import read_pdf
from akilda.imports.schemas import ImportKind, ImportPreview, RowError
from akilda.imports.source_rows import MAX_HEADER_OFFSET, MAX_ROW_COUNT, SourceRow, SourceTable
from akilda.imports.xlsx_reader import read_xlsx

MAX_LISTED_ERROR_COUNT = 200
# A placement file without a header has these columns, and the level identifies it.
HEADERLESS_FIELDS = ("year", "level", "positionTitle", "institution", "minScore", "quota")
UNREADABLE_CELL_MESSAGE = (
    "Excel bu hücreyi tarih, yüzde, mantıksal değer ya da hata olarak kaydetmiş. "
    "Hücre biçimini “Metin” yapıp değeri yeniden yazın."
)
SURPLUS_CELL_MESSAGE = (
    "Başlığı olmayan bir sütunda değer var. Bir hücre, içindeki virgül ya da noktalı virgül "
    "yüzünden bölünmüş olabilir."
)


def reject_field(field: str, message: str) -> InvalidFieldsError:
    return InvalidFieldsError(FieldError(path=[field], message=message))


def open_source(data: bytes, kind: ImportKind) -> SourceTable:
    if data.startswith(b"%PDF"):
        if kind == "cards":
            raise EditorError("Kartlar PDF’ten alınamaz. Excel ya da CSV dosyası yükleyin.")
        return read_pdf(data)
    read = read_xlsx if data.startswith(b"PK\x03\x04") else read_csv
    return read(data, COLUMNS_BY_KIND[kind])


class Table:
    def __init__(
        self, data: bytes, kind: ImportKind, report_progress: Callable[[float], None]
    ) -> None:
        source = open_source(data, kind)
        self.preview = ImportPreview()
        self.shared_fields = source.shared_fields
        self._report_progress = report_progress
        self._known_columns = COLUMNS_BY_KIND[kind]
        self._rows: Iterator[SourceRow] = (row for row in source.rows if not row.is_empty)
        self._header = self._find_header()
        self._columns = match_columns(self._known_columns, self._header)
        self._index_by_field = {column.field: index for index, column in self._columns.items()}
        self._check_columns()

    def has_field(self, field: str) -> bool:
        return field in self._index_by_field

    def read_rows(self) -> Iterator[tuple[SourceRow, dict[str, str]]]:
        """Yield each readable data row with its non-empty fields."""
        row_count = 0
        for row in self._rows:
            # A PDF repeats its header on each page.
            if row.cells == self._header:
                continue
            row_count += 1
            if row_count > MAX_ROW_COUNT:
                raise EditorError("Dosyada 100.000’den fazla satır var. Bölüp ayrı ayrı yükleyin.")
            self._report_progress(row.progress)
            if (fields := self._read_fields(row)) is not None:
                yield row, fields
        if row_count == 0:
            raise EditorError("Başlık satırının altında hiç satır yok.")
        self.preview.row_count = row_count

    @contextmanager
    def capture_errors(self, row: SourceRow) -> Iterator[None]:
        """Record an `InvalidFieldsError` that the block raises, and suppress it."""
        try:
            yield
        except InvalidFieldsError as error:
            for field_error in error.field_errors:
                self._add_error(row, self._describe_field(field_error.path), field_error.message)

    def _read_fields(self, row: SourceRow) -> dict[str, str] | None:
        fields = {}
        for index, cell in enumerate(row.cells):
            if cell == "":
                continue
            if column := self._columns.get(index):
                if cell is None:
                    self._add_error(row, self._describe_column(index), UNREADABLE_CELL_MESSAGE)
                    return None
                fields[column.field] = cell
            elif index > self._last_header_index:
                self._add_error(row, get_column_letter(index + 1), SURPLUS_CELL_MESSAGE)
                return None
        return fields

    @cached_property
    def _last_header_index(self) -> int:
        return max(index for index, cell in enumerate(self._header) if cell != "")

    def _add_error(self, row: SourceRow, column: str, message: str) -> None:
        self.preview.error_count += 1
        if len(self.preview.errors) < MAX_LISTED_ERROR_COUNT:
            self.preview.errors.append(RowError(row=row.location, column=column, message=message))

    def _describe_column(self, index: int) -> str:
        return f"{get_column_letter(index + 1)} ({self._columns[index].header})"

    def _describe_field(self, path: list[str | int]) -> str:
        index = self._index_by_field.get(str(path[0])) if path else None
        return "" if index is None else self._describe_column(index)

    def _find_header(self) -> list[str | None]:
        """Return the header's cells, and leave `_rows` at the first data row."""
        first_rows = list(islice(self._rows, MAX_HEADER_OFFSET))
        for offset, row in enumerate(first_rows):
            if is_header(self._known_columns, row.cells):
                self._rows = chain(first_rows[offset + 1 :], self._rows)
                return row.cells
        if first_rows and is_header(self._known_columns, HEADERLESS_FIELDS):
            cells = [cell for cell in first_rows[0].cells if cell]
            if len(cells) == len(HEADERLESS_FIELDS) and find_level(cells[1]):
                self._rows = chain(first_rows, self._rows)
                return list(HEADERLESS_FIELDS)
        raise EditorError(
            "Başlık satırı bulunamadı. Tablonun ilk satırında şu başlıklar olmalı: "
            f"{join_headers(self._get_required_columns())}."
        )

    def _get_required_columns(self) -> list[Column]:
        return [column for column in self._known_columns if column.is_required]

    def _check_columns(self) -> None:
        counts = Counter(self._columns.values())
        if duplicates := [column for column, count in counts.items() if count > 1]:
            raise EditorError(
                f"Başlık satırında şu sütunlar birden çok kez var: {join_headers(duplicates)}."
            )
        if missing := [column for column in self._get_required_columns() if column not in counts]:
            raise EditorError(f"Başlık satırında şu sütunlar eksik: {join_headers(missing)}.")


def join_headers(columns: list[Column]) -> str:
    return ", ".join(column.header for column in columns)
