"""Passwords, browser sessions and the links that set a password."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from akilda.database import Database
from akilda.editor_errors import EditorError, NotSignedInError
from akilda.editors.models import EditorRow, EditorSessionRow
from akilda.editors.schemas import Credentials, Editor, PasswordChange

SESSION_LIFETIME = timedelta(hours=12)

password_hasher = PasswordHasher()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


@cache
def get_dummy_password_hash() -> str:
    return password_hasher.hash(secrets.token_urlsafe())


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take equally long without `password_hash`, so that timing reveals no editor's address."""
    try:
        return password_hasher.verify(password_hash or get_dummy_password_hash(), password)
    except VerifyMismatchError:
        return False


def lock_active_editor(session: Session, email: str) -> EditorRow | None:
    query = select(EditorRow).where(EditorRow.email == email, EditorRow.is_active)
    return session.scalar(query.with_for_update(key_share=True))


def sign_in(database: Database, credentials: Credentials) -> tuple[Editor, str]:
    """Return the editor and the token of a new session."""
    with database.begin() as session:
        editor = lock_active_editor(session, credentials.email)
        is_valid = verify_password(editor.password_hash if editor else None, credentials.password)
        if not (editor and is_valid):
            raise NotSignedInError("E-posta adresi ya da parola hatalı.")
        token = secrets.token_urlsafe()
        expires_at = datetime.now(UTC) + SESSION_LIFETIME
        session.execute(delete(EditorSessionRow).where(EditorSessionRow.expires_at < func.now()))
        session.add(
            EditorSessionRow(
                token_hash=hash_token(token), editor_id=editor.id, expires_at=expires_at
            )
        )
        return Editor.model_validate(editor), token


def get_session_editor(database: Database, token: str) -> Editor:
    with database.begin() as session:
        editor = session.scalar(
            select(EditorRow)
            .join(EditorSessionRow)
            .where(EditorSessionRow.token_hash == hash_token(token))
            .where(EditorSessionRow.expires_at > func.now(), EditorRow.is_active)
        )
    if editor is None:
        raise NotSignedInError("Oturumunuz kapandı. Yeniden giriş yapın.")
    return Editor.model_validate(editor)


def sign_out(database: Database, token: str) -> None:
    with database.begin() as session:
        session.execute(
            delete(EditorSessionRow).where(EditorSessionRow.token_hash == hash_token(token))
        )


def delete_editor_sessions(session: Session, editor_id: UUID) -> None:
    session.execute(delete(EditorSessionRow).where(EditorSessionRow.editor_id == editor_id))


def issue_password_token(editor: EditorRow, lifetime: timedelta) -> str:
    token = secrets.token_urlsafe()
    editor.password_token_hash = hash_token(token)
    editor.password_token_expires_at = datetime.now(UTC) + lifetime
    return token


def set_password(database: Database, change: PasswordChange) -> None:
    """Consume `change.token`, and end every session of its editor."""
    with database.begin() as session:
        editor = session.scalar(
            select(EditorRow)
            .where(EditorRow.password_token_hash == hash_token(change.token))
            .where(EditorRow.password_token_expires_at > func.now(), EditorRow.is_active)
            .with_for_update()
        )
        if editor is None:
            raise EditorError(
                "Bu bağlantı kullanılmış ya da süresi dolmuş. "
                "“Parolamı unuttum” ile yenisini isteyin."
            )
        editor.password_hash = password_hasher.hash(change.password)
        editor.password_token_hash = None
        delete_editor_sessions(session, editor.id)
