"""The credentials and endpoints of APNs, FCM and the SMTP server."""

from typing import Literal, Self

from pydantic import BaseModel, Field, FilePath, NameEmail, SecretStr, model_validator


class ApnsSettings(BaseModel):
    """`key_file` is the `.p8` signing key, and `bundle_id` is the topic of every push."""

    key_file: FilePath
    key_id: str = Field(min_length=1)
    team_id: str = Field(min_length=1)
    bundle_id: str = Field(min_length=1)
    production_url: str = "https://api.push.apple.com"
    sandbox_url: str = "https://api.sandbox.push.apple.com"


class FcmSettings(BaseModel):
    """`service_account_file` also names the Firebase project and the token endpoint."""

    service_account_file: FilePath
    api_url: str = "https://fcm.googleapis.com"


class SmtpSettings(BaseModel):
    """`sender` is an address, with or without a name: `Daycatch <hello@example.com>`."""

    host: str = Field(min_length=1)
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: NameEmail

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("username and password must be set together")
        if self.password is not None and self.security == "none":
            raise ValueError("security=none would send the password unencrypted")
        return self
