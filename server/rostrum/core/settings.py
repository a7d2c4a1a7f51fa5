"""Server configuration, read from environment variables."""

import re
from pathlib import Path
from typing import Annotated

from pydantic import (
    AnyUrl,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    NameEmail,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_DISTINCT_SECRET_CHARACTERS = 11
PLACEHOLDER_PATTERN = re.compile("change|replace|example|placeholder|password|secret", re.I)

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtps", "smtp+starttls", "smtp"], host_required=True)
]


class DatabaseSettings(BaseSettings):
    """The only configuration that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    file_directory: Path
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: NameEmail
    trusted_proxies: list[IPvAnyNetwork] = Field(default_factory=list)
    push_gateway_url: HttpUrl | None = Field(default=None, repr=False)
    ios_bundle_id: str = "app.rostrum.mobile"

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS or PLACEHOLDER_PATTERN.search(value):
            raise ValueError("SECRET_KEY must be random; generate it with `openssl rand -hex 32`")
        return secret_key

    @field_validator("smtp_url")
    @classmethod
    def check_smtp_encryption(cls, smtp_url: AnyUrl) -> AnyUrl:
        if smtp_url.scheme == "smtp" and smtp_url.username:
            raise ValueError("SMTP_URL with credentials must use smtps or smtp+starttls")
        return smtp_url

    @field_validator("trusted_proxies")
    @classmethod
    def check_proxy_networks(cls, networks: list[IPvAnyNetwork]) -> list[IPvAnyNetwork]:
        if any(network.prefixlen == 0 for network in networks):
            raise ValueError("TRUSTED_PROXIES must not cover every address")
        return networks
