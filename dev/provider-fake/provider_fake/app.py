"""The fake's ASGI application."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from provider_fake.calendar_api import CalendarGateway
from provider_fake.control.accounts import create_accounts_router
from provider_fake.control.calendars import create_calendars_router
from provider_fake.control.traffic import create_traffic_router
from provider_fake.google.routes import GOOGLE_API
from provider_fake.microsoft.routes import GRAPH_API
from provider_fake.oauth.authorization import Authorizations
from provider_fake.oauth.consent_routes import create_consent_router
from provider_fake.oauth.id_tokens import IdTokenIssuer
from provider_fake.oauth.token_routes import TokenRoutes
from provider_fake.pages import create_pages_router
from provider_fake.store import Store
from provider_fake.traffic import Traffic


def create_provider_fake(base_url: str, store: Store | None = None) -> FastAPI:
    """`base_url` is the address at which the server reaches the fake; id_tokens name it."""
    store = store or Store()
    traffic = Traffic()
    authorizations = Authorizations()
    id_token_issuer = IdTokenIssuer(base_url)

    app = FastAPI(title="Daycatch fakes")
    # The preview's dev panel reads from another origin.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["GET"])
    for api in (GOOGLE_API, GRAPH_API):
        CalendarGateway(api, store, traffic).add_routes(app)
        TokenRoutes(api.provider, store, traffic, authorizations, id_token_issuer).add_routes(app)
    app.include_router(create_consent_router(store, authorizations))
    app.include_router(create_pages_router(store))
    app.include_router(create_accounts_router(store, authorizations, id_token_issuer))
    app.include_router(create_calendars_router(store))
    app.include_router(create_traffic_router(traffic))
    return app
