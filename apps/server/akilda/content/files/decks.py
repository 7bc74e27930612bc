"""Reads `decks/<subject id>/<deck id>.yaml`."""

from pathlib import Path
from typing import Any

from pydantic import ConfigDict

from akilda.content.files.errors import Location
from akilda.content.files.loader import RecordLoader
from akilda.content.files.shared_visuals import (
    VISUAL_ADAPTER,
    VisualReference,
    parse_shared_visual,
    resolve_reference,
)
from akilda.content.files.yaml_reader import read_yaml
from akilda.content.schemas import CardContent, DeckContent
from akilda.content.visuals.union import Visual
from akilda.schemas import ApiModel

MIN_CARD_COUNT = 40
MAX_CARD_COUNT = 120
SOURCE_REQUIRED_SUBJECT_ID = "citizenship"
SOURCE_REQUIRED_TITLE = "Güncel Bilgiler"


class DeckFile(ApiModel):
    """The structure of a deck file. Its other keys are the fields of `DeckContent`."""

    model_config = ConfigDict(extra="allow")

    shared_visuals: dict[str, dict[str, Any]] = {}
    cards: list[dict[str, Any]]


def find_deck_paths(directory: Path) -> list[Path]:
    return sorted(directory.glob("decks/*/*.yaml"))


def load_deck(loader: RecordLoader, path: Path) -> None:
    location = Location(path)
    with loader.capture_errors(location):
        deck_file = DeckFile.model_validate(read_yaml(path))
        deck = {**(deck_file.model_extra or {}), "id": path.stem, "subjectId": path.parent.name}
        loader.add_record(DeckContent, deck, location)
        card_count = len(deck_file.cards)
        if not MIN_CARD_COUNT <= card_count <= MAX_CARD_COUNT:
            message = f"expected {MIN_CARD_COUNT} to {MAX_CARD_COUNT} cards, found {card_count}"
            loader.add_error(location, "cards", message)
        load_cards(loader, path, deck_file, is_source_required=requires_source(deck))


def requires_source(deck: dict[str, Any]) -> bool:
    is_current_affairs = SOURCE_REQUIRED_TITLE in deck.get("title", "")
    return is_current_affairs or deck["subjectId"] == SOURCE_REQUIRED_SUBJECT_ID


def load_cards(
    loader: RecordLoader, path: Path, deck_file: DeckFile, *, is_source_required: bool
) -> None:
    shared_visuals: dict[str, Visual] = {}
    for name, data in deck_file.shared_visuals.items():
        with loader.capture_errors(Location(path), f"sharedVisuals.{name}"):
            shared_visuals[name] = parse_shared_visual(data, loader.vocabulary)

    for index, card in enumerate(deck_file.cards):
        location = Location(path, f"card {index + 1} ({card.get('id', 'no id')})")
        if is_source_required and "source" not in card:
            loader.add_error(location, "source", "Field required in this deck")
        visual = None
        with loader.capture_errors(location, "visual"):
            visual = parse_card_visual(loader, card.get("visual"), shared_visuals)
        derived_fields = {"deckId": path.stem, "sortIndex": index, "visual": visual}
        loader.add_record(CardContent, card | derived_fields, location)


def parse_card_visual(
    loader: RecordLoader, data: object, shared_visuals: dict[str, Visual]
) -> Visual:
    if data is None:
        raise ValueError("Field required")
    if not (isinstance(data, dict) and "shared" in data):
        return VISUAL_ADAPTER.validate_python(data, context=loader.vocabulary)
    reference = VisualReference.model_validate(data)
    if reference.shared not in shared_visuals:
        raise ValueError(f"shared visual {reference.shared!r} is undefined or invalid")
    return resolve_reference(reference, shared_visuals[reference.shared])
