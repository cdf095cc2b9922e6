"""The database engine, and a session that publishes messages only after it commits."""

from collections.abc import Callable
from datetime import datetime

from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session

from daycatch.core.messages import LiveUpdate, MessageBus, Task, TaskName, Topic

Clock = Callable[[], datetime]

POOL_SIZE = 10
MAX_POOL_OVERFLOW = 40

# PyMySQL's own DATETIME decoder is a regular expression, and a large part of reading a row.
_CONVERSIONS = conversions | {FIELD_TYPE.DATETIME: datetime.fromisoformat}


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="mysql+pymysql")
    return create_engine(
        url.update_query_dict({"charset": "utf8mb4"}),
        isolation_level="READ COMMITTED",
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=MAX_POOL_OVERFLOW,
        hide_parameters=True,
        connect_args={"conv": _CONVERSIONS},
    )


class UnitOfWork(Session):
    def __init__(self, engine: Engine, message_bus: MessageBus, clock: Clock) -> None:
        super().__init__(engine, expire_on_commit=False)
        self._message_bus = message_bus
        self._clock = clock
        self._pending_messages: list[Task | LiveUpdate] = []

    @property
    def now(self) -> datetime:
        return self._clock()

    def enqueue_task(self, name: TaskName, *arguments: str, delay_seconds: float = 0) -> None:
        self._pending_messages.append(Task(name, arguments, delay_seconds))

    def publish_update(self, user_id: str, topic: Topic, capture_id: str | None = None) -> None:
        self._pending_messages.append(LiveUpdate(user_id, topic, capture_id))

    def commit(self) -> None:
        super().commit()
        messages, self._pending_messages = self._pending_messages, []
        for message in dict.fromkeys(messages):
            self._message_bus.publish(message)

    def rollback(self) -> None:
        super().rollback()
        self._pending_messages = []
