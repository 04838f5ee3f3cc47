"""Plays labelled sessions with the labeller's replies in place of the planner's."""

from collections.abc import Iterator
from typing import NamedTuple

from sitwith.clients.case_schema import Case
from sitwith.clients.labelled_sessions import LabelledTurn, load_labelled_sessions
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.simulation.case_entries import EntryKind
from sitwith.simulation.client_state import ClientState
from sitwith.simulation.pipeline import receive_silence, receive_turn, start_simulation
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import draft_entry
from sitwith.simulation.planning.scene_replies import add_scene_event
from sitwith.simulation.planning.wording import build_plan
from sitwith.simulation.reply_recording import record_reply

SILENCE_MS = 8000


class ReplayedTurn(NamedTuple):
    session_index: int
    label: LabelledTurn
    context: PlanningContext


def replay_sessions(case: Case) -> Iterator[ReplayedTurn]:
    for session_index, session in enumerate(load_labelled_sessions(case)):
        state = start_simulation(case, session.approach, session.focus_skill, seed=0).state
        for label in session.turns:
            context = receive_text(case, state, label.text)
            yield ReplayedTurn(session_index, label, context)
            state = speak_labelled_reply(context, label)


def receive_text(case: Case, state: ClientState, text: str) -> PlanningContext:
    """An empty `text` is a silence."""
    return receive_turn(case, state, text) if text else receive_silence(case, state, SILENCE_MS)


def speak_labelled_reply(context: PlanningContext, label: LabelledTurn) -> ClientState:
    """Return the state after the reply with which the labeller went on."""
    draft = add_scene_event(context, _build_draft(context, label))
    return record_reply(context.case, context.state, build_plan(context, draft))


def _build_draft(context: PlanningContext, label: LabelledTurn) -> ReplyDraft:
    entries = [context.index.entries_by_id[key] for key in label.spoken_ids]
    if not entries:
        # The wording of a lone reaction has no bearing on later turns.
        return ReplyDraft(ReactionKind.AGREEMENT)
    if len(entries) > 1 and entries[-1].kind is EntryKind.SCENE:
        return ReplyDraft(answer=entries[-2], disclosure=entries[-1])
    return draft_entry(context, entries[-1])
