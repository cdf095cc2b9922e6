"""Provider failures, classified by what the caller should do. Messages hold no user content."""


class ProviderError(Exception):
    pass


class ProviderUnavailableError(ProviderError):
    """A transient failure. A write may or may not have been committed."""

    def __init__(self, message: str, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class GrantRevokedError(ProviderError):
    """The user must connect the account again."""


class CalendarAccessError(ProviderError):
    """One calendar is read-only or removed; the account is still valid."""


class MailboxMissingError(ProviderError):
    """The Microsoft account has no Exchange Online mailbox."""


class EventDeletedError(ProviderError):
    """The user deleted the event in their calendar."""


class RequestRejectedError(ProviderError):
    """The provider refused the request, and would refuse it again."""


class AuthorizationError(ProviderError):
    """The authorization code or the id_token is invalid."""


class ScopeMissingError(AuthorizationError):
    """The user did not grant calendar or offline access."""
