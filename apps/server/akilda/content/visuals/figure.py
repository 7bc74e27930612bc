from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from akilda.content.visuals.base import BaseVisual
from akilda.editor_errors import RuleError
from akilda.schemas import ApiModel, Text

FigureLabel = Annotated[Text, Field(max_length=10)]


class FigurePoint(ApiModel):
    name: FigureLabel
    x: float
    y: float


class FigureSegment(ApiModel):
    start: Text
    end: Text
    label: FigureLabel | None = None
    highlighted: bool = False
    dashed: bool = False


class FigureCircle(ApiModel):
    center: Text
    radius: float = Field(gt=0)


class FigureAngle(ApiModel):
    points: tuple[Text, Text, Text]
    label: FigureLabel | None = None


class FigureVisual(BaseVisual):
    kind: Literal["figure"]
    description: Text = Field(max_length=160)
    points: list[FigurePoint] = Field(min_length=1)
    polygons: list[Annotated[list[Text], Field(min_length=3)]] = []
    segments: list[FigureSegment] = []
    circles: list[FigureCircle] = []
    angles: list[FigureAngle] = []

    @model_validator(mode="after")
    def check_point_references(self) -> Self:
        names = [point.name for point in self.points]
        if len(set(names)) < len(names):
            raise RuleError(
                f"point names {names} must be unique", "Her noktanın adı farklı olmalı.", "points"
            )
        references = {
            *(name for polygon in self.polygons for name in polygon),
            *(name for segment in self.segments for name in (segment.start, segment.end)),
            *(circle.center for circle in self.circles),
            *(name for angle in self.angles for name in angle.points),
        }
        if not references:
            raise RuleError(
                "at least one of polygons, segments, circles and angles is required",
                "Şekle en az bir çokgen, doğru parçası, çember ya da açı ekleyin.",
            )
        if unknown_names := sorted(references.difference(names)):
            raise RuleError(
                f"points {unknown_names} are referenced but not defined",
                f"“{unknown_names[0]}” noktası şekilde kullanılıyor ama noktalar arasında yok.",
                "points",
            )
        return self
