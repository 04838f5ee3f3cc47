"""Collects the pairs of a counsellor's words and fitting entries on which the encoder trains."""

import random
from collections.abc import Iterator, Sequence
from functools import cache

from evaluation.intents.examples import generate_sentences
from evaluation.ranking.encoder_training import CaseExamples, Query
from evaluation.ranking.replay import ReplayedTurn
from sitwith.clients.case_schema import Case
from sitwith.simulation.ranking.entry_table import EntryTable
from sitwith.simulation.ranking.text_encoder import (
    weigh_context_terms,
    weigh_entry_terms,
    weigh_turn_terms,
)
from sitwith.turn_analysis.intents.taxonomy import load_intents

SENTENCE_COUNT_PER_INTENT = 8


def build_encoder_examples(case: Case, turns: Sequence[ReplayedTurn]) -> CaseExamples:
    table = EntryTable(case)
    return CaseExamples(
        entries=[weigh_entry_terms(entry) for entry in table.entries],
        queries=[
            *(_build_turn_query(turn, table) for turn in turns if turn.label.fit_ids),
            *_build_prompt_queries(table),
            *_build_intent_queries(table, random.Random(case.id)),
        ],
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
