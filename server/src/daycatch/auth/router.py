from http import HTTPStatus

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from daycatch.auth import email_codes, sessions
from daycatch.auth.dependencies import AuthenticatedSession
from daycatch.auth.models import IdentityProvider
from daycatch.auth.schemas import (
    EmailCodeRequest,
    EmailSignInRequest,
    OAuthSignInRequest,
    SessionResponse,
    SignInRequest,
)
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import ServiceUnavailableError
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.oauth.service import redeem_authorization
from daycatch.providers.oauth import Purpose
from daycatch.runtime import Runtime
from daycatch.senders.mail import MailError
from daycatch.users.models import User
from daycatch.users.router import build_user_response

router = APIRouter(prefix="/auth", tags=["auth"])


class MailFailedError(ServiceUnavailableError):
    code = "mail_failed"
    user_message = "We couldn’t send the email. Check the address and try again."


@router.post("/email-code", status_code=HTTPStatus.NO_CONTENT)
async def send_email_code(body: EmailCodeRequest, db: DbSession, runtime: AppRuntime) -> None:
    message = await run_in_threadpool(
        email_codes.create_code_mail, db, runtime.settings, body.email
    )
    await run_in_threadpool(db.commit)
    try:
        await runtime.mail_sender.send_mail(message)
    except MailError as error:
        raise MailFailedError("the mail server refused the message") from error


@router.post("/session")
def create_session(body: SignInRequest, db: DbSession, runtime: AppRuntime) -> SessionResponse:
    """Signs in with an email code or an OAuth result. `timeZone` applies to a new user only."""
    if isinstance(body, EmailSignInRequest):
        user = _sign_in_with_email(runtime, db, body)
    else:
        user = _sign_in_with_oauth(runtime, db, body)
    token = sessions.create_session_token(db, runtime.settings, user)
    db.commit()
    return SessionResponse(token=token, user=build_user_response(db, user))


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def delete_session(db: DbSession, session: AuthenticatedSession) -> None:
    """Signs out, which also drops the session's push token."""
    sessions.revoke_session(db, session)
    db.commit()


def _sign_in_with_email(runtime: Runtime, db: UnitOfWork, body: EmailSignInRequest) -> User:
    email_codes.consume_code(db, runtime.settings, body.email, body.code)
    return sessions.find_or_create_user(
        db,
        IdentityProvider.EMAIL,
        body.email,
        name=None,
        email=body.email,
        time_zone=body.time_zone,
    )


def _sign_in_with_oauth(runtime: Runtime, db: UnitOfWork, body: OAuthSignInRequest) -> User:
    provider, grant = redeem_authorization(runtime, db, body, purpose=Purpose.SIGN_IN, user_id=None)
    return sessions.find_or_create_user(
        db,
        IdentityProvider(provider),
        grant.identity.subject,
        name=grant.identity.name,
        email=grant.identity.email,
        time_zone=body.time_zone,
    )
