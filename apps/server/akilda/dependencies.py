"""FastAPI dependencies for the objects that `create_app` puts in the lifespan state."""

from typing import Annotated, Any

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection

from akilda.database import Database
from akilda.rate_limiting import RateLimiter
from akilda.settings import ApiSettings


def inject_state(name: str) -> Any:
    async def get_state_value(connection: HTTPConnection) -> Any:
        return getattr(connection.state, name)

    return Depends(get_state_value)


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


ClientAddressDep = Annotated[str, Depends(get_client_address)]
SettingsDep = Annotated[ApiSettings, inject_state("settings")]
DatabaseDep = Annotated[Database, inject_state("database")]
RateLimiterDep = Annotated[RateLimiter, inject_state("rate_limiter")]
CeleryDep = Annotated[Celery, inject_state("celery")]
