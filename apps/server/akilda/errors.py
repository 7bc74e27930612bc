"""Errors that services raise, and their HTTP responses."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc

from akilda.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    detail: str


class ApiError(Exception):
    status: HTTPStatus

    def __init__(self, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.headers = headers


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, detail: str) -> None:
        super().__init__(detail, {"WWW-Authenticate": "Bearer"})


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class RangeNotSatisfiableError(ApiError):
    status = HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def describe_errors(*errors: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that raises `errors`."""
    return {error.status.value: {"model": ErrorResponse} for error in errors}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return JSONResponse({"detail": str(error)}, error.status, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        # The default handler echoes the input, which may be a token or a NaN that JSON lacks.
        detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
        return JSONResponse({"detail": detail}, HTTPStatus.UNPROCESSABLE_ENTITY)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("Database unavailable during %s: %s", request.url.path, error)
        return await handle_api_error(request, UnavailableError("The database is unavailable"))
