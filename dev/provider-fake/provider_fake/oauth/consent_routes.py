"""The OAuth pages that a browser opens: consent, admin consent and the relay to the app."""

from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form, Request
from fastapi.responses import PlainTextResponse, RedirectResponse, Response
from pydantic import ValidationError

from provider_fake.oauth.authorization import (
    DECLINED_DESCRIPTION,
    AuthorizationRequest,
    Authorizations,
    build_denial_url,
)
from provider_fake.pages import TEMPLATES
from provider_fake.schemas import Provider
from provider_fake.store import Store


def create_consent_router(store: Store, authorizations: Authorizations) -> APIRouter:
    router = APIRouter()

    def render_consent_page(
        request: Request, authorization: AuthorizationRequest, unknown_email: str | None = None
    ) -> Response:
        logins = [
            login for login in store.list_logins() if login.provider == authorization.provider
        ]
        context = {
            "authorization": authorization,
            "logins": sorted(logins, key=lambda login: login.email != authorization.login_hint),
            "cancel_url": build_denial_url(authorization, DECLINED_DESCRIPTION),
            "unknown_email": unknown_email,
        }
        return TEMPLATES.TemplateResponse(request, "consent.html.jinja", context)

    @router.get("/{provider}/authorize")
    async def show_consent_page(provider: Provider, request: Request) -> Response:
        try:
            authorization = AuthorizationRequest.from_query(provider, request.query_params)
        except ValidationError as error:
            return PlainTextResponse(f"invalid_request\n\n{error}", 400)
        return render_consent_page(request, authorization)

    @router.post("/{provider}/authorize")
    async def submit_consent(
        provider: Provider,
        request: Request,
        account_id: Annotated[str, Form()] = "",
        email: Annotated[str, Form()] = "",
        allows_calendar: Annotated[bool, Form()] = False,
    ) -> Response:
        authorization = AuthorizationRequest.from_query(provider, request.query_params)
        account = store.find_account(provider, account_id or email.strip().lower())
        if account is None:
            return render_consent_page(request, authorization, unknown_email=email)
        redirect_url = authorizations.apply_decision(
            authorization, account, "allow" if allows_calendar else "deny_calendar_scope"
        )
        return RedirectResponse(redirect_url, 303)

    @router.get("/microsoft/adminconsent")
    async def grant_admin_consent(redirect_uri: str) -> Response:
        for account in store.accounts.values():
            account.profile.requires_admin_consent = False
        return RedirectResponse(f"{redirect_uri}?{urlencode({'admin_consent': True})}", 302)

    @router.get("/app-redirect")
    async def relay_to_app(request: Request) -> Response:
        context = {"app_url": f"daycatch://oauth?{request.url.query}"}
        return TEMPLATES.TemplateResponse(request, "app_redirect.html.jinja", context)

    return router
