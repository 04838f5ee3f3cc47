"""The client's face and timing for a reply."""

from sitwith.clients.case_schema import RuptureStyle
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel
from sitwith.core.enums import Expression
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.reply_plan import SceneEvent
from sitwith.turn_analysis.emotions import find_emotions, get_emotion_family
from sitwith.turn_analysis.enums import EmotionFamily

EXPRESSION_BY_FAMILY: dict[EmotionFamily | None, Expression] = {
    EmotionFamily.FEAR: Expression.ANXIOUS,
    EmotionFamily.OVERWHELM: Expression.ANXIOUS,
    EmotionFamily.CONFUSION: Expression.ANXIOUS,
    EmotionFamily.SADNESS: Expression.SAD,
    EmotionFamily.GRIEF: Expression.SAD,
    EmotionFamily.LONELINESS: Expression.SAD,
    EmotionFamily.HURT: Expression.SAD,
    EmotionFamily.HOPELESSNESS: Expression.SAD,
    EmotionFamily.HELPLESSNESS: Expression.SAD,
    EmotionFamily.SHAME: Expression.SAD,
    EmotionFamily.GUILT: Expression.SAD,
    EmotionFamily.EXHAUSTION: Expression.WITHDRAWN,
    EmotionFamily.NUMBNESS: Expression.WITHDRAWN,
    EmotionFamily.MISTRUST: Expression.WITHDRAWN,
    EmotionFamily.ANGER: Expression.IRRITATED,
    EmotionFamily.RELIEF: Expression.WARM,
    EmotionFamily.JOY: Expression.WARM,
    EmotionFamily.LOVE: Expression.WARM,
}
EXPRESSION_BY_RUPTURE_STYLE = {
    RuptureStyle.WITHDRAWAL: Expression.WITHDRAWN,
    RuptureStyle.CONFRONTATION: Expression.IRRITATED,
}
VISIBLE_TRUST_LOSS = 0.06
PAUSE_MS_PER_DEPTH = 500
RELUCTANCE_PAUSE_MS = 800
SCENE_SILENCE_PAUSE_MS = 4000


def select_expression(context: PlanningContext, draft: ReplyDraft) -> Expression:
    temperament = context.case.profile.temperament
    trust_loss = context.previous_state.trust_level - context.state.trust_level
    is_ruptured = context.state.is_ruptured or draft.scene_event is SceneEvent.RUPTURE
    if is_ruptured or trust_loss >= VISIBLE_TRUST_LOSS:
        return EXPRESSION_BY_RUPTURE_STYLE[temperament.rupture_style]
    entry = draft.disclosure or draft.answer
    if entry is None:
        is_locked = draft.reaction_kind is ReactionKind.THEME_LOCKED
        return Expression.WITHDRAWN if is_locked else temperament.resting_expression

    if entry.disclosure:
        family = get_emotion_family(entry.disclosure.emotions[0])
    else:
        family = next((emotion.family for emotion in find_emotions(entry.utterance.text)), None)
    expression = EXPRESSION_BY_FAMILY.get(family, temperament.resting_expression)
    is_core_belief = entry.level is DisclosureLevel.CORE_BELIEF
    return Expression.TEARFUL if expression is Expression.SAD and is_core_belief else expression


def compute_pause_ms(context: PlanningContext, draft: ReplyDraft) -> int:
    """Return how long the client waits before speaking."""
    if draft.scene_event in (SceneEvent.ABSORBED_SILENCE, SceneEvent.DISENGAGED_SILENCE):
        return SCENE_SILENCE_PAUSE_MS
    is_reluctant = context.state.is_ruptured or draft.reaction_kind is ReactionKind.THEME_LOCKED
    depth = draft.disclosure.level.depth if draft.disclosure else 0
    return (
        context.case.profile.temperament.pause_ms
        + depth * PAUSE_MS_PER_DEPTH
        + is_reluctant * RELUCTANCE_PAUSE_MS
    )
