from typing import Any, Literal

from pydantic import Field

from akilda.content import schemas
from akilda.content.schemas import Year
from akilda.schemas import ApiModel, ContentId, Count, Instant, Level, Text

RecordStatus = Literal["published", "draft", "removed"]


class EditableRecord(ApiModel):
    id: str
    version: int
    status: RecordStatus
    updated_at: Instant
    updated_by: str | None = Field(description="The editor's name; null for the content files.")
    data: (
        schemas.Subject
        | schemas.DeckContent
        | schemas.CardContent
        | schemas.Badge
        | schemas.Quote
        | schemas.ScoreCoefficients
        | schemas.PlacementRow
        | schemas.Song
        | schemas.Clip
        | schemas.FocusTrack
    )


class RecordPage(ApiModel):
    records: list[EditableRecord]
    total_count: int


class PageQuery(ApiModel):
    page: int = Field(default=1, ge=1, le=1_000_000)
    page_size: int = Field(default=20, ge=1, le=100)

    @property
    def offset(self) -> int:
        return (self.page - 1) * self.page_size


class RecordQuery(PageQuery):
    search: Text | None = Field(default=None, max_length=200)
    status: RecordStatus | None = Field(default=None, description="Default: all but removed.")
    subject_id: ContentId | None = None
    deck_id: ContentId | None = None
    year: Year | None = None
    round: Count | None = None
    level: Level | None = None


class NewRecord(ApiModel):
    data: dict[str, Any] = Field(
        description="The fields of the kind's schema. The server assigns `id`, and `sortIndex` "
        "if it is missing."
    )


class RecordChange(NewRecord):
    version: int = Field(description="The version that the editor saw.")


class StatusChange(ApiModel):
    version: int
    action: Literal["publish", "unpublish", "remove", "restore"]


class SubjectOption(ApiModel):
    id: str
    name: str
    status: RecordStatus


class DeckOption(ApiModel):
    id: str
    title: str
    subject_id: str
    status: RecordStatus
    card_count: int


class Catalog(ApiModel):
    """What forms and filters offer as choices."""

    subjects: list[SubjectOption]
    decks: list[DeckOption]
    provinces: list[str]


class PlacementTableKey(ApiModel):
    year: Year
    round: Count
    level: Level

    def get_key_fields(self) -> dict[str, object]:
        return {"year": self.year, "round": self.round, "level": self.level}


class PlacementTable(PlacementTableKey):
    score_year: int
    row_count: int
    quota: int
