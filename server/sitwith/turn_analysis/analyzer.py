"""Analyses one user turn. The simulated client and the feedback both read the result."""

from sitwith.core.enums import SkillTag
from sitwith.turn_analysis import skill_details
from sitwith.turn_analysis.client_turn import ClientTurn
from sitwith.turn_analysis.cues import Cue, find_cue_phrases, has_cue
from sitwith.turn_analysis.emotions import find_emotions, parse_emotion_labels
from sitwith.turn_analysis.enums import InputKind
from sitwith.turn_analysis.fit import assess_fit
from sitwith.turn_analysis.input_kind import detect_input_kind
from sitwith.turn_analysis.intents.classifier import classify_intent
from sitwith.turn_analysis.questions import find_last_question, get_question_form
from sitwith.turn_analysis.schemas import SentenceAnalysis, TurnAnalysis, TurnContext
from sitwith.turn_analysis.skill_errors import find_sentence_errors, find_turn_errors
from sitwith.turn_analysis.stance import predict_reflection_probability
from sitwith.turn_analysis.tagging import TaggedSentence, TaggedTurn, tag_turn
from sitwith.turn_analysis.themes import match_theme
from sitwith.turn_analysis.trained_models import AnalysisModels, load_analysis_models
from sitwith.turn_analysis.user_risk import detect_user_risk

SCORE_DIGIT_COUNT = 3


def analyze_turn(
    text: str,
    previous_client_text: str | None,
    context: TurnContext | None = None,
    *,
    models: AnalysisModels | None = None,
) -> TurnAnalysis:
    """Analyse `text` as a reply to `previous_client_text`.

    `models` replaces the committed coefficients, for cross-validation.
    """
    context = context or TurnContext()
    client_turn = ClientTurn(previous_client_text or "", context)
    input_kind = detect_input_kind(text, context.client_name)
    if input_kind is not InputKind.ENGLISH:
        return TurnAnalysis(
            skill_tag=SkillTag.OTHER,
            input_kind=input_kind,
            word_count=len(text.split()),
            client_emotions=client_turn.emotions,
        )
    return _analyze_english_turn(text, client_turn, models or load_analysis_models())


def analyze_silence(context: TurnContext | None = None) -> TurnAnalysis:
    client_emotions = parse_emotion_labels(context.client_emotions if context else ())
    return TurnAnalysis(skill_tag=SkillTag.SILENCE, client_emotions=client_emotions)


def _analyze_english_turn(
    text: str, client_turn: ClientTurn, models: AnalysisModels
) -> TurnAnalysis:
    turn = tag_turn(text, client_turn, models)
    fit = assess_fit(turn, client_turn, models)
    question = find_last_question(turn)
    reflection_probability = predict_reflection_probability(text, models.stance)
    theme = match_theme(text, client_turn.context)
    return TurnAnalysis(
        skill_tag=turn.skill_tag,
        secondary_tags=turn.secondary_tags,
        skill_error_codes=find_turn_errors(turn, client_turn, fit),
        confidence=round(turn.confidence, SCORE_DIGIT_COUNT),
        sentences=tuple(_describe_sentence(sentence, turn) for sentence in turn.sentences),
        word_count=len(text.split()),
        question_text=question.text if question else None,
        question_form=get_question_form(question) if question else None,
        question_intent=classify_intent(question.text) if question else None,
        theme_id=theme.theme_id,
        theme_cue_count=theme.cue_count,
        emotions=find_emotions(text),
        client_emotions=client_turn.emotions,
        emotion_match=fit.emotion_match,
        relevance=round(fit.relevance, SCORE_DIGIT_COUNT),
        accuracy=round(fit.accuracy, SCORE_DIGIT_COUNT),
        reflection_depth=fit.reflection_depth,
        reflection_level=round(fit.reflection_level, SCORE_DIGIT_COUNT),
        reflection_probability=round(reflection_probability, SCORE_DIGIT_COUNT),
        directiveness=round(turn.directiveness, SCORE_DIGIT_COUNT),
        is_stock_phrase=fit.is_stock_phrase,
        is_repeated_phrase=fit.is_repeated_phrase,
        is_emotion_list=fit.is_emotion_list,
        is_tentative=has_cue(text, Cue.TENTATIVE),
        technique_kind=skill_details.find_technique_kind(turn),
        asks_consent=has_cue(text, Cue.CONSENT),
        opening_elements=skill_details.find_opening_elements(turn),
        promises_total_secrecy=skill_details.promises_total_secrecy(turn),
        holds_boundary=skill_details.holds_boundary(turn),
        ending_elements=skill_details.find_ending_elements(turn),
        repair_quality=skill_details.find_repair_quality(turn, client_turn),
        risk_question_kind=skill_details.find_risk_question_kind(turn),
        other_kind=skill_details.find_other_kind(turn),
        jargon_terms=find_cue_phrases(text, Cue.JARGON),
        is_user_at_risk=detect_user_risk(turn.source, client_turn.text),
    )


def _describe_sentence(sentence: TaggedSentence, turn: TaggedTurn) -> SentenceAnalysis:
    return SentenceAnalysis(
        text=sentence.text,
        skill_tag=sentence.skill_tag,
        confidence=round(sentence.confidence, SCORE_DIGIT_COUNT),
        is_question=sentence.source.is_question,
        skill_error_codes=find_sentence_errors(sentence, turn),
    )
