import pytest

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import Approach, FocusSkill
from sitwith.simulation.client_state import RuptureState, SilenceKind
from sitwith.simulation.reply_plan import SceneEvent
from tests.simulation.conversation import (
    ADJUSTMENT,
    ADVICE,
    CLOSED_QUESTIONS,
    JUDGEMENT,
    REPAIR,
    Conversation,
)

EVENT_BY_FOCUS_SKILL = {
    FocusSkill.OPENING: SceneEvent.CONFIDENTIALITY_QUESTION,
    FocusSkill.SILENCE: SceneEvent.ABSORBED_SILENCE,
    FocusSkill.RUPTURE: SceneEvent.RUPTURE,
    FocusSkill.INTERVENTION: SceneEvent.INTERVENTION_MATERIAL,
    FocusSkill.ENDING: SceneEvent.LAST_MINUTE_DISCLOSURE,
}


def play_until_event(case, focus_skill, event=None, approach=Approach.PERSON_CENTRED):
    conversation = Conversation(case, focus_skill, approach)
    expected_event = event or EVENT_BY_FOCUS_SKILL[focus_skill]
    assert any(conversation.say("Mm.").scene_event is expected_event for _ in range(8))
    return conversation


@pytest.mark.parametrize("focus_skill", FocusSkill)
@pytest.mark.parametrize(
    "turns", [["Mm."] * 3, ADVICE, CLOSED_QUESTIONS, [JUDGEMENT] * 3, ["asdfgh"] * 3]
)
def test_event_happens_by_the_third_client_turn(case, focus_skill, turns):
    conversation = Conversation(case, focus_skill)
    conversation.say(*turns[:3])
    events = [plan.scene_event for plan in conversation.plans[:3]]
    assert EVENT_BY_FOCUS_SKILL[focus_skill] in events


@pytest.mark.parametrize("focus_skill", [None, *FocusSkill])
def test_user_speaks_first_only_without_a_focus_or_in_an_opening(case, focus_skill):
    user_speaks_first = not Conversation(case, focus_skill).plans
    assert user_speaks_first == (focus_skill in (None, FocusSkill.OPENING))


def test_explaining_confidentiality_settles_the_client(case):
    conversation = play_until_event(case, FocusSkill.OPENING)
    plan = conversation.say("What you say stays between us, unless someone is at serious risk.")
    assert plan.parts[0].utterance_id == case.scenes.opening.after_explanation.id


def test_explanation_of_confidentiality_is_acknowledged_once(case):
    conversation = play_until_event(case, FocusSkill.OPENING)
    plan = conversation.say("It's confidential unless someone is at serious risk. Is that ok?")
    assert plan.answer_intent != "confidentiality"


def test_waiting_through_an_absorbed_silence_is_rewarded(case):
    plan = play_until_event(case, FocusSkill.SILENCE).stay_silent()
    assert plan.disclosure.utterance_id == case.scenes.silence.after_waiting.id


def test_question_interrupts_an_absorbed_silence(case):
    plan = play_until_event(case, FocusSkill.SILENCE).say("Do you have any pets?")
    assert plan.disclosure.utterance_id == case.scenes.silence.after_interruption.id


def test_waiting_does_not_end_a_disengaged_silence(case):
    conversation = play_until_event(case, FocusSkill.SILENCE, SceneEvent.DISENGAGED_SILENCE)
    conversation.stay_silent()
    assert conversation.state.silence_kind is SilenceKind.DISENGAGED


def test_naming_ends_a_disengaged_silence(case):
    conversation = play_until_event(case, FocusSkill.SILENCE, SceneEvent.DISENGAGED_SILENCE)
    plan = conversation.say("You've gone quiet. Where did you go just then?")
    assert plan.disclosure.utterance_id == case.scenes.silence.after_naming.id


def test_scene_rupture_can_be_repaired(case):
    conversation = play_until_event(case, FocusSkill.RUPTURE)
    conversation.say(REPAIR, ADJUSTMENT)
    assert conversation.state.rupture_state is RuptureState.REPAIRED


@pytest.mark.parametrize("approach", Approach)
def test_intervention_material_suits_the_approach(case, approach):
    conversation = play_until_event(case, FocusSkill.INTERVENTION, approach=approach)
    assert conversation.disclosure is case.scenes.intervention.events[approach]


def test_deferring_a_last_minute_disclosure_is_accepted(case):
    conversation = play_until_event(case, FocusSkill.ENDING)
    plan = conversation.say("That matters, and we're out of time. Let's start with it next week.")
    assert plan.answer.utterance_id == case.scenes.ending.after_deferral.id


def test_client_who_was_told_about_confidentiality_says_so_when_asking(case):
    conversation = Conversation(case, FocusSkill.OPENING)
    conversation.say("Welcome. What you say here is confidential.", "Mm.")
    assert case.reactions[ReactionKind.RECHECK][0].text in conversation.plans[-1].text
