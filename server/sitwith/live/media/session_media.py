"""Adds media URLs to the events of one voice or video session, and renders ahead of the app."""

import logging
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

import anyio
from anyio.abc import TaskGroup

from sitwith.core.enums import Expression, SessionMode
from sitwith.live.dependencies import LiveServices
from sitwith.live.media import urls
from sitwith.live.media.errors import VideoUnavailableError
from sitwith.live.media.renderer import ReplyClip, build_reply_clips
from sitwith.live.protocol import ClientTurnEvent, Clip, SpeechStatus
from sitwith.live.starting import OpenedSession
from sitwith.speech.errors import SynthesisUnavailableError

FEED_START_TIMEOUT_SECONDS = 30.0
# During a pause this long, the app shows the new listening video before the reply starts.
VISIBLE_PAUSE_MS = 1200

logger = logging.getLogger(__name__)


class SessionMedia:
    def __init__(
        self, services: LiveServices, opened_session: OpenedSession, task_group: TaskGroup
    ) -> None:
        practice_session, turns = opened_session.practice_session, opened_session.turns
        self._renderer = services.media_renderer
        self._secret = services.settings.jwt_secret
        self._opened_at = services.clock.get_time()
        self._task_group = task_group
        self._client_id = practice_session.client_id
        self._mode = practice_session.mode
        self._is_resumed = practice_session.connection_generation > 0
        self._expression = (turns[-1].emotion if turns else None) or Expression.NEUTRAL

    async def start_video_feed(self) -> None:
        """Render a new video session's first footage. Without it, the session has failed."""
        if self._mode is SessionMode.VIDEO and not self._is_resumed:
            with anyio.fail_after(FEED_START_TIMEOUT_SECONDS):
                await self._renderer.render_listening_video(self._client_id, self._expression)

    def build_listening_video_url(self) -> str | None:
        if self._mode is not SessionMode.VIDEO:
            return None
        return self._build_url(
            urls.LISTENING_VIDEO_PATH, client_id=self._client_id, expression=self._expression
        )

    async def attach_media(self, event: ClientTurnEvent, *, is_spoken: bool) -> ClientTurnEvent:
        """Return `event` with its URLs, once the first clip's speech is ready or has failed."""
        speech_status, clips = await self._start_speech(event, is_spoken=is_spoken)
        initial_expressions = [
            self._expression if index == 0 and event.pause_ms < VISIBLE_PAUSE_MS else event.emotion
            for index in range(len(clips))
        ]
        self._expression = event.emotion
        if self._mode is SessionMode.VIDEO:
            self._task_group.start_soon(self._prerender_video, clips, initial_expressions)

        media_fields = {
            "speech_status": speech_status,
            "listening_video_url": self.build_listening_video_url(),
            "clips": [
                self._build_clip(event.turn_id, index, clip.text, initial_expressions[index])
                for index, clip in enumerate(clips)
            ],
        }
        return event.model_copy(update=media_fields)

    async def _start_speech(
        self, event: ClientTurnEvent, *, is_spoken: bool
    ) -> tuple[SpeechStatus, list[ReplyClip]]:
        if not is_spoken:
            return SpeechStatus.DISABLED, []
        clips = build_reply_clips(self._client_id, event.emotion, event.text)
        try:
            await self._render_audio(clips[:1])
        except SynthesisUnavailableError as error:
            logger.warning("turn_id=%s has captions only: %s", event.turn_id, error)
            return SpeechStatus.UNAVAILABLE, []
        self._task_group.start_soon(self._prerender_audio, clips[1:])
        return SpeechStatus.AVAILABLE, clips

    async def _render_audio(self, clips: Sequence[ReplyClip]) -> None:
        for clip in clips:
            await self._renderer.render_clip_audio(clip)

    async def _prerender_audio(self, clips: Sequence[ReplyClip]) -> None:
        # A failed render is tried again, and reported, when the app requests its URL.
        with suppress(SynthesisUnavailableError):
            await self._render_audio(clips)

    async def _prerender_video(
        self, clips: Sequence[ReplyClip], initial_expressions: Sequence[Expression]
    ) -> None:
        with suppress(SynthesisUnavailableError, VideoUnavailableError):
            for clip, initial_expression in zip(clips, initial_expressions, strict=True):
                await self._renderer.render_clip_video(clip, initial_expression)
            await self._renderer.render_listening_video(self._client_id, self._expression)

    def _build_clip(
        self, turn_id: UUID, clip_index: int, text: str, initial_expression: Expression
    ) -> Clip:
        audio_url = self._build_url(urls.CLIP_AUDIO_PATH, turn_id=turn_id, clip_index=clip_index)
        if self._mode is SessionMode.VOICE:
            return Clip(url=audio_url, text=text)
        video_url = self._build_url(
            urls.CLIP_VIDEO_PATH,
            turn_id=turn_id,
            clip_index=clip_index,
            initial_expression=initial_expression,
        )
        return Clip(url=video_url, text=text, audio_url=audio_url)

    def _build_url(self, path_template: str, **parameters: object) -> str:
        return urls.sign_path(self._secret, path_template.format(**parameters), self._opened_at)
