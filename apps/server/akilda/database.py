from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any

import pydantic_core
from sqlalchemy import (
    URL,
    DateTime,
    Double,
    Engine,
    MetaData,
    Text,
    bindparam,
    column,
    create_engine,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from akilda.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5

# A service opens its own transaction with `database.begin()`. It therefore commits before the
# response is sent, and no request holds a connection while it waits for a worker thread.
Database = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {str: Text, float: Double, datetime: DateTime(timezone=True)}


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> Engine:
    return create_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        json_serializer=pydantic_core.to_json,
        json_deserializer=pydantic_core.from_json,
    )


@contextmanager
def open_database(settings: Settings) -> Iterator[Database]:
    engine = create_database_engine(settings)
    try:
        yield sessionmaker(engine, expire_on_commit=False)
    finally:
        engine.dispose()


def build_bulk_insert(model: type[Base]) -> Insert:
    """Build an INSERT whose `rows` parameter is a list of dicts keyed by column name.

    The rows travel as one JSON value, so the statement is the same for any row count.
    """
    table = Base.metadata.tables[model.__tablename__]
    columns: list[Any] = [column(item.name, item.type) for item in table.c if not item.computed]
    rows = func.jsonb_to_recordset(bindparam("rows", type_=JSONB)).table_valued(*columns)
    return insert(table).from_select(rows.c.keys(), select(rows.render_derived(with_types=True)))
