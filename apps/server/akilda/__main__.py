import sys

import typer

from akilda.content import commands as content_commands
from akilda.content.files.errors import InvalidContentError

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(content_commands.app, name="content")

if __name__ == "__main__":
    try:
        app()
    except InvalidContentError as error:
        sys.exit(str(error))
