"""Replies while the relationship is ruptured, and at each step of its repair."""

from dataclasses import replace

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Disclosure
from sitwith.simulation.case_entries import Entry
from sitwith.simulation.client_state import RuptureState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.misstep_replies import draft_misstep_reply
from sitwith.simulation.planning.reply_ranking import Ranking, draft_entry
from sitwith.turn_analysis.enums import RepairQuality

REPAIR_INTENTS = frozenset(
    {
        None,
        "check",
        "proposal",
        "hypothesis",
        "reflection",
        "feeling",
        "aftermath",
        "between_us",
        "present_awareness",
        "notice_quiet",
    }
)


def draft_rupture_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    scene = context.case.scenes.rupture
    has_changed = context.state.rupture_state is not context.previous_state.rupture_state
    match context.state.rupture_state:
        case RuptureState.ACTIVE if has_changed:
            return ReplyDraft(ReactionKind.RUPTURE_START)
        case RuptureState.ACTIVE:
            return draft_misstep_reply(context, ranking) or _draft_unrepaired_reply(
                context, ranking
            )
        case RuptureState.ACKNOWLEDGED if has_changed:
            if entry := _find_scene_entry(context, scene.after_naming):
                return ReplyDraft(disclosure=entry)
            return _add_answer(context, ranking, ReactionKind.RUPTURE_ACKNOWLEDGED)
        case RuptureState.REPAIRED if has_changed:
            if entry := _find_scene_entry(context, scene.after_repair):
                return ReplyDraft(disclosure=entry)
            return _add_answer(context, ranking, ReactionKind.RUPTURE_REPAIRED)
        case _:
            return None


def _add_answer(
    context: PlanningContext, ranking: Ranking, reaction_kind: ReactionKind
) -> ReplyDraft:
    """Answer the turn's question too, unless it only asks about the rupture."""
    moves_on = any(item.intent_id not in REPAIR_INTENTS for item in context.questions)
    draft = draft_entry(context, ranking.best_entry if moves_on else None)
    return replace(draft, reaction_kind=reaction_kind)


def _draft_unrepaired_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft:
    if context.analysis.repair_quality is RepairQuality.BARE_APOLOGY:
        return ReplyDraft(ReactionKind.RUPTURE_BARE_APOLOGY)
    entry = ranking.best_entry
    if entry and entry.disclosure is context.case.scenes.rupture.event:
        return draft_entry(context, entry)
    # A hurt client answers curtly, and volunteers nothing.
    return ReplyDraft(ReactionKind.RUPTURE_ACTIVE, answer=draft_entry(context, entry).answer)


def _find_scene_entry(context: PlanningContext, disclosure: Disclosure) -> Entry | None:
    """Return the entry of `disclosure` if the rupture is the one that the scene began."""
    entry = context.get_entry(disclosure)
    is_scene_rupture = context.case.scenes.rupture.event.id in context.spoken_ids
    return entry if is_scene_rupture and context.is_pending(entry) else None
