"""Trains the model that assigns a whole turn to a skill group."""

from collections.abc import Iterator, Sequence

from sklearn.svm import LinearSVC

from evaluation.analysis.datasets import INPUT_FORMS, AnnomiTurn, Example
from evaluation.analysis.fitting import Sample, fit_linear_model
from evaluation.analysis.sentence_training import train_sentence_model
from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.enums import Fault, SkillGroup
from sitwith.turn_analysis.linear_model import LinearModel
from sitwith.turn_analysis.primary_tag import (
    COMPOSED_HEAD,
    DIRECTIVE_HEAD,
    REGISTER_HEAD,
    SPONTANEOUS_HEAD,
    classify_earlier_turns,
)
from sitwith.turn_analysis.sentences import classify_sentences
from sitwith.turn_analysis.skill_groups import SKILL_GROUPS
from sitwith.turn_analysis.turn_features import add_conversation_features, extract_wording_features

DIRECTIVE_TAGS = (SkillTag.ADVICE, SkillTag.REASSURANCE)
STACKING_FOLD_COUNT = 3
# A lower sample weight regularises more strongly, which AnnoMI's noisier labels need.
SPONTANEOUS_SAMPLE_WEIGHT = 0.25
MARGIN_LOGIT_SCALE = 2.5


def train_group_model(samples: Sequence[Sample]) -> LinearModel:
    estimator = LinearSVC(C=0.3, class_weight="balanced", dual=True, tol=0.1, random_state=0)
    return fit_linear_model(samples, estimator, min_sample_count=9, logit_scale=MARGIN_LOGIT_SCALE)


def build_composed_samples(
    examples: Sequence[Example], boundary_model: LinearModel
) -> Iterator[Sample]:
    """Score each example with a sentence model that has not seen it, as in production."""
    for fold_index in range(STACKING_FOLD_COUNT):
        training_examples = list(examples)
        del training_examples[fold_index::STACKING_FOLD_COUNT]
        sentence_model = train_sentence_model(training_examples)
        for example in examples[fold_index::STACKING_FOLD_COUNT]:
            labels = _build_composed_labels(example)
            for convert_text in INPUT_FORMS.values():
                turn = classify_sentences(
                    convert_text(example.text), sentence_model, boundary_model
                )
                yield Sample(extract_wording_features(turn), labels)
                yield Sample(turn.whole.features, {REGISTER_HEAD: COMPOSED_HEAD})


def build_spontaneous_samples(
    annomi_turn: AnnomiTurn, sentence_model: LinearModel, boundary_model: LinearModel
) -> Iterator[Sample]:
    labels = {SPONTANEOUS_HEAD: annomi_turn.skill_group.value}
    for convert_text in INPUT_FORMS.values():
        text = convert_text(annomi_turn.text)
        context = annomi_turn.build_context(convert_text)
        client_turn = ClientTurn(annomi_turn.previous_client_text, context)
        turn = classify_sentences(text, sentence_model, boundary_model)
        earlier_turns = classify_earlier_turns(client_turn, sentence_model)
        wording = extract_wording_features(turn)
        features = add_conversation_features(wording, text, client_turn, earlier_turns)
        yield Sample(features, labels, SPONTANEOUS_SAMPLE_WEIGHT)
        yield Sample(turn.whole.features, {REGISTER_HEAD: SPONTANEOUS_HEAD})


def _build_composed_labels(example: Example) -> dict[str, str]:
    group = SKILL_GROUPS[example.skill_tag]
    labels = {COMPOSED_HEAD: group.value}
    if not example.is_pair_response:
        is_pressing = example.fault in (Fault.LEADING, Fault.JUDGEMENT)
        labels[DIRECTIVE_HEAD] = str(example.skill_tag in DIRECTIVE_TAGS or is_pressing)
    # PAIR gives its lowest level to every open question, good ones too, so those say nothing.
    elif example.skill_tag is not SkillTag.OPEN_QUESTION:
        labels[DIRECTIVE_HEAD] = str(group is not SkillGroup.REFLECTION)
    return labels
