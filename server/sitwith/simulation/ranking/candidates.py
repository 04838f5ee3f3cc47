"""Shortlists the entries that might answer a turn, and describes each to the scoring network."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.ranking.entry_table import ABSENT, IndexArray, Mask
from sitwith.simulation.ranking.intent_features import match_intents
from sitwith.simulation.ranking.position_features import SessionPosition
from sitwith.simulation.ranking.ranking_index import RankingIndex
from sitwith.simulation.ranking.terms import extract_terms, find_focus_sentence
from sitwith.simulation.ranking.text_encoder import (
    TermWeights,
    normalize_vector,
    weigh_context_terms,
)
from sitwith.turn_analysis.linear_model import FloatArray

SHORTLIST_LENGTH = 64
# In reciprocal rank fusion, a larger offset gives lower ranks more say.
RANK_OFFSET = 3
RANK_WEIGHTS = 1 / (np.arange(SHORTLIST_LENGTH) + RANK_OFFSET)
EARLIER_TEXT_COUNT = 3
SPOKEN_ENTRY_COUNT = 20
FORM_FIELDS = ("focus:", "order:")
# Brings cosines to about the range of the other measures.
COSINE_SCALE = 3


class Candidates(NamedTuple):
    rows: IndexArray
    # One row per candidate.
    features: FloatArray


def find_candidates(
    context: PlanningContext,
    index: RankingIndex,
    position: SessionPosition,
    turn_terms: TermWeights,
    is_available: Mask,
    hidden_session_index: int = ABSENT,
) -> Candidates:
    table = index.table
    turn_vector = index.encoder.encode(turn_terms)
    context_vector = index.encoder.encode(
        weigh_context_terms(context.state.previous_client_text or "")
    )
    # Two matrix-vector products are faster than one product with a matrix of two columns.
    meaning, meaning_in_context = (
        COSINE_SCALE * (index.vectors @ normalize_vector(vector))
        for vector in (turn_vector, turn_vector + context_vector)
    )
    words = _compare_words(context, index)
    prompts = _compare_prompts(context.text, index)
    intents = match_intents(context, table)
    precedents = index.precedents.compare_turn(
        context.text, turn_vector, position.last_row, hidden_session_index
    )
    votes = precedents.sum_votes()
    closeness = position.closeness
    guides = (
        meaning_in_context + closeness,
        meaning + closeness / 3,
        words[0] + words[1] + closeness / 8,
        prompts[0] + prompts[1] + closeness / 8,
        intents[0] + intents[1] + closeness,
        votes + closeness / 10,
        closeness + meaning / 10,
    )
    rows = _fuse_rankings(guides, is_available)

    measures = (meaning, meaning_in_context, words, prompts, intents)
    matches = np.vstack([*(item[..., rows] for item in measures), precedents.describe_rows(rows)])
    # How far the turn is about what a candidate follows, and about its disclosure.
    subject_matches = np.vstack([meaning, words[0], words[1], words[2], prompts[0], votes])
    previous_rows = table.previous_rows[rows]
    features = (
        matches,
        matches - matches.max(axis=1, keepdims=True),
        subject_matches[:, previous_rows] * (previous_rows != ABSENT),
        subject_matches[:, table.subject_rows[rows]],
        _compare_meanings(index, position, turn_terms, rows),
        position.describe_rows(rows),
        table.static_features[rows].T,
    )
    return Candidates(rows, np.vstack(features, dtype=np.float32).T)


def _compare_words(context: PlanningContext, index: RankingIndex) -> FloatArray:
    """Compare each entry's words with the turn's, and with what the client has just said."""
    turn = extract_terms(context.text)
    client_texts = context.state.recent_client_texts[-1 - EARLIER_TEXT_COUNT :]
    client_subjects = [extract_terms(text).subject for text in client_texts]
    last_subject = client_subjects[-1] if client_subjects else frozenset()
    earlier_subject = frozenset().union(*client_subjects[:-1])
    previous_turn = "".join(context.previous_state.recent_user_texts[-1:])
    measure_subjects = index.subjects.measure_similarities
    return np.array(
        [
            measure_subjects(turn.subject),
            measure_subjects(extract_terms(find_focus_sentence(context.text)).subject),
            index.phrases.measure_similarities(turn.phrases),
            measure_subjects(turn.subject - last_subject),
            measure_subjects(last_subject),
            measure_subjects(earlier_subject),
            measure_subjects(extract_terms(previous_turn).subject),
        ]
    )


def _compare_meanings(
    index: RankingIndex, position: SessionPosition, turn_terms: TermWeights, rows: IndexArray
) -> FloatArray:
    """Compare `rows` with the turn's form and subject apart, and with what the client has said."""
    vectors = index.vectors[rows]
    form_terms = {term: value for term, value in turn_terms.items() if term.startswith(FORM_FIELDS)}
    subject_terms = {term: value for term, value in turn_terms.items() if ":" not in term}
    form, subject = (
        vectors @ normalize_vector(index.encoder.encode(terms))
        for terms in (form_terms, subject_terms)
    )
    spoken = index.vectors[position.spoken_rows[-SPOKEN_ENTRY_COUNT:]] @ vectors.T
    return COSINE_SCALE * np.array(
        [
            form,
            form - form.max(),
            subject,
            subject - subject.max(),
            spoken.max(axis=0, initial=0),
            spoken[-1:].sum(axis=0),
            spoken[-EARLIER_TEXT_COUNT:].sum(axis=0) / EARLIER_TEXT_COUNT,
            spoken.sum(axis=0) / max(len(spoken), 1),
        ]
    )


def _compare_prompts(text: str, index: RankingIndex) -> FloatArray:
    """Compare the turn and its focus sentence with the words of each entry's prompts."""
    subjects = (extract_terms(item).subject for item in (text, find_focus_sentence(text)))
    return np.array(list(map(index.prompts.measure_similarities, subjects)))


def _fuse_rankings(guides: Sequence[FloatArray], is_available: Mask) -> IndexArray:
    """Return the available rows that rank highest over all of `guides`."""
    available_rows = np.flatnonzero(is_available)
    # Unlike indexing, `take` keeps each row contiguous, which sorts faster.
    scores = np.array(guides, dtype=np.float32).take(available_rows, axis=1)
    rankings = np.argsort(-scores)[:, :SHORTLIST_LENGTH]
    weights = np.tile(RANK_WEIGHTS[: rankings.shape[1]], len(guides))
    totals = np.bincount(rankings.ravel(), weights, len(available_rows))
    return available_rows[np.argsort(-totals)[:SHORTLIST_LENGTH]]
