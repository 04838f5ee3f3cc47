"""An inverted index that scores every document against a query at once."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from itertools import chain

import numpy as np

from sitwith.turn_analysis.linear_model import FloatArray


class TermIndex:
    def __init__(self, documents: Sequence[Collection[str]]) -> None:
        rows_by_term: dict[str, list[int]] = defaultdict(list)
        for row, terms in enumerate(documents):
            for term in terms:
                rows_by_term[term].append(row)
        terms = sorted(rows_by_term)
        self._columns = {term: column for column, term in enumerate(terms)}
        row_counts = np.array([len(rows_by_term[term]) for term in terms], dtype=np.int32)
        # The rows of every term, end to end. Those of one term start at its offset.
        self._rows = np.fromiter(
            chain.from_iterable(map(rows_by_term.__getitem__, terms)), dtype=np.int32
        )
        self._offsets = np.concatenate(([0], row_counts.cumsum())).tolist()
        self._row_counts = row_counts
        self._weights = np.log((len(documents) + 1) / row_counts) ** 2
        squared_norms = np.bincount(self._rows, self._weights.repeat(row_counts), len(documents))
        self._norms = np.sqrt(squared_norms + 1)

    def measure_similarities(self, terms: Collection[str]) -> FloatArray:
        """Return the TF-IDF cosine of `terms` with each document."""
        columns = sorted(self._columns[term] for term in terms if term in self._columns)
        if not columns:
            return np.zeros(len(self._norms), dtype=np.float32)
        rows = [self._rows[self._offsets[column] : self._offsets[column + 1]] for column in columns]
        weights = self._weights[columns]
        products = np.bincount(
            np.concatenate(rows), weights.repeat(self._row_counts[columns]), len(self._norms)
        )
        return np.asarray(products / (self._norms * np.sqrt(weights.sum() + 1)), dtype=np.float32)
