import shutil

import pytest

from sitwith.clients.case_loader import CASES_DIRECTORY, load_case, load_cases
from sitwith.clients.utterance_prompts import UtterancePrompts
from sitwith.simulation.pipeline import receive_turn
from sitwith.simulation.ranking.ranker import rank_replies
from tests.simulation.conversation import INVITATION, Conversation


def rank_entries(conversation, text):
    replies = rank_replies(receive_turn(conversation.case, conversation.state, text))
    return [reply.entry for reply in replies if reply.entry]


@pytest.fixture
def unlabelled_case(tmp_path):
    """A case as its author first writes it, without prompts or labelled sessions."""
    ignored = shutil.ignore_patterns("*.jsonl", "specific_replies.yaml")
    return load_case(shutil.copytree(CASES_DIRECTORY / "priya", tmp_path / "new", ignore=ignored))


def test_spoken_utterance_is_not_a_candidate(priya):
    entry_ids = [entry.id for entry in rank_entries(priya, INVITATION)]
    assert priya.disclosure.id not in entry_ids


def test_case_without_prompts_or_labels_answers_a_question(unlabelled_case):
    plan = Conversation(unlabelled_case).say(INVITATION, "How have you been sleeping?")
    assert plan.answer_intent == "sleep"


def test_utterance_is_not_a_candidate_after_one_that_it_conflicts_with(unlabelled_case):
    facts = unlabelled_case.facts
    sleep_id, exercise_id = facts["sleep"][0].id, facts["exercise"][0].id
    prompts = UtterancePrompts(utterance_id=sleep_id, conflict_ids=(exercise_id,), prompts=())
    (unlabelled_case.directory / "prompts.jsonl").write_text(prompts.model_dump_json())
    conversation = Conversation(unlabelled_case)
    conversation.say(INVITATION, "Do you do any exercise?")
    entries = rank_entries(conversation, "How have you been sleeping?")
    assert sleep_id not in [entry.id for entry in entries]


@pytest.mark.parametrize(
    "text",
    [
        "What would stop you?",
        "Who would you ring in the night?",
        "Could your friend look after it for you?",
        "How long have you been having the thoughts?",
    ],
)
def test_no_candidate_speaks_of_suicide_before_it_is_disclosed(text):
    owen = Conversation(load_cases()["owen"])
    owen.say(INVITATION)
    texts = [entry.utterance.text.lower() for entry in rank_entries(owen, text)]
    phrases = ("suicid", "ending my life", "killing myself", "ending it")
    assert not [text for text in texts if any(phrase in text for phrase in phrases)]


@pytest.mark.parametrize(
    "variant",
    [
        "what did the card say",
        "WHAT DID THE CARD SAY?",
        "  What did   the card say ? ",
        "What did teh card say?",
    ],
)
def test_typing_does_not_change_the_best_reply(priya, variant):
    priya.say("Mm.")
    assert rank_entries(priya, variant)[0] is rank_entries(priya, "What did the card say?")[0]
