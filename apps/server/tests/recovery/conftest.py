"""These tests use the database as the broker, and a worker in its own process."""

import pytest

from dev.editors import create_editor_if_missing, sign_in_editor
from dev.worker_process import start_worker_process


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(update={"outbox_directory": tmp_path / "outbox"})


@pytest.fixture
def client(client, database, import_files):
    import_files()
    create_editor_if_missing(database)
    sign_in_editor(client)
    return client


@pytest.fixture
def start_worker(settings):
    outbox_directory = str(settings.outbox_directory)
    return lambda: start_worker_process(settings.database_url, OUTBOX_DIRECTORY=outbox_directory)
