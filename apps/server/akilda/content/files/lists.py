"""Reads the files that hold a flat list of records."""

from typing import Any

from pydantic import TypeAdapter

from akilda.content.files.errors import Location
from akilda.content.files.loader import RecordLoader
from akilda.content.files.yaml_reader import read_yaml
from akilda.content.schemas import Subject

ENTRIES_ADAPTER = TypeAdapter(list[dict[str, Any]])


def load_lists(loader: RecordLoader) -> None:
    path = loader.directory / "subjects.yaml"
    with loader.capture_errors(Location(path)):
        for index, entry in enumerate(ENTRIES_ADAPTER.validate_python(read_yaml(path))):
            loader.add_record(
                Subject, entry | {"sortIndex": index}, Location(path, f"entry {index + 1}")
            )
