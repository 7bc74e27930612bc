from functools import partial
from typing import Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token as google_id_token

from akilda.errors import UnauthorizedError, UnavailableError

CLOCK_SKEW_SECONDS = 30
CERTIFICATE_TIMEOUT_SECONDS = 5


class GoogleTokenVerifier(Protocol):
    def verify_id_token(self, id_token: str) -> str:
        """Return the token's subject, or raise `UnauthorizedError` or `UnavailableError`."""


class GoogleAuthTokenVerifier:
    """Checks signature, issuer, expiry and audience, with Google's certificates cached."""

    def __init__(self, client_ids: list[str]) -> None:
        self._client_ids = client_ids
        self._transport = Request(CacheControl(requests.Session()))

    def verify_id_token(self, id_token: str) -> str:
        try:
            claims = google_id_token.verify_oauth2_token(  # type: ignore[no-untyped-call]  # google-auth leaves it unannotated
                id_token,
                partial(self._transport, timeout=CERTIFICATE_TIMEOUT_SECONDS),
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise UnavailableError("Google's certificates could not be fetched") from error
        except (GoogleAuthError, ValueError) as error:
            raise UnauthorizedError("idToken is not a valid Google ID token") from error
        return str(claims["sub"])
