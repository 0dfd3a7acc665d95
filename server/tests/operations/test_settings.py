import pytest

from parchi.config import Settings, load_settings
from tests.support.processes import ApiProcess, build_environment

REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql://parchi@localhost/parchi",
    "REDIS_URL": "redis://localhost",
    "JWT_SECRET_KEY": "x" * 32,
    "MAIL_SERVER": "localhost",
    "MAIL_PORT": "587",
    "MAIL_DEFAULT_SENDER": "parchi@example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


def test_mail_uses_tls_by_default():
    assert load_settings().mail_use_tls


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET_KEY", "x" * 31),
        ("DATABASE_URL", "mysql://parchi:password@localhost/parchi"),
        ("DATABASE_URL", "localhost"),
        ("REDIS_URL", "localhost:6379"),
        ("MAIL_PORT", "smtp"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings()

    assert value not in str(error.value)


def test_gunicorn_stops_on_invalid_setting(settings):
    api = ApiProcess(build_environment(settings, jwt_secret_key="short"))
    try:
        assert api.wait_for_exit() != 0
        assert "JWT_SECRET_KEY" in api.output
    finally:
        api.stop()
