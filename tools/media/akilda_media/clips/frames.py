"""Composes the frames of a clip: a question, the steps of its scene and a summary."""

import math

import skia

from akilda_media.clips import assets, drawing, theme
from akilda_media.clips.animation import Playhead, ease_progress
from akilda_media.clips.scenes.diagram import draw_diagram
from akilda_media.clips.scenes.map import draw_map
from akilda_media.clips.scenes.seats import draw_seats
from akilda_media.clips.scenes.tiles import draw_tiles
from akilda_media.clips.scenes.timeline import draw_timeline
from akilda_media.clips.scenes.tree import draw_tree
from akilda_media.clips.storyboard import Storyboard

CAPTION_TOP = 806
SUMMARY_TOP = 530


def create_safe_bounds(top: float, bottom: float) -> skia.Rect:
    return skia.Rect.MakeXYWH(theme.SAFE_LEFT, top, theme.SAFE_WIDTH, bottom - top)


def draw_backdrop(canvas: skia.Canvas, storyboard: Storyboard) -> None:
    accent = theme.ACCENTS[storyboard.color]
    canvas.clear(theme.BACKGROUND)
    canvas.drawCircle(690, 40, 250, drawing.create_fill(accent.tint, 0.55))
    canvas.drawCircle(20, 1270, 300, drawing.create_fill(accent.tint, 0.55))
    subject_center = (theme.CENTER_X, theme.SAFE_TOP + 24)
    drawing.draw_pill(canvas, storyboard.subject, subject_center, 26, accent.tint, accent.color)
    size = drawing.fit_font_size(storyboard.title, 50, theme.SAFE_WIDTH)
    drawing.draw_text(canvas, storyboard.title, (theme.CENTER_X, 240), size)


def draw_question(canvas: skia.Canvas, storyboard: Storyboard, elapsed_sec: float) -> None:
    accent = theme.ACCENTS[storyboard.color]
    pulse = math.sin(math.pi * ease_progress(elapsed_sec, 0, 1.2))
    canvas.drawCircle(theme.CENTER_X, 490, 160 + 14 * pulse, drawing.create_fill(accent.tint))
    icon = assets.load_icon(storyboard.icon)
    drawing.draw_image(canvas, icon, (theme.CENTER_X, 490 - 14 * pulse), 200)
    bounds = create_safe_bounds(720, theme.SAFE_BOTTOM)
    mascot_y = 790 - 140 * ease_progress(elapsed_sec, 0.2, 0.6)
    drawing.draw_image(canvas, assets.load_mascot(), (566, mascot_y), 170)
    drawing.draw_panel(canvas, bounds, theme.SURFACE, theme.BORDER)
    drawing.draw_paragraph(canvas, storyboard.question, bounds.makeInset(32, 20), 48)


def draw_stage(canvas: skia.Canvas, storyboard: Storyboard, playhead: Playhead) -> None:
    canvas.save()
    canvas.translate(theme.SAFE_LEFT, theme.STAGE_TOP)
    outline = skia.RRect(skia.Rect(theme.STAGE_WIDTH, theme.STAGE_HEIGHT), 24, 24)
    canvas.clipRRect(outline, True)
    canvas.drawColor(theme.SURFACE)
    scene = storyboard.scene
    match scene.kind:
        case "map":
            draw_map(canvas, scene, playhead)
        case "timeline":
            draw_timeline(canvas, scene, playhead)
        case "tree":
            draw_tree(canvas, scene, playhead)
        case "seats":
            draw_seats(canvas, scene, playhead)
        case "tiles":
            draw_tiles(canvas, scene, playhead)
        case "diagram":
            draw_diagram(canvas, scene, playhead)
    canvas.drawRRect(outline, drawing.create_stroke(theme.BORDER, 6))
    canvas.restore()


def draw_step(
    canvas: skia.Canvas, storyboard: Storyboard, elapsed_sec: float, step_index: int
) -> None:
    playhead = Playhead(step_index, elapsed_sec, storyboard.color)
    step = storyboard.scene.steps[step_index]
    bounds = create_safe_bounds(CAPTION_TOP, theme.SAFE_BOTTOM)
    with drawing.apply_fade(canvas, playhead.get_progress(0, 0, 0.25)):
        draw_stage(canvas, storyboard, playhead)
        drawing.draw_panel(canvas, bounds, theme.SURFACE, theme.BORDER)
    with drawing.apply_fade(canvas, playhead.get_progress(step_index, 0, 0.3), slide=12):
        size = drawing.fit_font_size(step.heading, 40, theme.SAFE_WIDTH - 48)
        color = playhead.get_accent(step).color
        drawing.draw_text(canvas, step.heading, (theme.CENTER_X, CAPTION_TOP + 46), size, color)
        text_bounds = create_safe_bounds(CAPTION_TOP + 72, theme.SAFE_BOTTOM - 14).makeInset(24, 0)
        drawing.draw_paragraph(canvas, step.text, text_bounds, 33, is_bold=False)


def draw_summary(canvas: skia.Canvas, storyboard: Storyboard, elapsed_sec: float) -> None:
    accent = theme.ACCENTS[storyboard.color]
    jump = math.sin(math.pi * ease_progress(elapsed_sec, 0, 0.7))
    drawing.draw_image(canvas, assets.load_mascot(), (190, 404 - 26 * jump), 210)
    drawing.draw_text(canvas, "Akılda", (330, 372), 64, accent.color, anchor=0)
    drawing.draw_text(canvas, "kalsın!", (330, 444), 64, accent.color, anchor=0)
    row_height = min(160, (theme.SAFE_BOTTOM - SUMMARY_TOP) / len(storyboard.summary))
    for index, text in enumerate(storyboard.summary):
        top = SUMMARY_TOP + index * row_height
        bounds = create_safe_bounds(top, top + row_height - 16)
        with drawing.apply_fade(canvas, ease_progress(elapsed_sec, 0.4 * index, 0.35), slide=14):
            drawing.draw_panel(canvas, bounds, accent.tint, accent.color)
            drawing.draw_paragraph(canvas, text, bounds.makeInset(24, 6), 38)
