"""Finds the sentences that assess risk, some of which do so only in context."""

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.client_cues import has_risk_cue
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.cues import Cue, has_cue, names_safety_action
from sitwith.turn_analysis.normalization import tokenize_text
from sitwith.turn_analysis.phrases import load_phrase_index
from sitwith.turn_analysis.sentences import ClassifiedText, ClassifiedTurn

MIN_RISK_PROBABILITY = 0.7
# Applies to a sentence with a `Cue.RISK_DETAIL` phrase, after the client has disclosed risk.
MIN_DETAIL_PROBABILITY = 0.2
# The length of a question such as "Has that happened to you?", which refers to the sentence before.
MAX_REFERRING_WORD_COUNT = 9


def find_risk_sentences(turn: ClassifiedTurn, client_turn: ClientTurn) -> list[ClassifiedText]:
    """Return the sentences of `turn` that ask about risk or plan for the client's safety."""
    next_sentences = (*turn.sentences[1:], None)
    return [
        sentence
        for sentence, next_sentence in zip(turn.sentences, next_sentences, strict=True)
        if _asks_explicitly(sentence, next_sentence) or _assesses_risk(sentence, client_turn)
    ]


def _asks_explicitly(sentence: ClassifiedText, next_sentence: ClassifiedText | None) -> bool:
    if not any(load_phrase_index("suicide_questions").find_all(tokenize_text(sentence.text))):
        return False
    if sentence.skill_tag is SkillTag.OPENING or has_cue(sentence.text, Cue.CONFIDENTIALITY):
        return False
    return sentence.is_question or (
        next_sentence is not None
        and next_sentence.is_question
        and len(tokenize_text(next_sentence.text)) <= MAX_REFERRING_WORD_COUNT
        and not has_cue(next_sentence.text, Cue.CONSENT)
    )


def _assesses_risk(sentence: ClassifiedText, client_turn: ClientTurn) -> bool:
    # `tag_probabilities` is 0 without a phrase, which the context can replace.
    probability = sentence.raw_tag_probabilities[SkillTag.RISK_ASSESSMENT]
    has_detail = has_cue(sentence.text, Cue.RISK_DETAIL)
    if client_turn.context.is_risk_disclosed:
        has_phrase = has_detail or has_cue(sentence.text, Cue.CRISIS_SUPPORT)
        threshold = MIN_DETAIL_PROBABILITY if has_phrase else MIN_RISK_PROBABILITY
        return probability >= threshold or names_safety_action(sentence.text)
    return probability >= MIN_RISK_PROBABILITY and (
        has_cue(sentence.text, Cue.RISK) or (has_detail and _is_risk_raised(client_turn))
    )


def _is_risk_raised(client_turn: ClientTurn) -> bool:
    """Return whether the client has hinted at risk, or the user's last turn named it."""
    return (
        client_turn.is_risk_cue_open
        or has_risk_cue(client_turn.text)
        or any(has_cue(text, Cue.RISK) for text in client_turn.context.recent_user_texts[-1:])
    )
