from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parents[1]
CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "content"
