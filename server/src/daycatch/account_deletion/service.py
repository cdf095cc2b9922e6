from sqlalchemy import delete, select

from daycatch.auth.models import EmailCode, IdentityProvider, UserIdentity
from daycatch.calendars.accounts import list_accounts, revoke_grant
from daycatch.captures.payloads import delete_payloads
from daycatch.core.database import UnitOfWork
from daycatch.core.messages import Topic
from daycatch.core.rate_limits import delete_attempts
from daycatch.events.partner_copies import detach_partner_copies
from daycatch.partners.service import revoke_link
from daycatch.runtime import Runtime
from daycatch.users.models import User
from daycatch.users.service import lock_user_and_partner


def delete_account(runtime: Runtime, db: UnitOfWork, user_id: str) -> None:
    """Delete every row and file of the user. Events stay in their calendars."""
    for account in list_accounts(db, user_id):
        revoke_grant(runtime, db, account)

    user = lock_user_and_partner(db, user_id)
    detach_partner_copies(db, user)
    revoke_link(db, user)
    delete_attempts(db, user_id)
    # Only a verified address: anyone can put another's address on a Microsoft account.
    statement = select(UserIdentity.subject).filter_by(
        user_id=user_id, provider=IdentityProvider.EMAIL
    )
    if email := db.scalar(statement):
        delete_attempts(db, email)
        db.execute(delete(EmailCode).filter_by(email=email))
    delete_payloads(runtime.settings, user_id)
    # Foreign keys cascade to all the other rows.
    db.execute(delete(User).filter_by(id=user_id))
    db.publish_update(user_id, Topic.SESSIONS)
