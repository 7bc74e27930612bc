from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from akilda.content.visuals.base import BaseVisual
from akilda.content.vocabulary import Province
from akilda.editor_errors import RuleError
from akilda.schemas import ApiModel, Text

Latitude = Annotated[float, Field(ge=35.5, le=42.5)]
Longitude = Annotated[float, Field(ge=25.5, le=45)]


class MapMarker(ApiModel):
    label: Text = Field(max_length=22)
    lat: Latitude
    lon: Longitude
    shape: Literal["point", "peak", "lake"] = "point"


class MapPath(ApiModel):
    label: Text = Field(max_length=22)
    style: Literal["river", "range", "route"]
    points: list[tuple[Latitude, Longitude]] = Field(min_length=2, max_length=16)


class MapVisual(BaseVisual):
    kind: Literal["map"]
    provinces: list[Province] = Field(default=[], max_length=81)
    markers: list[MapMarker] = Field(default=[], max_length=5)
    paths: list[MapPath] = Field(default=[], max_length=3)

    @model_validator(mode="after")
    def check_not_empty(self) -> Self:
        if not (self.provinces or self.markers or self.paths):
            raise RuleError(
                "at least one of provinces, markers and paths is required",
                "Haritaya en az bir il, işaret ya da çizgi ekleyin.",
            )
        return self
