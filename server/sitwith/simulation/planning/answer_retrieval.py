"""Scores a case's utterances as answers to one question.

A score adds what is asked (the intent, weighted by whether the entry is about the right subject)
to the words that the question shares with the entry. About 1 is a confident match.
"""

from collections.abc import Iterator
from typing import NamedTuple

from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.follow_up_matching import match_example_questions
from sitwith.simulation.planning.intent_weights import weigh_intents
from sitwith.simulation.planning.sentence_intents import Question
from sitwith.turn_analysis.intents.taxonomy import IntentGroup

MINIMUM_ANSWER_SCORE = 0.45
INVITATION_INTENTS = ("presenting_issue", "agenda", "free_association")
# These ask for the story behind something that the client has mentioned.
STORY_INTENTS = ("example", "detail", "elaboration", "clarification")
MINIMUM_STORY_OVERLAP = 0.58
DIGRESSION_THEME_WEIGHT = 0.6
DIGRESSION_ELABORATION_WEIGHT = 0.7
QUESTION_OVERLAP_WEIGHT = 0.3
TURN_OVERLAP_WEIGHT = 0.35
QUOTATION_WEIGHT = 0.5
# An entry that shares only words with the question needs about two rare ones.
TEXT_ONLY_WEIGHT = 0.1
# The elaboration of an answer that was already given, when its intent recurs.
REPEATED_ANSWER_WEIGHT = 0.7
OLD_ANSWER_WEIGHT = 0.45
# How far the elaboration of the last utterance serves as the answer to each intent.
ELABORATION_WEIGHTS = {
    "clarification": 1.25,
    "elaboration": 1.1,
    "feeling": 1.05,
    "meaning": 1.0,
    "aftermath": 0.8,
    "cause": 0.8,
    "detail": 0.6,
}
# By how many utterances ago the disclosure was last under discussion.
FOLLOW_UP_WEIGHTS = (1.3, 0.8, 0.7, 0.6)
OLD_FOLLOW_UP_WEIGHT = 0.55
OTHER_THEME_WEIGHT = 0.25
OFF_SUBJECT_WEIGHT = 0.75
MINIMUM_SPECIFIC_SIMILARITY = 0.5


class ScoredEntry(NamedTuple):
    score: float
    entry: Entry


def retrieve_answer(context: PlanningContext, question: Question) -> ScoredEntry | None:
    """Return the best unspoken answer, which may still be locked, or None if none is good."""
    intent_weights = weigh_intents(context, question)
    question_overlaps = context.index.search(question.text)
    turn_overlaps = context.turn_overlaps
    candidates = (
        *_score_intent_answers(context, question, intent_weights),
        *_score_follow_ups(context, question, intent_weights),
        *_score_elaboration(context, question, intent_weights),
        *_score_theme_opening(context, question, intent_weights),
        *_score_specific_answers(context, question),
        *_score_story(context, question),
        *_score_shared_words(context, question),
    )
    scored_entries = (
        ScoredEntry(
            score
            + QUESTION_OVERLAP_WEIGHT * question_overlaps.get(entry, 0)
            + TURN_OVERLAP_WEIGHT * turn_overlaps.get(entry, 0),
            entry,
        )
        for score, entry in candidates
        if score > 0 and _is_available(context, entry)
    )
    best = max(scored_entries, key=lambda item: item.score, default=None)
    return best if best and best.score >= MINIMUM_ANSWER_SCORE else None


def _is_available(context: PlanningContext, entry: Entry) -> bool:
    """A question can reach a disclosure out of its order."""
    return context.is_pending(entry) or context.can_skip_to(entry)


def _score_intent_answers(
    context: PlanningContext, question: Question, intent_weights: dict[str, float]
) -> Iterator[ScoredEntry]:
    for intent_id, intent_weight in intent_weights.items():
        for entry in context.index.get_answers(intent_id):
            score = intent_weight * _weigh_subject(context, question, entry)
            yield ScoredEntry(score, entry)
            if entry.utterance.elaboration:
                elaboration = context.get_entry(entry.utterance.elaboration)
                is_current = elaboration is context.current_elaboration
                weight = REPEATED_ANSWER_WEIGHT if is_current else OLD_ANSWER_WEIGHT
                yield ScoredEntry(score * weight, elaboration)


def _weigh_subject(context: PlanningContext, question: Question, entry: Entry) -> float:
    match entry.kind:
        case EntryKind.PERSON_ANSWER:
            return 1.15 if entry.person_name == question.person_name else 0
        case EntryKind.THEME_ANSWER:
            if entry.theme_id != question.theme_id:
                return OTHER_THEME_WEIGHT
            return DIGRESSION_THEME_WEIGHT if _is_about_digression(context, question) else 1.0
        case EntryKind.GENERAL_ANSWER:
            return 0.95
        case _:
            return 0


