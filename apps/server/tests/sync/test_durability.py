from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Semaphore

import httpx2

from dev.api_client import Device
from dev.sample_records import build_card_state, build_review_log
from dev.server_process import REQUEST_TIMEOUT_SECONDS, start_server_process
from tests.support.sync_records import get_sorted_ids

SUBJECTS = ("ayse", "mehmet")
DEVICES_PER_ACCOUNT = 4
RESPONSES_BEFORE_KILL = 40


def upload_until_disconnected(device, responses):
    """Upload logs together with their states, and return the acknowledged log ids."""
    acknowledged_ids = []
    with suppress(httpx2.TransportError):
        while True:
            logs = [log | {"cardId": log["id"]} for log in (build_review_log() for _ in range(25))]
            states = [build_card_state(cardId=log["cardId"]) for log in logs]
            device.sync_page(reviewLogs=logs, cardStates=states)
            acknowledged_ids += get_sorted_ids(logs)
            responses.release()
    return acknowledged_ids


def test_killed_server_keeps_acknowledged_records_and_no_partial_request(client, database_url):
    responses = Semaphore(0)
    with ThreadPoolExecutor(16) as executor, start_server_process(database_url) as server:
        uploads = [
            (
                name,
                executor.submit(upload_until_disconnected, Device(server.client, name), responses),
            )
            for name in SUBJECTS * DEVICES_PER_ACCOUNT
        ]
        for _ in range(RESPONSES_BEFORE_KILL):
            assert responses.acquire(timeout=REQUEST_TIMEOUT_SECONDS)
        server.process.kill()
        acknowledged_ids = [(subject, upload.result()) for subject, upload in uploads]

    for subject, expected_ids in acknowledged_ids:
        records = Device(client, subject).download_records()
        log_ids = get_sorted_ids(records["reviewLogs"])
        assert set(expected_ids) <= set(log_ids)
        assert sorted(state["cardId"] for state in records["cardStates"]) == log_ids
