"""Configuration. Each field is read from the environment variable of the same name."""

from pathlib import Path
from typing import Literal, cast

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from margent.auth.settings import AuthSettings
from margent.billing.settings import BillingSettings
from margent.content.settings import ContentSettings
from margent.exports.settings import ExportSettings
from margent.health.settings import LinkSettings
from margent.imports.settings import ImportSettings
from margent.search.settings import SearchSettings


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    redis_url: str
    redis_key_prefix: str = "margent:"
    file_directory: Path

    api_url: str
    """The public address of this server, without a trailing slash."""
    web_url: str
    """The public address of the web build, without a trailing slash."""
    trusted_proxy_count: int = Field(default=0, ge=0)
    """How many reverse proxies append to X-Forwarded-For."""

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    email_sender: str

    inbox_domain: str
    inbound_smtp_host: str = "127.0.0.1"
    inbound_smtp_port: int = 2525

    auth: AuthSettings = Field(default_factory=AuthSettings)
    billing: BillingSettings = Field(default_factory=BillingSettings)
    content: ContentSettings = Field(default_factory=ContentSettings)
    exports: ExportSettings = Field(default_factory=ExportSettings)
    imports: ImportSettings = Field(default_factory=ImportSettings)
    links: LinkSettings = Field(default_factory=LinkSettings)
    search: SearchSettings = Field(default_factory=SearchSettings)


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
