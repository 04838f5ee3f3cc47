"""Drops labels that the wording of a turn contradicts, before the client or feedback uses them."""

from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.turn_analysis.cues import Cue, find_cue_phrases
from sitwith.turn_analysis.intents.classifier import rank_intents
from sitwith.turn_analysis.intents.taxonomy import TASK_INTENTS
from sitwith.turn_analysis.normalization import normalize_text, stem_words, tokenize_text
from sitwith.turn_analysis.schemas import TurnAnalysis

CLEAR_REFLECTION_CONFIDENCE = 0.9
# The normaliser reads "we're" as "were".
SESSION_WORDS = frozenset({"we", "were", "us", "our", "session", "today", "time", "minutes"})


def drop_contradicted_errors(analysis: TurnAnalysis, client_text: str) -> TurnAnalysis:
    codes = tuple(
        code
        for code in analysis.skill_error_codes
        if not _is_contradicted(code, analysis, client_text)
    )
    skill_tag = SkillTag.PARAPHRASE if _is_false_ending(analysis) else analysis.skill_tag
    return analysis.model_copy(update={"skill_error_codes": codes, "skill_tag": skill_tag})


def _is_false_ending(analysis: TurnAnalysis) -> bool:
    """Return whether "the end" in the turn is that of something other than the session."""
    words = {word for sentence in analysis.sentences for word in tokenize_text(sentence.text)}
    return (
        analysis.skill_tag is SkillTag.ENDING and "end" in words and SESSION_WORDS.isdisjoint(words)
    )


def _is_contradicted(code: SkillErrorCode, analysis: TurnAnalysis, client_text: str) -> bool:
    match code:
        case SkillErrorCode.PREMATURE_ADVICE:
            return analysis.question_intent in TASK_INTENTS or _only_reflects_feeling(analysis)
        case SkillErrorCode.DEFENSIVE_RESPONSE:
            # An apology that ends its sentence is not the "I'm sorry, but" of a defence.
            return any(
                normalize_text(item.text).endswith("i am sorry") for item in analysis.sentences
            )
        case SkillErrorCode.JUDGEMENTAL_LANGUAGE:
            return _only_quotes_judgement(analysis, client_text)
        case _:
            return False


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


def _only_reflects_feeling(analysis: TurnAnalysis) -> bool:
    matches = (rank_intents(sentence.text)[0] for sentence in analysis.sentences)
    return bool(analysis.emotions) and all(
        intent.id == "reflection" and confidence >= CLEAR_REFLECTION_CONFIDENCE
        for intent, confidence in matches
    )
