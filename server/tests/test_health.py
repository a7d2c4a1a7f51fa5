from fastapi.testclient import TestClient

from dev_server.settings import build_settings
from rostrum.main import create_app


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_a_database():
    with TestClient(create_app(build_settings("_missing"))) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