def _is_about_digression(context: PlanningContext, question: Question) -> bool:
    return context.is_digressing and not context.index.count_theme_cues(question.text)


def _score_follow_ups(
    context: PlanningContext, question: Question, intent_weights: dict[str, float]
) -> Iterator[ScoredEntry]:
    theme_disclosures = context.case.themes[question.theme_id].disclosures
    weights = {item.id: OLD_FOLLOW_UP_WEIGHT for item in theme_disclosures}
    is_new_subject = question.theme_id != context.state.theme_id
    for entry, weight in reversed(
        list(zip(context.recent_entries, FOLLOW_UP_WEIGHTS, strict=False))
    ):
        if entry.disclosure:
            weights[entry.disclosure.id] = min(weight, 0.8) if is_new_subject else weight
    if recalled_disclosure := context.recalled_disclosure:
        weights[recalled_disclosure.id] = FOLLOW_UP_WEIGHTS[0]
    for disclosure_id, weight in weights.items():
        for entry in context.index.get_successors(disclosure_id):
            if entry.kind is EntryKind.FOLLOW_UP and context.is_pending(entry):
                intent_weight = intent_weights.get(entry.intent_id or "", 0)
                similarity = match_example_questions(question, entry.example_questions)
                yield ScoredEntry(weight * max(intent_weight, similarity), entry)


def _score_elaboration(
    context: PlanningContext, question: Question, intent_weights: dict[str, float]
) -> Iterator[ScoredEntry]:
    entry, elaboration = context.current_entry, context.current_elaboration
    if not (entry and elaboration) or question.theme_id != context.state.theme_id:
        return
    score = max(
        weight * intent_weights.get(intent_id, 0)
        for intent_id, weight in ELABORATION_WEIGHTS.items()
    )
    intent, confidence = question.matches[0]
    if intent.group is IntentGroup.PROBE and _is_about_digression(context, question):
        is_quoted = context.index.measure_overlap(context.text, entry.utterance.text) > 0
        score = max(score, confidence * DIGRESSION_ELABORATION_WEIGHT * is_quoted)
    # A disclosure has follow-ups for a question that quotes it. An answer has only this.
    overlap = context.index.measure_overlap(context.text, entry.utterance.text)
    quotation_bonus = 0 if entry.utterance is entry.disclosure else QUOTATION_WEIGHT * overlap
    yield ScoredEntry(score + quotation_bonus, elaboration)


def _score_theme_opening(
    context: PlanningContext, question: Question, intent_weights: dict[str, float]
) -> Iterator[ScoredEntry]:
    """An invitation to talk about a theme is answered by its next disclosure."""
    is_new_subject = question.theme_id != context.state.theme_id
    score = intent_weights.get("elaboration", 0) * (1.1 if is_new_subject else 0.75)
    if not context.has_story_begun:
        invitation_weight = max(intent_weights.get(key, 0) for key in INVITATION_INTENTS)
        score = max(score, 1.8 * invitation_weight)
    if entry := context.find_next_disclosure(question.theme_id):
        yield ScoredEntry(score, entry)


def _score_specific_answers(context: PlanningContext, question: Question) -> Iterator[ScoredEntry]:
    for entry in context.index.specific_answers:
        is_on_subject = entry.theme_id in (None, question.theme_id) and (
            entry.person_name in (None, question.person_name)
        )
        similarity = match_example_questions(question, entry.example_questions)
        if similarity >= MINIMUM_SPECIFIC_SIMILARITY:
            yield ScoredEntry(similarity * (1.05 if is_on_subject else OFF_SUBJECT_WEIGHT), entry)


def _score_story(context: PlanningContext, question: Question) -> Iterator[ScoredEntry]:
    """A request for a story is answered by the disclosure that has the turn's own words."""
    is_request = question.intent_id in STORY_INTENTS
    for entry, overlap in context.turn_overlaps.items():
        if entry.kind is not EntryKind.DISCLOSURE:
            continue
        if is_request and overlap >= MINIMUM_STORY_OVERLAP:
            yield ScoredEntry(overlap, entry)
        elif entry.theme_id == question.theme_id and context.can_speak(entry):
            yield ScoredEntry(TEXT_ONLY_WEIGHT * overlap, entry)


def _score_shared_words(context: PlanningContext, question: Question) -> Iterator[ScoredEntry]:
    for entry, overlap in context.turn_overlaps.items():
        is_topical = entry.kind is EntryKind.THEME_ANSWER and entry.theme_id == question.theme_id
        is_personal = (
            entry.kind is EntryKind.PERSON_ANSWER and entry.person_name == question.person_name
        )
        if is_topical or is_personal:
            yield ScoredEntry(TEXT_ONLY_WEIGHT * overlap, entry)
