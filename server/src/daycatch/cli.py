"""The server's commands. The entry point decides which senders they run with."""

import argparse
import gc
import json
from collections.abc import Callable

import uvicorn
from celery import signals
from fastapi import FastAPI

from daycatch.api.app import create_app, declare_api
from daycatch.calendars.tokens import rotate_token_keys
from daycatch.core.logs import configure_logging
from daycatch.core.redis_bus import QueueName
from daycatch.migrations.runner import upgrade_database
from daycatch.runtime import Runtime

MAX_WEBSOCKET_MESSAGE_BYTES = 8192


def run_command(
    build_runtime: Callable[[], Runtime], build_app: Callable[[Runtime], FastAPI] = create_app
) -> None:
    arguments = _create_parser().parse_args()
    if arguments.command == "openapi":
        print(json.dumps(declare_api().openapi(), indent=2))
        return

    runtime = build_runtime()
    configure_logging(runtime.settings.log_level)
    match arguments.command:
        case "api":
            _serve_api(build_app(runtime), arguments.host, arguments.port)
        case "worker":
            _start_celery(
                runtime,
                "worker",
                f"--queues={','.join(arguments.queues)}",
                f"--concurrency={arguments.concurrency}",
                "--without-gossip",
                "--without-mingle",
                "--without-heartbeat",
            )
        case "scheduler":
            _start_celery(runtime, "beat", "--scheduler=celery.beat:Scheduler")
        case "migrate":
            upgrade_database(runtime.engine)
        case "rotate-keys":
            with runtime.open_session() as db:
                print(f"Encrypted the tokens of {rotate_token_keys(runtime, db)} accounts again.")


def _create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="daycatch")
    commands = parser.add_subparsers(dest="command", required=True)
    api = commands.add_parser("api", help="serve the HTTP API")
    api.add_argument("--host", default="127.0.0.1")
    api.add_argument("--port", type=int, default=8000)
    queue_names = [name.value for name in QueueName]
    worker = commands.add_parser("worker", help="run background tasks")
    worker.add_argument("--queues", nargs="+", choices=queue_names, required=True)
    worker.add_argument("--concurrency", type=int, default=2, help="number of processes")
    commands.add_parser("scheduler", help="publish the periodic tasks; run one")
    commands.add_parser("migrate", help="bring the database schema up to date")
    commands.add_parser("rotate-keys", help="encrypt stored tokens with the first key")
    commands.add_parser("openapi", help="print the OpenAPI document")
    return parser


def _serve_api(app: FastAPI, host: str, port: int) -> None:
    # Otherwise each full collection walks every imported module in the middle of a request.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


def _start_celery(runtime: Runtime, *arguments: str) -> None:
    # Imported here, so that the API process does not load the readers.
    from daycatch.worker import create_worker_app

    # Celery leaves logging as it is when this signal has a receiver.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    create_worker_app(runtime).start(["--quiet", *arguments])
