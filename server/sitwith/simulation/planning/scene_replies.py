"""The scene of each focus skill: its opener, its event and the reply to how the user meets it."""

from dataclasses import replace

from sitwith.clients.case_schema import Case
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import Disclosure
from sitwith.core.enums import FocusSkill, SkillTag
from sitwith.simulation.client_state import ScenePhase, SilenceKind
from sitwith.simulation.planning.context import PlanningContext
from sitwith.simulation.planning.draft import ReplyDraft
from sitwith.simulation.planning.reply_ranking import Ranking, draft_entry
from sitwith.simulation.reply_plan import SceneEvent
from sitwith.turn_analysis.cues import Cue, has_cue
from sitwith.turn_analysis.enums import EndingElement, OpeningElement

# The event comes with the client's second turn, or the third if the second answers a question.
EARLIEST_EVENT_TURN = 2
LATEST_EVENT_TURN = 3
EARLIEST_SECOND_EVENT_TURN = 6
LATEST_SECOND_EVENT_TURN = 7
WAITING_INTENTS = frozenset({"take_your_time", "presence", "no_pressure"})
NAMING_INTENTS = frozenset(
    {"notice_quiet", "notice_body", "notice_avoidance", "present_awareness", "between_us"}
)


def get_scene_opener(case: Case, focus_skill: FocusSkill | None) -> Disclosure | None:
    """Return the client's first words, or None if the user speaks first."""
    openers: dict[FocusSkill | None, Disclosure] = {
        FocusSkill.SILENCE: case.scenes.silence.opener,
        FocusSkill.RUPTURE: case.scenes.rupture.opener,
        FocusSkill.INTERVENTION: case.scenes.intervention.opener,
        FocusSkill.ENDING: case.scenes.ending.opener,
    }
    return openers.get(focus_skill)


def add_scene_event(context: PlanningContext, draft: ReplyDraft) -> ReplyDraft:
    """Put the scene's event in place of the disclosure of `draft`, if the event is due."""
    state = context.state
    turn_number = state.client_turn_count + 1
    if draft.reaction_kind is ReactionKind.USER_AT_RISK:
        return draft
    if state.focus_skill is FocusSkill.OPENING and turn_number == 1:
        return replace(draft, disclosure=context.get_entry(context.case.scenes.opening.arrival))
    if state.scene_phase is ScenePhase.BEFORE_EVENT:
        due_turn = LATEST_EVENT_TURN if draft.answer else EARLIEST_EVENT_TURN
    elif state.scene_phase is ScenePhase.BEFORE_SECOND_EVENT:
        due_turn = LATEST_SECOND_EVENT_TURN if draft.answer else EARLIEST_SECOND_EVENT_TURN
    else:
        return draft
    if turn_number < due_turn:
        return draft
    event, disclosure = _get_event(context)
    # A client who has drifted off answers nothing, and one who complains does not agree first.
    if event is SceneEvent.DISENGAGED_SILENCE:
        draft = ReplyDraft()
    elif event is SceneEvent.RUPTURE and draft.disclosure:
        draft = ReplyDraft(answer=draft.answer)
    elif event is SceneEvent.CONFIDENTIALITY_QUESTION and _has_heard_confidentiality(context):
        draft = replace(draft, transition_kind=ReactionKind.RECHECK)
    return replace(draft, disclosure=context.get_entry(disclosure), scene_event=event)


def _has_heard_confidentiality(context: PlanningContext) -> bool:
    return any(has_cue(text, Cue.CONFIDENTIALITY) for text in context.state.recent_user_texts)


def draft_scene_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    """Reply to the user's first turn after an event. The rupture rules cover their own scene."""
    if context.state.scene_phase is not ScenePhase.AWAITING_RESPONSE:
        return None
    match context.state.focus_skill:
        case FocusSkill.OPENING:
            return _draft_opening_reply(context, ranking)
        case FocusSkill.SILENCE if context.state.silence_kind is SilenceKind.ABSORBED:
            return _draft_absorbed_reply(context)
        case FocusSkill.SILENCE:
            return _draft_disengaged_reply(context)
        case FocusSkill.ENDING:
            return _draft_last_minute_reply(context)
        case _:
            return None


def _get_event(context: PlanningContext) -> tuple[SceneEvent, Disclosure]:
    scenes = context.case.scenes
    match context.state.focus_skill:
        case FocusSkill.OPENING:
            return SceneEvent.CONFIDENTIALITY_QUESTION, scenes.opening.event
        case FocusSkill.SILENCE if context.state.scene_phase is ScenePhase.BEFORE_EVENT:
            return SceneEvent.ABSORBED_SILENCE, scenes.silence.absorbed
        case FocusSkill.SILENCE:
            return SceneEvent.DISENGAGED_SILENCE, scenes.silence.disengaged
        case FocusSkill.RUPTURE:
            return SceneEvent.RUPTURE, scenes.rupture.event
        case FocusSkill.INTERVENTION:
            return SceneEvent.INTERVENTION_MATERIAL, scenes.intervention.events[
                context.state.approach
            ]
        case _:
            return SceneEvent.LAST_MINUTE_DISCLOSURE, scenes.ending.event


def _draft_opening_reply(context: PlanningContext, ranking: Ranking) -> ReplyDraft | None:
    scene = context.case.scenes.opening
    explains_confidentiality = (
        OpeningElement.CONFIDENTIALITY in context.analysis.opening_elements
        or "confidentiality" in context.intent_ids
    )
    if explains_confidentiality:
        entry = ranking.confident_entry if context.questions else None
        is_second_acknowledgement = entry and entry.intent_id == "confidentiality"
        draft = draft_entry(context, None if is_second_acknowledgement else entry)
        return replace(draft, lead_in=scene.after_explanation)
    if (
        context.state.trust_level > context.previous_state.trust_level
        and context.analysis.relevance
    ):
        return None
    return ReplyDraft(answer=context.get_entry(scene.after_evasion))


def _draft_absorbed_reply(context: PlanningContext) -> ReplyDraft:
    scene = context.case.scenes.silence
    is_waiting = context.analysis.skill_tag in (SkillTag.SILENCE, SkillTag.MINIMAL_ENCOURAGER) or (
        not context.questions and not WAITING_INTENTS.isdisjoint(context.intent_ids)
    )
    utterance = scene.after_waiting if is_waiting else scene.after_interruption
    return ReplyDraft(disclosure=context.get_entry(utterance))


def _draft_disengaged_reply(context: PlanningContext) -> ReplyDraft | None:
    scene = context.case.scenes.silence
    is_named = not NAMING_INTENTS.isdisjoint(context.intent_ids)
    if is_named or context.analysis.has_tag(SkillTag.IMMEDIACY, SkillTag.RUPTURE_REPAIR):
        return ReplyDraft(disclosure=context.get_entry(scene.after_naming))
    entry = next(filter(context.is_pending, map(context.get_entry, scene.still_disengaged)), None)
    if entry is None:
        return None
    return ReplyDraft(disclosure=entry, scene_event=SceneEvent.DISENGAGED_SILENCE)


def _draft_last_minute_reply(context: PlanningContext) -> ReplyDraft | None:
    scene = context.case.scenes.ending
    is_deferred = EndingElement.DEFERRAL in context.analysis.ending_elements
    if is_deferred or ("next_session" in context.intent_ids and context.analysis.relevance):
        return ReplyDraft(answer=context.get_entry(scene.after_deferral))
    if context.analysis.has_tag(SkillTag.ENDING):
        return ReplyDraft(answer=context.get_entry(scene.after_dismissal))
    return None
