import pytest
from hypothesis import given, strategies

from sitwith.speech.clip_splitting import has_words, split_reply

replies = strategies.lists(
    strategies.sampled_from(["so", "tired.", "well,", "…", "—", "Dr.", "why?”", "\n"]), max_size=80
).map(lambda words: " ".join([*words, "end", *words]))


def test_clips_end_with_sentences():
    assert split_reply("I really don’t know. It is hard to say, now. I’m tired.") == [
        "I really don’t know.",
        "It is hard to say, now. I’m tired.",
    ]


def test_a_long_sentence_without_punctuation_is_cut_before_a_conjunction():
    text = "I wake up at night and I go through every single thing that I said."

    assert split_reply(text)[0] == "I wake up at night"


def test_a_long_first_sentence_is_cut_at_its_first_clause():
    text = "When I wake up at night, I go through every single thing that I said in the meeting."

    assert split_reply(text)[0] == "When I wake up at night,"


def test_a_one_word_sentence_shares_the_next_clip():
    text = "Yes. That is exactly how it has felt all this week."

    assert split_reply(text) == [text]


def test_a_title_does_not_end_a_clip():
    text = "I went to Dr. Shah about it on Tuesday last week."

    assert split_reply(text) == [text]


def test_a_long_reply_has_bounded_clips():
    clip_texts = split_reply("I lie awake and think about it. " * 20)

    assert max(len(text.split()) for text in clip_texts) <= 30


@pytest.mark.parametrize("text", ["", " ", "…"])
def test_a_reply_without_words_has_no_clips(text):
    assert split_reply(text) == []


@given(replies)
def test_the_clips_hold_the_whole_reply_in_order(text):
    assert " ".join(split_reply(text)).split() == text.split()


@given(replies)
def test_every_clip_has_words(text):
    assert all(map(has_words, split_reply(text)))
