"""Conversion of exceptions to `{code, message, ...details}` responses."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from dzifa.errors import ApiError, ErrorBody, InvalidInputBody, InvalidInputError

logger = structlog.get_logger()

COMMON_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": InvalidInputBody},
    "4XX": {"model": ErrorBody},
    503: {"model": ErrorBody},
}


def build_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def format_field_name(problem: Mapping[str, Any]) -> str:
    """Convert the location `("body", "lines", 0, "qty")` to `lines.0.qty`."""
    source, *path = problem["loc"]
    if not path or problem["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        messages = {format_field_name(problem): problem["msg"] for problem in error.errors()}
        return await handle_api_error(request, InvalidInputError(messages))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", path=request.url.path, cause=str(error))
        body = ErrorBody(code="database_unavailable", message="The database did not answer.")
        return build_error_response(503, body)
