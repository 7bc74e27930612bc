from typing import Literal

from pydantic import Field

from akilda.content.vocabulary import Icon
from akilda.schemas import ApiModel, Text


class IllustrationVisual(ApiModel):
    kind: Literal["illustration"]
    icon: Icon
    caption: Text = Field(max_length=80)
