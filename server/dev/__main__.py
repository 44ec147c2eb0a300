"""Creates, migrates and seeds the development database, then serves the API on 127.0.0.1."""

import argparse
import logging
import signal
from types import FrameType
from uuid import uuid4

from flask_migrate import upgrade
from werkzeug.serving import make_server

from dev.app import DEFAULT_DATABASE_NAME, create_app
from dev.logins import seed_test_logins
from dev.postgres import create_database, drop_database

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, required=True, help="0 selects a free port")
    parser.add_argument(
        "--database", help=f"default: {DEFAULT_DATABASE_NAME}, or a unique name with --temporary"
    )
    parser.add_argument("--temporary", action="store_true", help="drop the database on exit")
    return parser.parse_args()


def handle_stop_signal(signal_number: int, frame: FrameType | None) -> None:
    # On Ctrl-C both the terminal and the parent process send a signal. The second one must not
    # interrupt `drop_database`.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    raise SystemExit


def serve_api(database_name: str, port: int) -> None:
    app = create_app(database_name)
    with app.app_context():
        upgrade()
        seed_test_logins()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server("127.0.0.1", port, app, threaded=True)
    print(f"API listening on http://127.0.0.1:{server.server_port}", flush=True)
    server.serve_forever()


def main() -> None:
    arguments = parse_arguments()
    default_name = f"rowbeam_{uuid4().hex}" if arguments.temporary else DEFAULT_DATABASE_NAME
    database_name = arguments.database or default_name
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    create_database(database_name)
    try:
        serve_api(database_name, arguments.port)
    finally:
        if arguments.temporary:
            drop_database(database_name)


if __name__ == "__main__":
    main()
