"""Creates and drops databases on the server of a `DATABASE_URL`."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from akilda.database import CONNECT_TIMEOUT_SECONDS, build_engine_url


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        build_engine_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        yield connection


def quote_database_name(database_url: str, connection: Connection) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


def create_database_if_missing(database_url: str) -> None:
    parameters = {"name": make_url(database_url).database}
    with connect_to_server(database_url) as connection:
        # The API and the worker start at the same time, and both call this function.
        connection.execute(text("SELECT pg_advisory_lock(hashtext(:name))"), parameters)
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, parameters):
            name = quote_database_name(database_url, connection)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = quote_database_name(database_url, connection)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database on the server of `database_url`."""
    url = make_url(database_url).set(database=f"akilda_temporary_{uuid4().hex}")
    temporary_url = url.render_as_string(hide_password=False)
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        drop_database(temporary_url)
