from fastapi.testclient import TestClient

from dev_server.settings import build_settings
from rostrum.main import create_app
from tests.support.responses import get_error


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_a_database():
    with TestClient(create_app(build_settings("_missing"))) as client:
        response = client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
