from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import APIRouter, Response
from fastapi.responses import PlainTextResponse, RedirectResponse

from daycatch.auth.dependencies import BearerToken
from daycatch.auth.sessions import authenticate_token
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.oauth import service
from daycatch.oauth.schemas import OAuthStartRequest, OAuthStartResponse
from daycatch.providers.microsoft.consent import build_admin_consent_url, requires_admin_consent
from daycatch.providers.oauth import Purpose
from daycatch.providers.protocol import ProviderName

router = APIRouter(prefix="/oauth", tags=["oauth"])


@router.post("/start", openapi_extra={"security": [{}]})
def start_oauth(
    body: OAuthStartRequest, db: DbSession, runtime: AppRuntime, token: BearerToken
) -> OAuthStartResponse:
    """Needs a session only when `purpose` is `connect`."""
    is_connecting = body.purpose is Purpose.CONNECT
    user_id = authenticate_token(db, runtime.settings, token).user_id if is_connecting else None
    attempt = service.create_attempt(db, body, user_id)
    db.commit()

    redirect_uri = service.get_redirect_uri(runtime.settings, body.provider)
    authorization_url = runtime.providers.get_oauth_client(body.provider).build_authorization_url(
        purpose=body.purpose,
        redirect_uri=redirect_uri,
        state=attempt.state,
        nonce=attempt.nonce,
        code_challenge=body.code_challenge,
        login_hint=body.login_hint,
        account_kind=body.account_kind,
    )
    admin_consent_url = None
    if body.provider is ProviderName.MICROSOFT:
        admin_consent_url = build_admin_consent_url(runtime.settings.microsoft, redirect_uri)
    return OAuthStartResponse(
        authorization_url=authorization_url,
        state=attempt.state,
        admin_consent_url=admin_consent_url,
    )


@router.get("/{provider}/callback", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
def relay_oauth_callback(
    provider: ProviderName,
    db: DbSession,
    runtime: AppRuntime,
    state: str = "",
    code: str = "",
    error: str = "",
    error_description: str = "",
    admin_consent: str = "",
) -> Response:
    """Redirects to the app with `state`, and `code` or `error`.

    `error` is `access_denied`, `admin_consent_required` or `provider_error`. Nothing is linked
    here, since a forwarded authorization URL would then attach someone else's calendar.
    """
    if admin_consent and not error:
        return PlainTextResponse("Daycatch is approved. People can now connect their calendars.")
    if not service.is_attempt_open(db, provider, state):
        message = "This link has expired. Go back to Daycatch and try again."
        return PlainTextResponse(message, HTTPStatus.BAD_REQUEST)
    result = {"code": code} if code else {"error": _classify_error(error, error_description)}
    query = urlencode({"state": state, **result})
    return RedirectResponse(f"{runtime.settings.app_redirect_uri}?{query}", HTTPStatus.FOUND)


def _classify_error(error: str, error_description: str) -> str:
    if requires_admin_consent(error, error_description):
        return "admin_consent_required"
    return error if error == "access_denied" else "provider_error"
