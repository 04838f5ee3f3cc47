from http import HTTPStatus

from sitwith.core.errors import AppError


class MediaUrlInvalidError(AppError):
    code = "media_url_invalid"
    status_code = HTTPStatus.FORBIDDEN


class MediaNotFoundError(AppError):
    code = "media_not_found"
    status_code = HTTPStatus.NOT_FOUND


class VideoUnavailableError(AppError):
    code = "video_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
