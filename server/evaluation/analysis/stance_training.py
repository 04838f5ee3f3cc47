"""Trains the model that tells a reflection from a statement of the counsellor's own view."""

from collections.abc import Sequence

from sklearn.linear_model import LogisticRegression

from evaluation.analysis.datasets import Example, PairStatement, load_example_statements
from evaluation.analysis.fitting import Sample, fit_linear_model
from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.fit import RESTATING_TAGS
from sitwith.turn_analysis.linear_model import LinearModel
from sitwith.turn_analysis.stance import STANCE_HEAD, extract_stance_features
from sitwith.turn_analysis.tagging import COUNSELLOR_FRAME_TAGS

# The tag classifiers already learn mostly from the project's examples.
EXAMPLE_WEIGHT = 0.15
STATEMENT_TAGS = (*RESTATING_TAGS, SkillTag.SUMMARY, *COUNSELLOR_FRAME_TAGS)


def train_stance_model(
    examples: Sequence[Example], pair_statements: Sequence[PairStatement]
) -> LinearModel:
    samples = [
        _build_sample(example.text, example.skill_tag not in COUNSELLOR_FRAME_TAGS, EXAMPLE_WEIGHT)
        for example in examples
        if example.skill_tag in STATEMENT_TAGS
    ]
    for statements, weight in ((load_example_statements(), EXAMPLE_WEIGHT), (pair_statements, 1.0)):
        samples.extend(
            _build_sample(text, text in statement.reflections, weight)
            for statement in statements
            for text in statement.reflections + statement.non_reflections
        )
    estimator = LogisticRegression(C=10, max_iter=300, class_weight="balanced")
    return fit_linear_model(samples, estimator)


def _build_sample(text: str, is_reflection: bool, weight: float) -> Sample:
    return Sample(extract_stance_features(text), {STANCE_HEAD: str(is_reflection)}, weight)
