"""Carries values from stored turns over to the entries that they are linked with."""

from collections.abc import Sequence

import numpy as np

from sitwith.turn_analysis.linear_model import FloatArray


class Links:
    def __init__(self, rows_by_turn: Sequence[Sequence[int]], entry_count: int) -> None:
        pairs = [(row, turn) for turn, rows in enumerate(rows_by_turn) for row in rows]
        self._rows, self._turns = np.array(pairs, dtype=np.intp).reshape(-1, 2).T.copy()
        self._entry_count = entry_count

    def find_maxima(self, turn_values: FloatArray) -> FloatArray:
        """Return each entry's largest value, or 0."""
        maxima = np.zeros(self._entry_count, dtype=np.float32)
        np.maximum.at(maxima, self._rows, turn_values[self._turns])
        return maxima

    def sum_values(self, turn_values: FloatArray) -> FloatArray:
        """Return each entry's total, on a logarithmic scale."""
        totals = np.bincount(self._rows, turn_values[self._turns], self._entry_count)
        return np.log1p(totals, dtype=np.float32)
