import shutil

import pytest

from evaluation.ranking.label import label_session
from sitwith.clients.case_loader import CASES_DIRECTORY, load_case
from sitwith.clients.labelled_sessions import load_labelled_sessions
from sitwith.core.enums import Approach


@pytest.fixture
def label(tmp_path, monkeypatch):
    """Type `lines` into the command, and return the case as it is then stored."""
    ignored = shutil.ignore_patterns("*.jsonl", "specific_replies.yaml")
    directory = shutil.copytree(CASES_DIRECTORY / "priya", tmp_path / "new", ignore=ignored)

    def type_lines(*lines):
        remaining_lines = iter(lines)
        monkeypatch.setattr("builtins.input", lambda prompt: next(remaining_lines))
        label_session(load_case(directory), Approach.CBT)
        return load_case(directory)

    return type_lines


def test_offered_replies_that_are_not_picked_are_misses(label):
    [session] = load_labelled_sessions(label("How do you sleep?", "2 1", "", ""))
    assert (len(session.turns[0].fit_ids), len(session.turns[0].miss_ids)) == (2, 6)


def test_invalid_number_is_asked_for_again(label):
    [session] = load_labelled_sessions(label("How do you sleep?", "99", "1", "", ""))
    assert len(session.turns[0].fit_ids) == 1


def test_new_reply_is_added_to_the_case(label):
    case = label("Do you sail?", "", "I've never sailed: I get sick. >> Very sick.", "", "")
    assert [reply.text for reply in case.specific_replies] == ["I've never sailed: I get sick."]
