"""Words the card of each rated turn."""

from enum import StrEnum, auto
from functools import cache

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.feedback.alternatives import AlternativeSelector
from sitwith.feedback.evidence import find_evidence
from sitwith.feedback.features import DataModel, TurnFlag
from sitwith.feedback.quotations import (
    quote_client_turn,
    quote_phrase,
    quote_sentence,
)
from sitwith.feedback.rating import SOUND_RATING, UNHELPFUL_RATING
from sitwith.feedback.rubric import DATA_DIRECTORY, Rule, Templates, load_data_file
from sitwith.feedback.schemas import FeedbackCard
from sitwith.feedback.session_record import Exchange, RatedExchange, SessionRecord
from sitwith.feedback.templates import RenderedText, TemplateRenderer, TemplateValues, join_texts


class Outcome(StrEnum):
    """What the client's reply showed. It is reported on the card and never changes the rating."""

    WENT_DEEPER = auto()
    PULLED_BACK = auto()
    RUPTURE_STARTED = auto()
    RUPTURE_REPAIRED = auto()
    CORRECTED_FEELING = auto()
    NOT_READY = auto()


class CardWording(DataModel):
    no_strength: Templates
    default_strengths: Templates
    default_rationales: Templates
    context_notes: Templates
    uncertainty_notes: Templates
    keep_suggestion: str
    outcomes: dict[Outcome, Templates]


@cache
def load_card_wording() -> CardWording:
    return load_data_file(DATA_DIRECTORY / "cards.yaml", CardWording)


class CardWriter:
    """Writes the cards of one Review. It remembers its wording, so that cards differ."""

    def __init__(self, record: SessionRecord) -> None:
        self._wording = load_card_wording()
        self._renderer = TemplateRenderer(record.case.profile, record.final_state.seed)
        self._alternative_selector = AlternativeSelector(record, self._renderer)
        self._written_texts: set[tuple[str, str]] = set()

    def write_card(self, rated: RatedExchange) -> FeedbackCard:
        exchange = rated.exchange
        strength = self._write_strength(rated)
        rationale = self._write_rationale(rated)
        is_duplicate = (strength.text, rationale.text) in self._written_texts
        self._written_texts.add((strength.text, rationale.text))
        if is_duplicate or not (strength.quotations or rationale.quotations):
            rationale = join_texts(self._render(self._wording.context_notes, exchange), rationale)
        alternative = self._alternative_selector.select_alternative(rated)
        return FeedbackCard(
            turn_id=exchange.turn_id,
            turn_number=exchange.turn_number,
            skill_tag=exchange.analysis.skill_tag,
            skill_error_codes=list(exchange.analysis.skill_error_codes)
            if rated.rating.value <= SOUND_RATING
            else [],
            rating=rated.rating.value,
            strength=strength.text,
            rationale=rationale.text,
            suggestion=alternative or self._wording.keep_suggestion,
            has_alternative=alternative is not None,
            quotations=[*strength.quotations, *rationale.quotations],
        )

    def _write_strength(self, rated: RatedExchange) -> RenderedText:
        for rule in _list_strength_rules(rated):
            if strength := self._render(rule.strengths, rated.exchange, rule):
                return strength
        is_sound = rated.rating.value >= SOUND_RATING
        templates = self._wording.default_strengths if is_sound else self._wording.no_strength
        return self._render(templates, rated.exchange)

    def _write_rationale(self, rated: RatedExchange) -> RenderedText:
        exchange, rating = rated.exchange, rated.rating
        rule = rating.deciding_rule
        reason = self._render(rule.rationales if rule else (), exchange, rule)
        if (
            TurnFlag.UNCERTAIN in rating.features.flags
            and UNHELPFUL_RATING < rating.value <= SOUND_RATING
        ):
            note_templates = self._wording.uncertainty_notes
        else:
            outcome = detect_outcome(rated)
            note_templates = self._wording.outcomes[outcome] if outcome else ()
        return join_texts(
            reason or self._render(self._wording.default_rationales, exchange),
            self._render(note_templates, exchange),
        )

    def _render(
        self, templates: Templates, exchange: Exchange, rule: Rule | None = None
    ) -> RenderedText:
        return self._renderer.render_variant(templates, build_template_values(exchange, rule))


def build_template_values(exchange: Exchange, rule: Rule | None) -> TemplateValues:
    client_turn = exchange.previous_client_turn
    client_quote = quote_client_turn(client_turn) if client_turn else None
    is_salient = (
        client_turn and not client_turn.is_bare_reaction and exchange.analysis.client_emotions
    )
    risk_turns = [turn for turn in exchange.earlier_client_turns if turn.is_about_risk]
    rupture_turns = [turn for turn in exchange.earlier_client_turns if turn.starts_rupture]
    feeling = next((emotion.word for emotion in exchange.analysis.emotions), None)
    jargon_term = next(iter(exchange.analysis.jargon_terms), None)
    return {
        "turn_number": str(exchange.turn_number),
        "user_quote": quote_sentence(exchange.turn_id, find_evidence(exchange, rule)),
        "feeling_quote": quote_phrase(exchange.turn_id, exchange.text, feeling),
        "jargon_quote": quote_phrase(exchange.turn_id, exchange.text, jargon_term),
        "client_quote": client_quote,
        "salient_quote": client_quote if is_salient else None,
        "risk_quote": quote_client_turn(risk_turns[-1]) if risk_turns else None,
        "rupture_quote": quote_client_turn(rupture_turns[-1]) if rupture_turns else None,
        "reply_quote": quote_client_turn(exchange.reply),
    }


def detect_outcome(rated: RatedExchange) -> Outcome | None:
    """Return what the reply showed, if this turn can fairly be said to have caused it."""
    reply = rated.exchange.reply
    if reply.plan.scene_event:
        return None
    if reply.plan.reaction_kind is ReactionKind.EMOTION_CORRECTED:
        return Outcome.CORRECTED_FEELING
    if rated.rating.value < SOUND_RATING:
        if reply.starts_rupture:
            return Outcome.RUPTURE_STARTED
        has_withdrawn = rated.exchange.trust_change < 0 and reply.is_bare_reaction
        return Outcome.PULLED_BACK if has_withdrawn else None
    if reply.state_before.is_ruptured and not reply.state_after.is_ruptured:
        return Outcome.RUPTURE_REPAIRED
    if reply.plan.reaction_kind is ReactionKind.THEME_LOCKED:
        return Outcome.NOT_READY
    is_deeper = reply.is_new_disclosure and reply.disclosure_level is not DisclosureLevel.FACTUAL
    return Outcome.WENT_DEEPER if is_deeper and rated.rating.value > SOUND_RATING else None


def _list_strength_rules(rated: RatedExchange) -> list[Rule]:
    """Order the rules that can say what worked, so that the faulted words are not praised."""
    merits = rated.rating.merits
    if not rated.rating.faults or rated.rating.value >= SOUND_RATING:
        return list(merits)
    faulted_sentences = {find_evidence(rated.exchange, fault) for fault in rated.rating.faults}
    unaffected_merits = [
        merit for merit in merits if find_evidence(rated.exchange, merit) not in faulted_sentences
    ]
    if rated.rating.value == UNHELPFUL_RATING:
        return list(unaffected_merits)
    # A fault without strengths of its own is one of timing, and leaves the wording's merits intact.
    return [*unaffected_merits, *rated.rating.faults, *merits]
