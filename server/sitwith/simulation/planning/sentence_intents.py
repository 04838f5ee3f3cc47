"""Finds the questions and the remarks in a turn, and whom and what each is about."""

import re
from dataclasses import dataclass

from sitwith.core.enums import SkillTag
from sitwith.simulation.planning.context import PlanningContext
from sitwith.turn_analysis.intents.classifier import (
    MINIMUM_CONFIDENCE,
    IntentMatch,
    rank_intents,
)
from sitwith.turn_analysis.intents.question_form import guess_intent_from_form, is_indirect_question
from sitwith.turn_analysis.intents.taxonomy import Intent, IntentGroup, load_intents
from sitwith.turn_analysis.normalization import normalize_text, stem_words, tokenize_text
from sitwith.turn_analysis.schemas import SentenceAnalysis
from sitwith.turn_analysis.segmentation import split_at_punctuation

MINIMUM_REMARK_CONFIDENCE = 0.62
UNEXPECTED_WEIGHT = 0.45
FORM_GUESS_CONFIDENCE = 0.6
# Only the end of a very long turn is answered.
MAXIMUM_SENTENCE_COUNT = 8
SUBJECT_CHANGE_PATTERN = re.compile(
    r"\b(?:you mentioned|earlier|back to|(?:ask|talk|think) about|look at|it says|referral)\b"
)
PRONOUNS = {"he": "he", "him": "he", "his": "he", "she": "she", "her": "she"}


@dataclass(frozen=True)
class Question:
    text: str
    matches: tuple[IntentMatch, ...]
    theme_id: str
    person_name: str | None

    @property
    def intent_id(self) -> str | None:
        best_match = self.matches[0]
        return best_match.intent.id if best_match.confidence >= MINIMUM_CONFIDENCE else None


def find_questions(context: PlanningContext) -> list[Question]:
    """Return the turn's questions, last first."""
    sentences = context.analysis.sentences[-MAXIMUM_SENTENCE_COUNT:]
    return [
        _parse_question(context, item.text) for item in reversed(sentences) if _is_question(item)
    ]


def find_remarks(context: PlanningContext) -> list[Intent]:
    """Return the intents of the statements that call for a reply of their own, last first."""
    remarks = []
    sentences = context.analysis.sentences[-MAXIMUM_SENTENCE_COUNT:]
    statements = [sentence.text for sentence in reversed(sentences) if not _is_question(sentence)]
    whole_texts = [_find_whole_sentence(context, text) for text in statements]
    for text in dict.fromkeys((*statements, *(text for text in whole_texts if text.endswith(".")))):
        intent, confidence = _rank_intents(context, text)[0]
        is_remark = intent.group is IntentGroup.REMARK or intent.accepts_statements
        if is_remark and confidence >= MINIMUM_REMARK_CONFIDENCE and intent not in remarks:
            remarks.append(intent)
    # "We have five minutes left" has the wording of the session's frame, but ends the session.
    is_ending = context.analysis.has_tag(SkillTag.ENDING)
    return [intent for intent in remarks if not (is_ending and intent.id == "session_frame")]


def _parse_question(context: PlanningContext, text: str) -> Question:
    matches = _rank_intents(context, text)
    whole_text = _find_whole_sentence(context, text)
    whole_matches = _rank_intents(context, whole_text) if whole_text != text else matches
    is_clearer = whole_matches[0].confidence > matches[0].confidence
    if is_clearer and whole_matches[0].intent.id != "reflection":
        text, matches = whole_text, whole_matches
    if matches[0].confidence < MINIMUM_CONFIDENCE and (intent_id := guess_intent_from_form(text)):
        matches = (IntentMatch(load_intents()[intent_id], FORM_GUESS_CONFIDENCE), *matches)
    person_name = _resolve_person(context, text)
    # "Why haven't you told him?" is about the theme that this person belongs to.
    theme_id = _select_theme(
        context, f"{text} {person_name}" if person_name else text, matches[0].intent
    )
    return Question(text, matches, theme_id, person_name)


def _find_whole_sentence(context: PlanningContext, text: str) -> str:
    """Segmentation can cut a sentence at a comma, and the whole may be clearer than its part."""
    return next((item for item in split_at_punctuation(context.text) if text in item), text)


def _is_question(sentence: SentenceAnalysis) -> bool:
    if sentence.is_question or sentence.text.endswith("?") or is_indirect_question(sentence.text):
        return True
    # "I wonder whether that is familiar" asks something. "I wonder whether you are sad" reflects.
    intent, confidence = rank_intents(sentence.text)[0]
    asks_something = intent.group not in (IntentGroup.FORM, IntentGroup.REMARK)
    is_wondering = "wonder" in stem_words(tokenize_text(sentence.text))
    is_request = intent.id in ("presenting_issue", "elaboration") or (
        is_wondering and asks_something
    )
    return is_request and confidence >= MINIMUM_REMARK_CONFIDENCE


def _rank_intents(context: PlanningContext, text: str) -> tuple[IntentMatch, ...]:
    # The classifier is shared by all cases, so it knows pronouns but no names.
    for name, person in context.case.people.items():
        if person.introduction:
            text = re.sub(rf"\b{re.escape(name)}\b", "him", text, flags=re.IGNORECASE)
    matches = (
        IntentMatch(intent, confidence * (1 if context.is_expected(intent) else UNEXPECTED_WEIGHT))
        for intent, confidence in rank_intents(text)
    )
    return tuple(sorted(matches, key=lambda match: -match.confidence))


def _select_theme(context: PlanningContext, question_text: str, intent: Intent) -> str:
    """One cue in the question changes the theme. Elsewhere in the turn it takes two."""
    names_subject = SUBJECT_CHANGE_PATTERN.search(normalize_text(context.text)) is not None
    margin = 1 if names_subject or context.is_digressing else 2
    turn_theme_id = context.index.select_theme(context.text, context.state.theme_id, margin)
    theme_id = context.index.select_theme(question_text, turn_theme_id, 1)
    # A cue that the client has just used is a quotation, not a change of subject.
    quoted_cue_counts = context.index.count_theme_cues(context.state.previous_client_text or "")
    is_quotation = (
        quoted_cue_counts[theme_id] >= context.index.count_theme_cues(question_text)[theme_id]
    )
    has_theme = context.current_entry is not None and context.current_entry.theme_id is not None
    takes_up_hint = intent.id in ("elaboration", "example", "onset")
    return turn_theme_id if is_quotation and has_theme and not takes_up_hint else theme_id


def _resolve_person(context: PlanningContext, question_text: str) -> str | None:
    if named_people := context.index.find_people(question_text):
        return named_people[0]
    pronouns = {PRONOUNS[word] for word in tokenize_text(question_text) if word in PRONOUNS}
    recent_texts = (*context.state.recent_client_texts[-3:], context.text) if pronouns else ()
    recent_names = [name for text in recent_texts for name in context.index.find_people(text)]
    for name in reversed((*context.state.mentioned_people[-1:], *recent_names)):
        if name in context.case.people and context.case.people[name].pronouns in pronouns:
            return name
    return None
