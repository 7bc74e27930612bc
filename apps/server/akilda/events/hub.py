"""Routes notifications from every server process to this process's WebSocket subscribers."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Literal
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic import ValidationError

from akilda.accounts.tokens import TokenClaims
from akilda.database import CONNECT_TIMEOUT_SECONDS
from akilda.notifications import CHANNEL, Notification

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

EventType = Literal["content", "sync", "revoked"]


class Subscriber:
    """The undelivered events of one connection. Equal events coalesce, which bounds the queue."""

    def __init__(self, claims: TokenClaims | None) -> None:
        self.account_id = claims.account_id if claims else None
        self.auth_session_id = claims.auth_session_id if claims else None
        self._queue: asyncio.Queue[EventType] = asyncio.Queue()
        self._queued_types: set[EventType] = set()

    def add_event(self, event_type: EventType) -> None:
        if event_type not in self._queued_types:
            self._queued_types.add(event_type)
            self._queue.put_nowait(event_type)

    async def wait_for_event(self) -> EventType:
        event_type = await self._queue.get()
        self._queued_types.remove(event_type)
        return event_type

    def handle_notification(self, notification: Notification) -> None:
        match notification.type:
            case "content":
                self.add_event("content")
            case "sync" if notification.auth_session_id != self.auth_session_id:
                self.add_event("sync")
            case "revoked" if notification.auth_session_id in (None, self.auth_session_id):
                self.add_event("revoked")
            case "reset":
                self.add_event("content")
                if self.account_id:
                    self.add_event("sync")


class EventHub:
    def __init__(self) -> None:
        self._subscribers_by_account: dict[UUID | None, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def subscribe(self, claims: TokenClaims | None) -> Iterator[Subscriber]:
        subscriber = Subscriber(claims)
        subscribers = self._subscribers_by_account[subscriber.account_id]
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers_by_account[subscriber.account_id]

    def dispatch_notification(self, notification: Notification) -> None:
        if notification.account_id:
            recipients = self._subscribers_by_account.get(notification.account_id, set())
        else:
            recipients = set().union(*self._subscribers_by_account.values())
        for subscriber in recipients:
            subscriber.handle_notification(notification)


async def connect_listener(database_url: str) -> psycopg.AsyncConnection:
    connection = await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=KEEPALIVE_IDLE_SECONDS,
    )
    await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
    return connection


async def forward_notifications(
    database_url: str, hub: EventHub, first_attempt_done: asyncio.Event
) -> None:
    while True:
        try:
            async with await connect_listener(database_url) as connection:
                # Notifications sent while this process was not listening are lost.
                hub.dispatch_notification(Notification(type="reset"))
                first_attempt_done.set()
                async for message in connection.notifies():
                    hub.dispatch_notification(Notification.model_validate_json(message.payload))
        except (psycopg.Error, ValidationError) as error:
            logger.warning("Restarting the listener of channel %s: %s", CHANNEL, error)
            first_attempt_done.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_event_hub(database_url: str) -> AsyncIterator[EventHub]:
    hub = EventHub()
    first_attempt_done = asyncio.Event()
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(forward_notifications(database_url, hub, first_attempt_done))
        await first_attempt_done.wait()
        yield hub
        listener.cancel()
