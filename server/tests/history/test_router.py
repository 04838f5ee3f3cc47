from datetime import timedelta

import pytest

from sitwith.core.enums import SessionMode, SessionState, SkillTag

TURN_RATINGS = [(SkillTag.OPENING, 3), (SkillTag.PARAPHRASE, 4)]


def get_page(account, **params):
    return account.get("/sessions", params=params).json()


def list_ids(page):
    return [item["id"] for item in page["items"]]


def test_acceptance_01_new_account_has_empty_history(account):
    assert get_page(account) == {"items": [], "nextCursor": None}


def test_acceptance_08_reflection_indicator_follows_save_edit_and_delete(account, store_session):
    path = f"/sessions/{store_session()}/reflection"

    def has_reflection():
        return get_page(account)["items"][0]["hasReflection"]

    assert not has_reflection()
    account.put(path, json={"body": "I rushed."})
    assert has_reflection()
    account.put(path, json={"body": "I rushed, then slowed down."})
    assert has_reflection()
    account.delete(path)
    assert not has_reflection()


def test_item_has_every_listed_field(account, store_session):
    store_session(mode=SessionMode.VIDEO, minutes=2, turn_ratings=TURN_RATINGS)

    [item] = get_page(account)["items"]

    expected_fields = {
        "startedAt": "2027-01-04T09:00:00Z",
        "mode": "video",
        "minutesBilled": 2,
        "creditsCharged": 6,
        "state": "feedback_ready",
        "meanRating": 3.5,
    }
    assert {name: item[name] for name in expected_fields} == expected_fields
    assert item["client"]["name"] == "Priya"


def test_unrated_session_has_null_rating(account, store_session):
    store_session()

    assert get_page(account)["items"][0]["meanRating"] is None


def test_sessions_are_newest_first(account, clock, store_session):
    newer_id = store_session()
    older_id = store_session(started_at=clock.get_time() - timedelta(days=1))

    assert list_ids(get_page(account)) == [newer_id, older_id]


def test_setup_session_is_excluded(account, store_session):
    store_session(state=SessionState.SETUP)

    assert list_ids(get_page(account)) == []


def test_other_users_sessions_are_excluded(create_account, store_session):
    store_session()

    assert list_ids(get_page(create_account())) == []


def test_pages_hold_sessions_with_equal_start_times_once(account, clock, store_session):
    started_at = clock.get_time() + timedelta(microseconds=123_457)
    session_ids = [store_session(started_at=started_at) for _ in range(4)]

    first_page = get_page(account, limit=2)
    second_page = get_page(account, limit=2, cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(second_page) == sorted(session_ids, reverse=True)
    assert second_page["nextCursor"] is None


def test_cursor_stays_valid_after_its_session_is_deleted(account, clock, store_session):
    newer_id = store_session()
    older_id = store_session(started_at=clock.get_time() - timedelta(days=1))
    cursor = get_page(account, limit=1)["nextCursor"]

    account.delete(f"/sessions/{newer_id}")

    assert list_ids(get_page(account, cursor=cursor)) == [older_id]


def test_largest_cursor_is_accepted(account, store_session):
    session_id = store_session()

    assert list_ids(get_page(account, cursor=f"{'9' * 17}_{'f' * 32}")) == [session_id]


@pytest.mark.parametrize("params", [{"cursor": "yesterday"}, {"limit": 0}, {"limit": 201}])
def test_invalid_parameter_is_rejected(account, params):
    assert get_page(account, **params)["code"] == "invalid_request"


def test_query_count_is_independent_of_session_count(count_queries, store_session):
    store_session(turn_ratings=TURN_RATINGS)
    expected_count = count_queries("/sessions")

    for _ in range(12):
        store_session(client_id="daniel", turn_ratings=TURN_RATINGS)

    assert count_queries("/sessions") == expected_count
