from sitwith.turn_analysis.phrases import PhraseIndex, PhraseMatch

INDEX = PhraseIndex(
    [
        ("verb", ("let",)),
        ("hurt", ("let", "me", "down")),
        ("sad", ("down",)),
        ("direction", ("down",)),
        ("empty", ()),
    ]
)


def test_matches_are_ordered_by_start_index_then_length_then_entry() -> None:
    assert list(INDEX.find_all(("you", "let", "me", "down"))) == [
        PhraseMatch("hurt", "let me down", 1, 4),
        PhraseMatch("verb", "let", 1, 2),
        PhraseMatch("sad", "down", 3, 4),
        PhraseMatch("direction", "down", 3, 4),
    ]


def test_a_prefix_of_a_phrase_does_not_match() -> None:
    assert [match.key for match in INDEX.find_all(("let", "me"))] == ["verb"]


def test_longest_matches_do_not_overlap() -> None:
    matches = INDEX.find_longest(("let", "me", "down", "down"))
    assert [match.key for match in matches] == ["hurt", "sad"]


def test_empty_input_has_no_matches() -> None:
    assert list(INDEX.find_all(())) == []
