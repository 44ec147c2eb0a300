"""The production entry point: hands the real services to `create_app`."""

from apiflask import APIFlask

from rowbeam.app import create_app
from rowbeam.ask.openai_generator import OpenAiSqlGenerator
from rowbeam.auth.smtp_mailer import SmtpMailer
from rowbeam.orders.app_store import AppStoreVerifier
from rowbeam.orders.google_play import GooglePlayClient
from rowbeam.services import Services
from rowbeam.settings import ProductionSettings, load_settings


def create_production_app() -> APIFlask:
    settings = load_settings(ProductionSettings)
    mailer = SmtpMailer(settings)
    services = Services(
        mailer=mailer,
        sql_generator=OpenAiSqlGenerator(settings),
        apple_store=AppStoreVerifier(settings),
        google_store=GooglePlayClient(settings),
    )
    app = create_app(settings, services)
    mailer.init_app(app)
    return app
