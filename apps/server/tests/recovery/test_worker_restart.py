from contextlib import contextmanager
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select, text, update

from akilda.accounts.models import AccountRow
from akilda.editors.models import EditorRow
from akilda.editors.tasks import MAX_ATTEMPT_COUNT, send_due_links
from akilda.imports.models import ImportJobRow
from akilda.imports.tasks import STALL_MESSAGE, STALL_TIMEOUT
from akilda.worker import create_worker_celery
from dev.editors import EDITOR_EMAIL
from dev.fake_mailer import FakeMailer
from dev.sample_records import build_review_logs
from tests.support.admin_client import API
from tests.support.jobs import start_card_import, wait_for_status, wait_until


def read_value(database, query):
    with database.begin() as session:
        return session.scalar(query)


def count_accounts(database):
    return read_value(database, select(func.count()).select_from(AccountRow))


def count_cards(client):
    return client.get(f"{API}/content/cards").json()["totalCount"]


@contextmanager
def lock_table(database, table_name):
    """Block writes to the table, and yield a function that waits for a blocked writer."""
    query = text("SELECT count(*) FROM pg_locks WHERE :pid = ANY(pg_blocking_pids(pid))")
    with database.begin() as session:
        session.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        pid = session.scalar(select(func.pg_backend_pid()))
        yield lambda: wait_until(lambda: read_value(database, query.bindparams(pid=pid)))


def expire_import_jobs(database):
    with database.begin() as session:
        session.execute(update(ImportJobRow).values(updated_at=func.now() - STALL_TIMEOUT))


def skip_mail_retry_delay(database):
    pending_links = update(EditorRow).where(EditorRow.password_link_due_at.is_not(None))
    with database.begin() as session:
        session.execute(pending_links.values(password_link_due_at=func.now()))


def run_periodic_tasks(settings, database):
    with create_worker_celery(settings, database, FakeMailer(settings.outbox_directory)) as celery:
        for entry in celery.conf.beat_schedule.values():
            celery.tasks[entry["task"]].apply(throw=True)


@pytest.fixture
def mail_path(client, settings):
    """Request a password link, and return where the fake mailer will write it."""
    client.post(f"{API}/password-resets", json={"email": EDITOR_EMAIL}).raise_for_status()
    return settings.outbox_directory / f"{EDITOR_EMAIL}.txt"


def test_jobs_queued_without_a_worker_run_when_it_starts(
    client, database, device, mail_path, start_worker
):
    client.delete("/account", headers=device.headers).raise_for_status()
    job_url = start_card_import(client)

    with start_worker():
        wait_for_status(client, job_url, "ready")
        wait_until(mail_path.exists)
        wait_until(lambda: count_accounts(database) == 0)


def test_purge_killed_midway_finishes_periodically(
    client, database, device, settings, start_worker
):
    device.sync_page(reviewLogs=build_review_logs(1))
    client.delete("/account", headers=device.headers).raise_for_status()
    with lock_table(database, "review_logs") as wait_for_writer, start_worker():
        wait_for_writer()

    run_periodic_tasks(settings, database)

    assert count_accounts(database) == 0


def test_import_killed_midway_fails_visibly(client, database, start_worker):
    job_url = start_card_import(client)
    with lock_table(database, "import_batches") as wait_for_writer, start_worker():
        wait_for_writer()

    expire_import_jobs(database)

    job = client.get(job_url).json()
    assert (job["status"], job["failureMessage"]) == ("failed", STALL_MESSAGE)


def test_slow_import_reported_as_failed_changes_nothing(client, database, start_worker):
    card_count = count_cards(client)
    job_url = start_card_import(client)
    with start_worker():
        wait_for_status(client, job_url, "ready")
        with lock_table(database, "content_records") as wait_for_writer:
            client.post(f"{job_url}/apply").raise_for_status()
            wait_for_writer()
            expire_import_jobs(database)
            wait_for_status(client, job_url, "failed")
        # The lock is granted when the worker's transaction ends.
        with lock_table(database, "content_records"):
            assert count_cards(client) == card_count


@pytest.mark.usefixtures("mail_path")
def test_mail_is_retried_a_limited_number_of_times(database, settings):
    mailer = Mock(**{"send_message.side_effect": ConnectionRefusedError})
    for _ in range(MAX_ATTEMPT_COUNT + 1):
        send_due_links(database, mailer, settings.admin_url)
        skip_mail_retry_delay(database)
    assert mailer.send_message.call_count == MAX_ATTEMPT_COUNT


def test_mail_interrupted_midway_is_sent_periodically(database, mail_path, settings):
    exiting_mailer = Mock(**{"send_message.side_effect": SystemExit})
    with pytest.raises(SystemExit):
        send_due_links(database, exiting_mailer, settings.admin_url)

    skip_mail_retry_delay(database)
    run_periodic_tasks(settings, database)

    assert mail_path.exists()


@pytest.mark.usefixtures("mail_path")
def test_delivered_mail_is_not_repeated(database, settings):
    mailer = Mock()
    for _ in range(2):
        send_due_links(database, mailer, settings.admin_url)
        skip_mail_retry_delay(database)
    assert mailer.send_message.call_count == 1


@pytest.mark.usefixtures("mail_path")
def test_broker_keeps_no_delivered_message(database, settings):
    with database.begin() as session:
        session.execute(text("UPDATE kombu_message SET visible = false"))
    run_periodic_tasks(settings, database)
    assert read_value(database, text("SELECT count(*) FROM kombu_message")) == 0
