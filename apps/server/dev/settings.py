from pathlib import Path

from pydantic import SecretStr

from akilda.paths import SERVER_DIRECTORY
from akilda.settings import ApiSettings, LogLevel, WorkerSettings


class DevSettings(ApiSettings, WorkerSettings):
    database_url: str = "postgresql://postgres@127.0.0.1:5432/akilda_dev"
    session_secret: SecretStr = SecretStr("development-only-session-secret-0123456789")
    # Keeps Expo's QR code on the screen.
    log_level: LogLevel = "WARNING"
    editor_cookie_secure: bool = False
    admin_url: str = "http://127.0.0.1:5173/admin"
    outbox_directory: Path = SERVER_DIRECTORY / "var" / "outbox"
