"""Drawing primitives. Text that overflows or lacks a glyph raises ValueError."""

import math
from collections.abc import Iterator
from contextlib import contextmanager

import skia

from akilda_media.clips.assets import load_font
from akilda_media.clips.storyboard import Point
from akilda_media.clips.theme import TEXT

LINE_HEIGHT = 1.26
BASELINE_OFFSET = 0.35
"""Distance from a line's vertical centre to its baseline, in ems."""
MIN_FONT_SIZE = 24
BALANCE_STEP = 20
ARROWHEAD_LENGTH = 20


def create_fill(color: int, opacity: float = 1) -> skia.Paint:
    paint = skia.Paint(AntiAlias=True, Color=color)
    paint.setAlphaf(opacity)
    return paint


def create_stroke(color: int, width: float) -> skia.Paint:
    paint = create_fill(color)
    paint.setStyle(skia.Paint.kStroke_Style)
    paint.setStrokeWidth(width)
    paint.setStrokeCap(skia.Paint.kRound_Cap)
    paint.setStrokeJoin(skia.Paint.kRound_Join)
    return paint


@contextmanager
def apply_fade(canvas: skia.Canvas, opacity: float, slide: float = 0) -> Iterator[None]:
    """Draw at `opacity`, displaced downwards by `slide` pixels while fully transparent."""
    if opacity < 1:
        canvas.saveLayerAlpha(None, round(255 * opacity))
    else:
        canvas.save()
    canvas.translate(0, slide * (1 - opacity))
    yield
    canvas.restore()


def measure_text(text: str, size: float, is_bold: bool = True) -> float:
    font = load_font(size, is_bold)
    if 0 in font.textToGlyphs(text):
        raise ValueError(f"the font lacks a glyph in {text!r}")
    return float(font.measureText(text))


def fit_font_size(text: str, max_size: int, max_width: float) -> int:
    size = min(max_size, math.floor(max_size * max_width / measure_text(text, max_size)))
    if size < MIN_FONT_SIZE:
        raise ValueError(f"text {text!r} does not fit in {max_width} px")
    return size


def draw_text(
    canvas: skia.Canvas,
    text: str,
    at: Point,
    size: float,
    color: int = TEXT,
    *,
    anchor: float = 0.5,
    is_bold: bool = True,
) -> None:
    """Draw one line, centred vertically on `at`; `anchor` 0 aligns it left and 1 right."""
    x = at[0] - anchor * measure_text(text, size, is_bold)
    y = at[1] + BASELINE_OFFSET * size
    canvas.drawString(text, x, y, load_font(size, is_bold), create_fill(color))


def wrap_text(text: str, size: float, max_width: float, is_bold: bool) -> list[str]:
    first_word, *words = text.split(" ")
    lines = [first_word]
    for word in words:
        if measure_text(f"{lines[-1]} {word}", size, is_bold) <= max_width:
            lines[-1] += f" {word}"
        else:
            lines.append(word)
    return lines


def balance_lines(text: str, size: float, max_width: float, is_bold: bool) -> list[str]:
    """Wrap at the narrowest width that needs no more lines than `max_width` does."""
    lines = wrap_text(text, size, max_width, is_bold)
    for width in range(int(max_width), 0, -BALANCE_STEP):
        narrower_lines = wrap_text(text, size, width, is_bold)
        if len(narrower_lines) > len(lines):
            break
        lines = narrower_lines
    return lines


def draw_paragraph(
    canvas: skia.Canvas,
    text: str,
    bounds: skia.Rect,
    size: float,
    *,
    is_bold: bool = True,
) -> None:
    """Draw wrapped text, centred in `bounds`."""
    lines = balance_lines(text, size, bounds.width(), is_bold)
    text_width = max(measure_text(line, size, is_bold) for line in lines)
    if len(lines) * size * LINE_HEIGHT > bounds.height() or text_width > bounds.width():
        raise ValueError(f"text {text!r} overflows {bounds} at size {size}")
    for index, line in enumerate(lines):
        y = bounds.centerY() + (index - (len(lines) - 1) / 2) * size * LINE_HEIGHT
        draw_text(canvas, line, (bounds.centerX(), y), size, is_bold=is_bold)


def draw_panel(canvas: skia.Canvas, bounds: skia.Rect, fill: int, border: int) -> None:
    """Draw the app's panel: a rounded border that is thicker at the bottom."""
    canvas.drawRoundRect(bounds, 24, 24, create_fill(border))
    inner = skia.Rect(bounds.left() + 3, bounds.top() + 3, bounds.right() - 3, bounds.bottom() - 7)
    canvas.drawRoundRect(inner, 21, 21, create_fill(fill))


def measure_pill(text: str, size: float) -> Point:
    return measure_text(text, size) + size, size * 1.6


def draw_pill(
    canvas: skia.Canvas, text: str, center: Point, size: float, fill: int, color: int
) -> None:
    width, height = measure_pill(text, size)
    bounds = skia.Rect.MakeXYWH(center[0] - width / 2, center[1] - height / 2, width, height)
    canvas.drawRoundRect(bounds, height / 2, height / 2, create_fill(fill))
    draw_text(canvas, text, center, size, color)


def draw_image(canvas: skia.Canvas, image: skia.Image, center: Point, size: float) -> None:
    bounds = skia.Rect.MakeXYWH(center[0] - size / 2, center[1] - size / 2, size, size)
    sampling = skia.SamplingOptions(skia.FilterMode.kLinear, skia.MipmapMode.kLinear)
    canvas.drawImageRect(image, bounds, sampling)


def build_polyline(points: list[Point], is_closed: bool = False) -> skia.Path:
    return skia.Path().addPoly([skia.Point(*point) for point in points], is_closed)


def draw_partial_path(
    canvas: skia.Canvas, path: skia.Path, progress: float, color: int, has_arrowhead: bool = False
) -> None:
    """Stroke the first `progress` fraction of `path`."""
    if progress == 0:
        return
    measure = skia.PathMeasure(path, False)
    length = measure.getLength() * progress
    segment = skia.Path()
    measure.getSegment(0, length, segment, True)
    paint = create_stroke(color, 6)
    if not path.isLastContourClosed():
        paint.setPathEffect(skia.CornerPathEffect.Make(14))
    canvas.drawPath(segment, paint)
    if has_arrowhead:
        tip, tangent = measure.getPosTan(length)
        for rotation in (-0.55, 0.55):
            angle = math.atan2(tangent.y(), tangent.x()) + rotation
            offset = skia.Point(math.cos(angle), math.sin(angle)) * ARROWHEAD_LENGTH
            canvas.drawLine(tip, tip - offset, paint)
