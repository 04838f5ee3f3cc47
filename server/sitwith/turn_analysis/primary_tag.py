"""Chooses the primary skill tag of a turn.

The sentence classifier knows every tag, but only from the project's examples. The group classifier
also learns from real sessions, which are labelled by skill group, and it sees the client's turn.
"""

import math
from collections import Counter

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.enums import SkillGroup
from sitwith.turn_analysis.linear_model import Features, LinearModel
from sitwith.turn_analysis.normalization import extract_content_stems, tokenize
from sitwith.turn_analysis.overlap import measure_copied_share
from sitwith.turn_analysis.sentence_features import FLAG_WEIGHT, strip_discourse_markers
from sitwith.turn_analysis.sentences import ClassifiedTurn

GROUP_HEAD = "skill_group"
SKILL_GROUPS = dict.fromkeys(SkillTag, SkillGroup.OTHER) | {
    SkillTag.OPEN_QUESTION: SkillGroup.QUESTION,
    SkillTag.CLOSED_QUESTION: SkillGroup.QUESTION,
    SkillTag.TECHNIQUE: SkillGroup.QUESTION,
    SkillTag.RISK_ASSESSMENT: SkillGroup.QUESTION,
    SkillTag.PARAPHRASE: SkillGroup.REFLECTION,
    SkillTag.EMPATHIC_REFLECTION: SkillGroup.REFLECTION,
    SkillTag.SUMMARY: SkillGroup.REFLECTION,
    SkillTag.INTERPRETATION: SkillGroup.REFLECTION,
    SkillTag.IMMEDIACY: SkillGroup.REFLECTION,
    SkillTag.INFORMATION: SkillGroup.THERAPIST_INPUT,
    SkillTag.ADVICE: SkillGroup.THERAPIST_INPUT,
    SkillTag.CHALLENGE: SkillGroup.THERAPIST_INPUT,
}
# The group classifier's share in a geometric mean with the sentence classifier.
GROUP_MODEL_WEIGHT = 0.8


def predict_tag_probabilities(
    turn: ClassifiedTurn, client_text: str | None, group_model: LinearModel
) -> dict[SkillTag, float]:
    prediction = group_model.predict(extract_turn_features(turn, client_text))
    group_probabilities = prediction.get_probabilities(GROUP_HEAD)
    group_scores = sum_by_group(turn.tag_scores)
    weights = {
        tag: score
        * (group_probabilities[SKILL_GROUPS[tag]] / group_scores[SKILL_GROUPS[tag]])
        ** GROUP_MODEL_WEIGHT
        for tag, score in turn.tag_scores.items()
    }
    total_weight = sum(weights.values())
    return {tag: weight / total_weight for tag, weight in weights.items()}


def sum_by_group(scores: dict[SkillTag, float]) -> dict[SkillGroup, float]:
    totals = dict.fromkeys(SkillGroup, 0.0)
    for tag, score in scores.items():
        totals[SKILL_GROUPS[tag]] += score
    return totals


def extract_turn_features(turn: ClassifiedTurn, client_text: str | None) -> Features:
    openers = [strip_discourse_markers(tokenize(sentence.text)) for sentence in turn.sentences]
    terms = {
        *turn.whole.features.terms,
        *(f"sentence start:{' '.join(words[:size])}" for words in openers for size in (1, 2)),
        *(f"last start:{' '.join(openers[-1][:size])}" for size in (1, 2)),
    }
    flags = [
        f"last tag:{turn.sentences[-1].skill_tag}",
        f"last is question:{turn.sentences[-1].is_question}",
        f"has question:{any(sentence.is_question for sentence in turn.sentences)}",
        f"has question mark:{'?' in turn.whole.text}",
        *(_describe_client_turn(turn.whole.text, client_text) if client_text else ()),
    ]
    values = {
        **turn.whole.features.values,
        **dict.fromkeys(flags, FLAG_WEIGHT),
        **{
            f"score:{tag}": FLAG_WEIGHT * math.sqrt(score) for tag, score in turn.tag_scores.items()
        },
        **_measure_group_shares(turn),
    }
    return Features(terms, values)


def _describe_client_turn(text: str, client_text: str) -> list[str]:
    shared_stems = set(extract_content_stems(text)) & set(extract_content_stems(client_text))
    return [
        f"client length:{len(tokenize(client_text)).bit_length()}",
        f"client asked:{client_text.endswith('?')}",
        f"shared stems:{len(shared_stems).bit_length()}",
        f"copied quarters:{round(4 * measure_copied_share(text, client_text))}",
    ]


def _measure_group_shares(turn: ClassifiedTurn) -> dict[str, float]:
    """Return the share of the turn's characters that each skill group takes."""
    lengths: Counter[SkillGroup] = Counter()
    for sentence in turn.sentences:
        lengths[SKILL_GROUPS[sentence.skill_tag]] += len(sentence.text)
    return {
        f"share:{group}": FLAG_WEIGHT * length / len(turn.whole.text)
        for group, length in lengths.items()
    }
