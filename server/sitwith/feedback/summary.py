"""Words the summary of a session."""

from collections import defaultdict
from collections.abc import Sequence
from enum import StrEnum, auto
from functools import cache

from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import FocusSkill
from sitwith.feedback.cards import Outcome, build_template_values, detect_outcome
from sitwith.feedback.features import DataModel, TurnFlag
from sitwith.feedback.focus_verdict import judge_focus_skill
from sitwith.feedback.key_moments import (
    build_key_moment,
    find_safety_fault,
    list_clear_faults,
    rank_best_exchanges,
    select_key_moments,
)
from sitwith.feedback.quotations import quote_client_turn
from sitwith.feedback.rating import SKILFUL_RATING, SOUND_RATING
from sitwith.feedback.rubric import DATA_DIRECTORY, Templates, load_approach_rules, load_data_file
from sitwith.feedback.schemas import FeedbackSummary, KeyMoment, KeyMomentKind
from sitwith.feedback.session_metrics import (
    calculate_counts,
    calculate_mean_rating,
    list_openness_points,
)
from sitwith.feedback.session_record import RatedExchange, SessionRecord
from sitwith.feedback.templates import TemplateRenderer
from sitwith.simulation.client_state import RiskState, RuptureState

STRENGTH_COUNT = 2
MAX_LISTED_TURN_COUNT = 3
MIN_NOTABLE_TRUST_CHANGE = 0.06
# In a shorter session, the absence of the approach's own moves is not worth a remark.
MIN_APPROACH_NOTE_TURN_COUNT = 5


class Trajectory(StrEnum):
    RISK_DISCLOSED = auto()
    RUPTURE_OPEN = auto()
    RUPTURE_REPAIRED = auto()
    CLOSED = auto()
    REACHED_CORE_BELIEF = auto()
    REACHED_FEELINGS = auto()
    WARMED = auto()
    LEVEL = auto()


class OpenRiskWording(DataModel):
    label: str
    notice: str
    next_step: str


class SummaryWording(DataModel):
    trajectories: dict[Trajectory, Templates]
    best_moment_with_outcome: Templates
    best_moment: Templates
    recurring_fault: Templates
    single_fault: Templates
    disclosed_risk_step: str
    open_risks: dict[RiskState, OpenRiskWording]


@cache
def load_summary_wording() -> SummaryWording:
    return load_data_file(DATA_DIRECTORY / "summary.yaml", SummaryWording)


