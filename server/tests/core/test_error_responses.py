from dataclasses import replace
from unittest.mock import Mock

from fastapi.testclient import TestClient

from dev.ports import find_free_port
from sitwith.core.database import Database
from sitwith.history import service as history_service


def test_health_is_ok_while_the_database_answers(http_client):
    assert http_client.get("/health").json() == {"status": "ok"}


def test_health_reports_an_unreachable_database(http_client, services):
    database = Database(f"postgresql://127.0.0.1:{find_free_port()}/sitwith")
    http_client.app.state.services = replace(services, database=database)

    response = http_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_unknown_route_has_the_common_error_format(http_client):
    assert http_client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_json_body_over_256_kilobytes_names_the_limit(account):
    response = account.patch("/me", json={"displayName": "a" * 256 * 1024})

    assert (response.status_code, response.json()) == (
        413,
        {"code": "body_too_large", "message": "the request body exceeds max_bytes=262144"},
    )


def test_unexpected_exception_has_the_common_error_format(http_client, account, monkeypatch):
    monkeypatch.setattr(history_service, "get_history_page", Mock(side_effect=RuntimeError))
    non_raising_client = TestClient(http_client.app, raise_server_exceptions=False)

    response = non_raising_client.get("/sessions", headers=account.headers)

    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")
