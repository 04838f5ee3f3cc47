from http import HTTPStatus

from sitwith.core.errors import AppError


class AudioEmptyError(AppError):
    code = "audio_empty"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class AudioUnreadableError(AppError):
    code = "audio_unreadable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class AudioTooLongError(AppError):
    code = "audio_too_long"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class NoSpeechDetectedError(AppError):
    code = "no_speech_detected"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class SynthesisUnavailableError(AppError):
    code = "synthesis_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
