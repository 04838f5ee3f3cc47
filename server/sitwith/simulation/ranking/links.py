"""Carries values from stored turns or entries over to the entries that they are linked with."""

from collections.abc import Iterable
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from sitwith.turn_analysis.linear_model import FloatArray


class Links(NamedTuple):
    # One item per link: the index of its source, and the row of its entry.
    sources: NDArray[np.intp]
    rows: NDArray[np.intp]
    entry_count: int

    @classmethod
    def from_pairs(cls, pairs: Iterable[tuple[int, int]], entry_count: int) -> "Links":
        sources, rows = np.array(list(pairs), dtype=np.intp).reshape(-1, 2).T.copy()
        return cls(sources, rows, entry_count)

    def select_entries(self, rows: NDArray[np.intp]) -> "Links":
        """Return the links of only `rows`, which are renumbered in that order."""
        new_rows = np.full(self.entry_count, -1)
        new_rows[rows] = np.arange(len(rows))
        link_rows = new_rows.take(self.rows)
        indexes = np.flatnonzero(link_rows >= 0)
        return Links(self.sources.take(indexes), link_rows.take(indexes), len(rows))

    def find_maxima(self, source_values: FloatArray) -> FloatArray:
        """Return each entry's largest value, or 0."""
        maxima = np.zeros(self.entry_count, dtype=np.float32)
        np.maximum.at(maxima, self.rows, source_values.take(self.sources))
        return maxima

    def sum_values(self, source_values: FloatArray) -> FloatArray:
        """Return each entry's total, on a logarithmic scale."""
        totals = np.bincount(self.rows, source_values.take(self.sources), self.entry_count)
        return np.log1p(totals, dtype=np.float32)
