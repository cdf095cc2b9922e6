"""The development entry point: the production commands, with stand-in senders."""

from dataclasses import replace
from functools import lru_cache

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.requests import HTTPConnection

from daycatch.api.app import create_app
from daycatch.cli import run_command
from daycatch.dependencies import get_runtime
from daycatch.providers.registry import ProviderRegistry
from daycatch.runtime import Runtime, create_runtime
from dev_server.config import LOOPBACK_HOST, StackConfig, build_settings, read_stack_config
from mail_fake import FakeMailSender
from push_fake import FakePushSender


def create_development_runtime(config: StackConfig) -> Runtime:
    return create_runtime(
        build_settings(config),
        push_sender=FakePushSender(config.fakes_url),
        mail_sender=FakeMailSender(config.fakes_url),
    )


def create_development_app(config: StackConfig, runtime: Runtime) -> FastAPI:
    app = create_app(runtime)
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @lru_cache
    def build_host_runtime(host: str) -> Runtime:
        settings = build_settings(config, host)
        providers = ProviderRegistry(settings.google, settings.microsoft)
        return replace(runtime, settings=settings, providers=providers)

    async def get_host_runtime(connection: HTTPConnection) -> Runtime:
        """A phone on the network needs OAuth and invite URLs with the address that it used."""
        return build_host_runtime(connection.url.hostname or LOOPBACK_HOST)

    if config.bind_host != LOOPBACK_HOST:
        app.dependency_overrides[get_runtime] = get_host_runtime
    return app


if __name__ == "__main__":
    stack_config = read_stack_config()
    run_command(
        lambda: create_development_runtime(stack_config),
        lambda runtime: create_development_app(stack_config, runtime),
    )
