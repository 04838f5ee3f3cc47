"""Walks every route of the OpenAPI document, so that a new route is covered without a new test."""

import json

import pytest

from dev.export_openapi import OPENAPI_PATH

OPERATIONS = [
    (method.upper(), path)
    for path, path_item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method in path_item
]
PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("POST", "/auth/codes"),
    ("POST", "/auth/tokens"),
    ("GET", "/notices/training"),
    ("GET", "/notices/privacy"),
    ("GET", "/clients/{client_id}/portrait"),
    ("GET", "/clients/{client_id}/scene"),
    ("POST", "/store-notifications/app-store"),
    ("POST", "/store-notifications/play-store"),
}
MEDIA_OPERATIONS = {(method, path) for method, path in OPERATIONS if path.startswith("/media/")}
PRIVATE_OPERATIONS = sorted(set(OPERATIONS) - PUBLIC_OPERATIONS - MEDIA_OPERATIONS)
SESSION_OPERATIONS = [(method, path) for method, path in OPERATIONS if "{session_id}" in path]
LIST_PATHS = [path for method, path in PRIVATE_OPERATIONS if method == "GET" and "{" not in path]

# Valid for every route that takes JSON or a query, since unknown fields are ignored.
JSON_BODY = {
    "body": "Notes",
    "reason": "other",
    "text": "Go on.",
    "attemptId": "0" * 32,
    "isBookmarked": True,
}
QUERY = {"timeZone": "Europe/London"}


def collect_status_codes(send_request, operations, path_parameters):
    def get_status_code(method, path):
        is_upload = path.endswith("/audio")
        body = {"files": {"file": b"audio"}} if is_upload else {"json": JSON_BODY}
        return send_request(method, path.format(**path_parameters), **body).status_code

    return {operation: get_status_code(*operation) for operation in operations}


def test_every_private_route_needs_a_token(http_client, path_parameters):
    status_codes = collect_status_codes(http_client.request, PRIVATE_OPERATIONS, path_parameters)

    assert status_codes == dict.fromkeys(PRIVATE_OPERATIONS, 401)


def test_every_media_route_needs_a_signature(account, path_parameters):
    parameters = path_parameters | {
        "clip_index": 0,
        "initial_expression": "sad",
        "expression": "sad",
    }

    status_codes = collect_status_codes(account.send_request, MEDIA_OPERATIONS, parameters)

    assert status_codes == dict.fromkeys(MEDIA_OPERATIONS, 403)


def test_every_session_route_hides_another_users_session(create_account, path_parameters):
    send_request = create_account().send_request

    status_codes = collect_status_codes(send_request, SESSION_OPERATIONS, path_parameters)

    assert status_codes == dict.fromkeys(SESSION_OPERATIONS, 404)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_holds_nothing_of_another_users_session(create_account, path_parameters, path):
    response = create_account().get(path, params=QUERY)

    assert response.status_code == 200
    assert path_parameters["session_id"] not in response.text
