"""Features of a sentence, or of a whole turn read as one sentence."""

from collections.abc import Iterator, Sequence
from itertools import dropwhile, groupby

from sitwith.turn_analysis.cues import find_cue_matches
from sitwith.turn_analysis.linear_model import Features
from sitwith.turn_analysis.normalization import load_word_set, stem_words, tokenize_text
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
        *_join_ngrams("word", ("^", *stem_words(words), "$"), sizes=(1, 2, 3)),
        *_join_ngrams("class", ("^", *word_classes, "$"), sizes=(2, 3, 4)),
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
    return next((f"X{suffix}" for suffix in INFLECTIONS if word.endswith(suffix)), "X")


def _join_ngrams(prefix: str, words: Sequence[str], sizes: Sequence[int]) -> Iterator[str]:
    for size in sizes:
        for index in range(len(words) - size + 1):
            yield f"{prefix}:{' '.join(words[index : index + size])}"
