"""The entry points of the simulation. Each is pure: the same arguments give the same step."""

from collections.abc import Iterable

from pydantic import BaseModel, ConfigDict

from sitwith.clients.case_schema import Case
from sitwith.core.enums import Approach, FocusSkill
from sitwith.simulation.client_state import ClientState, ScenePhase
from sitwith.simulation.error_corroboration import drop_contradicted_errors
from sitwith.simulation.planning.planner import plan_reply, plan_scene_opener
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
    analysis = analyze_turn(text, state.previous_client_text, build_turn_context(case, state))
    return _simulate_reply(case, state, analysis, silence_ms=0)


def simulate_silence(case: Case, state: ClientState, duration_ms: int) -> SimulationStep:
    analysis = analyze_silence(build_turn_context(case, state))
    return _simulate_reply(case, state, analysis, duration_ms)


def warm_up_simulation(cases: Iterable[Case]) -> None:
    """Load the models and index `cases`, so that no user's first turn has to."""
    for case in cases:
        state = start_simulation(case, Approach.INTEGRATIVE, focus_skill=None, seed=0).state
        simulate_turn(case, state, "Where would you like to start?")


def _simulate_reply(
    case: Case, previous_state: ClientState, analysis: TurnAnalysis, silence_ms: int
) -> SimulationStep:
    analysis = drop_contradicted_errors(analysis, previous_state.previous_client_text or "")
    state = update_client_state(case, previous_state, analysis, silence_ms)
    plan = plan_reply(case, previous_state, state, analysis)
    return SimulationStep(analysis=analysis, state=record_reply(case, state, plan), plan=plan)
