from datetime import timedelta
from typing import Protocol


class MailError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str, lifetime: timedelta) -> None:
        """Raises `MailError` on failure."""
