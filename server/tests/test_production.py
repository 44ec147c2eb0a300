"""Runs the production entry point under gunicorn, from a copy without dev/ and tests/."""

import os
import re
import shutil
import signal
import subprocess
import sys
from types import SimpleNamespace

import pytest
import requests
import trustme
from pydantic import SecretStr

from rowbeam.settings import OpenAiSettings
from tests.support.api import build_fake_receipt, post_question, post_receipt
from tests.support.apple_authority import AppleAuthority
from tests.support.concurrency import run_concurrently
from tests.support.database import get_credit_balance, get_ledger
from tests.support.google_server import GoogleServer
from tests.support.http_server import build_json_response
from tests.support.openai_server import OpenAiServer, build_answer_response
from tests.support.server_process import SERVER_DIRECTORY, ServerProcess
from tests.support.smtp_server import run_smtp_server


@pytest.fixture(scope="module")
def deployment_directory(tmp_path_factory):
    destination = tmp_path_factory.mktemp("deployment") / "server"
    ignore = shutil.ignore_patterns(".*", "dev", "tests")
    return shutil.copytree(SERVER_DIRECTORY, destination, ignore=ignore)


@pytest.fixture(scope="module")
def external_servers(deployment_directory):
    """Local stand-ins for OpenAI, Apple, Google and the mail provider."""
    ca = trustme.CA()
    ca.cert_pem.write_to_path(deployment_directory / "ca.pem")
    with (
        OpenAiServer() as openai,
        AppleAuthority() as apple,
        GoogleServer() as google,
        run_smtp_server(ca.issue_cert("127.0.0.1")) as inbox,
    ):
        yield SimpleNamespace(openai=openai, apple=apple, google=google, inbox=inbox)


@pytest.fixture(scope="module")
def process_options(database, default_settings, deployment_directory, external_servers):
    settings_groups = [
        default_settings,
        OpenAiSettings(openai_api_key="test-key", openai_base_url=external_servers.openai.url),
        external_servers.inbox.settings,
        external_servers.apple.create_settings(deployment_directory),
        external_servers.google.create_settings(deployment_directory),
    ]
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for settings in settings_groups
        for name, value in settings.model_dump(exclude_unset=True).items()
    }
    environment["SSL_CERT_FILE"] = str(deployment_directory / "ca.pem")
    return {"cwd": deployment_directory, "env": os.environ | environment}


@pytest.fixture(scope="module")
def servers(deployment_directory, process_options):
    command = [sys.executable, "-m", "gunicorn", "--bind", "127.0.0.1:0", "--workers", "1"]
    with (
        ServerProcess(
            command, deployment_directory / "first.log", **process_options
        ) as first_server,
        ServerProcess(
            command, deployment_directory / "second.log", **process_options
        ) as second_server,
    ):
        yield [first_server, second_server]


@pytest.fixture
def server(servers, app):
    """Depends on `app`, which empties the database after the test."""
    return servers[0]


def test_migrations_match_models(process_options):
    command = [sys.executable, "-m", "flask", "db", "check"]

    result = subprocess.run(command, capture_output=True, text=True, **process_options)

    assert result.returncode == 0, result.stderr


def test_code_mailed_by_one_server_works_on_another(server, servers, external_servers):
    email = "ada@example.com"
    server.post("/auth/code", json={"email": email})
    [code] = re.findall(r"\d{6}", external_servers.inbox.messages[-1].get_content())

    response = servers[1].post("/auth/verify", json={"email": email, "code": code})

    assert response.json()["account"] == {"email": email, "creditBalance": 0}


@pytest.mark.parametrize("store", ["apple", "google"])
def test_20_verifications_on_two_servers_credit_once(
    servers, external_servers, account, order_id, store
):
    if store == "apple":
        receipt = external_servers.apple.sign_transaction(order_id)
    else:
        receipt = external_servers.google.add_purchase(order_id)

    responses = run_concurrently(
        20, lambda index: post_receipt(servers[index % 2], account, order_id, receipt, store)
    )

    assert [response.json().get("creditBalance") for response in responses] == [50] * 20
    assert get_ledger(account.id) == [("purchase", 50)]


def test_worker_killed_during_question_charges_nothing(
    server, external_servers, create_account, monkeypatch
):
    account = create_account(credit_balance=1)
    worker_pid = int(server.wait_for_log(r"Booting worker with pid: (\d+)"))

    def kill_worker():
        os.kill(worker_pid, signal.SIGKILL)
        return build_answer_response()

    monkeypatch.setattr(external_servers.openai, "create_response", kill_worker)
    with pytest.raises(requests.ConnectionError):
        post_question(server, account)
    monkeypatch.undo()

    assert get_credit_balance(account.id) == 1
    assert post_question(server, account).json()["sql"] == "SELECT 1"


def test_logs_omit_content_and_tokens(server, external_servers, create_account, monkeypatch):
    account = create_account(credit_balance=1)
    error_response = build_json_response({"error": {"message": "Invalid table customers"}}, 400)
    monkeypatch.setattr(external_servers.openai, "create_response", lambda: error_response)

    post_question(server, account)

    server.wait_for_log("POST /ask 502")
    for private_text in ("customers", account.token, account.email):
        assert private_text not in server.read_log()


def test_development_routes_are_absent(server):
    assert server.post("/dev/accounts", json={}).status_code == 404


def test_test_logins_are_rejected(server):
    assert server.post("/auth/code", json={"email": "demo@rowbeam.test"}).status_code == 400


@pytest.mark.parametrize("store", ["apple", "google"])
def test_fake_receipt_is_rejected(server, account, order_id, store):
    response = post_receipt(server, account, order_id, build_fake_receipt(order_id), store)

    assert response.json()["code"] == "receipt_invalid"
