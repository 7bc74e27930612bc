"""Identifies an uploaded file by its content, and stores it under the hash of that content."""

import math
import shutil
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

import av
from av.container import InputContainer
from PIL import Image, ImageOps

from akilda.editor_errors import EditorError
from akilda.media.storage import URL_PREFIX, compute_media_name, store_media_file
from akilda.uploads.schemas import UploadedMedia

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_IMAGE_SIDE = 1280
MAX_IMAGE_PIXEL_COUNT = 64_000_000
IMAGE_QUALITY = 85
MP4_FORMAT = "mov,mp4,m4a,3gp,3g2,mj2"
AUDIO_SUFFIXES = {("mp3", "mp3"): ".mp3", (MP4_FORMAT, "aac"): ".m4a"}
# Other pixel formats of H.264, such as 10-bit ones, do not play on most phones.
VIDEO_PIXEL_FORMATS = ("yuv420p", "yuvj420p")

IMAGE_MESSAGE = "Bu dosya resim olarak açılamadı. JPEG, PNG ya da WebP yükleyin."
LARGE_IMAGE_MESSAGE = "Resim 64 megapikselden büyük. Küçültüp yeniden yükleyin."
AUDIO_MESSAGE = "Bu dosya ses olarak açılamadı. MP3 ya da M4A (AAC) yükleyin."
VIDEO_MESSAGE = "Bu video her telefonda oynamaz. MP4 (H.264 görüntü, AAC ses) olarak yükleyin."


def store_output(media_directory: Path, suffix: str, write: Callable[[BinaryIO], None]) -> str:
    """Store what `write` produces, and return its URL."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / f"upload{suffix}"
        with path.open("wb") as output:
            write(output)
        name = compute_media_name(path)
        store_media_file(media_directory, name, path)
    return URL_PREFIX + name


def store_unchanged(media_directory: Path, suffix: str, file: BinaryIO) -> str:
    file.seek(0)
    return store_output(media_directory, suffix, lambda output: shutil.copyfileobj(file, output))


def store_resized_image(media_directory: Path, image: Image.Image) -> str:
    """Encode `image` again, which also drops its metadata, such as a photo's location."""
    image.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
    return store_output(
        media_directory, ".webp", lambda output: image.save(output, "WEBP", quality=IMAGE_QUALITY)
    )


def store_image(media_directory: Path, file: BinaryIO) -> UploadedMedia:
    try:
        with Image.open(file, formats=IMAGE_FORMATS) as source:
            if source.width * source.height > MAX_IMAGE_PIXEL_COUNT:
                raise EditorError(LARGE_IMAGE_MESSAGE)
            mode = "RGBA" if source.has_transparency_data else "RGB"
            image = ImageOps.exif_transpose(source).convert(mode)
    except Image.DecompressionBombError as error:
        raise EditorError(LARGE_IMAGE_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise EditorError(IMAGE_MESSAGE) from error
    return UploadedMedia(url=store_resized_image(media_directory, image))


@contextmanager
def open_container(file: BinaryIO, error_message: str) -> Iterator[InputContainer]:
    # Other formats, such as playlists, could make FFmpeg open further files.
    options = {"format_whitelist": "mp3,mov"}
    try:
        with av.open(file, "r", options=options) as container:
            if not container.duration:
                raise EditorError(error_message)
            yield container
    except av.FFmpegError as error:
        raise EditorError(error_message) from error


def get_duration_sec(container: InputContainer) -> int:
    return math.ceil((container.duration or 0) / av.time_base)


def get_audio_codecs(container: InputContainer) -> list[str]:
    """Return the name of each audio stream's codec, which is empty if FFmpeg lacks it."""
    contexts = [stream.codec_context for stream in container.streams.audio]
    return [context.codec.canonical_name if context else "" for context in contexts]


def store_audio(media_directory: Path, file: BinaryIO) -> UploadedMedia:
    with open_container(file, AUDIO_MESSAGE) as container:
        codec = next(iter(get_audio_codecs(container)), "")
        suffix = AUDIO_SUFFIXES.get((container.format.name, codec))
        # Cover art is a video stream of one frame.
        has_video = any(stream.frames > 1 for stream in container.streams.video)
        if suffix is None or has_video or next(container.decode(audio=0), None) is None:
            raise EditorError(AUDIO_MESSAGE)
        duration_sec = get_duration_sec(container)
    url = store_unchanged(media_directory, suffix, file)
    return UploadedMedia(url=url, duration_sec=duration_sec)


def is_phone_video(container: InputContainer) -> bool:
    context = container.streams.video[0].codec_context if container.streams.video else None
    return (
        context is not None
        and context.name == "h264"
        and context.pix_fmt in VIDEO_PIXEL_FORMATS
        and set(get_audio_codecs(container)) <= {"aac"}
    )


def store_video(media_directory: Path, file: BinaryIO) -> UploadedMedia:
    with open_container(file, VIDEO_MESSAGE) as container:
        frame = next(container.decode(video=0), None) if is_phone_video(container) else None
        if frame is None:
            raise EditorError(VIDEO_MESSAGE)
        poster = frame.to_image().rotate(frame.rotation, expand=True)
        duration_sec = get_duration_sec(container)
    return UploadedMedia(
        url=store_unchanged(media_directory, ".mp4", file),
        duration_sec=duration_sec,
        poster_url=store_resized_image(media_directory, poster),
    )
