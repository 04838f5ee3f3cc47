"""The schema and loader of the rubric in `data/`. docs/feedback.md explains how to edit it."""

from enum import StrEnum, auto
from functools import cache
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, Field

from sitwith.core.enums import Approach
from sitwith.feedback.features import Condition, DataModel
from sitwith.turn_analysis.enums import TechniqueKind

DATA_DIRECTORY = Path(__file__).parent / "data"

Model = TypeVar("Model", bound=BaseModel)
Templates = tuple[str, ...]


class AlternativeKind(StrEnum):
    """What the words that a card suggests should do."""

    REFLECTION = auto()
    OPEN_QUESTION = auto()
    APPROACH = auto()
    OTHER_REFLECTION = auto()
    OTHER_QUESTION = auto()
    INVITATION = auto()
    OPENING = auto()
    RETURNING_OPENING = auto()
    CONFIDENTIALITY = auto()
    BOUNDARY = auto()
    REPAIR = auto()
    REPAIR_FOLLOW_UP = auto()
    RISK_QUESTION = auto()
    RISK_FOLLOW_UP = auto()
    WAITING = auto()
    NAMING_SILENCE = auto()
    DEFERRAL = auto()
    ENDING = auto()
    USER_SUPPORT = auto()


class Rule(Condition):
    id: str
    # Names the rule on a key moment.
    label: str
    rating: int
    alternative: AlternativeKind = AlternativeKind.REFLECTION
    strengths: Templates = ()
    rationales: Templates = Field(min_length=1)


class Merit(Rule):
    """Raises a turn to `rating`."""

    rating: int = Field(ge=3, le=5)
    # Whether only a fault that is rated 1 can lower the turn.
    overrides_minor_faults: bool = False
    # A sentence without its full stop, for the summary's strengths. None is too slight to list.
    summary: str | None = None


class Fault(Rule):
    """Caps a turn at `rating`."""

    rating: int = Field(ge=1, le=3)
    # The sentences that head the summary. Only a safety fault has them.
    safety_notice: str | None = None
    # A noun phrase for the summary's paragraph.
    summary: str
    next_step: str


class RuleSet(DataModel):
    merits: tuple[Merit, ...] = ()
    faults: tuple[Fault, ...] = ()


class ApproachRules(RuleSet):
    description: str
    techniques: frozenset[TechniqueKind] = frozenset()
    excluded_rule_ids: frozenset[str] = frozenset()
    # Suggestions for when the case has no example response left.
    alternatives: Templates
    # For a session in which none of the approach's own merits matched.
    absence_note: str
    first_step: str
    # For a session with the approach's own merits and no fault.
    further_step: str


@cache
def load_rubric(approach: Approach) -> RuleSet:
    """Return the rules in order of precedence."""
    own_rules = load_approach_rules(approach)
    rule_sets = [*_load_rule_sets("priority"), own_rules, *_load_rule_sets("common")]
    merits = [merit for rule_set in rule_sets for merit in rule_set.merits]
    faults = [fault for rule_set in rule_sets for fault in rule_set.faults]
    return RuleSet(
        merits=tuple(rule for rule in merits if rule.id not in own_rules.excluded_rule_ids),
        faults=tuple(rule for rule in faults if rule.id not in own_rules.excluded_rule_ids),
    )


@cache
def load_approach_rules(approach: Approach) -> ApproachRules:
    return load_data_file(DATA_DIRECTORY / "approaches" / f"{approach}.yaml", ApproachRules)


@cache
def list_technique_approaches(technique_kind: TechniqueKind | None) -> frozenset[Approach]:
    return frozenset(
        approach
        for approach in Approach
        if technique_kind in load_approach_rules(approach).techniques
    )


def load_data_file(path: Path, model_type: type[Model]) -> Model:
    return model_type.model_validate(_read_yaml(path))


def _load_rule_sets(directory_name: str) -> list[RuleSet]:
    paths = sorted((DATA_DIRECTORY / directory_name).glob("*.yaml"))
    return [load_data_file(path, RuleSet) for path in paths]


@cache
def _read_yaml(path: Path) -> object:
    return yaml.load(path.read_text(encoding="utf-8"), Loader=yaml.CSafeLoader)
