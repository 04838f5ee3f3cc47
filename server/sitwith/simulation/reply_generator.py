"""Turns a reply plan into the client's words."""

from collections.abc import Sequence
from typing import Protocol

from pydantic import BaseModel, ConfigDict

from sitwith.clients.case_schema import Case
from sitwith.core.enums import Expression
from sitwith.core.transcript import TranscriptTurn
from sitwith.simulation.pipeline import SimulationStep


class ClientReply(BaseModel):
    model_config = ConfigDict(frozen=True)

    text: str
    nonverbal_cue: str | None
    emotion: Expression
    pause_ms: int


class ReplyGenerator(Protocol):
    async def generate_reply(
        self, case: Case, step: SimulationStep, transcript: Sequence[TranscriptTurn]
    ) -> ClientReply:
        """Word `step.plan`. `transcript` ends with the user turn that is being answered."""
        ...


class AuthoredReplyGenerator:
    """Speaks the authored utterances that the plan selects."""

    async def generate_reply(
        self, case: Case, step: SimulationStep, transcript: Sequence[TranscriptTurn]
    ) -> ClientReply:
        return build_authored_reply(step)


def build_authored_reply(step: SimulationStep) -> ClientReply:
    if step.plan is None:
        raise ValueError("step.plan is None: the user speaks first in this session")
    return ClientReply(
        text=step.plan.text,
        nonverbal_cue=step.plan.nonverbal_cue,
        emotion=step.plan.expression,
        pause_ms=step.plan.pause_ms,
    )
