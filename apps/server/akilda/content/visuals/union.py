from typing import Annotated

from pydantic import Field
from typing_extensions import TypeAliasType

from akilda.content.visuals.diagrams import (
    BarChartVisual,
    ComparisonVisual,
    HierarchyVisual,
    SentenceVisual,
    StepsVisual,
    TableVisual,
    TimelineVisual,
)
from akilda.content.visuals.figure import FigureVisual
from akilda.content.visuals.formula import FormulaVisual
from akilda.content.visuals.illustration import IllustrationVisual
from akilda.content.visuals.map import MapVisual

# A named alias becomes a named OpenAPI schema.
Visual = TypeAliasType(
    "Visual",
    Annotated[
        TimelineVisual
        | TableVisual
        | ComparisonVisual
        | StepsVisual
        | HierarchyVisual
        | BarChartVisual
        | SentenceVisual
        | FormulaVisual
        | MapVisual
        | FigureVisual
        | IllustrationVisual,
        Field(discriminator="kind"),
    ],
)
