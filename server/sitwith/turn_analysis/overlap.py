"""Measures what a user's words have in common with a client's."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, cached_property, lru_cache

from sitwith.turn_analysis.emotions import are_neighbours, find_emotions
from sitwith.turn_analysis.enums import EmotionFamily
from sitwith.turn_analysis.lexicon import load_lexicon
from sitwith.turn_analysis.normalization import (
    TEXT_CACHE_SIZE,
    extract_specific_words,
    get_word_rarity,
    stem_text,
    stem_word,
    tokenize_text,
)
from sitwith.turn_analysis.phrases import PhraseIndex

THIRD_PERSONS = {"he": "he", "him": "he", "his": "he", "she": "she", "her": "she"}
# A client's "I am" is the counsellor's "you are".
SECOND_PERSON_FORMS = {
    "i": "you",
    "me": "you",
    "we": "you",
    "us": "you",
    "my": "your",
    "our": "your",
    "mine": "yours",
    "myself": "yourself",
    "am": "are",
    "was": "were",
}
COPIED_RUN_LENGTH = 3


@dataclass(frozen=True)
class Content:
    """What a text is about. Most callers read only one property, so each is computed lazily."""

    text: str

    @cached_property
    def rarity_by_stem(self) -> dict[str, float]:
        words = extract_specific_words(self.text)
        return {stem_word(word): get_word_rarity(word) for word in words}

    @cached_property
    def topics(self) -> dict[str, set[str]]:
        """The stemmed phrases that matched each topic."""
        return _find_stemmed_phrases("topics", self.text)

    @cached_property
    def concepts(self) -> dict[str, set[str]]:
        """The stemmed phrases that matched each concept."""
        return _find_stemmed_phrases("concepts", self.text)

    @cached_property
    def emotion_families(self) -> frozenset[EmotionFamily]:
        return frozenset(emotion.family for emotion in find_emotions(self.text))

    @cached_property
    def third_persons(self) -> frozenset[str]:
        pronouns = THIRD_PERSONS.keys() & tokenize_text(self.text)
        return frozenset(THIRD_PERSONS[pronoun] for pronoun in pronouns)

    @cached_property
    def implied_emotion_families(self) -> frozenset[EmotionFamily]:
        families_by_key = load_lexicon("implied_emotions")
        keys = (*self.topics, *self.concepts)
        return frozenset(
            EmotionFamily(name) for key in keys for name in families_by_key.get(key, ())
        )


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def extract_content(text: str) -> Content:
    return Content(text)


def count_links(text: str, client_text: str) -> int:
    """Count one for each shared word, and two for each idea or emotion put in other words."""
    user, client = extract_content(text), extract_content(client_text)
    shared_stems = user.rarity_by_stem.keys() & client.rarity_by_stem
    families = {
        emotion.family
        for emotion in find_emotions(text)
        if stem_word(emotion.word) not in shared_stems
    }
    return (
        len(shared_stems)
        + count_reworded_keys(user.topics, client.topics)
        + 2 * count_reworded_keys(user.concepts, client.concepts)
        + _count_emotion_links(families, client)
    )


def _count_emotion_links(families: set[EmotionFamily], client: Content) -> int:
    """An emotion that is only implied or near fits many statements, so it counts as one word."""
    if families & client.emotion_families:
        return 2
    is_near = any(
        are_neighbours(named, felt) for named in families for felt in client.emotion_families
    )
    return int(is_near or bool(families & client.implied_emotion_families))


def count_reworded_keys(phrases: dict[str, set[str]], client_phrases: dict[str, set[str]]) -> int:
    """Count the topics or concepts that both texts have, but in different words."""
    new_wordings = {
        frozenset(phrases[key] - client_phrases[key]) for key in phrases.keys() & client_phrases
    }
    return len(new_wordings - {frozenset()})


def measure_copied_share(text: str, client_text: str) -> float:
    """Return the share of the words of `text` that lie in runs copied from `client_text`."""
    words, client_words = convert_to_second_person(text), convert_to_second_person(client_text)
    if not words:
        return 0.0
    run_length = min(COPIED_RUN_LENGTH, len(words))
    client_runs = set(_iterate_runs(client_words, run_length))
    copied_indexes = {
        index
        for start_index, run in enumerate(_iterate_runs(words, run_length))
        if run in client_runs
        for index in range(start_index, start_index + run_length)
    }
    return len(copied_indexes) / len(words)


def _iterate_runs(words: tuple[str, ...], run_length: int) -> Iterator[tuple[str, ...]]:
    return zip(*[words[offset:] for offset in range(run_length)], strict=False)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def convert_to_second_person(text: str) -> tuple[str, ...]:
    words = tokenize_text(text)
    return tuple(map(SECOND_PERSON_FORMS.get, words, words))


def _find_stemmed_phrases(lexicon_name: str, text: str) -> dict[str, set[str]]:
    phrases_by_key: dict[str, set[str]] = {}
    for match in _load_stem_index(lexicon_name).find_all(stem_text(text)):
        phrases_by_key.setdefault(match.key, set()).add(match.phrase)
    return phrases_by_key


@cache
def _load_stem_index(lexicon_name: str) -> PhraseIndex:
    return PhraseIndex(
        (key, stem_text(phrase))
        for key, phrases in load_lexicon(lexicon_name).items()
        for phrase in phrases
    )
