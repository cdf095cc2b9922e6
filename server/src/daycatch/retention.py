"""The scheduled deletion of payloads and rows that are past their lifetime."""

from datetime import timedelta

from sqlalchemy import delete, select, update

from daycatch.auth.models import AuthSession, EmailCode
from daycatch.calendars.models import CachedEvent, CachedWindow, CachedWrite
from daycatch.captures.models import Capture
from daycatch.captures.payloads import delete_payloads
from daycatch.core.database import UnitOfWork
from daycatch.core.rate_limits import RateLimitWindow
from daycatch.events.models import RemovalOffer
from daycatch.oauth.models import OAuthAttempt
from daycatch.runtime import Runtime

CACHE_RETENTION = timedelta(days=30)
# Far longer than any read that could have begun before the write.
CACHED_WRITE_RETENTION = timedelta(hours=1)


def delete_expired_data(runtime: Runtime, db: UnitOfWork) -> None:
    _delete_expired_payloads(runtime, db)
    for statement in (
        delete(OAuthAttempt).where(OAuthAttempt.expires_at <= db.now),
        delete(EmailCode).where(EmailCode.expires_at <= db.now),
        delete(AuthSession).where(AuthSession.expires_at <= db.now),
        delete(RateLimitWindow).where(RateLimitWindow.expires_at <= db.now),
        delete(RemovalOffer).where(RemovalOffer.expires_at <= db.now),
        delete(CachedWrite).where(CachedWrite.confirmed_at <= db.now - CACHED_WRITE_RETENTION),
        delete(CachedWindow).where(CachedWindow.refreshed_at <= db.now - CACHE_RETENTION),
        delete(CachedEvent).where(CachedEvent.end <= db.now - CACHE_RETENTION),
    ):
        db.execute(statement)
        db.commit()


def _delete_expired_payloads(runtime: Runtime, db: UnitOfWork) -> None:
    statement = select(Capture.id, Capture.payload_ref).where(Capture.payload_expires_at <= db.now)
    for capture_id, payload_ref in db.execute(statement).all():
        delete_payloads(runtime.settings, payload_ref)
        db.execute(
            update(Capture)
            .filter_by(id=capture_id)
            .values(
                payload_ref=None,
                payload_media_types=[],
                payload_expires_at=None,
                has_thumbnail=False,
            )
        )
        db.commit()
