from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import uuid4

import pytest

from sitwith.reflections import router


@pytest.fixture
def session_id(store_session):
    return store_session()


@pytest.fixture
def path(session_id):
    return f"/sessions/{session_id}/reflection"


@pytest.fixture
def save_body(account, path):
    return lambda body, **fields: account.put(path, json={"body": body, **fields})


def list_bodies(account):
    return [item["body"] for item in account.get("/reflections").json()["items"]]


@pytest.mark.parametrize(
    "body",
    [
        "Tearful 😢, then calmer 👩🏽‍⚕️",
        "Roedd hi’n ŵyl i’r tŷ",
        "شعرت بالقلق في البداية",
        "“I just feel sick,” she said. It’s ‘fine’.",
        "<script>alert(1)</script>",
        '=HYPERLINK("x")',
        "  Indented\r\n\ttext with a trailing line break\n",
        "cafe\u0301",
    ],
)
def test_body_round_trips_unchanged(account, save_body, body):
    save_body(body)

    assert list_bodies(account) == [body]


def test_save_accepts_10000_code_points(save_body):
    assert save_body("😢" * 10_000).json()["body"] == "😢" * 10_000


@pytest.mark.parametrize("body", ["", "a" * 10_001, "a\x00b"], ids=["empty", "too_long", "nul"])
def test_invalid_body_leaves_stored_reflection_unchanged(account, save_body, body):
    save_body("First")

    assert save_body(body).json()["code"] == "invalid_request"
    assert list_bodies(account) == ["First"]


def test_length_error_names_the_limit(save_body):
    assert "10000" in save_body("a" * 10_001).json()["message"]


def test_get_returns_null_without_reflection(account, path):
    assert account.get(path).json() is None


def test_get_returns_saved_reflection(account, path, save_body):
    saved_reflection = save_body("First").json()

    assert account.get(path).json() == saved_reflection


def test_edit_with_current_version_replaces_body(account, save_body):
    version = save_body("First").json()["version"]

    assert save_body("Second", baseVersion=version).json()["body"] == "Second"
    assert list_bodies(account) == ["Second"]


def test_edit_changes_update_time_only(clock, save_body):
    first_reflection = save_body("First").json()
    clock.advance_time(minutes=5)

    second_reflection = save_body("Second").json()

    assert second_reflection["createdAt"] == first_reflection["createdAt"]
    assert datetime.fromisoformat(second_reflection["updatedAt"]) == clock.get_time()


def test_edit_with_stale_version_conflicts(account, save_body):
    version = save_body("First").json()["version"]
    save_body("From the tablet", baseVersion=version)

    response = save_body("From the phone", baseVersion=version)

    assert (response.status_code, response.json()["code"]) == (409, "reflection_conflict")
    assert list_bodies(account) == ["From the tablet"]


def test_concurrent_creations_store_one_body(save_body):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda body: save_body(body, baseVersion=0), "abcd")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_repeated_save_returns_stored_reflection(save_body):
    first_response = save_body("First", baseVersion=0)

    assert save_body("First", baseVersion=0).json() == first_response.json()


def test_version_from_before_deletion_conflicts_with_new_reflection(account, path, save_body):
    version = save_body("First").json()["version"]
    account.delete(path)
    save_body("Written again")

    assert save_body("Edited offline", baseVersion=version).status_code == 409


def test_edit_of_deleted_reflection_creates_it(account, path, save_body):
    version = save_body("First").json()["version"]
    account.delete(path)

    save_body("Edited offline", baseVersion=version)

    assert list_bodies(account) == ["Edited offline"]


def test_delete_is_idempotent(account, path, save_body):
    save_body("First")

    assert [account.delete(path).status_code for _ in range(2)] == [204, 204]
    assert list_bodies(account) == []


def test_delete_with_stale_version_conflicts(account, path, save_body):
    version = save_body("First").json()["version"]
    save_body("From the tablet")

    assert account.delete(path, params={"baseVersion": version}).status_code == 409
    assert list_bodies(account) == ["From the tablet"]


def test_save_for_missing_session_is_not_found(account):
    response = account.put(f"/sessions/{uuid4()}/reflection", json={"body": "First"})

    assert (response.status_code, response.json()["code"]) == (404, "session_not_found")


def test_deleting_session_deletes_reflection(account, save_body, session_id):
    save_body("First")

    account.delete(f"/sessions/{session_id}")

    assert list_bodies(account) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_other_user_gets_not_found(account, create_account, path, save_body, method):
    save_body("Private")

    response = create_account().send_request(method, path, json={"body": "Replaced"})

    assert response.status_code == 404
    assert list_bodies(account) == ["Private"]


def test_list_excludes_other_users(create_account, save_body):
    save_body("Private")

    assert list_bodies(create_account()) == []


def test_pages_hold_every_reflection_once(account, monkeypatch, store_session):
    monkeypatch.setattr(router, "PAGE_SIZE", 2)
    for body in "abc":
        account.put(f"/sessions/{store_session()}/reflection", json={"body": body})

    first_page = account.get("/reflections").json()
    second_page = account.get("/reflections", params={"cursor": first_page["nextCursor"]}).json()

    items = first_page["items"] + second_page["items"]
    assert sorted(item["body"] for item in items) == ["a", "b", "c"]
    assert second_page["nextCursor"] is None
