import json
import sys

import pytest
from alembic import command
from fastapi.testclient import TestClient
from pydantic import ValidationError

from akilda import __main__ as production_main
from akilda.app import create_api, create_app
from akilda.database import open_database
from akilda.migration import create_alembic_config, upgrade_database
from akilda.paths import SERVER_DIRECTORY
from akilda.process import run_cli
from akilda.settings import ProductionSettings
from dev import __main__ as dev_main
from dev.app import create_dev_app, create_fake_services
from dev.databases import create_temporary_database

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://akilda@database/akilda",
    "SESSION_SECRET": "s" * 32,
    "GOOGLE_CLIENT_IDS": "android-client, ios-client",
}


@pytest.fixture
def production_environment(monkeypatch):
    monkeypatch.setitem(ProductionSettings.model_config, "env_file", None)
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def unreachable_database_url(tmp_path):
    """A URL whose socket directory is empty."""
    return f"postgresql:///akilda?host={tmp_path}"


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_unavailable_without_a_database(settings, unreachable_database_url):
    broken_settings = settings.model_copy(update={"database_url": unreachable_database_url})
    with TestClient(create_app(broken_settings, create_fake_services())) as client:
        assert client.get("/health").status_code == 503


def test_unreachable_database_gives_one_message(monkeypatch, unreachable_database_url):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)
    monkeypatch.setattr(sys, "argv", ["dev", "serve"])
    with pytest.raises(SystemExit, match=r"^Cannot reach PostgreSQL.*DATABASE_URL.*$"):
        run_cli(dev_main.cli)


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)
    monkeypatch.setattr(sys, "argv", ["akilda", "serve"])
    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        run_cli(production_main.cli)


@pytest.mark.usefixtures("production_environment")
def test_short_session_secret_is_rejected(monkeypatch):
    monkeypatch.setenv("SESSION_SECRET", "short")
    with pytest.raises(ValidationError, match="session_secret"):
        ProductionSettings()


@pytest.mark.usefixtures("production_environment")
def test_client_ids_are_comma_separated():
    assert ProductionSettings().google_client_ids == ["android-client", "ios-client"]


def test_migrations_downgrade_and_upgrade_to_the_models(settings):
    with (
        create_temporary_database(settings.database_url) as url,
        open_database(settings.model_copy(update={"database_url": url})) as database,
    ):
        upgrade_database(database)
        with database.begin() as session:
            config = create_alembic_config(session.connection())
            command.downgrade(config, "base")
            command.upgrade(config, "head")
            # Raises if the schema differs from the models.
            command.check(config)


def test_committed_openapi_document_is_current():
    assert json.loads((SERVER_DIRECTORY / "openapi.json").read_text()) == create_api().openapi()


def test_dev_app_allows_the_browser_preview():
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization",
    }
    assert TestClient(create_dev_app()).options("/sync", headers=headers).status_code == 200


def test_admin_without_a_build_is_not_found(monkeypatch, tmp_path):
    monkeypatch.setattr("akilda.admin.ADMIN_BUILD_DIRECTORY", tmp_path / "missing")
    assert TestClient(create_api()).get("/admin/").status_code == 404
