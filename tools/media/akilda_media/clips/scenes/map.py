"""A map of Türkiye whose viewport moves to the subject of each step."""

from dataclasses import dataclass

import skia

from akilda_media.clips import assets, drawing, theme
from akilda_media.clips.animation import Playhead, interpolate_point, interpolate_value
from akilda_media.clips.storyboard import COUNTRY_VIEW, MapLabel, MapScene, MapStep, Point

VIEWPORT_MOVE_SEC = 0.8
LOCATOR_BOUNDS = skia.Rect.MakeXYWH(438, 416, 150, 72)
LOCATOR_SCALE = 6.4
LOCATOR_MAX_VIEW_DEGREES = 11.5
LABEL_SIZE = 28
LABEL_GAP = 20
LABEL_MARGIN = 10
LABEL_DIRECTIONS = {
    "top": (0, -1),
    "bottom": (0, 1),
    "left": (-1, 0),
    "right": (1, 0),
    "center": (0, 0),
}


@dataclass(frozen=True)
class Viewport:
    center: Point
    scale: float

    def to_stage(self, location: Point) -> Point:
        x, y = assets.project_location(*location)
        return (
            (x - self.center[0]) * self.scale + theme.STAGE_CENTER_X,
            (y - self.center[1]) * self.scale + theme.STAGE_HEIGHT / 2,
        )


def get_viewport(scene: MapScene, playhead: Playhead) -> Viewport:
    index = playhead.step_index
    start, end = scene.steps[max(0, index - 1)].view, scene.steps[index].view
    progress = playhead.get_progress(index, 0, VIEWPORT_MOVE_SEC)
    return Viewport(
        center=assets.project_location(*interpolate_point(start[:2], end[:2], progress)),
        scale=theme.STAGE_WIDTH / interpolate_value(start[2], end[2], progress),
    )


def draw_land(canvas: skia.Canvas, scene: MapScene, playhead: Playhead, viewport: Viewport) -> None:
    countries, provinces = assets.load_countries(), assets.load_provinces()
    canvas.save()
    canvas.translate(*viewport.to_stage((0, 0)))
    canvas.scale(viewport.scale, viewport.scale)
    for outline in countries.values():
        canvas.drawPath(outline, drawing.create_fill(theme.FOREIGN_LAND))
    for outline in provinces.values():
        canvas.drawPath(outline, drawing.create_fill(theme.PROVINCE))
    for index, step in enumerate(scene.steps):
        opacity = 0.6 * playhead.get_progress(index, 0.6)
        opacity *= 1 - 0.6 * playhead.get_progress(index + 1, 0)
        fill = drawing.create_fill(playhead.get_accent(step).color, opacity)
        for name in step.provinces:
            canvas.drawPath(provinces[name], fill)
        for code in step.countries:
            canvas.drawPath(countries[code], fill)
    border = drawing.create_stroke(theme.SURFACE, 1 / viewport.scale)
    for outline in [*countries.values(), *provinces.values()]:
        canvas.drawPath(outline, border)
    canvas.restore()


def draw_marker(canvas: skia.Canvas, label: MapLabel, at: Point, scale: float, color: int) -> None:
    if label.icon:
        canvas.drawCircle(*at, 24 * scale, drawing.create_fill(color))
        canvas.drawCircle(*at, 21 * scale, drawing.create_fill(theme.TEXT))
        drawing.draw_image(canvas, assets.load_icon(label.icon), at, 31 * scale)
    elif label.side != "center":
        canvas.drawCircle(*at, 12 * scale, drawing.create_fill(theme.TEXT))
        canvas.drawCircle(*at, 8 * scale, drawing.create_fill(color))


def draw_label(canvas: skia.Canvas, label: MapLabel, at: Point) -> None:
    width, height = drawing.measure_pill(label.text, LABEL_SIZE)
    direction_x, direction_y = LABEL_DIRECTIONS[label.side]
    gap = LABEL_GAP + (10 if label.icon else 0)
    inset = width / 2 + LABEL_MARGIN
    x = min(theme.STAGE_WIDTH - inset, max(inset, at[0] + direction_x * (width / 2 + gap)))
    y = at[1] + direction_y * (height / 2 + gap)
    drawing.draw_pill(canvas, label.text, (x, y), LABEL_SIZE, theme.TEXT, theme.BACKGROUND)


def draw_overlays(
    canvas: skia.Canvas, step: MapStep, index: int, playhead: Playhead, viewport: Viewport
) -> None:
    color = playhead.get_accent(step).color
    with drawing.apply_fade(canvas, 1 - 0.55 * playhead.get_progress(index + 1, 0)):
        for locations in step.paths:
            path = drawing.build_polyline([viewport.to_stage(point) for point in locations])
            drawing.draw_partial_path(canvas, path, playhead.get_progress(index, 0.5, 1.5), color)
        for label_index, label in enumerate(step.labels):
            scale = playhead.get_progress(index, 0.7 + 0.25 * label_index, 0.3)
            draw_marker(canvas, label, viewport.to_stage(label.at), scale, color)


def draw_locator(canvas: skia.Canvas, viewport: Viewport) -> None:
    """Draw a miniature of Türkiye with a dot at the centre of the viewport."""
    canvas.drawRoundRect(LOCATOR_BOUNDS, 14, 14, drawing.create_fill(theme.BACKGROUND, 0.9))
    center_x, center_y = assets.project_location(*COUNTRY_VIEW[:2])
    canvas.save()
    canvas.translate(LOCATOR_BOUNDS.centerX(), LOCATOR_BOUNDS.centerY())
    canvas.scale(LOCATOR_SCALE, LOCATOR_SCALE)
    canvas.translate(-center_x, -center_y)
    for outline in assets.load_provinces().values():
        canvas.drawPath(outline, drawing.create_fill(theme.SECONDARY_TEXT))
    canvas.drawCircle(*viewport.center, 1.5, drawing.create_fill(theme.BACKGROUND))
    canvas.drawCircle(*viewport.center, 1.1, drawing.create_fill(theme.ACCENTS["green"].color))
    canvas.restore()


def draw_map(canvas: skia.Canvas, scene: MapScene, playhead: Playhead) -> None:
    viewport = get_viewport(scene, playhead)
    canvas.drawColor(theme.SEA)
    draw_land(canvas, scene, playhead, viewport)
    for index, step in enumerate(scene.steps[: playhead.step_index + 1]):
        draw_overlays(canvas, step, index, playhead, viewport)
    if theme.STAGE_WIDTH / viewport.scale <= LOCATOR_MAX_VIEW_DEGREES:
        draw_locator(canvas, viewport)
    for label_index, label in enumerate(scene.steps[playhead.step_index].labels):
        opacity = playhead.get_progress(playhead.step_index, 0.8 + 0.25 * label_index, 0.3)
        with drawing.apply_fade(canvas, opacity, slide=10):
            draw_label(canvas, label, viewport.to_stage(label.at))
