from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete, update

from akilda.accounts.models import AccountRow
from akilda.server_state import renew_epoch
from akilda.sync.models import ReviewLogRow
from dev.api_client import Device
from dev.sample_records import build_card_state, build_review_logs
from tests.support.sync_records import get_sorted_ids


def test_large_queue_drains_once_despite_a_lost_response(device):
    logs = build_review_logs(5000)
    device.post_sync(reviewLogs=logs[:1000])
    for start in range(0, 5000, 1000):
        device.sync_page(reviewLogs=logs[start : start + 1000])
    assert device.download_records()["reviewLogs"] == logs


def test_interleaved_lists_are_paged_without_gaps_or_repeats(device):
    logs = build_review_logs(2100)
    states = [build_card_state(cardId=f"card{index}") for index in range(1200)]
    for index in range(3):
        device.sync_page(
            reviewLogs=logs[index * 700 :][:700], cardStates=states[index * 400 :][:400]
        )
    records = device.download_records()
    assert (records["reviewLogs"], records["cardStates"]) == (logs, states)


def test_page_ends_at_a_full_list_that_precedes_newer_logs(device):
    device.sync_page(cardStates=[build_card_state(cardId=f"card{index}") for index in range(1000)])
    logs = build_review_logs(5)
    device.sync_page(reviewLogs=logs)
    assert device.download_records()["reviewLogs"] == logs


def test_exactly_full_page_is_the_last(device):
    assert device.sync_page(reviewLogs=build_review_logs(1000))["hasMore"] is False


def test_cursor_skips_no_concurrent_write(client, device):
    def upload_logs(writer):
        logs = build_review_logs(20)
        for log in logs:
            writer.sync_page(reviewLogs=[log])
        return logs

    received_logs = []
    with ThreadPoolExecutor() as executor:
        uploads = [executor.submit(upload_logs, Device(client, "ayse")) for _ in range(4)]
        while not all(upload.done() for upload in uploads):
            received_logs += device.sync_page()["reviewLogs"]
    received_logs += device.sync_page()["reviewLogs"]

    uploaded_logs = [log for upload in uploads for log in upload.result()]
    assert get_sorted_ids(received_logs) == get_sorted_ids(uploaded_logs)


def test_renewed_epoch_appears_in_sync_and_content(client, database, device):
    old_epoch = device.sync_page()["epoch"]
    new_epoch = str(renew_epoch(database))
    assert old_epoch != new_epoch
    assert device.sync_page()["epoch"] == client.get("/content").json()["epoch"] == new_epoch


def test_restored_server_regains_lost_logs_from_a_full_upload(database, device):
    logs = build_review_logs(8)
    backup_revision = device.sync_page(reviewLogs=logs[:5])["cursor"]
    device.sync_page(reviewLogs=logs[5:])
    with database.begin() as session:
        session.execute(delete(ReviewLogRow).where(ReviewLogRow.revision > backup_revision))
        session.execute(update(AccountRow).values(revision=backup_revision))
    renew_epoch(database)

    device.sync_page(reviewLogs=logs)

    assert device.download_records()["reviewLogs"] == logs
