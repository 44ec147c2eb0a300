import os

import email_validator
from apiflask import APIFlask
from pydantic import SecretStr

import rowbeam.app
from dev import routes
from dev.console_mailer import ConsoleMailer
from dev.fake_store import FakeStore
from dev.postgres import get_database_url
from dev.scripted_generator import ScriptedSqlGenerator
from rowbeam.ask.openai_generator import OpenAiSqlGenerator
from rowbeam.ask.sql_generator import SqlGenerator
from rowbeam.orders.models import Store
from rowbeam.services import Services
from rowbeam.settings import AppSettings, OpenAiSettings, load_settings

DEFAULT_DATABASE_NAME = "rowbeam_dev"
# Browser tests share one client address and the test logins.
RELAXED_RATE_LIMIT = 100_000


def create_app(database_name: str = DEFAULT_DATABASE_NAME) -> APIFlask:
    email_validator.TEST_ENVIRONMENT = True  # Accepts addresses in the reserved `.test` domain.
    settings = AppSettings(
        database_url=SecretStr(get_database_url(database_name)),
        # Constant, so that a token stays valid when the server restarts.
        secret_key=SecretStr("rowbeam-development-key-not-a-secret"),
        trusted_proxy_count=0,
        hourly_codes_per_email=RELAXED_RATE_LIMIT,
        daily_codes_per_email=RELAXED_RATE_LIMIT,
        hourly_codes_per_ip=RELAXED_RATE_LIMIT,
        hourly_code_attempts_per_ip=RELAXED_RATE_LIMIT,
        hourly_event_requests_per_ip=RELAXED_RATE_LIMIT,
    )
    services = Services(
        mailer=ConsoleMailer(),
        sql_generator=_create_sql_generator(),
        apple_store=FakeStore(Store.APPLE),
        google_store=FakeStore(Store.GOOGLE),
    )
    app = rowbeam.app.create_app(settings, services)
    app.register_blueprint(routes.blueprint)
    return app


def _create_sql_generator() -> SqlGenerator:
    if os.environ.get("OPENAI_API_KEY"):
        return OpenAiSqlGenerator(load_settings(OpenAiSettings))
    return ScriptedSqlGenerator()
