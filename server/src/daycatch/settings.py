"""Configuration from the environment. A nested field is named like `GOOGLE__CLIENT_ID`."""

from pathlib import Path
from typing import Literal

from cryptography.fernet import Fernet, MultiFernet
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from daycatch.providers.settings import GoogleSettings, MicrosoftSettings
from daycatch.senders.settings import ApnsSettings, FcmSettings, SmtpSettings

LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR", "CRITICAL"]


def create_token_cipher(keys: SecretStr) -> MultiFernet:
    """`keys` is comma-separated. The first key encrypts, and any of them decrypts."""
    return MultiFernet([Fernet(key.strip()) for key in keys.get_secret_value().split(",")])


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="__", env_ignore_empty=True, hide_input_in_errors=True, extra="ignore"
    )

    database_url: SecretStr
    redis_url: SecretStr
    redis_key_prefix: str = "daycatch:"
    public_url: str = Field(pattern=r"^https?://\S+$")
    app_redirect_uri: str = "daycatch://oauth"
    payload_directory: Path
    session_secret: SecretStr = Field(min_length=32)
    token_encryption_keys: SecretStr
    log_level: LogLevel = "INFO"
    google: GoogleSettings
    microsoft: MicrosoftSettings

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("token_encryption_keys")
    @classmethod
    def validate_keys(cls, keys: SecretStr) -> SecretStr:
        create_token_cipher(keys)
        return keys


class ProductionSettings(Settings):
    model_config = SettingsConfigDict(env_file=".env")

    smtp: SmtpSettings
    apns: ApnsSettings
    fcm: FcmSettings
