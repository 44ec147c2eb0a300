from collections import Counter
from datetime import timedelta

import pytest
from pydantic import SecretStr

from rowbeam.auth.mailer import MailError
from tests.support.api import get_error
from tests.support.concurrency import run_concurrently
from tests.support.database import advance_clock, fetch_rows

EMAIL = "ada@example.com"


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.code_by_email[EMAIL]


@pytest.fixture
def incorrect_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_first_sign_in_creates_account_without_credits(client, code):
    response = verify_code(client, code)

    assert response.json["account"] == {"email": EMAIL, "creditBalance": 0}


def test_token_opens_existing_account(client, mailer, create_account):
    email = create_account(credit_balance=3).email
    request_code(client, email)
    token = verify_code(client, mailer.code_by_email[email], email).json["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json == {"email": email, "creditBalance": 3}


@pytest.mark.parametrize(
    ("text", "expected_email"),
    [
        (" Ada@Example.COM\r\n", EMAIL),
        ("\u00a0ada@example.com", EMAIL),
        ("o'neil+db@example.com", "o'neil+db@example.com"),
        ("ada@Bücher.example.com", "ada@xn--bcher-kva.example.com"),
    ],
)
def test_email_is_normalized(client, mailer, text, expected_email):
    request_code(client, text)

    response = verify_code(client, mailer.code_by_email[expected_email], text)

    assert response.json["account"]["email"] == expected_email


@pytest.mark.parametrize(
    "text",
    [
        "",
        "ada",
        "ada@example",
        "a\x00da@example.com",
        "ada@example.com, bob@example.com",
        "ada@example.com\r\nBcc: bob@example.com",
    ],
)
def test_invalid_email_is_rejected(client, text):
    assert get_error(request_code(client, text)) == (400, "invalid_request")


def test_code_response_does_not_reveal_account(client, account):
    expected_body = {"resendAfterSeconds": 60}

    assert request_code(client, account.email).json == request_code(client).json == expected_body


def test_verify_response_does_not_reveal_account(client, account):
    assert verify_code(client, "123456", account.email).json == verify_code(client, "123456").json


def test_code_is_stored_as_sha256_hash(code):
    assert fetch_rows("SELECT length(code_hash) FROM sign_in_codes") == [(64,)]


def test_code_hash_depends_on_secret_key(client, settings, code):
    settings.secret_key = SecretStr("a-different-key")

    assert get_error(verify_code(client, code)) == (400, "code_incorrect")


def test_incorrect_code_is_rejected(client, incorrect_code):
    assert get_error(verify_code(client, incorrect_code)) == (400, "code_incorrect")


def test_code_is_valid_only_for_its_email(client, code):
    assert get_error(verify_code(client, code, "bob@example.com")) == (400, "code_expired")


def test_code_is_single_use_under_concurrency(client, code):
    statuses = run_concurrently(10, lambda _: verify_code(client, code).status_code)

    assert Counter(statuses) == {200: 1, 400: 9}


def test_code_is_valid_after_nine_minutes(client, code):
    advance_clock(timedelta(minutes=9))

    assert verify_code(client, code).status_code == 200


def test_code_expires_after_ten_minutes(client, code):
    advance_clock(timedelta(minutes=10))

    assert get_error(verify_code(client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, incorrect_code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, incorrect_code)

    assert verify_code(client, code).status_code == expected_status


def test_attempt_limit_holds_under_concurrency(client, incorrect_code):
    codes = run_concurrently(20, lambda _: verify_code(client, incorrect_code).json["code"])

    assert Counter(codes) == {"code_incorrect": 5, "code_expired": 15}


def test_early_resend_reports_remaining_time(client, code):
    advance_clock(timedelta(seconds=20))

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 40


def test_early_resend_keeps_current_code(client, code):
    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_resend_replaces_code(client, code, incorrect_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: int(incorrect_code))
    advance_clock(timedelta(seconds=60))
    request_code(client)

    assert get_error(verify_code(client, code)) == (400, "code_incorrect")


def test_mail_failure_is_reported(client, mailer):
    mailer.error = MailError()

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_mail_failure_allows_immediate_retry(client, mailer):
    mailer.error = MailError()
    request_code(client)
    mailer.error = None

    assert request_code(client).status_code == 200
