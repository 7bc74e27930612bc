from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import Depends, Request
from starlette.datastructures import UploadFile

from akilda.editor_errors import EditorError

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD = 16 * 1024


async def receive_file(request: Request) -> AsyncIterator[UploadFile]:
    """Spool the form's `file` to disk.

    FastAPI would read a declared file parameter before it checks the editor's session.
    """
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile) or not file.size:
            raise EditorError("Dosya boş. Başka bir dosya seçin.")
        yield file


FileDep = Annotated[UploadFile, Depends(receive_file)]


def describe_upload(max_size: int) -> dict[str, Any]:
    """Build the arguments of a route that uses `receive_file` for up to `max_size` bytes."""
    file_schema = {"type": "string", "format": "binary", "maxLength": max_size}
    schema = {"type": "object", "properties": {"file": file_schema}, "required": ["file"]}
    request_body = {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    return {
        "max_body_size": max_size + MULTIPART_OVERHEAD,
        "openapi_extra": {"requestBody": request_body},
    }
