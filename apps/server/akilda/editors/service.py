from uuid import UUID

from celery import Celery
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from akilda.database import Database
from akilda.editor_errors import EditorError, FieldError, InvalidFieldsError, RecordNotFoundError
from akilda.editors.authentication import delete_editor_sessions, password_hasher
from akilda.editors.models import EditorRow
from akilda.editors.schemas import Editor, Invitation, NewEditor
from akilda.editors.tasks import request_password_link


def list_editors(database: Database) -> list[Editor]:
    with database.begin() as session:
        rows = session.scalars(select(EditorRow).order_by(EditorRow.name))
        return [Editor.model_validate(row) for row in rows]


def insert_editor(session: Session, invitation: Invitation, password_hash: str | None) -> Editor:
    row = session.scalar(
        insert(EditorRow)
        .values(name=invitation.name, email=invitation.email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(EditorRow)
    )
    if row is None:
        message = "Bu adresle kayıtlı bir editör zaten var."
        raise InvalidFieldsError(FieldError(path=["email"], message=message))
    return Editor.model_validate(row)


def create_editor(database: Database, editor: NewEditor) -> Editor:
    with database.begin() as session:
        return insert_editor(session, editor, password_hasher.hash(editor.password))


def invite_editor(database: Database, celery: Celery, invitation: Invitation) -> Editor:
    with database.begin() as session:
        editor = insert_editor(session, invitation, password_hash=None)
    request_password_link(database, celery, editor.email)
    return editor


def set_editor_active(
    database: Database, current_editor: Editor, editor_id: UUID, *, is_active: bool
) -> Editor:
    if editor_id == current_editor.id:
        raise EditorError("Kendi erişiminizi kapatamazsınız. Bunu başka bir editörden isteyin.")
    with database.begin() as session:
        row = session.get(EditorRow, editor_id, with_for_update=True)
        if row is None:
            raise RecordNotFoundError
        row.is_active = is_active
        if not is_active:
            row.password_token_hash = row.password_link_due_at = None
            delete_editor_sessions(session, editor_id)
        return Editor.model_validate(row)
