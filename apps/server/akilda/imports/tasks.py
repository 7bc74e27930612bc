import logging
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import delete, exists, false, func, or_, select, update
from sqlalchemy.orm import Session

from akilda.content.editing.queries import match_fields
from akilda.content.models import ContentRow
from akilda.content.store import ContentState, save_content
from akilda.database import Database
from akilda.editor_errors import ConflictError, EditorError
from akilda.imports.models import ImportBatchRow, ImportJobRow
from akilda.imports.preview import build_preview
from akilda.imports.schemas import ImportOptions, ImportPreview, ImportStatus
from akilda.server_state import get_server_state, lock_server_state

logger = logging.getLogger(__name__)

PREVIEW_TASK_NAME = "imports.preview"
APPLY_TASK_NAME = "imports.apply"
JOB_RETENTION = timedelta(days=1)
PROGRESS_INTERVAL_SECONDS = 0.5
STALL_TIMEOUT = timedelta(minutes=5)
STALL_MESSAGE = "Sunucu bu dosyayı işlemeyi tamamlayamadı. Dosyayı yeniden denetleyin."


def update_job(database: Database, job_id: UUID, **values: object) -> None:
    with database.begin() as session:
        session.execute(update(ImportJobRow).filter_by(id=job_id).values(values))


def fail_stalled_job(session: Session, job_id: UUID) -> None:
    """Fail a job that reported nothing for `STALL_TIMEOUT`. The broker does not redeliver."""
    session.execute(
        update(ImportJobRow)
        .filter_by(id=job_id)
        .where(ImportJobRow.status.in_(["reading", "applying"]))
        .where(ImportJobRow.updated_at < func.now() - STALL_TIMEOUT)
        .values(status="failed", failure_message=STALL_MESSAGE)
    )


def finish_job(session: Session, job: ImportJobRow, status: ImportStatus) -> None:
    """Set `status`, or raise if the editor has meanwhile been told that the job failed."""
    session.refresh(job, ["status"], with_for_update={"key_share": True})
    if job.status == "failed":
        raise ConflictError(STALL_MESSAGE)
    job.status = status


@contextmanager
def track_job(database: Database, job_id: UUID) -> Iterator[Callable[[float], None]]:
    """Yield a function that reports progress, and record an error of the block as a failure."""
    reported_at = 0.0

    def report_progress(progress: float) -> None:
        nonlocal reported_at
        if time.monotonic() - reported_at >= PROGRESS_INTERVAL_SECONDS:
            reported_at = time.monotonic()
            update_job(database, job_id, progress=progress)

    try:
        yield report_progress
    except EditorError as error:
        update_job(database, job_id, status="failed", failure_message=str(error))
    except Exception:
        logger.exception("Import job %s failed", job_id)
        message = "Dosya işlenirken beklenmeyen bir sorun çıktı. Yeniden deneyin."
        update_job(database, job_id, status="failed", failure_message=message)


def preview_job(database: Database, job_id: UUID) -> None:
    with track_job(database, job_id) as report_progress, database.begin() as session:
        job = session.get_one(ImportJobRow, job_id)
        if job.status != "reading":
            return
        content_revision = get_server_state(session).content_revision
        preview = build_preview(session, job, report_progress)
        job.preview, job.content_revision = preview.model_dump(), content_revision
        finish_job(session, job, "failed" if preview.error_count else "ready")


def apply_job(database: Database, job_id: UUID, editor_id: UUID) -> None:
    """Save all staged changes in one transaction."""
    with track_job(database, job_id) as report_progress, database.begin() as session:
        lock_server_state(session)
        job = session.get_one(ImportJobRow, job_id)
        if job.status != "applying":
            return
        check_preview_is_current(session, job)
        query = select(ImportBatchRow.id).filter_by(job_id=job_id).order_by(ImportBatchRow.id)
        batch_ids = session.scalars(query).all()
        for index, batch_id in enumerate(batch_ids):
            states = session.get_one(ImportBatchRow, batch_id).states
            save_content(session, [ContentState(**state) for state in states], editor_id)
            report_progress((index + 1) / len(batch_ids))
        finish_job(session, job, "applied")


def check_preview_is_current(session: Session, job: ImportJobRow) -> None:
    options = ImportOptions.model_validate(job.options)
    if options.kind == "cards":
        targets = [
            match_fields("decks", {"id": options.deck_id}),
            match_fields("cards", {"deckId": options.deck_id}),
        ]
    else:
        tables = ImportPreview.model_validate(job.preview).tables
        targets = [match_fields("placementRows", table.get_key_fields()) for table in tables]
    is_changed = exists().where(ContentRow.revision > job.content_revision, or_(false(), *targets))
    if session.scalar(select(is_changed)):
        raise ConflictError(
            "Ön izlemeden sonra bu içerikte değişiklik yapıldı. Dosyayı yeniden denetleyin."
        )


def purge_old_jobs(database: Database) -> None:
    with database.begin() as session:
        is_old = ImportJobRow.created_at < func.now() - JOB_RETENTION
        session.execute(delete(ImportJobRow).where(is_old))


def register_import_tasks(celery: Celery, database: Database) -> None:
    @celery.task(name=PREVIEW_TASK_NAME, shared=False)
    def run_preview(job_id: UUID) -> None:
        preview_job(database, job_id)

    @celery.task(name=APPLY_TASK_NAME, shared=False)
    def run_apply(job_id: UUID, editor_id: UUID) -> None:
        apply_job(database, job_id, editor_id)

    @celery.task(name="imports.purge", shared=False)
    def run_purge() -> None:
        purge_old_jobs(database)

    celery.add_periodic_task(crontab(minute=30), run_purge.s())
