"""Builds test audio, and decodes and measures rendered footage."""

import subprocess
from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
import cv2
import numpy as np
from scipy.io import wavfile

from sitwith.avatars.drawing import load_drawing
from sitwith.avatars.rasterizer import ViewBox

AVATAR_ID = "priya"
SAMPLE_RATE = 16_000
FACE_VIEW_BOX = ViewBox(x=-90, y=-70, width=180, height=200)
# Limits for `measure_difference`: compression noise is below the first, and a change of
# expression is above the second.
SAME_POSE_DIFFERENCE = 1.5
DIFFERENT_POSE_DIFFERENCE = 5


@cache
def synthesize_speech(text, voice="slt"):
    """Return flite's samples without leading or trailing silence."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "speech.wav"
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        _, samples = wavfile.read(path)
    audible_indices = np.flatnonzero(abs(samples) > 800)
    return samples[audible_indices[0] : audible_indices[-1]]


def create_silence(seconds):
    return np.zeros(round(seconds * SAMPLE_RATE), np.int16)


def decode_frames(video):
    with av.open(BytesIO(video)) as container:
        return [frame.to_ndarray(format="gray") for frame in container.decode(video=0)]


def measure_difference(first_frame, second_frame, view_box=FACE_VIEW_BOX):
    """Return the mean absolute difference in `view_box`, after smoothing compression noise."""
    first, second = (
        cv2.blur(view_box.crop_frame(frame), (3, 3)) for frame in (first_frame, second_frame)
    )
    return cv2.absdiff(first, second).mean()


def is_mouth_open(frame):
    """Detect teeth or the mouth's interior, which are lighter and darker than lips or skin."""
    mouth_y = round(load_drawing(AVATAR_ID).face.mouth.y)
    pixels = ViewBox(x=-16, y=mouth_y - 8, width=32, height=26).crop_frame(frame)
    return np.count_nonzero((pixels > 190) | (pixels < 45)) > 12


def are_eyes_open(frame):
    """Detect the whites of the eyes."""
    pixels = ViewBox(x=-60, y=-10, width=120, height=22).crop_frame(frame)
    return np.count_nonzero(pixels > 205) > 10
