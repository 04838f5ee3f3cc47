from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from sitwith.clients.schemas import ClientSummary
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
from sitwith.core.schemas import ApiModel

MAX_TURN_LENGTH = 2000

TurnText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TURN_LENGTH)
]


class TurnResponse(ApiModel):
    id: UUID
    index: int
    speaker: Speaker
    text: str
    """Empty for a silence."""
    started_at_ms: int
    silence_ms: int | None
    nonverbal_cue: str | None
    emotion: Expression | None
    pause_ms: int


class PracticeSessionResponse(ApiModel):
    id: UUID
    client_id: str
    client: ClientSummary
    approach: Approach
    mode: SessionMode
    focus_skill: FocusSkill | None
    state: SessionState
    started_at: datetime
    ended_at: datetime | None
    elapsed_ms: int
    minutes_billed: int
    credits_charged: int
    """Net of a refund."""
    cap_minutes: int
    end_reason: EndReason | None
    end_detail: EndDetail | None


class PracticeSessionDetail(PracticeSessionResponse):
    turns: list[TurnResponse]


class ReplyReportRequest(ApiModel):
    reason: ReportReason
