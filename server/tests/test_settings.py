import re

import pytest

from rowbeam.database import parse_database_url
from rowbeam.production import create_production_app
from rowbeam.settings import AppSettings, ProductionSettings, load_settings


@pytest.fixture(autouse=True)
def empty_environment(monkeypatch):
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def get_startup_error():
    with pytest.raises(SystemExit) as error_info:
        create_production_app()
    return str(error_info.value)


def test_startup_names_every_missing_variable():
    assert set(re.findall(r"(\w+): Field required", get_startup_error())) == {
        "DATABASE_URL",
        "SECRET_KEY",
        "TRUSTED_PROXY_COUNT",
        "OPENAI_API_KEY",
        "SMTP_HOST",
        "SMTP_USERNAME",
        "SMTP_PASSWORD",
        "SMTP_SENDER",
        "APPLE_BUNDLE_ID",
        "APPLE_APP_ID",
        "APPLE_ROOT_CERTIFICATE_FILE",
        "GOOGLE_PACKAGE_NAME",
        "GOOGLE_SERVICE_ACCOUNT_FILE",
    }


def test_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("OPENAI_API_KEY", "")

    assert "OPENAI_API_KEY: Field required" in get_startup_error()


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL"])
def test_invalid_secret_is_named_but_not_printed(monkeypatch, name):
    monkeypatch.setenv(name, "private text")

    message = get_startup_error()

    assert f"{name}: Value" in message
    assert "private text" not in message


def test_apple_root_must_be_der_certificate(monkeypatch, tmp_path):
    certificate_file = tmp_path / "root.pem"
    certificate_file.write_text("-----BEGIN CERTIFICATE-----")
    monkeypatch.setenv("APPLE_ROOT_CERTIFICATE_FILE", str(certificate_file))

    assert "APPLE_ROOT_CERTIFICATE_FILE: Value error" in get_startup_error()


def test_sandbox_emails_are_split_and_normalized(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///rowbeam")
    monkeypatch.setenv("SECRET_KEY", "k" * 32)
    monkeypatch.setenv("TRUSTED_PROXY_COUNT", "1")
    monkeypatch.setenv("SANDBOX_ACCOUNT_EMAILS", "Ada@Example.com, bob@example.com,")

    emails = load_settings(AppSettings).sandbox_account_emails

    assert emails == {"ada@example.com", "bob@example.com"}


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme):
    assert str(parse_database_url(f"{scheme}:///rowbeam")) == "postgresql+psycopg:///rowbeam"
