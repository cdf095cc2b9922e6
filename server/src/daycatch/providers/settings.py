"""The OAuth client registration and the endpoints of each calendar provider."""

from pydantic import BaseModel, Field, SecretStr


class ProviderSettings(BaseModel):
    client_id: str = Field(min_length=1)
    client_secret: SecretStr = Field(min_length=1)
    authorize_url: str
    token_url: str
    jwks_url: str
    issuer: str
    api_url: str


class GoogleSettings(ProviderSettings):
    authorize_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: str = "https://oauth2.googleapis.com/token"
    jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"
    issuer: str = "https://accounts.google.com"
    api_url: str = "https://www.googleapis.com/calendar/v3"
    revoke_url: str = "https://oauth2.googleapis.com/revoke"


class MicrosoftSettings(ProviderSettings):
    """`issuer` holds the literal `{tenantid}`, as Microsoft's discovery document does."""

    authorize_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/authorize"
    token_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/token"
    jwks_url: str = "https://login.microsoftonline.com/common/discovery/v2.0/keys"
    issuer: str = "https://login.microsoftonline.com/{tenantid}/v2.0"
    api_url: str = "https://graph.microsoft.com/v1.0"
    admin_consent_url: str = "https://login.microsoftonline.com/organizations/v2.0/adminconsent"
