from unittest.mock import ANY

import psycopg
import pytest

from rowbeam.database import db
from tests.support.api import (
    build_auth_headers,
    build_fake_receipt,
    get_error,
    get_order_statuses,
    post_order,
    post_receipt,
)
from tests.support.database import get_connection, get_credit_balance, get_ledger


def test_list_has_balance_and_packs(client, create_account):
    response = client.get("/orders", headers=build_auth_headers(create_account(credit_balance=3)))

    assert response.json == {
        "creditBalance": 3,
        "packs": [
            {"id": "credits_50", "productId": "credits_50", "creditCount": 50},
            {"id": "credits_200", "productId": "credits_200", "creditCount": 200},
            {"id": "credits_1000", "productId": "credits_1000", "creditCount": 1000},
        ],
        "orders": [],
    }


def test_order_takes_credit_count_from_pack(client, account):
    response = post_order(client, account, packId="credits_200", amountMinor=1, currency="EUR")

    assert response.status_code == 201
    assert response.json == {
        "id": ANY,
        "packId": "credits_200",
        "creditCount": 200,
        "amountMinor": 1,
        "currency": "EUR",
        "status": "created",
        "createdAt": ANY,
    }


@pytest.mark.parametrize(
    "overrides",
    [
        {"packId": "credits_7"},
        {"packId": "\x00"},
        {"amountMinor": -1},
        {"amountMinor": 2**63},
        {"currency": "USD\n"},
        {"creditCount": 1000},
    ],
)
def test_invalid_order_is_rejected(client, account, overrides):
    assert get_error(post_order(client, account, **overrides)) == (400, "invalid_request")


def test_history_omits_unpaid_orders(client, account, order_id):
    assert get_order_statuses(client, account) == []


def test_history_omits_other_accounts(client, account, order_id, create_account):
    post_receipt(client, account, order_id, build_fake_receipt(order_id))

    assert get_order_statuses(client, create_account()) == []


def test_history_is_newest_first(client, account, order_id):
    post_receipt(client, account, order_id, build_fake_receipt(order_id))
    post_receipt(client, account, post_order(client, account).json["id"], "invalid")

    assert get_order_statuses(client, account) == ["failed", "paid"]


def test_receipt_credits_order(client, account, order_id):
    response = post_receipt(client, account, order_id, build_fake_receipt(order_id))

    assert response.json["order"]["status"] == "paid"
    assert response.json["creditBalance"] == get_credit_balance(account.id) == 50


def test_repeated_receipt_succeeds_without_crediting(client, account, order_id):
    first_response = post_receipt(client, account, order_id, build_fake_receipt(order_id))

    second_response = post_receipt(client, account, order_id, build_fake_receipt(order_id))

    assert second_response.json == first_response.json
    assert get_ledger(account.id) == [("purchase", 50)]


def test_receipt_replayed_on_new_order_credits_nothing(client, account, order_id):
    receipt = build_fake_receipt(order_id)
    post_receipt(client, account, order_id, receipt)

    response = post_receipt(client, account, post_order(client, account).json["id"], receipt)

    assert get_error(response) == (422, "receipt_invalid")
    assert get_credit_balance(account.id) == 50


def test_transaction_credits_only_one_order(client, account, order_id):
    post_receipt(client, account, order_id, build_fake_receipt(order_id, "1001"))
    new_order_id = post_order(client, account).json["id"]

    response = post_receipt(client, account, new_order_id, build_fake_receipt(new_order_id, "1001"))

    assert get_error(response) == (422, "receipt_invalid")
    assert get_credit_balance(account.id) == 50


def test_order_accepts_only_one_transaction(client, account, order_id):
    post_receipt(client, account, order_id, build_fake_receipt(order_id, "1001"))

    response = post_receipt(client, account, order_id, build_fake_receipt(order_id, "1002"))

    assert get_error(response) == (422, "receipt_invalid")
    assert get_credit_balance(account.id) == 50


def test_ledger_constraint_rejects_second_purchase_entry(client, account, order_id):
    post_receipt(client, account, order_id, build_fake_receipt(order_id))

    with pytest.raises(psycopg.errors.UniqueViolation):
        get_connection().execute(
            "INSERT INTO credit_ledger (id, account_id, delta, reason, order_id) "
            "SELECT gen_random_uuid(), account_id, delta, reason, order_id FROM credit_ledger"
        )


def test_order_of_other_account_is_not_found(client, order_id, create_account):
    response = post_receipt(client, create_account(), order_id, build_fake_receipt(order_id))

    assert get_error(response) == (404, "order_not_found")


def test_receipt_of_other_account_credits_nothing(client, order_id, create_account):
    other_account = create_account()
    other_order_id = post_order(client, other_account).json["id"]

    response = post_receipt(client, other_account, other_order_id, build_fake_receipt(order_id))

    assert get_error(response) == (422, "receipt_invalid")
    assert get_credit_balance(other_account.id) == 0


def test_valid_receipt_credits_failed_order(client, account, order_id):
    post_receipt(client, account, order_id, "invalid")

    post_receipt(client, account, order_id, build_fake_receipt(order_id))

    assert get_credit_balance(account.id) == 50


def test_invalid_receipt_does_not_fail_paid_order(client, account, order_id):
    post_receipt(client, account, order_id, build_fake_receipt(order_id))

    post_receipt(client, account, order_id, "invalid")

    assert get_order_statuses(client, account) == ["paid"]


def test_no_connection_is_held_during_store_call(client, account, order_id, apple_store):
    connection_counts = []
    verify_receipt = apple_store.verify_receipt

    def record_connection_count(receipt):
        connection_counts.append(db.engine.pool.checkedout())
        return verify_receipt(receipt)

    apple_store.verify_receipt = record_connection_count

    post_receipt(client, account, order_id, build_fake_receipt(order_id))

    assert connection_counts == [0]
