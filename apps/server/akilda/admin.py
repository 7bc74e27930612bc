"""The editors' API and web app, which `create_api` mounts at `ADMIN_PATH`."""

import logging
from http import HTTPStatus

from fastapi import APIRouter, Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.middleware.base import RequestResponseEndpoint

from akilda.content.editing import router as content
from akilda.editor_errors import (
    EditorError,
    EditorErrorResponse,
    InvalidFieldsError,
    translate_error,
)
from akilda.editors import router as editors
from akilda.editors.dependencies import check_csrf_header, get_current_editor
from akilda.errors import RateLimitError
from akilda.imports import router as imports
from akilda.paths import ADMIN_BUILD_DIRECTORY
from akilda.reports import admin_router as reports
from akilda.uploads import router as uploads

logger = logging.getLogger(__name__)

ADMIN_PATH = "/admin"
SECURITY_HEADERS = {
    # Ant Design writes its styles at run time.
    "Content-Security-Policy": "default-src 'self'; style-src 'self' 'unsafe-inline'; "
    "img-src 'self' data:; frame-ancestors 'none'; base-uri 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "private, no-cache",
}


def create_admin_api() -> FastAPI:
    app = FastAPI(
        title="Akılda admin API",
        version="1.0.0",
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        docs=None,
        openapi_url=None,
    )
    api = APIRouter(
        prefix="/api",
        dependencies=[Depends(check_csrf_header)],
        responses={"4XX": {"model": EditorErrorResponse}},
    )
    api.include_router(editors.public_router)
    for module in (editors, content, uploads, imports, reports):
        api.include_router(module.router, dependencies=[Depends(get_current_editor)])
    app.include_router(api)
    # The API also runs where the web app has not been built.
    if ADMIN_BUILD_DIRECTORY.is_dir():
        app.frontend("/", directory=ADMIN_BUILD_DIRECTORY, fallback="index.html")
    register_error_handlers(app)

    @app.middleware("http")
    async def add_security_headers(
        request: Request, call_next: RequestResponseEndpoint
    ) -> Response:
        response = await call_next(request)
        response.headers.update(SECURITY_HEADERS)
        return response

    return app


def build_error_response(status: int, error: EditorError) -> Response:
    body = EditorErrorResponse(detail=str(error), field_errors=error.field_errors)
    return JSONResponse(body.model_dump(), status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(EditorError)
    async def handle_editor_error(_: Request, error: EditorError) -> Response:
        return build_error_response(error.status, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The first element of `loc` is the part of the request, such as "body".
        errors = [translate_error(item | {"loc": item["loc"][1:]}) for item in error.errors()]
        return await handle_editor_error(request, InvalidFieldsError(*errors))

    @app.exception_handler(RateLimitError)
    async def handle_rate_limit_error(_: Request, error: RateLimitError) -> Response:
        message = "Çok fazla deneme yapıldı. Birkaç dakika sonra yeniden deneyin."
        response = build_error_response(error.status, EditorError(message))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        message = "İstek işlenemedi. Sayfayı yenileyip yeniden deneyin."
        return build_error_response(error.status_code, EditorError(message))

    @app.exception_handler(BrokerError)
    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_unavailable_error(request: Request, error: Exception) -> Response:
        logger.error("Database or broker unavailable during %s: %s", request.url.path, error)
        message = "Sunucu şu anda yanıt veremiyor. Biraz sonra yeniden deneyin."
        return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, EditorError(message))
