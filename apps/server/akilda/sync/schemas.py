from typing import Annotated, Literal, TypeVar
from uuid import UUID

from pydantic import Field

from akilda.accounts.schemas import Profile, ProfileChanges
from akilda.schemas import ApiModel, CalendarDate, ContentId, Count, Instant, Level, Revision

MAX_LIST_LENGTH = 1000
# A local day has 25 hours when daylight saving time ends.
MAX_SESSION_SECONDS = 25 * 60 * 60

Net = Annotated[float, Field(ge=0, le=60, multiple_of=0.25)]


class ReviewLog(ApiModel):
    id: UUID
    card_id: ContentId
    rating: Literal["again", "easy"]
    reviewed_at: Instant
    elapsed_ms: Count
    device_id: UUID


class CardState(ApiModel):
    card_id: ContentId
    state: Literal["new", "learning", "review", "relearning"]
    due: Instant
    stability: float = Field(ge=0, le=36_500)
    difficulty: float = Field(ge=0, le=10)
    reps: Count
    lapses: Count
    last_review: Instant | None
    updated_at: Instant


class StudySession(ApiModel):
    id: UUID
    kind: Literal["review", "game", "focus"]
    started_at: Instant
    local_date: CalendarDate
    duration_sec: int = Field(ge=0, le=MAX_SESSION_SECONDS)
    cards_seen: Count
    correct: Count


class UserBadge(ApiModel):
    badge_id: ContentId
    earned_at: Instant


class MockExam(ApiModel):
    id: UUID
    taken_on: CalendarDate
    level: Level
    aptitude_net: Net
    culture_net: Net
    is_deleted: bool


RecordT = TypeVar("RecordT")
Upload = Annotated[list[RecordT], Field(max_length=MAX_LIST_LENGTH)]


class SyncRequest(ApiModel):
    cursor: Revision
    profile_changes: ProfileChanges = Field(default_factory=ProfileChanges)
    review_logs: Upload[ReviewLog] = Field(default_factory=list)
    card_states: Upload[CardState] = Field(default_factory=list)
    study_sessions: Upload[StudySession] = Field(default_factory=list)
    user_badges: Upload[UserBadge] = Field(default_factory=list)
    mock_exams: Upload[MockExam] = Field(default_factory=list)


class SyncResponse(ApiModel):
    epoch: UUID
    cursor: Revision
    has_more: bool
    profile: Profile
    review_logs: list[ReviewLog]
    card_states: list[CardState]
    study_sessions: list[StudySession]
    user_badges: list[UserBadge]
    mock_exams: list[MockExam]
