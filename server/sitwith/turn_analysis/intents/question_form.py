"""The grammatical form of a question, from its words alone, since speech has no punctuation."""

import re

from sitwith.turn_analysis.normalization import normalize_text

AUXILIARY = (
    "(?:am|is|are|was|were|do|does|did|have|has|had|can|could|will|would|shall|should|might)"
)
SUBJECT = "(?:i|you|we|he|she|they|it|that|this|there|the|your|any\\w*|things|people)"
# "If he did that" has an auxiliary before a pronoun too, but its subject comes first.
NO_SUBJECT_BEFORE = "".join(
    rf"(?<!\b{word} )" for word in ("i", "you", "he", "she", "it", "we", "they")
)
INVERSION_PATTERN = re.compile(
    rf"{NO_SUBJECT_BEFORE}\b{AUXILIARY} (?:not )?{SUBJECT}\b|\bwonder\w* (?:if|whether)\b"
)
REQUEST = (
    r"(?:tell|talk to|walk|talk|take) me "
    r"(?:more|about|a|one|your|something|what|how|through|back|everything)"
    r"|say (?:a bit |a little |some )?more|help me (?:to )?understand|give me an example"
    r"|(?:i wonder|wondering|curious|interested|like to (?:hear|know|understand))"
    r"(?: \w+){0,5}? (?:what|how|where|who|whose|why|about)"
)
INDIRECT_QUESTION_PATTERN = re.compile(
    rf"(?<!\byou )(?<!have to )(?<!need to )\b(?:{REQUEST})\b"
    r"|\b(?:start|begin|say)(?: with)? (?:wherever|whatever|anywhere)\b"
)
OPEN_QUESTION_PATTERN = re.compile(
    rf"\b(?:what|how|why|who|whose|which|describe|{REQUEST})\b|\b(?:when|where) {AUXILIARY}\b"
)
# An "or" that only softens a question and offers no second option.
TRAILING_OR_PATTERN = re.compile(r"(?:not|so|something|anything|whatever|two|am i|have i)\b")


def is_indirect_question(sentence: str) -> bool:
    """Return whether a statement asks for something, as "I wonder what that is like" does."""
    text = normalize_text(sentence)
    match = INDIRECT_QUESTION_PATTERN.search(text)
    return match is not None and not re.search(r"\b(?:if|whether)\b", match[0])


def is_yes_no_question(question: str) -> bool:
    text = normalize_text(question)
    open_match = OPEN_QUESTION_PATTERN.search(text)
    if open_match is None:
        return True
    inversion = INVERSION_PATTERN.search(text)
    is_inverted_first = inversion is not None and inversion.start() < open_match.start()
    return is_inverted_first and not is_indirect_question(question)


def split_options(question: str) -> tuple[str, str] | None:
    """Return the two sides of an either-or question, or None for any other."""
    first_option, separator, second_option = normalize_text(question).rpartition(" or ")
    if not separator or TRAILING_OR_PATTERN.match(second_option):
        return None
    return (first_option, second_option) if is_yes_no_question(question) else None
