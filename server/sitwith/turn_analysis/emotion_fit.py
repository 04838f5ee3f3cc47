"""Judges the emotions that a user attributes to the client."""

from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.emotions import (
    PLEASANT_FAMILIES,
    find_emotions,
    match_emotions,
    parse_emotion_labels,
)
from sitwith.turn_analysis.enums import EmotionFamily, EmotionMatch
from sitwith.turn_analysis.normalization import extract_specific_words, tokenize_text
from sitwith.turn_analysis.overlap import extract_content
from sitwith.turn_analysis.phrases import load_phrase_index

# These go with any other emotion: a client can love, hope or be shocked while in any distress.
UNCONTRADICTED_FAMILIES = frozenset(
    {EmotionFamily.LOVE, EmotionFamily.HOPE, EmotionFamily.SURPRISE}
)
# These go with any distress: a frightened or ashamed client may well be tired or alone with it.
ACCOMPANYING_FAMILIES = frozenset(
    {
        EmotionFamily.EXHAUSTION,
        EmotionFamily.OVERWHELM,
        EmotionFamily.LONELINESS,
        EmotionFamily.HELPLESSNESS,
        EmotionFamily.HOPELESSNESS,
        EmotionFamily.CONFUSION,
        EmotionFamily.NUMBNESS,
        EmotionFamily.HURT,
        EmotionFamily.GRIEF,
        EmotionFamily.SADNESS,
    }
)
# The most words between a phrase such as "you feel" and the emotion that it attributes.
MAX_ATTRIBUTION_GAP = 3
MAX_BARE_EMOTION_WORD_COUNT = 4
MIN_LISTED_EMOTION_COUNT = 3
# The words that can join the items of a list: "sad, and maybe a bit angry".
LIST_CONNECTORS = frozenset(
    {"and", "or", "also", "maybe", "perhaps", "a", "bit", "little", "quite", "really", "very", "so"}
)
# This many emotions are a list however they are joined, if they are most of what the turn says.
LONG_LIST_EMOTION_COUNT = 4
MIN_LONG_LIST_EMOTION_SHARE = 0.7


def judge_named_emotions(text: str, client_turn: ClientTurn) -> EmotionMatch:
    """Return WRONG only on good evidence, because the client then corrects the user."""
    emotions = find_emotions(text)
    emotion_match = match_emotions(emotions, client_turn.emotions)
    if emotion_match not in (EmotionMatch.WRONG, EmotionMatch.UNKNOWN):
        return emotion_match

    families = {emotion.family for emotion in emotions}
    implied_families = extract_content(client_turn.substantive_text).implied_emotion_families
    background_emotions = (
        *parse_emotion_labels(client_turn.context.theme_emotions),
        *find_emotions(" ".join(client_turn.context.example_reflections)),
    )
    if families & (implied_families | {emotion.family for emotion in background_emotions}):
        return EmotionMatch.NEAR
    earlier_families = extract_content(" ".join(client_turn.earlier_texts)).emotion_families
    if families & (UNCONTRADICTED_FAMILIES | earlier_families):
        return EmotionMatch.UNKNOWN
    if _accompanies_distress(families, client_turn) or not _attributes_emotion(text):
        return EmotionMatch.UNKNOWN
    if client_turn.context.client_emotions:
        return emotion_match

    # Without a case the client may feel more than was said, so only the opposite valence is wrong.
    spoken_valences = {emotion.family in PLEASANT_FAMILIES for emotion in client_turn.emotions}
    is_opposite = spoken_valences.isdisjoint(family in PLEASANT_FAMILIES for family in families)
    return emotion_match if is_opposite else EmotionMatch.UNKNOWN


def _accompanies_distress(families: set[EmotionFamily], client_turn: ClientTurn) -> bool:
    emotions = (*client_turn.emotions, *parse_emotion_labels(client_turn.context.theme_emotions))
    is_distressed = any(emotion.family not in PLEASANT_FAMILIES for emotion in emotions)
    return is_distressed and not families.isdisjoint(ACCOMPANYING_FAMILIES)


def _attributes_emotion(text: str) -> bool:
    """Return whether `text` says that the client feels an emotion, unlike "a happy ending"."""
    words = tokenize_text(text)
    if len(words) <= MAX_BARE_EMOTION_WORD_COUNT and "i" not in words:
        return True
    attributions = list(load_phrase_index("emotion_attributions").find_all(words))
    return any(
        0 <= emotion.start_index - attribution.end_index <= MAX_ATTRIBUTION_GAP
        for emotion in load_phrase_index("emotions").find_longest(words)
        for attribution in attributions
    )


def is_emotion_list(text: str) -> bool:
    """Return whether `text` is mostly emotion words, as when a user guesses at several."""
    emotion_count = len(find_emotions(text))
    share = emotion_count / max(1, len(extract_specific_words(text)))
    if emotion_count >= LONG_LIST_EMOTION_COUNT and share >= MIN_LONG_LIST_EMOTION_SHARE:
        return True
    return _count_adjacent_emotions(tokenize_text(text)) >= MIN_LISTED_EMOTION_COUNT


def _count_adjacent_emotions(words: tuple[str, ...]) -> int:
    longest_run_length = run_length = end_index = 0
    for match in load_phrase_index("emotions").find_longest(words):
        is_adjacent = LIST_CONNECTORS.issuperset(words[end_index : match.start_index])
        run_length = run_length + 1 if is_adjacent else 1
        longest_run_length = max(longest_run_length, run_length)
        end_index = match.end_index
    return longest_run_length
