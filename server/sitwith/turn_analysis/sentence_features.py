"""Features of a sentence, or of a whole turn read as one sentence."""

from collections.abc import Sequence
from itertools import dropwhile, groupby

from sitwith.turn_analysis.cues import find_cue_matches
from sitwith.turn_analysis.linear_model import Features
from sitwith.turn_analysis.normalization import load_word_set, stem_text, tokenize_text
from sitwith.turn_analysis.phrases import load_phrase_index

PERSONAL_PRONOUNS = frozenset({"i", "me", "my", "you", "your", "we", "us"})
INFLECTIONS = ("ing", "ed", "ly")
# A flag is a broad property of the text, and weighs more than any one n-gram.
FLAG_WEIGHT = 0.3


def extract_sentence_features(text: str) -> Features:
    words = tokenize_text(text)
    main_words = strip_discourse_markers(words)
    word_classes = _map_to_word_classes(main_words)
    punctuation = get_final_punctuation(text)
    terms = {
        *_join_ngrams("word", ("^", *stem_text(text), "$"), min_size=1, max_size=3),
        *_join_ngrams("class", ("^", *word_classes, "$"), min_size=2, max_size=4),
        *(f"start:{' '.join(main_words[:size])}" for size in (1, 2, 3)),
        f"form:{' '.join(main_words[:1])} {punctuation}",
    }
    flags = (
        *(f"cue:{match.key}" for match in find_cue_matches(text)),
        *(f"pronoun:{word}" for word in sorted(PERSONAL_PRONOUNS.intersection(words)) or ["none"]),
        f"emotion:{'EMOTION' in word_classes}",
        f"first:{' '.join(word_classes[:1])}",
        f"length:{len(main_words).bit_length()}",
        f"punctuation:{punctuation}",
    )
    return Features(terms, dict.fromkeys(flags, FLAG_WEIGHT))


def strip_discourse_markers(words: Sequence[str]) -> tuple[str, ...]:
    return tuple(dropwhile(load_word_set("discourse_markers").__contains__, words))


def get_final_punctuation(text: str) -> str:
    last_character = text.rstrip("\"'”’) \n")[-1:]
    return {"?": "question", ".": "stop", "!": "stop", "-": "dash"}.get(last_character, "none")


def _map_to_word_classes(words: Sequence[str]) -> list[str]:
    """Replace topic words by their class, so that a pattern carries over to other topics."""
    kept_words = load_word_set("function", "generic")
    classes = [word if word in kept_words else _get_content_class(word) for word in words]
    for match in load_phrase_index("emotions").find_longest(words):
        for index in range(match.start_index, match.end_index):
            classes[index] = "EMOTION"
    return [word_class for word_class, _ in groupby(classes)]


def _get_content_class(word: str) -> str:
    if word.isdigit():
        return "NUMBER"
    for suffix in INFLECTIONS:
        if word.endswith(suffix):
            return f"X{suffix}"
    return "X"


def _join_ngrams(prefix: str, words: Sequence[str], min_size: int, max_size: int) -> list[str]:
    ngrams = [f"{prefix}:{word}" for word in words]
    terms = ngrams.copy() if min_size == 1 else []
    for size in range(2, max_size + 1):
        last_words = words[size - 1 :]
        ngrams = [f"{ngram} {word}" for ngram, word in zip(ngrams, last_words, strict=False)]
        if size >= min_size:
            terms += ngrams
    return terms
