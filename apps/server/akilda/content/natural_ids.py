"""Ids of records that are identified by their own fields, so that a repeated import matches."""

import base64
import hashlib
from collections.abc import Callable, Mapping

from akilda.content.schemas import ContentKind

PLACEMENT_KEY_FIELDS = ("year", "round", "level", "positionTitle", "institution", "province")
PLACEMENT_ID_LENGTH = 10


def build_quote_id(fields: Mapping[str, object]) -> str:
    return str(fields.get("date"))


def build_coefficients_id(fields: Mapping[str, object]) -> str:
    return f"{fields.get('year')}-{fields.get('level')}"


def build_placement_id(fields: Mapping[str, object]) -> str:
    key = "\n".join(str(fields.get(name) or "") for name in PLACEMENT_KEY_FIELDS)
    digest = hashlib.sha256(key.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode()[:PLACEMENT_ID_LENGTH]


ID_BUILDER_BY_KIND: dict[ContentKind, Callable[[Mapping[str, object]], str]] = {
    "quotes": build_quote_id,
    "scoreCoefficients": build_coefficients_id,
    "placementRows": build_placement_id,
}
