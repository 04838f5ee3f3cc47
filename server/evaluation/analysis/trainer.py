"""Trains all five models, on the project's examples and any part of the public data."""

from collections.abc import Iterator, Sequence

from sklearn.linear_model import LogisticRegression

from evaluation.analysis.datasets import (
    AnnomiTurn,
    Example,
    PairStatement,
    list_input_forms,
)
from evaluation.analysis.fitting import Sample, fit_linear_model
from evaluation.analysis.reflection_training import train_depth_model, train_relevance_model
from evaluation.analysis.sentence_training import train_boundary_model, train_sentence_model
from sitwith.turn_analysis.enums import SkillGroup
from sitwith.turn_analysis.linear_model import LinearModel, get_best_label
from sitwith.turn_analysis.primary_tag import (
    GROUP_HEAD,
    SKILL_GROUPS,
    extract_turn_features,
    sum_by_group,
)
from sitwith.turn_analysis.sentences import classify_sentences
from sitwith.turn_analysis.trained_models import AnalysisModels

STACKING_FOLD_COUNT = 4
NON_REFLECTION_GROUPS = [group for group in SkillGroup if group is not SkillGroup.REFLECTION]


class Trainer:
    """Does the work that needs no public data once, so that each fold repeats only the rest."""

    def __init__(self, examples: Sequence[Example], statements: Sequence[PairStatement]) -> None:
        self._statements = statements
        self._boundary_model = train_boundary_model(examples)
        self._sentence_model = train_sentence_model(examples)
        self._example_samples = list(self._build_example_samples(examples))
        self._public_samples: dict[AnnomiTurn | PairStatement, list[Sample]] = {}

    def train_models(
        self, annomi_turns: Sequence[AnnomiTurn] = (), pair_statements: Sequence[PairStatement] = ()
    ) -> AnalysisModels:
        return AnalysisModels(
            boundary=self._boundary_model,
            sentence=self._sentence_model,
            group=self._train_group_model([*annomi_turns, *pair_statements]),
            depth=train_depth_model([*self._statements, *pair_statements]),
            relevance=train_relevance_model([self._statements, pair_statements]),
        )

    def _train_group_model(self, records: Sequence[AnnomiTurn | PairStatement]) -> LinearModel:
        samples = list(self._example_samples)
        for record in records:
            if record not in self._public_samples:
                self._public_samples[record] = list(self._build_public_samples(record))
            samples.extend(self._public_samples[record])
        estimator = LogisticRegression(C=2, class_weight="balanced", solver="newton-cg", tol=1e-4)
        return fit_linear_model(samples, estimator, min_sample_count=5)

    def _build_example_samples(self, examples: Sequence[Example]) -> Iterator[Sample]:
        """Score each example with a sentence model that has not seen it, as in production."""
        for fold_index in range(STACKING_FOLD_COUNT):
            training_examples = list(examples)
            del training_examples[fold_index::STACKING_FOLD_COUNT]
            model = train_sentence_model(training_examples)
            for example in examples[fold_index::STACKING_FOLD_COUNT]:
                groups = [SKILL_GROUPS[example.skill_tag]]
                yield from self._build_samples(example.text, None, groups, model)

    def _build_public_samples(self, record: AnnomiTurn | PairStatement) -> Iterator[Sample]:
        model = self._sentence_model
        if isinstance(record, AnnomiTurn):
            groups = [record.skill_group]
            yield from self._build_samples(record.text, record.previous_client_text, groups, model)
            return
        for text in record.reflections:
            yield from self._build_samples(text, record.prompt, [SkillGroup.REFLECTION], model)
        for text in record.non_reflections:
            yield from self._build_samples(text, record.prompt, NON_REFLECTION_GROUPS, model)

    def _build_samples(
        self,
        text: str,
        client_text: str | None,
        possible_groups: Sequence[SkillGroup],
        sentence_model: LinearModel,
    ) -> Iterator[Sample]:
        """Label `text` with the one of `possible_groups` that its typed form scores highest."""
        typed_turn, spoken_turn = (
            classify_sentences(form, sentence_model, self._boundary_model)
            for form in list_input_forms(text)
        )
        scores = sum_by_group(typed_turn.tag_scores)
        group = get_best_label({group: scores[group] for group in possible_groups})
        for turn in (typed_turn, spoken_turn):
            yield Sample(extract_turn_features(turn, client_text), {GROUP_HEAD: group.value})
