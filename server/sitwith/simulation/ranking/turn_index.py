"""Compares a counsellor's turn with stored ones."""

from collections.abc import Sequence

import numpy as np

from sitwith.simulation.ranking.term_index import TermIndex
from sitwith.simulation.ranking.terms import extract_terms, find_focus_sentence
from sitwith.simulation.ranking.text_encoder import TextEncoder, list_turn_fields, normalize_vector
from sitwith.turn_analysis.linear_model import FloatArray


class TurnIndex:
    def __init__(self, texts: Sequence[str], encoder: TextEncoder) -> None:
        fields, subjects, wordings = [], [], []
        for text in texts:
            fields.append(list_turn_fields(text))
            subjects.append(extract_terms(text).subject)
            wordings.append(extract_terms(find_focus_sentence(text)).wording)
        self._vectors = encoder.encode_unit_vectors(fields)
        self._subjects, self._wordings = TermIndex(subjects), TermIndex(wordings)

    def measure_similarities(self, text: str, vector: FloatArray) -> FloatArray:
        """Return rows for subject, wording, meaning and their mean, with a column per turn."""
        subject = self._subjects.measure_similarities(extract_terms(text).subject)
        wording = self._wordings.measure_similarities(
            extract_terms(find_focus_sentence(text)).wording
        )
        meaning = np.maximum(self._vectors @ normalize_vector(vector), 0)
        return np.array([subject, wording, meaning, (subject + wording + meaning) / 3])
