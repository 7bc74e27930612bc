"""Inserts missing card ids into a deck file, and leaves its other text unchanged."""

import secrets
import string
from pathlib import Path
from typing import cast

import yaml

from akilda.content.files.decks import DeckFile
from akilda.content.files.yaml_reader import TextLoader, read_yaml

CARD_ID_LENGTH = 8


def generate_card_id() -> str:
    # A leading letter keeps other YAML tools from reading the id as a number.
    alphabet = string.ascii_lowercase + string.digits
    suffix = "".join(secrets.choice(alphabet) for _ in range(CARD_ID_LENGTH - 1))
    return secrets.choice(string.ascii_lowercase) + suffix


def assign_card_ids(path: Path) -> int:
    """Return the number of ids written. Raise `ValueError` if `path` is not a deck file."""
    cards = DeckFile.model_validate(read_yaml(path)).cards
    text = path.read_text(encoding="utf-8-sig")
    root = cast(yaml.MappingNode, yaml.compose(text, TextLoader))
    card_nodes = next(value.value for key, value in root.value if key.value == "cards")
    new_nodes = [
        node for card, node in zip(cards, card_nodes, strict=True) if card and "id" not in card
    ]
    for node in reversed(new_nodes):
        first_key, _ = node.value[0]
        mark = first_key.start_mark
        separator = ", " if node.flow_style else "\n" + " " * mark.column
        text = f"{text[: mark.index]}id: {generate_card_id()}{separator}{text[mark.index :]}"
    if new_nodes:
        path.write_text(text, encoding="utf-8")
    return len(new_nodes)
