from fastapi import APIRouter, Request, Response

from akilda.dependencies import SettingsDep
from akilda.errors import NotFoundError, RangeNotSatisfiableError, describe_errors
from akilda.media import service

router = APIRouter(tags=["media"])


@router.head("/media/{name}", include_in_schema=False)
@router.get(
    "/media/{name}",
    response_class=Response,
    responses=describe_errors(NotFoundError, RangeNotSatisfiableError),
)
def get_media_file(name: str, request: Request, settings: SettingsDep) -> Response:
    """Stream an image, audio or video file, or one byte range of it."""
    return service.build_media_response(
        settings.media_directory, name, request.method, request.headers
    )
