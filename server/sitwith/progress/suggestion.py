"""Chooses the focus skill to practise next, and a client to practise it with."""

from collections.abc import Sequence
from datetime import datetime
from statistics import fmean
from uuid import UUID

from sqlmodel import Session, col, select

from sitwith.billing.models import Entitlement
from sitwith.billing.plans import is_client_locked
from sitwith.clients.service import list_active_clients
from sitwith.core.enums import FocusSkill, Plan, SessionState, SkillTag
from sitwith.feedback.models import FeedbackItem
from sitwith.feedback.rating import SOUND_RATING
from sitwith.progress.schemas import PracticeSuggestion, SuggestionReason
from sitwith.sessions.models import PracticeSession

RECENT_SESSION_COUNT = 10

SKILL_TAGS_BY_FOCUS_SKILL = {
    FocusSkill.OPENING: {SkillTag.OPENING},
    FocusSkill.SILENCE: {SkillTag.SILENCE},
    FocusSkill.ENDING: {SkillTag.ENDING},
    FocusSkill.INTERVENTION: {SkillTag.TECHNIQUE, SkillTag.CHALLENGE, SkillTag.INTERPRETATION},
    FocusSkill.RUPTURE: {SkillTag.RUPTURE_REPAIR},
}
"""In the order in which unpractised skills are suggested."""


def choose_focus_skill(
    turn_ratings: Sequence[tuple[SkillTag, int]],
) -> tuple[FocusSkill, SuggestionReason]:
    """Prefer a skill below `SOUND_RATING`, then an unpractised one, then the lowest rated."""
    mean_ratings: dict[FocusSkill, float] = {}
    unpractised_skills: list[FocusSkill] = []
    for focus_skill, skill_tags in SKILL_TAGS_BY_FOCUS_SKILL.items():
        ratings = [rating for skill_tag, rating in turn_ratings if skill_tag in skill_tags]
        if ratings:
            mean_ratings[focus_skill] = fmean(ratings)
        else:
            unpractised_skills.append(focus_skill)

    if unpractised_skills and all(rating >= SOUND_RATING for rating in mean_ratings.values()):
        return unpractised_skills[0], SuggestionReason.NOT_PRACTISED
    return min(mean_ratings, key=lambda skill: mean_ratings[skill]), SuggestionReason.LOWEST_RATED


def suggest_practice(db_session: Session, user_id: UUID, now: datetime) -> PracticeSuggestion:
    """Base the suggestion on the latest rated sessions, so that it follows current work."""
    recent_sessions = db_session.exec(
        select(PracticeSession.id, PracticeSession.client_id)
        .where(
            PracticeSession.user_id == user_id, PracticeSession.state == SessionState.FEEDBACK_READY
        )
        .order_by(col(PracticeSession.started_at).desc())
        .limit(RECENT_SESSION_COUNT)
    ).all()
    turn_ratings = db_session.exec(
        select(col(FeedbackItem.skill_tag), FeedbackItem.rating).where(
            col(FeedbackItem.session_id).in_([session_id for session_id, _ in recent_sessions])
        )
    ).all()
    focus_skill, reason = choose_focus_skill(turn_ratings)
    plan = read_current_plan(db_session, user_id, now)
    client_id = choose_client_id(db_session, plan, [client_id for _, client_id in recent_sessions])
    return PracticeSuggestion(focus_skill=focus_skill, reason=reason, client_id=client_id)


def read_current_plan(db_session: Session, user_id: UUID, now: datetime) -> Plan:
    """Read the plan without `get_entitlement`'s lock and commit. An ended period counts as Free."""
    entitlement = db_session.get(Entitlement, user_id)
    return entitlement.plan if entitlement and now < entitlement.period_end else Plan.FREE


def choose_client_id(db_session: Session, plan: Plan, recent_client_ids: Sequence[str]) -> str:
    """Return the unlocked client that occurs least in `recent_client_ids`, in catalogue order."""
    unlocked_client_ids = [
        client.id
        for client in list_active_clients(db_session)
        if not is_client_locked(plan, client.difficulty)
    ]
    return min(unlocked_client_ids, key=recent_client_ids.count)
