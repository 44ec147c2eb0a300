"""Direct access to the test database, independent of the server's own connections."""

from functools import cache
from uuid import uuid4

import psycopg

from dev.postgres import get_database_url
from rowbeam.database import Base

DATABASE_NAME = f"rowbeam_test_{uuid4().hex}"
DATABASE_URL = get_database_url(DATABASE_NAME)


@cache
def get_connection():
    return psycopg.connect(DATABASE_URL, autocommit=True)


def fetch_rows(sql, *parameters):
    return get_connection().execute(sql, parameters).fetchall()


def count_rows(table):
    return fetch_rows(f"SELECT count(*) FROM {table}")[0][0]


def get_credit_balance(account_id):
    """Also asserts that the balance equals the sum of the ledger."""
    [(balance,)] = fetch_rows("SELECT credit_balance FROM accounts WHERE id = %s", account_id)
    assert balance == sum(delta for _, delta in get_ledger(account_id))
    return balance


def get_ledger(account_id):
    return fetch_rows(
        "SELECT reason, delta FROM credit_ledger WHERE account_id = %s ORDER BY created_at, reason",
        account_id,
    )


def dump_database():
    return repr([fetch_rows(f"SELECT * FROM {table}") for table in Base.metadata.tables])


def delete_all_rows():
    for table in Base.metadata.tables:
        get_connection().execute(f"DELETE FROM {table}")


def advance_clock(duration):
    """Moves every stored deadline back, since the server uses PostgreSQL's clock."""
    for table in Base.metadata.tables.values():
        for column in {"expires_at", "resend_at"} & set(table.columns.keys()):
            get_connection().execute(f"UPDATE {table} SET {column} = {column} - %s", [duration])
