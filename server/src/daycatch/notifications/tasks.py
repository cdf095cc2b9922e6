from datetime import timedelta

import structlog
from sqlalchemy import delete, select, update

from daycatch.core.database import UnitOfWork
from daycatch.core.leases import list_overdue_ids
from daycatch.core.messages import TaskName
from daycatch.notifications.models import PendingNotification, PushDevice
from daycatch.runtime import Runtime
from daycatch.senders.push import (
    PushError,
    PushMessage,
    PushSender,
    PushUnavailableError,
    TokenUnregisteredError,
)

logger = structlog.get_logger()

# A transient failure keeps the lease, so this is also the delay before the next attempt.
LEASE_DURATION = timedelta(seconds=45)
MAX_ATTEMPT_COUNT = 5


def send_notification(runtime: Runtime, db: UnitOfWork, notification_id: str) -> None:
    notification = db.get(PendingNotification, notification_id, with_for_update=True)
    if notification is None or not notification.claim_lease(db.now, LEASE_DURATION):
        return
    statement = select(PushDevice).where(
        PushDevice.user_id == notification.user_id,
        PushDevice.token_hash.in_(notification.remaining_token_hashes),
    )
    devices = list(db.scalars(statement))
    db.commit()

    message = PushMessage(
        notification.title, notification.body, notification.data, notification.collapse_id
    )
    remaining_hashes = []
    for device in devices:
        try:
            _send_to_device(db, runtime.push_sender, device, message)
        except PushUnavailableError:
            remaining_hashes.append(device.token_hash)

    if remaining_hashes and notification.attempt_count < MAX_ATTEMPT_COUNT:
        changes = {"remaining_token_hashes": remaining_hashes}
        db.execute(update(PendingNotification).filter_by(id=notification_id).values(changes))
    else:
        db.execute(delete(PendingNotification).filter_by(id=notification_id))
    db.commit()


def republish_notifications(_runtime: Runtime, db: UnitOfWork) -> None:
    for notification_id in list_overdue_ids(db, PendingNotification):
        db.enqueue_task(TaskName.SEND_NOTIFICATION, notification_id)
    db.commit()


def _send_to_device(
    db: UnitOfWork, sender: PushSender, device: PushDevice, message: PushMessage
) -> None:
    try:
        sender.send_push(device.service, device.token, message)
    except PushUnavailableError:
        raise
    except TokenUnregisteredError as error:
        db.execute(
            delete(PushDevice).where(
                PushDevice.token_hash == device.token_hash,
                PushDevice.registered_at <= (error.unregistered_at or db.now),
            )
        )
        db.commit()
    except PushError as error:
        logger.warning("push_refused", service=device.service, reason=str(error))
