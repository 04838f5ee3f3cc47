"""What counsellors ask and remark, with examples. It is written once for all clients."""

from collections.abc import Mapping
from enum import StrEnum, auto
from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict, field_validator

DATA_DIRECTORY = Path(__file__).parent / "data"
# Proposals of something to do between sessions.
TASK_INTENTS = ("experiment", "record_keeping")


class IntentGroup(StrEnum):
    """Each group is defined in `data/<group>.yaml`, whose first line explains it."""

    FORM = auto()
    PROBE = auto()
    PERSON = auto()
    FACT = auto()
    TECHNIQUE = auto()
    REMARK = auto()
    ADVICE = auto()
    RISK = auto()


class Intent(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid", str_strip_whitespace=True)

    id: str
    group: IntentGroup
    description: str
    # Templates with `(a|b)` alternatives and `{placeholders}`.
    examples: tuple[str, ...]
    # Words and phrases that corroborate the intent. A sentence without one is unlikely to have it.
    cues: tuple[str, ...] = ()
    # Intents whose answers will do when this one has none left.
    fallbacks: tuple[str, ...] = ()
    # If there are any, this intent is unlikely until one of these has been answered.
    follows: tuple[str, ...] = ()
    # How many alternative answers a case must have.
    answer_count: int = 1
    is_optional: bool = False
    # Every theme answers it too, like a probe.
    is_thematic: bool = False
    # It is unlikely except near the start, or the end, of a session.
    is_opening: bool = False
    is_closing: bool = False
    accepts_statements: bool = False
    # The answer is a few words that can precede another answer or a disclosure.
    is_lead_in: bool = False
    # A guarded client does not give the answer.
    requires_trust: bool = False

    @field_validator("cues", "fallbacks", "follows", mode="before")
    @classmethod
    def split_on_commas(cls, value: str) -> list[str]:
        return value.split(",")

    @field_validator("examples", mode="before")
    @classmethod
    def split_into_lines(cls, value: str) -> list[str]:
        return value.splitlines()


@cache
def load_intents() -> Mapping[str, Intent]:
    intents = {}
    for group in IntentGroup:
        source = (DATA_DIRECTORY / f"{group}.yaml").read_text(encoding="utf-8")
        for intent_id, fields in yaml.load(source, Loader=yaml.CBaseLoader).items():
            intents[intent_id] = Intent(id=intent_id, group=group, **fields)
    return intents


@cache
def list_intents(*groups: IntentGroup) -> tuple[Intent, ...]:
    return tuple(intent for intent in load_intents().values() if intent.group in groups)
