import re
import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from sqlalchemy import func, select, update
from typer.testing import CliRunner

from akilda.__main__ import cli
from akilda.admin import create_admin_api
from akilda.app import create_app
from akilda.editors.dependencies import CSRF_HEADER, SESSION_COOKIE
from akilda.editors.mail import SmtpMailer
from akilda.editors.models import EditorRow, EditorSessionRow
from akilda.editors.tasks import send_due_links
from akilda.settings import ApiSettings, ProductionWorkerSettings
from dev.app import create_fake_services
from dev.editors import EDITOR_EMAIL, EDITOR_PASSWORD
from tests.support.admin_client import API, get_field_errors

PUBLIC_ROUTES = {
    ("post", "/api/session"),
    ("post", "/api/password-resets"),
    ("put", "/api/password"),
}
ROUTES = [
    (method, re.sub(r"\{\w+\}", "cards", path))
    for path, operations in create_admin_api().openapi()["paths"].items()
    for method in operations
]
PRIVATE_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]
NEW_PASSWORD = "yeni ve uzun bir parola"
INVITED_EMAIL = "ece@example.com"


def sign_in(client, email=EDITOR_EMAIL, password=EDITOR_PASSWORD):
    body = {"email": email, "password": password}
    return client.post(f"{API}/session", json=body, headers={CSRF_HEADER: "test"})


def set_password(client, token, password=NEW_PASSWORD):
    return client.put(f"{API}/password", json={"token": token, "password": password})


def collect_statuses(client, routes, **options):
    return {
        (method, path): client.request(method, f"/admin{path}", **options).status_code
        for method, path in routes
    }


@pytest.fixture
def read_token(settings, run_jobs):
    def read_mailed_token(email):
        run_jobs()
        text = (settings.outbox_directory / f"{email}.txt").read_text()
        return re.search(r"/set-password#(\S+)", text)[1]

    return read_mailed_token


@pytest.fixture
def reset_token(admin, client, read_token):
    client.post(f"{API}/password-resets", json={"email": EDITOR_EMAIL}).raise_for_status()
    return read_token(EDITOR_EMAIL)


@pytest.fixture
def invited_editor(admin, client):
    body = {"name": "Ece Kaya", "email": "Ece@Example.com"}
    return client.post(f"{API}/editors", json=body).raise_for_status().json()


def test_every_route_refuses_an_anonymous_request(client):
    actual = collect_statuses(client, PRIVATE_ROUTES, headers={CSRF_HEADER: "test"})
    assert actual == dict.fromkeys(PRIVATE_ROUTES, 401)


def test_every_route_refuses_a_candidate_token(client, device):
    headers = {**device.headers, CSRF_HEADER: "test", "Cookie": f"{SESSION_COOKIE}={device.token}"}
    assert collect_statuses(client, PRIVATE_ROUTES, headers=headers) == dict.fromkeys(
        PRIVATE_ROUTES, 401
    )


def test_every_change_requires_the_csrf_header(admin, client):
    del client.headers[CSRF_HEADER]
    routes = [route for route in ROUTES if route[0] != "get"]
    assert collect_statuses(client, routes) == dict.fromkeys(routes, 403)


def test_editor_token_opens_no_candidate_route(admin, client):
    headers = {"Authorization": f"Bearer {client.cookies[SESSION_COOKIE]}"}
    assert client.post("/sync", json={"cursor": 0}, headers=headers).status_code == 401


def test_session_cookie_is_http_only_strict_and_secure_by_default(admin, settings):
    default = ApiSettings.model_fields["editor_cookie_secure"].default
    default_settings = settings.model_copy(update={"editor_cookie_secure": default})
    with TestClient(create_app(default_settings, create_fake_services())) as client:
        attributes = sign_in(client).headers["Set-Cookie"].split("; ")
    assert {"HttpOnly", "SameSite=strict", "Secure", "Path=/admin"} <= set(attributes)


def test_migrated_database_has_no_login(client):
    assert sign_in(client).status_code == 401


def test_wrong_password_and_unknown_address_get_the_same_response(admin, client):
    expected = {"detail": "E-posta adresi ya da parola hatalı.", "fieldErrors": []}
    assert sign_in(client, password="wrong").json() == expected
    assert sign_in(client, email="nobody@example.com").json() == expected


def test_repeated_sign_in_attempts_are_throttled(admin, client):
    for _ in range(10):
        sign_in(client, password="wrong")
    assert sign_in(client).status_code == 429


