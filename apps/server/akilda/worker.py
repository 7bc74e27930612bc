from pathlib import Path
from tempfile import TemporaryDirectory

from celery import Celery

from akilda.accounts.tasks import register_account_tasks
from akilda.database import Database, build_engine_url
from akilda.settings import Settings


def create_celery(settings: Settings, database: Database) -> Celery:
    database_url = build_engine_url(settings.database_url).render_as_string(hide_password=False)
    celery = Celery(
        "akilda", broker=settings.celery_broker_url or f"sqla+{database_url}", set_as_current=False
    )
    celery.conf.update(task_ignore_result=True, worker_enable_remote_control=False)
    register_account_tasks(celery, database)
    return celery


def run_worker(celery: Celery, settings: Settings) -> None:
    """Run a worker with an embedded scheduler. Periodic tasks must tolerate repeated runs."""
    with TemporaryDirectory() as directory:
        celery.worker_main(
            [
                "worker",
                "--beat",
                "--concurrency=2",
                f"--schedule={Path(directory) / 'schedule'}",
                f"--loglevel={settings.log_level}",
            ]
        )
