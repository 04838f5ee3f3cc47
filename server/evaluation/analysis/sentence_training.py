"""Trains the two models that read one sentence at a time, on the project's examples alone."""

import random
from collections.abc import Iterator, Sequence

from sklearn.linear_model import LogisticRegression
from sklearn.svm import LinearSVC

from evaluation.analysis.datasets import INPUT_FORMS, Example, remove_punctuation_and_case
from evaluation.analysis.fitting import Sample, fit_linear_model
from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.linear_model import LinearModel
from sitwith.turn_analysis.normalization import normalize_text
from sitwith.turn_analysis.segmentation import (
    BOUNDARY_HEAD,
    extract_boundary_features,
    split_at_punctuation,
)
from sitwith.turn_analysis.sentence_features import extract_sentence_features
from sitwith.turn_analysis.sentences import FAULT_HEAD, QUESTION_HEAD, TAG_HEAD

ASKING_TAGS = (SkillTag.OPEN_QUESTION, SkillTag.CLOSED_QUESTION, SkillTag.RISK_ASSESSMENT)
# With this scale, mean confidence is close to accuracy on held-out examples.
MARGIN_LOGIT_SCALE = 4.5
SENTENCES_PER_PASSAGE = 3


def train_sentence_model(examples: Sequence[Example]) -> LinearModel:
    samples = [
        Sample(extract_sentence_features(convert_text(example.text)), _build_labels(example))
        for example in examples
        for convert_text in INPUT_FORMS.values()
    ]
    estimator = LinearSVC(C=0.5, dual=True, tol=0.1, random_state=0)
    # Each example gives two samples, so a count of 3 needs two examples.
    return fit_linear_model(samples, estimator, min_sample_count=3, logit_scale=MARGIN_LOGIT_SCALE)


def train_boundary_model(examples: Sequence[Example]) -> LinearModel:
    """Learn where sentences meet, from examples that are run together without punctuation."""
    texts = random.Random(0).sample([example.text for example in examples], len(examples))
    samples = [
        sample
        for index in range(0, len(texts), SENTENCES_PER_PASSAGE)
        for sample in _build_boundary_samples(
            "\n".join(texts[index : index + SENTENCES_PER_PASSAGE])
        )
    ]
    estimator = LogisticRegression(solver="liblinear", random_state=0)
    return fit_linear_model(samples, estimator, min_sample_count=3)


def _build_labels(example: Example) -> dict[str, str]:
    labels = {TAG_HEAD: example.skill_tag.value}
    if example.is_pair_response or len(split_at_punctuation(example.text)) > 1:
        return labels
    is_question = example.text.endswith("?") or example.skill_tag in ASKING_TAGS
    return labels | {
        FAULT_HEAD: example.fault.value,
        QUESTION_HEAD: str(is_question),
        # Each tag has a head of its own name that tells its kinds apart.
        example.skill_tag.value: example.kind,
    }


def _build_boundary_samples(passage: str) -> Iterator[Sample]:
    sentences = [
        remove_punctuation_and_case(part).split() for part in split_at_punctuation(passage)
    ]
    tokens = [normalize_text(token) for sentence in sentences for token in sentence]
    start_index = 0
    for sentence in sentences:
        end_index = start_index + len(sentence)
        for index in range(start_index + 1, min(end_index + 1, len(tokens))):
            features = extract_boundary_features(tokens, start_index, index)
            yield Sample(features, {BOUNDARY_HEAD: str(index == end_index)})
        start_index = end_index
