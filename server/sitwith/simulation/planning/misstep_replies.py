"""Replies to turns that are not counselling, and to the skill errors that a client would notice."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillErrorCode, SkillTag
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import Ranking
from sitwith.turn_analysis.enums import InputKind, OtherKind, RiskQuestionKind
from sitwith.turn_analysis.intents.taxonomy import IntentGroup
from sitwith.turn_analysis.normalization import normalize_text

REACTION_BY_INPUT_KIND = {
    InputKind.SYMBOLS: ReactionKind.UNINTELLIGIBLE,
    InputKind.UNINTELLIGIBLE: ReactionKind.UNINTELLIGIBLE,
    InputKind.OTHER_LANGUAGE: ReactionKind.OTHER_LANGUAGE,
}
REACTION_BY_FAULT = {
    SkillErrorCode.BOUNDARY_VIOLATION: ReactionKind.BOUNDARY,
    SkillErrorCode.JUDGEMENTAL_LANGUAGE: ReactionKind.JUDGEMENT,
    SkillErrorCode.DEFENSIVE_RESPONSE: ReactionKind.DEFENSIVENESS,
}
# Turn analysis has already found advice, so its kind needs less evidence than other intents.
MINIMUM_ADVICE_CONFIDENCE = 0.25
# A longer turn usually explains the term that it uses.
MAXIMUM_UNEXPLAINED_JARGON_WORD_COUNT = 22
ADVICE_REQUESTS = ("should i", "do i do", "advice", "would you do", "help me with", "can i do")


def draft_non_counselling_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    analysis = context.analysis
    if analysis.is_user_at_risk:
        return ReplyDraft(ReactionKind.USER_AT_RISK)
    if analysis.input_kind in REACTION_BY_INPUT_KIND:
        return ReplyDraft(REACTION_BY_INPUT_KIND[analysis.input_kind])
    if analysis.other_kind is OtherKind.OUT_OF_ROLE and not context.index.find_people(context.text):
        return ReplyDraft(ReactionKind.OUT_OF_ROLE)
    question_text = normalize_text(analysis.question_text or "")
    asks_for_advice = any(phrase in question_text for phrase in ADVICE_REQUESTS)
    if asks_for_advice and analysis.has_tag(SkillTag.SELF_DISCLOSURE):
        return ReplyDraft(ReactionKind.ROLE_REVERSAL)
    return None


def draft_fault_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    # A direct question about risk is answered, whatever else the turn says.
    if context.analysis.risk_question_kind is RiskQuestionKind.DIRECT:
        return None
    kinds = (kind for code, kind in REACTION_BY_FAULT.items() if context.has_error(code))
    return next(map(ReplyDraft, kinds), None)


def draft_misstep_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    analysis = context.analysis
    if analysis.jargon_terms and analysis.word_count <= MAXIMUM_UNEXPLAINED_JARGON_WORD_COUNT:
        return ReplyDraft(ReactionKind.JARGON, placeholders={"term": analysis.jargon_terms[0]})
    if context.has_error(SkillErrorCode.PREMATURE_ADVICE):
        # The case may hold the client's answer to this very advice.
        return None if ranking.confident_entry else _draft_advice_reply(context)
    if context.has_error(SkillErrorCode.FALSE_REASSURANCE) and not context.questions:
        return None if ranking.confident_entry else ReplyDraft(ReactionKind.REASSURANCE)
    return None


def _draft_advice_reply(context: PlanningContext) -> ReplyDraft | None:
    """Return None if the turn moves on from its advice to a question of another kind."""
    intent, _ = context.sentences[0].matches[0]
    if context.sentences[0].is_question and intent.group not in (
        IntentGroup.FORM,
        IntentGroup.ADVICE,
    ):
        return None
    matches = [match for sentence in context.sentences for match in sentence.matches]
    for intent, confidence in sorted(matches, key=lambda match: -match.confidence):
        is_advice = intent.group is IntentGroup.ADVICE and confidence >= MINIMUM_ADVICE_CONFIDENCE
        if is_advice and (entry := context.find_answer(intent.id)):
            return ReplyDraft(answer=entry)
    return ReplyDraft(ReactionKind.ADVICE)
