from threading import Event

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_success
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from akilda.accounts.tasks import purge_deleted_accounts
from akilda.app import create_app
from akilda.database import Base
from akilda.worker import create_celery
from dev.api_client import Device
from dev.app import create_fake_services
from tests.support.sync_records import NO_RECORDS, build_one_record_per_list

WORKER_TIMEOUT_SECONDS = 60


def delete_account(device):
    device.client.delete("/account", headers=device.headers).raise_for_status()


def count_user_rows(database):
    shared_tables = {"content_records", "server_state"}
    tables = [table for name, table in Base.metadata.tables.items() if name not in shared_tables]
    with database.begin() as session:
        return sum(session.scalar(select(func.count()).select_from(table)) for table in tables)


@pytest.fixture
def deleted_device(device):
    device.sync_page(profileChanges={"level": "P93"}, **build_one_record_per_list())
    delete_account(device)
    return device


def test_other_device_gets_401_and_writes_nothing(database, device, second_device):
    delete_account(device)
    row_count = count_user_rows(database)

    response = second_device.post_sync(**build_one_record_per_list())

    assert (response.status_code, count_user_rows(database)) == (401, row_count)


def test_signing_in_again_gives_an_empty_account(client, deleted_device):
    device = Device(client, "ayse")
    assert device.profile["id"] != deleted_device.profile["id"]
    assert (device.profile["level"], device.download_records()) == (None, NO_RECORDS)


@pytest.mark.usefixtures("deleted_device")
def test_purge_keeps_the_account_created_after_deletion(client, database):
    device = Device(client, "ayse")
    records = build_one_record_per_list()
    device.sync_page(**records)

    purge_deleted_accounts(database)

    assert device.download_records() == records


@pytest.mark.usefixtures("deleted_device")
def test_worker_purges_every_record(database, settings):
    task_done = Event()

    def handle_success(**_):
        task_done.set()

    task_success.connect(handle_success)
    with (
        create_celery(settings, database) as celery,
        start_worker(celery, perform_ping_check=False),
    ):
        task_done.wait(WORKER_TIMEOUT_SECONDS)

    assert count_user_rows(database) == 0


def test_periodic_job_purges_after_a_broker_failure(database, settings):
    missing_broker_url = f"sqla+sqlite:///{settings.media_directory}/missing/broker.db"
    broken_settings = settings.model_copy(update={"celery_broker_url": missing_broker_url})
    with TestClient(create_app(broken_settings, create_fake_services())) as client:
        delete_account(Device(client, "ayse"))

    with create_celery(settings, database) as celery:
        for entry in celery.conf.beat_schedule.values():
            celery.tasks[entry["task"]].apply(throw=True)

    assert count_user_rows(database) == 0
