"""Visuals that consist of labelled entries."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from akilda.content.visuals.base import HighlightableVisual
from akilda.editor_errors import RuleError
from akilda.schemas import ApiModel, Text

MAX_CELL_LENGTH_BY_COLUMN_COUNT = {2: 48, 3: 28}


class TimelineEvent(ApiModel):
    date: Text = Field(max_length=24)
    label: Text = Field(max_length=56)


class TimelineVisual(HighlightableVisual):
    kind: Literal["timeline"]
    events: list[TimelineEvent] = Field(min_length=2, max_length=5)

    def get_labels(self) -> list[str]:
        return [event.label for event in self.events]


class TableVisual(HighlightableVisual):
    kind: Literal["table"]
    headers: list[Annotated[Text, Field(max_length=20)]] = Field(min_length=2, max_length=3)
    rows: list[Annotated[list[Text], Field(min_length=1)]] = Field(min_length=2, max_length=6)

    def get_labels(self) -> list[str]:
        return [row[0] for row in self.rows]

    @model_validator(mode="after")
    def check_cells(self) -> Self:
        column_count = len(self.headers)
        max_length = MAX_CELL_LENGTH_BY_COLUMN_COUNT[column_count]
        if invalid_rows := [row for row in self.rows if len(row) != column_count]:
            raise RuleError(
                f"rows {invalid_rows} must have {column_count} cells",
                f"Her satırda başlık sayısı kadar ({column_count}) hücre olmalı.",
                "rows",
            )
        if long_cells := [cell for row in self.rows for cell in row if len(cell) > max_length]:
            raise RuleError(
                f"cells {long_cells} must have at most {max_length} characters",
                f"“{long_cells[0]}” çok uzun. Bir hücreye en çok {max_length} karakter sığar.",
                "rows",
            )
        return self


class ComparisonColumn(ApiModel):
    title: Text = Field(max_length=28)
    items: list[Annotated[Text, Field(max_length=48)]] = Field(min_length=1, max_length=4)


class ComparisonVisual(HighlightableVisual):
    kind: Literal["comparison"]
    columns: list[ComparisonColumn] = Field(min_length=2, max_length=2)

    def get_labels(self) -> list[str]:
        return [column.title for column in self.columns]


class StepsVisual(HighlightableVisual):
    kind: Literal["steps"]
    steps: list[Annotated[Text, Field(max_length=64)]] = Field(min_length=2, max_length=5)

    def get_labels(self) -> list[str]:
        return self.steps


class HierarchyChild(ApiModel):
    label: Text = Field(max_length=40)
    detail: Text | None = Field(default=None, max_length=56)


class HierarchyVisual(HighlightableVisual):
    kind: Literal["hierarchy"]
    root: Text = Field(max_length=40)
    children: list[HierarchyChild] = Field(min_length=2, max_length=6)

    def get_labels(self) -> list[str]:
        return [self.root, *(child.label for child in self.children)]


class ChartBar(ApiModel):
    label: Text = Field(max_length=22)
    value: float = Field(ge=0)


class BarChartVisual(HighlightableVisual):
    kind: Literal["barChart"]
    unit: Text = Field(max_length=12)
    bars: list[ChartBar] = Field(min_length=2, max_length=6)

    def get_labels(self) -> list[str]:
        return [bar.label for bar in self.bars]


class SentencePart(ApiModel):
    text: Text = Field(max_length=90)
    label: Text | None = Field(default=None, max_length=24)


class SentenceVisual(HighlightableVisual):
    kind: Literal["sentence"]
    parts: list[SentencePart] = Field(min_length=1, max_length=8)

    def get_labels(self) -> list[str]:
        return [part.text for part in self.parts]
