"""Carries values from stored turns or entries over to the entries that they are linked with."""

from collections.abc import Iterable

import numpy as np

from sitwith.turn_analysis.linear_model import FloatArray


class Links:
    def __init__(self, pairs: Iterable[tuple[int, int]], entry_count: int) -> None:
        """Each pair is the index of a source and the row of an entry."""
        self._sources, self._rows = np.array(list(pairs), dtype=np.intp).reshape(-1, 2).T.copy()
        self._entry_count = entry_count

    def find_maxima(self, source_values: FloatArray) -> FloatArray:
        """Return each entry's largest value, or 0."""
        maxima = np.zeros(self._entry_count, dtype=np.float32)
        np.maximum.at(maxima, self._rows, source_values[self._sources])
        return maxima

    def sum_values(self, source_values: FloatArray) -> FloatArray:
        """Return each entry's total, on a logarithmic scale."""
        totals = np.bincount(self._rows, source_values[self._sources], self._entry_count)
        return np.log1p(totals, dtype=np.float32)
