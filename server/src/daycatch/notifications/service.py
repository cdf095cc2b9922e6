from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert

from daycatch.auth.models import AuthSession
from daycatch.core.database import UnitOfWork
from daycatch.core.messages import TaskName
from daycatch.core.models import compute_hash, generate_id
from daycatch.notifications.models import PendingNotification, PushDevice
from daycatch.senders.push import PushMessage, PushService
from daycatch.users.models import User


def register_push_device(
    db: UnitOfWork, session: AuthSession, service: PushService, token: str
) -> None:
    """Replace the session's token, and take `token` from any previous owner."""
    db.execute(delete(PushDevice).filter_by(session_id=session.id))
    values = {
        "service": service,
        "user_id": session.user_id,
        "session_id": session.id,
        "registered_at": db.now,
    }
    statement = insert(PushDevice).values(token_hash=compute_hash(token), token=token, **values)
    db.execute(statement.on_duplicate_key_update(values))


def notify_user(db: UnitOfWork, user: User, message: PushMessage) -> None:
    """Send `message` once the transaction commits, in place of an unsent one on its subject."""
    token_hashes = list(db.scalars(select(PushDevice.token_hash).filter_by(user_id=user.id)))
    if not user.notifications_enabled or not token_hashes:
        return
    db.execute(
        delete(PendingNotification).filter_by(user_id=user.id, collapse_id=message.collapse_id)
    )
    notification = PendingNotification(
        id=generate_id(),
        user_id=user.id,
        title=message.title,
        body=message.body,
        data=dict(message.data),
        collapse_id=message.collapse_id,
        remaining_token_hashes=token_hashes,
        due_at=db.now,
    )
    db.add(notification)
    db.enqueue_task(TaskName.SEND_NOTIFICATION, notification.id)
