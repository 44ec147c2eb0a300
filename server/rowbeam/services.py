"""What an entry point hands to `create_app`, and its accessors for request code."""

from dataclasses import dataclass

from flask import current_app

from rowbeam.ask.sql_generator import SqlGenerator
from rowbeam.auth.mailer import Mailer
from rowbeam.orders.stores import AppleStore, GoogleStore
from rowbeam.settings import AppSettings


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    sql_generator: SqlGenerator
    apple_store: AppleStore
    google_store: GoogleStore


def get_services() -> Services:
    services: Services = current_app.extensions["rowbeam.services"]
    return services


def get_settings() -> AppSettings:
    settings: AppSettings = current_app.extensions["rowbeam.settings"]
    return settings
