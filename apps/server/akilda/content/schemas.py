"""Content records, with the rules that apply to files and editors alike."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from akilda.content.visuals.union import Visual
from akilda.content.vocabulary import Icon
from akilda.schemas import ApiModel, ContentId, Level, Text

SortIndex = Annotated[int, Field(ge=0, lt=2**31)]
MediaUrl = Annotated[str, Field(pattern=r"^/media/[a-z0-9]+\.[a-z0-9]+$")]


class Content(ApiModel):
    id: ContentId


class Subject(Content):
    name: Text = Field(max_length=40)
    section: Literal["aptitude", "culture"]
    exam_weight: int = Field(ge=1, le=120)
    color: Literal["purple", "blue", "orange", "red", "green", "teal"]
    icon: Icon
    sort_index: SortIndex


class DeckContent(Content):
    subject_id: ContentId
    title: Text = Field(max_length=40)
    icon: Icon
    levels: list[Level] = Field(min_length=1, max_length=3)
    sort_index: SortIndex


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
    sort_index: SortIndex

    @model_validator(mode="after")
    def check_statements_differ(self) -> Self:
        if self.true_statement == self.false_statement:
            raise ValueError("trueStatement and falseStatement must differ")
        return self
