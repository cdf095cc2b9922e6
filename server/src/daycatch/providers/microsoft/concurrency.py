"""The limit on concurrent requests to one mailbox."""

from threading import BoundedSemaphore, Lock
from weakref import WeakValueDictionary

from daycatch.providers.errors import ProviderUnavailableError
from daycatch.providers.http import REQUEST_TIMEOUT_SECONDS

# Graph allows 4 per mailbox across all processes, and answers 429 beyond that.
MAX_CONCURRENT_REQUESTS = 3


class MailboxLimit:
    def __init__(self) -> None:
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_REQUESTS)

    def __enter__(self) -> None:
        if not self._semaphore.acquire(timeout=REQUEST_TIMEOUT_SECONDS):
            raise ProviderUnavailableError(
                f"mailbox semaphore was not released within {REQUEST_TIMEOUT_SECONDS} s"
            )

    def __exit__(self, *_exception_info: object) -> None:
        self._semaphore.release()


class MailboxLimits:
    """Keeps an account's limit only while an adapter uses it."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._limits: WeakValueDictionary[str, MailboxLimit] = WeakValueDictionary()

    def get_limit(self, account_id: str) -> MailboxLimit:
        with self._lock:
            return self._limits.setdefault(account_id, MailboxLimit())
