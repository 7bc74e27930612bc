"""Content records, with the rules that apply to files and editors alike."""

from datetime import date
from itertools import pairwise
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from akilda.content.visuals.union import Visual
from akilda.content.vocabulary import Icon
from akilda.editor_errors import RuleError
from akilda.media.storage import NAME_PATTERN, URL_PREFIX
from akilda.schemas import ApiModel, ContentId, Count, Level, Revision, Text

LEAP_YEAR = 2000


def check_month_day(value: str) -> str:
    date.fromisoformat(f"{LEAP_YEAR}-{value}")
    return value


MonthDay = Annotated[str, Field(pattern=r"^\d{2}-\d{2}$"), AfterValidator(check_month_day)]
MediaUrl = Annotated[str, Field(pattern=f"^{URL_PREFIX}{NAME_PATTERN}$")]
DurationSec = Annotated[int, Field(ge=1, le=24 * 60 * 60)]
Year = Annotated[int, Field(ge=2000, le=2100)]


class Content(ApiModel):
    id: ContentId


class Subject(Content):
    name: Text = Field(max_length=40)
    section: Literal["aptitude", "culture"]
    exam_weight: int = Field(ge=1, le=120)
    color: Literal["purple", "blue", "orange", "red", "green", "teal"]
    icon: Icon
    sort_index: Count


class DeckContent(Content):
    subject_id: ContentId
    title: Text = Field(max_length=40)
    icon: Icon
    levels: list[Level] = Field(min_length=1, max_length=3)
    sort_index: Count


class Deck(DeckContent):
    version: int


class CardContent(Content):
    deck_id: ContentId
    front: Text = Field(max_length=160)
    back: Text = Field(max_length=60)
    explanation: Text = Field(max_length=240)
    true_statement: Text = Field(max_length=180)
    false_statement: Text = Field(max_length=180)
    source: Text | None = Field(default=None, max_length=120)
    image_url: MediaUrl | None = None
    visual: Visual | None
    sort_index: Count

    @model_validator(mode="after")
    def check_statements_differ(self) -> Self:
        if self.true_statement == self.false_statement:
            raise RuleError(
                "trueStatement and falseStatement must differ",
                "Yanlış ifade, doğru ifadeden farklı olmalı.",
                "falseStatement",
            )
        return self


class Card(CardContent):
    version: int


class Badge(Content):
    kind: Literal["streak", "cards", "duration"]
    threshold: int = Field(
        ge=1, le=100_000, description="Consecutive days, distinct cards, or minutes of one session."
    )
    title: Text = Field(max_length=40)
    icon: Icon
    sort_index: Count


class Quote(Content):
    date: MonthDay
    text: Text = Field(max_length=160)


class ScoreCoefficients(Content):
    year: Year
    level: Level
    base: float = Field(ge=0, le=100)
    aptitude_weight: float = Field(gt=0, le=2)
    culture_weight: float = Field(gt=0, le=2)
    evidence: Text = Field(max_length=240)


class PlacementRow(Content):
    year: Year
    round: int = Field(ge=1, le=99)
    level: Level
    score_year: Year
    position_title: Text = Field(max_length=160)
    institution: Text = Field(max_length=240)
    province: Text | None = Field(default=None, max_length=40)
    min_score: float = Field(ge=0, le=100)
    quota: int = Field(ge=1, le=100_000)


class LyricLine(ApiModel):
    start_ms: Count
    text: Text = Field(max_length=160)


class Song(Content):
    subject_id: ContentId
    title: Text = Field(max_length=80)
    audio_url: MediaUrl
    duration_sec: DurationSec
    lyrics: list[LyricLine] = Field(max_length=500)
    sort_index: Count

    @model_validator(mode="after")
    def check_lyric_times(self) -> Self:
        times = [*(line.start_ms for line in self.lyrics), self.duration_sec * 1000]
        if any(earlier >= later for earlier, later in pairwise(times)):
            raise RuleError(
                "lyrics startMs must increase and lie within durationSec",
                "Her satır bir öncekinden sonra ve şarkı bitmeden önce başlamalı.",
                "lyrics",
            )
        return self


class Clip(Content):
    title: Text = Field(max_length=80)
    video_url: MediaUrl
    poster_url: MediaUrl | None = None
    deck_id: ContentId | None = None
    duration_sec: DurationSec
    sort_index: Count


class FocusTrack(Content):
    title: Text = Field(max_length=80)
    icon: Icon
    audio_url: MediaUrl
    duration_sec: DurationSec
    sort_index: Count


# A kind is the name of its list in `ContentPage`.
ContentKind = Literal[
    "subjects",
    "decks",
    "badges",
    "quotes",
    "scoreCoefficients",
    "songs",
    "clips",
    "focusTracks",
    "cards",
    "placementRows",
]

# In the order in which one save assigns revisions, and so in download order.
KIND_BY_SCHEMA: dict[type[Content], ContentKind] = {
    Subject: "subjects",
    DeckContent: "decks",
    Badge: "badges",
    Quote: "quotes",
    ScoreCoefficients: "scoreCoefficients",
    Song: "songs",
    Clip: "clips",
    FocusTrack: "focusTracks",
    CardContent: "cards",
    PlacementRow: "placementRows",
}
SCHEMA_BY_KIND = {kind: schema for schema, kind in KIND_BY_SCHEMA.items()}


class RemovedRecord(ApiModel):
    kind: ContentKind
    id: ContentId


class ContentPage(ApiModel):
    epoch: UUID
    version: Revision = Field(description="The next request's `since`.")
    latest_version: Revision = Field(description="The `version` of the last page.")
    has_more: bool
    subjects: list[Subject] = []
    decks: list[Deck] = []
    cards: list[Card] = []
    badges: list[Badge] = []
    quotes: list[Quote] = []
    score_coefficients: list[ScoreCoefficients] = []
    placement_rows: list[PlacementRow] = []
    songs: list[Song] = []
    clips: list[Clip] = []
    focus_tracks: list[FocusTrack] = []
    removed_records: list[RemovedRecord] = []
