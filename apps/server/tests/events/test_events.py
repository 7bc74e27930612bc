from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from akilda.events import service
from akilda.notifications import Notification, publish_notification
from akilda.server_state import renew_epoch
from dev.api_client import Device
from dev.sample_records import build_review_logs
from dev.server_process import start_server_process


@contextmanager
def connect_events(client, token):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as error:
        websocket.receive_json()
    return error.value.code


def assert_no_pending_event(websocket, database):
    """Notifications keep their order, so an earlier event would precede this marker."""
    with database.begin() as session:
        publish_notification(session, Notification(type="content"))
    assert websocket.receive_json() == {"type": "content"}


@pytest.mark.parametrize(
    "uploads", [{"reviewLogs": build_review_logs(1)}, {"profileChanges": {"theme": "light"}}]
)
def test_change_notifies_the_accounts_other_device(client, device, second_device, uploads):
    with connect_events(client, second_device.token) as websocket:
        device.sync_page(**uploads)
        assert websocket.receive_json() == {"type": "sync"}


def test_change_in_another_server_process_is_announced(client, database_url, device):
    with (
        start_server_process(database_url) as server,
        connect_events(client, device.token) as websocket,
    ):
        Device(server.client, "ayse").sync_page(reviewLogs=build_review_logs(1))
        assert websocket.receive_json() == {"type": "sync"}


def test_uploader_is_not_notified(client, database, device):
    with connect_events(client, device.token) as websocket:
        device.sync_page(reviewLogs=build_review_logs(1))
        assert_no_pending_event(websocket, database)


def test_other_account_is_not_notified(client, database, device, other_user_device):
    with connect_events(client, other_user_device.token) as websocket:
        device.sync_page(reviewLogs=build_review_logs(1))
        assert_no_pending_event(websocket, database)


def test_upload_without_a_change_notifies_nobody(client, database, device, second_device):
    uploads = {"reviewLogs": build_review_logs(1), "profileChanges": {"theme": "light"}}
    with connect_events(client, second_device.token) as websocket:
        device.sync_page(**uploads)
        websocket.receive_json()
        device.sync_page(**uploads)
        assert_no_pending_event(websocket, database)


def test_guest_is_told_about_new_content(client, import_files):
    with connect_events(client, None) as websocket:
        import_files()
        assert websocket.receive_json() == {"type": "content"}


def test_renewed_epoch_requests_content_and_sync(client, database, device):
    with connect_events(client, device.token) as websocket:
        renew_epoch(database)
        assert [websocket.receive_json()["type"] for _ in range(2)] == ["content", "sync"]


def test_reconnected_listener_requests_content_and_sync(client, database, device):
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    with connect_events(client, device.token) as websocket:
        with database.begin() as session:
            session.execute(terminate_listener)
        assert [websocket.receive_json()["type"] for _ in range(2)] == ["content", "sync"]


def test_sign_out_closes_the_devices_connection(client, device):
    with connect_events(client, device.token) as websocket:
        client.delete("/auth/session", headers=device.headers)
        assert receive_close_code(websocket) == 4401


def test_sign_out_keeps_the_other_devices_connection(client, database, device, second_device):
    with connect_events(client, second_device.token) as websocket:
        client.delete("/auth/session", headers=device.headers)
        assert_no_pending_event(websocket, database)


def test_deletion_closes_the_other_devices_connection(client, device, second_device):
    with connect_events(client, second_device.token) as websocket:
        client.delete("/account", headers=device.headers)
        assert receive_close_code(websocket) == 4401


def test_revoked_token_cannot_connect(client, device):
    client.delete("/auth/session", headers=device.headers)
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": device.token})
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [({"text": '{"token": "x"}'}, 4401), ({"text": "{"}, 1008), ({"bytes": b"\0"}, 1008)],
)
def test_invalid_handshake_closes_the_connection(client, message, expected_code):
    with client.websocket_connect("/events") as websocket:
        websocket.send({"type": "websocket.receive", **message})
        assert receive_close_code(websocket) == expected_code


def test_missing_handshake_closes_the_connection(client, monkeypatch):
    monkeypatch.setattr(service, "HANDSHAKE_TIMEOUT_SECONDS", 0)
    with client.websocket_connect("/events") as websocket:
        assert receive_close_code(websocket) == 1008
