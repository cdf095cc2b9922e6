"""Starts and stops the processes of a development stack."""

import os
import signal
import subprocess
import sys
import time
from contextlib import suppress
from typing import Self

import httpx2

from daycatch.core.redis_bus import QueueName
from dev_server.config import CONFIG_VARIABLE, StackConfig

START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.2
WORKER_CONCURRENCY = 6

Process = subprocess.Popen[bytes]


class StackError(Exception):
    pass


class Stack:
    def __init__(self, config: StackConfig) -> None:
        self.config = config
        self._processes: list[Process] = []

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_info: object) -> None:
        for process in self._processes:
            process.terminate()
        for process in list(self._processes):
            with suppress(subprocess.TimeoutExpired):
                process.wait(STOP_TIMEOUT_SECONDS)
            self.kill_process(process)

    def start_all(self) -> Process:
        """Return the API process once it is ready."""
        self.start_worker([QueueName.TEXT, QueueName.CALENDAR], WORKER_CONCURRENCY)
        self.start_worker([QueueName.MEDIA], concurrency=1)
        self.start_scheduler()
        return self.start_http_servers()

    def start_http_servers(self) -> Process:
        """Return the API process once it and the fakes are ready."""
        self.start_module("dev_server.fakes")
        api_process = self.start_api(self.config.api_port)
        self.wait_until_ready(f"{self.config.fakes_url}/logins")
        self.wait_until_ready(f"{self.config.api_url}/health/ready")
        return api_process

    def start_api(self, port: int) -> Process:
        host_option = f"--host={self.config.bind_host}"
        return self.start_module("dev_server.entry", "api", host_option, f"--port={port}")

    def start_worker(self, queues: list[QueueName], concurrency: int) -> Process:
        options = [f"--concurrency={concurrency}", "--queues", *queues]
        return self.start_module("dev_server.entry", "worker", *options)

    def start_scheduler(self) -> Process:
        return self.start_module("dev_server.entry", "scheduler")

    def start_module(self, module_name: str, *arguments: str) -> Process:
        process = subprocess.Popen(
            [sys.executable, "-m", module_name, *arguments],
            env=os.environ | {CONFIG_VARIABLE: self.config.model_dump_json()},
            start_new_session=True,
        )
        self._processes.append(process)
        return process

    def kill_process(self, process: Process) -> None:
        """Kill the process together with its children."""
        if process.returncode != 0:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        self._processes.remove(process)

    def wait_until_ready(self, url: str) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            self.raise_if_failed()
            with suppress(httpx2.TransportError):
                if httpx2.get(url, trust_env=False).is_success:
                    return
            time.sleep(POLL_INTERVAL_SECONDS)
        raise StackError(f"url={url} was not ready within {START_TIMEOUT_SECONDS} s")

    def raise_if_failed(self) -> None:
        for process in self._processes:
            if exit_code := process.poll():
                raise StackError(f"process {process.args!r} ended with exit_code={exit_code}")
