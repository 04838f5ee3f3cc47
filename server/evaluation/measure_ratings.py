"""Measures the rubric's ratings on PAIR, with analysis models that were not trained on the fold.

Run `python -m evaluation.measure_ratings DATA_DIRECTORY`.
"""

import argparse
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from functools import partial
from pathlib import Path
from random import Random
from statistics import fmean

from scipy.stats import spearmanr

from evaluation.analysis.datasets import PairStatement
from evaluation.analysis.folds import iterate_pair_folds
from evaluation.rate_transcripts import Analyzer, Transcript, rate_transcript
from sitwith.core.enums import Approach, Speaker
from sitwith.core.transcript import TranscriptTurn
from sitwith.feedback.rating import SKILFUL_RATING
from sitwith.turn_analysis.analyzer import analyze_turn

LEVEL_NAMES = ("not a reflection", "simple reflection", "complex reflection")
MISMATCHED = "written for another statement"


def iterate_responses(statements: Sequence[PairStatement]) -> Iterator[tuple[str, str, str]]:
    """Yield (group, client text, response). Each reflection is also mismatched once."""
    random = Random(0)
    for statement in statements:
        levels = (
            statement.non_reflections,
            statement.simple_reflections,
            statement.complex_reflections,
        )
        for level_name, responses in zip(LEVEL_NAMES, levels, strict=True):
            yield from ((level_name, statement.prompt, response) for response in responses)
        other_prompts = [other.prompt for other in statements if other.prompt != statement.prompt]
        for reflection in statement.reflections:
            yield MISMATCHED, random.choice(other_prompts), reflection


def rate_response(analyzer: Analyzer, approach: Approach, client_text: str, response: str) -> int:
    turns = [TranscriptTurn(Speaker.CLIENT, client_text), TranscriptTurn(Speaker.USER, response)]
    return rate_transcript(Transcript(approach=approach, turns=turns), analyzer).items[0].rating


def print_report(approach: Approach, ratings: dict[str, list[int]]) -> None:
    pairs = [(level, rating) for level, name in enumerate(LEVEL_NAMES) for rating in ratings[name]]
    mismatched_share = fmean(rating >= SKILFUL_RATING for rating in ratings[MISMATCHED])
    print(f"{approach}: Spearman {spearmanr(pairs).statistic:.3f} on {len(pairs)} responses")
    print(f"  reflections {MISMATCHED} and rated 4 or 5: {mismatched_share:.1%}")
    for group, values in ratings.items():
        print(f"  ratings, {group}: {dict(sorted(Counter(values).items()))}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument(
        "--approaches",
        nargs="+",
        type=Approach,
        default=[Approach.MOTIVATIONAL_INTERVIEWING, Approach.PERSON_CENTRED],
    )
    arguments = parser.parse_args()

    ratings: dict[Approach, dict[str, list[int]]] = defaultdict(lambda: defaultdict(list))
    for models, statements in iterate_pair_folds(arguments.data_directory):
        analyzer = partial(analyze_turn, models=models)
        for group, client_text, response in iterate_responses(statements):
            for approach in arguments.approaches:
                rating = rate_response(analyzer, approach, client_text, response)
                ratings[approach][group].append(rating)
    for approach, approach_ratings in ratings.items():
        print_report(approach, approach_ratings)


if __name__ == "__main__":
    main()
