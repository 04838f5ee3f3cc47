"""Replies to a turn that brings the session towards its end."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillTag
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import ENDING_REACTIONS, Ranking
from sitwith.turn_analysis.enums import EndingElement


def draft_ending_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    analysis = context.analysis
    if analysis.skill_tag is not SkillTag.ENDING or context.questions or ranking.confident_entry:
        return None
    if ranking.best.entry is None and ranking.best.reaction_kind in ENDING_REACTIONS:
        return ReplyDraft(ranking.best.reaction_kind)
    is_goodbye = EndingElement.GOODBYE in analysis.ending_elements
    if is_goodbye or context.previous_state.is_ending:
        return ReplyDraft(ReactionKind.GOODBYE)
    return ReplyDraft(ReactionKind.TIME_SIGNAL)
