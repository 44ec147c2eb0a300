import os
import signal
import sys
from uuid import uuid4

import pytest
from sqlalchemy import make_url

from dev import postgres
from dev.logins import seed_test_logins
from dev.scripted_generator import ScriptedSqlGenerator
from rowbeam.ask.schemas import AskRequest
from tests.support.api import build_ask_body
from tests.support.database import fetch_rows, get_connection, get_credit_balance
from tests.support.server_process import SERVER_DIRECTORY, ServerProcess


def start_dev_server(directory, *arguments):
    return ServerProcess(
        [sys.executable, "-m", "dev", "--port", "0", "--temporary", *arguments],
        directory / "server.log",
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"OPENAI_API_KEY": ""},
    )


@pytest.fixture(scope="module")
def dev_server(tmp_path_factory):
    with start_dev_server(tmp_path_factory.mktemp("dev")) as dev_server:
        yield dev_server


def generate_scripted_sql(question):
    request = AskRequest.model_validate(build_ask_body(question=question))
    return ScriptedSqlGenerator().generate_sql(request, "hash")


def test_demo_login_signs_in_with_printed_code(dev_server):
    email = "demo@rowbeam.test"
    dev_server.post("/auth/code", json={"email": email})
    code = dev_server.wait_for_log(rf"Sign-in code for {email}: (\d{{6}})")

    response = dev_server.post("/auth/verify", json={"email": email, "code": code})

    assert response.json()["account"] == {"email": email, "creditBalance": 3}


def test_code_route_returns_current_code(dev_server):
    email = "empty@rowbeam.test"
    dev_server.post("/auth/code", json={"email": email})
    code = dev_server.get("/dev/sign-in-code", params={"email": email}).json()["code"]

    assert dev_server.post("/auth/verify", json={"email": email, "code": code}).status_code == 200


def test_account_route_returns_valid_token(dev_server):
    account = {"email": "new@rowbeam.test", "creditBalance": 7}
    token = dev_server.post("/dev/accounts", json=account).json()["token"]

    assert (
        dev_server.get("/account", headers={"Authorization": f"Bearer {token}"}).json() == account
    )


def test_temporary_database_is_dropped_despite_second_signal(database, tmp_path):
    name = f"rowbeam_test_{uuid4().hex}"
    query = "SELECT datname FROM pg_database WHERE datname = %s"
    with start_dev_server(tmp_path, "--database", name) as dev_server:
        dev_server.get("/health")
        assert fetch_rows(query, name) == [(name,)]

        dev_server.process.send_signal(signal.SIGINT)  # Leaving the block sends SIGTERM.

    assert fetch_rows(query, name) == []


def test_unreachable_postgresql_is_named_in_one_line(monkeypatch, tmp_path):
    monkeypatch.setattr(postgres, "SERVER_URL", make_url(f"postgresql:///postgres?host={tmp_path}"))

    with pytest.raises(SystemExit, match=r"^Cannot use PostgreSQL at .*DATABASE_URL.*$"):
        postgres.create_database("rowbeam_unused")


@pytest.mark.parametrize(("initial_balance", "expected_balance"), [(1, 3), (52, 52)])
def test_seeding_tops_up_demo_login(app, create_account, initial_balance, expected_balance):
    account = create_account(initial_balance)
    get_connection().execute("UPDATE accounts SET email = 'demo@rowbeam.test'")

    with app.app_context():
        seed_test_logins()

    assert get_credit_balance(account.id) == expected_balance


@pytest.mark.parametrize("question", ["show all orders", " SHOW  all\norders ?! "])
def test_scripted_question_ignores_case_spaces_and_final_punctuation(question):
    assert generate_scripted_sql(question).sql == "SELECT *\nFROM orders\nORDER BY created_at DESC"


def test_unlisted_question_asks_for_api_key():
    answer = generate_scripted_sql("Average order value")

    assert answer.sql is None
    assert "OPENAI_API_KEY" in answer.explanation
