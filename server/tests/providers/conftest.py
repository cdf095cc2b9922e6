from contextlib import closing
from functools import partial

import pytest

from daycatch.providers.protocol import ProviderName
from daycatch.providers.registry import ProviderRegistry
from provider_fake.app import create_provider_fake
from provider_fake.client import ProviderFakeClient
from provider_fake.serving import serve_app
from provider_fake.settings import build_google_settings, build_microsoft_settings
from tests.providers.support import create_connection


@pytest.fixture(scope="session")
def control():
    with (
        serve_app(create_provider_fake) as base_url,
        closing(ProviderFakeClient(base_url)) as client,
    ):
        yield client


@pytest.fixture(scope="session")
def registry(control):
    urls = (control.base_url, control.base_url)
    return ProviderRegistry(build_google_settings(*urls), build_microsoft_settings(*urls))


@pytest.fixture(params=ProviderName)
def provider_name(request):
    return request.param


@pytest.fixture
def connect_account(control, registry):
    return partial(create_connection, control, registry)


@pytest.fixture
def connection(connect_account, provider_name):
    return connect_account(provider_name)


@pytest.fixture
def google(connect_account):
    return connect_account(ProviderName.GOOGLE)


@pytest.fixture
def outlook(connect_account):
    return connect_account(ProviderName.MICROSOFT)
