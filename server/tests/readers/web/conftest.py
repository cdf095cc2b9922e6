import ssl
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest
import trustme


class SiteHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_headers.append(self.headers)
        with suppress(ConnectionError):
            for chunk in self.server.responses[self.path]:
                self.wfile.write(chunk)


class Site(ThreadingHTTPServer):
    """A loopback web server. `responses` maps a path to the chunks of a raw HTTP response."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SiteHandler)
        self.responses = {}
        self.request_headers = []
        self.ssl_context = None

    def get_request(self):
        connection, address = super().get_request()
        if self.ssl_context:
            connection = self.ssl_context.wrap_socket(connection, server_side=True)
        return connection, address

    def enable_tls(self, certificate_host):
        """Return a client context that trusts the issuer of the site's certificate."""
        authority = trustme.CA()
        self.ssl_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(certificate_host).configure_cert(self.ssl_context)
        return ssl.create_default_context(cadata=authority.cert_pem.bytes().decode())

    def get_url(self, path="/", host="school.test"):
        scheme = "https" if self.ssl_context else "http"
        return f"{scheme}://{host}:{self.server_port}{path}"

    def set_response(self, path="/", body=b"", status=200, headers=None):
        header_lines = "".join(f"{name}: {value}\r\n" for name, value in (headers or {}).items())
        self.responses[path] = [f"HTTP/1.0 {status} X\r\n{header_lines}\r\n".encode(), body]

    def set_redirect(self, path, location):
        self.set_response(path, status=302, headers={"Location": location})


@pytest.fixture
def site():
    with Site() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
