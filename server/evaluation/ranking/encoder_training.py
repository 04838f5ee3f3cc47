"""Trains the text encoder: a turn should score the replies that fit above the rest of its case."""

from collections import Counter
from collections.abc import Mapping, Sequence
from itertools import chain

import numpy as np
from scipy.sparse import csr_array, vstack
from scipy.special import softmax

from evaluation.ranking.encoder_examples import CaseExamples
from sitwith.simulation.ranking.entry_table import ABSENT, IndexArray
from sitwith.simulation.ranking.text_encoder import TextEncoder
from sitwith.turn_analysis.linear_model import FloatArray

DIMENSION_COUNT = 160
MINIMUM_TERM_COUNT = 6
MINIMUM_ORDER_COUNT = 16
EPOCH_COUNT = 5
# Prompts outnumber the turns of sessions, but are shorter and plainer than what trainees say.
TURN_REPEAT_COUNT = 3
BATCH_SIZE = 1024
LEARNING_RATE = 0.08
# Terms without a field name occur on both sides. Larger initial values make them match themselves.
INITIAL_SCALE = 0.02
SHARED_INITIAL_SCALE = 0.1
# Multiplies the cosines before the softmax.
INVERSE_TEMPERATURE = 13
DROPOUT_RATE = 0.3


def train_encoder(cases: Sequence[CaseExamples]) -> TextEncoder:
    generator = np.random.default_rng(0)
    vocabulary = _build_vocabulary(cases)
    rows_by_term = {term: row for row, term in enumerate(vocabulary)}
    scales = np.array(
        [[INITIAL_SCALE if ":" in term else SHARED_INITIAL_SCALE] for term in vocabulary]
    )
    embeddings = (generator.standard_normal((len(vocabulary), DIMENSION_COUNT)) * scales).astype(
        np.float32
    )
    squared_gradients = np.full(len(vocabulary), 1e-4, dtype=np.float32)
    projections = [_build_projection(case, rows_by_term) for case in cases]
    entry_matrices = [case.entries @ item for case, item in zip(cases, projections, strict=True)]
    query_matrices = [case.queries @ item for case, item in zip(cases, projections, strict=True)]
    for _ in range(EPOCH_COUNT):
        batches = [
            (case_index, batch)
            for case_index, case in enumerate(cases)
            for batch in _draw_batches(case, generator)
        ]
        for batch_index in generator.permutation(len(batches)):
            case_index, batch = batches[batch_index]
            texts = vstack([query_matrices[case_index][batch], entry_matrices[case_index]])
            # A batch holds few of the terms, and only their embeddings change.
            rows, columns = np.unique(texts.indices, return_inverse=True)
            weights = (
                texts.data
                * (generator.random(texts.nnz) >= DROPOUT_RATE)
                / np.float32(1 - DROPOUT_RATE)
            )
            gradient = _compute_gradient(
                embeddings[rows],
                csr_array((weights, columns, texts.indptr)),
                [cases[case_index].fit_rows[index] for index in batch],
            )
            # Adagrad, with one step size for each term.
            squared_gradients[rows] += np.einsum("ij,ij->i", gradient, gradient) / DIMENSION_COUNT
            embeddings[rows] -= gradient * (LEARNING_RATE / np.sqrt(squared_gradients[rows, None]))
    return TextEncoder(rows_by_term, embeddings)


def _build_vocabulary(cases: Sequence[CaseExamples]) -> list[str]:
    """Keep the frequent terms, and the id of each entry that fits some query."""
    term_counts: Counter[str] = Counter()
    id_terms: set[str] = set()
    for case in cases:
        counts = vstack([case.entries, case.queries]).count_nonzero(axis=0)
        term_counts.update(dict(zip(case.terms, counts.tolist(), strict=True)))
        fit_entries = case.entries[sorted(set(chain(*case.fit_rows)))]
        fit_terms = (case.terms[column] for column in np.unique(fit_entries.indices))
        id_terms.update(term for term in fit_terms if term.startswith("id:"))
    frequent_terms = {
        term
        for term, count in term_counts.items()
        if count >= (MINIMUM_ORDER_COUNT if term.startswith("order:") else MINIMUM_TERM_COUNT)
    }
    return sorted(frequent_terms | id_terms)


def _build_projection(case: CaseExamples, rows_by_term: Mapping[str, int]) -> csr_array:
    """Return the matrix that maps the case's terms to the vocabulary."""
    columns = [column for column, term in enumerate(case.terms) if term in rows_by_term]
    rows = [rows_by_term[case.terms[column]] for column in columns]
    ones = np.ones(len(columns), dtype=np.float32)
    return csr_array((ones, (columns, rows)), shape=(len(case.terms), len(rows_by_term)))


def _draw_batches(case: CaseExamples, generator: np.random.Generator) -> list[IndexArray]:
    """Split one epoch's query indexes into batches."""
    counts = np.where(case.session_indexes == ABSENT, 1, TURN_REPEAT_COUNT)
    indexes = generator.permutation(np.arange(len(counts)).repeat(counts))
    return np.array_split(indexes, len(indexes) // BATCH_SIZE + 1)


def _compute_gradient(
    embeddings: FloatArray, texts: csr_array, fit_rows: list[Sequence[int]]
) -> FloatArray:
    """Differentiate the cross-entropy of a softmax. `texts` holds the queries, then the entries."""
    sums = texts @ embeddings
    norms = np.linalg.norm(sums, axis=1, keepdims=True) + 1e-6
    vectors = sums / norms
    query_vectors, entry_vectors = np.split(vectors, [len(fit_rows)])
    errors = softmax(INVERSE_TEMPERATURE * query_vectors @ entry_vectors.T, axis=1)
    for query_errors, rows in zip(errors, fit_rows, strict=True):
        query_errors[list(rows)] -= 1 / len(rows)
    gradients = np.vstack([errors @ entry_vectors, errors.T @ query_vectors])
    # A change along a vector has no effect once the vector is normalised.
    gradients -= vectors * (gradients * vectors).sum(axis=1, keepdims=True)
    return np.asarray(texts.T @ (gradients * INVERSE_TEMPERATURE / norms))
