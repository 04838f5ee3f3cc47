"""Replies while the relationship is ruptured, and at each step of its repair."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Disclosure
from sitwith.simulation.case_entries import Entry
from sitwith.simulation.client_state import RuptureState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.continuation import select_continuation, select_elaboration
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.misstep_replies import draft_misstep_reply
from sitwith.simulation.planning.question_replies import draft_question_reply
from sitwith.turn_analysis.enums import RepairQuality


def draft_rupture_reply(context: PlanningContext) -> ReplyDraft | None:
    scene = context.case.scenes.rupture
    has_changed = context.state.rupture_state is not context.previous_state.rupture_state
    match context.state.rupture_state:
        case RuptureState.ACTIVE if has_changed:
            return ReplyDraft(ReactionKind.RUPTURE_START)
        case RuptureState.ACTIVE:
            return draft_misstep_reply(context) or _draft_unrepaired_reply(context)
        case RuptureState.ACKNOWLEDGED if has_changed:
            if entry := _find_scene_entry(context, scene.after_naming):
                return ReplyDraft(disclosure=entry)
            return ReplyDraft(ReactionKind.RUPTURE_ACKNOWLEDGED)
        case RuptureState.REPAIRED if has_changed:
            if entry := _find_scene_entry(context, scene.after_repair):
                return ReplyDraft(disclosure=entry)
            return ReplyDraft(
                ReactionKind.RUPTURE_REPAIRED, disclosure=select_continuation(context)
            )
        case _:
            return None


def _draft_unrepaired_reply(context: PlanningContext) -> ReplyDraft:
    if context.analysis.repair_quality is RepairQuality.BARE_APOLOGY:
        return ReplyDraft(ReactionKind.RUPTURE_BARE_APOLOGY)
    if question_reply := draft_question_reply(context):
        return ReplyDraft(ReactionKind.RUPTURE_ACTIVE, answer=question_reply.answer)
    is_scene_rupture = context.state.last_disclosure_id == context.case.scenes.rupture.event.id
    disclosure = select_elaboration(context) if is_scene_rupture else None
    return ReplyDraft(ReactionKind.RUPTURE_ACTIVE, disclosure=disclosure)


def _find_scene_entry(context: PlanningContext, disclosure: Disclosure) -> Entry | None:
    """Return the entry of `disclosure` if the rupture is the one that the scene began."""
    entry = context.get_entry(disclosure)
    is_scene_rupture = context.case.scenes.rupture.event.id in context.spoken_ids
    return entry if is_scene_rupture and context.is_pending(entry) else None
