"""What the readers of CSV, XLSX and PDF files produce."""

import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, field

from akilda.uploads.dependencies import MEGABYTE

MAX_FILE_SIZE = 20 * MEGABYTE
MAX_ROW_COUNT = 100_000
# Title rows may precede the header.
MAX_HEADER_OFFSET = 30


@dataclass(slots=True)
class SourceRow:
    # Where the editor finds the row, such as "12. satır".
    location: str
    # None is a cell whose text is unknown, such as one that Excel turned into a date.
    cells: list[str | None]
    # The share of the file that has been read.
    progress: float

    @property
    def is_empty(self) -> bool:
        return self.cells.count("") == len(self.cells)


@dataclass(frozen=True)
class SourceTable:
    rows: Iterator[SourceRow]
    # Fields that the file states once for all rows.
    shared_fields: dict[str, str] = field(default_factory=dict)


def clean_cell(text: str) -> str:
    """Compose accents, drop zero-width spaces and collapse whitespace, line breaks included."""
    visible_text = text.replace("\u200b", "").replace("\ufeff", "")
    return " ".join(unicodedata.normalize("NFC", visible_text).split())
