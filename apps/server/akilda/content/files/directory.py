"""Loads a content directory and applies the rules that span its files."""

from pathlib import Path

from akilda.content.duplicates import find_duplicate_pairs
from akilda.content.files.decks import find_deck_paths, load_deck
from akilda.content.files.errors import Location
from akilda.content.files.lists import load_lists
from akilda.content.files.loader import RecordLoader
from akilda.content.schemas import CardContent, Clip, Content, DeckContent, Song, Subject


def load_directory(directory: Path) -> RecordLoader:
    loader = RecordLoader(directory)
    load_lists(loader)
    for path in find_deck_paths(directory):
        load_deck(loader, path)
    check_unique_ids(loader)
    check_references(loader)
    check_unique_fronts(loader)
    return loader


def check_unique_ids(loader: RecordLoader) -> None:
    first_locations: dict[tuple[type[Content], str], Location] = {}
    for location, content in loader.get_records(Content):
        first_location = first_locations.setdefault((type(content), content.id), location)
        if first_location != location:
            report_duplicate(loader, "id", first_location, location)


def check_references(loader: RecordLoader) -> None:
    subject_ids = {subject.id for _, subject in loader.get_records(Subject)}
    deck_ids = {path.stem for path in find_deck_paths(loader.directory)}
    for location, content in loader.get_records(Content):
        if isinstance(content, DeckContent | Song) and content.subject_id not in subject_ids:
            loader.add_error(location, "subjectId", f"unknown subject {content.subject_id!r}")
        if isinstance(content, Clip) and content.deck_id and content.deck_id not in deck_ids:
            loader.add_error(location, "deckId", f"unknown deck {content.deck_id!r}")


def check_unique_fronts(loader: RecordLoader) -> None:
    cards = loader.get_records(CardContent)
    for first_index, second_index in find_duplicate_pairs([card for _, card in cards]):
        report_duplicate(loader, "front", cards[first_index][0], cards[second_index][0])


def report_duplicate(
    loader: RecordLoader, field_path: str, first: Location, second: Location
) -> None:
    """Report in both files, so that validating either one alone shows the error."""
    loader.add_error(second, field_path, f"duplicates {first}")
    if first.path != second.path:
        loader.add_error(first, field_path, f"duplicates {second}")
