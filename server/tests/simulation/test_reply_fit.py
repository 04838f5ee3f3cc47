"""One test for each kind of reply that blind role-players found not to fit."""

import pytest

from sitwith.clients.case_loader import load_cases
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import FocusSkill
from tests.simulation.conversation import (
    ADVICE,
    CLOSED_QUESTIONS,
    INVITATION,
    JUDGEMENT,
    Conversation,
)


def reach_disclosure(conversation, key_phrase):
    assert any(
        conversation.say("Mm.") and conversation.disclosure.key_phrase == key_phrase
        for _ in range(12)
    )
    return conversation.disclosure


@pytest.mark.parametrize(
    ("question", "expected_intent"),
    [
        ("How have you been sleeping?", "sleep"),
        ("how’s your appetite been latley", "appetite"),
        ("When did all this start?", "onset"),
        ("That sounds hard. Where do you feel it in your body?", "body"),
        ("Is there anything that goes against that thought?", "evidence_against"),
        ("Does your partner know?", "has_told"),
        ("Tell me about the home you grew up in.", "childhood"),
    ],
)
def test_question_gets_its_answer(conversation, question, expected_intent):
    plan = conversation.say(question)
    # A case may answer the same question in an entry of its own, which has no intent.
    assert plan.answer
    assert plan.answer_intent in (expected_intent, None)


def test_probe_is_answered_about_the_last_disclosure(daniel):
    disclosure = reach_disclosure(daniel, "sicker people than her mother")
    plan = daniel.say("Why did you say that?")
    assert plan.answer.utterance_id == disclosure.follow_ups["cause"].id


def test_detail_question_gets_its_follow_up(priya):
    reach_disclosure(priya, "picked the wrong person")
    assert "look things up" in priya.say("What is it they would notice?").text


def test_reflection_of_an_answer_stays_with_that_answer(priya):
    priya.say("Do you do any exercise?")
    plan = priya.say("So even the swimming has gone.")
    assert plan.disclosure.utterance_id == priya.case.facts["exercise"][0].elaboration.id


def test_probe_about_a_digression_is_not_answered_from_the_theme(daniel):
    daniel.say("Do you have any hobbies?")
    plan = daniel.say("All those records. What gets in the way of playing one?")
    assert "record" in plan.text


def test_pronoun_moves_the_question_to_that_person(priya):
    priya.say("Does Sam know?", "Why haven't you told him?")
    assert priya.state.theme_id == "sam"


def test_next_disclosure_comes_with_its_transition(priya):
    transition = priya.disclosure.transition
    assert transition.text in priya.say("Mm.", "Go on.").text


def test_elaboration_is_dropped_once_something_else_has_been_said(priya):
    elaboration = priya.disclosure.elaboration
    assert elaboration.text not in priya.say("asdfghjkl", "Mm.").text


def test_first_words_are_not_spoken_late_in_the_session(case):
    conversation = Conversation(case)
    conversation.say(*CLOSED_QUESTIONS, *["Mm."] * 6)
    first_disclosure = next(iter(case.themes.values())).disclosures[0]
    assert first_disclosure.id not in conversation.state.spoken_utterance_ids


def test_first_words_are_not_spoken_in_a_scene_that_starts_midway(priya):
    conversation = Conversation(priya.case, FocusSkill.INTERVENTION)
    conversation.say(*["Mm."] * 6)
    assert priya.disclosure.id not in conversation.state.spoken_utterance_ids


def test_later_step_of_an_exercise_needs_the_exercise(priya):
    assert priya.say("Who would be the one to notice?").answer_intent != "who_would_notice"


def test_proposed_task_is_not_taken_for_a_question_about_its_subject(daniel):
    plan = daniel.say("Would you be willing to try a walk this week and rate your mood after it?")
    assert plan.answer_intent in ("experiment", "record_keeping")


def test_wrongly_named_feeling_is_corrected(priya):
    plan = priya.say("You sound furious.")
    assert plan.reaction_kind is ReactionKind.EMOTION_CORRECTED
    assert "furious" in plan.text
    assert "anxious" in plan.text.lower()


def test_question_asked_twice_is_noticed(conversation):
    plan = conversation.say("Do you have any pets?", "Do you drink?", "Do you have any pets?")
    assert plan.reaction_kind is ReactionKind.REPEATED_QUESTION


def test_either_or_question_gets_a_choice(priya):
    plan = priya.say("Is it more that you're frightened, or that you're bored?")
    assert plan.reaction_kind is ReactionKind.OPTION_CHOSEN
    assert "the first one" in plan.text


def test_proposal_gets_consent_or_hesitation(conversation):
    plan = conversation.say("Would it be okay if we tried something?")
    assert plan.reaction_kind in (ReactionKind.CONSENT, ReactionKind.HESITATION)


def test_person_is_introduced_only_at_first_mention(priya):
    priya.say("What sets it off?", "What are you afraid would happen?")
    assert ["my manager Helen" in plan.text for plan in priya.plans[-2:]] == [True, False]


