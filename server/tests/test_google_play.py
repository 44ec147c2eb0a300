import pytest

from rowbeam.orders.google_play import GooglePlayClient
from tests.support.api import get_error, get_order_statuses, post_receipt
from tests.support.database import get_credit_balance, get_ledger
from tests.support.google_server import GoogleServer, build_line_item


@pytest.fixture
def google_server():
    with GoogleServer() as server:
        yield server


@pytest.fixture
def google_store(google_server, tmp_path):
    return GooglePlayClient(google_server.create_settings(tmp_path))


@pytest.fixture
def post_token(client, account, order_id):
    return lambda token: post_receipt(client, account, order_id, token, store="google")


def test_purchase_is_credited(google_server, order_id, post_token):
    assert post_token(google_server.add_purchase(order_id)).json["creditBalance"] == 50


def test_credited_purchase_is_acknowledged_once(google_server, order_id, post_token):
    token = google_server.add_purchase(order_id)

    post_token(token)
    post_token(token)

    assert google_server.acknowledged_tokens == [token]


def test_acknowledgement_failure_keeps_credits(google_server, order_id, post_token):
    google_server.acknowledge_status = 500

    assert post_token(google_server.add_purchase(order_id)).json["creditBalance"] == 50


@pytest.mark.parametrize(
    "overrides",
    [
        {"state": "CANCELLED"},
        {"productLineItem": [build_line_item(product_id="credits_200")]},
        {"productLineItem": [build_line_item(quantity=2)]},
        {"obfuscatedExternalProfileId": "00000000-0000-4000-8000-000000000000"},
        {"obfuscatedExternalProfileId": None},
        {"testPurchaseContext": {"fopType": "TEST"}},
        {"testPurchaseContext": {}},
    ],
)
def test_mismatched_purchase_credits_nothing(
    google_server, account, order_id, post_token, overrides
):
    response = post_token(google_server.add_purchase(order_id, **overrides))

    assert get_error(response) == (422, "receipt_invalid")
    assert get_credit_balance(account.id) == 0
    assert google_server.acknowledged_tokens == []


def test_unknown_token_is_rejected(post_token):
    assert get_error(post_token("unknown")) == (422, "receipt_invalid")


def test_token_stays_one_path_segment(google_server, order_id, post_token):
    token = google_server.add_purchase(order_id)

    assert get_error(post_token(f"other/../{token}")) == (422, "receipt_invalid")


def test_test_purchase_credits_configured_account(
    google_server, settings, account, order_id, post_token
):
    settings.sandbox_account_emails = {account.email}
    token = google_server.add_purchase(order_id, testPurchaseContext={"fopType": "TEST"})

    assert post_token(token).json["creditBalance"] == 50


def test_pending_purchase_credits_nothing(google_server, account, order_id, post_token):
    response = post_token(google_server.add_purchase(order_id, state="PENDING"))

    assert get_error(response) == (409, "purchase_pending")
    assert get_credit_balance(account.id) == 0


def test_pending_purchase_is_credited_once_paid(google_server, order_id, post_token):
    post_token(google_server.add_purchase(order_id, state="PENDING"))

    assert post_token(google_server.add_purchase(order_id)).json["creditBalance"] == 50


@pytest.mark.parametrize("status", [200, 401, 403, 429, 500])
def test_google_error_does_not_fail_order(
    client, google_server, account, order_id, post_token, status
):
    google_server.error_status = status

    assert get_error(post_token(google_server.add_purchase(order_id))) == (503, "store_unavailable")
    assert get_order_statuses(client, account) == []


def test_connection_failure_is_retryable(google_server, order_id, post_token):
    google_server.stop_server()

    assert get_error(post_token(google_server.add_purchase(order_id))) == (503, "store_unavailable")


def test_poll_reads_every_page_of_refunds(cli, google_server, account, order_id, post_token):
    token = google_server.add_purchase(order_id)
    post_token(token)
    google_server.voided_tokens = ["unknown", token]

    result = cli.invoke(args=["poll-google-refunds"])

    assert result.stdout == "Refunded orders: 1\n"
    assert get_credit_balance(account.id) == 0


def test_repeated_poll_adds_one_ledger_entry(cli, google_server, account, order_id, post_token):
    token = google_server.add_purchase(order_id)
    post_token(token)
    google_server.voided_tokens = [token]
    cli.invoke(args=["poll-google-refunds"])

    result = cli.invoke(args=["poll-google-refunds"])

    assert result.stdout == "Refunded orders: 0\n"
    assert get_ledger(account.id) == [("purchase", 50), ("refund", -50)]


def test_poll_accepts_empty_list(cli):
    assert cli.invoke(args=["poll-google-refunds"]).stdout == "Refunded orders: 0\n"


def test_poll_reports_google_error(cli, google_server):
    google_server.error_status = 403

    result = cli.invoke(args=["poll-google-refunds"])

    assert result.exit_code == 1
    assert "Google Play returned status 403" in result.stderr
