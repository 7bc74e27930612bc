from pathlib import Path
from typing import Annotated

import typer

from akilda.content.files.card_ids import assign_card_ids
from akilda.content.files.decks import find_deck_paths
from akilda.content.files.directory import load_directory
from akilda.content.files.errors import ErrorCollector, InvalidContentError, Location
from akilda.content.importer import import_content
from akilda.content.schemas import CardContent
from akilda.database import open_database
from akilda.paths import CONTENT_DIRECTORY
from akilda.settings import Settings

cli = typer.Typer(help="Check and import the content files.", no_args_is_help=True)

Files = Annotated[list[Path] | None, typer.Argument(exists=True, dir_okay=False, resolve_path=True)]
ContentDirectory = Annotated[Path, typer.Option(exists=True, file_okay=False, resolve_path=True)]


@cli.command("assign-ids")
def assign_ids(
    files: Files = None, content_directory: ContentDirectory = CONTENT_DIRECTORY
) -> None:
    """Give an id to each card that lacks one, in FILES or in every deck."""
    collector = ErrorCollector()
    assigned_count = 0
    for path in files or find_deck_paths(content_directory):
        with collector.capture_errors(Location(path)):
            assigned_count += assign_card_ids(path)
    typer.echo(f"Ids assigned: {assigned_count}")
    if collector.errors:
        raise InvalidContentError(collector.errors)


@cli.command("validate")
def validate_files(
    files: Files = None, content_directory: ContentDirectory = CONTENT_DIRECTORY
) -> None:
    """Report the errors in FILES, or in all content. Duplicates are sought in every deck."""
    loader = load_directory(content_directory)
    loaded_paths = {item.location.path for item in loader.records} | {
        error.location.path for error in loader.errors
    }
    selected_paths = set(files or loaded_paths)
    for path in selected_paths - loaded_paths:
        loader.add_error(Location(path), "", f"not a record file of {content_directory}")
    if errors := [error for error in loader.errors if error.location.path in selected_paths]:
        raise InvalidContentError(errors)
    cards = loader.get_records(CardContent)
    card_count = sum(location.path in selected_paths for location, _ in cards)
    typer.echo(f"Content is valid. Cards: {card_count}")


@cli.command("import")
def import_files(content_directory: ContentDirectory = CONTENT_DIRECTORY) -> None:
    """Validate all content, then store what changed."""
    settings = Settings()
    with open_database(settings) as database:
        typer.echo(import_content(database, content_directory, settings.media_directory))
