"""The synced lists, each with its table and merge rule."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from sqlalchemy import ColumnElement, Executable, bindparam, select, true, tuple_

from akilda.database import build_bulk_insert
from akilda.sync import models

# Takes the columns of the uploaded and of the stored row, and tells whether the upload wins.
MergeRule = Callable[[Any, Any], ColumnElement[bool]]


@dataclass(frozen=True)
class RecordList:
    # The field of `SyncRequest` and `SyncResponse`.
    name: str
    model: type[models.SyncedRow]
    key: str
    # The columns that a winning upload overwrites. With none, the list is append-only.
    mutable_columns: Sequence[str] = ()
    upload_wins: MergeRule = lambda _uploaded, _stored: true()

    @cached_property
    def merge_statement(self) -> Executable:
        """Merges the `rows` parameter, and returns the revision of each row that changed."""
        insert = build_bulk_insert(self.model)
        uploaded, stored = insert.excluded, insert.table.c
        if not self.mutable_columns:
            return insert.on_conflict_do_nothing().returning(stored.revision)
        uploaded_values = tuple_(*(uploaded[name] for name in self.mutable_columns))
        stored_values = tuple_(*(stored[name] for name in self.mutable_columns))
        return insert.on_conflict_do_update(
            index_elements=["account_id", self.key],
            set_={name: uploaded[name] for name in [*self.mutable_columns, "revision"]},
            where=uploaded_values.is_distinct_from(stored_values)
            & self.upload_wins(uploaded, stored),
        ).returning(stored.revision)

    @cached_property
    def pull_statement(self) -> Executable:
        """Selects up to `limit` rows of `account_id` after `cursor`, through `next_cursor`."""
        columns = self.model.__table__.c
        return (
            select(*(column for column in columns if column is not columns.account_id))
            .where(columns.account_id == bindparam("account_id"))
            .where(columns.revision > bindparam("cursor"))
            .where(columns.revision <= bindparam("next_cursor"))
            .order_by(columns.revision)
            .limit(bindparam("limit"))
        )


# In revision order within a request: a state follows the logs that produced it.
RECORD_LISTS = (
    RecordList("review_logs", models.ReviewLogRow, key="id"),
    RecordList(
        "card_states",
        models.CardStateRow,
        key="card_id",
        mutable_columns=[
            "state",
            "due",
            "stability",
            "difficulty",
            "reps",
            "lapses",
            "last_review",
            "updated_at",
        ],
        upload_wins=lambda uploaded, stored: (
            tuple_(uploaded.updated_at, uploaded.reps) >= tuple_(stored.updated_at, stored.reps)
        ),
    ),
    RecordList(
        "study_sessions",
        models.StudySessionRow,
        key="id",
        mutable_columns=["duration_sec", "cards_seen", "correct"],
        upload_wins=lambda uploaded, stored: uploaded.duration_sec >= stored.duration_sec,
    ),
    RecordList(
        "user_badges",
        models.UserBadgeRow,
        key="badge_id",
        mutable_columns=["earned_at"],
        upload_wins=lambda uploaded, stored: uploaded.earned_at < stored.earned_at,
    ),
    RecordList(
        "mock_exams",
        models.MockExamRow,
        key="id",
        mutable_columns=["taken_on", "level", "aptitude_net", "culture_net", "is_deleted"],
    ),
)
