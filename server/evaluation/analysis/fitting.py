"""Fits scikit-learn classifiers and exports their coefficients as a `LinearModel`."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_matrix
from sklearn.base import BaseEstimator, clone

from sitwith.turn_analysis.linear_model import (
    Features,
    FloatArray,
    Head,
    LinearModel,
    vectorize_features,
)


@dataclass(frozen=True)
class Sample:
    features: Features
    # The label for each head that trains on this sample.
    labels: Mapping[str, str]
    weight: float = 1.0


def fit_linear_model(
    samples: Sequence[Sample],
    estimator: BaseEstimator,
    min_sample_count: int = 1,
    logit_scale: float = 1.0,
) -> LinearModel:
    """Fit a clone of `estimator` for each head that `samples` name.

    Features of fewer than `min_sample_count` samples are dropped. `logit_scale` is the inverse
    temperature that turns the estimator's margins into logits.
    """
    row_indexes, inverse_frequencies = _build_vocabulary(samples, min_sample_count)
    matrix = _build_matrix(samples, row_indexes, inverse_frequencies)
    heads: dict[str, Head] = {}
    columns: list[FloatArray] = []
    for head_name in sorted({name for sample in samples for name in sample.labels}):
        indexes = [index for index, sample in enumerate(samples) if head_name in sample.labels]
        labels = [samples[index].labels[head_name] for index in indexes]
        if len(set(labels)) == 1:
            continue
        weights = [samples[index].weight for index in indexes]
        classifier = clone(estimator).fit(matrix[indexes], labels, sample_weight=weights)
        heads[head_name] = Head(len(columns), tuple(map(str, classifier.classes_)))
        columns.extend(_extract_columns(classifier))
    parameters = (np.column_stack(columns) * logit_scale).astype(np.float32)
    return LinearModel(row_indexes, inverse_frequencies, parameters[:-1], parameters[-1], heads)


def _build_vocabulary(
    samples: Sequence[Sample], min_sample_count: int
) -> tuple[dict[str, int], FloatArray]:
    counts = Counter(
        name for sample in samples for name in (*sample.features.terms, *sample.features.values)
    )
    names = sorted(name for name, count in counts.items() if count >= min_sample_count)
    inverse_frequencies = 1 + np.log(len(samples) / np.array([counts[name] for name in names]))
    return {name: index for index, name in enumerate(names)}, inverse_frequencies.astype(np.float32)


def _build_matrix(
    samples: Sequence[Sample], row_indexes: Mapping[str, int], inverse_frequencies: FloatArray
) -> csr_matrix:
    vectors = [
        vectorize_features(sample.features, row_indexes, inverse_frequencies) for sample in samples
    ]
    offsets = np.cumsum([0, *(len(rows) for rows, _ in vectors)])
    indexes = [row for rows, _ in vectors for row in rows]
    values = np.concatenate([weights for _, weights in vectors], dtype=np.float64)
    return csr_matrix((values, indexes, offsets), shape=(len(samples), len(row_indexes)))


def _extract_columns(classifier: BaseEstimator) -> list[FloatArray]:
    """Return each label's coefficients followed by its intercept."""
    columns = list(np.column_stack([classifier.coef_, classifier.intercept_]))
    # A binary classifier has one column, for its second label.
    return [-columns[0] / 2, columns[0] / 2] if len(columns) == 1 else columns
