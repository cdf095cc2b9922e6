from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import RedirectResponse

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.calendars.targets import load_calendars
from daycatch.core.errors import InvalidStateError
from daycatch.core.messages import Topic
from daycatch.core.rate_limits import count_attempt
from daycatch.core.schemas import serialize_span
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.events.partner_copies import detach_partner_copies, list_recent_copies
from daycatch.events.service import update_pending_writes
from daycatch.partners import schemas, service
from daycatch.partners.models import PartnerLink
from daycatch.users.service import find_partner, get_user, lock_user_and_partner

router = APIRouter(tags=["partner"])


@router.get("/partner")
def get_partner(db: DbSession, user: AuthenticatedUser) -> schemas.PartnerResponse:
    partner = find_partner(db, user)
    if partner is None:
        return schemas.PartnerResponse(link=None)
    link = db.get_one(PartnerLink, user.partner_link_id)
    target_calendar = load_calendars(db, user).partner_target_calendar
    recent_events = [
        schemas.SharedEventResponse(
            id=copy.id,
            title=copy.real_title,
            direction="received" if copy.user_id == user.id else "sent",
            **serialize_span(copy.schedule.span),
        )
        for copy in list_recent_copies(db, link.id)
    ]
    return schemas.PartnerResponse(
        link=schemas.PartnerLinkResponse(
            id=link.id,
            status=link.status,
            partner_name=partner.display_name,
            linked_at=link.linked_at,
            auto_share=user.auto_share,
            target_calendar_id=target_calendar.id if target_calendar else None,
            recent_events=recent_events,
        )
    )


@router.patch("/partner")
def update_partner(
    body: schemas.PartnerChanges, db: DbSession, user: AuthenticatedUser
) -> schemas.PartnerResponse:
    lock_user_and_partner(db, user.id)
    if user.partner_id is None:
        raise InvalidStateError(f"user_id={user.id} has no partner")
    if body.auto_share is not None:
        user.auto_share = body.auto_share
    if body.target_calendar_id is not None:
        calendars = load_calendars(db, user)
        calendars.validate_target(body.target_calendar_id, field_name="targetCalendarId")
        user.partner_target_calendar_id = body.target_calendar_id
        update_pending_writes(db, user)
    db.publish_update(user.id, Topic.CAPTURES)
    db.commit()
    return get_partner(db, user)


@router.delete("/partner", status_code=HTTPStatus.NO_CONTENT)
def unlink_partner(db: DbSession, user: AuthenticatedUser) -> None:
    """Stops future and pending copies. Existing copies stay."""
    lock_user_and_partner(db, user.id)
    detach_partner_copies(db, user)
    service.revoke_link(db, user)
    db.commit()


@router.post("/partner/invite")
def create_invite(
    db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> schemas.InviteResponse:
    """Returns the user's open invite, or a new one if there is none."""
    lock_user_and_partner(db, user.id)
    link = service.find_or_create_invite(db, user)
    db.commit()
    return schemas.InviteResponse(
        invite_code=link.invite_code,
        invite_url=f"{runtime.settings.public_url}/invite/{link.invite_code}",
        expires_at=link.expires_at,
    )


@router.post("/partner/invite/preview")
def preview_invite(
    body: schemas.InviteCodeRequest, db: DbSession, user: AuthenticatedUser
) -> schemas.InvitePreviewResponse:
    """Names the inviter, with the errors of a join. It counts as an invite attempt."""
    count_attempt(db, service.INVITE_RATE_LIMIT, user.id)
    db.commit()
    link = service.get_joinable_invite(db, user, body.invite_code)
    return schemas.InvitePreviewResponse(inviter_name=get_user(db, link.user_a_id).display_name)


@router.post("/partner/join")
def join_partner(
    body: schemas.InviteCodeRequest, db: DbSession, user: AuthenticatedUser
) -> schemas.PartnerResponse:
    count_attempt(db, service.INVITE_RATE_LIMIT, user.id)
    db.commit()
    service.join_invite(db, user, body.invite_code)
    db.commit()
    return get_partner(db, user)


@router.get("/invite/{invite_code}", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
async def open_invite_link(invite_code: Annotated[str, Path(pattern=r"^[A-Za-z0-9]{8}$")]) -> str:
    """Messengers make only web links tappable, so this one redirects to the app."""
    return f"daycatch://invite/{invite_code}"
