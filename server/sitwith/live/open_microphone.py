"""The server's side of an open microphone."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from uuid import uuid4

import numpy as np
from anyio import to_thread

from sitwith.live.errors import InvalidFrameError, TurnTooLongError
from sitwith.live.event_socket import EventSocket
from sitwith.live.protocol import (
    AudioStartEvent,
    AudioStopEvent,
    UserPartialTranscriptEvent,
    UserSpeakingEvent,
    UserSpeechDiscardedEvent,
    UserTranscriptEvent,
    UserTurnEvent,
)
from sitwith.sessions.schemas import MAX_TURN_LENGTH
from sitwith.speech.audio import SAMPLE_BYTES
from sitwith.speech.segmentation import SpeechSegment
from sitwith.speech.transcription import Transcriber, join_segment_texts
from sitwith.speech.turn_detection import Detection, TurnBoundary, TurnDetector

# A socket that sends audio faster than it is transcribed is not read until the queue has room.
MAX_QUEUED_SEGMENTS = 8


class SpokenTurn:
    def __init__(self) -> None:
        self.turn_id = uuid4()
        self.texts_by_segment_index: dict[int, str] = {}

    @property
    def text(self) -> str:
        return join_segment_texts(self.texts_by_segment_index.values())


class OpenMicrophone:
    """Audio is ignored while this is closed, so the client's voice never becomes a user turn."""

    def __init__(
        self,
        socket: EventSocket,
        transcriber: Transcriber,
        enqueue_turn: Callable[[SpokenTurn], Awaitable[None]],
    ) -> None:
        self._socket = socket
        self._transcriber = transcriber
        self._enqueue_turn = enqueue_turn
        self._detector: TurnDetector | None = None
        self._current_turn: SpokenTurn | None = None
        self._segment_queue = asyncio.Queue[tuple[SpokenTurn, SpeechSegment]](MAX_QUEUED_SEGMENTS)

    @property
    def is_user_speaking(self) -> bool:
        return self._current_turn is not None

    async def handle_frame(self, frame: AudioStartEvent | AudioStopEvent | bytes) -> None:
        match frame:
            case AudioStartEvent() if self._detector:
                self._detector.configure_stream(frame.sample_rate, frame.end_of_turn_ms)
            case AudioStartEvent():
                self._detector = TurnDetector(frame.sample_rate, frame.end_of_turn_ms)
            case AudioStopEvent(submit=True):
                await self.submit_and_close()
            case AudioStopEvent():
                self.close()
            case bytes():
                await self._add_audio(frame)

    async def submit_and_close(self) -> None:
        if self._detector:
            await self._handle_detections(self._detector.end_turn())
        self.close()

    def close(self) -> None:
        """Discard unfinished speech. A turn that has ended is still answered."""
        self._detector = None
        self._current_turn = None

    async def transcribe_segments(self) -> None:
        """Transcribe each segment as it is detected. This runs until it is cancelled."""
        await self._transcriber.load_models()
        while True:
            turn, segment = await self._segment_queue.get()
            text = await self._transcriber.transcribe_segment(segment.samples)
            turn.texts_by_segment_index[segment.index] = text
            if turn is self._current_turn and text:
                await self._socket.send_events([UserPartialTranscriptEvent(text=turn.text)])
            self._segment_queue.task_done()

    async def finish_transcript(self, turn: SpokenTurn) -> UserTurnEvent | None:
        """Send an ended turn's transcript and return the turn, or None when it has no words."""
        await self._segment_queue.join()
        text = turn.text
        if not text:
            if not self.is_user_speaking:
                await self._socket.send_events([UserSpeechDiscardedEvent()])
            return None
        self.close()
        await self._socket.send_events([UserTranscriptEvent(turn_id=turn.turn_id, text=text)])
        if len(text) > MAX_TURN_LENGTH:
            raise TurnTooLongError(f"text exceeds max_characters={MAX_TURN_LENGTH}")
        return UserTurnEvent(type="user_turn", turn_id=turn.turn_id, text=text)

    async def _add_audio(self, pcm: bytes) -> None:
        if self._detector is None:
            return
        if len(pcm) % SAMPLE_BYTES:
            error = InvalidFrameError(f"frame_bytes={len(pcm)} is not whole 16-bit samples")
            await self._socket.send_error(error)
            return
        samples = np.frombuffer(pcm, "<i2")
        await self._handle_detections(await to_thread.run_sync(self._detector.add_samples, samples))

    async def _handle_detections(self, detections: Sequence[Detection]) -> None:
        """A reply can close the microphone at any `await`. Later detections are then ignored."""
        for detection in detections:
            turn = self._current_turn
            if detection is TurnBoundary.START and self._detector:
                self._current_turn = SpokenTurn()
                await self._socket.send_events([UserSpeakingEvent()])
            elif detection is TurnBoundary.END and turn:
                self._current_turn = None
                await self._enqueue_turn(turn)
            elif isinstance(detection, SpeechSegment) and turn:
                await self._segment_queue.put((turn, detection))
