"""The entry points of the simulation. Each is pure: the same arguments give the same step."""

from collections.abc import Collection, Iterable

from pydantic import BaseModel, ConfigDict

from sitwith.clients.case_schema import Case
from sitwith.core.enums import Approach, FocusSkill
from sitwith.core.memory import pause_garbage_collection
from sitwith.simulation.client_state import ClientState, ScenePhase
from sitwith.simulation.error_corroboration import drop_contradicted_errors
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.planner import plan_reply, plan_scene_opener
from sitwith.simulation.ranking.ranker import build_ranking_index
from sitwith.simulation.reply_plan import ReplyPlan
from sitwith.simulation.reply_recording import record_reply
from sitwith.simulation.state_update import update_client_state
from sitwith.simulation.turn_context import build_turn_context
from sitwith.turn_analysis.analyzer import analyze_silence, analyze_turn
from sitwith.turn_analysis.schemas import TurnAnalysis


class SimulationStep(BaseModel):
    model_config = ConfigDict(frozen=True)

    # None at the start of a session.
    analysis: TurnAnalysis | None
    # The state after the reply.
    state: ClientState
    # None at the start of a session in which the user speaks first.
    plan: ReplyPlan | None


def start_simulation(
    case: Case, approach: Approach, focus_skill: FocusSkill | None, seed: int
) -> SimulationStep:
    state = ClientState(
        seed=seed,
        approach=approach,
        focus_skill=focus_skill,
        trust_level=case.profile.temperament.initial_trust,
        theme_id=next(iter(case.themes)),
        scene_phase=ScenePhase.BEFORE_EVENT if focus_skill else ScenePhase.FINISHED,
    )
    plan = plan_scene_opener(case, state)
    return SimulationStep(
        analysis=None, state=record_reply(case, state, plan) if plan else state, plan=plan
    )


def simulate_turn(case: Case, state: ClientState, text: str) -> SimulationStep:
    return _simulate_reply(receive_turn(case, state, text))


def simulate_silence(case: Case, state: ClientState, duration_ms: int) -> SimulationStep:
    return _simulate_reply(receive_silence(case, state, duration_ms))


def receive_turn(case: Case, state: ClientState, text: str) -> PlanningContext:
    """Analyse a turn and apply its effect on the client, without planning a reply."""
    analysis = analyze_turn(text, state.previous_client_text, build_turn_context(case, state))
    analysis = drop_contradicted_errors(analysis, state.previous_client_text or "")
    return PlanningContext(case, state, update_client_state(case, state, analysis), analysis)


def receive_silence(case: Case, state: ClientState, duration_ms: int) -> PlanningContext:
    analysis = analyze_silence(build_turn_context(case, state))
    next_state = update_client_state(case, state, analysis, duration_ms)
    return PlanningContext(case, state, next_state, analysis)


@pause_garbage_collection()
def warm_up_analysis(cases: Iterable[Case]) -> None:
    """Load the models and indexes that reading a turn needs, but not those that replying does."""
    for case in cases:
        state = start_simulation(case, Approach.INTEGRATIVE, focus_skill=None, seed=0).state
        receive_turn(case, state, "Where would you like to start?")


@pause_garbage_collection()
def warm_up_simulation(cases: Collection[Case]) -> None:
    """Load the models and index `cases`, so that no user's first turn has to."""
    warm_up_analysis(cases)
    for case in cases:
        build_ranking_index(case)


def _simulate_reply(context: PlanningContext) -> SimulationStep:
    plan = plan_reply(context)
    state = record_reply(context.case, context.state, plan)
    return SimulationStep(analysis=context.analysis, state=state, plan=plan)
