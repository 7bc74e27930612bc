import pytest

from akilda.worker import create_worker_celery
from dev.editors import create_editor_if_missing, sign_in_editor
from dev.fake_mailer import FakeMailer
from tests.support.admin_client import AdminClient


@pytest.fixture
def settings(settings, tmp_path):
    changes = {"celery_broker_url": "memory://", "outbox_directory": tmp_path / "outbox"}
    return settings.model_copy(update=changes)


@pytest.fixture
def run_jobs(settings, database):
    """Run the enqueued Celery tasks in this process."""
    celery = create_worker_celery(settings, database, FakeMailer(settings.outbox_directory))
    with celery.connection() as connection, connection.SimpleQueue("celery") as queue:

        def run_enqueued_tasks():
            while queue.qsize():
                message = queue.get_nowait()
                message.ack()
                celery.tasks[message.headers["task"]](*message.payload[0])

        queue.clear()
        yield run_enqueued_tasks


@pytest.fixture
def admin(client, database, import_files, run_jobs):
    import_files()
    create_editor_if_missing(database)
    sign_in_editor(client)
    return AdminClient(client, run_jobs)
