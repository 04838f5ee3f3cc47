"""Cuts audio at its pauses into segments of speech, and drops the silence between them.

Moonshine returns nothing after a long silence, and is inaccurate on very short or long input.
"""

from collections import deque
from dataclasses import dataclass

import numpy as np

from sitwith.speech.audio import Samples, concatenate_samples
from sitwith.speech.voice_activity import FRAME_MS, FRAME_SAMPLES, VoiceActivityDetector

# Detection lags behind the first consonant, so a segment starts this much earlier.
PRE_ROLL_FRAMES = 480 // FRAME_MS
PAUSE_FRAMES = 300 // FRAME_MS
DETECTION_LAG_FRAMES = 150 // FRAME_MS
MIN_SEGMENT_FRAMES = 2400 // FRAME_MS
MAX_MERGED_FRAMES = 8400 // FRAME_MS
MAX_SEGMENT_FRAMES = 12_000 // FRAME_MS
QUIET_WINDOW_FRAMES = 5


@dataclass(frozen=True)
class SpeechSegment:
    """A segment that has been extended is emitted again with the same `index`."""

    index: int
    samples: Samples


class SpeechSegmenter:
    def __init__(self) -> None:
        self._last_segment: SpeechSegment | None = None
        self._frames: list[Samples] = []
        self._pre_roll_frames = deque[Samples](maxlen=PRE_ROLL_FRAMES)
        self._pause_frame_count = 0

    def add_frame(self, frame: Samples, *, is_speech: bool) -> list[SpeechSegment]:
        """Return the segment that `frame` completes, if any."""
        if not is_speech and not self._frames:
            self._pre_roll_frames.append(frame)
            return []

        self._frames += [*self._pre_roll_frames, frame]
        self._pre_roll_frames.clear()
        self._pause_frame_count = 0 if is_speech else self._pause_frame_count + 1
        if self._pause_frame_count >= PAUSE_FRAMES:
            # The end of the pause can hold the start of a word that is not yet detected.
            self._pre_roll_frames.extend(self._frames[-DETECTION_LAG_FRAMES:])
            del self._frames[-DETECTION_LAG_FRAMES:]
            return self.flush()
        if is_speech and len(self._frames) >= MAX_SEGMENT_FRAMES:
            return [self._emit_frames(find_quietest_index(self._frames))]
        return []

    def flush(self) -> list[SpeechSegment]:
        """Return the segment in progress, if any."""
        return [self._emit_frames(len(self._frames))] if self._frames else []

    def _emit_frames(self, frame_count: int) -> SpeechSegment:
        samples = concatenate_samples(self._frames[:frame_count])
        del self._frames[:frame_count]
        self._last_segment = build_next_segment(self._last_segment, samples)
        return self._last_segment


def build_next_segment(previous_segment: SpeechSegment | None, samples: Samples) -> SpeechSegment:
    """Merge `samples` into the previous segment when either is too short to transcribe alone."""
    if previous_segment is None:
        return SpeechSegment(0, samples)
    parts = [previous_segment.samples, samples]
    frame_counts = [part.size // FRAME_SAMPLES for part in parts]
    if min(frame_counts) < MIN_SEGMENT_FRAMES and sum(frame_counts) <= MAX_MERGED_FRAMES:
        return SpeechSegment(previous_segment.index, concatenate_samples(parts))
    return SpeechSegment(previous_segment.index + 1, samples)


def find_quietest_index(frames: list[Samples]) -> int:
    """Return the quietest frame that leaves a segment of the minimum length on each side."""
    powers = np.square(np.array(frames, np.float32)).mean(axis=1)
    smoothed_powers = np.convolve(powers, np.ones(QUIET_WINDOW_FRAMES), mode="same")
    candidate_powers = smoothed_powers[MIN_SEGMENT_FRAMES:-MIN_SEGMENT_FRAMES]
    return MIN_SEGMENT_FRAMES + int(candidate_powers.argmin())


def split_frames(samples: Samples) -> tuple[list[Samples], Samples]:
    """Return the whole frames of `samples`, and the remainder."""
    end_index = samples.size - samples.size % FRAME_SAMPLES
    return list(samples[:end_index].reshape(-1, FRAME_SAMPLES)), samples[end_index:]


def split_recording(samples: Samples) -> list[Samples]:
    """Return the final segments of a complete recording."""
    detector, segmenter = VoiceActivityDetector(), SpeechSegmenter()
    frames, _ = split_frames(samples)
    segments: list[SpeechSegment] = []
    for frame in frames:
        segments += segmenter.add_frame(frame, is_speech=detector.is_speech(frame))
    segments += segmenter.flush()
    return list({segment.index: segment.samples for segment in segments}.values())
