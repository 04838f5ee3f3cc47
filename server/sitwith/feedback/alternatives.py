"""Chooses words that the user could have said, given the client's turn and the approach."""

from functools import cache

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.feedback.example_responses import find_example_responses, was_said
from sitwith.feedback.feature_extraction import ObservedTurn, is_reflection
from sitwith.feedback.features import Condition, DataModel
from sitwith.feedback.quotations import list_content_sentences, quote_client_turn
from sitwith.feedback.rating import SKILFUL_RATING, SOUND_RATING, rate_turn
from sitwith.feedback.restatement import restate_in_second_person
from sitwith.feedback.rubric import (
    DATA_DIRECTORY,
    AlternativeKind,
    Templates,
    load_approach_rules,
    load_data_file,
)
from sitwith.feedback.session_record import ClientTurn, Exchange, RatedExchange, SessionRecord
from sitwith.feedback.templates import TemplateRenderer, TemplateValues
from sitwith.simulation.reply_plan import SceneEvent
from sitwith.simulation.turn_context import build_turn_context
from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.emotions import find_emotions
from sitwith.turn_analysis.enums import EmotionFamily
from sitwith.turn_analysis.schemas import TurnAnalysis

MAX_INVITATION_TURN_NUMBER = 2
MAX_ECHOED_WORD_COUNT = 12

# The kinds that respond to what the client said, and so need the client to have said something.
CONTENT_KINDS = (
    AlternativeKind.REFLECTION,
    AlternativeKind.OPEN_QUESTION,
    AlternativeKind.APPROACH,
)


class SituationAlternative(Condition):
    kind: AlternativeKind


class AlternativeWording(DataModel):
    situations: tuple[SituationAlternative, ...]
    tiers_by_kind: dict[AlternativeKind, tuple[Templates, ...]]
    by_reaction: dict[ReactionKind, Templates]
    feeling_reflections: dict[EmotionFamily, Templates]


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
        self._offered_texts: set[str] = set()

    def select_alternative(self, rated: RatedExchange) -> str | None:
        """Return None for a turn that nothing at hand would improve."""
        exchange = rated.exchange
        examples = find_example_responses(self._record, exchange)
        unused_examples = {
            placeholder: example
            for placeholder, example in examples.items()
            if example not in self._offered_texts and not was_said(example, self._record, exchange)
        }
        values = {**unused_examples, **self._compose_responses(exchange)}
        alternative = self._choose_candidate(self._list_tiers(rated), values, exchange)
        if alternative:
            self._offered_texts.add(alternative)
            self._offered_texts.update(text for text in examples.values() if text in alternative)
        return alternative

    def _choose_candidate(
        self, tiers: tuple[Templates, ...], values: TemplateValues, exchange: Exchange
    ) -> str | None:
        """Return the first candidate that is new and sound, or else the last, which is general."""
        # Each call renders the least used template, so a tier's calls go through all of them.
        texts = (self._renderer.render_variant(tier, values).text for tier in tiers for _ in tier)
        candidate = None
        for candidate in filter(None, texts):
            if candidate not in self._offered_texts and self._is_sound(candidate, exchange):
                break
        return candidate

    def _list_tiers(self, rated: RatedExchange) -> tuple[Templates, ...]:
        kind = self._select_kind(rated)
        tiers = self._wording.tiers_by_kind[kind] if kind else ()
        if kind not in CONTENT_KINDS:
            return tiers
        is_start = rated.exchange.turn_number <= MAX_INVITATION_TURN_NUMBER
        if is_start and not any(map(_tells_story, rated.exchange.earlier_client_turns)):
            tiers = self._wording.tiers_by_kind[AlternativeKind.INVITATION]
        reaction_kind = _find_reaction_to_address(self._record, rated.exchange)
        return (
            (self._wording.by_reaction.get(reaction_kind, ()), *tiers) if reaction_kind else tiers
        )

    def _select_kind(self, rated: RatedExchange) -> AlternativeKind | None:
        rating = rated.rating
        rule_kind = (
            rating.deciding_rule.alternative if rating.deciding_rule else AlternativeKind.REFLECTION
        )
        situations = self._wording.situations
        kind = next(
            (item.kind for item in situations if item.matches_features(rating.features)), rule_kind
        )
        if rating.value >= SKILFUL_RATING:
            can_reword = rating.value == SKILFUL_RATING and kind in CONTENT_KINDS
            return _select_rewording_kind(rated.exchange.analysis) if can_reword else None
        if kind is AlternativeKind.OPENING and self._record.case.profile.session_number > 1:
            return AlternativeKind.RETURNING_OPENING
        return kind

    def _is_sound(self, alternative: str, exchange: Exchange) -> bool:
        """Rate `alternative` as "Try this turn again" would, so that the two do not disagree."""
        context = build_turn_context(self._record.case, exchange.state_before)
        analysis = analyze_turn(alternative, exchange.state_before.previous_client_text, context)
        earlier = [item.analysis for item in self._record.exchanges[: exchange.turn_number - 1]]
        turn = ObservedTurn(analysis, exchange.situation)
        return rate_turn(self._record.approach, turn, earlier).value >= SOUND_RATING

    def _compose_responses(self, exchange: Exchange) -> TemplateValues:
        """Build responses from the client's own words, for a turn that has no example."""
        client_turn = exchange.previous_client_turn
        if client_turn is None or client_turn.is_bare_reaction:
            return {}
        quotation = quote_client_turn(client_turn)
        words = quotation.text if quotation else ""
        is_echoable = len(words.split()) <= MAX_ECHOED_WORD_COUNT and not words.endswith("?")
        values = {"client_words": words if is_echoable else None}
        if not exchange.analysis.client_emotions:
            return values
        sentences = list(filter(find_emotions, list_content_sentences(client_turn)))
        spoken_emotions = find_emotions(" ".join(sentences))
        reflections = [
            template
            for emotion in spoken_emotions[:1]
            for template in self._wording.feeling_reflections.get(emotion.family, ())
        ]
        return values | {
            "restatement": restate_in_second_person(sentences),
            "feeling_reflection": self._renderer.render_variant(reflections, {}).text,
            "approach_response": self._renderer.render_variant(self._approach_templates, {}).text,
        }


def _tells_story(client_turn: ClientTurn) -> bool:
    is_contracting = client_turn.plan.scene_event is SceneEvent.CONFIDENTIALITY_QUESTION
    return client_turn.is_new_disclosure and not is_contracting


def _select_rewording_kind(analysis: TurnAnalysis) -> AlternativeKind | None:
    """A skilful turn is offered only another wording of the same skill."""
    if analysis.technique_kind:
        return None
    if is_reflection(analysis):
        return AlternativeKind.OTHER_REFLECTION
    return AlternativeKind.OTHER_QUESTION if analysis.has_tag(SkillTag.OPEN_QUESTION) else None


def _find_reaction_to_address(record: SessionRecord, exchange: Exchange) -> ReactionKind | None:
    """Return the reaction of a client turn that does nothing but react to the turn before it."""
    client_turn = exchange.previous_client_turn
    if client_turn is None or client_turn.plan.disclosure:
        return None
    if client_turn.is_bare_reaction:
        return client_turn.plan.reaction_kind
    previous_exchanges = record.exchanges[: exchange.turn_number - 1][-1:]
    answers_advice = any(
        SkillErrorCode.PREMATURE_ADVICE in item.analysis.skill_error_codes
        for item in previous_exchanges
    )
    return ReactionKind.ADVICE if answers_advice else None
