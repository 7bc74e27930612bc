"""A hemicycle in which each step fills a range of seats."""

import math
from functools import cache

import skia

from akilda_media.clips import drawing, theme
from akilda_media.clips.animation import Playhead, interpolate_value
from akilda_media.clips.storyboard import Point, SeatScene

CENTER_Y = 330
INNER_RADIUS = 110
OUTER_RADIUS = 280
MAX_SEAT_RADIUS = 19


@cache
def arrange_seats(total: int, row_count: int) -> list[Point]:
    """Return seat centres from left to right; a row's seat count follows its radius."""
    radii = [
        interpolate_value(INNER_RADIUS, OUTER_RADIUS, (row + 0.5) / row_count)
        for row in range(row_count)
    ]
    counts = [round(total * radius / sum(radii)) for radius in radii]
    counts[-1] += total - sum(counts)
    seats = sorted(
        (math.pi * index / (count - 1), radius)
        for radius, count in zip(radii, counts, strict=True)
        for index in range(count)
    )
    return [
        (theme.STAGE_CENTER_X - radius * math.cos(angle), CENTER_Y - radius * math.sin(angle))
        for angle, radius in seats
    ]


def draw_seats(canvas: skia.Canvas, scene: SeatScene, playhead: Playhead) -> None:
    seats = arrange_seats(scene.total, scene.row_count)
    radius = min(MAX_SEAT_RADIUS, 0.4 * (OUTER_RADIUS - INNER_RADIUS) / scene.row_count)
    step = scene.steps[playhead.step_index]
    color = playhead.get_accent(step).color
    filled_count = round(step.seat_count * playhead.get_progress(playhead.step_index, 0.1, 1.2))
    for index, seat in enumerate(seats):
        is_filled = step.first_seat <= index < step.first_seat + filled_count
        canvas.drawCircle(*seat, radius, drawing.create_fill(color if is_filled else theme.BORDER))
    drawing.draw_text(canvas, str(filled_count), (theme.STAGE_CENTER_X, CENTER_Y - 18), 88, color)
    total = f"Toplam {scene.total} {scene.unit}"
    drawing.draw_text(canvas, total, (theme.STAGE_CENTER_X, 425), 34, theme.SECONDARY_TEXT)
