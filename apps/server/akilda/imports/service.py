from typing import BinaryIO
from uuid import UUID

from celery import Celery
from sqlalchemy.orm import Session

from akilda.content.editing.validation import check_references
from akilda.database import Database
from akilda.editor_errors import REQUIRED_MESSAGE, ConflictError, RecordNotFoundError
from akilda.imports.models import ImportJobRow
from akilda.imports.schemas import ImportJob, ImportOptions
from akilda.imports.table import reject_field
from akilda.imports.tasks import APPLY_TASK_NAME, PREVIEW_TASK_NAME, fail_stalled_job


def start_import(
    database: Database, celery: Celery, options: ImportOptions, file_name: str, file: BinaryIO
) -> ImportJob:
    if options.kind == "cards" and options.deck_id is None:
        raise reject_field("deckId", REQUIRED_MESSAGE)
    with database.begin() as session:
        check_references(session, options.model_dump())
        job = ImportJobRow(file_name=file_name, file=file.read(), options=options.model_dump())
        session.add(job)
    celery.send_task(PREVIEW_TASK_NAME, args=[job.id], retry=False)
    return ImportJob.model_validate(job)


def load_job(session: Session, job_id: UUID, *, for_update: bool = False) -> ImportJobRow:
    job = session.get(ImportJobRow, job_id, with_for_update=for_update)
    if job is None:
        raise RecordNotFoundError
    return job


def get_import(database: Database, job_id: UUID) -> ImportJob:
    with database.begin() as session:
        fail_stalled_job(session, job_id)
        return ImportJob.model_validate(load_job(session, job_id))


def apply_import(database: Database, celery: Celery, editor_id: UUID, job_id: UUID) -> ImportJob:
    with database.begin() as session:
        job = load_job(session, job_id, for_update=True)
        if job.status != "ready":
            raise ConflictError("Bu dosya uygulanmaya hazır değil ya da zaten uygulanmış.")
        job.status, job.progress = "applying", 0
    celery.send_task(APPLY_TASK_NAME, args=[job_id, editor_id], retry=False)
    return ImportJob.model_validate(job)
