from pathlib import Path
from typing import Any

from dzifa.config import Settings


def build_settings(database_url: str, **overrides: Any) -> Settings:
    """Return settings with placeholders for the values that only production needs."""
    values: dict[str, Any] = {
        "database_url": database_url,
        "secret_key": "development-secret-key-never-for-production",
        "sms_gateway_url": "http://sms.invalid/send?to={phone}&text={text}",
        "sms_gateway_success_pattern": "OK",
        "smtp_url": "smtp://mail.invalid",
        "staff_email": "staff@example.com",
    }
    return Settings(**values | overrides)


def build_relaxed_settings(database_url: str, media_root: Path) -> Settings:
    """Return settings that let a developer request sign-in codes repeatedly."""
    return build_settings(
        database_url,
        media_root=media_root,
        code_resend_seconds=0,
        max_codes_per_phone_hour=1000,
        max_codes_per_phone_day=1000,
        max_codes_per_ip_hour=10_000,
        max_total_codes_per_day=10_000,
    )
