"""The OAuth endpoints that the server calls: token, keys and Google's revocation."""

from base64 import urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from hashlib import sha256

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, Response

from provider_fake.oauth import tokens
from provider_fake.oauth.authorization import Authorization, Authorizations
from provider_fake.oauth.id_tokens import IdTokenIssuer
from provider_fake.schemas import Provider, RecordedRequest
from provider_fake.settings import CLIENT_IDS, CLIENT_SECRET
from provider_fake.store import Account, Store
from provider_fake.traffic import ApiError, Traffic

ECHOED_SCOPES: dict[Provider, dict[str, str]] = {
    "google": {
        "email": "https://www.googleapis.com/auth/userinfo.email",
        "profile": "https://www.googleapis.com/auth/userinfo.profile",
    },
    "microsoft": {
        tokens.GRAPH_CALENDAR_SCOPE: "https://graph.microsoft.com/calendars.readwrite",
        "offline_access": "",
    },
}


def build_error(status: int, error: str | None) -> ApiError:
    body = {"error": error or "temporarily_unavailable", "error_description": "Request refused."}
    return ApiError(JSONResponse(body, status))


@dataclass(frozen=True)
class TokenRoutes:
    provider: Provider
    store: Store
    traffic: Traffic
    authorizations: Authorizations
    id_token_issuer: IdTokenIssuer

    def add_routes(self, app: FastAPI) -> None:
        app.add_route(f"/{self.provider}/token", self._serve_token_request, methods=["POST"])
        app.add_route(f"/{self.provider}/keys", self._serve_key_set)
        if self.provider == "google":
            app.add_route("/google/revoke", self._serve_token_request, methods=["POST"])

    async def _serve_key_set(self, _request: Request) -> Response:
        return JSONResponse(self.id_token_issuer.build_key_set(self.provider))

    async def _serve_token_request(self, request: Request) -> Response:
        form = {name: str(value) for name, value in (await request.form()).items()}
        encoded_token = form.get("refresh_token") or form.get("token", "")
        token = tokens.read_token(self.store, self.provider, encoded_token, "refresh")
        credential = token or self.authorizations.find_authorization(form.get("code", ""))

        def handle_request() -> Response:
            if request.url.path.endswith("/revoke"):
                return self._revoke_grant(token)
            client_credentials = (form.get("client_id"), form.get("client_secret"))
            if client_credentials != (CLIENT_IDS[self.provider], CLIENT_SECRET):
                raise build_error(401, "invalid_client")
            if form.get("grant_type") == "authorization_code":
                return self._redeem_code(form)
            if form.get("grant_type") == "refresh_token":
                return self._refresh_tokens(token)
            raise build_error(400, "unsupported_grant_type")

        record = RecordedRequest(
            provider=self.provider,
            target="token",
            account_id=credential.account.id if credential else None,
            method=request.method,
            path=request.url.path,
            query={},
            body=form,
        )
        return await self.traffic.serve_request(record, handle_request, build_error)

    def _redeem_code(self, form: dict[str, str]) -> Response:
        authorization = self.authorizations.consume_code(form.get("code", ""))
        if (
            authorization is None
            or authorization.request.provider != self.provider
            or authorization.request.redirect_uri != form.get("redirect_uri")
            or authorization.request.code_challenge != _hash_verifier(form.get("code_verifier", ""))
        ):
            raise build_error(400, "invalid_grant")
        account, scopes = authorization.account, authorization.scopes
        body = self._build_token_body(account, scopes)
        if "openid" in scopes:
            claims = {"nonce": authorization.request.nonce, **authorization.claim_overrides}
            body["id_token"] = self.id_token_issuer.issue_token(account, scopes, claims)
        if _grants_refresh_token(authorization):
            account.has_offline_grant = True
            body["refresh_token"] = tokens.issue_token(account, scopes, "refresh")
        return JSONResponse(body)

    def _refresh_tokens(self, token: tokens.Token | None) -> Response:
        if token is None or not token.is_valid:
            raise build_error(400, token.account.revocation_error if token else "invalid_grant")
        body = self._build_token_body(token.account, token.scopes)
        if self.provider == "microsoft":
            body["refresh_token"] = tokens.issue_token(token.account, token.scopes, "refresh")
        return JSONResponse(body)

    def _revoke_grant(self, token: tokens.Token | None) -> Response:
        if token is None or not token.is_valid:
            raise build_error(400, "invalid_token")
        token.account.revoke_grant()
        return JSONResponse({})

    def _build_token_body(self, account: Account, scopes: Sequence[str]) -> dict[str, object]:
        body: dict[str, object] = {
            "token_type": "Bearer",
            "access_token": tokens.issue_token(account, scopes, "access"),
            "expires_in": tokens.ACCESS_TOKEN_SECONDS,
        }
        # Microsoft may omit `scope` when it granted the request; personal accounts do so here.
        omits_scope = account.profile.kind == "personal" and tokens.GRAPH_CALENDAR_SCOPE in scopes
        if not omits_scope:
            echoed_scopes = (ECHOED_SCOPES[self.provider].get(scope, scope) for scope in scopes)
            body["scope"] = " ".join(filter(None, echoed_scopes))
        return body


def _grants_refresh_token(authorization: Authorization) -> bool:
    request = authorization.request
    if request.provider == "microsoft":
        return "offline_access" in authorization.scopes
    is_first_consent = not authorization.account.has_offline_grant
    shows_consent = is_first_consent or "consent" in request.prompt.split()
    return request.access_type == "offline" and shows_consent


def _hash_verifier(code_verifier: str) -> str:
    return urlsafe_b64encode(sha256(code_verifier.encode()).digest()).decode().rstrip("=")
