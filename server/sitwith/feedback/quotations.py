"""Chooses short verbatim excerpts of turns."""

import re
from functools import lru_cache
from uuid import UUID

from sitwith.feedback.schemas import Quotation
from sitwith.feedback.session_record import ClientTurn
from sitwith.turn_analysis.emotions import find_emotions
from sitwith.turn_analysis.normalization import extract_specific_stems

MIN_EXCERPT_WORD_COUNT = 4
# A longer sentence is cut down to a clause, if it has one.
MAX_EXCERPT_WORD_COUNT = 25
MAX_EXCERPT_LENGTH = 180
TRAILING_PUNCTUATION = " .,;:!…"

SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.?!…])\s+|\n")
CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"(?:[,;:]|\s[-–—])\s+|\s+(?:but|because|and(?= (?:I|you|it|my|your)\b))\s+"
)
LEAD_IN_PATTERN = re.compile(
    r"^(?:(?:and|but|so|because|then|oh)[\s,]+|(?:well|okay|ok|right), +)+", re.IGNORECASE
)
SUBORDINATOR_PATTERN = re.compile(r"(?:if|when|though|although|as|which|even)\b", re.IGNORECASE)
LEADING_WORDS_PATTERN = re.compile(rf"(?:\S+\s*){{1,{MAX_EXCERPT_WORD_COUNT}}}")


def quote_sentence(turn_id: UUID, sentence: str) -> Quotation | None:
    """Quote `sentence`, or its most informative clause when it is long."""
    excerpt = sentence.strip().rstrip(TRAILING_PUNCTUATION)
    if len(excerpt.split()) > MAX_EXCERPT_WORD_COUNT:
        excerpt = max(split_clauses(excerpt), key=score_excerpt, default=excerpt)
    leading_words = LEADING_WORDS_PATTERN.match(excerpt[:MAX_EXCERPT_LENGTH])
    return Quotation(turn_id=turn_id, text=leading_words.group().strip()) if leading_words else None


def quote_phrase(turn_id: UUID, turn_text: str, phrase: str | None) -> Quotation | None:
    """Quote `phrase` as `turn_text` spells it, if it is there."""
    match = re.search(rf"\b{re.escape(phrase)}", turn_text, re.IGNORECASE) if phrase else None
    return quote_sentence(turn_id, match.group()) if match else None


@lru_cache(maxsize=128)
def quote_client_turn(turn: ClientTurn) -> Quotation | None:
    """Quote the clause with the disclosure's key phrase, or else the most informative sentence."""
    sentences = list_content_sentences(turn)
    if key_phrase := turn.plan.disclosure and turn.plan.disclosure.key_phrase:
        clauses = [clause for sentence in sentences for clause in split_clauses(sentence)]
        for excerpt in [*clauses, *sentences]:
            if key_phrase.casefold() in excerpt.casefold() and _can_stand_alone(excerpt):
                return quote_sentence(turn.id, excerpt)
    return quote_sentence(turn.id, max(sentences, key=score_excerpt))


def list_content_sentences(turn: ClientTurn) -> list[str]:
    """Return the sentences of the last planned part, or of a language model's whole reply."""
    parts = (part.text for part in reversed(turn.plan.parts) if part.text in turn.text)
    return SENTENCE_BOUNDARY_PATTERN.split(next(parts, turn.text))


def split_clauses(sentence: str) -> list[str]:
    clauses = map(_trim_clause, CLAUSE_BOUNDARY_PATTERN.split(sentence))
    return [
        clause
        for clause in clauses
        if _can_stand_alone(clause) and not SUBORDINATOR_PATTERN.match(clause)
    ]


def score_excerpt(text: str) -> tuple[bool, bool, int]:
    return _can_stand_alone(text), bool(find_emotions(text)), len(extract_specific_stems(text))


def _trim_clause(text: str) -> str:
    return LEAD_IN_PATTERN.sub("", text.strip()).rstrip(TRAILING_PUNCTUATION)


def _can_stand_alone(excerpt: str) -> bool:
    """Return whether `excerpt` is long enough, and is not cut inside reported speech."""
    return len(excerpt.split()) >= MIN_EXCERPT_WORD_COUNT and excerpt.count('"') % 2 == 0
