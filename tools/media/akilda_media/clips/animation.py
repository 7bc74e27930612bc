"""Animation state and easing."""

from dataclasses import dataclass

from akilda_media.clips.storyboard import Point, Step
from akilda_media.clips.theme import ACCENTS, Accent, ColorName

ANIMATION_SEC = 2.6
"""Every animation of a step ends within this time; later frames are identical."""


@dataclass(frozen=True)
class Playhead:
    step_index: int
    elapsed_sec: float
    default_color: ColorName

    def get_progress(self, step_index: int, delay_sec: float, duration_sec: float = 0.5) -> float:
        """Return eased progress: 1 for earlier steps and 0 for later ones."""
        if step_index != self.step_index:
            return float(step_index < self.step_index)
        return ease_progress(self.elapsed_sec, delay_sec, duration_sec)

    def get_accent(self, step: Step) -> Accent:
        return ACCENTS[step.color or self.default_color]


def ease_progress(elapsed_sec: float, delay_sec: float, duration_sec: float) -> float:
    fraction = min(1.0, max(0.0, (elapsed_sec - delay_sec) / duration_sec))
    return fraction * fraction * (3 - 2 * fraction)


def interpolate_value(start: float, end: float, progress: float) -> float:
    return start + (end - start) * progress


def interpolate_point(start: Point, end: Point, progress: float) -> Point:
    return (
        interpolate_value(start[0], end[0], progress),
        interpolate_value(start[1], end[1], progress),
    )
