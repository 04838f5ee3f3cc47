"""The events of the `/sessions/live` socket. Each text frame is one event, as JSON."""

from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from sitwith.clients.schemas import ClientId
from sitwith.core.enums import Approach, EndDetail, EndReason, Expression, FocusSkill, SessionMode
from sitwith.core.schemas import ApiModel, ErrorResponse
from sitwith.sessions.schemas import PracticeSessionDetail, TurnText

MAX_SILENCE_MS = 15 * 60 * 1000


class HeartbeatEvent(ApiModel):
    """Sent by the app every 4 s and at each minute boundary. The server answers each one."""

    type: Literal["heartbeat"] = "heartbeat"


# Events from the app


class AuthenticateEvent(ApiModel):
    """The first frame of a connection that has no Authorization header."""

    type: Literal["authenticate"]
    token: str


class StartEvent(ApiModel):
    """Starts a session. Sending the same `sessionId` again resumes it."""

    type: Literal["start"]
    session_id: UUID
    client_id: ClientId
    approach: Approach
    mode: SessionMode
    focus_skill: FocusSkill | None = None
    planned_minutes: Annotated[int, Field(ge=1)] | None = None
    end_existing_session: bool | None = None


class ResumeEvent(ApiModel):
    type: Literal["resume"]
    session_id: UUID


class UserTurnEvent(ApiModel):
    """Sending the same `turnId` again gets the stored reply."""

    type: Literal["user_turn"]
    turn_id: UUID
    text: TurnText


class UserSilenceEvent(ApiModel):
    type: Literal["user_silence"]
    turn_id: UUID
    duration_ms: Annotated[int, Field(ge=0, le=MAX_SILENCE_MS)]


class UserTypingEvent(ApiModel):
    type: Literal["user_typing"]


class AudioStartEvent(ApiModel):
    """Opens the microphone. Binary frames of mono 16-bit little-endian PCM follow.

    The server closes it with each `user_transcript` and `client_turn`.
    """

    type: Literal["audio_start"]
    sample_rate: Annotated[int, Field(ge=8000, le=96000)]
    end_of_turn_ms: Literal[1000, 2000, 4000]


class AudioStopEvent(ApiModel):
    type: Literal["audio_stop"]
    submit: bool | None = None
    """True ends the turn in progress. Otherwise its speech is discarded."""


class EndEvent(ApiModel):
    type: Literal["end"]


AppEvent = (
    AuthenticateEvent
    | StartEvent
    | ResumeEvent
    | UserTurnEvent
    | UserSilenceEvent
    | UserTypingEvent
    | AudioStartEvent
    | AudioStopEvent
    | HeartbeatEvent
    | EndEvent
)


class AppFrame(RootModel[AppEvent]):
    root: AppEvent = Field(discriminator="type")


# Events from the server


class Clip(ApiModel):
    url: str
    text: str
    audio_url: str | None = None
    """In video, the same speech without the picture, for when the render is slow or fails."""


class SpeechStatus(StrEnum):
    """Whether replies are spoken. `disabled` is the user's setting; `unavailable` is a failure."""

    AVAILABLE = auto()
    DISABLED = auto()
    UNAVAILABLE = auto()


class SessionStartedEvent(ApiModel):
    """Answers `start` and `resume`. A client who speaks first follows it with `client_turn`."""

    type: Literal["session_started"] = "session_started"
    session: PracticeSessionDetail
    listening_video_url: str | None = None


class MinuteChargedEvent(ApiModel):
    """The first one starts the session clock. Each one supersedes an earlier `warning`."""

    type: Literal["minute_charged"] = "minute_charged"
    balance: int
    credits_charged: int
    """The session's total."""
    elapsed_ms: int


class UserSpeakingEvent(ApiModel):
    type: Literal["user_speaking"] = "user_speaking"


class UserPartialTranscriptEvent(ApiModel):
    """The whole turn so far, sent during a pause."""

    type: Literal["user_partial_transcript"] = "user_partial_transcript"
    text: str


class UserSpeechDiscardedEvent(ApiModel):
    """The sound that caused `user_speaking` held no words. The microphone stays open."""

    type: Literal["user_speech_discarded"] = "user_speech_discarded"


class UserTranscriptEvent(ApiModel):
    """Ends an open-microphone turn. `client_turn` follows, without a `user_turn` from the app."""

    type: Literal["user_transcript"] = "user_transcript"
    turn_id: UUID
    text: str


class ClientTurnEvent(ApiModel):
    type: Literal["client_turn"] = "client_turn"
    turn_id: UUID
    index: int
    reply_to_turn_id: UUID | None
    """Null when the client speaks first."""
    text: str
    """Empty when the client stays silent."""
    nonverbal_cue: str | None
    emotion: Expression
    pause_ms: int
    speech_status: SpeechStatus | None = None
    """Null in text."""
    clips: list[Clip] = Field(default_factory=list)
    listening_video_url: str | None = None


class WarningEvent(ApiModel):
    type: Literal["warning"] = "warning"
    reason: Literal[EndReason.CAP, EndReason.CREDITS]
    remaining_seconds: int


class EndedEvent(ApiModel):
    """The last event of a session. The server then closes the socket."""

    type: Literal["ended"] = "ended"
    reason: EndReason
    detail: EndDetail | None = None
    is_discarded: bool = False
    """True for a session that was never charged. It is deleted, so it has no Review."""


class SupportNoticeEvent(ApiModel):
    type: Literal["support_notice"] = "support_notice"


class ErrorEvent(ErrorResponse):
    type: Literal["error"] = "error"
    turn_id: UUID | None = None
    """Set when a valid `user_turn` or `user_silence` is refused."""


ServerEvent = (
    SessionStartedEvent
    | MinuteChargedEvent
    | UserSpeakingEvent
    | UserPartialTranscriptEvent
    | UserSpeechDiscardedEvent
    | UserTranscriptEvent
    | ClientTurnEvent
    | WarningEvent
    | EndedEvent
    | SupportNoticeEvent
    | HeartbeatEvent
    | ErrorEvent
)


class ServerFrame(RootModel[ServerEvent]):
    root: ServerEvent = Field(discriminator="type")
