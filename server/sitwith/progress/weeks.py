"""Groups session ratings into calendar weeks."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from statistics import fmean
from typing import SupportsFloat
from zoneinfo import ZoneInfo

from sitwith.progress.schemas import WeeklyRating

WEEK = timedelta(weeks=1)


def get_week_start(time: datetime, time_zone: ZoneInfo) -> date:
    local_date = time.astimezone(time_zone).date()
    return local_date - timedelta(days=local_date.weekday())


def compute_weekly_ratings(
    session_ratings: Iterable[tuple[datetime, SupportsFloat]], time_zone: ZoneInfo
) -> list[WeeklyRating]:
    """Average `(started_at, mean_rating)` pairs by week, including the unrated weeks between."""
    ratings_by_week: defaultdict[date, list[float]] = defaultdict(list)
    for started_at, mean_rating in session_ratings:
        ratings_by_week[get_week_start(started_at, time_zone)].append(float(mean_rating))
    if not ratings_by_week:
        return []

    first_week_start = min(ratings_by_week)
    week_count = (max(ratings_by_week) - first_week_start) // WEEK + 1
    week_starts = [first_week_start + index * WEEK for index in range(week_count)]
    return [build_weekly_rating(start, ratings_by_week[start]) for start in week_starts]


def build_weekly_rating(week_start: date, ratings: list[float]) -> WeeklyRating:
    return WeeklyRating(
        week_start=week_start,
        mean_rating=round(fmean(ratings), 2) if ratings else None,
        rated_session_count=len(ratings),
    )
