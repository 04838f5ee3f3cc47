"""Applies the rubric: the best merit raises a turn, and the worst fault caps it."""

from collections.abc import Sequence
from dataclasses import dataclass

from sitwith.core.enums import Approach
from sitwith.feedback.feature_extraction import ObservedTurn, extract_features
from sitwith.feedback.features import TurnFeatures
from sitwith.feedback.rubric import Fault, Merit, load_rubric
from sitwith.turn_analysis.schemas import TurnAnalysis

UNHELPFUL_RATING = 1
SOUND_RATING = 3
SKILFUL_RATING = 4
EXCEPTIONAL_RATING = 5


@dataclass(frozen=True)
class TurnRating:
    value: int
    features: TurnFeatures
    # Every merit that matched, best first.
    merits: tuple[Merit, ...]
    # The faults that are below the best merit, worst first.
    faults: tuple[Fault, ...]

    @property
    def deciding_rule(self) -> Merit | Fault | None:
        rules: list[Merit | Fault] = [*self.faults, *self.merits]
        return next(iter(rules), None)


def rate_turns(approach: Approach, turns: Sequence[ObservedTurn]) -> list[TurnRating]:
    analyses = [turn.analysis for turn in turns]
    return [rate_turn(approach, turn, analyses[:index]) for index, turn in enumerate(turns)]


def rate_turn(
    approach: Approach, turn: ObservedTurn, earlier: Sequence[TurnAnalysis]
) -> TurnRating:
    rubric = load_rubric(approach)
    features = extract_features(turn, earlier)
    merits = [merit for merit in rubric.merits if merit.matches_features(features)]
    merits.sort(key=lambda merit: -merit.rating)
    merit_value = merits[0].rating if merits else SOUND_RATING

    faults = [
        fault
        for fault in rubric.faults
        if fault.rating < merit_value and fault.matches_features(features)
    ]
    if any(merit.overrides_minor_faults for merit in merits):
        faults = [fault for fault in faults if fault.rating == UNHELPFUL_RATING]
    faults.sort(key=lambda fault: fault.rating)

    value = faults[0].rating if faults else merit_value
    return TurnRating(value, features, tuple(merits), tuple(faults))
