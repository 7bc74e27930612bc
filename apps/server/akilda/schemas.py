"""The base model and field types of every request, response and content file."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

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
