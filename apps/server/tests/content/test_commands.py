import re

from typer.testing import CliRunner

from akilda.content.commands import cli
from akilda.content.files.errors import InvalidContentError
from tests.support.content_files import build_deck

DECK_TEXT = """\
# Yorum: çğıöşü
cards:
  - front: Şu nedir?   # kalsın
    back: 'Bu'
  - id: existing
    front: O nedir?
  - { front: Ya bu }
"""


def run_command(files, *arguments):
    options = ["--content-directory", files.directory]
    return CliRunner().invoke(cli, [str(argument) for argument in (*arguments, *options)])


def test_assign_ids_inserts_only_the_missing_ids(files):
    files.contents["decks/mathematics/multiples.yaml"] = DECK_TEXT
    files.write_directory()

    run_command(files, "assign-ids")

    actual = files.deck_path.read_text(encoding="utf-8")
    assert re.subn(r"id: (?!existing)[a-z0-9]{8}(\n    |, )", "", actual) == (DECK_TEXT, 2)


def test_assign_ids_leaves_a_malformed_file_unchanged(files):
    files.contents["decks/mathematics/multiples.yaml"] = "cards: ["
    files.write_directory()

    result = run_command(files, "assign-ids")

    assert isinstance(result.exception, InvalidContentError)
    assert files.deck_path.read_text() == "cards: ["


def test_validate_ignores_errors_outside_the_named_files(files):
    files.contents["decks/mathematics/broken.yaml"] = "cards: ["
    files.write_directory()
    assert run_command(files, "validate", files.deck_path).output == "Content is valid. Cards: 40\n"


def test_validate_finds_duplicates_outside_the_named_files(files):
    files.contents["decks/mathematics/other.yaml"] = build_deck(first_number=39)
    files.write_directory()
    errors = run_command(files, "validate", files.deck_path).exception.errors
    assert [error.field_path for error in errors] == ["id", "front"]


def test_validate_rejects_a_file_that_the_import_would_not_read(files):
    files.contents["decks/stray.yaml"] = build_deck()
    result = run_command(files, "validate", files.write_directory() / "decks/stray.yaml")
    assert "not a record file" in str(result.exception)
