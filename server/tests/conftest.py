from typing import NamedTuple
from uuid import UUID, uuid4

import pytest
from flask_migrate import upgrade

from dev.fake_store import FakeStore
from dev.logins import set_credit_balance
from dev.postgres import create_database, drop_database
from rowbeam.accounts.repository import get_or_create_account
from rowbeam.app import create_app
from rowbeam.auth.sessions import create_session_token
from rowbeam.database import db
from rowbeam.orders.models import Store
from rowbeam.services import Services
from rowbeam.settings import AppSettings
from tests.support.api import post_order
from tests.support.database import DATABASE_NAME, DATABASE_URL, delete_all_rows, get_connection
from tests.support.fakes import FakeMailer, FakeSqlGenerator


class SignedInAccount(NamedTuple):
    id: UUID
    email: str
    token: str


@pytest.fixture(scope="session")
def default_settings():
    return AppSettings(database_url=DATABASE_URL, secret_key=uuid4().hex, trusted_proxy_count=1)


@pytest.fixture(scope="session")
def database(default_settings):
    try:
        create_database(DATABASE_NAME)
    except SystemExit as error:
        pytest.exit(str(error))
    with create_app(default_settings, services=None).app_context():
        upgrade()
        db.engine.dispose()
    yield
    get_connection().close()
    drop_database(DATABASE_NAME)


@pytest.fixture
def settings(default_settings):
    return default_settings.model_copy()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def sql_generator():
    return FakeSqlGenerator()


@pytest.fixture
def apple_store():
    return FakeStore(Store.APPLE)


@pytest.fixture
def google_store():
    return FakeStore(Store.GOOGLE)


@pytest.fixture
def services(mailer, sql_generator, apple_store, google_store):
    return Services(mailer, sql_generator, apple_store, google_store)


@pytest.fixture
def app(database, settings, services):
    app = create_app(settings, services)
    yield app
    with app.app_context():
        db.engine.dispose()
    delete_all_rows()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def cli(app):
    return app.test_cli_runner()


@pytest.fixture
def create_account(app):
    def create_signed_in_account(credit_balance=0):
        with app.app_context():
            account = get_or_create_account(f"{uuid4().hex}@example.com")
            set_credit_balance(account, credit_balance)
            token = create_session_token(account)
            db.session.commit()
            return SignedInAccount(account.id, account.email, token)

    return create_signed_in_account


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def order_id(client, account):
    """An unpaid order of `account` for 50 credits."""
    return post_order(client, account).json["id"]
