"""The media directory. A file's name is the hash of its content, so a URL never changes."""

import hashlib
import shutil
from pathlib import Path
from uuid import uuid4

URL_PREFIX = "/media/"
HASH_LENGTH = 32
MEDIA_TYPES = {
    ".jpg": "image/jpeg",
    ".png": "image/png",
    ".webp": "image/webp",
    ".m4a": "audio/mp4",
    ".mp3": "audio/mpeg",
    ".mp4": "video/mp4",
}
NAME_PATTERN = rf"[0-9a-f]{{{HASH_LENGTH}}}\.({'|'.join(suffix[1:] for suffix in MEDIA_TYPES)})"


def compute_media_name(source: Path) -> str:
    if source.suffix not in MEDIA_TYPES:
        raise ValueError(f"extension {source.suffix!r} is not one of {list(MEDIA_TYPES)}")
    with source.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()[:HASH_LENGTH] + source.suffix


def store_media_file(media_directory: Path, name: str, source: Path) -> None:
    """Copy `source` to `name` atomically, so that a partial file is never served."""
    target = media_directory / name
    if target.exists():
        return
    media_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = media_directory / f".{uuid4()}.tmp"
    shutil.copyfile(source, temporary_path)
    temporary_path.replace(target)
