"""Replies to a turn that brings the session towards its end."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillTag
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.sentence_intents import find_questions, find_remarks
from sitwith.turn_analysis.enums import EndingElement
from sitwith.turn_analysis.normalization import tokenize_text

PARTING_WORDS = frozenset({"thank", "thanks", "goodbye", "bye"})


def draft_ending_reply(context: PlanningContext) -> ReplyDraft | None:
    was_ending = context.previous_state.is_ending
    words = tokenize_text(context.text)
    is_parting = was_ending and not PARTING_WORDS.isdisjoint(words)
    if not (context.analysis.has_tag(SkillTag.ENDING) or is_parting):
        return None
    if any(question.intent_id != "proposal" for question in find_questions(context)):
        return None
    if is_parting or EndingElement.GOODBYE in context.analysis.ending_elements:
        return ReplyDraft(ReactionKind.GOODBYE)
    mentions_next_session = any(intent.id == "next_session" for intent in find_remarks(context))
    answer = context.find_answer("next_session") if mentions_next_session else None
    if was_ending:
        is_asked = answer is not None and bool(context.analysis.question_text or "if" in words)
        return ReplyDraft(answer=answer) if is_asked else ReplyDraft(ReactionKind.GOODBYE)
    return ReplyDraft(ReactionKind.TIME_SIGNAL, answer=answer)
