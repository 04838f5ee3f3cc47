"""Scores whether a statement voices the client's view or the counsellor's own.

It sees only the whole turn's words, so its errors differ from those of the tag classifiers.
"""

from itertools import pairwise

from sitwith.turn_analysis.linear_model import Features, LinearModel
from sitwith.turn_analysis.normalization import tokenize_text

STANCE_HEAD = "is_reflection"
START_TOKEN = "^"


def predict_reflection_probability(text: str, model: LinearModel) -> float:
    return model.predict(extract_stance_features(text)).get_probabilities(STANCE_HEAD)[str(True)]


def extract_stance_features(text: str) -> Features:
    words = (START_TOKEN, *tokenize_text(text))
    return Features(terms={*words, *map(" ".join, pairwise(words))})
