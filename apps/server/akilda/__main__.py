import json

import typer

from akilda import server_state
from akilda.admin import create_admin_api
from akilda.app import create_api
from akilda.content import commands as content_commands
from akilda.database import open_database
from akilda.editors import commands as editor_commands
from akilda.editors.mail import SmtpMailer
from akilda.migration import upgrade_database
from akilda.process import configure_logging, run_cli, run_uvicorn
from akilda.settings import ProductionSettings, ProductionWorkerSettings, Settings
from akilda.worker import create_worker_celery, run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(content_commands.cli, name="content")
cli.add_typer(editor_commands.cli, name="editors")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API."""
    # Invalid settings stop the command here, before uvicorn starts its worker processes.
    configure_logging(ProductionSettings())
    run_uvicorn("akilda.production:create_production_app", host, port, workers)


@cli.command("worker")
def start_worker() -> None:
    """Run background and periodic jobs."""
    settings = ProductionWorkerSettings()
    with open_database(settings) as database:
        run_worker(create_worker_celery(settings, database, SmtpMailer(settings)), settings)


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending schema migrations."""
    settings = Settings()
    configure_logging(settings)
    with open_database(settings) as database:
        upgrade_database(database)


@cli.command("renew-epoch")
def renew_epoch() -> None:
    """Make every phone download and upload everything again. Run after restoring a backup."""
    with open_database(Settings()) as database:
        typer.echo(f"Epoch: {server_state.renew_epoch(database)}")


@cli.command("openapi")
def print_openapi(admin: bool = False) -> None:
    """Print the OpenAPI document of the app's API, or of the admin's."""
    api = create_admin_api() if admin else create_api()
    typer.echo(json.dumps(api.openapi(), indent=2))


if __name__ == "__main__":
    run_cli(cli)
