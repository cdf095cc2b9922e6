"""The server under test, with a clock and a task queue that the test controls."""

from datetime import UTC, datetime, timedelta

import httpx2

from daycatch.core.messages import Task, TaskName
from daycatch.worker import run_task

START_TIME = datetime(2027, 1, 11, 14, tzinfo=UTC)
REPUBLISH_TASKS = (
    TaskName.REPUBLISH_CAPTURES,
    TaskName.REPUBLISH_CREATED_EVENTS,
    TaskName.REPUBLISH_NOTIFICATIONS,
)


class FakeClock:
    def __init__(self):
        self.time = START_TIME

    def __call__(self):
        """Each reading is a microsecond later, so that timestamps keep their order."""
        self.time += timedelta.resolution
        return self.time


class TaskRecorder:
    """Keeps tasks with their due times, and passes live updates on to Redis."""

    def __init__(self, redis_bus, clock):
        self.scheduled_tasks = []
        self._redis_bus = redis_bus
        self._clock = clock

    def publish(self, message):
        if isinstance(message, Task):
            due_at = self._clock() + timedelta(seconds=message.delay_seconds)
            self.scheduled_tasks.append((due_at, message))
        else:
            self._redis_bus.publish(message)

    def pop_due_task(self):
        for index, (due_at, task) in enumerate(self.scheduled_tasks):
            if due_at <= self._clock():
                del self.scheduled_tasks[index]
                return task
        return None


class InProcessServer:
    def __init__(self, runtime, client, fake):
        self.runtime = runtime
        self.client = client
        self.fake = fake
        self.fakes_client = httpx2.Client(base_url=fake.base_url, trust_env=False)

    def reset_clock_and_tasks(self):
        self.runtime.clock.time = START_TIME
        self.drop_tasks()

    def drop_tasks(self):
        """Lose every queued message, as a Redis restart does."""
        self.runtime.message_bus.scheduled_tasks.clear()

    def advance_clock(self, **duration):
        self.runtime.clock.time += timedelta(**duration)

    def run_due_tasks(self):
        while task := self.runtime.message_bus.pop_due_task():
            run_task(self.runtime, task.name, *task.arguments)

    def run_tasks_for(self, *, seconds):
        self.run_due_tasks()
        for _ in range(seconds):
            self.advance_clock(seconds=1)
            self.run_due_tasks()

    def run_periodic_task(self, name):
        run_task(self.runtime, name)
        self.run_due_tasks()

    def republish_overdue_work(self):
        for name in REPUBLISH_TASKS:
            self.run_periodic_task(name)
