"""Gives turn analysis the plain data that it needs from a case and a state."""

from sitwith.clients.case_schema import Case
from sitwith.simulation.case_index import build_case_index
from sitwith.simulation.client_state import ClientState, RiskState
from sitwith.turn_analysis.schemas import TurnContext


def build_turn_context(case: Case, state: ClientState) -> TurnContext:
    last_content_id = state.recent_content_ids[-1] if state.recent_content_ids else None
    disclosure = build_case_index(case).get_disclosure(last_content_id)
    return TurnContext(
        client_name=case.profile.name,
        theme_cues={theme_id: theme.cues for theme_id, theme in case.themes.items()},
        current_theme_id=state.theme_id,
        client_emotions=disclosure.emotions if disclosure else (),
        theme_emotions=case.themes[state.theme_id].emotions,
        key_phrase=disclosure.key_phrase if disclosure else None,
        example_reflections=(disclosure.reflection,) if disclosure else (),
        recent_client_texts=state.recent_client_texts,
        recent_user_texts=state.recent_user_texts,
        is_risk_cue_open=state.risk_state is RiskState.CUE_OPEN,
        is_risk_disclosed=state.risk_state is RiskState.DISCLOSED,
        is_rupture_active=state.is_ruptured,
    )
