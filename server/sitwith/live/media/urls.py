"""Signed, expiring media URLs. A player sends no bearer token, and a URL holds no text."""

import hmac
from datetime import datetime, timedelta

from pydantic import SecretStr

from sitwith.live.media.errors import MediaUrlInvalidError

CLIP_AUDIO_PATH = "/media/turns/{turn_id}/clips/{clip_index}/audio.wav"
CLIP_VIDEO_PATH = "/media/turns/{turn_id}/clips/{clip_index}/from-{initial_expression}.mp4"
LISTENING_VIDEO_PATH = "/media/clients/{client_id}/listening/{expression}.mp4"

# Counted from when the socket opens, so it is longer than the longest session.
URL_LIFETIME = timedelta(minutes=30)


def sign_path(secret: SecretStr, path: str, issued_at: datetime) -> str:
    expires = int((issued_at + URL_LIFETIME).timestamp())
    return f"{path}?expires={expires}&signature={compute_signature(secret, path, expires)}"


def verify_signature(
    secret: SecretStr, path: str, expires: int, signature: str, now: datetime
) -> None:
    expected_signature = compute_signature(secret, path, expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise MediaUrlInvalidError("the signature does not match the URL")
    if now.timestamp() >= expires:
        raise MediaUrlInvalidError(f"the URL expired at expires={expires}")


def compute_signature(secret: SecretStr, path: str, expires: int) -> str:
    message = f"media:{expires}:{path}"
    return hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256").hex()
