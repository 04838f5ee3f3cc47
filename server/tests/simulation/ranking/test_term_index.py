from sitwith.simulation.ranking.term_index import TermIndex

INDEX = TermIndex([{"the", "dog"}, {"the", "cat"}, {"the", "cat", "sat"}])


def test_rare_term_outweighs_a_common_one():
    assert INDEX.measure_similarities({"dog", "cat"}).argmax() == 0


def test_shorter_document_is_more_similar():
    similarities = INDEX.measure_similarities({"cat"})
    assert similarities[1] > similarities[2]


def test_unknown_terms_match_nothing():
    assert INDEX.measure_similarities({"bird"}).tolist() == [0, 0, 0]


def test_index_without_documents_returns_no_similarities():
    assert TermIndex([]).measure_similarities({"dog"}).size == 0
