"""A free-form diagram to which each step adds shapes."""

import skia

from akilda_media.clips import assets, drawing, theme
from akilda_media.clips.animation import Playhead, interpolate_point
from akilda_media.clips.storyboard import DiagramScene, Shape

REVEAL_SEC = 1.5
SHAPE_ANIMATION_SEC = 1.0
FILL_OPACITY = 0.22


def draw_shape(canvas: skia.Canvas, shape: Shape, progress: float, color: int) -> None:
    at = interpolate_point(shape.move_from or shape.points[0], shape.points[0], progress)
    match shape.kind:
        case "text":
            with drawing.apply_fade(canvas, min(1, 2 * progress)):
                drawing.draw_text(canvas, shape.value, at, shape.size, color)
        case "icon":
            size = shape.size * min(1, 3 * progress)
            drawing.draw_image(canvas, assets.load_icon(shape.value), at, size)
        case "line" | "arrow":
            path = drawing.build_polyline(shape.points)
            drawing.draw_partial_path(canvas, path, progress, color, shape.kind == "arrow")
        case "polygon" | "circle":
            path = (
                skia.Path().addCircle(*at, shape.size)
                if shape.kind == "circle"
                else drawing.build_polyline(shape.points, is_closed=True)
            )
            canvas.drawPath(path, drawing.create_fill(color, FILL_OPACITY * progress))
            drawing.draw_partial_path(canvas, path, progress, color)


def draw_diagram(canvas: skia.Canvas, scene: DiagramScene, playhead: Playhead) -> None:
    for step_index, step in enumerate(scene.steps[: playhead.step_index + 1]):
        for shape_index, shape in enumerate(step.shapes):
            delay_sec = REVEAL_SEC * shape_index / len(step.shapes)
            progress = playhead.get_progress(step_index, delay_sec, SHAPE_ANIMATION_SEC)
            accent = theme.ACCENTS[shape.color] if shape.color else playhead.get_accent(step)
            fade_out = playhead.get_progress(step_index + 1, 0, 0.3) if shape.is_transient else 0
            if fade_out < 1:
                with drawing.apply_fade(canvas, 1 - fade_out):
                    draw_shape(canvas, shape, progress, accent.color)
