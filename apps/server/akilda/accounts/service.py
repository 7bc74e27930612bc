import logging
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from celery import Celery
from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from akilda.accounts.google import GoogleTokenVerifier
from akilda.accounts.models import AccountRow, AuthSessionRow
from akilda.accounts.schemas import Profile, RefreshResponse, SignInResponse
from akilda.accounts.tasks import enqueue_purge
from akilda.accounts.tokens import TokenClaims, encode_token
from akilda.database import Database
from akilda.errors import UnauthorizedError
from akilda.notifications import Notification, publish_notification
from akilda.server_state import get_server_state

logger = logging.getLogger(__name__)

TOKEN_LIFETIME = timedelta(days=90)


def lock_account(session: Session, claims: TokenClaims) -> AccountRow:
    """Lock the account until commit, or raise `UnauthorizedError` if the sign-in has ended.

    Every authenticated operation starts here, so an account's writes and deletion are serial.
    """
    account = session.scalar(
        select(AccountRow)
        .join(AuthSessionRow)
        .where(AuthSessionRow.id == claims.auth_session_id, AccountRow.deleted_at.is_(None))
        .with_for_update(of=AccountRow)
    )
    if account is None:
        raise UnauthorizedError("The session token is revoked")
    return account


def check_auth_session(database: Database, claims: TokenClaims) -> None:
    with database.begin() as session:
        lock_account(session, claims)


def sign_in(
    database: Database, verifier: GoogleTokenVerifier, id_token: str, secret: SecretStr
) -> SignInResponse:
    auth_subject = verifier.verify_id_token(id_token)
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    with database.begin() as session:
        # The no-op update makes RETURNING yield the existing row, also under concurrent sign-ins.
        account = session.scalars(
            insert(AccountRow)
            .values(auth_subject=auth_subject)
            .on_conflict_do_update(
                index_elements=[AccountRow.auth_subject], set_={"auth_subject": auth_subject}
            )
            .returning(AccountRow)
        ).one()
        auth_session = AuthSessionRow(id=uuid4(), account_id=account.id, expires_at=expires_at)
        session.add(auth_session)
        epoch = get_server_state(session).epoch
    token = encode_token(TokenClaims(account.id, auth_session.id), expires_at, secret)
    return SignInResponse(token=token, epoch=epoch, profile=Profile.model_validate(account))


def refresh_token(database: Database, claims: TokenClaims, secret: SecretStr) -> RefreshResponse:
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    with database.begin() as session:
        lock_account(session, claims)
        session.execute(
            update(AuthSessionRow)
            .where(AuthSessionRow.id == claims.auth_session_id)
            .values(expires_at=expires_at)
        )
    return RefreshResponse(token=encode_token(claims, expires_at, secret))


def sign_out(database: Database, claims: TokenClaims) -> None:
    with database.begin() as session:
        lock_account(session, claims)
        session.execute(delete(AuthSessionRow).where(AuthSessionRow.id == claims.auth_session_id))
        publish_notification(session, Notification(type="revoked", **vars(claims)))


def delete_account(database: Database, celery: Celery, claims: TokenClaims) -> None:
    """Revoke the account's tokens now, and leave its records to the purge job."""
    with database.begin() as session:
        account = lock_account(session, claims)
        account.auth_subject = None
        account.deleted_at = datetime.now(UTC)
        publish_notification(session, Notification(type="revoked", account_id=account.id))
    logger.info("Account %s deleted", account.id)
    enqueue_purge(celery)