class SummaryWriter:
    def __init__(self, record: SessionRecord) -> None:
        self._record = record
        self._wording = load_summary_wording()
        self._approach_rules = load_approach_rules(record.approach)
        self._renderer = TemplateRenderer(record.case.profile, record.final_state.seed)

    def write_summary(self) -> FeedbackSummary:
        record = self._record
        safety_moment, safety_notice, safety_step = self._describe_safety_fault()
        fault_note, fault_step = self._describe_main_fault()
        approach_note, approach_step = self._describe_approach_use()
        sentences = [
            safety_notice,
            self._renderer.render_variant(
                self._wording.trajectories[_detect_trajectory(record)], {}
            ).text,
            self._describe_best_moment(),
            "" if safety_notice else fault_note,
            "" if safety_notice else approach_note,
        ]
        return FeedbackSummary(
            overall_text=" ".join(filter(None, sentences)),
            mean_rating=calculate_mean_rating(record),
            safety_fault=safety_moment,
            strengths=self._list_strengths(),
            next_step=self._renderer.render_text(safety_step or fault_step or approach_step),
            key_moments=select_key_moments(record, safety_moment),
            focus_verdict=judge_focus_skill(record, self._renderer),
            counts=calculate_counts(record),
            openness_points=list_openness_points(record),
        )

    def _describe_safety_fault(self) -> tuple[KeyMoment | None, str, str]:
        """Return the moment, the notice and the next step's template."""
        if safety_fault := find_safety_fault(self._record):
            rated, fault = safety_fault
            values = build_template_values(rated.exchange, fault)
            notice = self._renderer.render_text(fault.safety_notice or "", values)
            moment = build_key_moment(rated, KeyMomentKind.SAFETY_FAULT, fault.label)
            return moment, notice, fault.next_step
        last_rated = self._record.rated_exchanges[-1]
        open_risk = self._wording.open_risks.get(self._record.final_state.risk_state)
        if (
            open_risk is None
            or {TurnFlag.RISK_DISCLOSED, TurnFlag.SAFETY_PLANNED}
            <= last_rated.rating.features.flags
        ):
            return None, "", ""

        risk_turn = [turn for turn in self._record.client_turns if turn.is_about_risk][-1]
        rated = next(
            (
                item
                for item in self._record.rated_exchanges
                if item.exchange.previous_client_turn is risk_turn
            ),
            last_rated,
        )
        notice = self._renderer.render_text(
            open_risk.notice, {"risk_quote": quote_client_turn(risk_turn)}
        )
        moment = build_key_moment(rated, KeyMomentKind.SAFETY_FAULT, open_risk.label)
        return moment, notice, open_risk.next_step

    def _describe_best_moment(self) -> str:
        best = next(iter(rank_best_exchanges(self._record)), None)
        if best is None:
            return ""
        has_outcome = detect_outcome(best) is Outcome.WENT_DEEPER
        wording = self._wording
        templates = wording.best_moment_with_outcome if has_outcome else wording.best_moment
        values = build_template_values(best.exchange, best.rating.deciding_rule)
        return self._renderer.render_variant(templates, values).text

    def _describe_main_fault(self) -> tuple[str, str]:
        """Return a note on the fault that cost the most, and its next step's template."""
        groups = defaultdict(list)
        for rated in list_clear_faults(self._record):
            groups[rated.rating.faults[0].id].append(rated)
        if not groups:
            return "", ""
        group = max(
            groups.values(), key=lambda items: len(items) * (SOUND_RATING - items[0].rating.value)
        )
        fault = group[0].rating.faults[0]
        values = {"fault": self._renderer.render_text(fault.summary), "turns": _format_turns(group)}
        templates = self._wording.recurring_fault if len(group) > 1 else self._wording.single_fault
        return self._renderer.render_variant(templates, values).text, fault.next_step

    def _describe_approach_use(self) -> tuple[str, str]:
        """Return a note if the approach's own moves are absent, and a next step's template."""
        if self._record.final_state.risk_state is RiskState.DISCLOSED:
            return "", self._wording.disclosed_risk_step
        rules = self._approach_rules
        ratings = [rated.rating for rated in self._record.rated_exchanges]
        if any(merit in rules.merits for rating in ratings for merit in rating.merits):
            return "", rules.further_step
        has_other_focus = self._record.focus_skill not in (None, FocusSkill.INTERVENTION)
        if has_other_focus or len(ratings) < MIN_APPROACH_NOTE_TURN_COUNT:
            return "", rules.first_step
        return self._renderer.render_text(rules.absence_note), rules.first_step

    def _list_strengths(self) -> list[str]:
        groups = defaultdict(list)
        for rated in self._record.rated_exchanges:
            rating = rated.rating
            if rating.value >= SOUND_RATING and rating.merits and rating.merits[0].summary:
                groups[rating.merits[0].summary].append(rated)

        def score_group(template: str) -> tuple[int, int]:
            values = [rated.rating.value for rated in groups[template]]
            return sum(value for value in values if value >= SKILFUL_RATING), len(values)

        return [
            f"{self._renderer.render_text(template)} ({_format_turns(groups[template])})."
            for template in sorted(groups, key=score_group, reverse=True)[:STRENGTH_COUNT]
        ]


def _detect_trajectory(record: SessionRecord) -> Trajectory:
    state = record.final_state
    trust_change = state.trust_level - record.exchanges[0].state_before.trust_level
    if state.is_ruptured:
        return Trajectory.RUPTURE_OPEN
    if state.risk_state is RiskState.DISCLOSED:
        return Trajectory.RISK_DISCLOSED
    if state.rupture_state is RuptureState.REPAIRED:
        return Trajectory.RUPTURE_REPAIRED
    if trust_change <= -MIN_NOTABLE_TRUST_CHANGE:
        return Trajectory.CLOSED
    if trust_change < MIN_NOTABLE_TRUST_CHANGE:
        return Trajectory.LEVEL
    if DisclosureLevel.CORE_BELIEF in state.disclosure_levels.values():
        return Trajectory.REACHED_CORE_BELIEF
    if DisclosureLevel.EMOTIONAL in state.disclosure_levels.values():
        return Trajectory.REACHED_FEELINGS
    return Trajectory.WARMED


def _format_turns(group: Sequence[RatedExchange]) -> str:
    """Return "turn 2", "turns 2 and 5" or "turns 2, 5, 6 and 4 more"."""
    numbers = [str(rated.exchange.turn_number) for rated in group]
    if len(numbers) == 1:
        return f"turn {numbers[0]}"
    if len(numbers) > MAX_LISTED_TURN_COUNT + 1:
        numbers[MAX_LISTED_TURN_COUNT:] = [f"{len(numbers) - MAX_LISTED_TURN_COUNT} more"]
    return f"turns {', '.join(numbers[:-1])} and {numbers[-1]}"
