"""Describes the turn and the client's state, which are the same for every candidate."""

import math

import numpy as np

from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.simulation.case_entries import EntryKind
from sitwith.simulation.client_state import RiskState, RuptureState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.ranking.terms import extract_terms, find_focus_sentence
from sitwith.turn_analysis.enums import EmotionMatch, EndingElement, QuestionForm
from sitwith.turn_analysis.intents.question_form import is_yes_no_question, split_options
from sitwith.turn_analysis.intents.taxonomy import IntentGroup, list_intents
from sitwith.turn_analysis.linear_model import FloatArray

LONG_SESSION_TURN_COUNT = 16


def describe_turn(context: PlanningContext) -> FloatArray:
    return np.array(
        [*_describe_skills(context), *_describe_focus(context), *_describe_state(context)],
        dtype=np.float32,
    )


def _describe_skills(context: PlanningContext) -> list[float]:
    analysis = context.analysis
    tags = {analysis.skill_tag, *analysis.secondary_tags}
    return [
        *(analysis.skill_tag is tag for tag in SkillTag),
        *(tag in tags for tag in SkillTag),
        *(code in analysis.skill_error_codes for code in SkillErrorCode),
        *(analysis.question_form is form for form in QuestionForm),
        *(analysis.emotion_match is match for match in EmotionMatch),
        *(element in analysis.ending_elements for element in EndingElement),
        analysis.confidence,
        analysis.relevance,
        analysis.accuracy,
        analysis.directiveness,
        analysis.reflection_probability,
        analysis.is_stock_phrase,
        analysis.is_tentative,
        math.log1p(min(analysis.word_count, 80)) / 3,
        min(len(analysis.sentences), 4) / 4,
    ]


def _describe_focus(context: PlanningContext) -> list[float]:
    focus = context.focus_sentence
    matches = focus.matches if focus else ()
    confidences = {intent.id: confidence for intent, confidence in matches}
    group_confidences = {intent.group: confidence for intent, confidence in reversed(matches)}
    question = focus.text if focus and focus.is_question else None
    focus_subject = extract_terms(find_focus_sentence(context.text)).subject
    client_subject = extract_terms(context.state.previous_client_text or "").subject
    return [
        *(group_confidences.get(group, 0) for group in IntentGroup),
        *(
            confidences.get(item.id, 0)
            for item in list_intents(IntentGroup.FORM, IntentGroup.PROBE)
        ),
        question is not None,
        question is not None and is_yes_no_question(question),
        question is not None and split_options(question) is not None,
        context.person_name is not None,
        math.log1p(len(focus_subject)) / 2,
        len(focus_subject & client_subject) / max(len(focus_subject), 1),
        math.log1p(len(extract_terms(context.text).subject & client_subject)) / 2,
    ]


def _describe_state(context: PlanningContext) -> list[float]:
    state, entry = context.state, context.current_entry
    return [
        *(entry is not None and entry.kind is kind for kind in EntryKind),
        *(entry is not None and entry.level is level for level in DisclosureLevel),
        *(state.rupture_state is value for value in RuptureState),
        *(state.risk_state is value for value in RiskState),
        state.trust_level,
        state.is_guarded,
        state.is_ending,
        context.previous_state.is_ending,
        context.has_story_begun,
        context.current_elaboration is not None,
        state.client_turn_count == 0,
        min(state.client_turn_count / LONG_SESSION_TURN_COUNT, 1),
    ]
