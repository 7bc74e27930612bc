from alembic import context
from sqlalchemy import Connection

import akilda.app  # noqa: F401 - registers every model in Base.metadata
from akilda.database import Base, create_database_engine
from akilda.settings import Settings


def is_own_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's broker creates for itself."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_own_object)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings()).connect() as new_connection:
        run_migrations(new_connection)
