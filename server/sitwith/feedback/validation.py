"""The checks that the cards of every generator must pass before they are stored."""

from collections.abc import Sequence

from sitwith.feedback.errors import InvalidFeedbackError
from sitwith.feedback.schemas import FeedbackCard
from sitwith.feedback.session_record import SessionRecord


def validate_cards(record: SessionRecord, cards: Sequence[FeedbackCard]) -> None:
    """Require one card per user turn, in order, and every quotation in the turn that it cites."""
    user_texts = {exchange.turn_id: exchange.text for exchange in record.exchanges}
    if [card.turn_id for card in cards] != list(user_texts):
        raise InvalidFeedbackError(
            f"card_count={len(cards)} does not match the {len(user_texts)} user turns in order"
        )
    turn_texts = user_texts | {turn.id: turn.text for turn in record.client_turns}
    for card in cards:
        for quotation in card.quotations:
            if quotation.text not in turn_texts.get(quotation.turn_id, ""):
                raise InvalidFeedbackError(
                    f"turn_number={card.turn_number} misquotes turn_id={quotation.turn_id}"
                )
