"""Drops skill errors that the wording of a turn contradicts, before the client reacts to them."""

from sitwith.core.enums import SkillErrorCode
from sitwith.turn_analysis.intents.classifier import rank_intents
from sitwith.turn_analysis.intents.taxonomy import TASK_INTENTS
from sitwith.turn_analysis.normalization import normalize_text
from sitwith.turn_analysis.schemas import TurnAnalysis

CLEAR_REFLECTION_CONFIDENCE = 0.9


def drop_contradicted_errors(analysis: TurnAnalysis) -> TurnAnalysis:
    codes = tuple(
        code for code in analysis.skill_error_codes if not _is_contradicted(code, analysis)
    )
    return analysis.model_copy(update={"skill_error_codes": codes})


def _is_contradicted(code: SkillErrorCode, analysis: TurnAnalysis) -> bool:
    match code:
        case SkillErrorCode.PREMATURE_ADVICE:
            return analysis.question_intent in TASK_INTENTS or _only_reflects_feeling(analysis)
        case SkillErrorCode.DEFENSIVE_RESPONSE:
            # An apology that ends its sentence is not the "I'm sorry, but" of a defence.
            return any(
                normalize_text(item.text).endswith("i am sorry") for item in analysis.sentences
            )
        case _:
            return False


def _only_reflects_feeling(analysis: TurnAnalysis) -> bool:
    matches = (rank_intents(sentence.text)[0] for sentence in analysis.sentences)
    return bool(analysis.emotions) and all(
        intent.id == "reflection" and confidence >= CLEAR_REFLECTION_CONFIDENCE
        for intent, confidence in matches
    )
