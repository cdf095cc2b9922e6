"""Six-digit sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from daycatch.auth.models import EmailCode
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import InvalidFieldError
from daycatch.core.rate_limits import RateLimit, count_attempt
from daycatch.senders.mail import MailMessage
from daycatch.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
CODE_RATE_LIMIT = RateLimit(
    "email_code", 5, "We can send 5 codes an hour. Use the latest one, or try again later."
)


def create_code_mail(db: UnitOfWork, settings: Settings, email: str) -> MailMessage:
    """Replace the address's code and return the message that carries the new one."""
    count_attempt(db, CODE_RATE_LIMIT, email)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    db.merge(
        EmailCode(
            email=email,
            code_hash=_hash_code(settings, email, code),
            attempt_count=0,
            expires_at=db.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return MailMessage(
        recipient=email,
        subject=f"{code} is your Daycatch code",
        text=(
            f"Your Daycatch sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn’t ask for it, you can ignore this email.\n"
        ),
    )


def consume_code(db: UnitOfWork, settings: Settings, email: str, typed_code: str) -> None:
    """A wrong code commits its attempt before the error is raised."""
    stored_code = db.get(EmailCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= db.now:
        raise InvalidFieldError("code", "That code has expired. Ask for a new one.")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidFieldError("code", f"That’s {MAX_ATTEMPT_COUNT} tries. Ask for a new code.")
    code = "".join(filter(str.isdigit, typed_code))
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(settings, email, code)):
        stored_code.attempt_count += 1
        db.commit()
        raise InvalidFieldError("code", "That code isn’t right. Check the email and try again.")
    db.delete(stored_code)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}\n{code}".encode(), "sha256").hexdigest()
