"""Replies to a question that no utterance answers. They follow its form and assert no new fact."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillErrorCode
from sitwith.simulation.case_index import get_stem_set
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.continuation import select_continuation, select_elaboration
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.question_echo import echo_question
from sitwith.simulation.planning.reflection_replies import draft_reflection_reply
from sitwith.simulation.planning.sentence_intents import Question
from sitwith.turn_analysis.emotions import find_emotions, get_emotion_family
from sitwith.turn_analysis.enums import QuestionForm
from sitwith.turn_analysis.intents.question_form import is_yes_no_question, split_options
from sitwith.turn_analysis.intents.taxonomy import IntentGroup

PROPOSAL_INTENTS = ("proposal", "experiment", "record_keeping", "next_session", "grounding")
OPTION_MARGIN = 0.2
OPTION_NAMES = ("the first one", "the second one")


def draft_reply_by_form(context: PlanningContext, question: Question) -> ReplyDraft:
    if question.intent_id in ("elaboration", "clarification", "presenting_issue"):
        return ReplyDraft(disclosure=select_elaboration(context) or select_continuation(context))
    has_proposal_form = context.analysis.question_form is QuestionForm.PROPOSAL
    if question.intent_id in PROPOSAL_INTENTS or (
        has_proposal_form and is_yes_no_question(question.text)
    ):
        is_guarded = context.state.is_guarded and context.has_story_begun
        return ReplyDraft(ReactionKind.HESITATION if is_guarded else ReactionKind.CONSENT)
    if question.intent_id and question.matches[0].intent.group is IntentGroup.FACT:
        return ReplyDraft(ReactionKind.REPEATED_QUESTION)
    if options := split_options(question.text):
        return _draft_choice(context, options)
    if question.intent_id in ("check", "reflection") or is_yes_no_question(question.text):
        return _draft_yes_or_no(context, question)
    return _draft_uncertain_reply(context, question)


def _draft_uncertain_reply(context: PlanningContext, question: Question) -> ReplyDraft:
    disclosure = select_elaboration(context) or select_continuation(context)
    if not context.has_story_begun:
        return ReplyDraft(disclosure=disclosure)
    echo = echo_question(question.text)
    if echo is None and _is_about_unknown_subject(context, question):
        label = context.case.themes[question.theme_id].label
        return ReplyDraft(ReactionKind.ASK_BACK, placeholders={"subject": label})
    return ReplyDraft(ReactionKind.UNSURE, echo=echo, disclosure=disclosure)


def _draft_yes_or_no(context: PlanningContext, question: Question) -> ReplyDraft:
    if context.has_error(SkillErrorCode.LEADING_QUESTION):
        return ReplyDraft(ReactionKind.LEADING_QUESTION, disclosure=select_elaboration(context))
    is_about_experience = question.intent_id in ("check", "hypothesis", "reflection")
    if not is_about_experience and _is_about_unknown_subject(context, question):
        return ReplyDraft(ReactionKind.DENIAL)
    if question.intent_id == "detail":
        return ReplyDraft(ReactionKind.UNSURE, disclosure=select_elaboration(context))
    return draft_reflection_reply(context)


def _is_about_unknown_subject(context: PlanningContext, question: Question) -> bool:
    """Return whether the case holds at most a third of the question's specific words."""
    stems = get_stem_set(question.text)
    known_count = sum(map(context.index.has_stem, stems))
    return bool(stems) and known_count * 3 <= len(stems) and not find_emotions(question.text)


def _draft_choice(context: PlanningContext, options: tuple[str, str]) -> ReplyDraft:
    scores = [_score_option(context, option) for option in options]
    disclosure = select_elaboration(context) or select_continuation(context)
    if abs(scores[0] - scores[1]) < OPTION_MARGIN:
        return ReplyDraft(ReactionKind.BOTH_OPTIONS, disclosure=disclosure)
    placeholders = {"option": OPTION_NAMES[scores.index(max(scores))]}
    return ReplyDraft(ReactionKind.OPTION_CHOSEN, disclosure=disclosure, placeholders=placeholders)


def _score_option(context: PlanningContext, option: str) -> float:
    """Return how well `option` agrees with the current theme, in its words and its feelings."""
    theme = context.case.themes[context.state.theme_id]
    theme_families = set(map(get_emotion_family, theme.emotions))
    shares_feeling = any(emotion.family in theme_families for emotion in find_emotions(option))
    overlap = max(context.index.measure_overlap(option, item.text) for item in theme.disclosures)
    return overlap + shares_feeling
