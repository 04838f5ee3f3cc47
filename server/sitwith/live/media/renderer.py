"""Renders and caches the audio and video of replies."""

import logging
from collections.abc import Callable
from dataclasses import dataclass

import anyio
from anyio import to_thread

from sitwith.avatars import video
from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Expression
from sitwith.live.media.cache import MediaCache
from sitwith.live.media.errors import VideoUnavailableError
from sitwith.speech.audio import SAMPLE_RATE, encode_wav
from sitwith.speech.clip_splitting import split_reply
from sitwith.speech.decoding import decode_audio
from sitwith.speech.synthesis import SpeechSynthesizer, apply_emotion

# The limits are separate, so that a reply never queues behind listening videos.
MAX_CONCURRENT_CLIP_RENDERS = 8
MAX_CONCURRENT_LISTENING_RENDERS = 2

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ReplyClip:
    """All that determines a clip's speech."""

    client_id: str
    emotion: Expression
    text: str


def build_reply_clips(client_id: str, emotion: Expression, reply_text: str) -> list[ReplyClip]:
    return [ReplyClip(client_id, emotion, text) for text in split_reply(reply_text)]


class MediaRenderer:
    def __init__(self, speech_synthesizer: SpeechSynthesizer) -> None:
        self._speech_synthesizer = speech_synthesizer
        self._cache = MediaCache()
        self._clip_limiter = anyio.CapacityLimiter(MAX_CONCURRENT_CLIP_RENDERS)
        self._listening_limiter = anyio.CapacityLimiter(MAX_CONCURRENT_LISTENING_RENDERS)

    async def render_clip_audio(self, clip: ReplyClip) -> bytes:
        """Return a WAV file, or raise `SynthesisUnavailableError`."""

        async def render() -> bytes:
            voice_profile = apply_emotion(load_cases()[clip.client_id].profile.voice, clip.emotion)
            samples = await self._speech_synthesizer.synthesize_speech(clip.text, voice_profile)
            return encode_wav(samples)

        return await self._cache.get_or_render(clip, render)

    async def render_clip_video(self, clip: ReplyClip, initial_expression: Expression) -> bytes:
        """Return an MP4 in which the face eases from `initial_expression` to the clip's emotion."""

        async def render() -> bytes:
            audio = await self.render_clip_audio(clip)
            return await run_video_render(
                lambda: video.render_reply_clip(
                    get_avatar_id(clip.client_id),
                    clip.emotion,
                    decode_audio(audio),
                    SAMPLE_RATE,
                    initial_expression,
                ),
                self._clip_limiter,
            )

        return await self._cache.get_or_render((clip, initial_expression), render)

    async def render_listening_video(self, client_id: str, expression: Expression) -> bytes:
        async def render() -> bytes:
            return await run_video_render(
                lambda: video.render_listening_video(get_avatar_id(client_id), expression),
                self._listening_limiter,
            )

        return await self._cache.get_or_render((client_id, expression), render)


def get_avatar_id(client_id: str) -> str:
    return load_cases()[client_id].profile.video_avatar_id


async def run_video_render(render: Callable[[], bytes], limiter: anyio.CapacityLimiter) -> bytes:
    try:
        return await to_thread.run_sync(render, limiter=limiter)
    except Exception as error:
        logger.exception("a video render failed")
        raise VideoUnavailableError(f"the render failed with {type(error).__name__}") from error
