from io import BytesIO, StringIO

import pytest
from flask.logging import default_handler
from pydantic import SecretStr

from dev.postgres import get_database_url
from rowbeam.app import create_app
from rowbeam.auth.mailer import MailError
from tests.support.api import build_ask_body, get_error, post_question
from tests.support.database import DATABASE_NAME, fetch_rows


@pytest.fixture
def log_stream(monkeypatch):
    stream = StringIO()
    monkeypatch.setattr(default_handler, "stream", stream)
    return stream


def test_unknown_path_has_error_shape(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_unsupported_method_has_error_shape(client):
    response = client.get("/ask")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.headers["Allow"]


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"null",
        b'{"email": NaN}',
        b'{"email": "\xff"}',
        b'{"\\ud800": 1}',
        pytest.param(b"[" * 100_000, id="deep nesting"),
        pytest.param(b"9" * 100_000, id="long integer"),
    ],
)
def test_malformed_body_gives_400(client, body):
    response = client.post("/auth/code", data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_question_body_over_1_mb_gives_413(client, account):
    response = post_question(client, account, build_ask_body(question="a" * 1024 * 1024))

    assert get_error(response) == (413, "request_too_large")
    assert response.json["message"] == "Body exceeds 1048576 bytes"


def test_chunked_body_over_default_limit_gives_413(client):
    response = client.post(
        "/events",
        input_stream=BytesIO(b" " * 200_000),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "request_too_large")
    assert response.json["message"] == "Body exceeds 131072 bytes"


def test_validation_error_omits_value(client):
    response = client.post("/auth/code", json={"email": "private text"})

    assert response.json["message"] == "email: Value error, not a valid email address"


def test_internal_error_omits_exception_message(client, create_account, sql_generator, log_stream):
    sql_generator.error = KeyError("private text")

    response = post_question(client, create_account(credit_balance=1))

    assert "builtins.KeyError" in log_stream.getvalue()
    assert "private text" not in log_stream.getvalue() + response.text


def test_log_names_cause_without_its_message(client, mailer, log_stream):
    mailer.error = MailError()
    mailer.error.__cause__ = OSError("Recipient ada@example.com refused")

    client.post("/auth/code", json={"email": "ada@example.com"})

    assert "Caused by builtins.OSError" in log_stream.getvalue()
    assert "ada@example.com" not in log_stream.getvalue()


def test_health_reports_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_reports_unavailable_database(settings, services):
    settings.database_url = SecretStr(get_database_url(f"{DATABASE_NAME}_missing"))

    response = create_app(settings, services).test_client().get("/health")

    assert get_error(response) == (503, "database_unavailable")


def test_server_replaces_closed_database_connections(client):
    client.get("/health")
    fetch_rows(
        "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
    )

    assert client.get("/health").status_code == 200
