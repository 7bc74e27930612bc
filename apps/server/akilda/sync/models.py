from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from akilda.accounts.models import AccountRow
from akilda.database import Base


class SyncedRow(Base):
    """A record of one account. The account is part of the key, so equal ids never collide."""

    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(AccountRow.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    revision: Mapped[int] = mapped_column(BigInteger)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "account_id", "revision"),)


class ReviewLogRow(SyncedRow):
    __tablename__ = "review_logs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    card_id: Mapped[str]
    rating: Mapped[str]
    reviewed_at: Mapped[datetime]
    elapsed_ms: Mapped[int]
    device_id: Mapped[UUID]


class CardStateRow(SyncedRow):
    __tablename__ = "card_states"

    card_id: Mapped[str] = mapped_column(primary_key=True)
    state: Mapped[str]
    due: Mapped[datetime]
    stability: Mapped[float]
    difficulty: Mapped[float]
    reps: Mapped[int]
    lapses: Mapped[int]
    last_review: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class StudySessionRow(SyncedRow):
    __tablename__ = "study_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    started_at: Mapped[datetime]
    local_date: Mapped[date]
    duration_sec: Mapped[int]
    cards_seen: Mapped[int]
    correct: Mapped[int]


class UserBadgeRow(SyncedRow):
    __tablename__ = "user_badges"

    badge_id: Mapped[str] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime]


class MockExamRow(SyncedRow):
    __tablename__ = "mock_exams"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    taken_on: Mapped[date]
    level: Mapped[str]
    aptitude_net: Mapped[float]
    culture_net: Mapped[float]
    is_deleted: Mapped[bool]
