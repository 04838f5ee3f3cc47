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
from sitwith.turn_analysis.sentences import ClassifiedTurn, classify_text
from sitwith.turn_analysis.skill_groups import SKILL_GROUPS, sum_by_group
from sitwith.turn_analysis.trained_models import AnalysisModels
from sitwith.turn_analysis.turn_features import add_conversation_features, extract_wording_features

COMPOSED_HEAD = "composed"
SPONTANEOUS_HEAD = "spontaneous"
REGISTER_HEAD = "register"
DIRECTIVE_HEAD = "is_directive"
EARLIER_TURN_COUNT = 3
# An entry takes about 1 kB. Each active session reads `EARLIER_TURN_COUNT` + 1 of them.
SUMMARY_CACHE_SIZE = 2048


class TurnPrediction(NamedTuple):
    skill_tag: SkillTag
    confidence: float
    directiveness: float


class TurnSummary(NamedTuple):
    """The predictions for one turn that the session's later turns read."""

    group_scores: dict[SkillGroup, float]
    # Empty if the group model has no register classifier.
    register_probabilities: dict[str, float]


def predict_primary_tag(
    turn: ClassifiedTurn, client_turn: ClientTurn, models: AnalysisModels
) -> TurnPrediction:
    """Choose the best tag of the most probable skill group."""
    summary = _summarize_turn(turn.whole.text, models)
    earlier_summaries = [_summarize_turn(text, models) for text in _list_earlier_texts(client_turn)]
    earlier_scores = [earlier.group_scores for earlier in earlier_summaries]
    wording = extract_wording_features(turn)
    prediction = models.group.predict(
        add_conversation_features(wording, turn.whole.text, client_turn, earlier_scores)
    )
    probabilities = _mix_registers(prediction, [*earlier_summaries, summary])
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
) -> list[dict[SkillGroup, float]]:
    """Return the group scores of the user's earlier turns, for training the group model."""
    return [_score_groups(text, sentence_model) for text in _list_earlier_texts(client_turn)]


def _list_earlier_texts(client_turn: ClientTurn) -> list[str]:
    return [text for text in client_turn.context.recent_user_texts[-EARLIER_TURN_COUNT:] if text]


def _score_groups(text: str, sentence_model: LinearModel) -> dict[SkillGroup, float]:
    return sum_by_group(classify_text(text, sentence_model).tag_probabilities)


@lru_cache(maxsize=SUMMARY_CACHE_SIZE)
def _summarize_turn(text: str, models: AnalysisModels) -> TurnSummary:
    group_scores = _score_groups(text, models.sentence)
    if REGISTER_HEAD not in models.group.heads:
        return TurnSummary(group_scores, {})
    prediction = models.group.predict(classify_text(text, models.sentence).features)
    return TurnSummary(group_scores, prediction.get_probabilities(REGISTER_HEAD))


def _mix_registers(
    prediction: Prediction, user_turns: Sequence[TurnSummary]
) -> dict[SkillGroup, float]:
    composed = prediction.get_probabilities(COMPOSED_HEAD)
    # Training without the public data gives no classifier for spontaneous speech.
    if SPONTANEOUS_HEAD not in prediction.heads:
        return {group: composed[group] for group in SkillGroup}
    spontaneous = prediction.get_probabilities(SPONTANEOUS_HEAD)
    weight = _predict_spontaneity(user_turns)
    return {
        group: weight * spontaneous[group] + (1 - weight) * composed[group] for group in SkillGroup
    }


def _predict_spontaneity(turns: Sequence[TurnSummary]) -> float:
    """Return the probability that the user speaks spontaneously, taking `turns` as independent."""
    registers = [turn.register_probabilities for turn in turns]
    spontaneous = math.prod(register[SPONTANEOUS_HEAD] for register in registers)
    composed = math.prod(register[COMPOSED_HEAD] for register in registers)
    return spontaneous / (spontaneous + composed)
