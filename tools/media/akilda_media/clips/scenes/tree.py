"""A root whose children branch off in two columns, one per step."""

import math

import skia

from akilda_media.clips import assets, drawing, theme
from akilda_media.clips.animation import Playhead
from akilda_media.clips.storyboard import TreeScene, TreeStep

ROOT_Y = 56
GRID_TOP = 110
CARD_WIDTH = 256
CARD_GAP = 16
BRANCH_LENGTH = 26


def draw_card(canvas: skia.Canvas, step: TreeStep, bounds: skia.Rect) -> None:
    icon_size = bounds.height() * 0.42
    icon_center = (bounds.centerX(), bounds.top() + bounds.height() * 0.35)
    drawing.draw_image(canvas, assets.load_icon(step.icon), icon_center, icon_size)
    size = drawing.fit_font_size(step.label, 31, CARD_WIDTH - 20)
    label_center = (bounds.centerX(), bounds.top() + bounds.height() * 0.74)
    drawing.draw_text(canvas, step.label, label_center, size)


def draw_tree(canvas: skia.Canvas, scene: TreeScene, playhead: Playhead) -> None:
    row_height = (theme.STAGE_HEIGHT - GRID_TOP - 8) / math.ceil(len(scene.steps) / 2)
    trunk_x = theme.STAGE_CENTER_X
    root_color = theme.ACCENTS[playhead.default_color].color
    for index, step in enumerate(scene.steps):
        row, column = divmod(index, 2)
        branch_x = trunk_x + (BRANCH_LENGTH if column else -BRANCH_LENGTH)
        left = branch_x if column else branch_x - CARD_WIDTH
        top = GRID_TOP + row * row_height
        bounds = skia.Rect.MakeXYWH(left, top, CARD_WIDTH, row_height - CARD_GAP)
        y = bounds.centerY()
        branch = drawing.build_polyline([(trunk_x, ROOT_Y), (trunk_x, y), (branch_x, y)])
        drawing.draw_partial_path(canvas, branch, playhead.get_progress(index, 0, 0.6), root_color)

        drawing.draw_panel(canvas, bounds, theme.BACKGROUND, theme.BORDER)
        progress = playhead.get_progress(index, 0.5)
        with drawing.apply_fade(canvas, 1 - progress):
            drawing.draw_text(canvas, "?", (bounds.centerX(), y), 56, theme.PROVINCE)
        with drawing.apply_fade(canvas, progress - playhead.get_progress(index + 1, 0)):
            accent = playhead.get_accent(step)
            drawing.draw_panel(canvas, bounds, accent.tint, accent.color)
        with drawing.apply_fade(canvas, progress, slide=14):
            draw_card(canvas, step, bounds)
    drawing.draw_pill(canvas, scene.root, (trunk_x, ROOT_Y), 36, root_color, theme.BACKGROUND)
