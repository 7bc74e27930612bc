from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie

from akilda.dependencies import DatabaseDep
from akilda.editor_errors import ForbiddenError
from akilda.editors.authentication import get_session_editor
from akilda.editors.schemas import Editor

SESSION_COOKIE = "akilda_editor_session"
CSRF_HEADER = "X-Requested-With"

SessionTokenDep = Annotated[
    str | None, Depends(APIKeyCookie(name=SESSION_COOKIE, auto_error=False))
]


async def check_csrf_header(request: Request) -> None:
    """Another origin can add a header only after a CORS preflight, which the server refuses."""
    if request.method != "GET" and CSRF_HEADER not in request.headers:
        raise ForbiddenError("Bu işlem yalnızca yönetim panelinden yapılabilir.")


def get_current_editor(token: SessionTokenDep, database: DatabaseDep) -> Editor:
    return get_session_editor(database, token or "")


EditorDep = Annotated[Editor, Depends(get_current_editor)]
