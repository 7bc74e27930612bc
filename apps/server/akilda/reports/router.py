from http import HTTPStatus

from fastapi import APIRouter, Depends

from akilda.dependencies import ClientAddressDep, DatabaseDep, RateLimiterDep, SettingsDep
from akilda.errors import NotFoundError, RateLimitError, describe_errors
from akilda.reports import service
from akilda.reports.schemas import CardReport

router = APIRouter(tags=["reports"])


def limit_report_rate(
    client_address: ClientAddressDep, limiter: RateLimiterDep, settings: SettingsDep
) -> None:
    limiter.count_request(settings.card_report_rate_limit, "card-report", client_address)


@router.post(
    "/card-reports",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(limit_report_rate)],
    responses=describe_errors(NotFoundError, RateLimitError),
)
def report_card(body: CardReport, database: DatabaseDep) -> None:
    """Report a mistake in a card, without signing in."""
    service.save_report(database, body)
