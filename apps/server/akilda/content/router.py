from fastapi import APIRouter

from akilda.content import service
from akilda.content.schemas import ContentPage
from akilda.dependencies import DatabaseDep
from akilda.schemas import Revision

router = APIRouter(tags=["content"])


@router.get("/content")
def get_content(database: DatabaseDep, since: Revision = 0) -> ContentPage:
    """Return one page of the content records that changed after version `since`."""
    return service.get_content_page(database, since)
