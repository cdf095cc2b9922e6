from typing import Annotated, Any

from pydantic import AfterValidator, Discriminator, EmailStr, Field, Tag

from daycatch.core.schemas import ApiModel, TimeZoneName
from daycatch.oauth.schemas import OAuthResult
from daycatch.users.schemas import UserResponse

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailSignInRequest(EmailCodeRequest):
    code: str = Field(min_length=1, max_length=32)
    time_zone: TimeZoneName


class OAuthSignInRequest(OAuthResult):
    time_zone: TimeZoneName


def _get_sign_in_method(body: Any) -> str:
    return "by_email" if isinstance(body, dict) and "email" in body else "by_oauth"


SignInRequest = Annotated[
    Annotated[EmailSignInRequest, Tag("by_email")] | Annotated[OAuthSignInRequest, Tag("by_oauth")],
    Discriminator(_get_sign_in_method),
]


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
