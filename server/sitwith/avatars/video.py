"""The client's video feed. Functions are blocking, thread-safe and deterministic."""

import math

import numpy as np
from numpy.typing import NDArray

from sitwith.avatars.animation import (
    FRAME_RATE,
    LISTENING_LOOP_SECONDS,
    plan_listening_poses,
    plan_reply_poses,
)
from sitwith.avatars.compositor import render_frames
from sitwith.avatars.encoding import AudioTrack, encode_video, repeat_video
from sitwith.avatars.lip_sync import detect_visemes
from sitwith.core.enums import Expression

# Longer than a video session, because a player that loops interrupts the microphone on iOS.
LISTENING_VIDEO_SECONDS = 660
MINIMUM_CLIP_SECONDS = 0.5


def render_reply_clip(
    avatar_id: str,
    expression: Expression,
    samples: NDArray[np.int16],
    sample_rate: int,
    previous_expression: Expression | None = None,
) -> bytes:
    """Return an MP4 of the client speaking the mono `samples`.

    The first frame is the rest pose of `previous_expression`, which defaults to `expression`.
    The last frame is the rest pose of `expression`.
    """
    missing_sample_count = max(0, math.ceil(MINIMUM_CLIP_SECONDS * sample_rate) - len(samples))
    audio = AudioTrack(np.pad(samples, (0, missing_sample_count)), sample_rate)
    visemes = detect_visemes(audio.samples, sample_rate, FRAME_RATE)
    poses = plan_reply_poses(visemes, expression, previous_expression or expression)
    return encode_video(render_frames(avatar_id, poses), FRAME_RATE, audio)


def render_listening_video(
    avatar_id: str, expression: Expression, duration_seconds: int = LISTENING_VIDEO_SECONDS
) -> bytes:
    """Return a silent MP4 of at least `duration_seconds` that starts in the rest pose."""
    loop = encode_video(render_frames(avatar_id, plan_listening_poses(expression)), FRAME_RATE)
    return repeat_video(loop, math.ceil(duration_seconds / LISTENING_LOOP_SECONDS))
