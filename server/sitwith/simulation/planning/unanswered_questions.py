"""Replies to a question that no utterance answers. They follow its form and assert no new fact."""

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillErrorCode
from sitwith.simulation.case_entries import EntryKind
from sitwith.simulation.case_index import get_stem_set
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reactions import add_reaction
from sitwith.simulation.planning.reply_ranking import Ranking
from sitwith.simulation.planning.sentences import Sentence
from sitwith.simulation.ranking.ranker import RankedReply
from sitwith.turn_analysis.emotions import find_emotions, get_emotion_family
from sitwith.turn_analysis.intents.question_form import is_yes_no_question, split_options

# Below these, the best utterance is unlikely to fit, and then almost certainly a non sequitur.
DOUBTFUL_CONFIDENCE = 0.2
HOPELESS_CONFIDENCE = 0.02
PROPOSAL_STEMS = get_stem_set("try")
OPTION_MARGIN = 0.7
OPTION_NAMES = ("the first one", "the second one")


def draft_reply_by_form(
    context: PlanningContext, question: Sentence, ranking: Ranking
) -> ReplyDraft | None:
    """Return None if the best ranked reply is the better one."""
    confidence = ranking.best.confidence
    if (options := split_options(question.text)) and (
        draft := _draft_choice(context, options, ranking)
    ):
        return draft
    names_no_subject = get_stem_set(context.text) <= PROPOSAL_STEMS
    is_proposal = context.is_proposal and question.intent_id == "proposal"
    if is_proposal and (names_no_subject or confidence < DOUBTFUL_CONFIDENCE):
        return add_reaction(context, RankedReply(None, ReactionKind.CONSENT, confidence=1))
    if _calls_for_denial(context, question, ranking.best):
        return ReplyDraft(ReactionKind.DENIAL)
    if confidence >= DOUBTFUL_CONFIDENCE:
        return None
    if not is_yes_no_question(question.text):
        return (
            _draft_uncertain_reply(context, question) if confidence < HOPELESS_CONFIDENCE else None
        )
    is_leading = context.has_error(SkillErrorCode.LEADING_QUESTION)
    return ReplyDraft(ReactionKind.LEADING_QUESTION) if is_leading else None


def _calls_for_denial(context: PlanningContext, question: Sentence, best: RankedReply) -> bool:
    """Return whether a yes-or-no question asks about something outside the case."""
    # A client at risk never denies by default: "Is it within reach?" may be about means.
    if context.state.risk_state is not RiskState.NONE or context.analysis.risk_question_kind:
        return False
    # A question that follows another sentence usually takes its subject from that sentence.
    if len(context.sentences) > 1 and best.confidence >= DOUBTFUL_CONFIDENCE:
        return False
    answer_stems = get_stem_set(best.entry.utterance.text if best.entry else "")
    return (
        question.intent_id in (None, "detail")
        and is_yes_no_question(question.text)
        and _is_about_unknown_subject(context, question)
        and answer_stems.isdisjoint(get_stem_set(question.text))
    )


def _draft_uncertain_reply(context: PlanningContext, question: Sentence) -> ReplyDraft:
    if _is_about_unknown_subject(context, question):
        label = context.case.themes[context.state.theme_id].label
        return ReplyDraft(ReactionKind.ASK_BACK, placeholders={"subject": label})
    return ReplyDraft(ReactionKind.UNSURE, disclosure=context.current_elaboration)


def _is_about_unknown_subject(context: PlanningContext, question: Sentence) -> bool:
    """Return whether the case holds at most half of the question's specific words."""
    stems = get_stem_set(question.text)
    known_count = sum(map(context.index.has_stem, stems))
    return bool(stems) and known_count * 2 <= len(stems) and not find_emotions(question.text)


def _draft_choice(
    context: PlanningContext, options: tuple[str, str], ranking: Ranking
) -> ReplyDraft | None:
    """Choose an option first, unless the best reply is an answer that does so itself."""
    entry, reaction_kind, _ = ranking.best
    scores = [_score_option(context, option) for option in options]
    is_yes_or_no = reaction_kind in (ReactionKind.AGREEMENT, ReactionKind.DENIAL)
    if abs(scores[0] - scores[1]) < OPTION_MARGIN:
        return ReplyDraft(ReactionKind.BOTH_OPTIONS, disclosure=entry) if is_yes_or_no else None
    is_volunteered = entry is None or entry.kind in (EntryKind.DISCLOSURE, EntryKind.ELABORATION)
    if not (is_yes_or_no or is_volunteered):
        return None
    placeholders = {"option": OPTION_NAMES[scores.index(max(scores))]}
    return ReplyDraft(ReactionKind.OPTION_CHOSEN, disclosure=entry, placeholders=placeholders)


def _score_option(context: PlanningContext, option: str) -> float:
    """Return how well `option` agrees with the current theme, in its words and its feelings."""
    theme = context.case.themes[context.state.theme_id]
    theme_families = set(map(get_emotion_family, theme.emotions))
    shares_feeling = any(emotion.family in theme_families for emotion in find_emotions(option))
    overlap = max(context.index.measure_overlap(option, item.text) for item in theme.disclosures)
    return overlap + shares_feeling
