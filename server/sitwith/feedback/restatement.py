"""Turns a client's plain statement about themselves into the second person."""

import re

from sitwith.feedback.quotations import score_excerpt, split_clauses

MAX_RESTATEMENT_WORD_COUNT = 11

SECOND_PERSON_FORMS = {
    "i am": "you are",
    "i was": "you were",
    "i wasn't": "you weren't",
    "i'm": "you're",
    "i": "you",
    "me": "you",
    "my": "your",
    "mine": "yours",
    "myself": "yourself",
}
FIRST_PERSON_PATTERN = re.compile(rf"\b(?:{'|'.join(SECOND_PERSON_FORMS)})\b", re.IGNORECASE)
STATEMENT_START_PATTERN = re.compile(r"(?:(?:And|But|So) )?(?:I|[Mm]y)\b")
# Other speakers, questions and fillers do not survive a change of person.
UNCONVERTIBLE_PATTERN = re.compile(
    r"[\"?…]|\.\.|\b(?:you|your|we|us|our|I (?:mean|suppose|know|don't know))\b", re.IGNORECASE
)


def restate_in_second_person(sentences: list[str]) -> str | None:
    """Restate the most informative opening clause, or return None if none can be converted."""
    clauses = [
        clause
        for sentence in sentences
        if STATEMENT_START_PATTERN.match(sentence) and not UNCONVERTIBLE_PATTERN.search(sentence)
        for clause in split_clauses(sentence)[:1]
        if STATEMENT_START_PATTERN.match(clause)
        and len(clause.split()) <= MAX_RESTATEMENT_WORD_COUNT
    ]
    if not clauses:
        return None
    clause = max(clauses, key=score_excerpt).replace("’", "'")
    restatement = FIRST_PERSON_PATTERN.sub(
        lambda match: SECOND_PERSON_FORMS[match[0].lower()], clause
    )
    return restatement[0].upper() + restatement[1:]
