"""Totals over a user's ended sessions."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import Session, col, func, select

from sitwith.feedback.models import SessionSummary
from sitwith.progress.schemas import MinutesByMode, ProgressResponse, SkillTagCount
from sitwith.progress.suggestion import suggest_practice
from sitwith.progress.weeks import list_weekly_ratings
from sitwith.sessions.models import ACTIVE_STATES, PracticeSession


def get_progress(
    db_session: Session, user_id: UUID, time_zone: ZoneInfo, now: datetime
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
        suggestion=suggest_practice(db_session, user_id, now) if session_count else None,
    )


def count_sessions_by_skill_tag(db_session: Session, user_id: UUID) -> list[SkillTagCount]:
    skill_tag = func.unnest(SessionSummary.skill_tags).label("skill_tag")
    rows = db_session.exec(
        select(skill_tag, func.count())
        .join_from(PracticeSession, SessionSummary)
        .where(PracticeSession.user_id == user_id)
        .group_by(skill_tag)
        .order_by(func.count().desc(), skill_tag)
    )
    return [SkillTagCount(skill_tag=tag, session_count=count) for tag, count in rows]
