from pydantic import SecretStr

from akilda.settings import ApiSettings


class DevSettings(ApiSettings):
    database_url: str = "postgresql://postgres@127.0.0.1:5432/akilda_dev"
    session_secret: SecretStr = SecretStr("development-only-session-secret-0123456789")
