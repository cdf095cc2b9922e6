import logging
from contextlib import redirect_stderr
from io import StringIO

import pytest
import structlog

from daycatch.captures import router as captures_router
from daycatch.core.logs import configure_logging
from daycatch.main import create_production_runtime


@pytest.fixture
def read_logs():
    previous_handlers = list(logging.root.handlers)
    with redirect_stderr(StringIO()) as stream:
        configure_logging("INFO")
    yield stream.getvalue
    structlog.reset_defaults()
    logging.basicConfig(level=logging.WARNING, handlers=previous_handlers, force=True)


def test_server_without_its_secrets_names_them_and_does_not_start(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)

    with pytest.raises(SystemExit, match=r"SESSION_SECRET.*\n.*TOKEN_ENCRYPTION_KEYS"):
        create_production_runtime()


def test_migrated_server_is_ready(server):
    assert server.client.get("/health/ready").status_code == 204


def test_oversized_upload_is_refused_with_its_limit(dana):
    response = dana.upload_capture(source="file", files=[bytes(21 * 1024 * 1024)])

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]


def test_log_holds_the_request_id_but_no_code(server, read_logs):
    response = server.client.get("/invite/K7MQ4XRD")

    logs = read_logs()
    assert response.headers["X-Request-ID"] in logs
    assert "K7MQ4XRD" not in logs


def test_logged_exception_holds_no_capture_text(dana, read_logs, monkeypatch):
    monkeypatch.setattr(captures_router, "extract_events", lambda document, _: int(document.text))

    response = dana.send_request(
        "POST", "/captures/preview", json={"text": "Therapy", "locale": "en"}
    )

    logs = read_logs()
    assert response.status_code == 500
    assert "ValueError" in logs
    assert "Therapy" not in logs
