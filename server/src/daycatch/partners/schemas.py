import re
from datetime import datetime
from typing import Literal

from pydantic import Field, field_validator

from daycatch.core.schemas import ApiModel, Identifier, SpanResponse
from daycatch.partners.models import INVITE_CODE_LENGTH, LinkStatus

_INVITE_LINK_PATTERN = re.compile(r"/invite/(\w+)")


class InviteResponse(ApiModel):
    invite_code: str
    invite_url: str = Field(description="A web link that opens the app, to send in a message.")
    expires_at: datetime


class InviteCodeRequest(ApiModel):
    invite_code: str = Field(max_length=1000, description="The code as typed, or a pasted link.")

    @field_validator("invite_code")
    @classmethod
    def normalize_code(cls, text: str) -> str:
        link_match = _INVITE_LINK_PATTERN.search(text)
        code = "".join(filter(str.isalnum, link_match[1] if link_match else text)).upper()
        if len(code) != INVITE_CODE_LENGTH:
            raise ValueError(f"A code has {INVITE_CODE_LENGTH} letters and numbers.")
        return code


class InvitePreviewResponse(ApiModel):
    inviter_name: str


class SharedEventResponse(SpanResponse):
    id: str
    title: str
    direction: Literal["sent", "received"]


class PartnerLinkResponse(ApiModel):
    id: str
    status: LinkStatus
    partner_name: str
    linked_at: datetime | None
    auto_share: bool
    target_calendar_id: str | None = Field(description="Where the partner's events arrive.")
    recent_events: list[SharedEventResponse]


class PartnerResponse(ApiModel):
    link: PartnerLinkResponse | None


class PartnerChanges(ApiModel):
    auto_share: bool | None = None
    target_calendar_id: Identifier | None = None
