"""The base model and field types of every request, response and content file."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC and truncate to milliseconds, the precision of a JavaScript `Date`."""
    # Stored instants already have this form, and a restore reads tens of thousands of them.
    if not instant.utcoffset() and instant.microsecond % 1000 == 0:
        return instant
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the phone can compare instants as text."""
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, lt=MAX_INSTANT),
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, Field(ge=MIN_INSTANT.date(), lt=MAX_INSTANT.date())]

# Fits a PostgreSQL integer.
Count = Annotated[int, Field(ge=0, lt=2**31)]
# Fits a JavaScript number.
Revision = Annotated[int, Field(ge=0, lt=2**53)]

Level = Literal["P3", "P93", "P94"]

# The id of a content record, such as a card or a badge.
ContentId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+$", max_length=64)]

# PostgreSQL cannot store NUL in text or JSONB.
Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """A model that is snake_case in Python and camelCase in JSON and YAML."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )
