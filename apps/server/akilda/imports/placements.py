"""Summarises a file's positions to one row per table, title, institution and province."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import Any

from akilda.content.editing.schemas import PlacementTable
from akilda.content.editing.validation import validate_data
from akilda.content.natural_ids import build_placement_id
from akilda.editor_errors import EditorError
from akilda.imports.cell_values import parse_integer, parse_level, parse_score
from akilda.imports.columns import PLACEMENT_COLUMNS
from akilda.imports.schemas import ImportOptions
from akilda.imports.table import Table, reject_field

TableKey = tuple[int, int, str]

PARSER_BY_FIELD: dict[str, Callable[[str], object]] = {
    "year": parse_integer,
    "round": parse_integer,
    "level": parse_level,
    "scoreYear": parse_integer,
    "minScore": parse_score,
    "quota": parse_integer,
}
KEY_FIELDS = {"year", "round", "level"}
# ÖSYM prints "INSTITUTION / PROVINCE / MERKEZ" in one cell. Either of the last two may be
# missing, and a branch in parentheses may follow the province.
INSTITUTION_PATTERN = re.compile(r"(.+?)(?: ?/ ?([^/(]*?)(?: ?\(.*\))?)? ?/ ?(?:MERKEZ|TAŞRA)?")
EMPTY_POSITION_PATTERN = re.compile("[-\u2013\u2014]+")


def read_placements(
    table: Table, options: ImportOptions, stored_tables: Iterable[PlacementTable]
) -> list[dict[str, Any]]:
    defaults = get_default_fields(table, options)
    score_years: dict[TableKey, int] = {
        (item.year, item.round, item.level): item.score_year for item in stored_tables
    }
    records: dict[str, dict[str, Any]] = {}
    for row, fields in table.read_rows():
        if EMPTY_POSITION_PATTERN.fullmatch(fields.get("minScore", "")):
            table.preview.skipped_count += 1
            continue
        with table.capture_errors(row):
            data = parse_fields(defaults | fields)
            if "scoreYear" not in data and data.keys() >= KEY_FIELDS:
                data["scoreYear"] = infer_score_year(get_table_key(data), score_years)
            record = validate_data("placementRows", data | {"id": build_placement_id(data)})
            summary = records.setdefault(record["id"], record)
            if summary is not record:
                merge_position(summary, record)
    table.preview.tables = summarize_tables(records.values())
    return list(records.values())


def get_table_key(data: dict[str, Any]) -> TableKey:
    return data["year"], data["round"], data["level"]


def get_default_fields(table: Table, options: ImportOptions) -> dict[str, str]:
    values = options.model_dump(exclude={"kind", "deck_id"}, exclude_none=True)
    defaults = {field: str(value) for field, value in values.items()} | table.shared_fields
    for column in PLACEMENT_COLUMNS:
        is_given = column.field in defaults or table.has_field(column.field)
        if column.field in KEY_FIELDS and not is_given:
            raise EditorError(
                f"Dosyada “{column.header}” bilgisi yok. "
                f"Formdaki “{column.header}” alanını doldurup yeniden deneyin."
            )
    return defaults


def parse_fields(fields: dict[str, str]) -> dict[str, Any]:
    data: dict[str, Any] = dict(fields)
    for field, parse in PARSER_BY_FIELD.items():
        if field in fields:
            try:
                data[field] = parse(fields[field])
            except ValueError as error:
                raise reject_field(field, str(error)) from error
    institution = fields.get("institution", "")
    if "/" in institution and (match := INSTITUTION_PATTERN.fullmatch(institution)):
        data["institution"] = match[1]
        data.setdefault("province", match[2] or None)
    return data


def infer_score_year(key: TableKey, stored_score_years: dict[TableKey, int]) -> int:
    """Placements use the latest even-year exam, which in an even year depends on the month."""
    year, round_number, _ = key
    if key in stored_score_years:
        return stored_score_years[key]
    if year % 2:
        return year - 1
    raise EditorError(
        f"{year}/{round_number} yerleştirmesi {year - 2} sınavının mı, {year} sınavının mı "
        "puanlarıyla yapıldı? Formdaki “Sınav yılı” alanını doldurup yeniden deneyin."
    )


def merge_position(summary: dict[str, Any], record: dict[str, Any]) -> None:
    if summary["scoreYear"] != record["scoreYear"]:
        raise reject_field("scoreYear", "Aynı kadronun önceki satırında başka bir sınav yılı var.")
    totals = {
        "minScore": min(summary["minScore"], record["minScore"]),
        "quota": summary["quota"] + record["quota"],
    }
    # The total must also lie within the schema's bounds.
    summary.update(validate_data("placementRows", summary | totals))


def summarize_tables(records: Iterable[dict[str, Any]]) -> list[PlacementTable]:
    rows_by_key: dict[TableKey, list[dict[str, Any]]] = defaultdict(list)
    for record in records:
        rows_by_key[get_table_key(record)].append(record)
    return [
        PlacementTable(
            year=rows[0]["year"],
            round=rows[0]["round"],
            level=rows[0]["level"],
            score_year=rows[0]["scoreYear"],
            row_count=len(rows),
            quota=sum(row["quota"] for row in rows),
        )
        for rows in rows_by_key.values()
    ]
