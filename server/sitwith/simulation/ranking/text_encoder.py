"""Maps turns and utterances to vectors whose cosine is high when the utterance fits.

A vector is the sum of the embeddings of a text's terms. `evaluation.ranking` trains them.
"""

import math
from collections.abc import Callable, Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import accumulate, chain, pairwise, repeat
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from sitwith.simulation.case_entries import Entry
from sitwith.simulation.ranking.terms import extract_terms, find_focus_sentence
from sitwith.turn_analysis.linear_model import FloatArray

# Each maps a term to its weight.
TermWeights = dict[str, float]

# It sorts before every row of the embeddings.
UNKNOWN_ROW = -1


class Field(NamedTuple):
    """Terms of one kind. Their names in the vocabulary start with `prefix`."""

    prefix: str
    terms: Collection[str]
    # The Euclidean norm of the terms' weights, however many terms there are.
    norm: float = 1.0

    @property
    def term_weight(self) -> float:
        return self.norm * math.pow(max(len(self.terms), 1), -0.5)


@dataclass(frozen=True, eq=False)
class TextEncoder:
    rows_by_term: Mapping[str, int]
    # In multiples of `step`.
    embeddings: FloatArray | NDArray[np.int8]
    step: float = 1.0

    def encode(self, term_weights: TermWeights) -> FloatArray:
        rows = np.fromiter(map(self.rows_by_term.get, term_weights, repeat(UNKNOWN_ROW)), np.intp)
        return self._sum_embeddings(rows, np.fromiter(term_weights.values(), np.float32))

    def encode_unit_vectors(self, texts: Sequence[Sequence[Field]]) -> FloatArray:
        """Return a row per text. Each distinct term is looked up only once."""

        @cache
        def build_row_finder(prefix: str) -> Callable[[str], int]:
            return cache(lambda term: self.rows_by_term.get(prefix + term, UNKNOWN_ROW))

        fields = list(chain.from_iterable(texts))
        rows_by_field = (map(build_row_finder(field.prefix), field.terms) for field in fields)
        rows = np.fromiter(chain.from_iterable(rows_by_field), np.intp)
        weights = np.array([field.term_weight for field in fields], dtype=np.float32)
        weights = weights.repeat([len(field.terms) for field in fields])
        offsets = accumulate((sum(len(field.terms) for field in text) for text in texts), initial=0)
        vectors = np.zeros((len(texts), self.embeddings.shape[1]), dtype=np.float32)
        for vector, (start, end) in zip(vectors, pairwise(offsets), strict=True):
            vector[:] = normalize_vector(self._sum_embeddings(rows[start:end], weights[start:end]))
        return vectors

    def _sum_embeddings(self, rows: NDArray[np.intp], weights: FloatArray) -> FloatArray:
        # Sorting fixes the order of summation, which would otherwise vary with the hash seed.
        order = rows.argsort()[np.count_nonzero(rows == UNKNOWN_ROW) :]
        embeddings = self.embeddings.take(rows[order], axis=0).astype(np.float32)
        return weights[order] @ embeddings * np.float32(self.step)


def normalize_vector(vector: FloatArray) -> FloatArray:
    return vector / np.float32(np.sqrt(vector @ vector) + 1e-6)


def weigh_turn_terms(text: str) -> TermWeights:
    return _weigh_fields(list_turn_fields(text))


def weigh_context_terms(client_text: str) -> TermWeights:
    """Weigh the terms of what the client said just before the turn."""
    return _weigh_fields([_build_context_field(client_text)])


def weigh_entry_terms(entry: Entry) -> TermWeights:
    return _weigh_fields(list_entry_fields(entry))


def list_turn_fields(text: str) -> list[Field]:
    terms, focus_terms = extract_terms(text), extract_terms(find_focus_sentence(text))
    return [
        Field("", focus_terms.subject, norm=1.15),
        Field("", terms.subject - focus_terms.subject, norm=0.65),
        Field("turn:", terms.wording),
        Field("focus:", focus_terms.wording),
        Field("order:", focus_terms.word_order, norm=1.2),
    ]


def list_entry_fields(entry: Entry) -> list[Field]:
    terms = extract_terms(entry.utterance.text)
    return [
        Field("", terms.subject),
        Field("text:", terms.wording),
        Field("opening:", terms.opening, norm=0.7),
        _build_context_field(entry.previous.utterance.text if entry.previous else ""),
        Field("id:", [entry.id], norm=0.5),
        Field("kind:", [entry.kind], norm=0.5),
        Field("intent:" if entry.intent_id else "root_intent:", [str(entry.root.intent_id)]),
    ]


def _build_context_field(client_text: str) -> Field:
    return Field("context:", extract_terms(client_text).subject)


def _weigh_fields(fields: Iterable[Field]) -> TermWeights:
    term_weights: TermWeights = {}
    for field in fields:
        term_weights.update(zip(map(field.prefix.__add__, field.terms), repeat(field.term_weight)))
    return term_weights
