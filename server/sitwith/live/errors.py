from http import HTTPStatus

from sitwith.core.errors import AppError


class InvalidFrameError(AppError):
    code = "invalid_frame"


class FrameTooLargeError(AppError):
    code = "frame_too_large"


class UnexpectedEventError(AppError):
    code = "unexpected_event"


class OnboardingIncompleteError(AppError):
    code = "onboarding_incomplete"


class ClientLockedError(AppError):
    code = "client_locked"


class SessionAlreadyLiveError(AppError):
    code = "session_already_live"


class SessionSupersededError(AppError):
    code = "session_superseded"


class TurnTooLongError(AppError):
    code = "turn_too_long"


class TurnLimitError(AppError):
    code = "turn_limit_reached"


class TurnIdConflictError(AppError):
    code = "turn_id_conflict"


class AudioNotAcceptedError(AppError):
    code = "audio_not_accepted"
    status_code = HTTPStatus.CONFLICT


class ConnectionDroppedError(Exception):
    """The socket closed, or no frame arrived within the frame timeout."""
