"""Trains the two models that compare a reflection with the client's statement."""

import random
from collections.abc import Iterator, Sequence

from sklearn.linear_model import LogisticRegression

from evaluation.analysis.datasets import PairStatement
from evaluation.analysis.fitting import Sample, fit_linear_model
from sitwith.turn_analysis.depth import DEPTH_HEAD, extract_depth_features
from sitwith.turn_analysis.linear_model import LinearModel
from sitwith.turn_analysis.relevance import RELEVANCE_HEAD, extract_relevance_features

MISMATCHES_PER_REFLECTION = 4
# The mismatches together weigh less than the match, because users mostly do answer the client.
MISMATCH_WEIGHT = 0.6 / MISMATCHES_PER_REFLECTION


def train_relevance_model(corpora: Sequence[Sequence[PairStatement]]) -> LinearModel:
    """Learn to tell a reflection's own statement from other statements of the same corpus."""
    samples = [sample for statements in corpora for sample in _build_relevance_samples(statements)]
    return fit_linear_model(samples, LogisticRegression(solver="liblinear", random_state=0))


def train_depth_model(statements: Sequence[PairStatement]) -> LinearModel:
    samples = [
        Sample(
            extract_depth_features(text, statement.prompt),
            {DEPTH_HEAD: str(text in statement.complex_reflections)},
        )
        for statement in statements
        for text in statement.reflections
    ]
    estimator = LogisticRegression(C=2, solver="liblinear", random_state=0)
    return fit_linear_model(samples, estimator, min_sample_count=3)


def _build_relevance_samples(statements: Sequence[PairStatement]) -> Iterator[Sample]:
    generator = random.Random(0)
    for statement in statements:
        other_prompts = [other.prompt for other in statements if other is not statement]
        for text in statement.reflections:
            features = extract_relevance_features(text, statement.prompt)
            yield Sample(features, {RELEVANCE_HEAD: str(True)})
            for prompt in generator.sample(other_prompts, MISMATCHES_PER_REFLECTION):
                features = extract_relevance_features(text, prompt)
                yield Sample(features, {RELEVANCE_HEAD: str(False)}, MISMATCH_WEIGHT)
