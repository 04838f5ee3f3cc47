"""Chooses words that the user could have said, given the client's turn and the approach."""

from functools import cache

from pydantic import Field
from rapidfuzz import fuzz, process

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.feedback.feature_extraction import is_reflection
from sitwith.feedback.features import Condition, DataModel
from sitwith.feedback.quotations import list_content_sentences
from sitwith.feedback.rating import SKILFUL_RATING
from sitwith.feedback.restatement import restate_in_second_person
from sitwith.feedback.rubric import (
    DATA_DIRECTORY,
    AlternativeKind,
    Templates,
    load_approach_rules,
    load_data_file,
)
from sitwith.feedback.session_record import Exchange, RatedExchange, SessionRecord
from sitwith.feedback.templates import TemplateRenderer, TemplateValues
from sitwith.simulation.case_index import build_case_index
from sitwith.turn_analysis.emotions import find_emotions
from sitwith.turn_analysis.enums import EmotionFamily, TechniqueKind
from sitwith.turn_analysis.normalization import normalize_text
from sitwith.turn_analysis.schemas import TurnAnalysis

# From 0 to 100. An example response at least this similar to a user turn is not offered.
MIN_DUPLICATE_SIMILARITY = 75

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
    technique_examples: dict[TechniqueKind, str] = Field(min_length=len(TechniqueKind))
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
        examples = {
            placeholder: example
            for placeholder, example in self._find_examples(rated.exchange).items()
            if example not in self._offered_texts and not self._was_said(example, rated.exchange)
        }
        values = {**examples, **self._compose_responses(rated.exchange)}
        alternative = ""
        for templates in self._list_tiers(rated):
            alternative = self._renderer.render_variant(templates, values).text or alternative
            if alternative and alternative not in self._offered_texts:
                break
        self._offered_texts |= {
            alternative,
            *(text for text in examples.values() if text in alternative),
        }
        return alternative or None

    def _list_tiers(self, rated: RatedExchange) -> tuple[Templates, ...]:
        kind = self._select_kind(rated)
        tiers = self._wording.tiers_by_kind[kind] if kind else ()
        if kind not in CONTENT_KINDS:
            return tiers
        if not any(turn.plan.disclosure for turn in rated.exchange.earlier_client_turns):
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

    def _find_examples(self, exchange: Exchange) -> dict[str, str]:
        """Return the example responses for this moment, by placeholder."""
        case, state = self._record.case, exchange.state_before
        case_index = build_case_index(case)
        client_turn = exchange.previous_client_turn
        parts = client_turn.plan.parts if client_turn else ()
        entry = case_index.entries_by_id.get(parts[-1].utterance_id) if parts else None

        examples: dict[str, str] = {}
        if recent := case_index.get_disclosure(state.last_disclosure_id):
            examples |= {
                "recent_reflection": recent.reflection,
                "recent_question": recent.open_question,
            }
        if entry and entry.disclosure:
            relation = "own" if entry.utterance is entry.disclosure else "related"
            examples[f"{relation}_reflection"] = entry.disclosure.reflection
            examples[f"{relation}_question"] = entry.disclosure.open_question
        if state.theme_id in state.disclosure_levels:
            relation = "own" if entry and entry.theme_id == state.theme_id else "recent"
            responses = case.themes[state.theme_id].example_responses
            examples[f"{relation}_theme_response"] = responses[self._record.approach]
        if technique_kind := exchange.analysis.technique_kind:
            examples["technique_example"] = self._wording.technique_examples[technique_kind]
        return examples

    def _compose_responses(self, exchange: Exchange) -> TemplateValues:
        """Build responses from the client's own words, for a turn that has no example."""
        client_turn = exchange.previous_client_turn
        if (
            client_turn is None
            or client_turn.is_bare_reaction
            or not exchange.analysis.client_emotions
        ):
            return {}
        sentences = list_content_sentences(client_turn)
        spoken_emotions = find_emotions(" ".join(sentences))
        reflections = [
            template
            for emotion in spoken_emotions[:1]
            for template in self._wording.feeling_reflections.get(emotion.family, ())
        ]
        return {
            "restatement": restate_in_second_person(sentences),
            "feeling_reflection": self._renderer.render_variant(reflections, {}).text,
            "approach_response": self._renderer.render_variant(self._approach_templates, {}).text,
        }

    def _was_said(self, example: str, exchange: Exchange) -> bool:
        """Return whether the user said much the same at this turn or an earlier one."""
        match = process.extractOne(
            example,
            {earlier.text for earlier in self._record.exchanges[: exchange.turn_number]},
            scorer=fuzz.token_sort_ratio,
            processor=normalize_text,
            score_cutoff=MIN_DUPLICATE_SIMILARITY,
        )
        return match is not None


def _select_rewording_kind(analysis: TurnAnalysis) -> AlternativeKind | None:
    """A skilful turn is offered only another wording of the same skill."""
    if analysis.technique_kind:
        return AlternativeKind.OTHER_TECHNIQUE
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
