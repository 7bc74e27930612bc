"""Rows of words or numbers with highlighted letters, revealed tile by tile."""

import re

import skia

from akilda_media.clips import drawing, theme
from akilda_media.clips.animation import Playhead
from akilda_media.clips.storyboard import Tile, TileScene

MAX_FONT_SIZE = 60
ROW_WIDTH = 560
PADDING_EM = 0.8
GAP = 12
REVEAL_SEC = 1.7


def measure_item(item: Tile | str, size: float) -> float:
    if isinstance(item, str):
        return drawing.measure_text(item, size)
    return drawing.measure_text(re.sub(r"[\[\]]", "", item.text), size) + PADDING_EM * size


def measure_row(row: list[Tile | str], size: float) -> float:
    return sum(measure_item(item, size) for item in row) + GAP * (len(row) - 1)


def draw_item(
    canvas: skia.Canvas, item: Tile | str, x: float, y: float, size: float, accent: theme.Accent
) -> None:
    if isinstance(item, str):
        drawing.draw_text(canvas, item, (x, y), size, theme.SECONDARY_TEXT, anchor=0)
        return
    bounds = skia.Rect.MakeXYWH(x, y - 0.85 * size, measure_item(item, size), 1.7 * size + 4)
    border = accent.color if item.label else theme.BORDER
    drawing.draw_panel(canvas, bounds, accent.tint if item.label else theme.BACKGROUND, border)
    x += PADDING_EM * size / 2
    for index, span in enumerate(re.split(r"[\[\]]", item.text)):
        color = accent.color if index % 2 else theme.TEXT
        drawing.draw_text(canvas, span, (x, y), size, color, anchor=0)
        x += drawing.measure_text(span, size)
    label_center = (bounds.centerX(), bounds.bottom() + 24)
    drawing.draw_text(canvas, item.label, label_center, 28, accent.color)


def draw_tiles(canvas: skia.Canvas, scene: TileScene, playhead: Playhead) -> None:
    step_index = playhead.step_index
    step = scene.steps[step_index]
    accent = playhead.get_accent(step)
    size = max(
        size
        for size in range(drawing.MIN_FONT_SIZE, MAX_FONT_SIZE + 1, 2)
        if all(measure_row(row, size) <= ROW_WIDTH for row in step.rows)
    )
    row_height = min(220, (theme.STAGE_HEIGHT - 30) / len(step.rows))
    reveal_interval = REVEAL_SEC / sum(len(row) for row in step.rows)
    delay_sec = 0.0
    for row_index, row in enumerate(step.rows):
        x = (theme.STAGE_WIDTH - measure_row(row, size)) / 2
        y = theme.STAGE_HEIGHT / 2 - 14 + (row_index - (len(step.rows) - 1) / 2) * row_height
        if step.has_arrows and row_index > 0:
            points = [(theme.STAGE_CENTER_X, y - row_height / 2 + dy) for dy in (-26, 30)]
            progress = playhead.get_progress(step_index, delay_sec - 0.2)
            arrow = drawing.build_polyline(points)
            drawing.draw_partial_path(canvas, arrow, progress, accent.color, has_arrowhead=True)
        for item in row:
            with drawing.apply_fade(canvas, playhead.get_progress(step_index, delay_sec, 0.35), 24):
                draw_item(canvas, item, x, y, size, accent)
            x += measure_item(item, size) + GAP
            delay_sec += reveal_interval
