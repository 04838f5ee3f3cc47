"""Inference from the coefficients of trained linear classifiers, with NumPy alone."""

import math
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple, TypeVar

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]
Label = TypeVar("Label", bound=str)


@dataclass(frozen=True)
class Features:
    # Weighted by inverse document frequency, then scaled to unit length.
    terms: Collection[str] = ()
    # Used as they are.
    values: Mapping[str, float] = field(default_factory=dict)


class Head(NamedTuple):
    """One classifier's labels, and the first of their columns in the coefficient matrix."""

    start_index: int
    labels: tuple[str, ...]


@dataclass(frozen=True)
class Prediction:
    heads: Mapping[str, Head]
    logits: FloatArray

    def get_probabilities(self, head_name: str) -> dict[str, float]:
        labels = self.heads[head_name].labels
        logits = self._get_logits(head_name)
        max_logit = max(logits)
        weights = [math.exp(logit - max_logit) for logit in logits]
        total_weight = sum(weights)
        return {label: weight / total_weight for label, weight in zip(labels, weights, strict=True)}

    def get_most_probable_label(self, head_name: str) -> str:
        logits = self._get_logits(head_name)
        return self.heads[head_name].labels[logits.index(max(logits))]

    def _get_logits(self, head_name: str) -> list[float]:
        start_index, labels = self.heads[head_name]
        # NumPy's overhead per call exceeds the arithmetic for so few labels.
        logits: list[float] = self.logits[start_index : start_index + len(labels)].tolist()
        return logits


@dataclass(frozen=True, eq=False)
class LinearModel:
    """Softmax classifiers that share one vocabulary, so that one product scores them all."""

    row_indexes: Mapping[str, int]
    inverse_frequencies: FloatArray
    # In multiples of `scales`.
    coefficients: FloatArray | NDArray[np.int8]
    intercepts: FloatArray
    heads: Mapping[str, Head]
    # One per label, or one for all.
    scales: FloatArray | float = 1.0

    def predict(self, features: Features) -> Prediction:
        rows, weights = vectorize_features(features, self.row_indexes, self.inverse_frequencies)
        coefficients = self.coefficients.take(rows, axis=0) * self.scales
        return Prediction(self.heads, weights.dot(coefficients) + self.intercepts)


def vectorize_features(
    features: Features, row_indexes: Mapping[str, int], inverse_frequencies: FloatArray
) -> tuple[list[int], FloatArray]:
    """Return the rows and weights of the features in `row_indexes`. Training uses it too."""
    value_rows, values = [], []
    for name, value in features.values.items():
        if (row := row_indexes.get(name)) is not None:
            value_rows.append(row)
            values.append(value)
    value_weights = np.array(values, dtype=np.float32)
    term_rows = [row for row in map(row_indexes.get, features.terms) if row is not None]
    if not term_rows:
        return value_rows, value_weights
    # Sorting fixes the order of summation, which would otherwise vary with the hash seed.
    term_rows.sort()
    term_weights = inverse_frequencies.take(term_rows)
    term_weights /= math.sqrt(term_weights.dot(term_weights))
    return term_rows + value_rows, np.concatenate((term_weights, value_weights))


def get_best_label(probabilities: Mapping[Label, float]) -> Label:
    return max(probabilities, key=probabilities.__getitem__)
