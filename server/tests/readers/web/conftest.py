from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest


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

    def get_url(self, path="/", host="school.test"):
        return f"http://{host}:{self.server_port}{path}"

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
