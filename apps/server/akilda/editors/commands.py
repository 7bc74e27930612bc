import sys
from typing import Annotated

import typer
from pydantic import ValidationError

from akilda.database import open_database
from akilda.editor_errors import InvalidFieldsError
from akilda.editors import service
from akilda.editors.schemas import NewEditor
from akilda.settings import Settings

cli = typer.Typer(help="Manage the editors of the admin.", no_args_is_help=True)

PasswordPrompt = Annotated[
    str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True, hidden=True)
]


@cli.command("create")
def create_editor(email: str, name: str, password: PasswordPrompt) -> None:
    """Create an editor, who can then invite the others. Prompts for the password."""
    try:
        new_editor = NewEditor(email=email, name=name, password=password)
    except ValidationError as error:
        sys.exit("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    with open_database(Settings()) as database:
        try:
            editor = service.create_editor(database, new_editor)
        except InvalidFieldsError:
            sys.exit(f"An editor with email {new_editor.email} already exists")
    typer.echo(f"Editor created: {editor.email}")
