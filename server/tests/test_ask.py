import json
from datetime import timedelta

import pytest

from rowbeam.ask.sql_generator import SqlAnswer, SqlGenerationError, SqlGenerationTimeoutError
from tests.support.api import (
    CUSTOMERS_TABLE,
    build_ask_body,
    build_auth_headers,
    get_error,
    post_question,
)
from tests.support.database import advance_clock, dump_database, get_credit_balance, get_ledger


@pytest.fixture
def account(create_account):
    return create_account(credit_balance=1)


@pytest.fixture
def charged_body(client, account):
    """The body of a question that has spent the account's only credit."""
    body = build_ask_body()
    post_question(client, account, body)
    return body


def test_answer_has_sql_explanation_and_new_balance(client, create_account):
    response = post_question(client, create_account(credit_balance=3))

    assert response.json == {
        "sql": "SELECT name FROM customers",
        "explanation": "Lists customers.",
        "creditBalance": 2,
    }


def test_answer_adds_ledger_entry(client, account):
    post_question(client, account)

    assert get_ledger(account.id) == [("grant", 1), ("ai_query", -1)]


def test_unanswerable_question_is_free(client, account, sql_generator):
    sql_generator.answer = SqlAnswer(sql=None, explanation="No such table.")

    response = post_question(client, account)

    assert response.json == {"sql": None, "explanation": "No such table.", "creditBalance": 1}
    assert get_credit_balance(account.id) == 1


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (SqlGenerationError(), (502, "model_unavailable")),
        (SqlGenerationTimeoutError(), (504, "model_timeout")),
        (RuntimeError(), (500, "internal_error")),
    ],
)
def test_model_error_is_free(client, account, sql_generator, error, expected_error):
    sql_generator.error = error

    assert get_error(post_question(client, account)) == expected_error
    assert get_credit_balance(account.id) == 1


def test_answer_after_app_timeout_is_free(client, account, sql_generator):
    sql_generator.on_call = lambda: advance_clock(timedelta(seconds=30))

    assert get_error(post_question(client, account)) == (504, "model_timeout")
    assert get_credit_balance(account.id) == 1


@pytest.mark.parametrize("credit_balance", [0, -5])
def test_model_is_not_called_without_credits(client, create_account, sql_generator, credit_balance):
    response = post_question(client, create_account(credit_balance))

    assert get_error(response) == (402, "insufficient_credits")
    assert sql_generator.requests == []


def test_charged_request_has_three_free_retries(client, account, charged_body):
    responses = [post_question(client, account, charged_body) for _ in range(4)]

    assert [response.status_code for response in responses[:3]] == [200, 200, 200]
    assert get_error(responses[3]) == (409, "retry_limit_reached")
    assert get_credit_balance(account.id) == 0


def test_retry_ignores_json_formatting(client, account, charged_body):
    data = json.dumps(dict(reversed(charged_body.items())), indent=2)

    response = client.post("/ask", data=data, headers=build_auth_headers(account))

    assert response.status_code == 200


def test_failed_retries_are_not_counted(client, account, charged_body, sql_generator):
    sql_generator.error = SqlGenerationError()
    for _ in range(3):
        post_question(client, account, charged_body)
    sql_generator.error = None

    assert post_question(client, account, charged_body).status_code == 200


def test_free_retries_end_after_ten_minutes(client, account, charged_body):
    advance_clock(timedelta(minutes=10))

    assert get_error(post_question(client, account, charged_body)) == (409, "retry_limit_reached")


@pytest.mark.parametrize(
    "changes",
    [
        {"question": "Something else?"},
        {"schema": {"tables": []}},
        {"history": [{"question": "Earlier?", "sql": "SELECT 1"}]},
        {"repair": {"sql": "SELEC 1", "errorNumber": 1064}},
    ],
)
def test_charged_request_id_rejects_different_body(client, account, charged_body, changes):
    response = post_question(client, account, charged_body | changes)

    assert get_error(response) == (409, "request_id_conflict")


def test_retry_of_uncharged_request_costs_credit(client, account, sql_generator):
    body = build_ask_body()
    sql_generator.error = SqlGenerationError()
    post_question(client, account, body)
    sql_generator.error = None

    assert post_question(client, account, body).json["creditBalance"] == 0


def test_free_retry_is_not_available_to_other_account(client, create_account, charged_body):
    response = post_question(client, create_account(credit_balance=0), charged_body)

    assert get_error(response) == (402, "insufficient_credits")


def test_question_schema_and_sql_are_not_stored(charged_body):
    assert "customers" not in dump_database()


def test_request_at_every_limit_is_accepted(client, account):
    body = build_ask_body(
        question="é" * 2000,
        schema={"tables": [CUSTOMERS_TABLE] * 150},
        history=[{"question": "Earlier?", "sql": "SELECT 1"}] * 5,
    )

    assert post_question(client, account, body).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"question": "a" * 2001}, "question: String should have at most 2000 characters"),
        ({"question": " \r\n"}, "question: String should have at least 1 character"),
        (
            {"schema": {"tables": [CUSTOMERS_TABLE] * 151}},
            "schema.tables: List should have at most 150 items",
        ),
        (
            {"history": [{"question": "Earlier?", "sql": "SELECT 1"}] * 6},
            "history: List should have at most 5 items",
        ),
        ({"host": "db.example.com"}, "host: Extra inputs are not permitted"),
        (
            {"schema": {"tables": [CUSTOMERS_TABLE | {"rows": [[1]]}]}},
            "schema.tables.0.rows: Extra inputs are not permitted",
        ),
        (
            {"repair": {"sql": "SELEC 1", "errorNumber": 1064, "errorText": "near 'SELEC'"}},
            "repair.errorText: Extra inputs are not permitted",
        ),
    ],
)
def test_invalid_request_names_field_and_rule(client, account, overrides, expected_message):
    response = post_question(client, account, build_ask_body(**overrides))

    assert get_error(response) == (400, "invalid_request")
    assert response.json["message"].startswith(expected_message)


def test_nul_character_reaches_model_as_text(client, account, sql_generator):
    post_question(client, account, build_ask_body(question="a\x00b"))

    assert sql_generator.requests[0].question == "a\x00b"


def test_lone_surrogate_is_rejected(client, account):
    response = post_question(client, account, build_ask_body(question="Sales \ud83d"))

    assert get_error(response) == (400, "invalid_request")
