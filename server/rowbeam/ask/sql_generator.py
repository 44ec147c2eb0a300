from typing import Protocol

from pydantic import BaseModel

from rowbeam.ask.schemas import AskRequest


class SqlAnswer(BaseModel):
    """One SQL statement with its explanation, or null with the reason that there is none."""

    sql: str | None
    explanation: str


class SqlGenerationError(Exception):
    """The model gave no usable answer. The message is logged, so it must not quote any content."""


class SqlGenerationTimeoutError(SqlGenerationError):
    pass


class SqlGenerator(Protocol):
    def generate_sql(self, request: AskRequest, account_hash: str) -> SqlAnswer:
        """Raises `SqlGenerationError` on failure. `account_hash` is a stable pseudonym."""
