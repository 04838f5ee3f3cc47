"""Smooth ramps, over time or over position."""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]


def ease_between(values: FloatArray, start: float, end: float) -> FloatArray:
    """Return the smoothstep of `values`: 0 at `start` and 1 at `end`."""
    progress = np.clip((values - start) / (end - start), 0, 1)
    return progress * progress * (3 - 2 * progress)


def ease_in_and_out(values: FloatArray, start: float, end: float, ramp: float) -> FloatArray:
    """Return 0 outside `start` to `end`, and 1 where `values` are at least `ramp` inside both."""
    return ease_between(values, start, start + ramp) * ease_between(values, end, end - ramp)
