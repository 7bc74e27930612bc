import psycopg

from dev.sample_records import build_review_logs
from tests.support.jobs import start_card_import, wait_for_status


def drop_connections(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid != pg_backend_pid()"
        )


def test_first_sync_after_dropped_connections_succeeds(database_url, device):
    drop_connections(database_url)
    assert len(device.sync_page(reviewLogs=build_review_logs(1))["reviewLogs"]) == 1


def test_events_resume_after_dropped_connections(client, database_url, import_files, files):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": None})
        assert websocket.receive_json() == {"type": "ready"}
        drop_connections(database_url)
        # The listener announces its reconnection.
        websocket.receive_json()

        files.cards[0]["back"] = "Sıfır"
        import_files()

        assert websocket.receive_json() == {"type": "content"}


def test_jobs_run_after_dropped_connections(client, database_url, start_worker):
    with start_worker():
        wait_for_status(client, start_card_import(client), "ready")
        drop_connections(database_url)
        wait_for_status(client, start_card_import(client), "ready")
