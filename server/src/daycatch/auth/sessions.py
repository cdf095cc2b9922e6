"""Session tokens: JWTs that name a row, so deleting the row revokes the token."""

from datetime import timedelta

import jwt

from daycatch.auth.models import AuthSession, IdentityProvider, UserIdentity
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import UnauthenticatedError
from daycatch.core.messages import Topic
from daycatch.settings import Settings
from daycatch.users.models import User
from daycatch.users.service import create_user, get_user

JWT_ALGORITHM = "HS256"
SESSION_IDLE_LIFETIME = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)


def find_or_create_user(
    db: UnitOfWork,
    provider: IdentityProvider,
    subject: str,
    *,
    name: str | None,
    email: str | None,
    time_zone: str,
) -> User:
    identity = db.get(UserIdentity, (provider, subject))
    if identity is not None:
        return get_user(db, identity.user_id)
    user = create_user(db, name=name, email=email, time_zone=time_zone)
    db.add(UserIdentity(provider=provider, subject=subject, user_id=user.id))
    return user


def create_session_token(db: UnitOfWork, settings: Settings, user: User) -> str:
    session = AuthSession(user_id=user.id, expires_at=db.now + SESSION_IDLE_LIFETIME)
    db.add(session)
    db.flush()
    claims = {"sub": user.id, "jti": session.id}
    return jwt.encode(claims, _load_signing_key(settings), JWT_ALGORITHM)


def authenticate_token(db: UnitOfWork, settings: Settings, token: str) -> AuthSession:
    """Return the token's session, and extend it at most once per renewal interval."""
    key = _load_signing_key(settings)
    try:
        claims = jwt.decode(token, key, [JWT_ALGORITHM], options={"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is missing or invalid") from error
    session = db.get(AuthSession, claims["jti"])
    if session is None or session.expires_at <= db.now:
        raise UnauthenticatedError("session is revoked or expired")
    if session.expires_at < db.now + SESSION_IDLE_LIFETIME - SESSION_RENEWAL_INTERVAL:
        session.expires_at = db.now + SESSION_IDLE_LIFETIME
    return session


def revoke_session(db: UnitOfWork, session: AuthSession) -> None:
    db.delete(session)
    db.publish_update(session.user_id, Topic.SESSIONS)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), JWT_ALGORITHM)
