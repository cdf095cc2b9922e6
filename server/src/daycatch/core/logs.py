"""JSON logs that hold no capture text, event title, token or code."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor

# At INFO, these log URLs with provider ids or device tokens, or a line per task and connection.
_VERBOSE_LOGGER_NAMES = (
    "httpx2",
    "httpcore2",
    "hpack",
    "alembic.runtime.migration",
    "celery.app.trace",
    "celery.worker.strategy",
)


def _format_exception(exc_info: ExcInfo) -> str:
    """Leave out the exception's message, which may quote its input."""
    exception_type, _, stack = exc_info
    return "".join(traceback.format_tb(stack)) + exception_type.__qualname__


def configure_logging(level: str) -> None:
    context_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*context_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=context_processors,
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.ExceptionRenderer(_format_exception),
            structlog.processors.JSONRenderer(),
        ],
    )
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(formatter)
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for logger_name in _VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
