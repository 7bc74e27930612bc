"""The app's dark theme and the layout of a clip, in pixels."""

from dataclasses import dataclass
from typing import Literal

FRAME_WIDTH = 720
FRAME_HEIGHT = 1280
CENTER_X = FRAME_WIDTH / 2
# The app's controls overlay everything outside this area.
SAFE_LEFT = 60
SAFE_WIDTH = 600
SAFE_TOP = 150
SAFE_BOTTOM = 1020

STAGE_TOP = 290
STAGE_WIDTH = SAFE_WIDTH
STAGE_HEIGHT = 500
STAGE_CENTER_X = STAGE_WIDTH / 2

BACKGROUND = 0xFF121C21
SURFACE = 0xFF1C2A31
BORDER = 0xFF34464F
TEXT = 0xFFF1F7FB
SECONDARY_TEXT = 0xFFA5B6BF
SEA = 0xFF12405A
FOREIGN_LAND = 0xFF26353D
PROVINCE = 0xFF4A606B

ColorName = Literal["green", "blue", "orange", "purple", "red", "teal", "white", "gray"]


@dataclass(frozen=True)
class Accent:
    color: int
    tint: int


ACCENTS: dict[ColorName, Accent] = {
    "green": Accent(0xFF79D634, 0xFF1F3A1A),
    "blue": Accent(0xFF49C0F8, 0xFF143344),
    "orange": Accent(0xFFFF9F43, 0xFF3A2A16),
    "purple": Accent(0xFFB79BFF, 0xFF2C2748),
    "red": Accent(0xFFFF8078, 0xFF43232A),
    "teal": Accent(0xFF3FD6C0, 0xFF123835),
    "white": Accent(TEXT, BORDER),
    "gray": Accent(SECONDARY_TEXT, BORDER),
}
