"""Judges the session's focus skill against the criteria in `data/focus_skills.yaml`."""

from functools import cache

from pydantic import RootModel

from sitwith.core.enums import FocusSkill
from sitwith.feedback.features import Condition, DataModel
from sitwith.feedback.rating import SOUND_RATING
from sitwith.feedback.rubric import DATA_DIRECTORY, load_data_file
from sitwith.feedback.schemas import FocusCriterion, FocusOutcome, FocusVerdict
from sitwith.feedback.session_record import SessionRecord
from sitwith.feedback.templates import TemplateRenderer


class Criterion(DataModel):
    label: str
    # Met by a turn that matches any of these and is rated `min_rating` or more.
    conditions: tuple[Condition, ...]
    min_rating: int = SOUND_RATING
    # Unmet whenever a turn matches any of these.
    disqualifiers: tuple[Condition, ...] = ()
    # The moment that must have arisen before the criterion can be judged.
    opportunity: Condition = Condition()
    advice: str


class FocusRubric(DataModel):
    criteria: tuple[Criterion, ...]
    verdicts: dict[FocusOutcome, str]


@cache
def load_focus_rubrics() -> dict[FocusSkill, FocusRubric]:
    model_type = RootModel[dict[FocusSkill, FocusRubric]]
    return load_data_file(DATA_DIRECTORY / "focus_skills.yaml", model_type).root


def judge_focus_skill(record: SessionRecord, renderer: TemplateRenderer) -> FocusVerdict | None:
    if record.focus_skill is None:
        return None
    rubric = load_focus_rubrics()[record.focus_skill]
    judged = [item for item in rubric.criteria if _has_matching_turn(record, item.opportunity)]
    unmet = [item for item in judged if not _is_criterion_met(record, item)]
    if unmet:
        outcome = FocusOutcome.NOT_MET if unmet == judged else FocusOutcome.PARTLY_MET
    else:
        is_complete = len(judged) == len(rubric.criteria)
        outcome = FocusOutcome.MET if is_complete else FocusOutcome.NOT_REACHED
    templates = [rubric.verdicts[outcome], *(item.advice for item in unmet[:1])]
    return FocusVerdict(
        focus_skill=record.focus_skill,
        outcome=outcome,
        text=" ".join(map(renderer.render_text, templates)),
        criteria=[
            FocusCriterion(label=renderer.render_text(item.label), is_met=item not in unmet)
            for item in judged
        ],
    )


def _is_criterion_met(record: SessionRecord, criterion: Criterion) -> bool:
    if any(_has_matching_turn(record, condition) for condition in criterion.disqualifiers):
        return False
    return any(
        _has_matching_turn(record, condition, criterion.min_rating)
        for condition in criterion.conditions
    )


def _has_matching_turn(record: SessionRecord, condition: Condition, min_rating: int = 1) -> bool:
    return any(
        rated.rating.value >= min_rating and condition.matches_features(rated.rating.features)
        for rated in record.rated_exchanges
    )
