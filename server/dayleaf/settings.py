"""Configuration, read from environment variables and validated at start."""

import base64
import re
import sys
from collections.abc import Callable
from email.utils import parseaddr
from typing import Annotated, Literal, Self, TypeVar
from urllib.parse import urlsplit

from pydantic import (
    Field,
    ImportString,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from dayleaf.encryption.cipher import parse_master_key

PLACEHOLDER_PATTERN = re.compile(
    rb"insecure|change[-_ ]?(me|this)|replace[-_ ]?(me|this)|placeholder|example|secret|password",
    re.IGNORECASE,
)
MIN_DISTINCT_SECRET_BYTES = 10
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")

CertificateFingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]
SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    """The only setting that migrations need."""

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return database_url


class EncryptionSettings(DatabaseSettings):
    master_key: SecretStr

    @field_validator("master_key")
    @classmethod
    def check_master_key(cls, master_key: SecretStr) -> SecretStr:
        parse_master_key(master_key.get_secret_value())
        return master_key


class Settings(EncryptionSettings):
    """Everything that create_app reads."""

    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)

    # Raised after each restore from a backup. A phone that sees it change pushes every row again.
    database_epoch: int = Field(default=0, ge=0, lt=2**31)
    mails_per_address_per_hour: int = Field(default=10, ge=1)
    # An employer's launch day puts a whole office behind one address.
    mails_per_ip_per_hour: int = Field(default=500, ge=1)
    failures_per_ip_per_hour: int = Field(default=200, ge=1)

    app_id: str = "app.dayleaf"
    app_link_url: str = "dayleaf://sign-in"
    payment_return_url_prefixes: list[str] = ["dayleaf://"]
    apple_team_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}$")
    android_certificate_fingerprints: Annotated[list[CertificateFingerprint], NoDecode] = []

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        parts = urlsplit(public_url)
        origin = f"{parts.scheme}://{parts.netloc}"
        is_web_url = parts.scheme in ("http", "https") and parts.hostname
        if not is_web_url or public_url.rstrip("/") != origin:
            raise ValueError("must be an origin such as https://host, with no path")
        return origin

    @field_validator("android_certificate_fingerprints", mode="before")
    @classmethod
    def split_fingerprints(cls, value: object) -> object:
        return value.upper().replace(",", " ").split() if isinstance(value, str) else value


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    @field_validator("mail_from")
    @classmethod
    def check_sender(cls, mail_from: str) -> str:
        if "@" not in parseaddr(mail_from)[1]:
            raise ValueError("must be an address, optionally as 'Name <address>'")
        return mail_from

    @model_validator(mode="after")
    def check_smtp_connection(self) -> Self:
        if self.smtp_security == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError("SMTP_SECURITY=none is allowed only for a loopback SMTP_HOST")
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


def refuse_placeholder(secret: bytes) -> None:
    if PLACEHOLDER_PATTERN.search(secret) or len(set(secret)) < MIN_DISTINCT_SECRET_BYTES:
        raise ValueError("is a placeholder; generate a value with `openssl rand -base64 32`")


class ProductionSettings(Settings, SmtpSettings):
    # `package.module:name` of a class or function that takes no arguments.
    payment_gateway: ImportString[Callable[[], object]] | None = None
    push_gateway: ImportString[Callable[[], object]] | None = None

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: str) -> str:
        if not public_url.startswith("https://"):
            raise ValueError("must start with https://")
        return public_url

    @field_validator("session_secret")
    @classmethod
    def refuse_placeholder_session_secret(cls, session_secret: SecretStr) -> SecretStr:
        refuse_placeholder(session_secret.get_secret_value().encode())
        return session_secret

    @field_validator("master_key")
    @classmethod
    def refuse_placeholder_master_key(cls, master_key: SecretStr) -> SecretStr:
        refuse_placeholder(base64.b64decode(master_key.get_secret_value()))
        return master_key


class KeyRotationSettings(EncryptionSettings):
    new_master_key: SecretStr

    @field_validator("new_master_key")
    @classmethod
    def check_new_master_key(cls, new_master_key: SecretStr) -> SecretStr:
        parse_master_key(new_master_key.get_secret_value())
        refuse_placeholder(base64.b64decode(new_master_key.get_secret_value()))
        return new_master_key


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{str(next(iter(detail['loc']), 'settings')).upper()}: "
            + detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        ]
        sys.exit("\n".join(lines))
