"""The addresses of one development stack, and the server settings that follow from them."""

import os
from pathlib import Path

from pydantic import BaseModel, SecretStr

from daycatch.settings import LogLevel, Settings
from provider_fake.settings import build_google_settings, build_microsoft_settings

DATABASE_URL = os.environ.get("DATABASE_URL", "mysql://root@127.0.0.1:3306/daycatch_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
LOOPBACK_HOST = "127.0.0.1"
# Passes the `StackConfig` to the stack's processes.
CONFIG_VARIABLE = "DAYCATCH_DEV_STACK"

SESSION_SECRET = "daycatch-development-session-secret"
TOKEN_ENCRYPTION_KEY = "ZGF5Y2F0Y2gtZGV2ZWxvcG1lbnQtdG9rZW4ta2V5ISE="


class StackConfig(BaseModel):
    database_url: str
    redis_url: str = REDIS_URL
    redis_key_prefix: str
    data_directory: Path
    bind_host: str = LOOPBACK_HOST
    log_level: LogLevel = "WARNING"
    api_port: int
    fakes_port: int

    @property
    def api_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.api_port}"

    @property
    def fakes_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.fakes_port}"


def read_stack_config() -> StackConfig:
    return StackConfig.model_validate_json(os.environ[CONFIG_VARIABLE])


def build_settings(config: StackConfig, browser_host: str = LOOPBACK_HOST) -> Settings:
    """`browser_host` is the name by which the phone or browser reaches this machine."""
    browser_fakes_url = f"http://{browser_host}:{config.fakes_port}"
    return Settings(
        database_url=SecretStr(config.database_url),
        redis_url=SecretStr(config.redis_url),
        redis_key_prefix=config.redis_key_prefix,
        public_url=f"http://{browser_host}:{config.api_port}",
        app_redirect_uri=f"{browser_fakes_url}/app-redirect",
        payload_directory=config.data_directory / "payloads",
        session_secret=SecretStr(SESSION_SECRET),
        token_encryption_keys=SecretStr(TOKEN_ENCRYPTION_KEY),
        log_level=config.log_level,
        google=build_google_settings(config.fakes_url, browser_fakes_url),
        microsoft=build_microsoft_settings(config.fakes_url, browser_fakes_url),
    )
