from pydantic import Field

from daycatch.core.schemas import ApiModel, Identifier
from daycatch.providers.oauth import AccountKind, Purpose
from daycatch.providers.protocol import ProviderName


class OAuthStartRequest(ApiModel):
    provider: ProviderName
    purpose: Purpose
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    account_kind: AccountKind | None = None
    login_hint: Identifier | None = Field(
        None, description="The address of an account to reconnect."
    )


class OAuthStartResponse(ApiModel):
    authorization_url: str
    state: str
    admin_consent_url: str | None = Field(description="For the IT team of a Microsoft account.")


class OAuthResult(ApiModel):
    code: str = Field(min_length=1, max_length=8192)
    state: Identifier
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
