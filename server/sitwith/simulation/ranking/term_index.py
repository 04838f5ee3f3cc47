"""An inverted index that scores every document against a query at once."""

from collections.abc import Collection, Iterable, Sequence
from itertools import chain

import numpy as np
from numpy.typing import NDArray

from sitwith.turn_analysis.linear_model import FloatArray
from sitwith.turn_analysis.ragged_array import RaggedArray


class TermIndex:
    """Stores each term's hash instead of its text, so it is valid only in the current process."""

    def __init__(self, documents: Sequence[Collection[str]]) -> None:
        hashes = _hash_terms(chain.from_iterable(documents))
        rows = np.arange(len(documents), dtype=np.int32).repeat(list(map(len, documents)))
        rows = rows[hashes.argsort()]
        self._hashes, self._row_counts = np.unique(hashes, return_counts=True)
        self._rows_by_term = RaggedArray(rows, self._row_counts)
        self._weights = np.log((len(documents) + 1) / self._row_counts) ** 2
        squared_norms = np.bincount(rows, self._weights.repeat(self._row_counts), len(documents))
        self._norms = np.sqrt(squared_norms + 1)

    def measure_similarities(self, terms: Collection[str]) -> FloatArray:
        """Return the TF-IDF cosine of `terms` with each document."""
        if not (terms and len(self._hashes)):
            return np.zeros(len(self._norms), dtype=np.float32)
        hashes = _hash_terms(terms)
        columns = self._hashes.searchsorted(hashes)
        columns = columns[self._hashes.take(columns, mode="clip") == hashes]
        weights = self._weights[columns]
        products = np.bincount(
            self._rows_by_term.concatenate_rows(columns),
            weights.repeat(self._row_counts[columns]),
            len(self._norms),
        )
        return np.asarray(products / (self._norms * np.sqrt(weights.sum() + 1)), dtype=np.float32)


def _hash_terms(terms: Iterable[str]) -> NDArray[np.int64]:
    return np.fromiter(map(hash, terms), dtype=np.int64)
