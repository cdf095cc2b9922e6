"""Control routes for accounts, their grants and consent."""

from urllib.parse import parse_qsl, urlsplit

from fastapi import APIRouter, HTTPException
from pydantic import ValidationError

from provider_fake import schemas
from provider_fake.control.lookups import get_by_id
from provider_fake.oauth.authorization import AuthorizationRequest, Authorizations
from provider_fake.oauth.id_tokens import IdTokenIssuer
from provider_fake.oauth.tokens import CONNECT_SCOPES, IDENTITY_SCOPES, issue_token
from provider_fake.store import Store


def create_accounts_router(
    store: Store, authorizations: Authorizations, id_token_issuer: IdTokenIssuer
) -> APIRouter:
    router = APIRouter(prefix="/control")

    @router.post("/accounts")
    async def create_account(new_account: schemas.NewAccount) -> schemas.AccountSummary:
        """An account whose `id` exists already is returned unchanged."""
        account = store.accounts.get(new_account.id or "") or store.create_account(new_account)
        return store.summarize_account(account)

    @router.get("/accounts/{account_id}")
    async def get_account(account_id: str) -> schemas.AccountSummary:
        return store.summarize_account(get_by_id(store.accounts, account_id))

    @router.post("/accounts/{account_id}/calendars")
    async def add_calendar(account_id: str, body: schemas.NewCalendar) -> schemas.CalendarSummary:
        calendar = store.create_calendar(get_by_id(store.accounts, account_id), body)
        return schemas.CalendarSummary(id=calendar.id, name=body.name, access_role=body.access_role)

    @router.post("/accounts/{account_id}/revoke", status_code=204)
    async def revoke_grant(account_id: str, revocation: schemas.Revocation) -> None:
        get_by_id(store.accounts, account_id).revoke_grant(revocation.error)

    @router.post("/accounts/{account_id}/expire-access-tokens", status_code=204)
    async def expire_access_tokens(account_id: str) -> None:
        get_by_id(store.accounts, account_id).access_token_version += 1

    @router.post("/accounts/{account_id}/tokens")
    async def issue_tokens(account_id: str) -> schemas.IssuedTokens:
        account = get_by_id(store.accounts, account_id)
        scopes = IDENTITY_SCOPES + CONNECT_SCOPES[account.profile.provider]
        return schemas.IssuedTokens(
            access_token=issue_token(account, scopes, "access"),
            refresh_token=issue_token(account, scopes, "refresh"),
        )

    @router.post("/consent")
    async def complete_consent(consent: schemas.Consent) -> schemas.ConsentResult:
        account = get_by_id(store.accounts, consent.account_id)
        query = dict(parse_qsl(urlsplit(consent.authorization_url).query))
        try:
            request = AuthorizationRequest.from_query(account.profile.provider, query)
        except ValidationError as error:
            raise HTTPException(400, str(error)) from error
        redirect_url = authorizations.apply_decision(
            request, account, consent.decision, consent.claim_overrides
        )
        return schemas.ConsentResult(redirect_url=redirect_url)

    @router.post("/rotate-signing-key", status_code=204)
    async def rotate_signing_key() -> None:
        id_token_issuer.rotate_key()

    return router
