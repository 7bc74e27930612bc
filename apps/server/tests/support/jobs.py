"""Starts and observes the jobs of a worker that runs in another process."""

import time

from tests.support.admin_client import API

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1
CARD_FILE = "Soru;Cevap;Açıklama;Doğru ifade;Yanlış ifade\nBaşkent?;Ankara;1923.;Ankara.;İzmir."


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def start_card_import(client):
    """Return the job's URL."""
    response = client.post(
        f"{API}/imports",
        params={"kind": "cards", "deckId": "multiples"},
        files={"file": ("kartlar.csv", CARD_FILE.encode())},
    )
    return f"{API}/imports/{response.raise_for_status().json()['id']}"


def wait_for_status(client, job_url, status):
    wait_until(lambda: client.get(job_url).json()["status"] == status)
