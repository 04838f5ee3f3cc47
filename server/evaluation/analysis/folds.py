"""Cross-validation folds: models trained without a part of the public data, and that part."""

from collections.abc import Iterator
from pathlib import Path

from sklearn.model_selection import GroupKFold, KFold

from evaluation.analysis.datasets import (
    AnnomiTurn,
    PairStatement,
    load_annomi_turns,
    load_examples,
    load_pair_statements,
)
from evaluation.analysis.trainer import Trainer
from sitwith.turn_analysis.trained_models import AnalysisModels

FOLD_COUNT = 5


def iterate_annomi_folds(data_directory: Path) -> Iterator[tuple[AnalysisModels, list[AnnomiTurn]]]:
    """Split AnnoMI by transcript."""
    turns, statements = load_annomi_turns(data_directory), load_pair_statements(data_directory)
    trainer = Trainer(load_examples(), statements)
    splits = GroupKFold(FOLD_COUNT).split(turns, groups=[turn.transcript_id for turn in turns])
    for training_indexes, test_indexes in splits:
        models = trainer.train_models([turns[index] for index in training_indexes])
        yield models, [turns[index] for index in test_indexes]


def iterate_pair_folds(
    data_directory: Path,
) -> Iterator[tuple[AnalysisModels, list[PairStatement]]]:
    """Split PAIR by client statement."""
    turns, statements = load_annomi_turns(data_directory), load_pair_statements(data_directory)
    splits = KFold(FOLD_COUNT, shuffle=True, random_state=0).split(statements)
    for training_indexes, test_indexes in splits:
        trainer = Trainer(load_examples(), [statements[index] for index in training_indexes])
        yield trainer.train_models(turns), [statements[index] for index in test_indexes]
