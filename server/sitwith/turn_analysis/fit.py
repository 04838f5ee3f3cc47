"""Judges how well a turn, and above all its reflection, fits what the client just said."""

from dataclasses import dataclass

from rapidfuzz import fuzz

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.depth import predict_complexity
from sitwith.turn_analysis.emotion_fit import is_emotion_list, judge_named_emotions
from sitwith.turn_analysis.enums import EmotionMatch, ReflectionDepth
from sitwith.turn_analysis.history import digest_text
from sitwith.turn_analysis.linear_model import LinearModel
from sitwith.turn_analysis.normalization import (
    extract_specific_stems,
    normalize_text,
    tokenize_text,
)
from sitwith.turn_analysis.overlap import count_links, extract_content, measure_copied_share
from sitwith.turn_analysis.relevance import predict_relevance
from sitwith.turn_analysis.tagging import MAX_ECHO_WORD_COUNT, MIN_DIRECTIVE_PROBABILITY, TaggedTurn
from sitwith.turn_analysis.trained_models import AnalysisModels

RESTATING_TAGS = (SkillTag.PARAPHRASE, SkillTag.EMPATHIC_REFLECTION)
REFLECTING_TAGS = (*RESTATING_TAGS, SkillTag.SUMMARY, SkillTag.INTERPRETATION, SkillTag.IMMEDIACY)
STOCK_PHRASE_TAGS = (*RESTATING_TAGS, SkillTag.VALIDATION, SkillTag.REASSURANCE)
# The highest relevance with no link to the client's words, and with one shared keyword alone.
RELEVANCE_CAPS_BY_LINK_COUNT = {0: 0.2, 1: 0.45}
# The highest relevance of an off-topic reflection with one new topic, and with several.
MAX_OFF_TOPIC_RELEVANCE = 0.1
MAX_FAR_OFF_TOPIC_RELEVANCE = 0.2
EMOTION_CONFIRMED_ACCURACY = 0.5
MIN_UNLINKED_STEM_COUNT = 2
MIN_COMPLEX_PROBABILITY = 0.5
MIN_PARROTED_SHARE = 0.8
# The threshold when the reflection adds no specific word of its own.
MIN_PARROTED_SHARE_WITHOUT_NEW_WORDS = 0.6
MIN_REPEAT_SIMILARITY = 88


@dataclass(frozen=True)
class Fit:
    relevance: float
    emotion_match: EmotionMatch
    is_stock_phrase: bool
    is_repeated_phrase: bool
    is_emotion_list: bool
    is_parroting: bool
    is_inaccurate: bool
    accuracy: float
    # None without a reflection.
    complexity: float | None

    @property
    def reflection_level(self) -> float:
        return 0.0 if self.complexity is None else 1 + self.complexity

    @property
    def reflection_depth(self) -> ReflectionDepth:
        if self.complexity is None:
            return ReflectionDepth.NONE
        is_complex = self.complexity >= MIN_COMPLEX_PROBABILITY
        return ReflectionDepth.COMPLEX if is_complex else ReflectionDepth.SIMPLE


def assess_fit(turn: TaggedTurn, client_turn: ClientTurn, models: AnalysisModels) -> Fit:
    reflection = " ".join(sentence.text for sentence in turn.select_sentences(*REFLECTING_TAGS))
    references = _list_reference_texts(turn, client_turn)
    relevance = _score_relevance(turn.text, references, client_turn, models.relevance)
    accuracy = relevance
    if reflection != turn.text:
        accuracy = _score_relevance(reflection, references, client_turn, models.relevance)

    emotion_match = judge_named_emotions(reflection or turn.text, client_turn)
    if emotion_match is EmotionMatch.WRONG and not reflection:
        emotion_match = EmotionMatch.UNKNOWN
    is_stock_phrase = _is_stock_phrase(turn, client_turn)
    is_repeated_phrase = _is_repeated(turn.text, client_turn)
    is_list = is_emotion_list(turn.text)
    is_parroting = _is_parroting(reflection, client_turn.text)
    is_hollow = is_stock_phrase or is_list or is_parroting
    is_inaccurate = turn.has_tag(*RESTATING_TAGS) and (
        emotion_match is EmotionMatch.WRONG or _is_off_topic(reflection, accuracy, client_turn)
    )

    is_directive = turn.directiveness >= MIN_DIRECTIVE_PROBABILITY
    if is_hollow or is_repeated_phrase or is_inaccurate or is_directive:
        accuracy = 0.0
    elif _is_confirmed_by_emotion(reflection, accuracy, emotion_match, client_turn):
        accuracy = max(accuracy, EMOTION_CONFIRMED_ACCURACY)

    complexity = None
    if reflection:
        client_text = client_turn.substantive_text
        complexity = 0.0 if is_hollow else predict_complexity(reflection, client_text, models.depth)
    return Fit(
        relevance=relevance,
        emotion_match=emotion_match,
        is_stock_phrase=is_stock_phrase,
        is_repeated_phrase=is_repeated_phrase,
        is_emotion_list=is_list,
        is_parroting=is_parroting,
        is_inaccurate=is_inaccurate,
        accuracy=accuracy,
        complexity=complexity,
    )


