"""Process setup that the production and development entry points share."""

import gc
import logging
import sys

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from akilda.content.files.errors import InvalidContentError
from akilda.settings import Settings

MAX_WEBSOCKET_MESSAGE_SIZE = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10


def configure_logging(settings: Settings) -> None:
    logging.basicConfig(
        level=settings.log_level, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )


def prepare_api_process(settings: Settings) -> None:
    configure_logging(settings)
    # A page of records triggers full garbage collections, which need not scan imported modules.
    gc.freeze()


def run_uvicorn(app_factory: str, host: str, port: int, worker_count: int = 1) -> None:
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def run_cli(cli: typer.Typer) -> None:
    """Run `cli`, and report an error that the operator can fix without a traceback."""
    try:
        cli()
    except InvalidContentError as error:
        sys.exit(str(error))
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL. Start it or correct DATABASE_URL. ({reason})")
    except ValidationError as error:
        if not error.title.endswith("Settings"):
            raise
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid settings:", *lines]))
