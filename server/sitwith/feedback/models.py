from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Column, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from sitwith.core.database import build_enum_type
from sitwith.core.enums import SkillTag


class FeedbackJob(SQLModel, table=True):
    """The bookkeeping of a session's feedback generation. The session's state is its status."""

    __tablename__ = "feedback_job"

    session_id: UUID = Field(
        foreign_key="practice_session.id", ondelete="CASCADE", primary_key=True
    )
    # Retries that the user has requested.
    retry_count: int = 0
    # Worker runs since the last request. More than one means that a worker died.
    run_count: int = 0
    is_running: bool = False
    # When the task counts as lost and is enqueued again. None once it has finished.
    stale_at: datetime | None = Field(default=None, index=True)


class FeedbackItem(SQLModel, table=True):
    """The card of one user turn. `schemas.FeedbackCard` describes the fields."""

    __tablename__ = "feedback_item"
    __table_args__ = (
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        Index(None, "session_id", "skill_tag", "rating"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_id: UUID = Field(foreign_key="practice_session.id", ondelete="CASCADE")
    turn_id: UUID = Field(foreign_key="turn.id", ondelete="CASCADE", unique=True)
    turn_number: int
    skill_tag: SkillTag = Field(sa_type=build_enum_type(SkillTag))
    skill_error_codes: list[str] = Field(default_factory=list, sa_type=JSONB)
    rating: int
    strength: str
    rationale: str
    suggestion: str
    has_alternative: bool = True
    quotations: list[dict[str, str]] = Field(default_factory=list, sa_type=JSONB)
    is_bookmarked: bool = False


class SessionSummary(SQLModel, table=True):
    __tablename__ = "session_summary"

    session_id: UUID = Field(
        foreign_key="practice_session.id", ondelete="CASCADE", primary_key=True
    )
    overall_text: str
    mean_rating: Decimal = Field(max_digits=3, decimal_places=2)
    # The distinct tags of the cards, so that Progress reads one row for each session.
    skill_tags: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )
    # The other fields of `schemas.FeedbackSummary`.
    details: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)


class TurnAttempt(SQLModel, table=True):
    """Another response to a turn, tried in Review. No rating or progress figure reads it."""

    __tablename__ = "turn_attempt"
    __table_args__ = (UniqueConstraint("turn_id", "attempt_number"),)

    turn_id: UUID = Field(foreign_key="turn.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    attempt_number: int
    text: str
    card: dict[str, Any] = Field(sa_type=JSONB)
    reply_text: str
    reply_nonverbal_cue: str | None
    is_user_at_risk: bool
