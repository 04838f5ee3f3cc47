"""Compares a question with the example questions of an answer."""

from functools import cache, lru_cache
from typing import NamedTuple

from sitwith.simulation.planning.sentence_intents import Question
from sitwith.turn_analysis.intents.classifier import classify_intent
from sitwith.turn_analysis.intents.features import QUESTION_WORDS, generalize_stem
from sitwith.turn_analysis.normalization import (
    extract_content_stems,
    extract_specific_stems,
    stem_words,
    tokenize_text,
)

FUNCTION_WORD_WEIGHT = 1
QUESTION_WORD_WEIGHT = 3
COMMON_WORD_WEIGHT = 4
SPECIFIC_WORD_WEIGHT = 6
SHARED_INTENT_BONUS = 0.3
MINIMUM_COVERAGE = 0.45
# Real questions are wordier than examples, so their extra words count for little.
PRECISION_EXPONENT = 0.3


class _WeightedTerms(NamedTuple):
    weights: dict[str, int]
    total_weight: int


def match_example_questions(question: Question, examples: tuple[str, ...]) -> float:
    """Return about 1 if `question` asks what one of `examples` asks, and 0 if it does not."""
    question_terms = _weigh_terms(question.text)
    similarities = [0.0]
    for example_terms, example_intent_id in _analyze_examples(examples):
        shared_terms = example_terms.weights.keys() & question_terms.weights.keys()
        shared_weight = sum(map(example_terms.weights.__getitem__, shared_terms))
        coverage = shared_weight / example_terms.total_weight
        if coverage < MINIMUM_COVERAGE:
            continue
        similarity = coverage * (shared_weight / question_terms.total_weight) ** PRECISION_EXPONENT
        if question.intent_id and question.intent_id == example_intent_id:
            similarity += SHARED_INTENT_BONUS * coverage
        elif question.intent_id:
            # A question with another intent has to match closely.
            similarity *= coverage
        similarities.append(similarity)
    return max(similarities)


@cache
def _analyze_examples(examples: tuple[str, ...]) -> list[tuple[_WeightedTerms, str | None]]:
    return [(_weigh_terms(example), classify_intent(example)) for example in examples]


@lru_cache(maxsize=256)
def _weigh_terms(text: str) -> _WeightedTerms:
    stems = stem_words(tokenize_text(text))
    stem_weights = {
        **dict.fromkeys(stems, FUNCTION_WORD_WEIGHT),
        **{stem: QUESTION_WORD_WEIGHT for stem in stems if stem in QUESTION_WORDS},
        **dict.fromkeys(extract_content_stems(text), COMMON_WORD_WEIGHT),
        **dict.fromkeys(extract_specific_stems(text), SPECIFIC_WORD_WEIGHT),
    }
    weights = {_select_term(stem): weight for stem, weight in stem_weights.items()}
    return _WeightedTerms(weights, sum(weights.values()))


def _select_term(stem: str) -> str:
    """A relation keeps its own stem: a question about a mother is not one about a father."""
    term = generalize_stem(stem)
    return stem if term == "<person>" else term
