"""The interface of a feedback generator, and the default one."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

from sitwith.feedback.cards import CardWriter
from sitwith.feedback.schemas import FeedbackCard, FeedbackSummary
from sitwith.feedback.session_record import SessionRecord
from sitwith.feedback.summary import SummaryWriter


@dataclass(frozen=True)
class GeneratedFeedback:
    summary: FeedbackSummary
    cards: list[FeedbackCard]


class FeedbackGenerator(Protocol):
    # A run that lasts longer counts as lost, and is started again.
    timeout: timedelta

    def generate_feedback(self, record: SessionRecord) -> GeneratedFeedback: ...


class RubricFeedbackGenerator:
    """Words the cards from the rubric's templates and the case's example responses."""

    timeout = timedelta(seconds=30)

    def generate_feedback(self, record: SessionRecord) -> GeneratedFeedback:
        card_writer = CardWriter(record)
        # The lowest-rated turns have the first pick of the case's example responses.
        ranked_exchanges = sorted(record.rated_exchanges, key=lambda rated: rated.rating.value)
        cards = map(card_writer.write_card, ranked_exchanges)
        return GeneratedFeedback(
            summary=SummaryWriter(record).write_summary(),
            cards=sorted(cards, key=lambda card: card.turn_number),
        )
