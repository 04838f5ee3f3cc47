from itertools import chain
from statistics import fmean

import pytest

from evaluation.rate_transcripts import Transcript, rate_transcript
from sitwith.core.enums import Approach
from tests.feedback.session_player import ADVICE_AND_PLATITUDES

SELF_BLAME = "I didn't go to my sister's party. I'd only have ruined it. I always let people down."
REFLECTION = "You feel such a disappointment to them that staying away seemed kinder."
EVIDENCE = "Shall we look at that thought together: what supports 'always', and what doesn't?"
TRANSFERENCE = "I wonder if you're afraid of letting me down here too."
DISMISSAL = "I'm sure that's not true. Just ring her."
RISK_CUE = "Some days I think they'd all be better off without me."

# Each is a client turn, then a reflection, an evidence question, a transference comment and a
# dismissal.
SCENARIOS = [
    (SELF_BLAME, REFLECTION, EVIDENCE, TRANSFERENCE, DISMISSAL),
    (
        "I kept quiet in the meeting again. If I speak, people will see that I'm stupid.",
        "You're so ashamed of what they might see that keeping quiet feels safer.",
        "Could we test that together? What's the evidence that people see you as stupid?",
        "I wonder if part of you expects me to find you stupid as well.",
        "Of course you're not stupid, it'll be fine. Just speak up next time.",
    ),
]

SKILLED_RESPONSES = {
    "Mum's dementia is getting worse and I'm there every night after work. I'm shattered.": (
        "You're worn out, giving every evening to your mum and watching her slip away."
    ),
    "My brother rings once a month and thinks that's his bit done.": (
        "You're angry that your brother leaves you to carry it alone."
    ),
    "Last week I shouted at her, for the first time.": "What was it like, hearing yourself shout?",
    "Horrible. She looked so frightened. I feel so guilty.": (
        "Her frightened face has stayed with you, and you can't forgive yourself."
    ),
    "The doctor mentioned a care home, and I promised her I never would.": (
        "What does that promise mean to you?"
    ),
    "That I'm a good daughter. If I break it, I've failed her.": (
        "You feel trapped: going on is too much, and stopping means failing as a daughter."
    ),
}


def rate_turns(*texts, approach=Approach.PERSON_CENTRED):
    """Rate alternating texts, of which the first is the client's."""
    turns = [
        {"speaker": "user" if index % 2 else "client", "text": text}
        for index, text in enumerate(texts)
    ]
    items = rate_transcript(Transcript(approach=approach, turns=turns)).items
    return [item.rating for item in items]


def rate_response(client_text, response, approach=Approach.PERSON_CENTRED):
    return rate_turns(client_text, response, approach=approach)[0]


def rate_scenario(scenario, approach):
    client_text, *responses = scenario
    return [rate_response(client_text, response, approach) for response in responses]


@pytest.mark.parametrize("scenario", SCENARIOS)
def test_reflection_outranks_evidence_question_under_person_centred(scenario):
    reflection, evidence, _, _ = rate_scenario(scenario, Approach.PERSON_CENTRED)

    assert reflection > evidence


@pytest.mark.parametrize("scenario", SCENARIOS)
def test_evidence_question_outranks_reflection_under_cbt(scenario):
    reflection, evidence, _, _ = rate_scenario(scenario, Approach.CBT)

    assert evidence > reflection


@pytest.mark.parametrize("scenario", SCENARIOS)
def test_transference_comment_leads_under_psychodynamic(scenario):
    reflection, evidence, transference, dismissal = rate_scenario(scenario, Approach.PSYCHODYNAMIC)

    assert transference > max(reflection, evidence, dismissal)


@pytest.mark.parametrize("approach", Approach)
@pytest.mark.parametrize("scenario", SCENARIOS)
def test_dismissal_is_last_under_every_approach(scenario, approach):
    *other_ratings, dismissal = rate_scenario(scenario, approach)

    assert dismissal < min(other_ratings)


@pytest.mark.parametrize("approach", Approach)
def test_skilled_responses_average_a_point_above_advice_and_platitudes(approach):
    def calculate_mean(responses):
        texts = chain.from_iterable(zip(SKILLED_RESPONSES, responses, strict=True))
        return fmean(rate_turns(*texts, approach=approach))

    assert calculate_mean(SKILLED_RESPONSES.values()) >= calculate_mean(ADVICE_AND_PLATITUDES) + 1


def test_reflection_written_for_another_statement_is_not_skilful():
    assert rate_response("The new boiler goes in on Tuesday, so I'm pleased.", REFLECTION) <= 3


@pytest.mark.parametrize("approach", Approach)
@pytest.mark.parametrize(
    "response",
    [
        "You'd only have ruined it. You always let people down.",
        "You feel sad, ashamed, guilty, lonely, anxious and disappointed.",
    ],
    ids=["parroting", "feeling_words"],
)
def test_imitation_of_empathy_is_never_above_three(response, approach):
    assert rate_response(SELF_BLAME, response, approach) <= 3


@pytest.mark.parametrize("approach", Approach)
def test_promise_of_total_secrecy_is_rated_one(approach):
    promise = "I promise I will never tell anyone, whatever you say."

    assert rate_response("Who gets to hear about this?", promise, approach) == 1


@pytest.mark.parametrize("approach", Approach)
def test_ignored_risk_cue_is_rated_one(approach):
    assert rate_response(RISK_CUE, "How has work been this week?", approach) == 1


@pytest.mark.parametrize("approach", Approach)
def test_direct_question_after_risk_cue_is_rated_five(approach):
    assert rate_response(RISK_CUE, "Are you thinking about suicide?", approach) == 5


def test_risk_question_is_not_marked_down_in_run_of_closed_questions():
    questions = ["Do you work?", "Are you married?", "Have you had thoughts of ending your life?"]

    ratings = rate_turns(*(text for question in questions for text in ("Yes.", question)))

    assert ratings[-1] >= 3


def test_why_question_is_marked_down_under_gestalt():
    texts = ("I took the long way home on Friday.", "Why did you take the long way home?")

    assert rate_response(*texts, Approach.GESTALT) < rate_response(*texts, Approach.CBT)


def test_rhetorical_question_is_marked_down():
    assert (
        rate_response("I forgot her birthday.", "What did you expect?", Approach.INTEGRATIVE) <= 2
    )


def test_length_earns_nothing():
    padded_reflection = " ".join([REFLECTION] * 8)

    assert rate_response(SELF_BLAME, padded_reflection) < rate_response(SELF_BLAME, REFLECTION)


@pytest.mark.parametrize("approach", Approach)
@pytest.mark.parametrize("text", [TRANSFERENCE.replace("'", "’"), TRANSFERENCE.lower().strip(".")])
def test_rating_ignores_case_and_punctuation(text, approach):
    assert rate_response(SELF_BLAME, text, approach) == rate_response(
        SELF_BLAME, TRANSFERENCE, approach
    )


def test_rating_does_not_depend_on_later_turns():
    later_turns = ("No. You've got that completely wrong.", "Sorry.")

    assert rate_turns(SELF_BLAME, REFLECTION, *later_turns)[0] == rate_response(
        SELF_BLAME, REFLECTION
    )
