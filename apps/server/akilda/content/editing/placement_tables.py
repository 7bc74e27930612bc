"""A placement table is the rows of one year, round and level."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from akilda.content.editing.queries import match_records
from akilda.content.editing.schemas import PlacementTable, PlacementTableKey
from akilda.content.models import ContentRow
from akilda.content.store import ContentState, save_content
from akilda.database import Database
from akilda.server_state import lock_server_state


def match_table(key: PlacementTableKey) -> ColumnElement[bool]:
    return match_records("placementRows", key.get_key_fields())


def load_placement_tables(session: Session) -> list[PlacementTable]:
    year = ContentRow.data["year"].as_integer().label("year")
    round_number = ContentRow.data["round"].as_integer().label("round")
    level = ContentRow.data["level"].astext.label("level")
    query = (
        select(
            year,
            round_number,
            level,
            func.max(ContentRow.data["scoreYear"].as_integer()).label("score_year"),
            func.count().label("row_count"),
            func.sum(ContentRow.data["quota"].as_integer()).label("quota"),
        )
        .where(match_records("placementRows", {}))
        .group_by(year, round_number, level)
        .order_by(year.desc(), round_number.desc(), level)
    )
    return [PlacementTable.model_validate(row) for row in session.execute(query).mappings()]


def list_placement_tables(database: Database) -> list[PlacementTable]:
    with database.begin() as session:
        return load_placement_tables(session)


def remove_placement_table(database: Database, editor_id: UUID, key: PlacementTableKey) -> None:
    with database.begin() as session:
        lock_server_state(session)
        rows = session.scalars(select(ContentRow).where(match_table(key)))
        states = [replace(ContentState.from_row(row), is_removed=True) for row in rows]
        save_content(session, states, editor_id)
