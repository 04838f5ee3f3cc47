"""The emotion vocabulary: words, their families, and which families are near neighbours."""

from collections.abc import Collection, Iterable, Sequence
from functools import lru_cache

from sitwith.turn_analysis.enums import EmotionFamily, EmotionMatch
from sitwith.turn_analysis.lexicon import load_lexicon
from sitwith.turn_analysis.normalization import TEXT_CACHE_SIZE, WORD_CACHE_SIZE, tokenize_text
from sitwith.turn_analysis.phrases import load_phrase_index
from sitwith.turn_analysis.schemas import NamedEmotion

PLEASANT_FAMILIES = frozenset(
    {
        EmotionFamily.RELIEF,
        EmotionFamily.JOY,
        EmotionFamily.HOPE,
        EmotionFamily.PRIDE,
        EmotionFamily.LOVE,
    }
)
NEGATIONS = frozenset({"not", "never", "no", "nor"})
# Words that may stand between a negation and its emotion: "not really feeling angry".
NEGATION_BRIDGES = frozenset({"really", "even", "so", "that", "exactly", "feel", "feeling", "much"})


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def find_emotions(text: str) -> tuple[NamedEmotion, ...]:
    """Return the distinct emotions that `text` names and does not negate, in order."""
    words = tokenize_text(text)
    families_by_word = {
        match.phrase: EmotionFamily(match.key)
        for match in load_phrase_index("emotions").find_longest(words)
        if not _is_negated(words, match.start_index)
    }
    return tuple(
        NamedEmotion(word=word, family=family) for word, family in families_by_word.items()
    )


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_emotion_family(word: str) -> EmotionFamily | None:
    """Return the family of an emotion word or family name, or None if it is neither."""
    for lexicon_name in ("emotions", "emotion_labels"):
        for match in load_phrase_index(lexicon_name).find_longest(tokenize_text(word)):
            return EmotionFamily(match.key)
    return None


def parse_emotion_labels(labels: Iterable[str]) -> tuple[NamedEmotion, ...]:
    """Return the emotions of a case's `labels`, less those outside the vocabulary."""
    return tuple(
        NamedEmotion(word=label, family=family)
        for label in labels
        if (family := get_emotion_family(label))
    )


def are_neighbours(first: EmotionFamily, second: EmotionFamily) -> bool:
    neighbours = load_lexicon("emotion_neighbours")
    return second in neighbours.get(first, ()) or first in neighbours.get(second, ())


def match_emotions(
    named_emotions: Collection[NamedEmotion], client_emotions: Collection[NamedEmotion]
) -> EmotionMatch:
    """Return the closest relation between any of `named_emotions` and `client_emotions`."""
    if not named_emotions:
        return EmotionMatch.NOT_NAMED
    if not client_emotions:
        return EmotionMatch.UNKNOWN
    pairs = {(named.family, felt.family) for named in named_emotions for felt in client_emotions}
    if any(named == felt for named, felt in pairs):
        return EmotionMatch.EXACT
    if any(are_neighbours(named, felt) for named, felt in pairs):
        return EmotionMatch.NEAR
    return EmotionMatch.WRONG


def _is_negated(words: Sequence[str], start_index: int) -> bool:
    for word in reversed(words[:start_index]):
        if word not in NEGATION_BRIDGES:
            return word in NEGATIONS
    return False
