import numpy as np
import pytest

from sitwith.turn_analysis.ragged_array import RaggedArray

ARRAY = RaggedArray(np.array([1, 2, 3, 4, 5]), row_lengths=np.array([2, 0, 3]))


@pytest.mark.parametrize(("rows", "expected"), [([2, 0], [3, 4, 5, 1, 2]), ([1], []), ([], [])])
def test_rows_are_concatenated_in_the_requested_order(rows, expected):
    assert ARRAY.concatenate_rows(rows).tolist() == expected
