"""Configuration. Each field is read from the environment variable of its name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from cryptography.x509 import load_der_x509_certificate
from openai.types import ReasoningEffort
from pydantic import Field, FilePath, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from rowbeam.accounts.email_address import EmailAddress


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class AppSettings(EnvironmentSettings):
    database_url: SecretStr
    secret_key: SecretStr = Field(min_length=32)
    # Has no default: too low a count gives all clients the proxy's rate limit, and too high a
    # count lets them choose their own address.
    trusted_proxy_count: int = Field(ge=0)
    sandbox_account_emails: Annotated[frozenset[EmailAddress], NoDecode] = frozenset()
    hourly_codes_per_email: int = 5
    daily_codes_per_email: int = 15
    hourly_codes_per_ip: int = 30
    hourly_code_attempts_per_ip: int = 100
    hourly_event_requests_per_ip: int = 600
    hourly_questions_per_account: int = 200
    hourly_order_requests_per_account: int = 120

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith("postgres"):
            raise ValueError("expected a postgresql:// address")
        return url

    @field_validator("sandbox_account_emails", mode="before")
    @classmethod
    def split_emails(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value


class OpenAiSettings(EnvironmentSettings):
    openai_api_key: SecretStr
    openai_base_url: str = "https://api.openai.com/v1"
    openai_model: str = "gpt-6-luna"
    openai_reasoning_effort: ReasoningEffort = "low"


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_encryption: Literal["starttls", "tls"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr
    smtp_sender: str
    smtp_timeout_seconds: float = Field(default=10, gt=0)


class AppleSettings(EnvironmentSettings):
    apple_bundle_id: str
    apple_app_id: int
    apple_root_certificate_file: FilePath

    @field_validator("apple_root_certificate_file")
    @classmethod
    def check_certificate(cls, path: Path) -> Path:
        """Apple's library would report an unreadable root as an invalid receipt."""
        load_der_x509_certificate(path.read_bytes())
        return path


class GoogleSettings(EnvironmentSettings):
    google_package_name: str
    google_service_account_file: FilePath
    google_play_base_url: str = "https://androidpublisher.googleapis.com"


class ProductionSettings(GoogleSettings, AppleSettings, SmtpSettings, OpenAiSettings, AppSettings):
    pass


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exits with the name, and never the value, of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Missing or invalid environment variables:", *lines])) from None
