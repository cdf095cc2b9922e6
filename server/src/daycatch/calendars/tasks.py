from daycatch.calendars import accounts, devices
from daycatch.calendars.models import AccountStatus
from daycatch.calendars.provider_access import open_provider, run_reads
from daycatch.core.database import UnitOfWork
from daycatch.events.service import update_pending_writes
from daycatch.providers.errors import GrantRevokedError
from daycatch.runtime import Runtime
from daycatch.users.service import lock_user_and_partner


def refresh_accounts(runtime: Runtime, db: UnitOfWork, user_id: str) -> None:
    active_accounts = [
        account
        for account in accounts.list_accounts(db, user_id)
        if account.status is AccountStatus.ACTIVE and not account.is_device
    ]
    started_at = db.now
    reads = [open_provider(runtime, account).list_calendars for account in active_accounts]
    db.commit()
    results = run_reads(reads)

    user = lock_user_and_partner(db, user_id)
    for account, result in zip(active_accounts, results, strict=True):
        if isinstance(result, GrantRevokedError):
            accounts.mark_needs_reauth(db, account, started_at)
        elif isinstance(result, list) and account.status is AccountStatus.ACTIVE:
            accounts.store_calendar_list(db, user, account, result)
    devices.mark_mirror_calendars(db, user)
    update_pending_writes(db, user)
    db.commit()
