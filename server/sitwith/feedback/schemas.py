from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from sitwith.core.enums import FocusSkill, SkillErrorCode, SkillTag
from sitwith.core.schemas import ApiModel
from sitwith.sessions.schemas import TurnText


class FeedbackStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()
    TOO_SHORT = auto()


class KeyMomentKind(StrEnum):
    MERIT = auto()
    FAULT = auto()
    SAFETY_FAULT = auto()


class FocusOutcome(StrEnum):
    MET = auto()
    PARTLY_MET = auto()
    NOT_MET = auto()
    NOT_REACHED = auto()


class Quotation(ApiModel):
    turn_id: UUID
    text: str
    """A substring of that turn."""


class FeedbackCard(ApiModel):
    turn_id: UUID
    turn_number: int
    """Counts the user's turns only, from 1."""
    skill_tag: SkillTag
    skill_error_codes: list[SkillErrorCode]
    rating: int = Field(ge=1, le=5)
    strength: str
    """What worked."""
    rationale: str
    """Why the turn has this rating."""
    suggestion: str
    """Words that the user could have said, or advice to keep the turn as it is."""
    has_alternative: bool
    """Whether `suggestion` is words to say."""
    quotations: list[Quotation]
    """The source of each quotation in `strength` and `rationale`."""


class KeyMoment(ApiModel):
    turn_id: UUID
    turn_number: int
    kind: KeyMomentKind
    label: str


class FocusCriterion(ApiModel):
    label: str
    is_met: bool


class FocusVerdict(ApiModel):
    focus_skill: FocusSkill
    outcome: FocusOutcome
    text: str
    criteria: list[FocusCriterion]


class SessionCounts(ApiModel):
    user_word_share: float
    """From 0 to 1."""
    reflection_count: int
    question_count: int
    reached_theme_count: int
    """Themes in which the client went beyond facts."""
    theme_count: int


class OpennessPoint(ApiModel):
    turn_id: UUID
    turn_number: int
    openness: float
    """The client's trust after this user turn, from 0 to 1."""


class FeedbackSummary(ApiModel):
    overall_text: str
    """Starts with the safety fault, if there is one."""
    mean_rating: float
    safety_fault: KeyMoment | None
    strengths: list[str]
    """Two, or fewer when the session shows fewer."""
    next_step: str
    key_moments: list[KeyMoment]
    focus_verdict: FocusVerdict | None
    counts: SessionCounts
    openness_points: list[OpennessPoint]


class TurnAttemptRequest(ApiModel):
    attempt_id: UUID
    """Chosen by the app, so that a resent request gets the stored answer."""
    text: TurnText


class TurnAttemptResponse(ApiModel):
    id: UUID
    attempt_number: int
    text: str
    card: FeedbackCard
    reply_text: str
    reply_nonverbal_cue: str | None
    is_user_at_risk: bool
    """Whether `text` says that the user is at risk, so that the app offers support."""


class FeedbackItemResponse(FeedbackCard):
    id: UUID
    session_id: UUID
    is_bookmarked: bool
    attempts: list[TurnAttemptResponse]
    attempt_limit: int


class FeedbackRequest(ApiModel):
    retry: bool = False


class FeedbackResponse(ApiModel):
    status: FeedbackStatus
    retries_remaining: int
    summary: FeedbackSummary | None
    items: list[FeedbackItemResponse]


class BookmarkRequest(ApiModel):
    is_bookmarked: bool
