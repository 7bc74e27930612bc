from fastapi import APIRouter, Depends

from akilda.accounts.dependencies import TokenClaimsDep
from akilda.dependencies import DatabaseDep, RateLimiterDep, SettingsDep
from akilda.errors import RateLimitError, UnauthorizedError, describe_errors
from akilda.sync import service
from akilda.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


def limit_sync_rate(claims: TokenClaimsDep, limiter: RateLimiterDep, settings: SettingsDep) -> None:
    limiter.count_request(settings.sync_rate_limit, "sync", str(claims.account_id))


@router.post(
    "/sync",
    dependencies=[Depends(limit_sync_rate)],
    responses=describe_errors(UnauthorizedError, RateLimitError),
)
def sync_account(body: SyncRequest, claims: TokenClaimsDep, database: DatabaseDep) -> SyncResponse:
    """Merge the uploaded records and return one page of those that changed after `cursor`."""
    return service.sync_account(database, claims, body)
