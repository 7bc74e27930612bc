from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt
from pydantic import SecretStr

from akilda.errors import UnauthorizedError

ALGORITHM = "HS256"
AUDIENCE = "akilda-app"


@dataclass(frozen=True)
class TokenClaims:
    """The sign-in that a token names. Only `lock_account` tells whether it is still active."""

    account_id: UUID
    auth_session_id: UUID


def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, expires_at: datetime, secret: SecretStr) -> str:
    payload = {
        "sub": str(claims.account_id),
        "sid": str(claims.auth_session_id),
        "aud": AUDIENCE,
        "exp": expires_at,
    }
    return jwt.encode(payload, load_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_key(secret),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid or expired") from error
    return TokenClaims(account_id=UUID(payload["sub"]), auth_session_id=UUID(payload["sid"]))
