from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

from pydantic import ValidationError
from pydantic_core import ErrorDetails


@dataclass(frozen=True)
class Location:
    path: Path
    record: str = ""

    def __str__(self) -> str:
        return f"{self.path}: {self.record}" if self.record else str(self.path)


@dataclass(frozen=True)
class FileError:
    location: Location
    field_path: str
    message: str

    def __str__(self) -> str:
        return ": ".join(filter(None, [str(self.location), self.field_path, self.message]))


class InvalidContentError(Exception):
    def __init__(self, errors: list[FileError]) -> None:
        super().__init__("\n".join([*map(str, errors), f"Content errors: {len(errors)}"]))
        self.errors = errors


@dataclass
class ErrorCollector:
    """Accumulates errors, so that one run reports all of them."""

    errors: list[FileError] = field(default_factory=list)

    def add_error(self, location: Location, field_path: str, message: str) -> None:
        self.errors.append(FileError(location, field_path, message))

    @contextmanager
    def capture_errors(self, location: Location, field_path: str = "") -> Iterator[None]:
        """Record a `ValueError` or Pydantic error that the block raises, and suppress it."""
        try:
            yield
        except ValidationError as error:
            for details in error.errors():
                full_path = ".".join(map(str, [field_path, *details["loc"]])).lstrip(".")
                self.add_error(location, full_path, format_message(details))
        except ValueError as error:
            self.add_error(location, field_path, str(error))


def format_message(details: ErrorDetails) -> str:
    message = details["msg"].removeprefix("Value error, ")
    value = details["input"]
    return f"{message} ({len(value)} characters: {value!r})" if isinstance(value, str) else message
