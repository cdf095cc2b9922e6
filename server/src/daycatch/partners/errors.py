from http import HTTPStatus

from daycatch.core.errors import DaycatchError


class InviteUnknownError(DaycatchError):
    status_code = HTTPStatus.NOT_FOUND
    code = "invite_unknown"
    user_message = "We don’t know that code. Check it with your partner."


class InviteExpiredError(DaycatchError):
    status_code = HTTPStatus.GONE
    code = "invite_expired"
    user_message = "Invite expired. Ask your partner for a new code."


class InviteUsedError(DaycatchError):
    code = "invite_used"
    user_message = "That code has been used. Ask your partner for a new one."


class OwnInviteError(DaycatchError):
    code = "invite_own"
    user_message = "That’s your own code. Send it to your partner instead."


class AlreadyLinkedError(DaycatchError):
    code = "already_linked"
    user_message = "You already have a partner. Unlink first to link with someone else."


class InviterLinkedError(DaycatchError):
    code = "inviter_linked"
    user_message = "That person already has a partner. They need to unlink first."
