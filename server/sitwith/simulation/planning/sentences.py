"""The sentences of a turn, with what each asks or remarks."""

import re
from dataclasses import dataclass
from functools import cache

from sitwith.clients.case_schema import Case
from sitwith.turn_analysis.intents.classifier import MINIMUM_CONFIDENCE, IntentMatch, rank_intents
from sitwith.turn_analysis.intents.question_form import is_indirect_question
from sitwith.turn_analysis.intents.taxonomy import TASK_INTENTS, IntentGroup
from sitwith.turn_analysis.normalization import stem_words, tokenize_text
from sitwith.turn_analysis.schemas import SentenceAnalysis, TurnAnalysis

MINIMUM_REMARK_CONFIDENCE = 0.62
MINIMUM_TASK_CONFIDENCE = 0.8
# Only the end of a very long turn is answered.
MAXIMUM_SENTENCE_COUNT = 8


@dataclass(frozen=True, eq=False)
class Sentence:
    text: str
    is_question: bool
    # Best first.
    matches: tuple[IntentMatch, ...]

    @property
    def intent_id(self) -> str | None:
        intent, confidence = self.matches[0]
        return intent.id if confidence >= MINIMUM_CONFIDENCE else None

    @property
    def is_remark(self) -> bool:
        intent, confidence = self.matches[0]
        can_be_statement = intent.group is IntentGroup.REMARK or intent.accepts_statements
        return can_be_statement and confidence >= MINIMUM_REMARK_CONFIDENCE


def parse_sentences(case: Case, analysis: TurnAnalysis) -> list[Sentence]:
    """Return the turn's sentences, last first."""
    sentences = []
    for item in reversed(analysis.sentences[-MAXIMUM_SENTENCE_COUNT:]):
        # The classifier is shared by all cases, so it knows pronouns but no names.
        matches = rank_intents(_compile_name_pattern(case).sub("him", item.text))
        # A proposed task mentions sleep, mood or friends without asking about them.
        task_matches = [match for match in matches if _is_clear_task(match)]
        matches = tuple(task_matches) or matches
        sentences.append(Sentence(item.text, _is_question(item, matches[0]), matches))
    return sentences


def _is_clear_task(match: IntentMatch) -> bool:
    return match.intent.id in TASK_INTENTS and match.confidence >= MINIMUM_TASK_CONFIDENCE


def _is_question(sentence: SentenceAnalysis, match: IntentMatch) -> bool:
    if sentence.is_question or sentence.text.endswith("?") or is_indirect_question(sentence.text):
        return True
    # "I wonder whether that is familiar" asks something. "I wonder whether you are sad" reflects.
    asks_something = match.intent.group not in (IntentGroup.FORM, IntentGroup.REMARK)
    is_wondering = "wonder" in stem_words(tokenize_text(sentence.text))
    is_request = match.intent.id in ("presenting_issue", "elaboration") or (
        is_wondering and asks_something
    )
    return is_request and match.confidence >= MINIMUM_REMARK_CONFIDENCE


@cache
def _compile_name_pattern(case: Case) -> re.Pattern[str]:
    names = [re.escape(name) for name, person in case.people.items() if person.introduction]
    return re.compile("|".join(rf"\b{name}\b" for name in names) or "(?!)", re.IGNORECASE)
