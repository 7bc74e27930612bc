from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from akilda.content.editing.schemas import EditableRecord, PageQuery
from akilda.schemas import ApiModel, ContentId, Count, Instant, Revision, Text

ReportReason = Literal["wrongAnswer", "outdated", "typo", "other"]


class CardReport(ApiModel):
    id: UUID = Field(description="Random, so that a repeated request stores one report.")
    card_id: ContentId
    card_version: Count
    reason: ReportReason
    comment: Text | None = Field(default=None, max_length=500)


class ReceivedReport(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    sequence_number: int
    card_version: int
    reason: ReportReason
    comment: str | None
    created_at: Instant


class ReportedCard(ApiModel):
    card: EditableRecord
    report_count: int
    reports: list[ReceivedReport] = Field(description="The latest reports, newest first.")


class ReportedCardPage(ApiModel):
    cards: list[ReportedCard]
    total_count: int


class ReportQuery(PageQuery):
    is_resolved: bool = False


class ReportResolution(ApiModel):
    card_id: ContentId
    last_sequence_number: Revision = Field(description="Later reports stay open.")
