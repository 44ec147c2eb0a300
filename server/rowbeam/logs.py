import logging
import traceback
from typing import Any

from flask import Flask
from flask.logging import default_handler


class RedactingFormatter(logging.Formatter):
    """Logs the type and stack of an exception, but not its message, which may quote a request."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        sections = []
        error: BaseException | None = exc_info[1]
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{stack}")
            error = error.__cause__
        return "Caused by ".join(sections).rstrip()


def configure_logging(app: Flask) -> None:
    """Configures `app.logger`, the parent of the logger of every module in this package."""
    default_handler.setFormatter(
        RedactingFormatter("[%(asctime)s] %(levelname)s %(name)s: %(message)s")
    )
    app.logger.addHandler(default_handler)
    app.logger.setLevel(logging.INFO)
