import pytest

from sitwith.core.settings import Settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/sitwith",
    "JWT_SECRET": "0123456789abcdef0123456789abcdef",
    "SMTP_URL": "smtp://localhost:2525",
    "MAIL_FROM": "sitwith@example.com",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_required_variables_are_sufficient():
    assert Settings.load_from_environment().mail_from.email == "sitwith@example.com"


@pytest.mark.parametrize("name", VALID_ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        Settings.load_from_environment()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "0123456789abcdef"),
        ("JWT_SECRET", "changeme" * 8),
        ("DATABASE_URL", "sqlite:///sitwith.db"),
        ("SMTP_URL", "http://localhost"),
        ("LANGUAGE_MODEL_URL", "http://localhost:11434/v1"),
    ],
)
def test_weak_or_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        Settings.load_from_environment()
