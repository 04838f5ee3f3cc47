"""Compares a question with the example questions of a follow-up."""

from functools import lru_cache

from sitwith.simulation.planning.sentence_intents import Question
from sitwith.turn_analysis.intents.classifier import classify_intent
from sitwith.turn_analysis.intents.features import QUESTION_WORDS
from sitwith.turn_analysis.normalization import (
    extract_content_stems,
    extract_specific_stems,
    stem_words,
    tokenize,
)

FUNCTION_WORD_WEIGHT = 0.25
QUESTION_WORD_WEIGHT = 0.8
COMMON_WORD_WEIGHT = 1.0
SPECIFIC_WORD_WEIGHT = 1.5
SHARED_INTENT_BONUS = 0.3
MINIMUM_COVERAGE = 0.45


def match_example_questions(question: Question, examples: tuple[str, ...]) -> float:
    """Return about 1 if `question` asks what one of `examples` asks, and 0 if it does not."""
    return max((_match_example(question, example) for example in examples), default=0)


def _match_example(question: Question, example: str) -> float:
    question_weights = _weigh_stems(question.text)
    example_weights = _weigh_stems(example)
    shared_weight = sum(weight for stem, weight in example_weights.items() if stem in question_weights)
    coverage = shared_weight / sum(example_weights.values())
    if coverage < MINIMUM_COVERAGE:
        return 0
    # Real questions are wordier than examples, so their extra words count for little.
    precision = shared_weight / sum(question_weights.values())
    shares_intent = question.intent_id is not None and question.intent_id == classify_intent(example)
    return float(coverage * precision**0.3) + SHARED_INTENT_BONUS * shares_intent


@lru_cache(maxsize=20_000)
def _weigh_stems(text: str) -> dict[str, float]:
    stems = stem_words(tokenize(text))
    return {
        **dict.fromkeys(stems, FUNCTION_WORD_WEIGHT),
        **{stem: QUESTION_WORD_WEIGHT for stem in stems if stem in QUESTION_WORDS},
        **dict.fromkeys(extract_content_stems(text), COMMON_WORD_WEIGHT),
        **dict.fromkeys(extract_specific_stems(text), SPECIFIC_WORD_WEIGHT),
    }
