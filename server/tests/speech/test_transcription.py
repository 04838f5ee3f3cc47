import pytest

from sitwith.speech.transcription import join_segment_texts


@pytest.mark.parametrize(
    ("texts", "expected_text"),
    [
        (["That hurt.", "What happened?"], "That hurt. What happened?"),
        (["It sounds as though.", "You felt alone."], "It sounds as though you felt alone."),
        (["You waited for.", "somebody to ask."], "You waited for somebody to ask."),
        (["You told Sam and.", "Priya."], "You told Sam and Priya."),
        (["", "Go on.", "..."], "Go on."),
        ([], ""),
    ],
)
def test_join_segment_texts(texts, expected_text):
    assert join_segment_texts(texts) == expected_text
