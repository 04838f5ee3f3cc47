"""Chooses words that the user could have said, given the client's turn and the approach."""

from collections.abc import Iterator
from functools import cache

from rapidfuzz import fuzz

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import ExampleResponses
from sitwith.feedback.features import Condition, DataModel
from sitwith.feedback.quotations import quote_client_turn
from sitwith.feedback.rating import EXCEPTIONAL_RATING, SKILFUL_RATING
from sitwith.feedback.rubric import (
    DATA_DIRECTORY,
    AlternativeKind,
    Templates,
    load_approach_rules,
    load_data_file,
)
from sitwith.feedback.session_record import ClientTurn, Exchange, RatedExchange, SessionRecord
from sitwith.feedback.templates import TemplateRenderer, TemplateValues
from sitwith.turn_analysis.normalization import normalize_text

# From 0 to 100. An example response at least this similar to the user's words is not offered.
MIN_DUPLICATE_SIMILARITY = 75
# How many client turns back an example response still belongs to the conversation.
EXAMPLE_LOOKBACK_TURN_COUNT = 3

AUTHORED_KINDS = (
    AlternativeKind.REFLECTION,
    AlternativeKind.OPEN_QUESTION,
    AlternativeKind.APPROACH,
)


class SituationAlternative(Condition):
    kind: AlternativeKind


class AlternativeWording(DataModel):
    # Moments that call for one kind of response, whatever the user did. The first match wins.
    situations: tuple[SituationAlternative, ...]
    by_kind: dict[AlternativeKind, Templates]
    # For a client turn that only reacts to the turn before.
    by_reaction: dict[ReactionKind, Templates]


@cache
def load_alternative_wording() -> AlternativeWording:
    return load_data_file(DATA_DIRECTORY / "alternatives.yaml", AlternativeWording)


class AlternativeSelector:
    """Offers each of the case's example responses at most once in a Review."""

    def __init__(self, record: SessionRecord, renderer: TemplateRenderer) -> None:
        self._record = record
        self._renderer = renderer
        self._wording = load_alternative_wording()
        self._approach_templates = load_approach_rules(record.approach).alternatives
        self._offered_examples: set[str] = set()

    def select_alternative(self, rated: RatedExchange) -> str | None:
        """Return None for a turn that nothing at hand would improve."""
        if rated.rating.value == EXCEPTIONAL_RATING:
            return None
        kind = self._select_kind(rated)
        for example in self._iterate_examples(rated.exchange, kind):
            if example not in self._offered_examples and not self._was_said(
                example, rated.exchange
            ):
                self._offered_examples.add(example)
                return example
        if rated.rating.value == SKILFUL_RATING:
            return None
        values = _build_template_values(rated.exchange)
        for templates in self._iterate_templates(rated.exchange, kind):
            if alternative := self._renderer.render_variant(templates, values):
                return alternative.text
        return None

    def _select_kind(self, rated: RatedExchange) -> AlternativeKind:
        rule = rated.rating.deciding_rule
        kind = next(
            (
                situation.kind
                for situation in self._wording.situations
                if situation.matches_features(rated.rating.features)
            ),
            rule.alternative if rule else AlternativeKind.REFLECTION,
        )
        if kind is AlternativeKind.OPENING and self._record.case.profile.session_number > 1:
            return AlternativeKind.RETURNING_OPENING
        return kind

    def _iterate_examples(self, exchange: Exchange, kind: AlternativeKind) -> Iterator[str]:
        """Yield the responses that the case's author wrote for this moment, best fit first."""
        client_turn = exchange.previous_client_turn
        if kind not in AUTHORED_KINDS or client_turn is None or _is_bare_reaction(client_turn):
            return
        theme_id = exchange.state_before.theme_id
        if kind is AlternativeKind.APPROACH and theme_id in exchange.state_before.disclosure_levels:
            yield self._record.case.themes[theme_id].example_responses[self._record.approach]
        if examples := _get_examples(client_turn):
            is_reflection = kind is AlternativeKind.REFLECTION
            yield examples.reflection if is_reflection else examples.open_question
            yield examples.open_question if is_reflection else examples.reflection

    def _iterate_templates(self, exchange: Exchange, kind: AlternativeKind) -> Iterator[Templates]:
        client_turn = exchange.previous_client_turn
        reaction_kind = client_turn.plan.reaction_kind if client_turn else None
        if (
            kind in AUTHORED_KINDS
            and client_turn
            and reaction_kind
            and _is_bare_reaction(client_turn)
        ):
            yield self._wording.by_reaction.get(reaction_kind, ())
            yield self._wording.by_reaction[ReactionKind.NOTHING_TO_ADD]
        yield self._wording.by_kind.get(kind, self._approach_templates)
        yield self._wording.by_reaction[ReactionKind.NOTHING_TO_ADD]

    def _was_said(self, example: str, exchange: Exchange) -> bool:
        """Return whether the user said much the same at this turn or an earlier one."""
        return any(
            fuzz.token_sort_ratio(normalize_text(example), normalize_text(earlier.text))
            >= MIN_DUPLICATE_SIMILARITY
            for earlier in self._record.exchanges[: exchange.turn_number]
        )


def _is_bare_reaction(client_turn: ClientTurn) -> bool:
    return client_turn.plan.answer is None and client_turn.plan.disclosure is None


def _get_examples(client_turn: ClientTurn) -> ExampleResponses | None:
    return client_turn.plan.disclosure.example_responses if client_turn.plan.disclosure else None


def _build_template_values(exchange: Exchange) -> TemplateValues:
    client_turn = exchange.previous_client_turn
    quotation = quote_client_turn(client_turn) if client_turn else None
    recent_turns = reversed(exchange.earlier_client_turns[-EXAMPLE_LOOKBACK_TURN_COUNT:])
    examples = next(filter(None, map(_get_examples, recent_turns)), None)
    return {
        "client_words": quotation.text if quotation else None,
        "recent_reflection": examples.reflection if examples else None,
        "recent_question": examples.open_question if examples else None,
    }
