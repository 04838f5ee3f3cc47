from datetime import datetime

import pytest

from sitwith.core.enums import SkillTag


@pytest.fixture
def compute_weeks(account, store_session):
    """Store one session for each `{started_at: rating}`, and return `{week_start: mean_rating}`."""

    def compute_weeks(ratings_by_time):
        for time, rating in ratings_by_time.items():
            turn_ratings = [(SkillTag.OPENING, rating)] if rating else []
            store_session(started_at=datetime.fromisoformat(time), turn_ratings=turn_ratings)
        weeks = account.get("/progress?timeZone=Europe/London").json()["weeks"]
        return {week["weekStart"]: week["meanRating"] for week in weeks}

    return compute_weeks


def test_week_spanning_new_year_is_one_week(compute_weeks):
    weeks = compute_weeks({"2026-12-31T20:00Z": 2, "2027-01-03T20:00Z": 4, "2027-01-04T09:00Z": 5})

    assert weeks == {"2026-12-28": 3, "2027-01-04": 5}


def test_week_ends_at_local_midnight_after_clocks_go_forward(compute_weeks):
    weeks = compute_weeks({"2026-03-23T00:00Z": 1, "2026-03-29T22:59Z": 3, "2026-03-29T23:00Z": 5})

    assert weeks == {"2026-03-23": 2, "2026-03-30": 5}


def test_week_ends_at_local_midnight_after_clocks_go_back(compute_weeks):
    weeks = compute_weeks({"2026-10-18T23:00Z": 1, "2026-10-25T23:59Z": 3, "2026-10-26T00:00Z": 5})

    assert weeks == {"2026-10-19": 2, "2026-10-26": 5}


def test_week_without_rated_session_is_gap(compute_weeks):
    weeks = compute_weeks({"2026-12-21T09:00Z": 3, "2027-01-04T09:00Z": 4})

    assert weeks == {"2026-12-21": 3, "2026-12-28": None, "2027-01-04": 4}


def test_weeks_start_at_first_rated_session(compute_weeks):
    assert compute_weeks({"2026-12-21T09:00Z": None, "2027-01-04T09:00Z": 4}) == {"2027-01-04": 4}


def test_unrated_sessions_produce_no_weeks(compute_weeks):
    assert compute_weeks({"2027-01-04T09:00Z": None}) == {}
