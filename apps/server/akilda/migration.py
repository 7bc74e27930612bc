from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from akilda.database import Database
from akilda.paths import SERVER_DIRECTORY


def create_alembic_config(connection: Connection) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"connection": connection}
    )


def upgrade_database(database: Database) -> None:
    with database.begin() as session:
        command.upgrade(create_alembic_config(session.connection()), "head")
