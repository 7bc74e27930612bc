from collections.abc import Hashable
from pathlib import Path
from typing import Any

import yaml


class TextLoader(yaml.CBaseLoader):
    """Reads every scalar as text, and rejects a repeated key instead of dropping its value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        mapping = super().construct_mapping(node, deep)
        if len(mapping) < len(node.value):
            keys = [key.value for key, _ in node.value]
            raise yaml.MarkedYAMLError(
                problem=f"a key is repeated in {keys}", problem_mark=node.start_mark
            )
        return mapping


def read_yaml(path: Path) -> object:
    """Parse the file at `path`. Raise `ValueError` if it is unreadable or malformed."""
    try:
        return yaml.load(path.read_bytes(), TextLoader)  # noqa: S506 - builds only text, lists and dicts
    except (OSError, yaml.YAMLError) as error:
        raise ValueError(" ".join(str(error).split())) from error
