import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import SecretStr, ValidationError

from akilda.accounts.service import check_auth_session
from akilda.accounts.tokens import TokenClaims, decode_token
from akilda.database import Database
from akilda.errors import UnauthorizedError
from akilda.events.hub import EventHub, Subscriber
from akilda.events.schemas import Handshake

HANDSHAKE_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


async def serve_connection(
    websocket: WebSocket, hub: EventHub, database: Database, secret: SecretStr
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = await receive_claims(websocket, secret)
            # Subscribing first means that a revocation during the check is not missed.
            with hub.subscribe(claims) as subscriber:
                if claims:
                    await run_in_threadpool(check_auth_session, database, claims)
                await websocket.send_json({"type": "ready"})
                await send_events_until_disconnect(websocket, subscriber)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "Expected a handshake message")
        except UnauthorizedError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, str(error))


async def receive_claims(websocket: WebSocket, secret: SecretStr) -> TokenClaims | None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    token = Handshake.model_validate_json(message.get("text") or "").token
    return decode_token(token, secret) if token else None


async def send_events_until_disconnect(websocket: WebSocket, subscriber: Subscriber) -> None:
    tasks = [
        asyncio.create_task(send_events(websocket, subscriber)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        done_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*done_tasks)
    finally:
        for task in tasks:
            task.cancel()


async def send_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    while (event_type := await subscriber.wait_for_event()) != "revoked":
        await websocket.send_json({"type": event_type})
    raise UnauthorizedError("The session token is revoked")


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
