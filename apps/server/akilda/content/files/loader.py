from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar

from pydantic import TypeAdapter

from akilda.content.files.errors import ErrorCollector, InvalidContentError, Location
from akilda.content.files.yaml_reader import read_yaml
from akilda.content.schemas import Content
from akilda.content.vocabulary import Vocabulary

ContentT = TypeVar("ContentT", bound=Content)


@dataclass(frozen=True)
class FileRecord:
    location: Location
    content: Content


class RecordLoader(ErrorCollector):
    """Accumulates the valid records and the errors of one content directory."""

    def __init__(self, directory: Path) -> None:
        super().__init__()
        self.directory = directory
        self.records: list[FileRecord] = []
        self.media_files: dict[str, Path] = {}
        self.vocabulary = load_vocabulary(directory)

    def add_record(self, schema: type[Content], data: dict[str, Any], location: Location) -> None:
        with self.capture_errors(location):
            content = schema.model_validate(data, context=self.vocabulary)
            self.records.append(FileRecord(location, content))

    def get_records(self, schema: type[ContentT]) -> list[tuple[Location, ContentT]]:
        return [
            (record.location, record.content)
            for record in self.records
            if isinstance(record.content, schema)
        ]


def load_vocabulary(directory: Path) -> Vocabulary:
    return Vocabulary(
        icons=read_names(directory / "icons.yaml"),
        provinces=read_names(directory / "provinces.yaml"),
    )


def read_names(path: Path) -> frozenset[str]:
    collector = ErrorCollector()
    with collector.capture_errors(Location(path)):
        return TypeAdapter(frozenset[str]).validate_python(read_yaml(path))
    raise InvalidContentError(collector.errors)
