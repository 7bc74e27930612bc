"""Visuals that a deck file defines once and its cards reference by name."""

from typing import Annotated, Any

from pydantic import Field, TypeAdapter

from akilda.content.visuals.diagrams import TableVisual, TimelineEvent, TimelineVisual
from akilda.content.visuals.union import Visual
from akilda.content.vocabulary import Vocabulary
from akilda.schemas import ApiModel, Text

MAX_ENTRY_COUNT = 30
TIMELINE_WINDOW_SIZE = 4
TABLE_WINDOW_SIZE = 5

VISUAL_ADAPTER: TypeAdapter[Visual] = TypeAdapter(Visual)


class SharedTimeline(TimelineVisual):
    events: list[TimelineEvent] = Field(min_length=2, max_length=MAX_ENTRY_COUNT)


class SharedTable(TableVisual):
    rows: list[Annotated[list[Text], Field(min_length=1)]] = Field(
        min_length=2, max_length=MAX_ENTRY_COUNT
    )


class VisualReference(ApiModel):
    shared: Text
    highlight: list[Text] = []
    caption: Text | None = None


def parse_shared_visual(data: dict[str, Any], vocabulary: Vocabulary) -> Visual:
    match data.get("kind"):
        case "timeline":
            return SharedTimeline.model_validate(data)
        case "table":
            return SharedTable.model_validate(data)
        case _:
            return VISUAL_ADAPTER.validate_python(data, context=vocabulary)


def resolve_reference(reference: VisualReference, shared_visual: Visual) -> Visual:
    """Return `shared_visual` with the reference's overrides, cut to the highlighted entries."""
    data = shared_visual.model_dump() | reference.model_dump(exclude={"shared"}, exclude_unset=True)
    if isinstance(shared_visual, TimelineVisual) and data["highlight"]:
        window = find_window(shared_visual.get_labels(), data["highlight"], TIMELINE_WINDOW_SIZE)
        data["events"] = data["events"][window]
    if isinstance(shared_visual, TableVisual) and data["highlight"]:
        window = find_window(shared_visual.get_labels(), data["highlight"], TABLE_WINDOW_SIZE)
        data["rows"] = data["rows"][window]
    return VISUAL_ADAPTER.validate_python(data)


def find_window(labels: list[str], highlight: list[str], window_size: int) -> slice:
    """Return the slice of `window_size` labels that is centred on `highlight`."""
    if unknown_labels := [label for label in highlight if label not in labels]:
        raise ValueError(f"highlight {unknown_labels} is not among the shared visual's labels")
    indexes = [index for index, label in enumerate(labels) if label in highlight]
    span = indexes[-1] - indexes[0] + 1
    if span > window_size:
        raise ValueError(f"highlight {highlight} spans {span} entries; the limit is {window_size}")
    centred_start = indexes[0] - (window_size - span) // 2
    start = max(0, min(centred_start, len(labels) - window_size))
    return slice(start, start + window_size)
