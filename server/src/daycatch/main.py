"""The production entry point."""

import sys

from pydantic import ValidationError

from daycatch.cli import run_command
from daycatch.runtime import Runtime, create_runtime
from daycatch.senders.platform import PlatformPushSender
from daycatch.senders.smtp import SmtpMailSender
from daycatch.settings import ProductionSettings


def create_production_runtime() -> Runtime:
    try:
        settings = ProductionSettings()
    except ValidationError as error:
        problems = [
            f"{'__'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()
        ]
        sys.exit("\n  ".join(["Daycatch cannot start with these settings:", *problems]))
    return create_runtime(
        settings,
        push_sender=PlatformPushSender(settings.apns, settings.fcm),
        mail_sender=SmtpMailSender(settings.smtp),
    )


def main() -> None:
    run_command(create_production_runtime)
