"""Reads the files that hold a flat list of records. A missing file is an empty list."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from akilda.content import natural_ids, schemas
from akilda.content.files.errors import Location
from akilda.content.files.loader import RecordLoader
from akilda.content.files.yaml_reader import read_yaml
from akilda.media.storage import URL_PREFIX, compute_media_name

ENTRIES_ADAPTER = TypeAdapter(list[dict[str, Any]])
URL_FIELD_BY_FILE_FIELD = {
    "audioFile": "audioUrl",
    "videoFile": "videoUrl",
    "posterFile": "posterUrl",
}


@dataclass(frozen=True)
class ListFile:
    name: str
    schema: type[schemas.Content]


LIST_FILES = (
    ListFile("subjects.yaml", schemas.Subject),
    ListFile("badges.yaml", schemas.Badge),
    ListFile("quotes.yaml", schemas.Quote),
    ListFile("songs.yaml", schemas.Song),
    ListFile("clips.yaml", schemas.Clip),
    ListFile("focus-tracks.yaml", schemas.FocusTrack),
    ListFile("coefficients.csv", schemas.ScoreCoefficients),
    ListFile("placements.csv", schemas.PlacementRow),
)


def load_lists(loader: RecordLoader) -> None:
    for list_file in LIST_FILES:
        path = loader.directory / list_file.name
        if path.exists():
            with loader.capture_errors(Location(path)):
                load_list(loader, path, list_file)


def load_list(loader: RecordLoader, path: Path, list_file: ListFile) -> None:
    entries = read_csv(path) if path.suffix == ".csv" else read_yaml(path)
    build_id = natural_ids.ID_BUILDER_BY_KIND.get(schemas.KIND_BY_SCHEMA[list_file.schema])
    for index, entry in enumerate(ENTRIES_ADAPTER.validate_python(entries)):
        if build_id:
            entry["id"] = build_id(entry)
        if "sort_index" in list_file.schema.model_fields:
            entry["sortIndex"] = index
        location = Location(path, f"entry {index + 1} ({entry.get('id', 'no id')})")
        for file_field, url_field in URL_FIELD_BY_FILE_FIELD.items():
            if file_field in entry:
                with loader.capture_errors(location, file_field):
                    entry[url_field] = add_media_file(loader, str(entry.pop(file_field)))
        loader.add_record(list_file.schema, entry, location)


def read_csv(path: Path) -> list[dict[str, str]]:
    """Return the non-empty cells of each row, under camelCase column names."""
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restkey="surplus_cells")
        reader.fieldnames = [to_camel(name) for name in reader.fieldnames or []]
        return [{name: cell for name, cell in row.items() if cell} for row in reader]


def add_media_file(loader: RecordLoader, relative_path: str) -> str:
    """Register a file of the content's `media` directory for import, and return its URL."""
    media_directory = (loader.directory / "media").resolve()
    source = (media_directory / relative_path).resolve()
    if not (source.is_relative_to(media_directory) and source.is_file()):
        raise ValueError(f"{relative_path!r} is not a file in {media_directory}")
    name = compute_media_name(source)
    loader.media_files[name] = source
    return URL_PREFIX + name
