import gzip
import socket
import time
from dataclasses import replace
from ipaddress import ip_address
from itertools import chain, repeat
from threading import Event

import pytest

from daycatch.readers.errors import ReaderErrorCode
from daycatch.readers.web.fetching import MAX_PAGE_BYTES, MAX_REDIRECT_COUNT, FetchPolicy
from daycatch.readers.web.reader import read_url
from tests.readers.icalendar.calendars import build_calendar, build_event
from tests.readers.support import CONTEXT, expect_reader_error

SITE_ADDRESS = ip_address("127.0.0.1")
INTERNAL_ADDRESS = ip_address("127.0.0.2")
ADDRESSES_BY_HOST = {
    "school.test": [SITE_ADDRESS],
    "mixed.test": [SITE_ADDRESS, INTERNAL_ADDRESS],
}


def resolve_test_host(host):
    if host not in ADDRESSES_BY_HOST:
        raise socket.gaierror
    return ADDRESSES_BY_HOST[host]


SITE_POLICY = FetchPolicy(resolve_test_host, lambda address: address == SITE_ADDRESS)
SHORT_TIMEOUT_POLICY = replace(SITE_POLICY, timeout_seconds=0.3)


def read_text(url, policy=SITE_POLICY):
    return read_url(url, CONTEXT, policy).text


def generate_slow_bytes():
    while True:
        time.sleep(0.02)
        yield b"a"


@pytest.mark.parametrize(
    ("content_type", "body", "expected_text"),
    [
        ("text/html", b"<p>Fair on <b>May 1</b></p>", "Fair on May 1"),
        ("text/html", b"Fair on <b>May 1</b>", "Fair on May 1"),
        ("text/plain", b"Fair <indoors> on May 1", "Fair <indoors> on May 1"),
        ("text/plain; charset=iso-8859-2", "Łódź May 1".encode("iso-8859-2"), "Łódź May 1"),
        (
            "application/octet-stream",
            build_calendar(build_event("SUMMARY:Fair", "DTSTART:20270501")).encode(),
            "Fair: May 1, 2027",
        ),
    ],
)
def test_chooses_reader_by_content(site, content_type, body, expected_text):
    site.set_response(body=body, headers={"Content-Type": content_type})

    assert read_text(site.get_url()) == expected_text


def test_rejects_download_without_reader(site):
    site.set_response(body=b"PK\x03\x04\x00\x00")

    with expect_reader_error(ReaderErrorCode.UNSUPPORTED_FILE):
        read_text(site.get_url())


def test_request_names_host_of_link(site):
    site.set_response(body=b"Fair")

    read_text(site.get_url())

    assert site.request_headers[0]["Host"] == f"school.test:{site.server_port}"


def test_accepts_certificate_for_host_of_link(site):
    policy = replace(SITE_POLICY, ssl_context=site.enable_tls("school.test"))
    site.set_response(body=b"Fair", headers={"Content-Length": 4})

    assert read_text(site.get_url(), policy) == "Fair"


def test_rejects_certificate_for_other_host(site):
    policy = replace(SITE_POLICY, ssl_context=site.enable_tls("other.test"))
    site.set_response(body=b"Fair", headers={"Content-Length": 4})

    with expect_reader_error(ReaderErrorCode.PAGE_UNREACHABLE):
        read_text(site.get_url(), policy)


def test_default_guard_sends_nothing_to_loopback(site):
    with expect_reader_error(ReaderErrorCode.PAGE_BLOCKED):
        read_text(site.get_url(), FetchPolicy(resolve_host=resolve_test_host))

    assert site.request_headers == []


def test_blocks_host_with_one_forbidden_address(site):
    with expect_reader_error(ReaderErrorCode.PAGE_BLOCKED):
        read_text(site.get_url(host="mixed.test"))


def test_checks_address_again_after_redirect(site):
    site.set_redirect("/", "/next")
    verdicts = iter([True, False])

    with expect_reader_error(ReaderErrorCode.PAGE_BLOCKED):
        read_text(site.get_url(), replace(SITE_POLICY, is_allowed_address=lambda _: next(verdicts)))

    assert len(site.request_headers) == 1


