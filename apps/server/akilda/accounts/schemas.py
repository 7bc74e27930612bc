from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

from akilda.schemas import ApiModel, CalendarDate, ContentId, Instant, Level, Text

ReminderTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
NewPerDay = Annotated[int, Field(ge=0, le=200)]
Theme = Literal["auto", "light", "dark"]
WidgetTheme = Annotated[int, Field(ge=1, le=6)]
PausedDeckIds = Annotated[list[ContentId], Field(max_length=1000)]


class Profile(ApiModel):
    """An account's settings. Each is null until a phone uploads it."""

    model_config = ConfigDict(from_attributes=True)

    id: UUID
    auth_subject: str
    level: Level | None
    exam_date: CalendarDate | None
    reminder_time: ReminderTime | None
    new_per_day: NewPerDay | None
    theme: Theme | None
    widget_theme: WidgetTheme | None
    paused_deck_ids: PausedDeckIds | None
    created_at: Instant


@with_config(ApiModel.model_config)
class ProfileChanges(TypedDict, total=False):
    """The settings that a phone changed. An absent field keeps its stored value."""

    level: Level
    exam_date: CalendarDate | None
    reminder_time: ReminderTime | None
    new_per_day: NewPerDay
    theme: Theme
    widget_theme: WidgetTheme
    paused_deck_ids: PausedDeckIds


class SignInRequest(ApiModel):
    id_token: Text = Field(max_length=4096)


class SignInResponse(ApiModel):
    token: str
    # Tells the phone whether an unknown `profile.id` may be the result of a restore.
    epoch: UUID
    profile: Profile


class RefreshResponse(ApiModel):
    token: str
