from abc import abstractmethod
from typing import Self

from pydantic import Field, model_validator

from akilda.editor_errors import RuleError
from akilda.schemas import ApiModel, Text


class BaseVisual(ApiModel):
    caption: Text | None = Field(default=None, max_length=80)


class HighlightableVisual(BaseVisual):
    highlight: list[Text] = []

    @abstractmethod
    def get_labels(self) -> list[str]:
        """Return the values that `highlight` may name, in display order."""

    @model_validator(mode="after")
    def check_highlight(self) -> Self:
        labels = self.get_labels()
        if unknown_labels := [label for label in self.highlight if label not in labels]:
            raise RuleError(
                f"highlight {unknown_labels} is not among the labels {labels}",
                f"“{unknown_labels[0]}” görselde yok. Vurgulananları yeniden seçin.",
                "highlight",
            )
        return self
