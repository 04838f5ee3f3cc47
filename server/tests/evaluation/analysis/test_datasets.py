from evaluation.analysis.datasets import (
    load_annomi_turns,
    load_examples,
    load_pair_statements,
    remove_punctuation_and_case,
)
from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.enums import (
    OtherKind,
    QuestionForm,
    RepairQuality,
    RiskQuestionKind,
    TechniqueKind,
)
from sitwith.turn_analysis.sentences import NO_KIND


def test_examples_cover_every_spoken_tag():
    assert {example.skill_tag for example in load_examples()} == set(SkillTag) - {SkillTag.SILENCE}


def test_examples_use_only_known_kinds():
    kinds = {NO_KIND, *TechniqueKind, *RepairQuality, *RiskQuestionKind, *QuestionForm, *OtherKind}

    assert {example.kind for example in load_examples()} <= kinds


def test_annomi_context_stays_within_its_transcript(tmp_path):
    (tmp_path / "annomi-train.csv").write_text(
        "transcript_id,interlocutor,utterance_text,main_therapist_behaviour\n"
        "1,client,I drink.,n/a\n"
        "1,therapist,How much?,question\n"
        "2,therapist,Hello.,other\n"
    )

    turns = load_annomi_turns(tmp_path)

    assert [turn.previous_client_text for turn in turns] == ["I drink.", ""]


def test_empty_pair_response_is_skipped(tmp_path):
    (tmp_path / "pair-train.csv").write_text("prompt,hq1,mq1,lq1,lq2\nI smoke.,A,B,Stop.,\n")

    assert load_pair_statements(tmp_path)[0].non_reflections == ("Stop.",)


def test_remove_punctuation_and_case_keeps_apostrophes():
    assert remove_punctuation_and_case("Mm-hmm. You're tired?") == "mm hmm you're tired"
