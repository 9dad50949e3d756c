"""Settings, read from environment variables."""

import re
from pathlib import Path
from typing import Annotated, Self

from pydantic import (
    AnyUrl,
    Field,
    JsonValue,
    PositiveInt,
    Secret,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

from dzifa.errors import ConfigurationError

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
EmailAddress = Annotated[str, Field(pattern=r"^[A-Za-z0-9._%+'-]+@[A-Za-z0-9.-]+$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    media_root: Path = Path("media")

    sms_gateway_url: SecretStr
    sms_gateway_success_pattern: re.Pattern[str]
    sms_gateway_body: dict[str, JsonValue] | None = Field(default=None, repr=False)
    sms_gateway_headers: dict[str, str] = Field(default={}, repr=False)

    smtp_url: Secret[SmtpUrl] | None = None
    staff_email: EmailAddress | None = None
    # Defaults to the recipient's address.
    mail_from: EmailAddress | None = None

    max_submitted_orders: PositiveInt = 5
    # At least 2, so that the reminder on the day before collect_by follows the ready message.
    collection_days: Annotated[int, Field(ge=2, le=365)] = 7

    code_resend_seconds: Annotated[int, Field(ge=0)] = 60
    max_codes_per_phone_hour: PositiveInt = 5
    max_codes_per_phone_day: PositiveInt = 10
    max_codes_per_ip_hour: PositiveInt = 100
    max_total_codes_per_day: PositiveInt = 2000

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql:// or postgres://")
        return url

    @field_validator("sms_gateway_url")
    @classmethod
    def validate_sms_gateway_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("https://", "http://")):
            raise ValueError("must start with https:// or http://")
        return url

    @model_validator(mode="after")
    def validate_sms_placeholders(self) -> Self:
        templates = f"{self.sms_gateway_url.get_secret_value()} {self.sms_gateway_body}"
        has_recipient = "{phone}" in templates or "{phone_digits}" in templates
        if not has_recipient or "{text}" not in templates:
            raise ValueError(
                "SMS_GATEWAY_URL or SMS_GATEWAY_BODY must contain {text}, "
                "and either {phone} or {phone_digits}"
            )
        return self

    @model_validator(mode="after")
    def validate_mail_recipient(self) -> Self:
        if self.smtp_url is not None and self.staff_email is None:
            raise ValueError("STAFF_EMAIL is required when SMTP_URL is set")
        return self


def load_settings() -> Settings:
    """Read the environment. Raises ConfigurationError naming each invalid variable."""
    try:
        return Settings()
    except SettingsError as error:
        raise ConfigurationError(f"A setting is not valid JSON: {error}") from None
    except ValidationError as error:
        problems = [
            f"  {' '.join(map(str, problem['loc'])).upper() or 'Settings'}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise ConfigurationError("\n".join(["Missing or invalid settings:", *problems])) from None
