from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from akilda.accounts.google import GoogleTokenVerifier
from akilda.accounts.tokens import TokenClaims, decode_token
from akilda.dependencies import ClientAddressDep, RateLimiterDep, SettingsDep, inject_state


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    settings: SettingsDep,
) -> TokenClaims:
    return decode_token(credentials.credentials, settings.session_secret)


def limit_sign_in_rate(
    client_address: ClientAddressDep, limiter: RateLimiterDep, settings: SettingsDep
) -> None:
    limiter.count_request(settings.sign_in_rate_limit, "sign-in", client_address)


TokenClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]
GoogleTokenVerifierDep = Annotated[GoogleTokenVerifier, inject_state("google_token_verifier")]