def test_name_of_the_user_is_not_a_theme(priya):
    conversation = Conversation(priya.case)
    conversation.say("Hi, I'm Sam. What would you like to talk about?")
    assert conversation.state.theme_id == "promotion"


def test_invitation_without_a_question_mark_is_taken_up(case):
    plan = Conversation(case).say(
        "We have fifty minutes. Perhaps start with whatever is on your mind."
    )
    assert plan.disclosure


def test_question_after_a_time_signal_is_answered(priya):
    plan = priya.say("We're nearly out of time. What will you take away from today?")
    assert plan.answer_intent == "takeaway"


def test_question_in_a_repair_is_answered(priya):
    priya.say(*ADVICE[:4])
    assert priya.say("I'm sorry, I keep jumping in with advice. When did all this start?").answer


def test_goodbye_is_returned_during_a_rupture(priya):
    plan = priya.say(JUDGEMENT, "That's our time. Goodbye, see you next week.")
    assert plan.reaction_kind is ReactionKind.GOODBYE


def test_question_about_a_hint_is_not_dropped_for_the_praise_before_it():
    conversation = Conversation(load_cases()["owen"])
    plan = conversation.say("Did you ring Davy?", "Well done for ringing him! What was the favour?")
    assert "take the dog" in plan.text


def test_guess_at_a_fear_gets_agreement_and_not_another_fear(priya):
    assert priya.say("Are you frightened that you'll lose the flat?").answer_intent != "fear"


def test_client_drops_a_suggestion_that_the_user_has_let_go(priya):
    priya.say("Have you tried talking to your manager?")
    plan = priya.say("Everyone's pleased for you, and you're alone with the dread.")
    assert plan.disclosure.theme_id == "promotion"


def test_client_starts_no_new_story_after_a_time_signal(priya):
    disclosure = priya.disclosure
    priya.say("We have two minutes left.", "Mm.", "Go on.")
    assert priya.disclosure is disclosure


def test_reassurance_alone_starts_no_rupture(daniel):
    daniel.say(*["Don't worry, I'm sure it will all be fine."] * 5)
    assert not daniel.state.is_ruptured


def test_question_that_is_cut_at_a_comma_is_read_whole(priya):
    plan = priya.say(
        "Could you note it down each time this week, what happened and what you thought?"
    )
    assert plan.answer_intent == "record_keeping"


def test_open_question_after_a_condition_is_not_taken_for_a_guess(priya):
    priya.set_trust(0.5)
    assert (
        priya.say("And if he did that, what would it mean about you?").answer_intent == "self_view"
    )


def test_reflection_that_starts_with_just_is_not_taken_for_advice(daniel):
    assert daniel.say("Just empty, worn out.").reaction_kind is not ReactionKind.ADVICE


def test_relation_is_not_stated_twice():
    plan = Conversation(load_cases()["margaret"]).say("Who can you turn to?")
    assert plan.text.count("my friend") == 1


def test_request_about_a_person_is_not_out_of_role():
    plan = Conversation(load_cases()["margaret"]).say("Tell me a favourite memory of Colin.")
    assert plan.answer


def test_question_about_a_fact_gets_no_consent(conversation):
    plan = conversation.say("Does it actually make you safe now?")
    assert plan.reaction_kind not in (ReactionKind.CONSENT, ReactionKind.HESITATION)


def test_talk_about_a_later_ending_gets_no_goodbye():
    plan = Conversation(load_cases()["idris"]).say(
        INVITATION, "We really will finish in two weeks. I won't just drift off."
    )
    assert plan.reaction_kind is not ReactionKind.GOODBYE


def test_wish_for_a_proper_goodbye_gets_no_goodbye():
    plan = Conversation(load_cases()["idris"]).say(
        INVITATION, "We will still finish in two sessions. I want you to have a real goodbye."
    )
    assert plan.reaction_kind is not ReactionKind.GOODBYE


def test_person_whom_the_user_has_named_is_not_introduced(priya):
    priya.say("I gather that Helen is your manager.", "What sets it off?")
    assert "my manager Helen" not in priya.say("What are you afraid would happen?").text


def test_time_warning_is_not_taken_for_the_opening_contract(conversation):
    plan = conversation.say("We have five minutes left. Is there anything else you wanted to say?")
    assert conversation.case.techniques["session_frame"][0].text not in plan.text


def test_detail_that_a_trainee_asks_about_has_its_own_reply(priya):
    assert "card" in priya.say("Mm.", "What did they write in the card?").text


def test_offer_to_go_gently_gets_no_goodbye(conversation):
    plan = conversation.say("Nervous. We can go gently. I sense there may be some sadness there.")
    assert plan.reaction_kind is not ReactionKind.GOODBYE


def test_limits_of_confidentiality_are_not_said_back_unless_stated():
    plan = Conversation(load_cases()["tom"]).say(
        "We just talk and it's confidential. Are you sleeping okay?"
    )
    assert "danger" not in plan.text
