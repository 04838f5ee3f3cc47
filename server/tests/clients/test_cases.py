import shutil

import pytest
import yaml

from evaluation.cases.completeness import find_missing_material
from evaluation.cases.references import find_stale_references
from evaluation.cases.wording import find_shared_utterances, find_wording_faults, list_utterances
from sitwith.clients.case_loader import CASES_DIRECTORY, load_case, load_cases
from sitwith.clients.utterance_schema import Utterance


@pytest.fixture(params=load_cases())
def case(request):
    return load_cases()[request.param]


@pytest.fixture
def case_directory(tmp_path):
    return shutil.copytree(CASES_DIRECTORY / "priya", tmp_path / "copy")


def test_catalogue_has_twelve_clients_in_distinct_positions():
    assert [case.profile.sort_order for case in load_cases().values()] == list(range(1, 13))


def test_case_has_250_or_more_utterances(case):
    assert len(list_utterances(case)) >= 250


def test_case_is_complete(case):
    assert list(find_missing_material(case)) == []


def test_case_has_no_wording_faults(case):
    assert list(find_wording_faults(case)) == []


def test_case_has_no_stale_references(case):
    assert list(find_stale_references(case)) == []


def test_reworded_utterance_is_reported_as_stale(case_directory):
    path = case_directory / "facts.yaml"
    path.write_text(path.read_text().replace("Priya's fine, thank you.", "Just Priya."))
    problems = list(find_stale_references(load_case(case_directory)))
    assert problems[0].startswith("prompts.jsonl: no utterance has the id")


def test_case_shares_no_utterance_with_another(case):
    assert list(find_shared_utterances(case, load_cases().values())) == []


def test_notation_separates_cue_text_and_elaboration():
    utterance = Utterance.model_validate("(Looks down) It's work. >> (Sighs) All of it.")
    assert [(item.nonverbal_cue, item.text) for item in utterance.iterate_chain()] == [
        ("Looks down", "It's work."),
        ("Sighs", "All of it."),
    ]


def test_duplicate_key_is_rejected(case_directory):
    (case_directory / "facts.yaml").write_text("sleep: Badly.\nsleep: Well.\n")
    with pytest.raises(yaml.YAMLError, match="sleep"):
        load_case(case_directory)


def test_missing_answer_is_reported(case_directory):
    (case_directory / "facts.yaml").write_text("sleep: Badly. >> Very badly.\n")
    assert "facts: pets needs 1: Pets" in find_missing_material(load_case(case_directory))


def test_copied_utterance_is_reported(case_directory):
    problems = find_shared_utterances(load_case(case_directory), [load_cases()["priya"]])
    assert "shared with priya: Yes, that's it." in problems
