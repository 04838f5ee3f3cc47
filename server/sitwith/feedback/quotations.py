"""Chooses short verbatim excerpts of turns."""

import re
from uuid import UUID

from sitwith.feedback.feature_extraction import REFLECTION_TAGS
from sitwith.feedback.features import TurnFlag
from sitwith.feedback.rubric import Rule
from sitwith.feedback.schemas import Quotation
from sitwith.feedback.session_record import ClientTurn, Exchange
from sitwith.turn_analysis.emotions import find_emotions
from sitwith.turn_analysis.normalization import extract_specific_stems

MAX_EXCERPT_WORD_COUNT = 20
MAX_EXCERPT_LENGTH = 160

SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.?!…])\s+|\n")
CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"(?:[,;:]|\s[-–—])\s+(?:(?:and|but|so)\s+)?|\s+(?:but|because|and(?= (?:I|you|it)\b))\s+"
)
LEAD_IN_PATTERN = re.compile(r"^(?:(?:and|but|so|well|okay|ok|right|oh)\b[\s,]+)+", re.IGNORECASE)
LEADING_WORDS_PATTERN = re.compile(rf"(?:\S+\s*){{1,{MAX_EXCERPT_WORD_COUNT}}}")


def find_evidence(exchange: Exchange, rule: Rule | None) -> str:
    """Return the sentence of the user's turn that `rule` is about."""
    analysis = exchange.analysis
    candidates = []
    if rule:
        when = rule.when
        tags = when.tag | when.any_tag
        if not tags and TurnFlag.REFLECTS in when.flags:
            tags = frozenset(REFLECTION_TAGS)
        candidates += [
            item.text for item in analysis.sentences if when.error & set(item.skill_error_codes)
        ]
        candidates += [item.text for item in analysis.sentences if item.skill_tag in tags]
        if analysis.question_text and (when.question or when.intent or when.technique):
            candidates.append(analysis.question_text)
    candidates += [item.text for item in analysis.sentences if item.skill_tag is analysis.skill_tag]
    return next(iter(candidates), exchange.text)


def quote_sentence(turn_id: UUID, sentence: str) -> Quotation | None:
    """Quote `sentence`, or its most informative clause when it is long."""
    excerpt = LEAD_IN_PATTERN.sub("", sentence.strip())
    if len(excerpt.split()) > MAX_EXCERPT_WORD_COUNT:
        excerpt = max(CLAUSE_BOUNDARY_PATTERN.split(excerpt), key=_score_excerpt)
    leading_words = LEADING_WORDS_PATTERN.match(excerpt[:MAX_EXCERPT_LENGTH])
    text = leading_words.group().rstrip(" \n.,;:!…") if leading_words else ""
    return Quotation(turn_id=turn_id, text=text) if text else None


def quote_phrase(turn_id: UUID, turn_text: str, phrase: str | None) -> Quotation | None:
    """Quote `phrase` as `turn_text` spells it, if it is there."""
    match = re.search(rf"\b{re.escape(phrase)}", turn_text, re.IGNORECASE) if phrase else None
    return quote_sentence(turn_id, match.group()) if match else None


def quote_client_turn(turn: ClientTurn) -> Quotation | None:
    """Quote the key phrase of the turn's disclosure, or else its most informative sentence."""
    key_phrase = turn.plan.disclosure.key_phrase if turn.plan.disclosure else None
    # A language model's reply may not contain the planned words.
    content = next(
        (part.text for part in reversed(turn.plan.parts) if part.text in turn.text), turn.text
    )
    sentence = max(SENTENCE_BOUNDARY_PATTERN.split(content), key=_score_excerpt)
    return quote_phrase(turn.id, turn.text, key_phrase) or quote_sentence(turn.id, sentence)


def _score_excerpt(text: str) -> tuple[int, int]:
    return len(extract_specific_stems(text)) + 2 * len(find_emotions(text)), len(text)
