"""The turn loop of one session: analyse, plan, word and store."""

from collections.abc import Awaitable, Callable, Sequence
from itertools import pairwise
from uuid import UUID

from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Expression, Speaker
from sitwith.core.transcript import TranscriptTurn
from sitwith.live.errors import TurnLimitError
from sitwith.live.protocol import (
    ClientTurnEvent,
    ServerEvent,
    SupportNoticeEvent,
    UserSilenceEvent,
    UserTurnEvent,
)
from sitwith.live.starting import simulate_opening
from sitwith.sessions.models import PracticeSession, Turn
from sitwith.simulation.client_state import ClientState
from sitwith.simulation.pipeline import SimulationStep, simulate_silence, simulate_turn
from sitwith.simulation.reply_generator import ReplyGenerator

MAX_USER_TURNS = 300


class Conversation:
    def __init__(
        self,
        practice_session: PracticeSession,
        stored_turns: Sequence[Turn],
        reply_generator: ReplyGenerator,
        save_turns: Callable[[Sequence[Turn]], Awaitable[None]],
    ) -> None:
        self._practice_session = practice_session
        self._case = load_cases()[practice_session.client_id]
        self._reply_generator = reply_generator
        self._save_turns = save_turns
        self._transcript: list[TranscriptTurn] = []
        self._answers_by_turn_id: dict[UUID, list[ServerEvent]] = {}
        self._append_turns(stored_turns)
        self._client_state = ClientState.model_validate(
            stored_turns[-1].client_state if stored_turns else practice_session.initial_client_state
        )

    async def speak_opening(self) -> list[ServerEvent]:
        """Return the client's first turn, if the client speaks first and has not yet spoken."""
        if self._transcript:
            return []
        step = simulate_opening(self._practice_session.id, self._practice_session)
        if step.plan is None:
            return []
        client_turn = await self._store_reply(step, user_turn=None)
        return [build_client_turn_event(client_turn, reply_to_turn_id=None)]

    async def answer_turn(self, event: UserTurnEvent | UserSilenceEvent) -> list[ServerEvent]:
        if stored_answer := self._answers_by_turn_id.get(event.turn_id):
            return stored_answer
        if len(self._answers_by_turn_id) >= MAX_USER_TURNS:
            raise TurnLimitError(f"the session has reached max_user_turns={MAX_USER_TURNS}")

        user_turn = self._build_turn(len(self._transcript), Speaker.USER, text="")
        user_turn.id = event.turn_id
        # Simulation runs on the event loop. In a thread it would lose the GIL at each NumPy call,
        # and turns would queue under load.
        if isinstance(event, UserTurnEvent):
            user_turn.text = event.text
            step = simulate_turn(self._case, self._client_state, event.text)
        else:
            user_turn.silence_ms = event.duration_ms
            step = simulate_silence(self._case, self._client_state, event.duration_ms)
        user_turn.analysis = step.analysis.model_dump(mode="json") if step.analysis else None

        await self._store_reply(step, user_turn)
        return self._answers_by_turn_id[event.turn_id]

    async def _store_reply(self, step: SimulationStep, user_turn: Turn | None) -> Turn:
        """Word the step's plan, and commit it together with the turn that it answers."""
        new_turns = [user_turn] if user_turn else []
        transcript = [*self._transcript, *map(build_transcript_turn, new_turns)]
        reply = await self._reply_generator.generate_reply(self._case, step, transcript)

        client_turn = self._build_turn(len(transcript), Speaker.CLIENT, reply.text)
        client_turn.nonverbal_cue = reply.nonverbal_cue
        client_turn.emotion = reply.emotion
        client_turn.pause_ms = reply.pause_ms
        client_turn.reply_plan = step.plan.model_dump(mode="json") if step.plan else None
        client_turn.client_state = step.state.model_dump(mode="json")
        new_turns.append(client_turn)

        await self._save_turns(new_turns)
        self._append_turns(new_turns)
        self._client_state = step.state
        return client_turn

    def _build_turn(self, index: int, speaker: Speaker, text: str) -> Turn:
        return Turn(
            session_id=self._practice_session.id,
            index=index,
            speaker=speaker,
            text=text,
            started_at_ms=self._practice_session.elapsed_ms,
        )

    def _append_turns(self, turns: Sequence[Turn]) -> None:
        self._transcript.extend(map(build_transcript_turn, turns))
        for turn, next_turn in pairwise(turns):
            if turn.speaker is Speaker.USER:
                self._answers_by_turn_id[turn.id] = build_answer_events(turn, next_turn)


def build_transcript_turn(turn: Turn) -> TranscriptTurn:
    return TranscriptTurn(turn.speaker, turn.text)


def build_answer_events(user_turn: Turn, client_turn: Turn) -> list[ServerEvent]:
    reply_event = build_client_turn_event(client_turn, user_turn.id)
    if user_turn.analysis and user_turn.analysis["is_user_at_risk"]:
        return [SupportNoticeEvent(), reply_event]
    return [reply_event]


def build_client_turn_event(turn: Turn, reply_to_turn_id: UUID | None) -> ClientTurnEvent:
    return ClientTurnEvent(
        turn_id=turn.id,
        index=turn.index,
        reply_to_turn_id=reply_to_turn_id,
        text=turn.text,
        nonverbal_cue=turn.nonverbal_cue,
        emotion=turn.emotion or Expression.NEUTRAL,
        pause_ms=turn.pause_ms,
    )
