"""A role-played session, stored as one JSON file."""

from enum import StrEnum, auto
from pathlib import Path

from pydantic import BaseModel, Field

from sitwith.simulation.client_state import ClientState
from sitwith.simulation.pipeline import SimulationStep


class PlayStyle(StrEnum):
    PERSON_CENTRED = auto()
    CBT = auto()
    PSYCHODYNAMIC = auto()
    BEGINNER = auto()


class ReplyLabel(StrEnum):
    FIT = auto()
    # Generic, or not about what was just said.
    MISS = auto()
    # A miss that conflicts with the brief or with an earlier reply.
    CONTRADICTION = auto()
    # A miss in which the client took offence at a harmless turn.
    FALSE_RUPTURE = auto()


class Exchange(BaseModel):
    # Empty for a silence.
    user_text: str
    step: SimulationStep
    label: ReplyLabel | None = None
    note: str = ""


class RolePlay(BaseModel):
    name: str = Field(pattern=r"^[\w-]+$")
    client_id: str
    style: PlayStyle
    first_step: SimulationStep
    exchanges: list[Exchange] = []

    @property
    def state(self) -> ClientState:
        return self.exchanges[-1].step.state if self.exchanges else self.first_step.state


def load_role_play(directory: Path, name: str) -> RolePlay:
    return RolePlay.model_validate_json((directory / f"{name}.json").read_bytes())


def load_role_plays(directory: Path) -> list[RolePlay]:
    """Return the sessions in `directory` and its subdirectories."""
    return [load_role_play(path.parent, path.stem) for path in sorted(directory.rglob("*.json"))]


def save_role_play(directory: Path, role_play: RolePlay) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    path = directory / f"{role_play.name}.json"
    path.write_text(role_play.model_dump_json(exclude_defaults=True), encoding="utf-8")
