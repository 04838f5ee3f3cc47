"""Chooses the primary skill tag of a turn.

The sentence model ranks the tags within a skill group, and the group model weighs the groups. The
latter has one classifier for composed turns and one for spontaneous speech, with its fillers,
fragments and run-on turns. A third classifier tells from the user's wording which of them applies.
"""

import math
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.enums import SkillGroup
from sitwith.turn_analysis.linear_model import LinearModel, Prediction, get_best_label
from sitwith.turn_analysis.sentences import (
    CLASSIFICATION_CACHE_SIZE,
    ClassifiedText,
    ClassifiedTurn,
    classify_text,
)
from sitwith.turn_analysis.skill_groups import SKILL_GROUPS
from sitwith.turn_analysis.trained_models import AnalysisModels
from sitwith.turn_analysis.turn_features import add_conversation_features, extract_wording_features

COMPOSED_HEAD = "composed"
SPONTANEOUS_HEAD = "spontaneous"
REGISTER_HEAD = "register"
DIRECTIVE_HEAD = "is_directive"
EARLIER_TURN_COUNT = 3


class TurnPrediction(NamedTuple):
    skill_tag: SkillTag
    confidence: float
    directiveness: float


def predict_primary_tag(
    turn: ClassifiedTurn, client_turn: ClientTurn, models: AnalysisModels
) -> TurnPrediction:
    """Choose the best tag of the most probable skill group."""
    earlier_turns = classify_earlier_turns(client_turn, models.sentence)
    wording = extract_wording_features(turn)
    prediction = models.group.predict(
        add_conversation_features(wording, turn.whole.text, client_turn, earlier_turns)
    )
    probabilities = _mix_registers(prediction, [*earlier_turns, turn.whole], models.group)
    group = get_best_label(probabilities)
    scores = {tag: score for tag, score in turn.tag_scores.items() if SKILL_GROUPS[tag] is group}
    skill_tag = get_best_label(scores)
    directiveness = prediction.get_probabilities(DIRECTIVE_HEAD)[str(True)]
    if group is SkillGroup.REFLECTION:
        # A reflection is not directive, so the group's probability is a second opinion.
        directiveness = (directiveness + 1 - probabilities[group]) / 2
    return TurnPrediction(
        skill_tag=skill_tag,
        confidence=probabilities[group] * scores[skill_tag] / sum(scores.values()),
        directiveness=directiveness,
    )


def classify_earlier_turns(
    client_turn: ClientTurn, sentence_model: LinearModel
) -> list[ClassifiedText]:
    texts = client_turn.context.recent_user_texts[-EARLIER_TURN_COUNT:]
    return [classify_text(text, sentence_model) for text in texts if text]


def _mix_registers(
    prediction: Prediction, user_turns: Sequence[ClassifiedText], group_model: LinearModel
) -> dict[SkillGroup, float]:
    composed = prediction.get_probabilities(COMPOSED_HEAD)
    # Training without the public data gives no classifier for spontaneous speech.
    if SPONTANEOUS_HEAD not in prediction.heads:
        return {group: composed[group] for group in SkillGroup}
    spontaneous = prediction.get_probabilities(SPONTANEOUS_HEAD)
    weight = _predict_spontaneity(user_turns, group_model)
    return {
        group: weight * spontaneous[group] + (1 - weight) * composed[group] for group in SkillGroup
    }


def _predict_spontaneity(turns: Sequence[ClassifiedText], group_model: LinearModel) -> float:
    """Return the probability that the user speaks spontaneously, taking `turns` as independent."""
    registers = [_predict_register(turn, group_model) for turn in turns]
    spontaneous = math.prod(register[SPONTANEOUS_HEAD] for register in registers)
    composed = math.prod(register[COMPOSED_HEAD] for register in registers)
    return spontaneous / (spontaneous + composed)


@lru_cache(maxsize=CLASSIFICATION_CACHE_SIZE)
def _predict_register(turn: ClassifiedText, group_model: LinearModel) -> dict[str, float]:
    return group_model.predict(turn.features).get_probabilities(REGISTER_HEAD)
