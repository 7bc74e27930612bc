from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from akilda.content.editing.schemas import PlacementTable
from akilda.content.schemas import Year
from akilda.schemas import ApiModel, ContentId, Level

ImportKind = Literal["cards", "placementRows"]
ImportStatus = Literal["reading", "ready", "applying", "applied", "failed"]


class ImportOptions(ApiModel):
    """Cards need `deckId`. The other fields apply to placement rows that lack their own value."""

    kind: ImportKind
    deck_id: ContentId | None = None
    year: Year | None = None
    round: int | None = Field(default=None, ge=1, le=99)
    level: Level | None = None
    score_year: Year | None = None


class RowError(ApiModel):
    row: str
    column: str
    message: str


class ImportPreview(ApiModel):
    row_count: int = 0
    skipped_count: int = Field(default=0, description="Positions where nobody was placed.")
    added_count: int = 0
    changed_count: int = 0
    unchanged_count: int = 0
    removed_count: int = 0
    error_count: int = 0
    errors: list[RowError] = Field(default=[], description="The first errors.")
    tables: list[PlacementTable] = []
    sample_headers: list[str] = []
    sample_rows: list[list[str]] = []


class ImportJob(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    file_name: str
    status: ImportStatus
    progress: float = Field(description="From 0 to 1, while reading or applying.")
    failure_message: str | None
    preview: ImportPreview | None
