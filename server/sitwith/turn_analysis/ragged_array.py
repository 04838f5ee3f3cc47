"""Rows of different lengths in one NumPy array, for the non-zero cells of a sparse matrix."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray


class RaggedArray:
    def __init__(self, values: NDArray[np.integer], row_lengths: NDArray[np.integer]) -> None:
        """`values` holds the rows end to end, along its first axis."""
        self._values = values
        self._offsets = np.append(0, row_lengths.cumsum()).astype(np.int32)

    def concatenate_rows(self, rows: Sequence[int] | NDArray[np.intp]) -> NDArray[np.integer]:
        starts, ends = self._offsets.take(rows).tolist(), self._offsets[1:].take(rows).tolist()
        slices = [self._values[start:end] for start, end in zip(starts, ends, strict=True)]
        return np.concatenate(slices) if slices else self._values[:0]
