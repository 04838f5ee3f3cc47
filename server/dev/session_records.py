"""Stores ended sessions with chosen times and ratings, without running the simulation."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from statistics import fmean
from uuid import UUID, uuid4

from sqlmodel import Session, insert

from sitwith.billing.plans import CREDITS_PER_MINUTE
from sitwith.core.enums import Approach, EndReason, SessionMode, SessionState, SkillTag, Speaker
from sitwith.feedback.models import FeedbackItem, SessionSummary
from sitwith.sessions.models import PracticeSession, Turn

SAMPLE_TEXT = "Everyone is congratulating you, and inside you feel sick. " * 2


@dataclass(frozen=True)
class SessionRecord:
    started_at: datetime
    turn_ratings: Sequence[tuple[SkillTag, int]] = ()
    """Each becomes a user turn with a feedback card."""
    state: SessionState | None = None
    """Defaults to `feedback_ready` with `turn_ratings`, and to `ended` without."""
    client_id: str = "priya"
    mode: SessionMode = SessionMode.TEXT
    minutes: int = 3
    id: UUID = field(default_factory=uuid4)


def store_sessions(db_session: Session, user_id: UUID, records: Sequence[SessionRecord]) -> None:
    db_session.add_all(build_practice_session(user_id, record) for record in records)
    db_session.flush()
    insert_rated_turns(db_session, records)
    db_session.add_all(build_summary(record) for record in records if record.turn_ratings)
    db_session.commit()


def build_practice_session(user_id: UUID, record: SessionRecord) -> PracticeSession:
    default_state = SessionState.FEEDBACK_READY if record.turn_ratings else SessionState.ENDED
    practice_session = PracticeSession(
        id=record.id,
        user_id=user_id,
        client_id=record.client_id,
        approach=Approach.PERSON_CENTRED,
        mode=record.mode,
        initial_client_state={},
        state=record.state or default_state,
        started_at=record.started_at,
        cap_minutes=15,
        minutes_billed=record.minutes,
        credits_charged=record.minutes * CREDITS_PER_MINUTE[record.mode],
        last_activity_at=record.started_at,
        last_input_at=record.started_at,
    )
    if not practice_session.is_active:
        practice_session.ended_at = record.started_at + timedelta(minutes=record.minutes)
        practice_session.end_reason = EndReason.USER
    return practice_session


def insert_rated_turns(db_session: Session, records: Sequence[SessionRecord]) -> None:
    """Insert plain rows, because tens of thousands of model instances are slow to build."""
    turn_defaults = {"speaker": Speaker.USER, "text": SAMPLE_TEXT, "started_at_ms": 0}
    card_defaults = dict.fromkeys(("strength", "rationale", "suggestion"), SAMPLE_TEXT)
    turns, cards = [], []
    for record in records:
        for index, (skill_tag, rating) in enumerate(record.turn_ratings):
            turn_id = uuid4()
            turns.append({**turn_defaults, "id": turn_id, "session_id": record.id, "index": index})
            cards.append(
                {
                    **card_defaults,
                    "session_id": record.id,
                    "turn_id": turn_id,
                    "turn_number": index + 1,
                    "skill_tag": skill_tag,
                    "rating": rating,
                }
            )
    if turns:
        db_session.exec(insert(Turn), params=turns)
        db_session.exec(insert(FeedbackItem), params=cards)


def build_summary(record: SessionRecord) -> SessionSummary:
    mean_rating = round(Decimal(fmean(rating for _, rating in record.turn_ratings)), 2)
    skill_tags = sorted({skill_tag.value for skill_tag, _ in record.turn_ratings})
    return SessionSummary(
        session_id=record.id,
        overall_text=SAMPLE_TEXT,
        mean_rating=mean_rating,
        skill_tags=skill_tags,
    )
