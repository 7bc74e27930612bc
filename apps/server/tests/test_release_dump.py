"""A database of release 1.0.0 must stay readable after every later migration."""

from pathlib import Path

import psycopg
import pytest
from alembic import command
from sqlalchemy import select

from akilda.content.schemas import SCHEMA_BY_KIND
from akilda.database import Base, open_database
from akilda.imports.models import ImportJobRow
from akilda.migration import create_alembic_config, upgrade_database
from dev.api_client import download_content
from dev.databases import create_temporary_database
from dev.editors import sign_in_editor
from dev.settings import DevSettings
from tests.support.admin_client import API
from tests.support.sync_records import BUILDER_BY_LIST

DUMP_PATH = Path(__file__).parent / "fixtures" / "release-1.0.0.sql"


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        with psycopg.connect(url) as connection:
            connection.execute(DUMP_PATH.read_bytes())
        yield url


@pytest.fixture
def database(settings):
    with open_database(settings) as database:
        upgrade_database(database)
        yield database


def test_migrated_dump_matches_the_models(database):
    with database.begin() as session:
        # Raises if the schema differs from the models.
        command.check(create_alembic_config(session.connection()))


def test_every_table_has_readable_rows(database):
    with database.begin() as session:
        tables = Base.metadata.sorted_tables
        assert [table.name for table in tables if not session.execute(select(table)).all()] == []


def test_phone_downloads_every_kind_of_content(client):
    page = download_content(client)[0].json()
    assert [kind for kind in SCHEMA_BY_KIND if not page[kind]] == []


def test_candidate_restores_every_record(device):
    record_counts = {name: len(records) for name, records in device.download_records().items()}
    assert (record_counts, device.profile["level"]) == (dict.fromkeys(BUILDER_BY_LIST, 1), "P93")


def test_editor_reads_the_reports(client):
    sign_in_editor(client)
    assert client.get(f"{API}/reports").json()["totalCount"] == 1


def test_editor_reads_the_import(client, database):
    sign_in_editor(client)
    with database.begin() as session:
        job_id = session.scalar(select(ImportJobRow.id))
    assert client.get(f"{API}/imports/{job_id}").json()["preview"]["addedCount"] == 1
