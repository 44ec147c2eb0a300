"""Creates and drops the databases of development and tests on an existing PostgreSQL server."""

import os
from contextlib import suppress

import psycopg
from psycopg import sql

from rowbeam.database import parse_database_url

SERVER_URL = parse_database_url(os.environ.get("DATABASE_URL") or "postgresql:///postgres").set(
    drivername="postgresql"
)


def get_database_url(name: str) -> str:
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


def create_database(name: str) -> None:
    """Does nothing if the database exists."""
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_statement(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
    _execute_statement(statement)


def _execute_statement(statement: sql.Composed) -> None:
    url = SERVER_URL.render_as_string(hide_password=False)
    try:
        with psycopg.connect(url, autocommit=True, connect_timeout=5) as connection:
            connection.execute(statement)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at {SERVER_URL} ({reason}). "
            "Start it, or set DATABASE_URL to a server and role that can create databases."
        ) from None
