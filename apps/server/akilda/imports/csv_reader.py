import csv
import io
from collections.abc import Callable, Iterable, Iterator, Sequence
from itertools import islice

import charset_normalizer

from akilda.editor_errors import EditorError
from akilda.imports.columns import Column, is_header
from akilda.imports.source_rows import MAX_HEADER_OFFSET, SourceRow, SourceTable, clean_cell

DELIMITERS = ";,\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1254"]


def read_csv(data: bytes, columns: Sequence[Column]) -> SourceTable:
    # The file is known to be text, so no encoding is refused for looking unusual.
    match = charset_normalizer.from_bytes(data, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None or "\x00" in str(match):
        raise EditorError(
            "Bu dosya okunamadı. Excel’de “Farklı Kaydet” ile XLSX ya da CSV olarak kaydedin."
        )
    # Decoding line by line keeps the whole text out of memory.
    buffer = io.BytesIO(data)
    encoding = "utf_8_sig" if match.encoding == "utf_8" else match.encoding
    lines = io.TextIOWrapper(buffer, encoding, newline="")
    delimiter = find_delimiter(list(islice(lines, MAX_HEADER_OFFSET)), columns)
    lines.seek(0)
    return SourceTable(read_rows(lines, delimiter, lambda: buffer.tell() / len(data)))


def find_delimiter(lines: list[str], columns: Sequence[Column]) -> str:
    """Return the delimiter of the header, or without a header the first one in `lines`."""
    for line in lines:
        for delimiter in DELIMITERS:
            if is_header(columns, line.split(delimiter)):
                return delimiter
    return next((delimiter for delimiter in DELIMITERS if delimiter in "".join(lines)), ";")


def read_rows(
    lines: Iterable[str], delimiter: str, get_progress: Callable[[], float]
) -> Iterator[SourceRow]:
    row_number = 0
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield SourceRow(f"{row_number}. satır", [*map(clean_cell, cells)], get_progress())
    except csv.Error as error:
        raise EditorError(
            f"{row_number + 1}. satır okunamadı: bir tırnak işareti eksik ya da fazla. "
            "Dosyayı Excel’de açıp XLSX olarak kaydedin."
        ) from error
