"""The development entry point."""

from typing import Annotated

import typer

from akilda.content.commands import ContentDirectory
from akilda.content.importer import import_content
from akilda.database import open_database
from akilda.migration import upgrade_database
from akilda.paths import CONTENT_DIRECTORY
from akilda.process import configure_logging, run_cli, run_uvicorn
from akilda.worker import create_worker_celery, run_worker
from dev.databases import create_database_if_missing, drop_database
from dev.editors import EDITOR_EMAIL, EDITOR_PASSWORD, create_editor_if_missing
from dev.fake_mailer import FakeMailer
from dev.settings import DevSettings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    content_directory: ContentDirectory = CONTENT_DIRECTORY,
) -> None:
    """Create and migrate the database, import the content, and serve with a fake sign-in."""
    settings = DevSettings()
    configure_logging(settings)
    if reset:
        drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    with open_database(settings) as database:
        upgrade_database(database)
        typer.echo(import_content(database, content_directory, settings.media_directory))
        create_editor_if_missing(database)
    typer.echo(f"Admin login: {EDITOR_EMAIL} / {EDITOR_PASSWORD}")
    run_uvicorn("dev.app:create_dev_app", host, port)


@cli.command("worker")
def start_worker() -> None:
    """Run background and periodic jobs."""
    settings = DevSettings()
    mailer = FakeMailer(settings.outbox_directory)
    create_database_if_missing(settings.database_url)
    with open_database(settings) as database:
        run_worker(create_worker_celery(settings, database, mailer), settings)


if __name__ == "__main__":
    run_cli(cli)
