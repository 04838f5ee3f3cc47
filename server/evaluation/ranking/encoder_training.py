"""Trains the text encoder: a turn should score the replies that fit above the rest of its case."""

from collections import Counter
from collections.abc import Mapping, Sequence
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array, vstack
from scipy.special import softmax

from sitwith.simulation.ranking.text_encoder import TermWeights, TextEncoder
from sitwith.turn_analysis.linear_model import FloatArray

DIMENSION_COUNT = 192
MINIMUM_TERM_COUNT = 4
EPOCH_COUNT = 7
BATCH_SIZE = 768
LEARNING_RATE = 0.08
# Terms without a field name occur on both sides. Larger initial values make them match themselves.
INITIAL_SCALE = 0.02
SHARED_INITIAL_SCALE = 0.1
# Multiplies the cosines before the softmax.
INVERSE_TEMPERATURE = 14
DROPOUT_RATE = 0.3


class Query(NamedTuple):
    terms: TermWeights
    # The rows of the entries that fit.
    fit_rows: Sequence[int]
    # None unless the query is a turn of a labelled session.
    session_index: int | None = None


class CaseExamples(NamedTuple):
    entries: Sequence[TermWeights]
    queries: Sequence[Query]


def train_encoder(cases: Sequence[CaseExamples]) -> TextEncoder:
    generator = np.random.default_rng(0)
    term_counts = Counter(
        term
        for case in cases
        for terms in (*case.entries, *(query.terms for query in case.queries))
        for term in terms
    )
    vocabulary = sorted(
        term
        for term, count in term_counts.items()
        if count >= MINIMUM_TERM_COUNT or term.startswith("id:")
    )
    rows_by_term = {term: row for row, term in enumerate(vocabulary)}
    scales = np.array(
        [[INITIAL_SCALE if ":" in term else SHARED_INITIAL_SCALE] for term in vocabulary]
    )
    embeddings = (generator.standard_normal((len(vocabulary), DIMENSION_COUNT)) * scales).astype(
        np.float32
    )
    squared_gradients = np.full(len(vocabulary), 1e-4, dtype=np.float32)
    entry_matrices = [_build_matrix(case.entries, rows_by_term) for case in cases]
    query_matrices = [
        _build_matrix([query.terms for query in case.queries], rows_by_term) for case in cases
    ]
    for _ in range(EPOCH_COUNT):
        batches = [
            (case_index, batch)
            for case_index, case in enumerate(cases)
            for batch in np.array_split(
                generator.permutation(len(case.queries)), len(case.queries) // BATCH_SIZE + 1
            )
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
                [cases[case_index].queries[index].fit_rows for index in batch],
            )
            # Adagrad, with one step size for each term.
            squared_gradients[rows] += np.einsum("ij,ij->i", gradient, gradient) / DIMENSION_COUNT
            embeddings[rows] -= gradient * (LEARNING_RATE / np.sqrt(squared_gradients[rows, None]))
    return TextEncoder(rows_by_term, embeddings)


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


def _build_matrix(texts: Sequence[TermWeights], rows_by_term: Mapping[str, int]) -> csr_array:
    cells = [
        (weight, text_index, rows_by_term[term])
        for text_index, terms in enumerate(texts)
        for term, weight in terms.items()
        if term in rows_by_term
    ]
    weights, *coordinates = zip(*cells, strict=True)
    return csr_array(
        (weights, tuple(coordinates)), shape=(len(texts), len(rows_by_term)), dtype=np.float32
    )
