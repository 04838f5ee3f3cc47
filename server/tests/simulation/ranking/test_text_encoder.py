import numpy as np

from sitwith.simulation.ranking.model import load_ranking_model
from sitwith.simulation.ranking.text_encoder import (
    list_turn_fields,
    normalize_vector,
    weigh_turn_terms,
)

TEXTS = ("That sounds lonely. How are you sleeping?", "", "zzqx vvkj", "How are you?")


def test_batch_encoding_equals_encoding_each_text():
    encoder = load_ranking_model().encoder
    expected = [normalize_vector(encoder.encode(weigh_turn_terms(text))) for text in TEXTS]

    vectors = encoder.encode_unit_vectors([list_turn_fields(text) for text in TEXTS])

    np.testing.assert_array_equal(vectors, expected)


def test_empty_batch_returns_no_rows():
    encoder = load_ranking_model().encoder
    assert encoder.encode_unit_vectors([]).shape == (0, encoder.embeddings.shape[1])
