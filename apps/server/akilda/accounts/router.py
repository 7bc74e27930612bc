from http import HTTPStatus

from fastapi import APIRouter, Depends

from akilda.accounts import service
from akilda.accounts.dependencies import GoogleTokenVerifierDep, TokenClaimsDep, limit_sign_in_rate
from akilda.accounts.schemas import RefreshResponse, SignInRequest, SignInResponse
from akilda.dependencies import CeleryDep, DatabaseDep, SettingsDep
from akilda.errors import RateLimitError, UnauthorizedError, UnavailableError, describe_errors

router = APIRouter(tags=["accounts"], responses=describe_errors(UnauthorizedError))


@router.post(
    "/auth/google",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=describe_errors(RateLimitError, UnavailableError),
)
def sign_in(
    body: SignInRequest,
    database: DatabaseDep,
    verifier: GoogleTokenVerifierDep,
    settings: SettingsDep,
) -> SignInResponse:
    """Exchange a Google ID token for a session token. The first sign-in creates the account."""
    return service.sign_in(database, verifier, body.id_token, settings.session_secret)


@router.post("/auth/refresh")
def refresh_token(
    claims: TokenClaimsDep, database: DatabaseDep, settings: SettingsDep
) -> RefreshResponse:
    """Issue a token of the same sign-in with a full lifetime."""
    return service.refresh_token(database, claims, settings.session_secret)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
def sign_out(claims: TokenClaimsDep, database: DatabaseDep) -> None:
    """Revoke every token of this sign-in. Other devices stay signed in."""
    service.sign_out(database, claims)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(claims: TokenClaimsDep, database: DatabaseDep, celery: CeleryDep) -> None:
    """Revoke every token of the account and schedule the purge of its records."""
    service.delete_account(database, celery, claims)
