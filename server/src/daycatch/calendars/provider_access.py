"""Opens an account's provider, and runs several provider reads at once."""

from collections.abc import Callable, Sequence
from concurrent.futures import Future, ThreadPoolExecutor, wait
from typing import TypeVar

from daycatch.calendars.models import CalendarAccount
from daycatch.calendars.tokens import StoredTokenSource
from daycatch.providers.errors import ProviderError, ProviderUnavailableError
from daycatch.providers.protocol import CalendarProvider, ProviderName
from daycatch.runtime import Runtime

# Below the 10 seconds after which the app gives up on a request.
READ_TIMEOUT_SECONDS = 7
MAX_CONCURRENT_READS = 32

Result = TypeVar("Result")


def open_provider(runtime: Runtime, account: CalendarAccount) -> CalendarProvider:
    return runtime.providers.create_calendar_provider(
        ProviderName(account.provider),
        account_id=account.id,
        tokens=StoredTokenSource(runtime, account),
    )


def run_reads(reads: Sequence[Callable[[], Result]]) -> list[Result | ProviderError]:
    """Return each read's result or error, in order. A read must not use a database session."""
    executor = ThreadPoolExecutor(MAX_CONCURRENT_READS)
    futures = [executor.submit(read) for read in reads]
    completed, _ = wait(futures, READ_TIMEOUT_SECONDS)
    executor.shutdown(wait=False, cancel_futures=True)
    timeout_error = ProviderUnavailableError(f"no response in {READ_TIMEOUT_SECONDS} s")
    return [_get_result(future) if future in completed else timeout_error for future in futures]


def _get_result(future: Future[Result]) -> Result | ProviderError:
    try:
        return future.result()
    except ProviderError as error:
        return error
