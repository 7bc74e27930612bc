import gc
from pathlib import Path
from tempfile import TemporaryDirectory

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import text

from akilda.accounts.tasks import register_account_tasks
from akilda.database import Database, build_engine_url
from akilda.editors.mail import Mailer
from akilda.editors.tasks import register_editor_tasks
from akilda.imports.tasks import register_import_tasks
from akilda.settings import Settings, WorkerSettings

# A process that a large import grew past this size is replaced, which returns its memory.
CHILD_RESTART_SIZE_KB = 200_000


def create_celery(settings: Settings, database: Database) -> Celery:
    database_url = build_engine_url(settings.database_url).render_as_string(hide_password=False)
    celery = Celery(
        "akilda", broker=settings.celery_broker_url or f"sqla+{database_url}", set_as_current=False
    )
    celery.conf.update(
        task_ignore_result=True, worker_enable_remote_control=False, worker_prefetch_multiplier=1
    )
    if settings.celery_broker_url is None:
        # The broker has its own engine, whose connections also go stale when PostgreSQL restarts.
        celery.conf.broker_transport_options = {"pool_pre_ping": True}
    register_account_tasks(celery, database)
    return celery


def create_worker_celery(settings: WorkerSettings, database: Database, mailer: Mailer) -> Celery:
    """Add the tasks that the API only enqueues by name."""
    celery = create_celery(settings, database)
    register_editor_tasks(celery, database, mailer, settings.admin_url)
    register_import_tasks(celery, database)
    if settings.celery_broker_url is None:
        register_broker_tasks(celery, database)
    return celery


def register_broker_tasks(celery: Celery, database: Database) -> None:
    @celery.task(name="broker.purge", shared=False)
    def run_purge() -> None:
        """The database broker only hides a delivered message, and scans all of them to poll."""
        with database.begin() as session:
            session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))

    celery.add_periodic_task(crontab(minute=15), run_purge.s())


def run_worker(celery: Celery, settings: Settings) -> None:
    """Run a worker with an embedded scheduler. Periodic tasks must tolerate repeated runs."""
    # An import triggers full garbage collections, which need not scan imported modules.
    gc.freeze()
    with TemporaryDirectory() as directory:
        celery.worker_main(
            [
                "--quiet",
                "worker",
                "--beat",
                "--concurrency=2",
                f"--max-memory-per-child={CHILD_RESTART_SIZE_KB}",
                f"--schedule={Path(directory) / 'schedule'}",
                f"--loglevel={settings.log_level}",
            ]
        )
