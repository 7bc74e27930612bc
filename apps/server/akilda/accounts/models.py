from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from akilda.database import Base


class AccountRow(Base):
    """An account and its profile. Deleting the row cascades to all of the account's records."""

    __tablename__ = "accounts"
    __table_args__ = (Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Cleared on deletion, so that the same person can create a new account before the purge.
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    deleted_at: Mapped[datetime | None]
    # The highest revision assigned to any of the account's records.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    level: Mapped[str | None]
    exam_date: Mapped[date | None]
    reminder_time: Mapped[str | None]
    new_per_day: Mapped[int | None]
    theme: Mapped[str | None]
    widget_theme: Mapped[int | None]
    paused_deck_ids: Mapped[list[str] | None] = mapped_column(ARRAY(Text))


class AuthSessionRow(Base):
    """One sign-in on one device. Its tokens are valid only while the row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(AccountRow.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
