"""Each worker's one LISTEN connection, which wakes that worker's WebSockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from outlap_server.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from outlap_server.events.notifications import CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# TCP keepalives detect a database host that disappears without closing the connection.
KEEPALIVE_IDLE_SECONDS = 30
KEEPALIVE_INTERVAL_SECONDS = 5


class EventListener:
    def __init__(self, database_url: str) -> None:
        libpq_url = parse_database_url(database_url).set(drivername="postgresql")
        self.connection_url = libpq_url.render_as_string(hide_password=False)
        self.events_by_user: dict[UUID, set[asyncio.Event]] = {}

    def count_subscriptions(self, user_id: UUID) -> int:
        return len(self.events_by_user.get(user_id, ()))

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set whenever the user's data or logins may have changed."""
        event = asyncio.Event()
        events = self.events_by_user.setdefault(user_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self.events_by_user[user_id]

    async def listen(self) -> None:
        """Runs until it is cancelled, and reconnects whenever the connection is lost."""
        while True:
            try:
                await self.relay_notifications()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
            keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent before LISTEN are lost, so every subscriber checks once.
            for user_id in self.events_by_user:
                self.wake_subscribers(user_id)
            async for notification in connection.notifies():
                self.wake_subscribers(UUID(notification.payload))

    def wake_subscribers(self, user_id: UUID) -> None:
        for event in self.events_by_user.get(user_id, ()):
            event.set()
