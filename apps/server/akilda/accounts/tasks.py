import logging

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import delete, func, select

from akilda.accounts.models import AccountRow, AuthSessionRow
from akilda.database import Database

logger = logging.getLogger(__name__)

PURGE_TASK_NAME = "accounts.purge"


def purge_deleted_accounts(database: Database) -> None:
    with database.begin() as session:
        query = select(AccountRow.id).where(AccountRow.deleted_at.is_not(None))
        account_ids = session.scalars(query).all()
    for account_id in account_ids:
        with database.begin() as session:
            session.execute(delete(AccountRow).where(AccountRow.id == account_id))
        logger.info("Account %s purged", account_id)


def purge_expired_auth_sessions(database: Database) -> None:
    with database.begin() as session:
        session.execute(delete(AuthSessionRow).where(AuthSessionRow.expires_at < func.now()))


def register_account_tasks(celery: Celery, database: Database) -> None:
    @celery.task(name=PURGE_TASK_NAME, shared=False)
    def run_purge() -> None:
        purge_deleted_accounts(database)
        purge_expired_auth_sessions(database)

    celery.add_periodic_task(crontab(minute=0), run_purge.s())


def enqueue_purge(celery: Celery) -> None:
    try:
        celery.send_task(PURGE_TASK_NAME, retry=False)
    except Exception:
        # Error types depend on the broker. The deletion is committed, so the request succeeds.
        logger.exception("Could not enqueue %s; its periodic run will purge", PURGE_TASK_NAME)
