from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Column, Index, Integer, UniqueConstraint
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from sitwith.core.database import build_enum_type
from sitwith.core.enums import (
    Approach,
    EndDetail,
    EndReason,
    Expression,
    FocusSkill,
    ReportReason,
    SessionMode,
    SessionState,
    Speaker,
)

ACTIVE_STATES = (SessionState.SETUP, SessionState.LIVE)

connection_generation_column = Column("connection_generation", Integer, nullable=False)


class PracticeSession(SQLModel, table=True):
    __tablename__ = "practice_session"
    __table_args__ = (
        Index(
            "uq_practice_session_active_user_id",
            "user_id",
            unique=True,
            postgresql_where=sql_text("state IN ('setup', 'live')"),
        ),
        Index(None, "user_id", "started_at", "id"),
    )
    # Every UPDATE is conditional on the generation that was read, and raises StaleDataError when it
    # has changed. Resuming and ending increment it, so a superseded socket can write nothing.
    __mapper_args__ = {
        "version_id_col": connection_generation_column,
        "version_id_generator": False,
    }

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    client_id: str = Field(foreign_key="client.id")
    approach: Approach = Field(sa_type=build_enum_type(Approach))
    mode: SessionMode = Field(sa_type=build_enum_type(SessionMode))
    focus_skill: FocusSkill | None = Field(default=None, sa_type=build_enum_type(FocusSkill))
    initial_client_state: dict[str, Any] = Field(sa_type=JSONB)

    state: SessionState = Field(sa_type=build_enum_type(SessionState))
    started_at: datetime
    ended_at: datetime | None = None
    end_reason: EndReason | None = Field(default=None, sa_type=build_enum_type(EndReason))
    end_detail: EndDetail | None = Field(default=None, sa_type=build_enum_type(EndDetail))

    cap_minutes: int
    minutes_billed: int = 0
    credits_charged: int = 0

    # The session clock at `last_activity_at`, which is when the last frame arrived.
    elapsed_ms: int = 0
    last_activity_at: datetime
    # When the user last typed or took a turn.
    last_input_at: datetime
    paused_at: datetime | None = None
    transcription_started_at: datetime | None = None
    connection_generation: int = Field(default=0, sa_column=connection_generation_column)

    @property
    def is_active(self) -> bool:
        return self.state in ACTIVE_STATES


class Turn(SQLModel, table=True):
    __tablename__ = "turn"
    __table_args__ = (UniqueConstraint("session_id", "index"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_id: UUID = Field(foreign_key="practice_session.id", ondelete="CASCADE")
    index: int
    speaker: Speaker = Field(sa_type=build_enum_type(Speaker))
    text: str
    started_at_ms: int

    # User turns only. A silence has empty text and a duration.
    silence_ms: int | None = None
    analysis: dict[str, Any] | None = Field(default=None, sa_type=JSONB)

    # Client turns only. `client_state` is the state after the turn.
    nonverbal_cue: str | None = None
    emotion: Expression | None = Field(default=None, sa_type=build_enum_type(Expression))
    pause_ms: int = 0
    reply_plan: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    client_state: dict[str, Any] | None = Field(default=None, sa_type=JSONB)


class ReplyReport(SQLModel, table=True):
    """A user's report of a client turn, for the operator to read."""

    __tablename__ = "reply_report"

    turn_id: UUID = Field(foreign_key="turn.id", ondelete="CASCADE", primary_key=True)
    reason: ReportReason = Field(sa_type=build_enum_type(ReportReason))
    created_at: datetime