def test_sign_out_revokes_the_token(admin, client):
    headers = {"Cookie": f"{SESSION_COOKIE}={client.cookies[SESSION_COOKIE]}"}
    client.delete(f"{API}/session")
    assert client.get(f"{API}/session", headers=headers).status_code == 401


def test_expired_session_is_refused(admin, client, database):
    with database.begin() as session:
        session.execute(update(EditorSessionRow).values(expires_at=func.now()))
    assert client.get(f"{API}/session").status_code == 401


def test_invited_editor_sets_a_password_and_signs_in(client, invited_editor, read_token):
    set_password(client, read_token(INVITED_EMAIL)).raise_for_status()
    assert sign_in(client, INVITED_EMAIL, NEW_PASSWORD).json()["name"] == "Ece Kaya"


def test_address_cannot_be_invited_twice(client, invited_editor):
    response = client.post(f"{API}/editors", json={"name": "Ece", "email": INVITED_EMAIL})
    assert get_field_errors(response) == {"email": "Bu adresle kayıtlı bir editör zaten var."}


def test_password_link_works_once(client, reset_token):
    assert [set_password(client, reset_token).status_code for _ in range(2)] == [204, 422]


def test_expired_password_link_is_refused(client, database, reset_token):
    with database.begin() as session:
        session.execute(update(EditorRow).values(password_token_expires_at=func.now()))
    assert set_password(client, reset_token).status_code == 422


def test_password_reset_ends_existing_sessions(client, reset_token):
    set_password(client, reset_token)
    assert client.get(f"{API}/session").status_code == 401


def test_short_password_is_refused(client, reset_token):
    actual = get_field_errors(set_password(client, reset_token, "kısa"))
    assert actual == {"password": "En az 12 karakter olmalı."}


def test_reset_for_an_unknown_address_succeeds_without_mail(admin, client, settings, run_jobs):
    response = client.post(f"{API}/password-resets", json={"email": "nobody@example.com"})
    run_jobs()
    assert response.status_code == 204
    assert not settings.outbox_directory.exists()


def test_deactivated_editor_loses_session_and_sign_in(client, invited_editor, read_token):
    set_password(client, read_token(INVITED_EMAIL))
    token = sign_in(client, INVITED_EMAIL, NEW_PASSWORD).cookies[SESSION_COOKIE]
    sign_in(client)
    client.patch(f"{API}/editors/{invited_editor['id']}", json={"isActive": False})
    headers = {"Cookie": f"{SESSION_COOKIE}={token}"}
    assert client.get(f"{API}/session", headers=headers).status_code == 401
    assert sign_in(client, INVITED_EMAIL, NEW_PASSWORD).status_code == 401


def test_editor_cannot_deactivate_itself(admin, client):
    url = f"{API}/editors/{admin.get_json('/session')['id']}"
    assert client.patch(url, json={"isActive": False}).status_code == 422


def test_command_creates_an_editor_with_an_argon2_hash(database, database_url):
    CliRunner().invoke(
        cli,
        ["editors", "create", INVITED_EMAIL, "Ece Kaya"],
        input=f"{NEW_PASSWORD}\n{NEW_PASSWORD}\n",
        env={"DATABASE_URL": database_url},
        catch_exceptions=False,
    )
    with database.begin() as session:
        assert session.scalars(select(EditorRow.password_hash)).one().startswith("$argon2id$")


def test_smtp_mailer_delivers_the_link(admin, client, database, database_url):
    client.post(f"{API}/password-resets", json={"email": EDITOR_EMAIL}).raise_for_status()
    envelopes = []

    class Handler:
        async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook
            envelopes.append(envelope)
            return "250 OK"

    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    settings = ProductionWorkerSettings(
        _env_file=None,
        database_url=database_url,
        admin_url="https://example.com/admin",
        mail_from="Akılda <akilda@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_starttls=False,
    )
    controller = Controller(Handler(), hostname="127.0.0.1", port=port, ready_timeout=60)
    controller.start()
    try:
        send_due_links(database, SmtpMailer(settings), settings.admin_url)
    finally:
        controller.stop()
    message = message_from_bytes(envelopes[0].content, policy=policy.default)
    assert envelopes[0].rcpt_tos == [EDITOR_EMAIL]
    assert "https://example.com/admin/set-password#" in message.get_content()
