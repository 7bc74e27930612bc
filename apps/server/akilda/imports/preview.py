"""Reads a job's file, compares it with the stored content, and stages the differences."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import replace
from itertools import islice
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, insert, literal, select
from sqlalchemy.orm import Session

from akilda.content.editing.placement_tables import load_placement_tables, match_table
from akilda.content.editing.service import is_deck_hidden
from akilda.content.models import ContentRow
from akilda.content.store import ContentState
from akilda.editor_errors import format_number
from akilda.imports.cards import read_cards
from akilda.imports.columns import COLUMNS_BY_KIND
from akilda.imports.models import ImportBatchRow, ImportJobRow
from akilda.imports.placements import read_placements
from akilda.imports.schemas import ImportKind, ImportOptions, ImportPreview
from akilda.imports.table import Table

BATCH_SIZE = 2000
SAMPLE_ROW_COUNT = 5

ItemT = TypeVar("ItemT")


def split_batches(items: Iterable[ItemT]) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch


def load_states(session: Session, kind: ImportKind, ids: list[str]) -> dict[str, ContentState]:
    has_id = ContentRow.id == any_(literal(ids, ARRAY(Text)))
    query = select(ContentRow).where(ContentRow.kind == kind, has_id)
    return {row.id: ContentState.from_row(row) for row in session.scalars(query)}


def stage_states(session: Session, job_id: UUID, states: list[ContentState]) -> None:
    if states:
        values = [vars(state) for state in states]
        session.execute(insert(ImportBatchRow).values(job_id=job_id, states=values))


def build_preview(
    session: Session, job: ImportJobRow, report_progress: Callable[[float], None]
) -> ImportPreview:
    options = ImportOptions.model_validate(job.options)
    table = Table(job.file, options.kind, report_progress)
    if options.kind == "cards" and options.deck_id:
        cards = read_cards(session, table, options.deck_id)
        is_draft = is_deck_hidden(session, options.deck_id)
        stage_records(session, job.id, "cards", cards, table.preview, is_draft=is_draft)
    else:
        placements = read_placements(table, options, load_placement_tables(session))
        stage_records(session, job.id, "placementRows", placements, table.preview, is_draft=False)
        stage_removals(session, job.id, {record["id"] for record in placements}, table.preview)
    return table.preview


def stage_records(
    session: Session,
    job_id: UUID,
    kind: ImportKind,
    records: Iterable[dict[str, Any]],
    preview: ImportPreview,
    *,
    is_draft: bool,
) -> None:
    for batch in split_batches(records):
        stored_states = load_states(session, kind, [record["id"] for record in batch])
        states = []
        for record in batch:
            stored = stored_states.get(record["id"])
            data = stored.data | record if stored else record
            state = ContentState(kind, record["id"], data, is_draft)
            if state == stored:
                preview.unchanged_count += 1
                continue
            if stored is None or stored.is_removed:
                preview.added_count += 1
            else:
                preview.changed_count += 1
            states.append(state)
        add_sample_rows(preview, kind, states)
        stage_states(session, job_id, states)


def stage_removals(
    session: Session, job_id: UUID, kept_ids: set[str], preview: ImportPreview
) -> None:
    """Remove the rows of the imported placement tables that are not in `kept_ids`."""
    for table in preview.tables:
        stored_ids = session.scalars(select(ContentRow.id).where(match_table(table))).all()
        for ids in split_batches(row_id for row_id in stored_ids if row_id not in kept_ids):
            states = load_states(session, "placementRows", ids).values()
            stage_states(session, job_id, [replace(state, is_removed=True) for state in states])
            preview.removed_count += len(ids)


def add_sample_rows(preview: ImportPreview, kind: ImportKind, states: list[ContentState]) -> None:
    columns = [column for column in COLUMNS_BY_KIND[kind] if column.field != "id"]
    preview.sample_headers = [column.header for column in columns]
    for state in states[: SAMPLE_ROW_COUNT - len(preview.sample_rows)]:
        preview.sample_rows.append([format_cell(state.data[column.field]) for column in columns])


def format_cell(value: str | float | None) -> str:
    return format_number(value) if isinstance(value, int | float) else value or ""
