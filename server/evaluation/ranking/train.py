"""Trains the ranking model on every case's prompts and labelled sessions."""

import argparse
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from itertools import chain

import numpy as np

from evaluation.ranking.encoder_examples import CaseExamples, build_encoder_examples
from evaluation.ranking.encoder_training import train_encoder
from evaluation.ranking.network_examples import Shortlist, build_shortlists
from evaluation.ranking.network_training import score_shortlists, train_network
from evaluation.ranking.replay import replay_sessions
from sitwith.clients.case_loader import load_cases
from sitwith.simulation.ranking.entry_table import ABSENT
from sitwith.simulation.ranking.model import MODEL_PATH, RankingModel, save_ranking_model
from sitwith.simulation.ranking.text_encoder import TextEncoder

FOLD_COUNT = 3
HELD_OUT_SESSION_INTERVAL = 5


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evaluation.ranking.train", description=__doc__)
    parser.add_argument(
        "--measure", action="store_true", help="report on held-out sessions, and save nothing"
    )
    arguments = parser.parse_args()
    encoder, shortlists = prepare_shortlists()
    if arguments.measure:
        print(f"First choice known to fit: {measure_first_choices(shortlists):.1%}")
        return
    save_ranking_model(RankingModel(encoder, *train_network(shortlists)))
    print(f"{len(shortlists)} shortlists, {MODEL_PATH.stat().st_size // 1024} KiB")


def prepare_shortlists() -> tuple[TextEncoder, list[Shortlist]]:
    """Return the final encoder, and shortlists from encoders that each skipped their fold."""
    with ProcessPoolExecutor() as executor:
        cases = list(executor.map(_build_encoder_examples, load_cases()))
        encoder, *fold_encoders = executor.map(
            partial(_train_encoder, cases), (None, *range(FOLD_COUNT))
        )
        shortlists = executor.map(partial(_build_shortlists, fold_encoders), load_cases())
        return encoder, list(chain.from_iterable(shortlists))


def measure_first_choices(shortlists: Sequence[Shortlist]) -> float:
    """Return a lower bound of the share that fit, since labellers saw only a few candidates."""
    training = [item for item in shortlists if item.session_index % HELD_OUT_SESSION_INTERVAL]
    held_out = [
        item
        for item in shortlists
        if item.session_index % HELD_OUT_SESSION_INTERVAL == 0 and not item.is_stock_question
    ]
    choices = score_shortlists(held_out, *train_network(training)).argmax(axis=1)
    return float(np.mean([item.fits[i] for item, i in zip(held_out, choices, strict=True)]))


def _build_encoder_examples(case_id: str) -> CaseExamples:
    case = load_cases()[case_id]
    return build_encoder_examples(case, list(replay_sessions(case)))


def _train_encoder(cases: Sequence[CaseExamples], skipped_fold: int | None) -> TextEncoder:
    def skip_fold(case: CaseExamples) -> CaseExamples:
        indexes = case.session_indexes
        is_kept = (indexes == ABSENT) | (indexes % FOLD_COUNT != skipped_fold)
        return case.select_queries(np.flatnonzero(is_kept))

    return train_encoder(list(map(skip_fold, cases)))


def _build_shortlists(fold_encoders: Sequence[TextEncoder], case_id: str) -> list[Shortlist]:
    case = load_cases()[case_id]
    all_turns = list(replay_sessions(case))
    shortlists: list[Shortlist] = []
    for fold, encoder in enumerate(fold_encoders):
        turns = [turn for turn in all_turns if turn.session_index % FOLD_COUNT == fold]
        shortlists.extend(build_shortlists(case, turns, encoder))
    return shortlists


if __name__ == "__main__":
    main()
