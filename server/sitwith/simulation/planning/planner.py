"""Plans the client's reply. The first rule that applies to the turn drafts it."""

from sitwith.clients.case_schema import Case
from sitwith.core.enums import SkillTag
from sitwith.simulation.client_state import ClientState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.core_belief import add_earned_core_belief
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.ending_replies import draft_ending_reply
from sitwith.simulation.planning.misstep_replies import (
    draft_fault_reply,
    draft_misstep_reply,
    draft_non_counselling_reply,
)
from sitwith.simulation.planning.question_replies import draft_question_reply
from sitwith.simulation.planning.reply_ranking import Ranking
from sitwith.simulation.planning.risk_replies import draft_risk_reply
from sitwith.simulation.planning.rupture_replies import draft_rupture_reply
from sitwith.simulation.planning.scene_replies import (
    add_scene_event,
    draft_scene_reply,
    get_scene_opener,
)
from sitwith.simulation.planning.statement_replies import draft_statement_reply
from sitwith.simulation.planning.wording import build_plan
from sitwith.simulation.ranking.ranker import rank_replies
from sitwith.simulation.reply_plan import ReplyPlan
from sitwith.turn_analysis.schemas import TurnAnalysis

REPLY_RULES = (
    draft_non_counselling_reply,
    draft_fault_reply,
    draft_risk_reply,
    draft_scene_reply,
    draft_ending_reply,
    draft_rupture_reply,
    draft_misstep_reply,
    draft_question_reply,
)


def plan_reply(context: PlanningContext) -> ReplyPlan:
    ranking = Ranking(context, rank_replies(context))
    drafts = (draft_reply(context, ranking) for draft_reply in REPLY_RULES)
    draft = next(filter(None, drafts), None) or draft_statement_reply(context, ranking)
    draft = add_earned_core_belief(context, add_scene_event(context, draft))
    return build_plan(context, draft, ranking.best_entry)


def plan_scene_opener(case: Case, state: ClientState) -> ReplyPlan | None:
    """Plan the client's first words, or return None if the user speaks first."""
    opener = get_scene_opener(case, state.focus_skill)
    if opener is None:
        return None
    context = PlanningContext(case, state, state, TurnAnalysis(skill_tag=SkillTag.OTHER))
    return build_plan(context, ReplyDraft(disclosure=context.get_entry(opener)))
