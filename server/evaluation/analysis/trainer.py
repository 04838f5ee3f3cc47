"""Trains all six models, on the project's examples and any part of the public data."""

from collections.abc import Sequence

from evaluation.analysis.datasets import AnnomiTurn, Example, PairStatement, load_example_statements
from evaluation.analysis.fitting import Sample
from evaluation.analysis.group_training import (
    build_composed_samples,
    build_spontaneous_samples,
    train_group_model,
)
from evaluation.analysis.pair_examples import tag_pair_responses
from evaluation.analysis.reflection_training import train_depth_model, train_relevance_model
from evaluation.analysis.sentence_training import train_boundary_model, train_sentence_model
from evaluation.analysis.stance_training import train_stance_model
from sitwith.turn_analysis.trained_models import AnalysisModels


class Trainer:
    """Does the work that needs no AnnoMI turns once, so that a fold repeats only the rest."""

    def __init__(
        self, examples: Sequence[Example], pair_statements: Sequence[PairStatement] = ()
    ) -> None:
        self._boundary = train_boundary_model(examples)
        self._sentence = train_sentence_model(examples)
        self._stance = train_stance_model(examples, pair_statements)
        if pair_statements:
            pair_examples = tag_pair_responses(pair_statements, self._sentence, self._boundary)
            examples = [*examples, *pair_examples]
            self._sentence = train_sentence_model(examples)
        statements = load_example_statements()
        self._depth = train_depth_model([*statements, *pair_statements])
        self._relevance = train_relevance_model([statements, pair_statements])
        self._composed_samples = list(build_composed_samples(examples, self._boundary))
        self._samples_by_turn: dict[AnnomiTurn, list[Sample]] = {}

    def train_models(self, annomi_turns: Sequence[AnnomiTurn] = ()) -> AnalysisModels:
        samples = list(self._composed_samples)
        for turn in annomi_turns:
            if turn not in self._samples_by_turn:
                turn_samples = build_spontaneous_samples(turn, self._sentence, self._boundary)
                self._samples_by_turn[turn] = list(turn_samples)
            samples.extend(self._samples_by_turn[turn])
        return AnalysisModels(
            boundary=self._boundary,
            sentence=self._sentence,
            group=train_group_model(samples),
            depth=self._depth,
            relevance=self._relevance,
            stance=self._stance,
        )
