from datetime import UTC, datetime, timedelta

import pytest

from dev.session_records import SessionRecord, store_sessions
from sitwith.core.enums import Plan, SessionMode, SessionState, SkillTag
from sitwith.progress.suggestion import RECENT_SESSION_COUNT


def get_progress(account, time_zone="Europe/London"):
    return account.get("/progress", params={"timeZone": time_zone}).json()


def test_acceptance_01_new_account_has_empty_progress(account):
    assert get_progress(account) == {
        "sessionCount": 0,
        "weeks": [],
        "minutesByMode": {"text": 0, "voice": 0, "video": 0},
        "sessionsBySkillTag": [],
        "suggestion": None,
    }


def test_weekly_rating_is_mean_of_session_means(account, store_session):
    store_session(turn_ratings=[(SkillTag.ADVICE, 2)] * 6)
    store_session(turn_ratings=[(SkillTag.PARAPHRASE, 5)] * 2)
    store_session()

    assert get_progress(account)["weeks"] == [
        {"weekStart": "2027-01-04", "meanRating": 3.5, "ratedSessionCount": 2}
    ]


@pytest.mark.parametrize(
    ("time_zone", "expected_week_start"),
    [
        ("Europe/London", "2026-12-28"),
        ("Pacific/Auckland", "2027-01-04"),
        ("Asia/Calcutta", "2027-01-04"),
    ],
)
def test_week_follows_time_zone(account, store_session, time_zone, expected_week_start):
    sunday_evening = datetime(2027, 1, 3, 20, tzinfo=UTC)
    store_session(started_at=sunday_evening, turn_ratings=[(SkillTag.OPENING, 3)])

    assert get_progress(account, time_zone)["weeks"][0]["weekStart"] == expected_week_start


@pytest.mark.parametrize("time_zone", ["Europe", "Europe/Leeds", "../UTC"])
def test_unknown_time_zone_is_rejected(account, time_zone):
    assert get_progress(account, time_zone)["code"] == "invalid_request"


def test_minutes_are_summed_by_mode(account, store_session):
    store_session(mode=SessionMode.TEXT, minutes=3)
    store_session(mode=SessionMode.TEXT, minutes=4)
    store_session(mode=SessionMode.VIDEO, minutes=2)

    assert get_progress(account)["minutesByMode"] == {"text": 7, "voice": 0, "video": 2}


def test_skill_tag_counts_distinct_sessions(account, store_session):
    store_session(turn_ratings=[(SkillTag.ADVICE, 2)] * 3 + [(SkillTag.SILENCE, 4)])
    store_session(turn_ratings=[(SkillTag.SILENCE, 3)])

    assert get_progress(account)["sessionsBySkillTag"] == [
        {"skillTag": "silence", "sessionCount": 2},
        {"skillTag": "advice", "sessionCount": 1},
    ]


@pytest.mark.parametrize("state", [SessionState.SETUP, SessionState.LIVE])
def test_active_session_is_not_counted(account, store_session, state):
    store_session(state=state)

    assert get_progress(account)["sessionCount"] == 0


def test_other_users_sessions_change_nothing(create_account, store_session):
    other_account = create_account()
    expected_progress = get_progress(other_account)

    store_session(turn_ratings=[(SkillTag.OPENING, 3)])

    assert get_progress(other_account) == expected_progress


def test_suggestion_ignores_older_sessions(account, clock, store_session):
    last_month = clock.get_time() - timedelta(days=30)
    store_session(started_at=last_month, turn_ratings=[(SkillTag.ENDING, 1)])
    for _ in range(RECENT_SESSION_COUNT):
        store_session(turn_ratings=[(SkillTag.OPENING, 2)])

    assert get_progress(account)["suggestion"]["focusSkill"] == "opening"


def test_suggestion_varies_the_client(clock, create_account, db_session):
    account = create_account(plan=Plan.MAX)
    record = SessionRecord(clock.get_time(), [(SkillTag.OPENING, 3)], client_id="priya")
    store_sessions(db_session, account.user.id, [record])

    assert get_progress(account)["suggestion"]["clientId"] != "priya"


def test_suggested_client_is_unlocked(account, store_session):
    clients = account.get("/clients").json()["items"]
    unlocked_ids = [client["id"] for client in clients if not client["locked"]]
    for client_id in unlocked_ids:
        store_session(client_id=client_id, turn_ratings=[(SkillTag.OPENING, 3)])

    assert get_progress(account)["suggestion"]["clientId"] in unlocked_ids


def test_query_count_is_independent_of_session_count(count_queries, store_session):
    store_session(turn_ratings=[(SkillTag.OPENING, 3)])
    expected_count = count_queries("/progress")

    for skill_tag in SkillTag:
        store_session(turn_ratings=[(skill_tag, 3)])

    assert count_queries("/progress") == expected_count
