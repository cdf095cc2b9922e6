from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from daycatch.auth.models import AuthSession
from daycatch.auth.sessions import authenticate_token
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.users.models import User

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: _Credentials) -> str:
    return credentials.credentials if credentials else ""


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_auth_session(db: DbSession, runtime: AppRuntime, token: BearerToken) -> AuthSession:
    session = authenticate_token(db, runtime.settings, token)
    if db.dirty:
        db.commit()
    return session


AuthenticatedSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_session_user(session: AuthenticatedSession) -> User:
    return session.user


AuthenticatedUser = Annotated[User, Depends(get_session_user)]
