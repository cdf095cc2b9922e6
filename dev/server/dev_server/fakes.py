"""One HTTP server for the provider, push and mail stand-ins."""

import pickle
import signal
import sys
from datetime import timedelta
from http import HTTPStatus

import uvicorn
from fastapi import FastAPI
from sqlalchemy import update

from daycatch.core.database import create_database_engine
from daycatch.partners.models import PartnerLink
from daycatch.runtime import read_system_clock
from dev_server.config import StackConfig, read_stack_config
from mail_fake import create_mail_router
from provider_fake.app import create_provider_fake
from provider_fake.store import Store
from push_fake import create_push_router


def create_fakes_app(base_url: str, store: Store | None = None) -> FastAPI:
    app = create_provider_fake(base_url, store)
    app.include_router(create_push_router())
    app.include_router(create_mail_router())
    return app


def serve_fakes(config: StackConfig) -> None:
    """The calendars are saved at exit, so that they still match the database at the next start."""
    store_path = config.data_directory / "calendars.pickle"
    store = pickle.loads(store_path.read_bytes()) if store_path.exists() else Store()
    app = create_fakes_app(config.fakes_url, store)
    engine = create_database_engine(config.database_url)

    @app.post("/invites/{invite_code}/expire", status_code=HTTPStatus.NO_CONTENT)
    def expire_invite(invite_code: str) -> None:
        """Make the invite eight days old."""
        statement = update(PartnerLink).filter_by(invite_code=invite_code)
        with engine.begin() as connection:
            connection.execute(statement.values(expires_at=read_system_clock() - timedelta(days=1)))

    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        uvicorn.run(app, host=config.bind_host, port=config.fakes_port, log_level="warning")
    finally:
        store_path.write_bytes(pickle.dumps(store))


if __name__ == "__main__":
    serve_fakes(read_stack_config())
