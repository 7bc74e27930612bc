"""Times a storyboard, encodes its frames and describes the clip for its manifest."""

import math
import subprocess
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial

import skia

from akilda_media import ffmpeg
from akilda_media.clips import frames, theme
from akilda_media.clips.animation import ANIMATION_SEC
from akilda_media.clips.storyboard import Storyboard
from akilda_media.music.tracks import get_focus_track_file
from akilda_media.sources import MEDIA_DIRECTORY, read_source

FRAME_RATE = 30
QUESTION_SEC = 3
CHARACTERS_PER_SEC = 16
GLANCE_SEC = 1.8
"""Time to look at the stage, in addition to the time to read the caption."""
MIN_DURATION_SEC = 15
MAX_DURATION_SEC = 40
MUSIC_GAIN_DB = -6
POSTER_QUALITY = 80

VIDEO_INPUT = [
    *("-f", "rawvideo", "-pix_fmt", "rgba", "-r", str(FRAME_RATE)),
    *("-s", f"{theme.FRAME_WIDTH}x{theme.FRAME_HEIGHT}", "-i", "-"),
]
OUTPUT_OPTIONS = [
    *("-vf", "scale=out_color_matrix=bt709,format=yuv420p", "-colorspace", "bt709"),
    *("-color_primaries", "bt709", "-color_trc", "bt709", "-threads", "1"),
    *("-c:v", "libx264", "-preset", "fast", "-crf", "28", "-g", "600", "-level", "3.1"),
    *("-c:a", "aac", "-ac", "1", "-ar", "32000", "-b:a", "36k", "-movflags", "+faststart"),
]


@dataclass(frozen=True)
class Segment:
    draw: Callable[[skia.Canvas, Storyboard, float], None]
    duration_sec: float


def load_storyboard(clip_id: str) -> Storyboard:
    return Storyboard.model_validate(read_source("clips", clip_id))


def get_video_file(clip_id: str) -> str:
    return f"clips/{clip_id}.mp4"


def get_poster_file(clip_id: str) -> str:
    return f"clips/{clip_id}.jpg"


def estimate_reading_time(*texts: str) -> float:
    return round(GLANCE_SEC + sum(len(text) for text in texts) / CHARACTERS_PER_SEC, 1)


def list_segments(storyboard: Storyboard) -> list[Segment]:
    """Return the segments; the summary is extended to end on a whole second."""
    segments = [Segment(frames.draw_question, QUESTION_SEC)]
    for index, step in enumerate(storyboard.scene.steps):
        draw = partial(frames.draw_step, step_index=index)
        segments.append(Segment(draw, estimate_reading_time(step.heading, step.text)))
    summary_start = sum(segment.duration_sec for segment in segments)
    duration_sec = math.ceil(summary_start + estimate_reading_time(*storyboard.summary))
    if not MIN_DURATION_SEC <= duration_sec <= MAX_DURATION_SEC:
        raise ValueError(
            f"clip {storyboard.title!r} lasts {duration_sec} s, "
            f"expected {MIN_DURATION_SEC} to {MAX_DURATION_SEC} s"
        )
    return [*segments, Segment(frames.draw_summary, duration_sec - summary_start)]


def get_duration(storyboard: Storyboard) -> int:
    return round(sum(segment.duration_sec for segment in list_segments(storyboard)))


def render_frame(storyboard: Storyboard, segment: Segment, elapsed_sec: float) -> skia.Image:
    info = skia.ImageInfo.Make(
        theme.FRAME_WIDTH, theme.FRAME_HEIGHT, skia.kRGBA_8888_ColorType, skia.kPremul_AlphaType
    )
    surface = skia.Surface.MakeRaster(info)
    frames.draw_backdrop(surface.getCanvas(), storyboard)
    segment.draw(surface.getCanvas(), storyboard, elapsed_sec)
    return surface.makeImageSnapshot()


def generate_frames(storyboard: Storyboard) -> Iterator[bytes]:
    for segment in list_segments(storyboard):
        for frame_index in range(round(segment.duration_sec * FRAME_RATE)):
            if frame_index <= ANIMATION_SEC * FRAME_RATE:
                pixels = render_frame(storyboard, segment, frame_index / FRAME_RATE).tobytes()
            yield pixels


def render_clip(clip_id: str) -> None:
    """Write the video and its poster. The storyboard's focus track must be rendered first."""
    storyboard = load_storyboard(clip_id)
    poster = render_frame(storyboard, list_segments(storyboard)[0], ANIMATION_SEC)
    poster.save(str(MEDIA_DIRECTORY / get_poster_file(clip_id)), skia.kJPEG, POSTER_QUALITY)

    duration_sec = get_duration(storyboard)
    music_filter = f"volume={MUSIC_GAIN_DB}dB,afade=d=0.3,afade=t=out:st={duration_sec - 2}:d=2"
    command = [
        *ffmpeg.COMMAND,
        *VIDEO_INPUT,
        *("-i", str(MEDIA_DIRECTORY / get_focus_track_file(storyboard.music))),
        *("-af", music_filter, "-t", str(duration_sec), *OUTPUT_OPTIONS),
        str(MEDIA_DIRECTORY / get_video_file(clip_id)),
    ]
    with subprocess.Popen(command, stdin=subprocess.PIPE) as encoder:
        assert encoder.stdin is not None
        encoder.stdin.writelines(generate_frames(storyboard))
    if encoder.returncode:
        raise subprocess.CalledProcessError(encoder.returncode, command)


def describe_clip(clip_id: str) -> dict[str, object]:
    storyboard = load_storyboard(clip_id)
    return {
        "id": clip_id,
        "title": storyboard.title,
        "videoFile": get_video_file(clip_id),
        "posterFile": get_poster_file(clip_id),
        "deckId": storyboard.deck_id,
        "durationSec": get_duration(storyboard),
    }
