import pytest
from pydantic import ValidationError

from rostrum.main import create_app
from tests.support.processes import build_environment


@pytest.fixture(autouse=True)
def _set_valid_environment(settings, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


def test_trusted_proxies_are_read_as_a_json_list(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", '["127.0.0.1", "192.0.2.0/24"]')

    networks = create_app().state.settings.trusted_proxies

    assert [str(network) for network in networks] == ["127.0.0.1/32", "192.0.2.0/24"]


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "FILE_DIRECTORY", "SMTP_URL", "MAIL_FROM"]
)
def test_server_does_not_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "7Qk2vXw9ZpL4mB8sT1yHc6RnJ3uF5gE"),
        ("SECRET_KEY", "a" * 64),
        ("SECRET_KEY", "1234567890" * 4),
        ("SECRET_KEY", "CHANGE-THIS-before-going-to-production"),
        ("SECRET_KEY", "your-very-long-secret-key-goes-here"),
        ("SMTP_URL", "https://mail.invalid"),
        ("SMTP_URL", "smtp://user:hunter2@mail.invalid"),
        ("MAIL_FROM", "no-at-sign"),
        ("PUSH_GATEWAY_URL", "gateway.invalid"),
        ("TRUSTED_PROXIES", '["*"]'),
        ("TRUSTED_PROXIES", '["0.0.0.0/0"]'),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        create_app()

    assert value not in str(error.value)