def _list_reference_texts(turn: TaggedTurn, client_turn: ClientTurn) -> list[str]:
    """Return the texts that a fitting turn may resemble."""
    context = client_turn.context
    texts = [client_turn.substantive_text]
    case_texts = (*context.client_emotions, *context.example_reflections, context.key_phrase or "")
    if any(case_texts):
        texts.append(". ".join((client_turn.substantive_text, *case_texts)))
    if turn.has_tag(SkillTag.SUMMARY, SkillTag.INTERPRETATION, SkillTag.CHALLENGE, SkillTag.ENDING):
        texts.append(" ".join((*client_turn.earlier_texts, client_turn.text)))
    return texts


def _score_relevance(
    text: str, references: list[str], client_turn: ClientTurn, model: LinearModel
) -> float:
    if not text or not client_turn.text:
        return 0.0
    return max(
        min(
            predict_relevance(text, reference, client_turn.topics, model),
            RELEVANCE_CAPS_BY_LINK_COUNT.get(count_links(text, reference), 1.0),
        )
        for reference in references
    )


def _is_confirmed_by_emotion(
    reflection: str, accuracy: float, emotion_match: EmotionMatch, client_turn: ClientTurn
) -> bool:
    """Return whether naming the case's feeling makes up for sharing few of the client's words."""
    if not client_turn.context.client_emotions:
        return False
    if accuracy >= RELEVANCE_CAPS_BY_LINK_COUNT[1]:
        return emotion_match in (EmotionMatch.EXACT, EmotionMatch.NEAR)
    return (
        accuracy > MAX_OFF_TOPIC_RELEVANCE
        and emotion_match is EmotionMatch.EXACT
        and len(extract_specific_stems(reflection)) >= MIN_UNLINKED_STEM_COUNT
    )


def _is_stock_phrase(turn: TaggedTurn, client_turn: ClientTurn) -> bool:
    """Return whether its empathy is in words that would follow any client turn equally well."""
    if not turn.has_tag(*STOCK_PHRASE_TAGS):
        return False
    sentences = turn.select_sentences(*STOCK_PHRASE_TAGS, *REFLECTING_TAGS)
    stems = {stem for sentence in sentences for stem in extract_specific_stems(sentence.text)}
    return stems <= set(extract_specific_stems(client_turn.context.client_name or ""))


def _is_repeated(text: str, client_turn: ClientTurn) -> bool:
    normalized_text = normalize_text(text)
    return any(
        fuzz.ratio(normalized_text, digest.normalized_text) >= MIN_REPEAT_SIMILARITY
        for digest in map(digest_text, client_turn.context.recent_user_texts)
    )


def _is_parroting(reflection: str, client_text: str) -> bool:
    if len(tokenize_text(reflection)) <= MAX_ECHO_WORD_COUNT:
        return False
    new_stems = set(extract_specific_stems(reflection)) - set(extract_specific_stems(client_text))
    threshold = MIN_PARROTED_SHARE if new_stems else MIN_PARROTED_SHARE_WITHOUT_NEW_WORDS
    return measure_copied_share(reflection, client_text) >= threshold


def _is_off_topic(reflection: str, relevance: float, client_turn: ClientTurn) -> bool:
    """Return whether it fits nothing that was said, and names a subject that nobody raised."""
    new_topics = extract_content(reflection).topics.keys() - client_turn.topics
    if not client_turn.text or not new_topics:
        return False
    max_relevance = MAX_OFF_TOPIC_RELEVANCE if len(new_topics) == 1 else MAX_FAR_OFF_TOPIC_RELEVANCE
    return relevance <= max_relevance
