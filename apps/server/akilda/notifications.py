"""Messages between server processes, carried by PostgreSQL's LISTEN/NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "akilda_events"


class Notification(BaseModel):
    """What changed.

    content: a content record.
    sync: records of `account_id`, uploaded by `auth_session_id`.
    revoked: `auth_session_id` ended, or every session of `account_id` if it is `None`.
    reset: anything may have changed.
    """

    type: Literal["content", "sync", "revoked", "reset"]
    account_id: UUID | None = None
    auth_session_id: UUID | None = None


def publish_notification(session: Session, notification: Notification) -> None:
    """Queue `notification`. PostgreSQL delivers it if and when the transaction commits."""
    session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))
