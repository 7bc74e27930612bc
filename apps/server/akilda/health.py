from typing import Literal

from fastapi import APIRouter

from akilda.dependencies import DatabaseDep
from akilda.errors import UnavailableError, describe_errors
from akilda.schemas import ApiModel
from akilda.server_state import get_server_state

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors(UnavailableError))
def get_health(database: DatabaseDep) -> Health:
    with database.begin() as session:
        get_server_state(session)
    return Health()
