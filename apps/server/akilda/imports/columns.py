"""The columns of imported and exported files."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from akilda.imports.schemas import ImportKind


@dataclass(frozen=True)
class Column:
    field: str
    header: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False


CARD_COLUMNS = (
    Column("front", "Soru", ("Ön yüz",), is_required=True),
    Column("back", "Cevap", ("Yanıt", "Arka yüz"), is_required=True),
    Column("explanation", "Açıklama", is_required=True),
    Column("trueStatement", "Doğru ifade", is_required=True),
    Column("falseStatement", "Yanlış ifade", is_required=True),
    Column("source", "Kaynak"),
    Column("id", "Kart kodu"),
)
PLACEMENT_COLUMNS = (
    Column("year", "Yıl", ("Yerleştirme yılı",)),
    Column("round", "Dönem"),
    Column("level", "Puan türü", ("Düzey", "Öğrenim düzeyi", "Seviye")),
    Column("scoreYear", "Sınav yılı", ("Puan yılı",)),
    Column(
        "positionTitle",
        "Kadro",
        ("Kadro unvanı", "Kadro adı", "Unvan", "Pozisyon", "Pozisyon unvanı"),
        is_required=True,
    ),
    Column("institution", "Kurum", ("Kurum adı",), is_required=True),
    Column("province", "İl", ("İl adı", "Şehir")),
    Column(
        "minScore",
        "Taban puan",
        ("Taban puanı", "En küçük puan", "En düşük puan"),
        is_required=True,
    ),
    Column("quota", "Kontenjan", ("Kontenjan sayısı",), is_required=True),
)
COLUMNS_BY_KIND: dict[ImportKind, Sequence[Column]] = {
    "cards": CARD_COLUMNS,
    "placementRows": PLACEMENT_COLUMNS,
}


def fold_text(text: str) -> str:
    """Keep letters and digits, without case or diacritics."""
    return re.sub("[^a-z0-9]", "", unicodedata.normalize("NFKD", text.replace("ı", "i")).lower())


def match_columns(columns: Sequence[Column], cells: Sequence[str | None]) -> dict[int, Column]:
    """Return the column that each cell names, by cell index."""
    column_by_name = {
        fold_text(name): column
        for column in columns
        for name in (column.field, column.header, *column.aliases)
    }
    names = [fold_text(cell or "") for cell in cells]
    return {
        index: column_by_name[name] for index, name in enumerate(names) if name in column_by_name
    }


def is_header(columns: Sequence[Column], cells: Sequence[str | None]) -> bool:
    return len(match_columns(columns, cells)) >= 2
