from datetime import UTC, datetime
from itertools import count
from typing import Any

from sqlalchemy.orm import Session

from akilda.accounts.models import AccountRow
from akilda.accounts.schemas import Profile, ProfileChanges
from akilda.accounts.service import lock_account
from akilda.accounts.tokens import TokenClaims
from akilda.database import Database
from akilda.notifications import Notification, publish_notification
from akilda.schemas import normalize_instant
from akilda.server_state import get_server_state
from akilda.sync.clock_skew import correct_clock_skew
from akilda.sync.record_lists import RECORD_LISTS
from akilda.sync.schemas import MAX_LIST_LENGTH, SyncRequest, SyncResponse


def sync_account(database: Database, claims: TokenClaims, request: SyncRequest) -> SyncResponse:
    """Merge the uploaded records, then return a page of changes, in one transaction."""
    correct_clock_skew(request, normalize_instant(datetime.now(UTC)))
    with database.begin() as session:
        account = lock_account(session, claims)
        is_profile_changed = merge_profile(account, request.profile_changes)
        are_records_changed = merge_records(session, account, request)
        if is_profile_changed or are_records_changed:
            publish_notification(session, Notification(type="sync", **vars(claims)))
        return pull_changes(session, account, request.cursor)


def merge_profile(account: AccountRow, changes: ProfileChanges) -> bool:
    """Return whether a field changed."""
    new_values = {name: value for name, value in changes.items() if getattr(account, name) != value}
    for name, value in new_values.items():
        setattr(account, name, value)
    return bool(new_values)


def merge_records(session: Session, account: AccountRow, request: SyncRequest) -> bool:
    """Return whether a row changed. A row that does not change keeps its revision."""
    revisions = count(account.revision + 1)
    stored_revisions: list[int] = []
    for record_list in RECORD_LISTS:
        # An upsert cannot touch a row twice, so the last occurrence of a key counts.
        records = {
            getattr(record, record_list.key): record
            for record in getattr(request, record_list.name)
        }
        rows = [
            {**vars(record), "account_id": account.id, "revision": next(revisions)}
            for record in records.values()
        ]
        if rows:
            stored_revisions += session.scalars(record_list.merge_statement, {"rows": rows})
    account.revision = max(stored_revisions, default=account.revision)
    return bool(stored_revisions)


def pull_changes(session: Session, account: AccountRow, cursor: int) -> SyncResponse:
    parameters = {"account_id": account.id, "cursor": cursor, "limit": MAX_LIST_LENGTH}
    next_cursor = account.revision
    rows_by_list: dict[str, list[dict[str, Any]]] = {}
    for record_list in RECORD_LISTS:
        result = session.execute(
            record_list.pull_statement, {**parameters, "next_cursor": next_cursor}
        )
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
        rows_by_list[record_list.name] = rows
        # The page ends where a full list ends, so that no list skips a revision.
        if len(rows) == MAX_LIST_LENGTH:
            next_cursor = rows[-1]["revision"]

    page = {
        "epoch": get_server_state(session).epoch,
        "cursor": next_cursor,
        "has_more": next_cursor < account.revision,
        "profile": Profile.model_validate(account),
        **{
            name: [row for row in rows if row["revision"] <= next_cursor]
            for name, rows in rows_by_list.items()
        },
    }
    # The rows' `revision` is not part of the response.
    return SyncResponse.model_validate(page, extra="ignore")
