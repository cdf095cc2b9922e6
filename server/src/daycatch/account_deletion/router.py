from http import HTTPStatus

from fastapi import APIRouter

from daycatch.account_deletion.service import delete_account
from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.dependencies import AppRuntime, DbSession

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_me(db: DbSession, runtime: AppRuntime, user: AuthenticatedUser) -> None:
    delete_account(runtime, db, user.id)
    db.commit()
