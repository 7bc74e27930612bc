import re
from collections.abc import AsyncIterator
from http import HTTPStatus
from pathlib import Path

import aiofiles
from fastapi import Response
from fastapi.datastructures import Headers
from fastapi.responses import StreamingResponse

from akilda.errors import NotFoundError, RangeNotSatisfiableError
from akilda.media.storage import MEDIA_TYPES, NAME_PATTERN

CHUNK_SIZE = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


def find_media_file(media_directory: Path, name: str) -> Path:
    if re.fullmatch(NAME_PATTERN, name):
        path = media_directory / name
        if path.is_file() and not path.is_symlink():
            return path
    raise NotFoundError("No media file has this name")


def parse_range(header: str, file_size: int) -> range | None:
    """Return the requested byte offsets, or `None` unless `header` is one well-formed range."""
    match = RANGE_PATTERN.fullmatch(header)
    if not match or not any(match.groups()):
        return None
    first, last = match.groups()
    if not first:
        offsets = range(max(0, file_size - int(last)), file_size)
    else:
        offsets = range(int(first), min(int(last) + 1, file_size) if last else file_size)
    if not offsets:
        raise RangeNotSatisfiableError(
            f"Range {header} selects none of {file_size} bytes",
            {"Content-Range": f"bytes */{file_size}"},
        )
    return offsets


async def read_chunks(path: Path, offsets: range) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        await file.seek(offsets.start)
        for offset in offsets[::CHUNK_SIZE]:
            yield await file.read(min(CHUNK_SIZE, offsets.stop - offset))


def build_media_response(
    media_directory: Path, name: str, method: str, request_headers: Headers
) -> Response:
    path = find_media_file(media_directory, name)
    etag = f'"{path.stem}"'
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": "public, max-age=31536000, immutable",
        "ETag": etag,
        "X-Content-Type-Options": "nosniff",
    }
    if etag in request_headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

    file_size = path.stat().st_size
    status, offsets = HTTPStatus.OK, range(file_size)
    if request_headers.get("If-Range", etag) == etag and (
        requested_offsets := parse_range(request_headers.get("Range", ""), file_size)
    ):
        status, offsets = HTTPStatus.PARTIAL_CONTENT, requested_offsets
        headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{file_size}"
    headers["Content-Length"] = str(len(offsets))
    headers["Content-Type"] = MEDIA_TYPES[path.suffix]
    if method == "HEAD":
        return Response(status_code=status, headers=headers)
    return StreamingResponse(read_chunks(path, offsets), status, headers)
