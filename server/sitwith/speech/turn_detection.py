"""Finds the turns in an open microphone's stream.

Time is measured in samples, so network delay can neither end a turn nor extend one.
"""

from enum import Enum, auto

import numpy as np

from sitwith.speech.audio import Resampler, Samples, concatenate_samples, count_samples
from sitwith.speech.segmentation import SpeechSegment, SpeechSegmenter, split_frames
from sitwith.speech.voice_activity import FRAME_SAMPLES, VoiceActivityDetector

# Excludes pauses. At a fast 22 characters a second, this stays within a turn's 2,000 characters.
MAX_TURN_SPEECH_SAMPLES = count_samples(90_000)


class TurnBoundary(Enum):
    START = auto()
    END = auto()


Detection = TurnBoundary | SpeechSegment


class TurnDetector:
    """Emits a segment at each short pause, so that it is transcribed before the turn ends."""

    def __init__(self, sample_rate: int, end_of_turn_ms: int) -> None:
        self._voice_activity_detector = VoiceActivityDetector()
        self._segmenter = SpeechSegmenter()
        self._remainder: Samples = np.empty(0, np.int16)
        self._speech_sample_count = 0
        self._pause_sample_count = 0
        self.configure_stream(sample_rate, end_of_turn_ms)

    def configure_stream(self, sample_rate: int, end_of_turn_ms: int) -> None:
        """Apply new parameters to the samples that follow. A turn in progress continues."""
        self._resampler = Resampler()
        self._sample_rate = sample_rate
        self._end_of_turn_sample_count = count_samples(end_of_turn_ms)

    def add_samples(self, samples: Samples) -> list[Detection]:
        resampled = self._resampler.resample_samples(samples, self._sample_rate)
        frames, self._remainder = split_frames(concatenate_samples([self._remainder, resampled]))
        return [detection for frame in frames for detection in self._add_frame(frame)]

    def end_turn(self) -> list[Detection]:
        """End the turn in progress, if there is one."""
        if self._speech_sample_count == 0:
            return []
        segments = self._segmenter.flush()
        self._segmenter = SpeechSegmenter()
        self._speech_sample_count = 0
        return [*segments, TurnBoundary.END]

    def _add_frame(self, frame: Samples) -> list[Detection]:
        detections: list[Detection] = []
        is_speech = self._voice_activity_detector.is_speech(frame)
        if is_speech:
            if self._speech_sample_count == 0:
                detections.append(TurnBoundary.START)
            self._speech_sample_count += FRAME_SAMPLES
            self._pause_sample_count = 0
        else:
            self._pause_sample_count += FRAME_SAMPLES

        detections += self._segmenter.add_frame(frame, is_speech=is_speech)
        if (
            self._pause_sample_count >= self._end_of_turn_sample_count
            or self._speech_sample_count >= MAX_TURN_SPEECH_SAMPLES
        ):
            detections += self.end_turn()
        return detections
