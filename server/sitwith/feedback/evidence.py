"""Finds the sentence of a user turn that a rubric rule is about."""

from collections.abc import Iterator
from functools import lru_cache

from sitwith.feedback.feature_extraction import (
    REFLECTION_TAGS,
    ObservedTurn,
    Situation,
    extract_features,
)
from sitwith.feedback.features import Condition, TurnFeatures, TurnFlag
from sitwith.feedback.rubric import Rule
from sitwith.feedback.session_record import Exchange
from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.emotions import find_emotions
from sitwith.turn_analysis.enums import OpeningElement

# An analysis holds these for the whole turn only.
TURN_LEVEL_FIELDS = {"opening", "ending", "repair", "risk_question", "technique"}
MAX_REANALYZED_SENTENCE_COUNT = 8


def find_evidence(exchange: Exchange, rule: Rule | None) -> str:
    if len(exchange.analysis.sentences) < 2:
        return exchange.text
    return next(_iterate_candidates(exchange, rule.when if rule else TurnFeatures()), exchange.text)


def _iterate_candidates(exchange: Exchange, pattern: TurnFeatures) -> Iterator[str]:
    """Yield sentences, most specific evidence first and longest first among equals."""
    analysis = exchange.analysis
    sentences = sorted(analysis.sentences, key=lambda sentence: -len(sentence.text))
    yield from (item.text for item in sentences if pattern.error & set(item.skill_error_codes))

    if details := pattern.model_dump(include=TURN_LEVEL_FIELDS, exclude_unset=True):
        condition = Condition(when=TurnFeatures(**details))
        for item in sentences[:MAX_REANALYZED_SENTENCE_COUNT]:
            if condition.matches_features(
                _extract_sentence_features(item.text, exchange.situation)
            ):
                yield item.text

    if pattern.emotion_match:
        yield from (
            item.text for item in sentences if find_emotions(item.text) and not item.is_question
        )
    is_invitation = OpeningElement.INVITATION in pattern.opening
    if analysis.question_text and (pattern.question or pattern.intent or is_invitation):
        yield analysis.question_text
    reflection_tags = REFLECTION_TAGS if TurnFlag.REFLECTS in pattern.flags else ()
    for tags in (pattern.tag | pattern.any_tag, reflection_tags, [analysis.skill_tag]):
        yield from (item.text for item in sentences if item.skill_tag in tags)


@lru_cache(maxsize=64)
def _extract_sentence_features(sentence: str, situation: Situation) -> TurnFeatures:
    analysis = analyze_turn(sentence, situation.client_text)
    return extract_features(ObservedTurn(analysis, situation), earlier=())
