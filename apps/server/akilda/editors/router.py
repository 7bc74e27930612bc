from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from akilda.accounts.dependencies import limit_sign_in_rate
from akilda.dependencies import CeleryDep, DatabaseDep, RateLimiterDep, SettingsDep
from akilda.editors import authentication, service
from akilda.editors.dependencies import SESSION_COOKIE, EditorDep, SessionTokenDep
from akilda.editors.schemas import (
    Credentials,
    Editor,
    EditorChange,
    Invitation,
    PasswordChange,
    PasswordResetRequest,
)
from akilda.editors.tasks import request_password_link

COOKIE_PATH = "/admin"
PASSWORD_RESET_RATE_LIMIT = "5/hour"  # noqa: S105 - a rate, not a password

public_router = APIRouter(tags=["access"], dependencies=[Depends(limit_sign_in_rate)])
router = APIRouter(tags=["editors"])


@public_router.post("/session")
def sign_in(
    body: Credentials,
    response: Response,
    database: DatabaseDep,
    limiter: RateLimiterDep,
    settings: SettingsDep,
) -> Editor:
    limiter.count_request(settings.editor_sign_in_rate_limit, "editor-sign-in", body.email)
    editor, token = authentication.sign_in(database, body)
    response.set_cookie(
        SESSION_COOKIE,
        token,
        max_age=int(authentication.SESSION_LIFETIME.total_seconds()),
        path=COOKIE_PATH,
        secure=settings.editor_cookie_secure,
        httponly=True,
        samesite="strict",
    )
    return editor


@public_router.post("/password-resets", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    body: PasswordResetRequest, database: DatabaseDep, celery: CeleryDep, limiter: RateLimiterDep
) -> None:
    """Mail a link, or an invitation again. The response is the same for an unknown address."""
    limiter.count_request(PASSWORD_RESET_RATE_LIMIT, "password-reset", body.email)
    request_password_link(database, celery, body.email)


@public_router.put("/password", status_code=HTTPStatus.NO_CONTENT)
def set_password(body: PasswordChange, database: DatabaseDep) -> None:
    authentication.set_password(database, body)


@router.get("/session")
def get_signed_in_editor(editor: EditorDep) -> Editor:
    return editor


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def sign_out(token: SessionTokenDep, response: Response, database: DatabaseDep) -> None:
    authentication.sign_out(database, token or "")
    response.delete_cookie(SESSION_COOKIE, path=COOKIE_PATH)


@router.get("/editors")
def list_editors(database: DatabaseDep) -> list[Editor]:
    return service.list_editors(database)


@router.post("/editors", status_code=HTTPStatus.CREATED)
def invite_editor(body: Invitation, database: DatabaseDep, celery: CeleryDep) -> Editor:
    return service.invite_editor(database, celery, body)


@router.patch("/editors/{editor_id}")
def change_editor(
    editor_id: UUID, body: EditorChange, editor: EditorDep, database: DatabaseDep
) -> Editor:
    return service.set_editor_active(database, editor, editor_id, is_active=body.is_active)
