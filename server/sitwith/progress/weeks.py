"""Groups session ratings into calendar weeks."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, DateTime
from sqlmodel import Session, func, literal, select

from sitwith.feedback.models import SessionSummary
from sitwith.progress.schemas import WeeklyRating
from sitwith.sessions.models import PracticeSession

WEEK = timedelta(weeks=1)


def list_week_starts(start: datetime, end: datetime, time_zone: ZoneInfo) -> list[datetime]:
    """Return Monday's local midnight for each week that `start` to `end` touches."""
    start_date = start.astimezone(time_zone).date()
    first_monday = start_date - timedelta(days=start_date.weekday())
    week_count = (end.astimezone(time_zone).date() - first_monday) // WEEK + 1
    mondays = [first_monday + index * WEEK for index in range(week_count)]
    return [datetime.combine(monday, time.min, time_zone) for monday in mondays]


def list_weekly_ratings(
    db_session: Session, user_id: UUID, time_zone: ZoneInfo
) -> list[WeeklyRating]:
    """Return every week from the first rated session to the last, including unrated weeks."""
    first_started_at, last_started_at = db_session.exec(
        select(func.min(PracticeSession.started_at), func.max(PracticeSession.started_at)).where(
            PracticeSession.user_id == user_id
        )
    ).one()
    if first_started_at is None:
        return []

    # Python computes the boundaries, because PostgreSQL can lack zone names that phones report.
    week_starts = list_week_starts(first_started_at, last_started_at, time_zone)
    boundaries = literal(week_starts, ARRAY(DateTime(timezone=True)))
    week_index = (func.width_bucket(PracticeSession.started_at, boundaries) - 1).label("week_index")
    rows = db_session.exec(
        select(week_index, func.round(func.avg(SessionSummary.mean_rating), 2), func.count())
        .join_from(PracticeSession, SessionSummary)
        .where(PracticeSession.user_id == user_id)
        .group_by(week_index)
    ).all()
    if not rows:
        return []

    totals_by_index = {index: (mean_rating, count) for index, mean_rating, count in rows}
    weeks = []
    for index in range(min(totals_by_index), max(totals_by_index) + 1):
        mean_rating, count = totals_by_index.get(index, (None, 0))
        week_start = week_starts[index].date()
        weeks.append(
            WeeklyRating(week_start=week_start, mean_rating=mean_rating, rated_session_count=count)
        )
    return weeks
