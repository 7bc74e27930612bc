from typing import Annotated

from fastapi import APIRouter, WebSocket

from akilda.dependencies import DatabaseDep, SettingsDep, inject_state
from akilda.events import service
from akilda.events.hub import EventHub

router = APIRouter()

EventHubDep = Annotated[EventHub, inject_state("event_hub")]


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, hub: EventHubDep, database: DatabaseDep, settings: SettingsDep
) -> None:
    """Tell a phone when to sync or to download content."""
    await service.serve_connection(websocket, hub, database, settings.session_secret)
