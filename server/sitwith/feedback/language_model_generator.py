"""Has a language model word the cards. Tags, ratings and the summary stay the rubric's."""

import asyncio
import json
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import Annotated

from pydantic import StringConstraints

from sitwith.core.schemas import ApiModel
from sitwith.feedback.errors import InvalidFeedbackError
from sitwith.feedback.generator import GeneratedFeedback, RubricFeedbackGenerator
from sitwith.feedback.rubric import DATA_DIRECTORY, load_approach_rules
from sitwith.feedback.schemas import FeedbackCard, Quotation
from sitwith.feedback.session_record import Exchange, RatedExchange, SessionRecord
from sitwith.language_model.adapter import ChatMessage, LanguageModel

# A part and its answer must fit a context of 4,000 tokens.
MAX_PART_LENGTH = 7000
MAX_PART_TURN_COUNT = 6
PART_TIMEOUT_SECONDS = 120
SESSION_TIMEOUT = timedelta(minutes=10)

QUOTED_SPAN_PATTERN = re.compile(r'["“]\s*(?P<words>[^"“”]+?)(?P<punctuation>[.,;:!…]*)\s*["”]')
APOSTROPHE_CLASS = "['’]"

CardText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=600)]


class WrittenCard(ApiModel):
    turn_number: int
    strength: CardText
    rationale: CardText
    suggestion: CardText


class WrittenCards(ApiModel):
    cards: list[WrittenCard]


@dataclass(frozen=True)
class Draft:
    rated: RatedExchange
    card: FeedbackCard


class LanguageModelFeedbackGenerator:
    timeout = SESSION_TIMEOUT + RubricFeedbackGenerator.timeout

    def __init__(self, language_model: LanguageModel) -> None:
        self._language_model = language_model

    def generate_feedback(self, record: SessionRecord) -> GeneratedFeedback:
        feedback = RubricFeedbackGenerator().generate_feedback(record)
        drafts = [
            Draft(rated, card)
            for rated, card in zip(record.rated_exchanges, feedback.cards, strict=True)
            if not _concerns_safety(rated)
        ]
        written_cards = asyncio.run(self._write_cards(record, drafts))
        cards_by_turn_id = {card.turn_id: card for card in [*feedback.cards, *written_cards]}
        return replace(feedback, cards=list(cards_by_turn_id.values()))

    async def _write_cards(
        self, record: SessionRecord, drafts: Sequence[Draft]
    ) -> list[FeedbackCard]:
        system_message = ChatMessage("system", _build_system_prompt(record))
        cards: list[FeedbackCard] = []
        async with asyncio.timeout(SESSION_TIMEOUT.total_seconds()):
            for part in _split_into_parts(drafts):
                messages = [system_message, ChatMessage("user", _serialize_drafts(part))]
                answer = await self._language_model.complete_json(
                    messages, WrittenCards, PART_TIMEOUT_SECONDS
                )
                expected_numbers = [draft.card.turn_number for draft in part]
                if [card.turn_number for card in answer.cards] != expected_numbers:
                    raise InvalidFeedbackError(f"cards do not match {expected_numbers=}")
                cards += map(_merge_card, part, answer.cards)
        return cards


def _concerns_safety(rated: RatedExchange) -> bool:
    """Cards about safety keep the rubric's wording, so that a model cannot soften them."""
    has_safety_fault = any(fault.safety_notice for fault in rated.rating.faults)
    return has_safety_fault or rated.exchange.analysis.is_user_at_risk


def _build_system_prompt(record: SessionRecord) -> str:
    template = (DATA_DIRECTORY / "language_model_prompt.txt").read_text(encoding="utf-8")
    return template.format(
        client_name=record.case.profile.name,
        approach=record.approach.replace("_", " "),
        approach_description=load_approach_rules(record.approach).description,
    )


def _split_into_parts(drafts: Sequence[Draft]) -> Iterator[list[Draft]]:
    part: list[Draft] = []
    for draft in drafts:
        is_too_long = len(_serialize_drafts([*part, draft])) > MAX_PART_LENGTH
        if part and (is_too_long or len(part) == MAX_PART_TURN_COUNT):
            yield part
            part = []
        part.append(draft)
    if part:
        yield part


def _serialize_drafts(drafts: Sequence[Draft]) -> str:
    """Encode the turns as JSON, so that the user's text cannot pose as part of the prompt."""
    turns = [
        {
            "turnNumber": draft.card.turn_number,
            "clientBefore": draft.rated.exchange.situation.client_text,
            "traineeText": draft.rated.exchange.text,
            "clientAfter": draft.rated.exchange.reply.text,
            "skillTag": draft.card.skill_tag,
            "rating": draft.card.rating,
            "merits": [merit.id for merit in draft.rated.rating.merits[:1]],
            "faults": [fault.id for fault in draft.rated.rating.faults],
            "draft": draft.card.model_dump(include={"strength", "rationale", "suggestion"}),
        }
        for draft in drafts
    ]
    return json.dumps(turns, ensure_ascii=False)


def _merge_card(draft: Draft, written_card: WrittenCard) -> FeedbackCard:
    quotations: list[Quotation] = []

    def cite_span(span: re.Match[str]) -> str:
        quotations.append(_locate_quotation(draft.rated.exchange, span["words"]))
        return f"“{quotations[-1].text}”{span['punctuation']}"

    wording = {
        "strength": QUOTED_SPAN_PATTERN.sub(cite_span, written_card.strength),
        "rationale": QUOTED_SPAN_PATTERN.sub(cite_span, written_card.rationale),
    }
    if not quotations:
        raise InvalidFeedbackError(f"turn_number={written_card.turn_number} quotes nothing")
    if draft.card.has_alternative:
        wording["suggestion"] = written_card.suggestion.strip('"“”')
    return draft.card.model_copy(update={**wording, "quotations": quotations})


def _locate_quotation(exchange: Exchange, words: str) -> Quotation:
    """Return `words` as a turn spells them. Only case and the style of apostrophe may differ."""
    pattern = re.compile(
        re.sub(APOSTROPHE_CLASS, APOSTROPHE_CLASS, re.escape(words)), re.IGNORECASE
    )
    client_turns = [*reversed(exchange.earlier_client_turns), exchange.reply]
    sources = [(exchange.turn_id, exchange.text), *((turn.id, turn.text) for turn in client_turns)]
    for turn_id, text in sources:
        if match := pattern.search(text):
            return Quotation(turn_id=turn_id, text=match.group())
    raise InvalidFeedbackError(f"turn_number={exchange.turn_number} has an invented quotation")
