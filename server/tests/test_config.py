import pytest

from dzifa.config import load_settings
from dzifa.errors import ConfigurationError

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgres://localhost/dzifa",
    "SECRET_KEY": "k" * 32,
    "SMS_GATEWAY_URL": "https://sms.invalid/send?key=gateway-secret&to={phone}&text={text}",
    "SMS_GATEWAY_SUCCESS_PATTERN": "OK",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ConfigurationError, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short-secret"),
        ("DATABASE_URL", "mysql://user:database-secret@localhost/dzifa"),
        ("SMS_GATEWAY_URL", "https://sms.invalid/send?key=gateway-secret"),
        ("SMTP_URL", "https://user:mail-secret@mail.invalid"),
        # Valid, but STAFF_EMAIL is missing.
        ("SMTP_URL", "smtp://user:mail-secret@mail.invalid"),
        ("STAFF_EMAIL", "not an address"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name) as error:
        load_settings()
    assert "-secret" not in str(error.value)
