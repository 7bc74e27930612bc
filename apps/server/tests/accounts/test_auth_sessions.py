from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from pydantic import SecretStr
from sqlalchemy import update

from akilda.accounts.models import AuthSessionRow
from akilda.accounts.tasks import purge_expired_auth_sessions
from akilda.accounts.tokens import decode_token, encode_token
from dev.api_client import Device
from dev.sample_records import build_review_logs

AUTHENTICATED_ROUTES = [
    ("POST", "/sync"),
    ("POST", "/auth/refresh"),
    ("DELETE", "/auth/session"),
    ("DELETE", "/account"),
]


def reissue_token(device, settings, lifetime, secret=None):
    claims = decode_token(device.token, settings.session_secret)
    expires_at = datetime.now(UTC) + lifetime
    device.token = encode_token(claims, expires_at, secret or settings.session_secret)


def refresh_token(device):
    device.token = device.client.post("/auth/refresh", headers=device.headers).json()["token"]


def test_first_sign_in_creates_a_profile_without_settings(device):
    set_fields = {name for name, value in device.profile.items() if value is not None}
    assert set_fields == {"id", "authSubject", "createdAt"}


def test_sign_in_returns_the_stored_profile(client, device):
    device.sync_page(profileChanges={"examDate": "2027-07-18"})
    assert Device(client, "ayse").profile == device.profile


def test_sign_in_returns_the_epoch_of_sync(client, device):
    response = client.post("/auth/google", json={"idToken": "subject:ayse"})
    assert response.json()["epoch"] == device.sync_page()["epoch"]


def test_concurrent_first_sign_ins_share_one_account(client):
    with ThreadPoolExecutor() as executor:
        devices = list(executor.map(Device, [client] * 8, ["ayse"] * 8))
    assert len({device.profile["id"] for device in devices}) == 1


@pytest.mark.parametrize("id_token", ["", "a\0b", "x" * 4097, None])
def test_malformed_id_token_is_rejected(client, id_token):
    assert client.post("/auth/google", json={"idToken": id_token}).status_code == 422


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer text"}])
@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_route_requires_a_token(client, method, path, headers):
    assert client.request(method, path, json={"cursor": 0}, headers=headers).status_code == 401


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_route_rejects_a_signed_out_token(client, device, method, path):
    client.delete("/auth/session", headers=device.headers)
    response = client.request(method, path, json={"cursor": 0}, headers=device.headers)
    assert response.status_code == 401


def test_expired_token_is_rejected(device, settings):
    reissue_token(device, settings, timedelta(seconds=-1))
    assert device.post_sync().status_code == 401


def test_token_signed_with_another_secret_is_rejected(device, settings):
    reissue_token(device, settings, timedelta(days=1), SecretStr("x" * 32))
    assert device.post_sync().status_code == 401


def test_refresh_restores_the_full_lifetime(device, settings):
    reissue_token(device, settings, timedelta(minutes=1))
    refresh_token(device)
    expiry = jwt.decode(device.token, options={"verify_signature": False})["exp"]
    assert datetime.fromtimestamp(expiry, UTC) > datetime.now(UTC) + timedelta(days=89)


def test_previous_token_survives_a_lost_refresh_response(client, device):
    client.post("/auth/refresh", headers=device.headers)
    assert device.post_sync().status_code == 200


def test_sign_out_leaves_other_devices_signed_in(client, device, second_device):
    client.delete("/auth/session", headers=device.headers)
    assert second_device.post_sync().status_code == 200


def test_logs_refused_with_401_upload_after_a_new_sign_in(client, device):
    logs = build_review_logs(10)
    client.delete("/auth/session", headers=device.headers)
    device.post_sync(reviewLogs=logs)
    assert Device(client, "ayse").sync_page(reviewLogs=logs)["reviewLogs"] == logs


def test_purge_removes_only_expired_sessions(database, device, second_device):
    with database.begin() as session:
        session.execute(update(AuthSessionRow).values(expires_at=datetime.now(UTC) - timedelta(1)))
    refresh_token(second_device)

    purge_expired_auth_sessions(database)

    assert (device.post_sync().status_code, second_device.post_sync().status_code) == (401, 200)
