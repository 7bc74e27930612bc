"""Reads cards into one deck. A row updates the card with its id, or else with its question."""

from collections.abc import Iterator
from itertools import count
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from akilda.content.editing.queries import get_next_sort_index, match_records
from akilda.content.editing.service import generate_record_id
from akilda.content.editing.validation import validate_data
from akilda.content.models import ContentRow
from akilda.content.sort_indexes import SORT_INDEX_STEP
from akilda.imports.columns import CARD_COLUMNS
from akilda.imports.table import Table, reject_field

UNKNOWN_ID_MESSAGE = "Seçtiğiniz destede bu kodla bir kart yok. Yeni kartlarda kodu boş bırakın."


def read_cards(session: Session, table: Table, deck_id: str) -> Iterator[dict[str, Any]]:
    """Yield all fields of a new card, and only the file's fields of a stored one."""
    deck_fields = {"deckId": deck_id}
    query = select(ContentRow.id, ContentRow.data["front"].astext)
    stored_fronts: dict[str, str] = dict(
        session.execute(query.where(match_records("cards", deck_fields))).all()
    )
    stored_ids = {front: card_id for card_id, front in stored_fronts.items()}
    sort_indexes = count(get_next_sort_index(session, "cards", deck_fields), SORT_INDEX_STEP)
    file_fields = [
        "id",
        *(column.field for column in CARD_COLUMNS if table.has_field(column.field)),
    ]
    # By stored id, or for a new card by question.
    first_locations: dict[str, str] = {}

    for row, fields in table.read_rows():
        with table.capture_errors(row):
            if "id" in fields and fields["id"] not in stored_fronts:
                raise reject_field("id", UNKNOWN_ID_MESSAGE)
            stored_id = fields.get("id") or stored_ids.get(fields.get("front", ""))
            derived_fields = {
                "id": stored_id or generate_record_id(),
                "sortIndex": next(sort_indexes),
                "visual": None,
            }
            card = validate_data("cards", fields | deck_fields | derived_fields)
            first_location = first_locations.setdefault(stored_id or card["front"], row.location)
            if first_location != row.location:
                raise reject_field(
                    "front", f"Bu kart dosyada iki kez var (ilki: {first_location})."
                )
            yield {field: card[field] for field in file_fields} if stored_id else card
