import secrets
from datetime import timedelta

from sqlalchemy import select, update

from daycatch.core.database import UnitOfWork
from daycatch.core.messages import Topic
from daycatch.core.rate_limits import RateLimit
from daycatch.notifications.service import notify_user
from daycatch.partners import errors
from daycatch.partners.models import INVITE_CODE_LENGTH, LinkStatus, PartnerLink
from daycatch.senders.push import PushMessage
from daycatch.users.models import User
from daycatch.users.service import find_partner, get_user, lock_users

# Without 0, 1, I, L and O, which are easy to misread.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_LIFETIME = timedelta(days=7)
INVITE_RATE_LIMIT = RateLimit("invite", 10, "You can try 10 codes an hour. Try again later.")


def find_or_create_invite(db: UnitOfWork, user: User) -> PartnerLink:
    """The caller holds the user lock."""
    if user.partner_id:
        raise errors.AlreadyLinkedError(f"user_id={user.id} has a partner")
    statement = select(PartnerLink).filter_by(user_a_id=user.id, status=LinkStatus.PENDING)
    link = db.scalar(statement.where(PartnerLink.expires_at > db.now)) or PartnerLink(
        user_a_id=user.id,
        invite_code="".join(
            secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH)
        ),
        status=LinkStatus.PENDING,
        expires_at=db.now + INVITE_LIFETIME,
    )
    db.add(link)
    return link


def get_joinable_invite(db: UnitOfWork, user: User, invite_code: str) -> PartnerLink:
    link = db.scalar(select(PartnerLink).filter_by(invite_code=invite_code))
    if link is None:
        raise errors.InviteUnknownError("invite_code does not exist")
    if link.user_a_id == user.id:
        raise errors.OwnInviteError(f"link_id={link.id} belongs to user_id={user.id}")
    if user.partner_id:
        raise errors.AlreadyLinkedError(f"user_id={user.id} has a partner")
    if link.user_b_id:
        raise errors.InviteUsedError(f"link_id={link.id} has status={link.status}")
    if link.expires_at > db.now and get_user(db, link.user_a_id).partner_id:
        raise errors.InviterLinkedError(f"user_id={link.user_a_id} has a partner")
    if link.expires_at <= db.now or link.status is LinkStatus.REVOKED:
        raise errors.InviteExpiredError(f"link_id={link.id} is expired or revoked")
    return link


def join_invite(db: UnitOfWork, user: User, invite_code: str) -> None:
    inviter_id = get_joinable_invite(db, user, invite_code).user_a_id
    lock_users(db, [user.id, inviter_id])
    # A concurrent join may have committed before the locks were granted.
    link = get_joinable_invite(db, user, invite_code)
    inviter = get_user(db, inviter_id)
    link.user_b_id = user.id
    link.status = LinkStatus.ACTIVE
    link.linked_at = db.now
    _set_partner(db, user, link_id=link.id, partner_id=inviter.id)
    _set_partner(db, inviter, link_id=link.id, partner_id=user.id)
    own_invites = update(PartnerLink).filter_by(user_a_id=user.id, status=LinkStatus.PENDING)
    db.execute(own_invites.values(status=LinkStatus.REVOKED))
    message = PushMessage(
        title=f"{user.display_name} linked up with you",
        body="New events now land on both your calendars.",
        data={"screen": "partner"},
        collapse_id=link.id,
    )
    notify_user(db, inviter, message)


def revoke_link(db: UnitOfWork, user: User) -> None:
    """The caller holds the user lock."""
    partner = find_partner(db, user)
    if partner is None:
        return
    db.get_one(PartnerLink, user.partner_link_id).status = LinkStatus.REVOKED
    for member in (user, partner):
        _set_partner(db, member, link_id=None, partner_id=None)


def _set_partner(
    db: UnitOfWork, user: User, *, link_id: str | None, partner_id: str | None
) -> None:
    user.partner_link_id = link_id
    user.partner_id = partner_id
    user.partner_target_calendar_id = None
    user.auto_share = True
    for topic in (Topic.PARTNER, Topic.EVENTS, Topic.CAPTURES):
        db.publish_update(user.id, topic)
