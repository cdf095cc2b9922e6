"""The PKCE flow that the server relays between the app and a provider."""

import secrets
from datetime import timedelta
from http import HTTPStatus

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from daycatch.core.database import UnitOfWork
from daycatch.core.errors import DaycatchError, ServiceUnavailableError
from daycatch.oauth.models import OAuthAttempt
from daycatch.oauth.schemas import OAuthResult, OAuthStartRequest
from daycatch.providers.errors import AuthorizationError, ProviderError, ScopeMissingError
from daycatch.providers.oauth import Grant, Purpose
from daycatch.providers.protocol import ProviderName
from daycatch.runtime import Runtime
from daycatch.settings import Settings

ATTEMPT_LIFETIME = timedelta(minutes=10)


class OAuthFailedError(DaycatchError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "oauth_failed"
    user_message = "That didn’t go through. Try again."


class CalendarScopeError(OAuthFailedError):
    code = "scope_missing"
    user_message = "Daycatch needs to see and add events. Try again and allow every permission."


class ProviderDownError(ServiceUnavailableError):
    code = "provider_unavailable"

    def __init__(self, provider: ProviderName, cause: ProviderError) -> None:
        super().__init__(f"provider={provider} failed: {cause}")
        self.user_message = f"{provider.title()} didn’t respond. Try again in a moment."


def get_redirect_uri(settings: Settings, provider: ProviderName) -> str:
    return f"{settings.public_url}/oauth/{provider}/callback"


def create_attempt(db: UnitOfWork, request: OAuthStartRequest, user_id: str | None) -> OAuthAttempt:
    attempt = OAuthAttempt(
        state=secrets.token_urlsafe(),
        provider=request.provider,
        purpose=request.purpose,
        nonce=secrets.token_urlsafe(),
        code_challenge=request.code_challenge,
        user_id=user_id,
        expires_at=db.now + ATTEMPT_LIFETIME,
    )
    db.add(attempt)
    return attempt


def is_attempt_open(db: UnitOfWork, provider: ProviderName, state: str) -> bool:
    attempt = db.get(OAuthAttempt, state)
    return attempt is not None and attempt.provider is provider and attempt.expires_at > db.now


def redeem_authorization(
    runtime: Runtime, db: UnitOfWork, result: OAuthResult, *, purpose: Purpose, user_id: str | None
) -> tuple[ProviderName, Grant]:
    """Commits the use of `result.state` before it calls the provider."""
    attempt = _consume_attempt(db, result, purpose, user_id)
    db.commit()
    try:
        grant = runtime.providers.get_oauth_client(attempt.provider).redeem_code(
            purpose=purpose,
            code=result.code,
            code_verifier=result.code_verifier,
            redirect_uri=get_redirect_uri(runtime.settings, attempt.provider),
            nonce=attempt.nonce,
        )
    except ScopeMissingError as error:
        raise CalendarScopeError(str(error)) from error
    except AuthorizationError as error:
        raise OAuthFailedError(str(error)) from error
    except ProviderError as error:
        raise ProviderDownError(attempt.provider, error) from error
    return attempt.provider, grant


def _consume_attempt(
    db: UnitOfWork, result: OAuthResult, purpose: Purpose, user_id: str | None
) -> OAuthAttempt:
    attempt = db.get(OAuthAttempt, result.state, with_for_update=True)
    if attempt is None or attempt.expires_at <= db.now:
        raise OAuthFailedError("state is unknown, used or expired")
    if attempt.purpose is not purpose or attempt.user_id != user_id:
        raise OAuthFailedError(f"state was not issued for purpose={purpose}, user_id={user_id}")
    code_challenge = create_s256_code_challenge(result.code_verifier)
    if not secrets.compare_digest(code_challenge, attempt.code_challenge):
        raise OAuthFailedError("code_verifier does not match code_challenge")
    db.delete(attempt)
    return attempt
