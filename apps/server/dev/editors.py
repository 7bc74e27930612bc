"""The development login, and a client that uses it."""

from httpx2 import Client

from akilda.database import Database
from akilda.editors.dependencies import CSRF_HEADER
from akilda.editors.schemas import NewEditor
from akilda.editors.service import create_editor, list_editors

EDITOR_NAME = "Deniz Yılmaz"
EDITOR_EMAIL = "editor@example.com"
EDITOR_PASSWORD = "akilda-development"  # noqa: S105 - the public development login


def create_editor_if_missing(database: Database) -> None:
    if all(editor.email != EDITOR_EMAIL for editor in list_editors(database)):
        editor = NewEditor(name=EDITOR_NAME, email=EDITOR_EMAIL, password=EDITOR_PASSWORD)
        create_editor(database, editor)


def sign_in_editor(client: Client) -> None:
    client.headers[CSRF_HEADER] = "development"
    credentials = {"email": EDITOR_EMAIL, "password": EDITOR_PASSWORD}
    client.post("/admin/api/session", json=credentials).raise_for_status()
