"""Drops labels that the wording of a turn contradicts, before the client or feedback uses them."""

from sitwith.core.enums import SkillErrorCode
from sitwith.turn_analysis.cues import Cue, find_cue_phrases, has_cue
from sitwith.turn_analysis.enums import EmotionFamily
from sitwith.turn_analysis.intents.classifier import rank_intents
from sitwith.turn_analysis.intents.taxonomy import TASK_INTENTS
from sitwith.turn_analysis.normalization import normalize_text, stem_words, tokenize_text
from sitwith.turn_analysis.schemas import TurnAnalysis

CLEAR_REFLECTION_CONFIDENCE = 0.9
APOLOGIES = ("i am sorry", "i am so sorry", "i am really sorry", "i put it badly")
THIRD_PERSON_WORDS = frozenset({"he", "she", "they", "him", "her", "them"})
SECOND_PERSON_WORDS = frozenset({"you", "your", "yourself"})


def drop_contradicted_errors(analysis: TurnAnalysis, client_text: str) -> TurnAnalysis:
    codes = tuple(
        code
        for code in analysis.skill_error_codes
        if not _is_contradicted(code, analysis, client_text)
    )
    return analysis.model_copy(update={"skill_error_codes": codes})


def _is_contradicted(code: SkillErrorCode, analysis: TurnAnalysis, client_text: str) -> bool:
    match code:
        case SkillErrorCode.PREMATURE_ADVICE:
            return analysis.question_intent in TASK_INTENTS or _only_reflects_feeling(analysis)
        case SkillErrorCode.DEFENSIVE_RESPONSE:
            return _apologizes_outright(analysis)
        case SkillErrorCode.JUDGEMENTAL_LANGUAGE:
            return (
                _only_quotes_judgement(analysis, client_text)
                or _sides_with_client(analysis, client_text)
                or _judges_own_conduct(analysis)
            )
        case _:
            return False


def _apologizes_outright(analysis: TurnAnalysis) -> bool:
    """An apology that ends its sentence is not the "I'm sorry, but" of a defence."""
    return any(normalize_text(item.text).endswith(APOLOGIES) for item in analysis.sentences)


def _judges_own_conduct(analysis: TurnAnalysis) -> bool:
    """Return whether the turn is like "I'm so sorry. That was careless."."""
    return _apologizes_outright(analysis) and all(
        normalize_text(sentence.text).startswith("that was")
        for sentence in analysis.sentences
        if SkillErrorCode.JUDGEMENTAL_LANGUAGE in sentence.skill_error_codes
    )


def _only_quotes_judgement(analysis: TurnAnalysis, client_text: str) -> bool:
    """Return whether each judging word is the client's own, and none is said of the client."""
    client_stems = set(stem_words(tokenize_text(client_text)))
    for sentence in analysis.sentences:
        if SkillErrorCode.JUDGEMENTAL_LANGUAGE not in sentence.skill_error_codes:
            continue
        phrases = find_cue_phrases(sentence.text, Cue.JUDGEMENT)
        is_quoted = client_stems.issuperset(stem_words(" ".join(phrases).split()))
        if not (phrases and is_quoted) or "you" in tokenize_text(sentence.text):
            return False
    return True


def _sides_with_client(analysis: TurnAnalysis, client_text: str) -> bool:
    """Return whether the judging words are anger at someone who has wronged the client."""
    for sentence in analysis.sentences:
        if SkillErrorCode.JUDGEMENTAL_LANGUAGE not in sentence.skill_error_codes:
            continue
        outrage_phrases = set(find_cue_phrases(sentence.text, Cue.OUTRAGE))
        is_outrage = outrage_phrases.issuperset(find_cue_phrases(sentence.text, Cue.JUDGEMENT))
        if not is_outrage or not SECOND_PERSON_WORDS.isdisjoint(tokenize_text(sentence.text)):
            return False
    text = " ".join(sentence.text for sentence in analysis.sentences)
    client_words = tokenize_text(client_text)
    is_wronged = "me" in client_words and not THIRD_PERSON_WORDS.isdisjoint(client_words)
    shares_anger = any(emotion.family is EmotionFamily.ANGER for emotion in analysis.emotions)
    is_hurt = any(emotion.family is EmotionFamily.HURT for emotion in analysis.client_emotions)
    return is_wronged or is_hurt or shares_anger or has_cue(text, Cue.SYMPATHY)


def _only_reflects_feeling(analysis: TurnAnalysis) -> bool:
    matches = (rank_intents(sentence.text)[0] for sentence in analysis.sentences)
    return bool(analysis.emotions) and all(
        intent.id == "reflection" and confidence >= CLEAR_REFLECTION_CONFIDENCE
        for intent, confidence in matches
    )
