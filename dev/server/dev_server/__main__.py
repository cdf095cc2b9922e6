"""Runs the API, workers, scheduler and stand-ins until it is interrupted."""

import argparse
import signal
import sys
import time
from contextlib import ExitStack
from pathlib import Path

from tzlocal import get_localzone_name

from dev_server import storage
from dev_server.config import DATABASE_URL, StackConfig
from dev_server.seed import seed_stack
from dev_server.stack import POLL_INTERVAL_SECONDS, Stack, StackError

DATA_DIRECTORY = Path(__file__).resolve().parents[3] / ".cache" / "dev-server"
API_PORT = 8000
FAKES_PORT = 8100
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev_server", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="the default lets a phone connect")
    mode = parser.add_mutually_exclusive_group()
    mode.add_argument("--check", action="store_true", help="only check that MySQL and Redis answer")
    mode.add_argument("--reset", action="store_true", help="only delete the development data")
    mode.add_argument(
        "--temporary", action="store_true", help="use free loopback ports and throwaway data"
    )
    return parser.parse_args()


def run_stack(config: StackConfig) -> None:
    storage.create_storage(config)
    storage.migrate_database(config)
    with Stack(config) as stack:
        stack.start_all()
        seed_stack(config, get_localzone_name() or "UTC")
        print(f"Ready: API {config.api_url}, fakes {config.fakes_url}")
        print(f"  Test calendars  {config.fakes_url}/calendars")
        print(f"  Sign-in codes   {config.fakes_url}/mail", flush=True)
        stack.start_module("daycatch.readers.audio.model_cache")
        while True:
            stack.raise_if_failed()
            time.sleep(POLL_INTERVAL_SECONDS)


def handle_stop_signal(*_signal_arguments: object) -> None:
    """Ctrl-C arrives from the terminal and again from npm, which must not cut the cleanup short."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


def main() -> None:
    arguments = parse_arguments()
    storage.exit_if_unreachable()
    config = StackConfig(
        database_url=DATABASE_URL,
        redis_key_prefix="daycatch_dev:",
        data_directory=DATA_DIRECTORY,
        bind_host=arguments.host,
        api_port=API_PORT,
        fakes_port=FAKES_PORT,
    )
    if arguments.reset:
        storage.delete_storage(config)
    if arguments.check or arguments.reset:
        return

    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    with ExitStack() as resources:
        if arguments.temporary:
            config = resources.enter_context(storage.open_temporary_storage())
        try:
            run_stack(config)
        except StackError as error:
            sys.exit(str(error))


if __name__ == "__main__":
    main()
