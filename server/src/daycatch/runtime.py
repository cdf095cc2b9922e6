"""The connections and senders of one API or worker process. Its entry point supplies them."""

from dataclasses import dataclass
from datetime import UTC, datetime

from cryptography.fernet import MultiFernet
from sqlalchemy import Engine

from daycatch.core.database import Clock, UnitOfWork, create_database_engine
from daycatch.core.messages import MessageBus
from daycatch.core.redis_bus import RedisMessageBus
from daycatch.providers.registry import ProviderRegistry
from daycatch.senders.mail import MailSender
from daycatch.senders.push import PushSender
from daycatch.settings import Settings, create_token_cipher


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: Engine
    message_bus: MessageBus
    providers: ProviderRegistry
    token_cipher: MultiFernet
    push_sender: PushSender
    mail_sender: MailSender
    clock: Clock

    def open_session(self) -> UnitOfWork:
        return UnitOfWork(self.engine, self.message_bus, self.clock)


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def create_runtime(
    settings: Settings,
    *,
    push_sender: PushSender,
    mail_sender: MailSender,
    clock: Clock = read_system_clock,
) -> Runtime:
    redis_url = settings.redis_url.get_secret_value()
    return Runtime(
        settings=settings,
        engine=create_database_engine(settings.database_url.get_secret_value()),
        message_bus=RedisMessageBus(redis_url, settings.redis_key_prefix),
        providers=ProviderRegistry(settings.google, settings.microsoft),
        token_cipher=create_token_cipher(settings.token_encryption_keys),
        push_sender=push_sender,
        mail_sender=mail_sender,
        clock=clock,
    )
