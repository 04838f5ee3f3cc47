"""Analyses one user turn."""

import re

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.emotions import find_emotions, match_emotions
from sitwith.turn_analysis.normalization import extract_specific_stems, tokenize
from sitwith.turn_analysis.schemas import SentenceAnalysis, TurnAnalysis, TurnContext


def analyze_turn(
    text: str, previous_client_text: str | None, context: TurnContext | None = None
) -> TurnAnalysis:
    sentences = tuple(_analyze_sentence(part) for part in re.split(r"(?<=[.?!])\s+", text.strip()))
    questions = [sentence.text for sentence in sentences if sentence.is_question]
    client_text = previous_client_text or ""
    shared_stems = set(extract_specific_stems(text)) & set(extract_specific_stems(client_text))
    return TurnAnalysis(
        skill_tag=sentences[-1].skill_tag,
        sentences=sentences,
        word_count=len(text.split()),
        question_text=questions[-1] if questions else None,
        emotions=find_emotions(text),
        emotion_match=match_emotions(find_emotions(text), find_emotions(client_text)),
        relevance=min(1.0, len(shared_stems) / 3),
        accuracy=0.0 if questions else min(1.0, len(shared_stems) / 3),
    )


def analyze_silence(context: TurnContext | None = None) -> TurnAnalysis:
    return TurnAnalysis(skill_tag=SkillTag.SILENCE)


def _analyze_sentence(text: str) -> SentenceAnalysis:
    words = set(tokenize(text))
    is_question = text.endswith("?")
    if is_question:
        is_open = bool(words & {"what", "how", "why"})
        skill_tag = SkillTag.OPEN_QUESTION if is_open else SkillTag.CLOSED_QUESTION
    elif len(words) < 3:
        skill_tag = SkillTag.MINIMAL_ENCOURAGER
    elif "should" in words:
        skill_tag = SkillTag.ADVICE
    else:
        skill_tag = SkillTag.EMPATHIC_REFLECTION if find_emotions(text) else SkillTag.PARAPHRASE
    return SentenceAnalysis(text=text, skill_tag=skill_tag, confidence=0.5, is_question=is_question)
