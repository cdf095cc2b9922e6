"""Hands the live updates on the Redis channel to this process's WebSocket connections."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager

import structlog
from redis import RedisError
from redis.asyncio import Redis

from daycatch.core.messages import LiveUpdate, Topic

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 30


class LiveUpdateHub:
    def __init__(self, redis_url: str, channel: str) -> None:
        self._redis_url = redis_url
        self._channel = channel
        self._queues_by_user_id: dict[str, set[asyncio.Queue[LiveUpdate]]] = {}

    @contextmanager
    def subscribe(self, user_id: str) -> Iterator[asyncio.Queue[LiveUpdate]]:
        queue: asyncio.Queue[LiveUpdate] = asyncio.Queue()
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def relay_updates(self) -> None:
        """Run until cancelled."""
        while True:
            try:
                await self._read_channel()
            except (RedisError, OSError):
                logger.warning("live_channel_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        redis = Redis.from_url(self._redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS)
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "subscribe":
                    self._dispatch_every_topic()
                elif message and message["type"] == "message":
                    self._dispatch_update(LiveUpdate(**json.loads(message["data"])))

    def _dispatch_every_topic(self) -> None:
        """Make up for the updates that were published while the channel was disconnected."""
        for user_id in self._queues_by_user_id:
            for topic in Topic:
                self._dispatch_update(LiveUpdate(user_id, topic))

    def _dispatch_update(self, update: LiveUpdate) -> None:
        for queue in self._queues_by_user_id.get(update.user_id, ()):
            queue.put_nowait(update)
