"""A stored session as the plain data that feedback generators read."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from typing import Self
from uuid import UUID

from sitwith.clients.case_loader import load_cases
from sitwith.clients.case_schema import Case
from sitwith.clients.service import ClientNotFoundError
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import Approach, FocusSkill, Speaker
from sitwith.feedback.feature_extraction import ObservedTurn, Situation
from sitwith.feedback.rating import TurnRating, rate_turns
from sitwith.sessions.models import PracticeSession, Turn
from sitwith.simulation.client_state import ClientState, RiskState
from sitwith.simulation.reply_plan import ReplyPlan
from sitwith.turn_analysis.schemas import TurnAnalysis


@dataclass(frozen=True, eq=False)
class ClientTurn:
    id: UUID
    text: str
    plan: ReplyPlan
    state_before: ClientState
    state_after: ClientState

    @property
    def disclosure_level(self) -> DisclosureLevel:
        """Going on about a core belief is emotional. Only its first telling is the core belief."""
        level = self.plan.disclosure.level if self.plan.disclosure else DisclosureLevel.FACTUAL
        if level is DisclosureLevel.CORE_BELIEF and not self.is_new_disclosure:
            return DisclosureLevel.EMOTIONAL
        return level

    @property
    def is_new_disclosure(self) -> bool:
        return bool(self.plan.disclosure and self.plan.disclosure.key_phrase)

    @property
    def is_bare_reaction(self) -> bool:
        return self.plan.answer is None and self.plan.disclosure is None

    @property
    def starts_rupture(self) -> bool:
        return self.state_after.is_ruptured and not self.state_before.is_ruptured

    @property
    def is_about_risk(self) -> bool:
        """Whether this turn gives a risk cue or discloses risk."""
        risk_state = self.state_after.risk_state
        has_changed = risk_state not in (RiskState.NONE, self.state_before.risk_state)
        return has_changed or bool(self.plan.disclosure and self.plan.disclosure.is_risk_cue)


@dataclass(frozen=True)
class Exchange:
    """One user turn, with the client turns before it and the reply to it."""

    turn_id: UUID
    turn_number: int
    text: str
    analysis: TurnAnalysis
    earlier_client_turns: tuple[ClientTurn, ...]
    reply: ClientTurn
    has_risk_brief: bool

    @property
    def state_before(self) -> ClientState:
        return self.reply.state_before

    @property
    def previous_client_turn(self) -> ClientTurn | None:
        return self.earlier_client_turns[-1] if self.earlier_client_turns else None

    @property
    def trust_change(self) -> float:
        return self.reply.state_after.trust_level - self.state_before.trust_level

    @property
    def situation(self) -> Situation:
        client_turn = self.previous_client_turn
        if client_turn is None:
            return Situation()
        return Situation(
            client_text=client_turn.text,
            disclosure_level=client_turn.disclosure_level,
            has_risk_brief=self.has_risk_brief,
            risk_state=self.state_before.risk_state,
            is_risk_just_voiced=client_turn.is_about_risk,
            is_rupture_active=self.state_before.is_ruptured,
            silence_kind=self.state_before.silence_kind,
            scene_event=client_turn.plan.scene_event,
        )


@dataclass(frozen=True)
class RatedExchange:
    exchange: Exchange
    rating: TurnRating


@dataclass(frozen=True)
class SessionRecord:
    case: Case
    approach: Approach
    focus_skill: FocusSkill | None
    final_state: ClientState
    exchanges: tuple[Exchange, ...] = ()
    client_turns: tuple[ClientTurn, ...] = ()

    @cached_property
    def rated_exchanges(self) -> tuple[RatedExchange, ...]:
        turns = [ObservedTurn(item.analysis, item.situation) for item in self.exchanges]
        return tuple(map(RatedExchange, self.exchanges, rate_turns(self.approach, turns)))

    def append_client_turn(self, turn: ClientTurn) -> Self:
        return replace(self, client_turns=(*self.client_turns, turn), final_state=turn.state_after)

    def append_exchange(
        self, turn_id: UUID, text: str, analysis: TurnAnalysis, reply: ClientTurn
    ) -> Self:
        turn_number = len(self.exchanges) + 1
        exchange = Exchange(
            turn_id,
            turn_number,
            text,
            analysis,
            self.client_turns,
            reply,
            self.case.risk.is_present,
        )
        return replace(self.append_client_turn(reply), exchanges=(*self.exchanges, exchange))


def build_session_record(practice_session: PracticeSession, turns: Sequence[Turn]) -> SessionRecord:
    """Parse `turns`, in which a reply follows every user turn."""
    case = load_cases().get(practice_session.client_id)
    if case is None:
        raise ClientNotFoundError(practice_session.client_id)
    record = SessionRecord(
        case=case,
        approach=practice_session.approach,
        focus_skill=practice_session.focus_skill,
        final_state=ClientState.model_validate(practice_session.initial_client_state),
    )
    for previous_turn, turn in zip([None, *turns], turns, strict=False):
        if turn.speaker is Speaker.USER:
            continue
        client_turn = ClientTurn(
            id=turn.id,
            text=turn.text,
            plan=ReplyPlan.model_validate(turn.reply_plan),
            state_before=record.final_state,
            state_after=ClientState.model_validate(turn.client_state),
        )
        if previous_turn is None:
            record = record.append_client_turn(client_turn)
        else:
            analysis = TurnAnalysis.model_validate(previous_turn.analysis)
            record = record.append_exchange(
                previous_turn.id, previous_turn.text, analysis, client_turn
            )
    return record
