import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, update

from akilda.accounts.models import AccountRow
from akilda.app import create_app
from akilda.content.importer import import_content
from akilda.content.models import ContentRow
from akilda.database import open_database
from akilda.editors.models import EditorRow
from akilda.imports.models import ImportJobRow
from akilda.migration import upgrade_database
from akilda.reports.models import CardReportRow
from akilda.server_state import ServerStateRow
from dev.api_client import Device
from dev.app import create_fake_services
from dev.databases import create_temporary_database
from dev.settings import DevSettings
from tests.support.content_files import ContentFiles


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        with open_database(DevSettings(database_url=url)) as database:
            upgrade_database(database)
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        _env_file=None,
        database_url=database_url,
        celery_broker_url=None,
        media_directory=tmp_path / "served-media",
    )


@pytest.fixture
def database(settings):
    with open_database(settings) as database:
        with database.begin() as session:
            for model in (AccountRow, CardReportRow, EditorRow, ImportJobRow):
                session.execute(delete(model))
            session.execute(delete(ContentRow))
            session.execute(update(ServerStateRow).values(content_revision=0))
        yield database


@pytest.fixture
def client(settings, database):
    with TestClient(create_app(settings, create_fake_services())) as client:
        yield client


@pytest.fixture
def device(client):
    return Device(client, "ayse")


@pytest.fixture
def second_device(client):
    return Device(client, "ayse")


@pytest.fixture
def other_user_device(client):
    return Device(client, "mehmet")


@pytest.fixture
def files(tmp_path):
    return ContentFiles(tmp_path / "content")


@pytest.fixture
def import_files(database, files, settings):
    return lambda: import_content(database, files.write_directory(), settings.media_directory)
