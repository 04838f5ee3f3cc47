"""Totals over a user's ended sessions."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import Session, col, func, select

from sitwith.core.enums import Plan
from sitwith.feedback.models import FeedbackItem, SessionSummary
from sitwith.progress.schemas import MinutesByMode, ProgressResponse, SkillTagCount, WeeklyRating
from sitwith.progress.suggestion import suggest_practice
from sitwith.progress.weeks import compute_weekly_ratings
from sitwith.sessions.models import ACTIVE_STATES, PracticeSession


def get_progress(
    db_session: Session, user_id: UUID, plan: Plan, time_zone: ZoneInfo
) -> ProgressResponse:
    mode_totals = db_session.exec(
        select(PracticeSession.mode, func.count(), func.sum(PracticeSession.minutes_billed))
        .where(PracticeSession.user_id == user_id, col(PracticeSession.state).not_in(ACTIVE_STATES))
        .group_by(PracticeSession.mode)
    ).all()
    session_count = sum(count for _, count, _ in mode_totals)
    minutes_by_mode = {mode: minutes for mode, _, minutes in mode_totals}
    return ProgressResponse(
        session_count=session_count,
        weeks=list_weekly_ratings(db_session, user_id, time_zone),
        minutes_by_mode=MinutesByMode.model_validate(minutes_by_mode),
        sessions_by_skill_tag=count_sessions_by_skill_tag(db_session, user_id),
        suggestion=suggest_practice(db_session, user_id, plan) if session_count else None,
    )


def list_weekly_ratings(
    db_session: Session, user_id: UUID, time_zone: ZoneInfo
) -> list[WeeklyRating]:
    # Grouped in Python, because PostgreSQL can lack older zone names that phones still report.
    session_ratings = db_session.exec(
        select(PracticeSession.started_at, SessionSummary.mean_rating)
        .join(SessionSummary)
        .where(PracticeSession.user_id == user_id)
    )
    return compute_weekly_ratings(session_ratings, time_zone)


def count_sessions_by_skill_tag(db_session: Session, user_id: UUID) -> list[SkillTagCount]:
    # A DISTINCT subquery is hashed, whereas count(DISTINCT session_id) would sort every card.
    session_tags = (
        select(FeedbackItem.session_id, FeedbackItem.skill_tag)
        .join(PracticeSession)
        .where(PracticeSession.user_id == user_id)
        .distinct()
        .subquery()
    )
    rows = db_session.exec(
        select(session_tags.c.skill_tag, func.count())
        .group_by(session_tags.c.skill_tag)
        .order_by(func.count().desc(), session_tags.c.skill_tag)
    )
    return [SkillTagCount(skill_tag=tag, session_count=count) for tag, count in rows]
