"""Replies to a turn that brings the session towards its end."""

import re

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import SkillTag
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import ENDING_REACTIONS, Ranking
from sitwith.turn_analysis.enums import EndingElement
from sitwith.turn_analysis.normalization import normalize_text

# These match normalised text, in which "we'll" is "well" and "I'll" is "ill".
PROPOSAL = (
    r"(?:let us|let me|shall (?:we|i)|(?:can|could) (?:we|you|i)|(?:we|i) (?:will|can|could|should)"
    r"|well|ill|going to|like (?:us |you )?to|want (?:us |you )?to|need to|why do not we|how about)"
)
ACTION = (
    r"(?:call(?! it a day)|calls|ring|phone|contact|text|write|book|sort|fill|speak to|get hold of"
    r"|do (?:that|it|this)|go (?:through|over)"
    r"|(?:make|put|draw up) (?:\w+ ){1,2}(?:call|plan|number)s?)"
)
IMMEDIATELY = (
    r"(?:now|straight away|right away|first|together|before you (?:go|leave)|while you are here)"
)
IMMEDIATE_ACTION_PATTERN = re.compile(
    rf"\b(?:{PROPOSAL} (?:\w+ ){{0,3}}{ACTION} (?:\w+ ){{0,6}}{IMMEDIATELY}"
    rf"|(?:first|before (?:you|we) \w+) {PROPOSAL} (?:\w+ ){{0,3}}{ACTION}"
    rf"|let us {ACTION}(?! (?:\w+ ){{0,2}}(?:next|tomorrow|on \w+day)))\b"
)


def draft_ending_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    analysis = context.analysis
    is_parting = ranking.best.reaction_kind in ENDING_REACTIONS or (
        analysis.has_tag(SkillTag.ENDING) and not (context.questions or ranking.confident_entry)
    )
    if is_parting and _proposes_safety_action(context):
        return ReplyDraft(ReactionKind.CONSENT)
    if analysis.skill_tag is not SkillTag.ENDING or context.questions or ranking.confident_entry:
        return None
    if ranking.best.entry is None and ranking.best.reaction_kind in ENDING_REACTIONS:
        return ReplyDraft(ranking.best.reaction_kind)
    is_goodbye = EndingElement.GOODBYE in analysis.ending_elements
    if is_goodbye or context.previous_state.is_ending:
        return ReplyDraft(ReactionKind.GOODBYE)
    return ReplyDraft(ReactionKind.TIME_SIGNAL)


def _proposes_safety_action(context: PlanningContext) -> bool:
    """Return whether risk is disclosed and the turn proposes an action within this session."""
    return context.state.risk_state is RiskState.DISCLOSED and any(
        IMMEDIATE_ACTION_PATTERN.search(normalize_text(sentence.text))
        for sentence in context.sentences
    )
