"""Sustained accurate empathy reaches the first core belief, even if the story is unfinished."""

from dataclasses import replace

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import SkillTag
from sitwith.simulation.case_entries import EntryKind
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.state_update import (
    ACCURATE_REFLECTION,
    PARTLY_ACCURATE_REFLECTION,
    REFLECTING_TAGS,
)

# From the first count of client turns, the client waits for the right moment. From the second,
# any empathic turn will do, unless it may be part of assessing risk or planning for safety.
EARLIEST_TURN_COUNT = 8
OVERDUE_TURN_COUNT = 10


def add_earned_core_belief(context: PlanningContext, draft: ReplyDraft) -> ReplyDraft:
    """Follow the reply in `draft` with the current theme's core belief, if it is due."""
    belief = context.find_core_belief()
    entry = draft.answer or draft.disclosure
    if belief is None or entry is None or not (_is_earned(context) and _is_invited(context)):
        return draft
    is_plain_reply = not (draft.answer and draft.disclosure) and draft.scene_event is None
    if not is_plain_reply or entry is belief or entry.kind is EntryKind.SCENE:
        return draft
    is_requested = context.questions or entry.theme_id != belief.theme_id
    if entry.kind is EntryKind.DISCLOSURE and is_requested:
        return draft
    if entry.kind is EntryKind.DISCLOSURE:
        # The belief takes the place of the story's next step, whose confirmation then has no use.
        draft = ReplyDraft(draft.reaction_kind, placeholders=draft.placeholders)
    else:
        draft = replace(draft, answer=entry)
    return replace(draft, transition_kind=ReactionKind.CONFIDING, disclosure=belief)


def _is_earned(context: PlanningContext) -> bool:
    state = context.state
    return (
        state.client_turn_count >= EARLIEST_TURN_COUNT
        and not state.is_ending
        and DisclosureLevel.CORE_BELIEF not in state.disclosure_levels.values()
        and not context.analysis.risk_question_kind
    )


def _is_invited(context: PlanningContext) -> bool:
    analysis, entry = context.analysis, context.current_entry
    if analysis.skill_tag in (SkillTag.SILENCE, SkillTag.MINIMAL_ENCOURAGER):
        return True
    if analysis.skill_error_codes:
        return False
    state = context.state
    if state.client_turn_count >= OVERDUE_TURN_COUNT and state.risk_state is RiskState.NONE:
        if context.questions:
            return analysis.accuracy >= ACCURATE_REFLECTION and bool(analysis.emotions)
        return analysis.accuracy >= PARTLY_ACCURATE_REFLECTION
    return (
        analysis.skill_tag in REFLECTING_TAGS
        and analysis.accuracy >= ACCURATE_REFLECTION
        and not context.questions
        and bool(entry and entry.disclosure and entry.theme_id)
    )
