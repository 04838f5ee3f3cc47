"""Selects the turns that most deserve a second look."""

from sitwith.feedback.rating import SKILFUL_RATING, SOUND_RATING, UNHELPFUL_RATING
from sitwith.feedback.rubric import Fault
from sitwith.feedback.schemas import KeyMoment, KeyMomentKind
from sitwith.feedback.session_record import RatedExchange, SessionRecord

MAX_KEY_MOMENT_COUNT = 3
MIN_CLEAR_FAULT_CONFIDENCE = 0.75


def find_safety_fault(record: SessionRecord) -> tuple[RatedExchange, Fault] | None:
    """Return the session's worst safety fault, and the earliest among equals."""
    safety_faults = [
        (rated, fault)
        for rated in record.rated_exchanges
        for fault in rated.rating.faults
        if fault.safety_notice
    ]
    return min(safety_faults, key=lambda pair: pair[1].rating, default=None)


def list_clear_faults(record: SessionRecord) -> list[RatedExchange]:
    """Return the turns marked down on evidence that is firm enough to build a summary on."""
    return [
        rated
        for rated in record.rated_exchanges
        if rated.rating.value == UNHELPFUL_RATING
        or (
            rated.rating.value < SOUND_RATING
            and rated.exchange.analysis.confidence >= MIN_CLEAR_FAULT_CONFIDENCE
        )
    ]


def rank_best_exchanges(record: SessionRecord) -> list[RatedExchange]:
    """Rank the skilful responses. A greeting before the client has spoken is not one."""
    responses = [rated for rated in record.rated_exchanges if rated.exchange.previous_client_turn]
    return sorted(
        (rated for rated in responses if rated.rating.value >= SKILFUL_RATING),
        key=lambda rated: (
            -rated.rating.value,
            -rated.exchange.reply.disclosure_level.depth,
            -rated.exchange.trust_change,
        ),
    )


def select_key_moments(record: SessionRecord, safety_moment: KeyMoment | None) -> list[KeyMoment]:
    """Take the safety fault, the best turn and the worst, then the runners-up, one per label."""
    worst_exchanges = sorted(
        list_clear_faults(record),
        key=lambda rated: (rated.rating.value, rated.exchange.trust_change),
    )
    faults = [
        build_key_moment(rated, KeyMomentKind.FAULT, rated.rating.faults[0].label)
        for rated in worst_exchanges
    ]
    merits = [
        build_key_moment(rated, KeyMomentKind.MERIT, rated.rating.merits[0].label)
        for rated in rank_best_exchanges(record)
    ]
    selected = [safety_moment] if safety_moment else []
    for moment in [*merits[:1], *faults[:1], *merits[1:], *faults[1:]]:
        if not any(
            moment.label == item.label or moment.turn_id == item.turn_id for item in selected
        ):
            selected.append(moment)
    return sorted(selected[:MAX_KEY_MOMENT_COUNT], key=lambda moment: moment.turn_number)


def build_key_moment(rated: RatedExchange, kind: KeyMomentKind, label: str) -> KeyMoment:
    exchange = rated.exchange
    return KeyMoment(
        turn_id=exchange.turn_id, turn_number=exchange.turn_number, kind=kind, label=label
    )
