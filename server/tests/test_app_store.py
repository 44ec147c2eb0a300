import pytest
from cryptography.x509.ocsp import OCSPCertStatus

from rowbeam.orders.app_store import AppStoreVerifier
from tests.support.api import (
    build_auth_headers,
    get_error,
    get_order_statuses,
    post_question,
    post_receipt,
)
from tests.support.apple_authority import AppleAuthority
from tests.support.concurrency import run_concurrently
from tests.support.database import get_credit_balance, get_ledger


@pytest.fixture
def apple_authority():
    with AppleAuthority() as authority:
        yield authority


@pytest.fixture
def apple_store(apple_authority, tmp_path):
    return AppStoreVerifier(apple_authority.create_settings(tmp_path))


@pytest.fixture
def receipt(apple_authority, order_id):
    return apple_authority.sign_transaction(order_id)


@pytest.fixture
def credited_receipt(client, account, order_id, receipt):
    post_receipt(client, account, order_id, receipt)
    return receipt


@pytest.fixture
def refund_notification(apple_authority, order_id):
    """The refund notification for `receipt`."""
    return apple_authority.sign_notification(
        "REFUND", apple_authority.sign_transaction(order_id, revocationDate=1)
    )


def post_notification(client, signed_payload):
    return client.post("/orders/apple-notifications", json={"signedPayload": signed_payload})


def test_signed_transaction_is_credited(client, account, order_id, receipt):
    assert post_receipt(client, account, order_id, receipt).json["creditBalance"] == 50


def test_account_token_is_case_insensitive(client, account, order_id, apple_authority):
    receipt = apple_authority.sign_transaction(order_id.upper())

    assert post_receipt(client, account, order_id.upper(), receipt).json["creditBalance"] == 50


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "credits_200"},
        {"quantity": 2},
        {"appAccountToken": "00000000-0000-4000-8000-000000000000"},
        {"appAccountToken": None},
        {"transactionId": None},
        {"revocationDate": 1},
        {"environment": "Sandbox"},
    ],
    ids=str,
)
def test_mismatched_transaction_credits_nothing(
    client, account, order_id, apple_authority, overrides
):
    receipt = apple_authority.sign_transaction(order_id, **overrides)

    assert get_error(post_receipt(client, account, order_id, receipt)) == (422, "receipt_invalid")
    assert get_credit_balance(account.id) == 0


@pytest.mark.parametrize("environment", ["Production", "Sandbox", "Xcode", "LocalTesting"])
def test_untrusted_chain_is_rejected(client, settings, account, order_id, environment):
    settings.sandbox_account_emails = {account.email}
    with AppleAuthority() as untrusted_authority:
        receipt = untrusted_authority.sign_transaction(order_id, environment=environment)

        response = post_receipt(client, account, order_id, receipt)

    assert get_error(response) == (422, "receipt_invalid")


def test_signature_of_other_transaction_is_rejected(
    client, account, order_id, apple_authority, receipt
):
    header, payload, _ = receipt.split(".")
    _, _, signature = apple_authority.sign_transaction(order_id, transactionId="7").split(".")

    response = post_receipt(client, account, order_id, f"{header}.{payload}.{signature}")

    assert get_error(response) == (422, "receipt_invalid")


def test_revoked_certificate_is_rejected(client, account, order_id, apple_authority, receipt):
    apple_authority.certificate_status = OCSPCertStatus.REVOKED

    assert get_error(post_receipt(client, account, order_id, receipt)) == (422, "receipt_invalid")


def test_ocsp_outage_is_retryable(client, account, order_id, apple_authority, receipt):
    apple_authority.stop_server()

    assert get_error(post_receipt(client, account, order_id, receipt)) == (503, "store_unavailable")


def test_sandbox_purchase_credits_configured_account(
    client, settings, account, order_id, apple_authority
):
    settings.sandbox_account_emails = {account.email}
    receipt = apple_authority.sign_transaction(order_id, environment="Sandbox")

    assert post_receipt(client, account, order_id, receipt).json["creditBalance"] == 50


def test_repeated_refund_adds_one_ledger_entry(
    client, account, credited_receipt, refund_notification
):
    statuses = run_concurrently(
        5, lambda _: post_notification(client, refund_notification).status_code
    )

    assert statuses == [204] * 5
    assert get_ledger(account.id) == [("purchase", 50), ("refund", -50)]
    assert get_order_statuses(client, account) == ["refunded"]


def test_refund_of_spent_credits_disables_ask(
    client, account, credited_receipt, refund_notification
):
    post_question(client, account)

    post_notification(client, refund_notification)

    assert get_credit_balance(account.id) == -1
    assert get_error(post_question(client, account)) == (402, "insufficient_credits")


def test_receipt_submitted_after_refund_adds_nothing(
    client, account, order_id, receipt, refund_notification
):
    post_notification(client, refund_notification)

    response = post_receipt(client, account, order_id, receipt)

    assert response.json["order"]["status"] == "refunded"
    assert get_credit_balance(account.id) == 0


@pytest.mark.parametrize(
    "notification_types",
    [
        ["REFUND", "REFUND_REVERSED"],
        ["REFUND_REVERSED", "REFUND"],
        ["REFUND", "REFUND_REVERSED", "REFUND", "REFUND_REVERSED"],
    ],
)
def test_reversal_restores_credits_in_any_delivery_order(
    client, account, apple_authority, credited_receipt, notification_types
):
    for notification_type in notification_types:
        post_notification(
            client, apple_authority.sign_notification(notification_type, credited_receipt)
        )

    assert get_ledger(account.id) == [("purchase", 50), ("refund", -50), ("refund_reversal", 50)]
    assert get_order_statuses(client, account) == ["paid"]


def test_refund_of_other_transaction_is_ignored(
    client, account, order_id, apple_authority, credited_receipt
):
    transaction = apple_authority.sign_transaction(order_id, transactionId="7")

    response = post_notification(client, apple_authority.sign_notification("REFUND", transaction))

    assert response.status_code == 204
    assert get_credit_balance(account.id) == 50


def test_other_notification_type_is_ignored(client, account, apple_authority, credited_receipt):
    notification = apple_authority.sign_notification("CONSUMPTION_REQUEST", credited_receipt)

    assert post_notification(client, notification).status_code == 204
    assert get_credit_balance(account.id) == 50


def test_refund_for_deleted_account_is_accepted(
    client, account, credited_receipt, refund_notification
):
    client.delete("/account", headers=build_auth_headers(account))

    assert post_notification(client, refund_notification).status_code == 204


def test_sandbox_refund_is_applied(client, settings, account, order_id, apple_authority):
    settings.sandbox_account_emails = {account.email}
    receipt = apple_authority.sign_transaction(order_id, environment="Sandbox")
    post_receipt(client, account, order_id, receipt)

    post_notification(client, apple_authority.sign_notification("REFUND", receipt, "Sandbox"))

    assert get_order_statuses(client, account) == ["refunded"]


def test_notification_from_untrusted_chain_is_rejected(client, account, credited_receipt):
    with AppleAuthority() as untrusted_authority:
        notification = untrusted_authority.sign_notification("REFUND", credited_receipt)

        response = post_notification(client, notification)

    assert get_error(response) == (422, "receipt_invalid")
    assert get_credit_balance(account.id) == 50
