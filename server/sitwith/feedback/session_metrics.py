"""The figures of a summary."""

from statistics import fmean

from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.feedback.feature_extraction import QUESTION_TAGS, is_reflection
from sitwith.feedback.schemas import OpennessPoint, SessionCounts
from sitwith.feedback.session_record import SessionRecord
from sitwith.turn_analysis.enums import QuestionForm
from sitwith.turn_analysis.schemas import TurnAnalysis


def calculate_mean_rating(record: SessionRecord) -> float:
    return round(fmean(rated.rating.value for rated in record.rated_exchanges), 2)


def calculate_counts(record: SessionRecord) -> SessionCounts:
    user_word_count = sum(len(exchange.text.split()) for exchange in record.exchanges)
    client_word_count = sum(len(turn.text.split()) for turn in record.client_turns)
    disclosure_levels = record.final_state.disclosure_levels.values()
    return SessionCounts(
        user_word_share=round(user_word_count / (user_word_count + client_word_count), 2),
        reflection_count=sum(is_reflection(exchange.analysis) for exchange in record.exchanges),
        question_count=sum(_is_question(exchange.analysis) for exchange in record.exchanges),
        reached_theme_count=sum(
            level is not DisclosureLevel.FACTUAL for level in disclosure_levels
        ),
        theme_count=len(record.case.themes),
    )


def list_openness_points(record: SessionRecord) -> list[OpennessPoint]:
    return [
        OpennessPoint(
            turn_id=exchange.turn_id,
            turn_number=exchange.turn_number,
            openness=round(exchange.reply.state_after.trust_level, 3),
        )
        for exchange in record.exchanges
    ]


def _is_question(analysis: TurnAnalysis) -> bool:
    """Checking a reflection ("Have I got that right?") does not count as a question."""
    if analysis.question_form is QuestionForm.CHECK:
        return False
    return analysis.question_text is not None or analysis.has_tag(*QUESTION_TAGS)
