"""The share of replies that fit, with repeats, ruptures and core beliefs, per style of play."""

from collections.abc import Sequence
from itertools import pairwise

from evaluation.role_play.records import PlayStyle, ReplyLabel, RolePlay
from sitwith.clients.utterance_schema import DisclosureLevel

CORE_BELIEF_TURN_COUNT = 12


def format_report(role_plays: Sequence[RolePlay]) -> str:
    lines = [
        "| Style | Sessions | Labelled | Fit | Contradictions | Repeats | Ruptures (false) "
        f"| Core belief by turn {CORE_BELIEF_TURN_COUNT} |",
        "| --- | --- | --- | --- | --- | --- | --- | --- |",
    ]
    for style in PlayStyle:
        if group := [role_play for role_play in role_plays if role_play.style is style]:
            lines.append(_format_row(style, group))
    return "\n".join([*lines, _format_row("all", role_plays)])


def count_repeats(role_play: RolePlay) -> int:
    plans = [exchange.step.plan for exchange in role_play.exchanges]
    utterance_ids = [part.utterance_id for plan in plans if plan for part in plan.parts]
    return len(utterance_ids) - len(set(utterance_ids))


def count_ruptures(role_play: RolePlay) -> int:
    """Count the ruptures that the user started, as opposed to the rupture scene."""
    steps = [role_play.first_step, *(exchange.step for exchange in role_play.exchanges)]
    return sum(
        step.state.is_ruptured and not previous_step.state.is_ruptured
        for previous_step, step in pairwise(steps)
        if step.plan and step.plan.scene_event is None
    )


def has_early_core_belief(role_play: RolePlay) -> bool:
    return any(
        DisclosureLevel.CORE_BELIEF in exchange.step.state.disclosure_levels.values()
        for exchange in role_play.exchanges[:CORE_BELIEF_TURN_COUNT]
    )


def _format_row(title: str, role_plays: Sequence[RolePlay]) -> str:
    labels = [item.label for role_play in role_plays for item in role_play.exchanges if item.label]
    fit_count = labels.count(ReplyLabel.FIT)
    cells = (
        title,
        len(role_plays),
        len(labels),
        f"{fit_count} ({fit_count / len(labels):.1%})" if labels else "-",
        labels.count(ReplyLabel.CONTRADICTION),
        sum(map(count_repeats, role_plays)),
        f"{sum(map(count_ruptures, role_plays))} ({labels.count(ReplyLabel.FALSE_RUPTURE)})",
        sum(map(has_early_core_belief, role_plays)),
    )
    return f"| {' | '.join(map(str, cells))} |"
