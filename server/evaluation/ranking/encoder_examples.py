"""Collects the pairs of a counsellor's words and fitting entries on which the encoder trains."""

import random
from collections.abc import Iterator, Sequence
from functools import cache
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from sklearn.feature_extraction import DictVectorizer

from evaluation.intents.examples import generate_sentences
from evaluation.ranking.replay import ReplayedTurn
from sitwith.clients.case_schema import Case
from sitwith.simulation.ranking.entry_table import ABSENT, EntryTable, IndexArray
from sitwith.simulation.ranking.text_encoder import (
    TermWeights,
    weigh_context_terms,
    weigh_entry_terms,
    weigh_turn_terms,
)
from sitwith.turn_analysis.intents.taxonomy import load_intents

SENTENCE_COUNT_PER_INTENT = 8


class Query(NamedTuple):
    terms: TermWeights
    # The rows of the entries that fit.
    fit_rows: Sequence[int]
    # ABSENT unless the query is a turn of a labelled session.
    session_index: int = ABSENT


class CaseExamples(NamedTuple):
    terms: Sequence[str]
    # Term weights, with one column for each of `terms`.
    entries: csr_array
    queries: csr_array
    # One item per query.
    fit_rows: Sequence[Sequence[int]]
    session_indexes: IndexArray

    def select_queries(self, indexes: IndexArray) -> "CaseExamples":
        return self._replace(
            queries=self.queries[indexes],
            fit_rows=[self.fit_rows[index] for index in indexes],
            session_indexes=self.session_indexes[indexes],
        )


def build_encoder_examples(case: Case, turns: Sequence[ReplayedTurn]) -> CaseExamples:
    table = EntryTable(case)
    queries = [
        *(_build_turn_query(turn, table) for turn in turns if turn.label.fit_ids),
        *_build_prompt_queries(table),
        *_build_intent_queries(table, random.Random(case.id)),
    ]
    return vectorize_examples(list(map(weigh_entry_terms, table.entries)), queries)


def vectorize_examples(entries: Sequence[TermWeights], queries: Sequence[Query]) -> CaseExamples:
    vectorizer = DictVectorizer(dtype=np.float32)
    weights = csr_array(vectorizer.fit_transform([*entries, *(query.terms for query in queries)]))
    return CaseExamples(
        terms=vectorizer.feature_names_,
        entries=weights[: len(entries)],
        queries=weights[len(entries) :],
        fit_rows=[query.fit_rows for query in queries],
        session_indexes=np.array([query.session_index for query in queries]),
    )


@cache
def list_intent_sentences(intent_id: str) -> list[str]:
    return generate_sentences(load_intents()[intent_id])


def _build_turn_query(turn: ReplayedTurn, table: EntryTable) -> Query:
    context_terms = weigh_context_terms(turn.context.state.previous_client_text or "")
    terms = weigh_turn_terms(turn.context.text) | context_terms
    return Query(terms, table.find_rows(turn.label.fit_ids), turn.session_index)


def _build_prompt_queries(table: EntryTable) -> Iterator[Query]:
    for row, prompts in enumerate(table.load_prompts()):
        yield from (Query(weigh_turn_terms(text), [row]) for text in prompts)


def _build_intent_queries(table: EntryTable, generator: random.Random) -> Iterator[Query]:
    """Pair some of each intent's example sentences with all of the case's answers to it."""
    for intent_id, intent_index in table.intent_indexes.items():
        if rows := (table.intents == intent_index).nonzero()[0].tolist():
            texts = generator.choices(list_intent_sentences(intent_id), k=SENTENCE_COUNT_PER_INTENT)
            yield from (Query(weigh_turn_terms(text), rows) for text in texts)
