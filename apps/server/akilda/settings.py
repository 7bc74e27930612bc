"""Settings from the environment, or from `.env` in the repository root."""

from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from akilda.paths import ENV_FILE, SERVER_DIRECTORY


def split_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def check_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]
LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]
RateLimit = Annotated[str, AfterValidator(check_rate_limit)]


class Settings(BaseSettings):
    """What every process and command needs."""

    model_config = SettingsConfigDict(
        env_file=ENV_FILE,
        env_file_encoding="utf-8",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    celery_broker_url: str | None = Field(default=None, repr=False)
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    log_level: LogLevel = "INFO"


class ApiSettings(Settings):
    session_secret: SecretStr = Field(min_length=32)
    sign_in_rate_limit: RateLimit = "60/minute"
    sync_rate_limit: RateLimit = "300/minute"
    editor_sign_in_rate_limit: RateLimit = "10/10minutes"
    card_report_rate_limit: RateLimit = "30/hour"
    editor_cookie_secure: bool = True
    rate_limit_storage_url: str = Field(default="memory://", repr=False)


class WorkerSettings(Settings):
    admin_url: str = Field(pattern=r"^https?://")


class ProductionWorkerSettings(WorkerSettings):
    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")


class ProductionSettings(ApiSettings):
    google_client_ids: CommaSeparated = Field(min_length=1)
