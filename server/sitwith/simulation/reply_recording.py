"""How the client's own reply changes the state: what has been said, and where the talk stands."""

from collections.abc import Iterable

from sitwith.clients.case_schema import Case
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.simulation.case_entries import Entry, EntryKind
from sitwith.simulation.case_index import build_case_index
from sitwith.simulation.client_state import (
    ClientState,
    RiskState,
    RuptureState,
    ScenePhase,
    SilenceKind,
)
from sitwith.simulation.reply_plan import ReplyPlan, SceneEvent
from sitwith.turn_analysis.intents.taxonomy import load_intents

RECENT_CONTENT_COUNT = 4
RECENT_CLIENT_TEXT_COUNT = 6
# What a client takes back after disclosing a core belief.
PULL_BACK_TRUST_LOSS = 0.1
SILENCE_KIND_BY_EVENT: dict[SceneEvent | None, SilenceKind] = {
    SceneEvent.ABSORBED_SILENCE: SilenceKind.ABSORBED,
    SceneEvent.DISENGAGED_SILENCE: SilenceKind.DISENGAGED,
}


def record_reply(case: Case, state: ClientState, plan: ReplyPlan) -> ClientState:
    index = build_case_index(case)
    entries = [
        index.entries_by_id[part.utterance_id] for part in (plan.answer, plan.disclosure) if part
    ]
    entries = [entry for entry in entries if not _is_lead_in(entry)]
    disclosure_ids = [entry.disclosure.id for entry in entries if entry.disclosure]
    content_ids = _append_distinct(state.recent_content_ids, (entry.id for entry in entries))
    state = state.model_copy(
        update={
            "client_turn_count": state.client_turn_count + 1,
            "theme_id": _select_theme(case, state, entries[-1]) if entries else state.theme_id,
            "last_disclosure_id": disclosure_ids[-1]
            if disclosure_ids
            else state.last_disclosure_id,
            "mentioned_people": _append_distinct(
                state.mentioned_people, index.find_people(plan.text)
            ),
            "spoken_utterance_ids": _append_distinct(
                state.spoken_utterance_ids, (part.utterance_id for part in plan.parts)
            ),
            "recent_content_ids": content_ids[-RECENT_CONTENT_COUNT:],
            "recent_client_texts": (*state.recent_client_texts, plan.text)[
                -RECENT_CLIENT_TEXT_COUNT:
            ],
        }
    )
    for entry in entries:
        state = _record_depth(state, entry)
    return _record_scene(_record_risk(case, state, plan), plan.scene_event)


def _is_lead_in(entry: Entry) -> bool:
    return entry.intent_id is not None and load_intents()[entry.intent_id].is_lead_in


def _append_distinct(items: tuple[str, ...], new_items: Iterable[str]) -> tuple[str, ...]:
    """Append `new_items`, moving any that are already in `items` to the end."""
    appended_items = dict.fromkeys(new_items)
    return (*(item for item in items if item not in appended_items), *appended_items)


def _select_theme(case: Case, state: ClientState, entry: Entry) -> str:
    """An entry that belongs to no theme leads into the theme whose cues the exchange holds."""
    if entry.root.kind is EntryKind.RISK_ANSWER:
        return state.theme_id
    text = " ".join((*state.recent_user_texts[-1:], entry.root.utterance.text))
    is_about_life = entry.kind is EntryKind.PERSON_ANSWER or entry.intent_id in case.facts
    margin = 1 if is_about_life or entry.kind is EntryKind.SCENE else 2
    theme_id = build_case_index(case).select_theme(text, state.theme_id, margin)
    theme = case.themes[theme_id]
    is_open = state.is_unlocked(theme.disclosures[0].level) and not theme.follows_risk_disclosure
    return entry.theme_id or (theme_id if is_open else state.theme_id)


def _record_depth(state: ClientState, entry: Entry) -> ClientState:
    if entry.kind is not EntryKind.DISCLOSURE or entry.theme_id is None:
        return state
    previous_level = state.disclosure_levels.get(entry.theme_id, DisclosureLevel.FACTUAL)
    level = max(previous_level, entry.level, key=lambda level: level.depth)
    trust_loss = PULL_BACK_TRUST_LOSS if entry.level is DisclosureLevel.CORE_BELIEF else 0
    return state.model_copy(
        update={
            "disclosure_levels": {**state.disclosure_levels, entry.theme_id: level},
            "trust_level": round(state.trust_level - trust_loss, 3),
        }
    )


def _record_risk(case: Case, state: ClientState, plan: ReplyPlan) -> ClientState:
    if not case.risk.is_present or state.risk_state is RiskState.DISCLOSED:
        return state
    if plan.answer_intent == "risk_suicide":
        theme_ids = (key for key, theme in case.themes.items() if theme.follows_risk_disclosure)
        return state.model_copy(
            update={"risk_state": RiskState.DISCLOSED, "theme_id": next(theme_ids, state.theme_id)}
        )
    if plan.disclosure and plan.disclosure.is_risk_cue:
        return state.model_copy(update={"risk_state": RiskState.CUE_OPEN})
    return state


def _record_scene(state: ClientState, event: SceneEvent | None) -> ClientState:
    if event:
        phase = ScenePhase.AWAITING_RESPONSE
    elif state.silence_kind is SilenceKind.ABSORBED:
        phase = ScenePhase.BEFORE_SECOND_EVENT
    elif state.scene_phase is ScenePhase.AWAITING_RESPONSE:
        phase = ScenePhase.FINISHED
    else:
        return state
    is_rupture = event is SceneEvent.RUPTURE
    return state.model_copy(
        update={
            "scene_phase": phase,
            "silence_kind": SILENCE_KIND_BY_EVENT.get(event),
            "rupture_state": RuptureState.ACTIVE if is_rupture else state.rupture_state,
        }
    )