def test_blocks_redirect_to_other_scheme(site):
    site.set_redirect("/", site.get_url().replace("http", "ftp"))

    with expect_reader_error(ReaderErrorCode.PAGE_BLOCKED):
        read_text(site.get_url())


def test_follows_redirects_up_to_limit(site):
    for index in range(MAX_REDIRECT_COUNT):
        site.set_redirect(f"/{index}", f"/{index + 1}")
    site.set_response(f"/{MAX_REDIRECT_COUNT}", b"Fair")

    assert read_text(site.get_url("/0")) == "Fair"


def test_stops_redirect_loop_at_limit(site):
    site.set_redirect("/", "/")

    with expect_reader_error(ReaderErrorCode.PAGE_UNREACHABLE):
        read_text(site.get_url())

    assert len(site.request_headers) == MAX_REDIRECT_COUNT + 1


def test_redirect_to_login_path_needs_login(site):
    site.set_redirect("/", "/accounts/login")
    site.set_response("/accounts/login", b"Welcome")

    with expect_reader_error(ReaderErrorCode.PAGE_NEEDS_LOGIN):
        read_text(site.get_url())


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (200, ReaderErrorCode.NO_READABLE_TEXT),
        (401, ReaderErrorCode.PAGE_NEEDS_LOGIN),
        (403, ReaderErrorCode.PAGE_NEEDS_LOGIN),
        (404, ReaderErrorCode.PAGE_UNREACHABLE),
        (503, ReaderErrorCode.PAGE_UNREACHABLE),
    ],
)
def test_status_of_empty_response_sets_error_code(site, status, expected_code):
    site.set_response(status=status)

    with expect_reader_error(expected_code):
        read_text(site.get_url())


@pytest.mark.parametrize("host", ["unknown.test", "[school"])
def test_unresolvable_link_is_unreachable(site, host):
    with expect_reader_error(ReaderErrorCode.PAGE_UNREACHABLE):
        read_text(site.get_url(host=host))


@pytest.mark.parametrize("prefix", [b"HTTP/1.0 200 OK\r\n\r\n", b"HTTP/1.0 200 OK\r\nX-Header: "])
def test_slow_endless_response_times_out(site, prefix):
    site.responses["/"] = chain([prefix], generate_slow_bytes())

    with expect_reader_error(ReaderErrorCode.PAGE_TIMEOUT):
        read_text(site.get_url(), SHORT_TIMEOUT_POLICY)


def test_slow_resolver_times_out(site):
    lookup_released = Event()

    def resolve_after_release(_host):
        lookup_released.wait(timeout=60)
        return []

    with expect_reader_error(ReaderErrorCode.PAGE_TIMEOUT):
        read_text(site.get_url(), replace(SHORT_TIMEOUT_POLICY, resolve_host=resolve_after_release))
    lookup_released.set()


def test_rejects_fast_endless_response(site):
    site.responses["/"] = chain([b"HTTP/1.0 200 OK\r\n\r\n"], repeat(b"a" * 65536))

    with expect_reader_error(ReaderErrorCode.PAGE_TOO_LARGE):
        read_text(site.get_url())


def test_rejects_declared_size_without_body(site):
    site.set_response(headers={"Content-Length": MAX_PAGE_BYTES + 1})

    with expect_reader_error(ReaderErrorCode.PAGE_TOO_LARGE):
        read_text(site.get_url())


def test_size_limit_applies_after_decompression(site):
    body = gzip.compress(bytes(MAX_PAGE_BYTES + 1))
    site.set_response(body=body, headers={"Content-Encoding": "gzip"})

    with expect_reader_error(ReaderErrorCode.PAGE_TOO_LARGE):
        read_text(site.get_url())


def test_ignores_proxy_from_environment(site, monkeypatch):
    monkeypatch.setenv("http_proxy", site.get_url(host="127.0.0.1"))
    site.set_response("/", b"direct")
    site.set_response(site.get_url(), b"proxied")

    assert read_text(site.get_url()) == "direct"


def test_ignores_credentials_from_environment(site, monkeypatch, tmp_path):
    netrc_path = tmp_path / "netrc"
    netrc_path.write_text("default login operator password secret")
    monkeypatch.setenv("NETRC", str(netrc_path))
    site.set_response(body=b"Fair")

    read_text(site.get_url())

    assert "Authorization" not in site.request_headers[0]
