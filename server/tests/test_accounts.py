from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from tests.support.api import (
    build_auth_headers,
    build_fake_receipt,
    get_error,
    post_question,
    post_receipt,
)
from tests.support.database import dump_database, get_credit_balance


def get_account(client, account):
    return client.get("/account", headers=build_auth_headers(account))


def read_claims(account):
    return jwt.decode(account.token, options={"verify_signature": False})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/account"),
        ("DELETE", "/account"),
        ("POST", "/auth/sign-out"),
        ("POST", "/ask"),
        ("GET", "/orders"),
        ("POST", "/orders"),
        ("POST", "/orders/verify"),
    ],
)
def test_route_requires_token(client, method, path):
    assert get_error(client.open(path, method=method)) == (401, "unauthorized")


@pytest.mark.parametrize(
    "header",
    [
        "",
        "Bearer",
        "Bearer x",
        "Bearer a.b.c",
        "Bearer a b",
        "Bearer a=b",
        "Bearer é",
        "Basic eDp5",
    ],
)
def test_malformed_authorization_gives_401(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("claims", [{"exp": 1}, {"sub": str(uuid4())}, {"sub": "x"}, {"sub": 1}])
def test_token_with_invalid_claims_gives_401(client, settings, account, claims):
    token = jwt.encode(read_claims(account) | claims, settings.secret_key.get_secret_value())

    assert get_error(get_account(client, account._replace(token=token))) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_with_invalid_signature_gives_401(client, account, key, algorithm):
    token = jwt.encode(read_claims(account), key, algorithm)

    assert get_error(get_account(client, account._replace(token=token))) == (401, "unauthorized")


def test_token_lasts_30_days(account):
    claims = read_claims(account)

    assert timedelta(seconds=claims["exp"] - claims["iat"]) == timedelta(days=30)


def test_sign_out_revokes_token(client, account):
    client.post("/auth/sign-out", headers=build_auth_headers(account))

    assert get_error(get_account(client, account)) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(client, mailer, account):
    client.post("/auth/code", json={"email": account.email})
    body = {"email": account.email, "code": mailer.code_by_email[account.email]}
    other_token = client.post("/auth/verify", json=body).json["token"]

    client.post("/auth/sign-out", headers=build_auth_headers(account))

    assert get_account(client, account._replace(token=other_token)).status_code == 200


def test_deletion_revokes_token(client, account):
    client.delete("/account", headers=build_auth_headers(account))

    assert get_error(get_account(client, account)) == (401, "unauthorized")


def test_deletion_removes_all_account_rows(client, account, order_id):
    post_receipt(client, account, order_id, build_fake_receipt(order_id))
    post_question(client, account)

    client.delete("/account", headers=build_auth_headers(account))

    dump = dump_database()
    assert account.email not in dump
    assert str(account.id) not in dump


def test_deletion_keeps_other_accounts(client, account, create_account):
    other_account = create_account(credit_balance=3)

    client.delete("/account", headers=build_auth_headers(account))

    assert get_credit_balance(other_account.id) == 3
