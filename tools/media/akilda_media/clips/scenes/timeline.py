"""A vertical timeline that reveals one event per step."""

import skia

from akilda_media.clips import assets, drawing, theme
from akilda_media.clips.animation import Playhead
from akilda_media.clips.storyboard import TimelineScene

PADDING = 16
AXIS_X = 68
TEXT_X = 124
NODE_RADIUS = 34


def draw_timeline(canvas: skia.Canvas, scene: TimelineScene, playhead: Playhead) -> None:
    row_height = (theme.STAGE_HEIGHT - 2 * PADDING) / len(scene.steps)
    centers = [PADDING + (index + 0.5) * row_height for index in range(len(scene.steps))]
    active_index = playhead.step_index
    accent = playhead.get_accent(scene.steps[active_index])

    distance = row_height * (1 - playhead.get_progress(active_index, 0, 0.6))
    active_y = max(centers[0], centers[active_index] - distance)
    highlight = skia.Rect.MakeXYWH(16, active_y - row_height / 2, 568, row_height)
    canvas.drawRoundRect(highlight, 20, 20, drawing.create_fill(accent.tint))
    canvas.drawLine(AXIS_X, centers[0], AXIS_X, centers[-1], drawing.create_stroke(theme.BORDER, 6))
    canvas.drawLine(AXIS_X, centers[0], AXIS_X, active_y, drawing.create_stroke(accent.color, 6))

    for index, (step, y) in enumerate(zip(scene.steps, centers, strict=True)):
        progress = playhead.get_progress(index, 0.4)
        canvas.drawCircle(AXIS_X, y, 12, drawing.create_fill(theme.BORDER))
        canvas.drawCircle(AXIS_X, y, NODE_RADIUS * progress, drawing.create_fill(accent.color))
        inner_radius = (NODE_RADIUS - 3) * progress
        canvas.drawCircle(AXIS_X, y, inner_radius, drawing.create_fill(theme.BACKGROUND))
        drawing.draw_image(canvas, assets.load_icon(step.icon), (AXIS_X, y), 42 * progress)
        date_color = accent.color if index <= active_index else theme.SECONDARY_TEXT
        drawing.draw_text(canvas, step.date, (TEXT_X, y - 18 * progress), 27, date_color, anchor=0)
        with drawing.apply_fade(canvas, progress, slide=12):
            size = drawing.fit_font_size(step.label, 33, theme.STAGE_WIDTH - TEXT_X - 28)
            drawing.draw_text(canvas, step.label, (TEXT_X, y + 17), size, anchor=0)
