"""Maps turns and utterances to vectors whose cosine is high when the utterance fits.

A vector is the sum of the embeddings of a text's terms. `evaluation.ranking` trains them.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from itertools import repeat

import numpy as np
from numpy.typing import NDArray

from sitwith.simulation.case_entries import Entry
from sitwith.simulation.ranking.terms import extract_terms, find_focus_sentence
from sitwith.turn_analysis.linear_model import FloatArray

# Each maps a term to its weight.
TermWeights = dict[str, float]

# It sorts before every row of the embeddings.
UNKNOWN_ROW = -1


@dataclass(frozen=True, eq=False)
class TextEncoder:
    rows_by_term: Mapping[str, int]
    # In multiples of `step`.
    embeddings: FloatArray | NDArray[np.int8]
    step: float = 1.0

    def encode(self, term_weights: TermWeights) -> FloatArray:
        rows = np.fromiter(map(self.rows_by_term.get, term_weights, repeat(UNKNOWN_ROW)), np.intp)
        weights = np.fromiter(term_weights.values(), np.float32)
        # Sorting fixes the order of summation, which would otherwise vary with the hash seed.
        order = rows.argsort()[np.count_nonzero(rows == UNKNOWN_ROW) :]
        embeddings = self.embeddings.take(rows[order], axis=0).astype(np.float32)
        return weights[order] @ embeddings * np.float32(self.step)


def normalize_vector(vector: FloatArray) -> FloatArray:
    return vector / np.float32(np.sqrt(vector @ vector) + 1e-6)


def weigh_turn_terms(text: str) -> TermWeights:
    terms = extract_terms(text)
    return {
        **_weigh_field("", terms.subject),
        **_weigh_field("turn:", terms.wording),
        **_weigh_field("focus:", extract_terms(find_focus_sentence(text)).wording),
    }


def weigh_context_terms(client_text: str) -> TermWeights:
    """Weigh the terms of what the client said just before the turn."""
    return _weigh_field("context:", extract_terms(client_text).subject)


def weigh_entry_terms(entry: Entry) -> TermWeights:
    terms = extract_terms(entry.utterance.text)
    previous_text = entry.previous.utterance.text if entry.previous else ""
    intent_field = "intent" if entry.intent_id else "root_intent"
    return {
        **_weigh_field("", terms.subject),
        **_weigh_field("text:", terms.wording),
        **_weigh_field("context:", extract_terms(previous_text).subject),
        f"id:{entry.id}": 0.5,
        f"kind:{entry.kind}": 0.5,
        f"{intent_field}:{entry.root.intent_id}": 1.0,
    }


def _weigh_field(prefix: str, terms: frozenset[str]) -> TermWeights:
    """Give each field unit length, however many terms it has."""
    return dict.fromkeys([prefix + term for term in terms], max(len(terms), 1) ** -0.5)
