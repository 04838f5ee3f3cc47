"""Replies to a turn that brings the session towards its end."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillTag
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.sentence_intents import find_questions, find_remarks
from sitwith.turn_analysis.enums import EndingElement


def draft_ending_reply(context: PlanningContext) -> ReplyDraft | None:
    if not context.analysis.has_tag(SkillTag.ENDING):
        return None
    if any(question.intent_id not in (None, "proposal") for question in find_questions(context)):
        return None
    elements = context.analysis.ending_elements
    if EndingElement.GOODBYE in elements:
        return ReplyDraft(ReactionKind.GOODBYE)
    mentions_next_session = any(intent.id == "next_session" for intent in find_remarks(context))
    answer = context.find_answer("next_session") if mentions_next_session else None
    if context.previous_state.is_ending:
        return ReplyDraft(answer=answer) if answer else ReplyDraft(ReactionKind.GOODBYE)
    return ReplyDraft(ReactionKind.TIME_SIGNAL, answer=answer)
