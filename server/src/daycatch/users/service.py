from sqlalchemy import select

from daycatch.core.database import UnitOfWork
from daycatch.core.errors import UnauthenticatedError
from daycatch.users.models import MAX_DISPLAY_NAME_LENGTH, User

_FALLBACK_DISPLAY_NAME = "Parent"
_NAME_SEPARATORS = str.maketrans("._-", "   ")


class UserDeletedError(UnauthenticatedError):
    """The account was deleted while a request or task for it was running."""


def create_user(db: UnitOfWork, *, name: str | None, email: str | None, time_zone: str) -> User:
    display_name = (name or _derive_name(email or "")).strip()[:MAX_DISPLAY_NAME_LENGTH]
    user = User(
        display_name=display_name or _FALLBACK_DISPLAY_NAME,
        email=email,
        time_zone=time_zone,
        created_at=db.now,
    )
    db.add(user)
    db.flush()
    return user


def get_user(db: UnitOfWork, user_id: str) -> User:
    user = db.get(User, user_id)
    if user is None:
        raise UserDeletedError(f"user_id={user_id} does not exist")
    return user


def find_partner(db: UnitOfWork, user: User) -> User | None:
    return db.get(User, user.partner_id) if user.partner_id else None


def lock_users(db: UnitOfWork, user_ids: list[str]) -> dict[str, User]:
    """Lock the rows in id order, and expire whatever the session read before it held them."""
    db.flush()
    db.expire_all()
    statement = select(User).where(User.id.in_(user_ids)).order_by(User.id).with_for_update()
    return {user.id: user for user in db.scalars(statement)}


def lock_user_and_partner(db: UnitOfWork, user_id: str) -> User:
    """Take the lock that serializes every change to a couple's calendars, events and captures.

    It must be the transaction's first lock, and is never held during a provider request.
    """
    while True:
        partner_id = get_user(db, user_id).partner_id
        user = lock_users(db, [user_id, partner_id or user_id]).get(user_id)
        if user is None:
            raise UserDeletedError(f"user_id={user_id} does not exist")
        if user.partner_id == partner_id:
            return user
        # The link changed while waiting. Releasing the locks keeps them in id order.
        db.rollback()


def _derive_name(email: str) -> str:
    local_part = email.partition("@")[0].partition("+")[0]
    return " ".join(local_part.translate(_NAME_SEPARATORS).title().split())
